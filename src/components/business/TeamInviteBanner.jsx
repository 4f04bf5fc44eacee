import {useNavigation} from '@react-navigation/native';

import {useTeamInvitesQuery} from '../../queries/team';
import {Notice} from '../Notice';

/** Links to the user's pending team invites. Renders nothing without one. */
export function TeamInviteBanner({style}) {
  const navigation = useNavigation();
  const {data: invites = []} = useTeamInvitesQuery();
  if (invites.length === 0) {
    return null;
  }
  return (
    <Notice
      icon="people-outline"
      message={
        invites.length === 1
          ? `${invites[0].business.name} invited you to join their team.`
          : `${invites.length} businesses invited you to join their team.`
      }
      actionLabel="View"
      style={style}
      onActionPress={() => navigation.navigate('TeamInvites')}
    />
  );
}
