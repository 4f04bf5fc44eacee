import {eq} from 'drizzle-orm';

import {assertOwner, lockBusiness} from './businessAccess.js';
import {emitBusinessChanged} from './businessEvents.js';
import {getBusiness} from './getBusiness.js';
import {refreshListing} from './refreshListing.js';
import {resolveLocation, resolveLocationChange} from './resolveLocation.js';
import {getDefaultCurrency} from '../../currencies.js';
import {businesses, services, teamMembers} from '../../db/schema/businesses.js';
import {runTransaction} from '../../db/transaction.js';
import {ForbiddenError, ValidationError} from '../../http/errors.js';
import {normalizePhoneNumber} from '../../http/phoneNumbers.js';
import {replaceProfilePhoto} from '../media/attachments.js';
import {assertNotStaff} from '../teams/singleBusinessRule.js';

/** An explicit timezone overrides the location's, and a national phone number is read in its country. */
function buildColumns(input, location) {
  return {
    ...input,
    ...location,
    timezone: input.timezone ?? location.timezone,
    phone: normalizePhoneNumber(input.phone, {
      countryCode: location.countryCode,
      fieldName: 'phone',
    }),
  };
}

function replaceCover(tx, {caller, currentKey, nextKey}) {
  return replaceProfilePhoto(tx, {
    currentKey,
    nextKey,
    accountId: caller.accountId,
    fieldName: 'coverKey',
  });
}

async function assertCurrencyAllowed(
  tx,
  business,
  currency = business.currency,
) {
  if (
    currency !== business.currency &&
    (await tx.$count(services, eq(services.businessId, business.id))) > 0
  ) {
    throw new ValidationError(
      {currency: 'currency_fixed'},
      `currency is fixed at ${business.currency} because the business has a service`,
    );
  }
}

export async function createBusiness(dependencies, {caller, ...input}) {
  const {db} = dependencies;
  const {userId, role} = caller;
  if (role !== 'pro') {
    throw new ForbiddenError(
      `role must be pro to create a business, not ${role}`,
    );
  }
  const columns = buildColumns(input, await resolveLocation(db, input));

  const businessId = await runTransaction(db, async tx => {
    await assertNotStaff(tx, userId);
    await replaceCover(tx, {caller, currentKey: null, nextKey: input.coverKey});
    const [{id}] = await tx
      .insert(businesses)
      .values({
        currency: getDefaultCurrency(columns.countryCode),
        ...columns,
        ownerId: userId,
      })
      .returning({id: businesses.id});
    await tx
      .insert(teamMembers)
      .values({businessId: id, userId, status: 'active'});
    return id;
  });
  return getBusiness(dependencies, {caller, businessId});
}

export async function updateBusiness(
  dependencies,
  {caller, businessId, ...changes},
) {
  const {db} = dependencies;
  await assertOwner(db, {businessId, userId: caller.userId});

  await runTransaction(db, async tx => {
    const business = await lockBusiness(tx, businessId);
    await assertCurrencyAllowed(tx, business, changes.currency);
    const columns = buildColumns(changes, {
      countryCode: business.countryCode,
      ...(await resolveLocationChange(tx, business, changes)),
    });
    await replaceCover(tx, {
      caller,
      currentKey: business.coverKey,
      nextKey: changes.coverKey,
    });
    await tx
      .update(businesses)
      .set(columns)
      .where(eq(businesses.id, businessId));
    await refreshListing(tx, businessId);
  });
  await emitBusinessChanged(dependencies, businessId);
  return getBusiness(dependencies, {caller, businessId});
}
