import {Switch} from 'react-native';

import {useColors} from '../theme';
import {ListRow} from './ListRow';

export function SwitchRow({value, isDisabled, onChange, ...rowProps}) {
  const colors = useColors();
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      disabled={isDisabled}
      hitSlop={12}
      trackColor={{false: colors.border, true: colors.brandHighlight}}
      thumbColor={colors.onMedia}
      onValueChange={onChange}
    />
  );
  return <ListRow trailing={control} {...rowProps} />;
}
