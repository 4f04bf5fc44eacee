import {useEffect} from 'react';

import {TeamMemberForm} from './TeamMemberForm';
import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {useToast} from '../../components/ToastProvider';
import {useCurrentUser} from '../../queries/currentUser';
import {useTeamMemberQuery} from '../../queries/team';

export function TeamMemberScreen({navigation, route}) {
  const {teamMemberId} = route.params;
  const currentUser = useCurrentUser();
  const showToast = useToast();
  const teamMemberQuery = useTeamMemberQuery(teamMemberId);
  // currentUser.teamMemberId is known before the record loads, but is null after leaving.
  const isOwnMembership =
    teamMemberId === currentUser.teamMemberId ||
    teamMemberQuery.data?.userId === currentUser.id;

  const formerMemberName =
    !isOwnMembership &&
    teamMemberQuery.data?.status === 'removed' &&
    teamMemberQuery.data.user.displayName;

  // The record drives this, not the mutation: the socket event can refresh it before the response arrives.
  useEffect(() => {
    if (formerMemberName && navigation.isFocused()) {
      showToast(`${formerMemberName} is off your team list`);
      navigation.goBack();
    }
  }, [formerMemberName, navigation, showToast]);

  function renderTeamMember(teamMember) {
    const {user, business, status} = teamMember;
    if (status !== 'removed') {
      return (
        <TeamMemberForm
          teamMember={teamMember}
          isOwnMembership={isOwnMembership}
        />
      );
    }
    return (
      <EmptyState
        icon="person-remove-outline"
        title={
          isOwnMembership
            ? `You're no longer at ${business.name}`
            : `${user.displayName} isn't on your team`
        }
        message={
          isOwnMembership
            ? 'You can join another team, or set up your own business.'
            : 'Any appointments they had stay on your calendar. You can invite them again later.'
        }
        actionLabel="Done"
        onActionPress={() => navigation.goBack()}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={isOwnMembership ? 'My services and hours' : 'Team member'}
      />
      <QueryBoundary query={teamMemberQuery} skeleton={<RowListSkeleton />}>
        {renderTeamMember}
      </QueryBoundary>
    </Screen>
  );
}
