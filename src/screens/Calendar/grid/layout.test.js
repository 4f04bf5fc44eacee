import {
  calculateColumnWidth,
  calculateHourHeight,
  findInitialMinute,
  findTappedStart,
  layOutColumn,
} from './layout';
import {
  createElapsedAxis,
  createWallClockAxis,
  listHourLabels,
} from './timeAxis';
import {
  buildCalendar,
  buildInterval,
  DATE,
  OWNER_ID,
  parseTime,
  TIMEZONE,
} from '../../../../test/calendarFixtures';

function layOutDay(fields, date = DATE, createAxis = createElapsedAxis) {
  return layOutColumn(
    buildCalendar(fields),
    OWNER_ID,
    createAxis(date, TIMEZONE),
  );
}

describe('a column', () => {
  it('shades the time outside working hours', () => {
    expect(layOutDay().closedBoxes).toEqual([
      {start: 0, end: 540},
      {start: 1020, end: 1440},
    ]);
  });

  it('shades the daytime between overnight hours', () => {
    const workingIntervals = [
      buildInterval('2027-01-13T22:00-05:00', '02:00'),
      buildInterval('22:00', '2027-01-15T02:00-05:00'),
    ];

    expect(layOutDay({workingIntervals}).closedBoxes).toEqual([
      {start: 120, end: 1320},
    ]);
  });

  it.each([
    [DATE, {start: 1410, end: 1440}],
    ['2027-01-15', {start: 0, end: 30}],
  ])(
    'draws the part of an overnight appointment that is on %s',
    (date, expectedBox) => {
      const appointments = [buildInterval('23:30', '2027-01-15T00:30-05:00')];

      expect(layOutDay({appointments}, date).appointmentBoxes).toMatchObject([
        expectedBox,
      ]);
    },
  );

  it('gives consecutive 15-minute appointments the full width', () => {
    const appointments = [
      buildInterval('09:00', '09:15'),
      buildInterval('09:15', '09:30'),
    ];

    expect(layOutDay({appointments}).appointmentBoxes).toMatchObject([
      {laneCount: 1},
      {laneCount: 1},
    ]);
  });

  it('puts consecutive 5-minute appointments side by side', () => {
    const appointments = [
      buildInterval('09:00', '09:05'),
      buildInterval('09:05', '09:10'),
    ];

    expect(layOutDay({appointments}).appointmentBoxes).toMatchObject([
      {laneIndex: 0, laneCount: 2},
      {laneIndex: 1, laneCount: 2},
    ]);
  });

  it('indents only the entries that lie on a longer block', () => {
    const column = layOutDay({
      appointments: [
        buildInterval('09:00', '10:00'),
        buildInterval('15:00', '16:00'),
      ],
      blocks: [
        buildInterval('12:00', '13:00'),
        buildInterval('00:00', '15:00'),
      ],
    });

    expect(column).toMatchObject({
      appointmentBoxes: [{isCovered: true}, {isCovered: false}],
      blockBoxes: [
        {start: 0, isCovered: false},
        {start: 720, isCovered: true},
      ],
    });
  });

  it('labels a block in its first working time without an appointment', () => {
    const {blockBoxes} = layOutDay({
      appointments: [buildInterval('09:00', '10:00')],
      blocks: [buildInterval('2027-01-10T00:00Z', '2027-01-20T00:00Z')],
    });

    expect(blockBoxes).toMatchObject([{start: 0, end: 1440, labelMinute: 600}]);
  });
});

describe('daylight saving', () => {
  it('omits the skipped hour', () => {
    const labels = listHourLabels('2027-03-14', TIMEZONE);

    expect(labels).toHaveLength(23);
    expect(labels.slice(0, 3)).toEqual(['12 AM', '1 AM', '3 AM']);
  });

  it('labels the repeated hour with its zone', () => {
    const labels = listHourLabels('2027-11-07', TIMEZONE);

    expect(labels).toHaveLength(25);
    expect(labels.slice(1, 4)).toEqual(['1 AM\nEDT', '1 AM\nEST', '2 AM']);
  });

  it.each([
    ['2027-03-14T09:00-04:00', 480, createElapsedAxis],
    ['2027-11-07T09:00-05:00', 600, createElapsedAxis],
    ['2027-03-14T09:00-04:00', 540, createWallClockAxis],
    ['2027-11-07T09:00-05:00', 540, createWallClockAxis],
  ])(
    'maps %s to minute %i and back with %p',
    (instant, expectedMinute, createAxis) => {
      const axis = createAxis(instant.slice(0, 10), TIMEZONE);

      expect(axis.getMinute(Date.parse(instant))).toBe(expectedMinute);
      expect(axis.getInstant(expectedMinute)).toBe(Date.parse(instant));
    },
  );

  it("puts the repeated hour's appointments side by side in a week", () => {
    const appointments = [
      buildInterval('2027-11-07T05:00Z', '2027-11-07T06:00Z'),
      buildInterval('2027-11-07T06:00Z', '2027-11-07T07:00Z'),
    ];

    expect(
      layOutDay({appointments}, '2027-11-07', createWallClockAxis)
        .appointmentBoxes,
    ).toMatchObject([
      {start: 60, end: 120, laneIndex: 0},
      {start: 60, end: 120, laneIndex: 1},
    ]);
  });
});

it.each([
  [1, 338],
  [2, 169],
  [12, 338 / 3.5],
])('gives each of %i columns a width of %d', (columnCount, expectedWidth) => {
  expect(
    calculateColumnWidth({availableWidth: 338, columnCount, minWidth: 88}),
  ).toBe(expectedWidth);
});

it.each([
  [[], 68],
  [[60], 68],
  [[60, 30], 88],
  [[60, 15], 120],
])(
  'scales the durations %j to an hour height of %i',
  (durations, expectedHeight) => {
    expect(
      calculateHourHeight(durations.map(durationMin => ({durationMin}))),
    ).toBe(expectedHeight);
  },
);

it('opens today an hour before the current hour', () => {
  expect(findInitialMinute([layOutDay()], parseTime('14:20'))).toBe(13 * 60);
});

it('opens another day at its first appointment or opening time', () => {
  const column = layOutDay({appointments: [buildInterval('07:00', '08:00')]});

  expect(findInitialMinute([column], Date.parse('2027-01-01'))).toBe(7 * 60);
});

it.each([
  [550, '09:00'],
  [590, '09:30'],
  [680, '11:15'],
])('converts a tap at minute %i to the start %s', (minute, expectedTime) => {
  const column = layOutDay({appointments: [buildInterval('10:15', '11:15')]});

  expect(findTappedStart(column, minute)).toBe(parseTime(expectedTime));
});
