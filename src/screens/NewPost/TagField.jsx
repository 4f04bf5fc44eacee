import {StyleSheet, View} from 'react-native';

import {TagSearch} from './TagSearch';
import LIMITS from '../../api/limits.json';
import {BottomSheet} from '../../components/BottomSheet';
import {Chip} from '../../components/Chip';
import {Field} from '../../components/form/Field';
import {useSheet} from '../../hooks/useSheet';
import {SPACING} from '../../theme';

export function TagField({taggedUsers, onChange}) {
  const sheet = useSheet();
  const isFull = taggedUsers.length >= LIMITS.maxPostTagCount;

  function addTag({id, handle}) {
    onChange([...taggedUsers, {id, handle}]);
    sheet.close();
  }

  return (
    <Field
      label="People in this look"
      hint={isFull && `You can tag up to ${LIMITS.maxPostTagCount} people.`}>
      <View style={styles.chips}>
        {taggedUsers.map(user => (
          <Chip
            key={user.id}
            isSelected
            role="button"
            icon="close"
            label={`@${user.handle}`}
            aria-label={`Remove tag @${user.handle}`}
            onPress={() =>
              onChange(taggedUsers.filter(other => other !== user))
            }
          />
        ))}
        {!isFull && (
          <Chip
            role="button"
            icon="add"
            label="Tag someone"
            onPress={sheet.open}
          />
        )}
      </View>
      <BottomSheet {...sheet.props} hasOwnScrollView title="Tag someone">
        <TagSearch taggedUsers={taggedUsers} onSelect={addTag} />
      </BottomSheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
