import LIMITS from '../limits.json';

export const CALENDAR_MESSAGES = {
  appointment_not_started: 'You can record this once the appointment starts.',
  calendar_overlap:
    'That overlaps another booking or blocked time. Pick another time.',
  in_past: 'That time has passed. Pick a later one.',
  invalid_step: 'Pick a time in steps of 5 minutes.',
  invalid_range: 'The end must be after the start.',
  block_too_long: `You can block up to ${LIMITS.maxBlockDays} days at a time.`,
  not_staff: 'This person is no longer on the team. Pick someone else.',
};
