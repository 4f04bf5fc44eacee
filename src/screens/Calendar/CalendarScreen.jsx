import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

export function CalendarScreen() {
  return (
    <Screen>
      <ScreenHeader title="Calendar" left={null} />
    </Screen>
  );
}
