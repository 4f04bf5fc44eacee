import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

export function FeedScreen() {
  return (
    <Screen>
      <ScreenHeader title="Feed" left={null} />
    </Screen>
  );
}
