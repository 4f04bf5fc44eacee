import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

export function BookingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Bookings" left={null} />
    </Screen>
  );
}
