import {useWindowDimensions} from 'react-native';

import {useWiderRadiusAction} from './useWiderRadiusAction';
import {EmptyState} from '../EmptyState';

// In a shorter window, the illustration would push the action below the viewport.
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 640;

/** Says that no `subject` is within `radiusKm`, and offers a wider radius in one tap. */
export function NoResultsState({
  subject,
  radiusKm,
  illustration,
  ...emptyStateProps
}) {
  const widerRadiusAction = useWiderRadiusAction(radiusKm);
  const {height} = useWindowDimensions();
  return (
    <EmptyState
      illustration={height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && illustration}
      title={`No ${subject} within ${radiusKm} km`}
      message={
        widerRadiusAction
          ? 'There may be some further out.'
          : 'Try another category or location.'
      }
      {...widerRadiusAction}
      {...emptyStateProps}
    />
  );
}
