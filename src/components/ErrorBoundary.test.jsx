import {screen, userEvent} from '@testing-library/react-native';

import {ErrorBoundary} from './ErrorBoundary';
import {Text} from './Text';
import {renderScreen} from '../../test/renderScreen';

it('recovers from a render error on Restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  renderScreen(() => (
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>
  ));
  Content.mockReturnValue(<Text>Recovered</Text>);

  await userEvent.press(screen.getByRole('button', {name: 'Restart Preen'}));

  expect(screen.getByText('Recovered')).toBeVisible();
});
