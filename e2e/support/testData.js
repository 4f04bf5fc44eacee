// Each has the maximum length, 60 characters.
export const LONG_USER_NAME =
  'Maximiliana Alexandrina Featherstonehaugh-Cholmondeley Smith';
export const LONG_BUSINESS_NAME =
  'The Greenpoint and Williamsburg House of Hair, Nails & Brows';
export const LONG_SERVICE_NAME =
  'Hand-painted balayage with gloss, bond repair and a blow-dry';

/** The date of START_TIME. */
export const TODAY = '2027-01-14';
export const MONDAY = '2027-01-18';
export const MONDAY_LABEL = 'Monday, January 18';

/** The ISO instant of `time` ("HH:mm") on `date`, in New York's standard time. */
export function buildInstant(date, time) {
  return new Date(`${date}T${time}:00-05:00`).toISOString();
}
