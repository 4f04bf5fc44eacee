import {BottomSheet} from './BottomSheet';
import {OptionRow} from './OptionRow';

/** Picks one of `options`, each `{value, title, subtitle?, leading?}`, and closes. */
export function OptionSheet({options, selectedValue, onSelect, ...sheetProps}) {
  function selectValue(value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <BottomSheet isFullWidth {...sheetProps}>
      {options.map(({value, ...rowProps}) => (
        <OptionRow
          key={String(value)}
          isSelected={value === selectedValue}
          onPress={() => selectValue(value)}
          {...rowProps}
        />
      ))}
    </BottomSheet>
  );
}
