import {useState} from 'react';

import {formatWeekday, WEEKDAYS} from '../../../format/dates';
import {formatCount} from '../../../format/numbers';
import {BottomSheet} from '../../BottomSheet';
import {Button} from '../../Button';
import {toggleValue} from '../../form/toggleValue';
import {OptionRow} from '../../OptionRow';

/** Calls `onCopy(weekdays)` with the weekdays that take the hours of `sourceWeekday`. */
export function CopyHoursSheet({sourceWeekday, isOpen, onClose, onCopy}) {
  const [weekdays, setWeekdays] = useState([]);

  function closeSheet() {
    setWeekdays([]);
    onClose();
  }

  function copyHours() {
    closeSheet();
    onCopy(weekdays);
  }

  return (
    <BottomSheet
      isFullWidth
      isOpen={isOpen}
      title={`Copy ${formatWeekday(sourceWeekday)}'s hours`}
      footer={
        <Button
          label={
            weekdays.length > 0
              ? `Copy to ${formatCount(weekdays.length, 'day')}`
              : 'Choose days'
          }
          isDisabled={weekdays.length === 0}
          onPress={copyHours}
        />
      }
      onClose={closeSheet}>
      {WEEKDAYS.filter(weekday => weekday !== sourceWeekday).map(weekday => (
        <OptionRow
          key={weekday}
          role="checkbox"
          title={formatWeekday(weekday)}
          isSelected={weekdays.includes(weekday)}
          onPress={() => setWeekdays(current => toggleValue(current, weekday))}
        />
      ))}
    </BottomSheet>
  );
}
