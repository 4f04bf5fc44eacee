import {findService, TIMEZONE} from './buildBusinesses.js';
import {generateName} from './buildUsers.js';
import {deriveId, deriveUserId} from './ids.js';
import {planWorkday} from './planWorkday.js';
import {createRandom} from './random.js';
import {calculateRefundDeadline} from '../../src/features/appointments/refundPolicy.js';
import {
  convertLocalTime,
  getLocalDayNumber,
} from '../../src/features/slots/localTime.js';
import {
  applyStaffHours,
  expandWeeklyHours,
} from '../../src/features/slots/openingHours.js';
import {addMilliseconds, DAY_MS, MINUTE_MS} from '../../src/time.js';

const HISTORY_DAY_COUNT = 60;
const CALENDAR_DAY_COUNT = 14;
// The probability that an appointment starts at a given free half hour.
const BASE_BOOKING_PROBABILITY = 0.05;
const GUEST_PROBABILITY = 0.25;
const NOTE_PROBABILITY = 0.15;
const NO_SHOW_PROBABILITY = 0.03;
const REGULAR_CLIENT_PROBABILITY = 0.4;

function buildAppointment(now, {id, staff, service, startMs}) {
  const start = new Date(startMs);
  const end = addMilliseconds(start, service.durationMin * MINUTE_MS);
  const leadTimeMs = createRandom(id).getInteger(30 * MINUTE_MS, 9 * DAY_MS);
  return {
    id,
    businessId: staff.businessId,
    serviceId: service.id,
    staffUserId: staff.userId,
    start,
    end,
    status: end <= now ? 'completed' : 'confirmed',
    source: 'app',
    serviceName: service.name,
    durationMin: service.durationMin,
    priceCents: service.priceCents,
    currency: service.currency,
    refundDeadline: calculateRefundDeadline(start),
    createdAt: new Date(Math.min(startMs, now) - leadTimeMs),
  };
}

export function deriveCuratedAppointmentId({client, dayOffset}) {
  return deriveId('appointment', client, dayOffset);
}

function buildCuratedAppointment({staffByHandle, posts, now}, entry) {
  const staff = staffByHandle.get(entry.staff);
  const service = findService(staff, entry.serviceName);
  const day = getLocalDayNumber(TIMEZONE, now.getTime()) + entry.dayOffset;
  const post =
    entry.isFromPost && posts.find(({serviceId}) => serviceId === service.id);
  return {
    ...buildAppointment(now, {
      id: deriveCuratedAppointmentId(entry),
      staff,
      service,
      startMs: convertLocalTime(TIMEZONE, day, entry.startHour * 60),
    }),
    clientUserId: deriveUserId(entry.client),
    note: entry.note,
    ...(post && {
      postId: post.id,
      createdAt: addMilliseconds(post.createdAt, 40 * MINUTE_MS),
    }),
    ...(entry.cancellationReason && {
      status: 'cancelled',
      cancellationReason: entry.cancellationReason,
    }),
  };
}

/** Picks a guest, or a client who is not in `bookedClientIds`, and adds them to it. */
function assignCustomer({catalog, backgroundClients}, random, bookedClientIds) {
  const isRegular = random.getFraction() < REGULAR_CLIENT_PROBABILITY;
  const freeClients = backgroundClients.filter(
    ({id}) => !bookedClientIds.has(id),
  );
  const client =
    (isRegular &&
      random.pickItem(freeClients.filter(user => user.avatarKey))) ||
    random.pickItem(freeClients);
  if (random.getFraction() < GUEST_PROBABILITY) {
    return {
      source: 'manual',
      guestName: generateName(catalog.names, random.getInteger(300, 600)),
      guestPhone: `+19175550${random.getInteger(100, 199)}`,
    };
  }
  bookedClientIds.add(client.id);
  return {
    clientUserId: client.id,
    note:
      random.getFraction() < NOTE_PROBABILITY
        ? random.pickItem(catalog.appointmentNotes)
        : null,
  };
}

function listWorkdays(staff, today) {
  const range = {
    start: Math.max(
      convertLocalTime(TIMEZONE, today - HISTORY_DAY_COUNT),
      staff.createdAt.getTime() + 10 * DAY_MS,
    ),
    end: convertLocalTime(TIMEZONE, today + CALENDAR_DAY_COUNT + 1),
  };
  return applyStaffHours(
    expandWeeklyHours(staff.business.hours, TIMEZONE, range),
    {staffHours: staff.hours, timezone: TIMEZONE, range},
  ).map(interval => ({
    ...interval,
    dayOffset: getLocalDayNumber(TIMEZONE, interval.start) - today,
  }));
}

function buildWorkday(
  context,
  {staff, workday, bookedIntervals, bookedClientIds},
) {
  const workdayId = deriveId('workday', staff.userId, workday.dayOffset);
  const random = createRandom(workdayId);
  const isBusy =
    staff.bookingProbability && workday.dayOffset >= -CALENDAR_DAY_COUNT;
  const {lunchBreak, visits} = planWorkday(random, {
    workday,
    services: staff.services,
    bookedIntervals,
    bookingProbability: isBusy
      ? staff.bookingProbability
      : BASE_BOOKING_PROBABILITY,
  });
  const appointments = visits.map(({service, start}, index) => {
    const appointment = buildAppointment(context.now, {
      id: deriveId(workdayId, index),
      staff,
      service,
      startMs: start,
    });
    const isNoShow =
      random.getFraction() < NO_SHOW_PROBABILITY &&
      appointment.status === 'completed';
    return {
      ...appointment,
      ...assignCustomer(context, random, bookedClientIds),
      ...(isNoShow && {status: 'no_show'}),
    };
  });
  const block = {
    id: workdayId,
    businessId: staff.businessId,
    staffUserId: staff.userId,
    start: new Date(lunchBreak.start),
    end: new Date(lunchBreak.end),
    note: 'Lunch',
  };
  return {appointments, blocks: isBusy ? [block] : []};
}

export function buildAppointments(context) {
  const {catalog, staffByHandle, now} = context;
  const today = getLocalDayNumber(TIMEZONE, now.getTime());
  const appointments = catalog.appointments.map(entry =>
    buildCuratedAppointment(context, entry),
  );
  const blocks = [];
  const clientIdsByDayOffset = {};

  for (const staff of staffByHandle.values()) {
    const bookedIntervals = appointments
      .filter(({staffUserId}) => staffUserId === staff.userId)
      .map(({start, end}) => ({start: start.getTime(), end: end.getTime()}));
    for (const workday of listWorkdays(staff, today)) {
      clientIdsByDayOffset[workday.dayOffset] ??= new Set();
      const rows = buildWorkday(context, {
        staff,
        workday,
        bookedIntervals,
        bookedClientIds: clientIdsByDayOffset[workday.dayOffset],
      });
      appointments.push(...rows.appointments);
      blocks.push(...rows.blocks);
    }
  }
  return {appointments, blocks};
}
