import {ScrollView, StyleSheet} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {SubmitButton} from '../../components/form/SubmitButton';
import {getFirstName} from '../../format/text';
import {useUnblockUserMutation} from '../../queries/userBlocks';

export function BlockedProfile({user}) {
  const unblockMutation = useUnblockUserMutation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="ban-outline"
        title={`You blocked ${getFirstName(user.displayName)}`}
        message="You don't see each other's posts or comments, and neither of you can follow, tag or message the other.">
        <SubmitButton
          label="Unblock"
          variant="secondary"
          isPending={unblockMutation.isPending}
          error={unblockMutation.error}
          style={styles.button}
          onPress={() => unblockMutation.mutate(user.id)}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  button: {alignSelf: 'stretch'},
});
