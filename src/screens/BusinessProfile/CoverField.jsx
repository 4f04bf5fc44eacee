import {useController, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {BusinessPhoto} from '../../components/BusinessPhoto';
import {Field} from '../../components/form/Field';
import {PhotoPill} from '../../components/PhotoPill';
import {PhotoSourceSheet} from '../../components/PhotoSourceSheet';
import {Touchable} from '../../components/Touchable';
import {useSheet} from '../../hooks/useSheet';
import {RADIUS} from '../../theme';

/** The form's `cover` field: null, `{uri}` of the saved photo, or a picked MediaAsset. */
export function CoverField({control, savedCategories}) {
  const sheet = useSheet();
  const {field} = useController({control, name: 'cover'});
  const categories = useWatch({control, name: 'categories'});
  const actionLabel = field.value ? 'Change cover photo' : 'Add a cover photo';

  return (
    <Field hint="The first thing clients see in Discover.">
      <Touchable aria-label={actionLabel} onPress={sheet.open}>
        <BusinessPhoto
          uri={field.value?.uri}
          categories={categories.length > 0 ? categories : savedCategories}
          style={styles.cover}>
          <PhotoPill icon="camera" label={actionLabel} />
        </BusinessPhoto>
      </Touchable>
      <PhotoSourceSheet
        {...sheet.props}
        title="Cover photo"
        onPick={field.onChange}
        onRemove={field.value && (() => field.onChange(null))}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  cover: {aspectRatio: 16 / 9, borderRadius: RADIUS.control},
});
