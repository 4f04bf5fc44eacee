import {formatDeposit} from '../../format/appointments';
import {formatPrice} from '../../format/money';
import {joinDetails} from '../../format/text';
import {formatDuration} from '../../format/time';

/** "$180 · 2 h 30 min · $40 deposit". */
export function describeService(service) {
  const {priceCents, depositCents, currency, durationMin} = service;
  return joinDetails(
    formatPrice(priceCents, currency),
    formatDuration(durationMin),
    depositCents > 0 && formatDeposit(service),
  );
}
