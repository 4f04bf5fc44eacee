import {deriveCuratedAppointmentId} from './buildAppointments.js';
import {deriveId} from './ids.js';
import {createRandom} from './random.js';
import {addMilliseconds, HOUR_MS} from '../../src/time.js';

const REVIEW_DELAY_MS = 2 * HOUR_MS;
const REPLY_DELAY_MS = 4 * HOUR_MS;

function buildReview(appointment, {rating, body, reply}) {
  return {
    id: deriveId('review', appointment.id),
    appointmentId: appointment.id,
    businessId: appointment.businessId,
    authorId: appointment.clientUserId,
    rating,
    body,
    reply,
    repliedAt: reply && addMilliseconds(appointment.end, REPLY_DELAY_MS),
    createdAt: addMilliseconds(appointment.end, REVIEW_DELAY_MS),
  };
}

/** Returns each background client's latest completed appointment, newest first. */
function listReviewableAppointments(
  {appointments, backgroundClients, now},
  business,
) {
  const remainingClientIds = new Set(backgroundClients.map(({id}) => id));
  return appointments
    .filter(
      ({businessId, status, end}) =>
        businessId === business.id &&
        status === 'completed' &&
        now - end > REPLY_DELAY_MS,
    )
    .sort((first, second) => second.end - first.end)
    .filter(({clientUserId}) => remainingClientIds.delete(clientUserId));
}

function fillTemplate(template, {users}, {staffUserId, clientUserId}) {
  const getFirstName = userId =>
    users.find(({id}) => id === userId).displayName.split(' ')[0];
  return template
    ?.replace('{staff}', getFirstName(staffUserId))
    .replace('{client}', getFirstName(clientUserId));
}

/** Uses each text once, so a business's older reviews have only a rating. */
function generateReviews(context, entry) {
  const {catalog, businesses} = context;
  const {maxCount, targetRating} = entry.reviews;
  const business = businesses.find(({name}) => name === entry.name);
  const random = createRandom('reviews', business.id);
  const unusedTemplates = new Set(
    random.sampleItems([
      ...catalog.reviews.general,
      ...catalog.reviews[entry.category],
    ]),
  );
  let ratingSurplus = 0;

  return listReviewableAppointments(context, business)
    .slice(0, maxCount)
    .map(appointment => {
      const rating = ratingSurplus > 0.5 ? random.pickItem([4, 4, 4, 4, 3]) : 5;
      ratingSurplus += rating - targetRating;
      const template = [...unusedTemplates].find(
        candidate => candidate.rating === rating,
      );
      unusedTemplates.delete(template);
      return buildReview(appointment, {
        rating,
        body: fillTemplate(template?.body, context, appointment),
        reply: fillTemplate(template?.reply, context, appointment),
      });
    });
}

export function buildReviews(context) {
  const {catalog, appointments} = context;
  const curatedReviews = catalog.appointments
    .filter(entry => entry.review)
    .map(entry => {
      const appointmentId = deriveCuratedAppointmentId(entry);
      return buildReview(
        appointments.find(({id}) => id === appointmentId),
        entry.review,
      );
    });
  const generatedReviews = catalog.businesses
    .filter(entry => entry.reviews)
    .flatMap(entry => generateReviews(context, entry));
  return {reviews: [...curatedReviews, ...generatedReviews]};
}
