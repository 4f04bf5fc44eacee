import {useWiderRadiusAction} from './useWiderRadiusAction';
import {EmptyState} from '../EmptyState';

/** Says that no `subject` is within `radiusKm`, and offers a wider radius in one tap. */
export function NoResultsState({subject, radiusKm, ...emptyStateProps}) {
  const widerRadiusAction = useWiderRadiusAction(radiusKm);
  return (
    <EmptyState
      title={`No ${subject} within ${radiusKm} km`}
      message={
        widerRadiusAction
          ? 'There may be some a little further out.'
          : 'Try another category or location.'
      }
      {...widerRadiusAction}
      {...emptyStateProps}
    />
  );
}
