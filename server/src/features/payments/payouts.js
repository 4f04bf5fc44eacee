import {eq, sql} from 'drizzle-orm';

import {accounts, users} from '../../db/schema/accounts.js';
import {businesses} from '../../db/schema/businesses.js';
import {isEmailIdentifier} from '../auth/identifiers.js';
import {assertOwner} from '../businesses/businessAccess.js';

async function loadOwnedBusiness(db, {caller, businessId}) {
  await assertOwner(db, {businessId, userId: caller.userId});
  const {id, name, email, countryCode, stripeAccountId} = businesses;
  const [business] = await db
    .select({
      id,
      name,
      email,
      countryCode,
      stripeAccountId,
      ownerIdentifier: accounts.identifier,
    })
    .from(businesses)
    .innerJoin(users, eq(users.id, businesses.ownerId))
    .innerJoin(accounts, eq(accounts.id, users.authId))
    .where(eq(id, businessId));
  return business;
}

async function createStripeAccount({db, paymentGateway}, business) {
  const {id, name, countryCode, ownerIdentifier} = business;
  const email =
    business.email ??
    (isEmailIdentifier(ownerIdentifier) ? ownerIdentifier : undefined);
  const accountId = await paymentGateway.createAccount({
    businessId: id,
    name,
    email,
    countryCode,
  });
  // Of two concurrent requests, both continue with the account stored first.
  const [{stripeAccountId}] = await db
    .update(businesses)
    .set({stripeAccountId: sql`coalesce(stripe_account_id, ${accountId})`})
    .where(eq(businesses.id, id))
    .returning({stripeAccountId: businesses.stripeAccountId});
  return stripeAccountId;
}

export async function createOnboardingLink(dependencies, request) {
  const {config, db, paymentGateway} = dependencies;
  const business = await loadOwnedBusiness(db, request);
  const url = await paymentGateway.createOnboardingLink({
    accountId:
      business.stripeAccountId ??
      (await createStripeAccount(dependencies, business)),
    returnUrl: `${config.publicUrl}/stripe/onboarding/returned`,
    refreshUrl: `${config.publicUrl}/stripe/onboarding/expired`,
  });
  return {url};
}

/** Stores and returns whether Stripe reports that the account can receive transfers. */
export async function synchronizeAccount({db, paymentGateway}, accountId) {
  const canReceiveTransfers =
    await paymentGateway.canReceiveTransfers(accountId);
  await db
    .update(businesses)
    .set({canReceiveTransfers})
    .where(eq(businesses.stripeAccountId, accountId));
  return canReceiveTransfers;
}

export async function refreshPayoutStatus(dependencies, request) {
  const {stripeAccountId} = await loadOwnedBusiness(dependencies.db, request);
  return {
    stripeAccountId,
    canReceiveTransfers:
      stripeAccountId !== null &&
      (await synchronizeAccount(dependencies, stripeAccountId)),
  };
}
