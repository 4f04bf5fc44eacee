import {
  clipInterval,
  hasOverlap,
  subtractIntervals,
} from '../../../components/calendar/intervals';
import {selectSchedule} from '../../../components/calendar/schedule';
import {MINUTE_MS} from '../../../format/time';
import {TOUCH_TARGET} from '../../../theme';

// A box is an interval in the minutes of an axis.

export const HOUR_GUTTER_WIDTH = 52;
export const MIN_DETAILED_BOX_WIDTH = 64;

const MIN_HOUR_HEIGHT = 68;
const MAX_HOUR_HEIGHT = 120;
const MIN_BOX_MINUTES = 10;
const MIN_LABEL_MINUTES = 30;
const DEFAULT_OPENING_MINUTE = 9 * 60;
export const TAP_STEP_MINUTES = 30;

/** Rows grow, up to a limit, until the shortest appointment is a full touch target. */
export function calculateHourHeight(appointments) {
  const shortestDurationMin = Math.min(
    ...appointments.map(({durationMin}) => durationMin),
  );
  const height = Math.ceil((TOUCH_TARGET * 60) / shortestDurationMin);
  return Math.min(Math.max(height, MIN_HOUR_HEIGHT), MAX_HOUR_HEIGHT);
}

/** Columns share the width. If they overflow, part of the next one shows that they scroll. */
export function calculateColumnWidth({availableWidth, columnCount, minWidth}) {
  if (columnCount * minWidth <= availableWidth) {
    return availableWidth / columnCount;
  }
  return availableWidth / (Math.floor(availableWidth / minWidth - 0.5) + 0.5);
}

/** Gives each box a `laneIndex` and `laneCount`, so that overlapping boxes sit side by side. */
function assignLanes(boxes) {
  const groups = [];
  for (const box of [...boxes].sort(
    (first, second) => first.start - second.start,
  )) {
    if (!groups.at(-1)?.laneEnds.some(end => end > box.start)) {
      groups.push({laneEnds: [], members: []});
    }
    const {laneEnds, members} = groups.at(-1);
    const freeIndex = laneEnds.findIndex(end => end <= box.start);
    const laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex;
    laneEnds[laneIndex] = box.end;
    members.push({...box, laneIndex});
  }
  return groups.flatMap(({laneEnds, members}) =>
    members.map(box => ({...box, laneCount: laneEnds.length})),
  );
}

/** A block's label goes where it is seen: in its first part that none of `obscuringBoxes` covers. */
function findLabelMinute(blockBox, obscuringBoxes) {
  const visiblePart = subtractIntervals(blockBox, obscuringBoxes).find(
    ({start, end}) => end - start >= MIN_LABEL_MINUTES,
  );
  return (visiblePart ?? blockBox).start;
}

function overlapsAny(box, otherBoxes) {
  return otherBoxes.some(otherBox => hasOverlap(box, otherBox));
}

/** Positions one staff member's day on `axis`. Appointments are drawn over blocks. */
export function layOutColumn(calendar, staffUserId, axis) {
  const {range} = axis;
  const {workingIntervals, entries} = selectSchedule(
    calendar,
    staffUserId,
    range,
  );

  function convertToBox(interval) {
    const {start, end} = clipInterval(interval, range);
    return {
      ...interval,
      start: axis.getMinute(start),
      end: axis.getMinute(end),
    };
  }

  function convertEntryToBox(entry) {
    const box = convertToBox(entry);
    // On a wall-clock axis, an entry in the repeated hour can end before its start.
    const minuteCount =
      box.end > box.start
        ? box.end - box.start
        : (entry.end - entry.start) / MINUTE_MS;
    return {...box, end: box.start + Math.max(minuteCount, MIN_BOX_MINUTES)};
  }

  const boxes = entries.map(convertEntryToBox);
  const blockBoxes = boxes
    .filter(box => box.block)
    .sort(
      (first, second) => first.start - second.start || second.end - first.end,
    );
  const appointmentBoxes = assignLanes(boxes.filter(box => box.appointment));
  const closedBoxes = subtractIntervals(range, workingIntervals).map(
    convertToBox,
  );
  return {
    staffUserId,
    axis,
    entries,
    workingBoxes: workingIntervals.map(convertToBox),
    closedBoxes,
    blockBoxes: blockBoxes.map((box, index) => ({
      ...box,
      isCovered: overlapsAny(box, blockBoxes.slice(0, index)),
      labelMinute: findLabelMinute(box, [...closedBoxes, ...appointmentBoxes]),
    })),
    appointmentBoxes: appointmentBoxes.map(box => ({
      ...box,
      isCovered: overlapsAny(box, blockBoxes),
    })),
  };
}

/** The minute of `instant` in `column`, or undefined if it is on another day. */
export function findMinute({axis}, instant) {
  const {start, end} = axis.range;
  return start <= instant && instant < end
    ? axis.getMinute(instant)
    : undefined;
}

/** The minute to scroll to: before `instant` if it is displayed, or else the first activity. */
export function findInitialMinute(columns, instant) {
  const instantMinute = columns
    .map(column => findMinute(column, instant))
    .find(minute => minute !== undefined);
  if (instantMinute !== undefined) {
    return Math.max(0, Math.floor(instantMinute / 60 - 1) * 60);
  }
  // A box at minute 0 continues the previous night.
  const starts = columns
    .flatMap(column => [...column.workingBoxes, ...column.appointmentBoxes])
    .map(box => box.start)
    .filter(start => start > 0);
  return starts.length > 0 ? Math.min(...starts) : DEFAULT_OPENING_MINUTE;
}

export function roundDownToTapStep(minute) {
  return minute - (minute % TAP_STEP_MINUTES);
}

/** The start for a tap at `minute`: its half hour, or the end of the entry just above the tap. */
export function findTappedStart({axis, entries}, minute) {
  const tappedInstant = axis.getInstant(Math.floor(minute));
  return Math.max(
    axis.getInstant(roundDownToTapStep(Math.floor(minute))),
    ...entries.map(({end}) => end).filter(end => end <= tappedInstant),
  );
}
