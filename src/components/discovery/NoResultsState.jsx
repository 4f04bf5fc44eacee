import {useWiderRadiusAction} from './useWiderRadiusAction';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {EmptyState} from '../EmptyState';

/** Says that no `subject` is within `radiusKm`, and offers a wider radius in one tap. */
export function NoResultsState({
  subject,
  radiusKm,
  illustration,
  ...emptyStateProps
}) {
  const widerRadiusAction = useWiderRadiusAction(radiusKm);
  // In a short window, the illustration would push the action below the viewport.
  const isShortWindow = useIsShortWindow();
  return (
    <EmptyState
      illustration={!isShortWindow && illustration}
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
