import {describe, expect, test} from 'vitest';

import {TIMEZONE} from '../../dev/demoData/buildBusinesses.js';
import {buildDemoRows} from '../../dev/demoData/buildDemoRows.js';
import {listMediaEntries} from '../../dev/demoData/demoMedia.js';
import {deriveUserId} from '../../dev/demoData/ids.js';
import {drawIllustration} from '../../dev/demoData/illustrations/drawIllustration.js';
import {loadCatalog} from '../../dev/demoData/loadCatalog.js';
import {expandWeeklyHours} from '../../src/features/slots/openingHours.js';

const catalog = loadCatalog();
const mediaEntries = listMediaEntries(catalog);

function buildRows(now) {
  const mediaKeys = new Map(mediaEntries.map(({name}) => [name, name]));
  return buildDemoRows({catalog, mediaKeys, now});
}

function findOverlaps(intervals, columnName) {
  const lastEndByUserId = {};
  return intervals
    .filter(interval => interval[columnName] && interval.status !== 'cancelled')
    .sort((first, second) => first.start - second.start)
    .filter(({start, end, [columnName]: userId}) => {
      const isOverlapping = start < lastEndByUserId[userId];
      lastEndByUserId[userId] = end;
      return isOverlapping;
    });
}

test('uses no picture twice', () => {
  const names = mediaEntries.map(({name}) => name);
  expect(names).toEqual([...new Set(names)]);
});

test('draws each illustration without a missing value', () => {
  for (const {name} of mediaEntries.filter(({isVideo}) => !isVideo)) {
    expect(drawIllustration(name), name).not.toMatch(/undefined|NaN|\[object/);
  }
});

test('names the option when a descriptor has an unknown color', () => {
  expect(() => drawIllustration('lips fair beige teal')).toThrow(
    'lipstick has unknown value "beige"',
  );
});

test('builds equal rows for equal inputs', () => {
  const now = new Date('2027-03-01T12:00:00Z');
  expect(buildRows(now)).toEqual(buildRows(now));
});

describe.each([
  ['just after local midnight', '2027-01-11T05:01:00Z'],
  ['just before local midnight', '2027-07-02T03:59:00Z'],
  ['on the day that daylight saving starts', '2027-03-14T16:00:00Z'],
])('%s', (_, time) => {
  const now = new Date(time);
  const rows = buildRows(now);

  test('double-books no staff member', () => {
    expect(
      findOverlaps([...rows.appointments, ...rows.blocks], 'staffUserId'),
    ).toEqual([]);
  });

  test('double-books no client', () => {
    expect(findOverlaps(rows.appointments, 'clientUserId')).toEqual([]);
  });

  test('keeps appointments within opening hours', () => {
    const outliers = rows.appointments.filter(({businessId, start, end}) => {
      const {hours} = rows.businesses.find(({id}) => id === businessId);
      const range = {start: start.getTime(), end: end.getTime()};
      return !expandWeeklyHours(hours, TIMEZONE, range).some(
        opening => opening.start <= range.start && range.end <= opening.end,
      );
    });
    expect(outliers).toEqual([]);
  });

  test('dates no event in the future', () => {
    const futureRows = Object.values(rows)
      .filter(Array.isArray)
      .flat()
      .filter(row =>
        Object.entries(row).some(
          ([columnName, value]) => columnName.endsWith('At') && value > now,
        ),
      );
    expect(futureRows).toEqual([]);
  });

  test('leaves the test client one completed appointment to review', () => {
    const reviewedIds = rows.reviews.map(review => review.appointmentId);
    const clientId = deriveUserId('maya_r');
    const unreviewed = rows.appointments.filter(
      ({id, clientUserId, status}) =>
        clientUserId === clientId &&
        status === 'completed' &&
        !reviewedIds.includes(id),
    );
    expect(unreviewed).toMatchObject([{serviceName: 'Occasion styling'}]);
  });
});
