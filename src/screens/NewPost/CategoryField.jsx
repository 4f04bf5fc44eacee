import {StyleSheet} from 'react-native';

import {OptionSelect} from '../../components/form/OptionSelect';
import {Icon} from '../../components/Icon';
import {Illustration} from '../../components/Illustration';
import {CATEGORIES} from '../../format/categories';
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
  return (
    <OptionSelect
      label="Category"
      placeholder="Choose a category"
      options={listOptions()}
      value={category}
      valueText={CATEGORIES[category]?.label}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.full,
  },
});
