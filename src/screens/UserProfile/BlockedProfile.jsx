import {ScrollView, StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {UnblockUserSheet} from '../../components/safety/UnblockUserSheet';
import {getFirstName} from '../../format/text';
import {useSheet} from '../../hooks/useSheet';

export function BlockedProfile({user}) {
  const unblockSheet = useSheet();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="ban-outline"
        title={`You blocked ${getFirstName(user.displayName)}`}
        message="You don't see each other's posts or comments, and neither of you can follow, tag or message the other.">
        <Button
          label="Unblock"
          variant="secondary"
          style={styles.button}
          onPress={unblockSheet.open}
        />
      </EmptyState>
      <UnblockUserSheet {...unblockSheet.props} user={user} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  button: {alignSelf: 'stretch'},
});
