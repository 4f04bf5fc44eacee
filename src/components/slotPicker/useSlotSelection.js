import {useState} from 'react';

import {getLocalDate} from '../../format/dates';

function findFreeDate(days) {
  return days.find(day => day.slots.length > 0)?.date;
}

/**
 * The state of a SlotPicker over `slotsQuery`. `date` is the first day with a
 * free time until the user picks one. `isTaken` is true if the selected `start`
 * is not, or is no longer, listed.
 */
export function useSlotSelection(
  slotsQuery,
  {timezone, initialStart, initialDate},
) {
  const buildChoice = start => ({
    start: new Date(start).toISOString(),
    date: getLocalDate(start, timezone),
  });
  const [choice, setChoice] = useState(
    initialStart ? buildChoice(initialStart) : {date: initialDate},
  );
  const days = slotsQuery.data ?? [];
  const firstFreeDate = findFreeDate(days);
  const {start, date = firstFreeDate} = choice;
  const slots = days.find(day => day.date === date)?.slots;

  return {
    slotsQuery,
    timezone,
    date,
    start,
    slots,
    firstFreeDate,
    nextFreeDate: findFreeDate(days.filter(day => day.date > date)),
    isTaken: Boolean(start && slots && !slots.includes(start)),
    selectDate: nextDate =>
      setChoice(nextDate === date ? {date, start} : {date: nextDate}),
    selectStart: nextStart => setChoice(buildChoice(nextStart)),
    clearStart: () => setChoice({date: choice.date}),
  };
}
