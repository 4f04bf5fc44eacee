import {StyleSheet} from 'react-native';

import {SelectField} from '../../components/form/SelectField';
import {Illustration} from '../../components/Illustration';
import {OptionSheet} from '../../components/OptionSheet';
import {CATEGORIES} from '../../format/categories';
import {useSheet} from '../../hooks/useSheet';
import {RADIUS} from '../../theme';

export function CategoryField({category, onChange}) {
  const sheet = useSheet();
  const options = Object.entries(CATEGORIES).map(
    ([value, {label, illustration}]) => ({
      value,
      title: label,
      leading: <Illustration name={illustration} style={styles.thumbnail} />,
    }),
  );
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
        options={[...options, {value: null, title: 'No category'}]}
        selectedValue={category}
        onSelect={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {width: 32, height: 32, borderRadius: RADIUS.full},
});
