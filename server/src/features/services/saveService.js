import {randomUUID} from 'node:crypto';

import {eq} from 'drizzle-orm';

import {assertValidDeposit} from './depositRule.js';
import {listServices} from './listServices.js';
import {assignStaff} from './serviceAssignments.js';
import {services} from '../../db/schema/businesses.js';
import {runTransaction} from '../../db/transaction.js';
import {ConflictError, NotFoundError} from '../../http/errors.js';
import {LIMITS} from '../../limits.js';
import {assertOwner, lockBusiness} from '../businesses/businessAccess.js';
import {emitBusinessChanged} from '../businesses/businessEvents.js';
import {refreshListing} from '../businesses/refreshListing.js';

async function findService(db, {businessId, serviceId}) {
  return (await listServices(db, businessId)).find(({id}) => id === serviceId);
}

/** The owner performs a new service, unless they perform none of the current ones. */
function getDefaultStaffUserIds(ownerId, existingServices) {
  const activeServices = existingServices.filter(({active}) => active);
  const currentServices =
    activeServices.length > 0 ? activeServices : existingServices;
  const isOwnerPerforming =
    currentServices.length === 0 ||
    currentServices.some(({staffUserIds}) => staffUserIds.includes(ownerId));
  return isOwnerPerforming ? [ownerId] : [];
}

export async function createService(
  {db, io},
  {caller, businessId, id: serviceId = randomUUID(), staffUserIds, ...columns},
) {
  await assertOwner(db, {businessId, userId: caller.userId});
  const service = await runTransaction(db, async tx => {
    const business = await lockBusiness(tx, businessId);
    const existingServices = await listServices(tx, businessId);
    const repeatedService = existingServices.find(({id}) => id === serviceId);
    if (repeatedService) {
      return repeatedService;
    }
    if (existingServices.length >= LIMITS.maxServiceCount) {
      throw new ConflictError(
        'too_many_services',
        `business ${businessId} already has ${LIMITS.maxServiceCount} services`,
      );
    }
    assertValidDeposit(business, columns);

    const {rowCount} = await tx
      .insert(services)
      .values({
        ...columns,
        id: serviceId,
        businessId,
        currency: business.currency,
      })
      .onConflictDoNothing();
    if (rowCount === 0) {
      throw new ConflictError(
        'id_conflict',
        `id (${serviceId}) belongs to another business's service`,
      );
    }
    await assignStaff(tx, {
      businessId,
      serviceId,
      staffUserIds:
        staffUserIds ?? getDefaultStaffUserIds(caller.userId, existingServices),
    });
    await refreshListing(tx, businessId);
    return findService(tx, {businessId, serviceId});
  });
  await emitBusinessChanged({db, io}, businessId);
  return service;
}

export async function updateService(
  {db, io},
  {caller, serviceId, staffUserIds, ...changes},
) {
  const [row] = await db
    .select({businessId: services.businessId})
    .from(services)
    .where(eq(services.id, serviceId));
  if (!row) {
    throw new NotFoundError('service', serviceId);
  }
  const {businessId} = row;
  await assertOwner(db, {businessId, userId: caller.userId});

  const service = await runTransaction(db, async tx => {
    const business = await lockBusiness(tx, businessId);
    const {priceCents, depositCents} = await findService(tx, {
      businessId,
      serviceId,
    });
    const columns = {priceCents, depositCents, ...changes};
    assertValidDeposit(business, {
      ...columns,
      currentDepositCents: depositCents,
    });

    await tx.update(services).set(columns).where(eq(services.id, serviceId));
    if (staffUserIds) {
      await assignStaff(tx, {businessId, serviceId, staffUserIds});
    }
    await refreshListing(tx, businessId);
    return findService(tx, {businessId, serviceId});
  });
  await emitBusinessChanged({db, io}, businessId);
  return service;
}
