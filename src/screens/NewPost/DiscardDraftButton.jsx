import {StyleSheet} from 'react-native';

import {ConfirmSheet} from '../../components/ConfirmSheet';
import {TextButton} from '../../components/TextButton';
import {useSheet} from '../../hooks/useSheet';
import {SPACING} from '../../theme';

export function DiscardDraftButton({onDiscard}) {
  const sheet = useSheet();
  return (
    <>
      <TextButton label="Discard" style={styles.button} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.props}
        title="Discard this draft?"
        message="You'll lose its caption and tags, and any photo or video you took for it."
        dismissLabel="Keep editing"
        confirmLabel="Discard draft"
        onConfirm={onDiscard}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {paddingHorizontal: SPACING.md},
});
