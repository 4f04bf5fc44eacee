import fc from 'fast-check';

const SEED = 20270301;
const RANDOM_VALUE_COUNT = 4;
const UNKNOWN_ID = '3f0e8c52-7d1b-4c6a-9e24-5b8a1d7c9f30';
const TIME = '2027-03-01T12:00:00Z';

const INVALID_VALUES = [
  undefined,
  null,
  true,
  [],
  [null],
  {toString: 1},
  -1,
  0,
  0.5,
  5e-324,
  2 ** 31,
  1e308,
  ' ',
  'a\0b',
  '\ud800',
  '__proto__',
  `%_\\'"&|!:*(`,
  'a'.repeat(10_000),
  '\ufdfa'.repeat(80),
  UNKNOWN_ID,
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '2099-12-31T23:59:59-23:59',
];

/** One decoded cursor of each format. */
const CURSORS = [
  {time: TIME, rankedAt: TIME, id: UNKNOWN_ID},
  {sequence: 1, isOldestFirst: true},
  {sort: 'distance', distanceKm: 1, id: UNKNOWN_ID},
  {sort: 'price', priceKey: 1, distanceKm: 1, id: UNKNOWN_ID},
  {
    sort: 'rating',
    ratingKey: 1,
    ratingCountKey: 1,
    distanceKm: 1,
    id: UNKNOWN_ID,
  },
];
const INVALID_CURSOR_VALUES = [
  null,
  -(2 ** 31),
  2 ** 31 - 1,
  5e-324,
  1e308,
  'a\0b',
  '0000-01-01T00:00:00Z',
];

/** The fixed values, and random ones that depend only on SEED and `fieldIndex`. */
export function listInvalidValues(fieldIndex) {
  const arbitrary = fc.oneof(
    fc.jsonValue(),
    fc.string({unit: 'binary'}),
    fc.integer(),
  );
  return [
    ...INVALID_VALUES,
    ...fc.sample(arbitrary, {
      seed: SEED + fieldIndex,
      numRuns: RANDOM_VALUE_COUNT,
    }),
  ];
}

/** Query parameters with a well-encoded cursor that the server did not issue. */
export function listForgedCursorQueries({hasSort}) {
  return CURSORS.filter(({sort}) => Boolean(sort) === hasSort).flatMap(cursor =>
    [
      cursor,
      ...Object.keys(cursor).flatMap(key =>
        INVALID_CURSOR_VALUES.map(value => ({...cursor, [key]: value})),
      ),
    ].map(forgedCursor => ({
      sort: cursor.sort,
      cursor: Buffer.from(JSON.stringify(forgedCursor)).toString('base64url'),
    })),
  );
}
