import {StyleSheet} from 'react-native';

import {SelectField} from '../../components/form/SelectField';
import {Icon} from '../../components/Icon';
import {Illustration} from '../../components/Illustration';
import {OptionSheet} from '../../components/OptionSheet';
import {CATEGORIES} from '../../format/categories';
import {useSheet} from '../../hooks/useSheet';
import {RADIUS} from '../../theme';

const THUMBNAIL_SIZE = 32;

function listOptions() {
  return [
    ...Object.entries(CATEGORIES).map(([value, {label, illustration}]) => ({
      value,
      title: label,
      leading: <Illustration name={illustration} style={styles.thumbnail} />,
    })),
    {
      value: null,
      title: 'No category',
      leading: (
        <Icon
          name="remove-circle-outline"
          size={THUMBNAIL_SIZE}
          color="textMuted"
        />
      ),
    },
  ];
}

export function CategoryField({category, onChange}) {
  const sheet = useSheet();
  return (
    <>
      <SelectField
        label="Category"
        valueText={CATEGORIES[category]?.label}
        placeholder="Choose a category"
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title="Category"
        options={listOptions()}
        selectedValue={category}
        onSelect={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.full,
  },
});
