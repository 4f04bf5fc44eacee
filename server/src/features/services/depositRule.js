import {CURRENCIES} from '../../currencies.js';
import {ValidationError} from '../../http/errors.js';

/**
 * Throws a ValidationError for depositCents. A deposit that equals
 * `currentDepositCents` stays valid while Stripe has paused transfers.
 */
export function assertValidDeposit(
  business,
  {priceCents, depositCents = 0, currentDepositCents = 0},
) {
  if (depositCents > priceCents) {
    throw new ValidationError(
      {depositCents: 'deposit_exceeds_price'},
      `depositCents (${depositCents}) exceeds priceCents (${priceCents})`,
    );
  }
  if (depositCents === 0 || depositCents === currentDepositCents) {
    return;
  }
  if (!business.canReceiveTransfers) {
    throw new ValidationError(
      {depositCents: 'payouts_required'},
      `depositCents must be 0 until business ${business.id} can receive transfers`,
    );
  }
  const {minDepositCents} = CURRENCIES[business.currency];
  if (depositCents < minDepositCents) {
    throw new ValidationError(
      {depositCents: 'deposit_below_minimum'},
      `depositCents (${depositCents}) is below the ${business.currency} minimum (${minDepositCents})`,
    );
  }
}
