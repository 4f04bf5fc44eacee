import {CATEGORIES} from '../../format/categories';
import {formatPrice} from '../../format/money';
import {formatCount, formatDistance, formatRating} from '../../format/numbers';
import {joinDetails} from '../../format/text';

/** "Barber shop · 0.6 km". */
export function formatBusinessDetails({categories, distanceKm}) {
  return joinDetails(
    CATEGORIES[categories[0]].providerLabel,
    formatDistance(distanceKm),
  );
}

/** The price of the card's service: the one searched for, or else the cheapest. */
export function formatCardPrice({service, currency}) {
  return formatPrice(service.priceCents, currency);
}

export function getPricePrefix({service, minPriceCents}) {
  return service.priceCents === minPriceCents ? 'from ' : '';
}

/** Everything on a card, as one label for screen readers. */
export function describeBusiness(business) {
  const {name, ratingAverage, ratingCount} = business;
  return [
    name,
    formatBusinessDetails(business),
    ratingCount > 0
      ? `rated ${formatRating(ratingAverage)} in ${formatCount(ratingCount, 'review')}`
      : 'new',
    getPricePrefix(business) + formatCardPrice(business),
  ].join(', ');
}
