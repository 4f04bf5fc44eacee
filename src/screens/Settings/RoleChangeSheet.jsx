import {BottomSheet} from '../../components/BottomSheet';
import {ConsequenceList} from '../../components/ConsequenceList';
import {SubmitButton} from '../../components/form/SubmitButton';
import {useToast} from '../../components/ToastProvider';
import {useFocusedNavigation} from '../../hooks/useFocusedNavigation';
import {useUpdateProfileMutation} from '../../queries/currentUser';

const UNCHANGED_DATA = {
  icon: 'checkmark-circle-outline',
  text: 'Your own bookings, posts and chats stay as they are.',
};

const CONTENT_BY_ROLE = {
  pro: {
    title: 'List your business',
    submitLabel: 'Get started',
    consequences: [
      {
        icon: 'storefront-outline',
        text: 'Get a free profile where clients can book you at any hour.',
      },
      {
        icon: 'calendar-outline',
        text: 'The Bookings tab becomes your work calendar.',
      },
      UNCHANGED_DATA,
    ],
  },
  client: {
    title: 'Switch to a client account?',
    submitLabel: 'Switch',
    consequences: [
      {
        icon: 'calendar-outline',
        text: 'The Bookings tab lists your appointments instead of a work calendar.',
      },
      UNCHANGED_DATA,
      {
        icon: 'storefront-outline',
        text: 'You can list a business or join a team at any time.',
      },
    ],
  },
};

/** Changes the user's role to `nextRole`. A new professional continues to BusinessSetup. */
export function RoleChangeSheet({nextRole, ...sheetProps}) {
  const navigation = useFocusedNavigation();
  const updateMutation = useUpdateProfileMutation();
  const showToast = useToast();
  const {title, submitLabel, consequences} = CONTENT_BY_ROLE[nextRole];

  function handleSuccess() {
    sheetProps.onClose();
    if (nextRole === 'pro') {
      navigation.navigate('BusinessSetup');
    } else {
      showToast('You now have a client account');
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={title}
      footer={
        <SubmitButton
          label={submitLabel}
          isPending={updateMutation.isPending}
          error={updateMutation.error}
          onPress={() =>
            updateMutation.mutate({role: nextRole}, {onSuccess: handleSuccess})
          }
        />
      }>
      <ConsequenceList consequences={consequences} />
    </BottomSheet>
  );
}
