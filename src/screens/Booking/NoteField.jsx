import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import LIMITS from '../../api/limits.json';
import {TextField} from '../../components/form/TextField';
import {createTextRules} from '../../components/form/validationRules';
import {TextButton} from '../../components/TextButton';
import {getFirstName} from '../../format/text';
import {GUTTER, SPACING} from '../../theme';

/** A link that expands into the form's `note` field. */
export function NoteField({control, recipient, hasInitialNote, onFocusChange}) {
  const [isExpanded, setIsExpanded] = useState(hasInitialNote);
  if (!isExpanded) {
    return (
      <TextButton
        icon="create-outline"
        label={
          recipient
            ? `Add a note for ${getFirstName(recipient.displayName)}`
            : 'Add a note'
        }
        style={styles.button}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <View
      style={styles.field}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}>
      <TextField
        multiline
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Anything they should know before you arrive"
        rules={createTextRules({maxLength: LIMITS.maxNoteLength})}
        autoFocus={!hasInitialNote}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    marginHorizontal: GUTTER,
    marginVertical: SPACING.sm,
  },
  field: {margin: GUTTER},
});
