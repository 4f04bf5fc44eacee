import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

export function DiscoverScreen() {
  return (
    <Screen>
      <ScreenHeader title="Discover" left={null} />
    </Screen>
  );
}
