import {useCurrentUser} from '../../queries/currentUser';
import {EmptyState} from '../EmptyState';
import {Screen} from '../Screen';
import {ScreenHeader} from '../ScreenHeader';

/** A pushed screen that renders `children(business)` while the user is on a team. */
export function StaffScreen({title, children}) {
  const {business} = useCurrentUser();
  return (
    <Screen>
      <ScreenHeader title={title} />
      {business ? (
        children(business)
      ) : (
        <EmptyState
          icon="people-outline"
          title="You're no longer on this team"
          message="Go back to set up a business or join another team."
        />
      )}
    </Screen>
  );
}
