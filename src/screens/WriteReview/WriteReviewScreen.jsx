import {StyleSheet} from 'react-native';

import {ReviewForm} from './ReviewForm';
import {ReviewResult} from './ReviewResult';
import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton, SkeletonBox} from '../../components/skeleton/Skeleton';
import {useAppointmentQuery} from '../../queries/appointments';
import {useCreateReviewMutation} from '../../queries/reviews';
import {GUTTER, SPACING} from '../../theme';

function ReviewFormSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBox height={76} />
      <SkeletonBox width="65%" height={32} />
      <SkeletonBox width="60%" height={44} />
      <SkeletonBox height={120} />
    </Skeleton>
  );
}

export function WriteReviewScreen({navigation, route}) {
  const {appointmentId, rating: initialRating} = route.params;
  const appointmentQuery = useAppointmentQuery(appointmentId);
  const reviewMutation = useCreateReviewMutation(appointmentId);

  function renderContent(appointment) {
    const savedRating = reviewMutation.data?.rating ?? appointment.reviewRating;
    if (savedRating) {
      return (
        <ReviewResult business={appointment.business} rating={savedRating} />
      );
    }
    if (!appointment.allowedActions.includes('review')) {
      return (
        <EmptyState
          icon="star-outline"
          title="Nothing to review"
          message="You can review your appointments once they have taken place."
          actionLabel="Go back"
          onActionPress={() => navigation.goBack()}
        />
      );
    }
    return (
      <ReviewForm
        appointment={appointment}
        initialRating={initialRating}
        onSubmit={reviewMutation.mutateAsync}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Your review" />
      <QueryBoundary query={appointmentQuery} skeleton={<ReviewFormSkeleton />}>
        {renderContent}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {alignItems: 'center', gap: SPACING.xl, padding: GUTTER},
});
