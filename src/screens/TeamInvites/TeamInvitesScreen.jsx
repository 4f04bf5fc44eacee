import {StyleSheet} from 'react-native';

import {InviteCard} from './InviteCard';
import {NoInvitesState} from './NoInvitesState';
import {ConfirmMutationSheet} from '../../components/ConfirmMutationSheet';
import {PaginatedList} from '../../components/PaginatedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton, SkeletonBox} from '../../components/skeleton/Skeleton';
import {useToast} from '../../components/ToastProvider';
import {useFocusedNavigation} from '../../hooks/useFocusedNavigation';
import {useSheet} from '../../hooks/useSheet';
import {
  useOwnMembershipMutation,
  useTeamInvitesQuery,
} from '../../queries/team';
import {useNotificationPermission} from '../../session/notifications/useNotificationPermission';
import {CONTROL_HEIGHT, GUTTER, SPACING} from '../../theme';

function InviteSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBox height={176} />
      <SkeletonBox width="50%" height={20} />
      <SkeletonBox width="80%" />
      <SkeletonBox width="70%" />
      <SkeletonBox height={CONTROL_HEIGHT} />
    </Skeleton>
  );
}

export function TeamInvitesScreen() {
  const navigation = useFocusedNavigation();
  const invitesQuery = useTeamInvitesQuery();
  const acceptMutation = useOwnMembershipMutation('accept');
  const declineMutation = useOwnMembershipMutation('decline');
  const declineSheet = useSheet();
  const showToast = useToast();
  const {requestPermission} = useNotificationPermission();

  function openCalendar() {
    navigation.popTo('Home', {screen: 'Bookings'});
  }

  function handleAccepted({business}) {
    showToast(`Welcome to ${business.name}`);
    openCalendar();
    requestPermission();
  }

  return (
    <Screen>
      <ScreenHeader title="Team invites" />
      <PaginatedList
        query={invitesQuery}
        skeleton={<InviteSkeleton />}
        emptyState={<NoInvitesState onCalendarPress={openCalendar} />}
        renderItem={({item}) => (
          <InviteCard
            invite={item}
            acceptMutation={
              acceptMutation.variables === item.id ? acceptMutation : null
            }
            onAccept={() =>
              acceptMutation.mutate(item.id, {onSuccess: handleAccepted})
            }
            onDecline={() => declineSheet.openWith(item)}
          />
        )}
      />
      {declineSheet.subject && (
        <ConfirmMutationSheet
          {...declineSheet.props}
          title="Decline this invite?"
          message={`To join ${declineSheet.subject.business.name} later, you'll need a new one.`}
          dismissLabel="Keep the invite"
          confirmLabel="Decline invite"
          mutation={declineMutation}
          variables={declineSheet.subject.id}
          successMessage="Invite declined"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.md, padding: GUTTER},
});
