import {Icon} from './Icon';
import {ListRow} from './ListRow';

const ICONS = {
  radio: {selected: 'radio-button-on', unselected: 'radio-button-off'},
  checkbox: {selected: 'checkbox', unselected: 'square-outline'},
};

/** A ListRow with a radio button, or a checkbox with `role="checkbox"`. */
export function OptionRow({role = 'radio', isSelected, ...rowProps}) {
  const indicator = isSelected ? (
    <Icon name={ICONS[role].selected} color="brand" />
  ) : (
    <Icon name={ICONS[role].unselected} color="textMuted" />
  );
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={indicator}
      {...rowProps}
    />
  );
}
