import {ConfirmSheet} from './ConfirmSheet';
import {useRevokeSessionMutation} from '../queries/auth';
import {useSession} from '../session/SessionProvider';

export function SignOutSheet(sheetProps) {
  const {endSession} = useSession();
  const revokeMutation = useRevokeSessionMutation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Sign out?"
      message="Drafts and reminders on this phone will be removed. Everything else stays in your account."
      dismissLabel="Stay signed in"
      confirmLabel="Sign out"
      mutation={revokeMutation}
      onConfirm={() =>
        revokeMutation.mutate(undefined, {onSuccess: endSession})
      }
    />
  );
}
