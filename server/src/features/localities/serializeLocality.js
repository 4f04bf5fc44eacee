import {getCountryName} from './regions.js';

/** Such as "Portland, Maine, United States". A region named as its city is omitted. */
export function formatLocalityLabel({name, postcode, region, countryCode}) {
  return [
    postcode ? `${name} ${postcode}` : name,
    region !== name && region,
    getCountryName(countryCode),
  ]
    .filter(Boolean)
    .join(', ');
}

export function serializeLocality(row) {
  const {name, region, countryCode, postcode, lat, lng, timezone} = row;
  const label = formatLocalityLabel(row);
  return {name, region, countryCode, postcode, lat, lng, timezone, label};
}
