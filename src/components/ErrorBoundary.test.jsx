import {screen} from '@testing-library/react-native';

import {ErrorBoundary} from './ErrorBoundary';
import {Text} from './Text';
import {renderScreen} from '../../test/renderScreen';
import {pressButton} from '../../test/userActions';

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

  await pressButton('Restart Preen');

  expect(screen.getByText('Recovered')).toBeVisible();
});
