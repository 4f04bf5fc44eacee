import {ConflictError} from '../http/errors.js';

// A 400, such as for an unsupported country or no contact_email, fails on every retry.
function throwAccountError(error) {
  throw error.statusCode === 400
    ? new ConflictError(
        'payout_account_rejected',
        `Stripe rejected the account: ${error.message}`,
      )
    : error;
}

export async function createAccount(
  stripe,
  {businessId, name, email, countryCode},
) {
  const account = await stripe.v2.core.accounts
    .create({
      display_name: name,
      contact_email: email,
      dashboard: 'express',
      identity: {country: countryCode?.toLowerCase()},
      defaults: {
        responsibilities: {
          fees_collector: 'application',
          losses_collector: 'application',
        },
      },
      configuration: {
        // on_behalf_of requires card_payments.
        merchant: {capabilities: {card_payments: {requested: true}}},
        recipient: {
          capabilities: {stripe_balance: {stripe_transfers: {requested: true}}},
        },
      },
      metadata: {businessId},
    })
    .catch(throwAccountError);
  return account.id;
}

export async function createOnboardingLink(
  stripe,
  {accountId, returnUrl, refreshUrl},
) {
  const link = await stripe.v2.core.accountLinks.create({
    account: accountId,
    use_case: {
      type: 'account_onboarding',
      account_onboarding: {return_url: returnUrl, refresh_url: refreshUrl},
    },
  });
  return link.url;
}

export async function canReceiveTransfers(stripe, accountId) {
  const {configuration} = await stripe.v2.core.accounts.retrieve(accountId, {
    include: ['configuration.merchant', 'configuration.recipient'],
  });
  return [
    configuration?.merchant?.capabilities?.card_payments,
    configuration?.recipient?.capabilities?.stripe_balance?.stripe_transfers,
  ].every(capability => capability?.status === 'active');
}
