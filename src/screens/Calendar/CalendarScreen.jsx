import {BusinessCalendar} from './BusinessCalendar';
import {NoBusinessState} from './NoBusinessState';
import {Screen} from '../../components/Screen';
import {useCurrentUser} from '../../queries/currentUser';

export function CalendarScreen() {
  const {business} = useCurrentUser();
  return (
    <Screen>
      {business ? (
        <BusinessCalendar key={business.id} business={business} />
      ) : (
        <NoBusinessState />
      )}
    </Screen>
  );
}
