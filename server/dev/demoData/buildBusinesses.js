import {deriveId, deriveUserId} from './ids.js';
import {addMilliseconds, DAY_MS, MINUTE_MS} from '../../src/time.js';

export const TIMEZONE = 'America/New_York';
const CURRENCY = 'USD';
const ESTABLISHED_AGE_MS = 365 * DAY_MS;
const UNREVIEWED_AGE_MS = 30 * DAY_MS;

function buildBusiness({catalog, mediaKeys, now}, entry, index) {
  const takesDeposits = entry.services.some(service => service.depositCents);
  return {
    id: deriveId('business', entry.name),
    ownerId: deriveUserId(entry.staff[0].handle),
    name: entry.name,
    description: entry.description,
    categories: entry.categories,
    coverKey: mediaKeys.get(entry.cover),
    address: entry.address,
    localityName: entry.localityName,
    countryCode: 'US',
    lat: entry.lat,
    lng: entry.lng,
    phone: entry.phone,
    email: `hello@${entry.name.toLowerCase().replace(/\W/g, '')}.example`,
    timezone: TIMEZONE,
    currency: CURRENCY,
    hours: catalog.hours[entry.hours],
    stripeAccountId: takesDeposits ? `acct_demo_${index + 1}` : null,
    canReceiveTransfers: takesDeposits,
    createdAt: addMilliseconds(
      now,
      entry.reviews ? -ESTABLISHED_AGE_MS : -UNREVIEWED_AGE_MS,
    ),
  };
}

// Services and staff are listed by createdAt, which keeps the catalog's order.
function buildChildColumns(business, name, index) {
  return {
    id: deriveId(business.id, name),
    businessId: business.id,
    createdAt: addMilliseconds(business.createdAt, index * MINUTE_MS),
  };
}

/** Also returns `staffByHandle`: each staff member's business and services. */
export function buildBusinesses(context) {
  const {catalog} = context;
  const rows = {
    businesses: [],
    services: [],
    teamMembers: [],
    teamMemberServices: [],
  };
  const staffByHandle = new Map();

  for (const [businessIndex, entry] of catalog.businesses.entries()) {
    const business = buildBusiness(context, entry, businessIndex);
    const businessServices = entry.services.map((service, index) => ({
      ...service,
      ...buildChildColumns(business, service.name, index),
      currency: CURRENCY,
    }));
    rows.businesses.push(business);
    rows.services.push(...businessServices);

    for (const [
      index,
      {handle, hours, serviceNames},
    ] of entry.staff.entries()) {
      const member = {
        ...buildChildColumns(business, handle, index),
        userId: deriveUserId(handle),
        status: 'active',
        hours: catalog.hours[hours],
      };
      const services = businessServices.filter(
        ({name}) => serviceNames?.includes(name) ?? true,
      );
      rows.teamMembers.push(member);
      rows.teamMemberServices.push(
        ...services.map(({id}) => ({serviceId: id, teamMemberId: member.id})),
      );
      staffByHandle.set(handle, {
        ...member,
        business,
        services,
        bookingProbability: entry.bookingProbability,
      });
    }
  }
  return {...rows, staffByHandle};
}

export function findService(staff, serviceName) {
  const service = staff.services.find(({name}) => name === serviceName);
  if (!service) {
    throw new Error(
      `serviceName "${serviceName}" is not performed by this staff member of ${staff.business.name}`,
    );
  }
  return service;
}
