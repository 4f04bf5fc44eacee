import {Button} from '../../components/Button';
import {ConfirmMutationSheet} from '../../components/ConfirmMutationSheet';
import {ConsequenceList} from '../../components/ConsequenceList';
import {useSheet} from '../../hooks/useSheet';
import {
  useOwnMembershipMutation,
  useRemoveTeamMemberMutation,
} from '../../queries/team';

function describeEnding({user, business, status}, isOwnMembership) {
  if (isOwnMembership) {
    return {
      label: 'Leave team',
      title: `Leave ${business.name}?`,
      dismissLabel: 'Stay on the team',
      consequences: [
        {
          icon: 'lock-closed-outline',
          text: "You lose your calendar there at once, and clients can't book you.",
        },
        {
          icon: 'calendar-outline',
          text: 'Your upcoming appointments stay with the owner, to be reassigned.',
        },
        {icon: 'mail-outline', text: 'To come back, you need a new invite.'},
      ],
    };
  }
  if (status === 'invited') {
    return {
      label: 'Withdraw invite',
      title: `Withdraw the invite to ${user.displayName}?`,
      dismissLabel: 'Keep the invite',
      consequences: [
        {
          icon: 'mail-outline',
          text: "They won't be able to accept it. You can invite them again later.",
        },
      ],
    };
  }
  return {
    label: 'Remove from team',
    title: `Remove ${user.displayName}?`,
    dismissLabel: 'Keep on the team',
    consequences: [
      {
        icon: 'lock-closed-outline',
        text: "They lose their calendar at once, and clients can't book them.",
      },
      {
        icon: 'calendar-outline',
        text: "Their upcoming appointments aren't cancelled. They stay on your calendar for you to reassign.",
      },
    ],
  };
}

/** Leaves the team, removes a member or withdraws an invite, after a confirmation. */
export function EndMembershipButton({teamMember, isOwnMembership}) {
  const sheet = useSheet();
  const leaveMutation = useOwnMembershipMutation('leave');
  const removeMutation = useRemoveTeamMemberMutation();
  const mutation = isOwnMembership ? leaveMutation : removeMutation;
  const {label, consequences, ...sheetText} = describeEnding(
    teamMember,
    isOwnMembership,
  );
  return (
    <>
      <Button variant="danger" label={label} onPress={sheet.open} />
      <ConfirmMutationSheet
        {...sheet.props}
        {...sheetText}
        confirmLabel={label}
        mutation={mutation}
        variables={teamMember.id}>
        <ConsequenceList consequences={consequences} />
      </ConfirmMutationSheet>
    </>
  );
}
