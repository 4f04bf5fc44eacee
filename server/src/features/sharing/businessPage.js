import {and, eq, isNull, sql} from 'drizzle-orm';
import {html} from 'hono/html';

import {renderParagraph} from './renderPage.js';
import {
  joinDetails,
  renderServiceSummary,
  SERVICE_COLUMNS,
} from './serviceSummary.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {businesses, services} from '../../db/schema/businesses.js';
import {calculateRatingAverage} from '../businesses/ratingAverage.js';
import {buildPhotoUrl} from '../media/mediaUrls.js';

const MAX_SERVICE_COUNT = 6;
const CATEGORY_LABELS = {
  hair: 'Hair',
  barber: 'Barber',
  nails: 'Nails',
  brows_lashes: 'Brows & lashes',
  makeup: 'Makeup',
  waxing: 'Waxing',
  massage_spa: 'Massage & spa',
  tattoo: 'Tattoo',
  piercing: 'Piercing',
};

const selectSharedBusiness = definePreparedQuery('select_shared_business', db =>
  db
    .select({
      name: businesses.name,
      address: businesses.address,
      description: businesses.description,
      categories: businesses.categories,
      coverKey: businesses.coverKey,
      isListed: businesses.isListed,
      ratingCount: businesses.ratingCount,
      ratingSum: businesses.ratingSum,
    })
    .from(businesses)
    .where(
      and(
        eq(businesses.id, sql.placeholder('id')),
        isNull(businesses.closedAt),
      ),
    ),
);

const selectSharedServices = definePreparedQuery('select_shared_services', db =>
  db
    .select(SERVICE_COLUMNS)
    .from(services)
    .where(and(eq(services.businessId, sql.placeholder('id')), services.active))
    .orderBy(services.createdAt, services.id)
    .limit(MAX_SERVICE_COUNT + 1),
);

function formatRating({ratingCount, ratingSum}) {
  if (ratingCount === 0) {
    return null;
  }
  const average = calculateRatingAverage({ratingCount, ratingSum}).toFixed(1);
  return `★ ${average} (${ratingCount} ${ratingCount === 1 ? 'review' : 'reviews'})`;
}

function renderServices(serviceRows) {
  const items = serviceRows
    .slice(0, MAX_SERVICE_COUNT)
    .map(service => html`<li>${renderServiceSummary(service)}</li>`);
  return html`<section>
    <h2>Services</h2>
    ${
      items.length > 0
        ? html`<ul>
            ${items}
          </ul>`
        : html`<p class="muted">No services yet. Follow along in Preen.</p>`
    }
    ${serviceRows.length > MAX_SERVICE_COUNT && html`<p class="muted">See all services in the app.</p>`}
  </section>`;
}

/** Returns the input of renderPage, or null if the business is unknown or closed. */
export async function loadBusinessPage({config, db}, id) {
  const [[business], serviceRows] = await Promise.all([
    selectSharedBusiness(db, {id}),
    selectSharedServices(db, {id}),
  ]);
  if (!business) {
    return null;
  }
  const {name, address, description} = business;
  const categories = joinDetails(
    business.categories.map(category => CATEGORY_LABELS[category]),
  );
  const rating = formatRating(business);
  const imageUrl = buildPhotoUrl(config, business.coverKey, 'feed');
  return {
    title: `${name} on Preen`,
    description: joinDetails([categories, rating, address]),
    imageUrl,
    appUrl: `preen://businesses/${id}`,
    actionLabel: business.isListed ? 'Book in Preen' : 'Open in Preen',
    content: html`
      ${imageUrl && html`<img class="media cover" src="${imageUrl}" alt="" />`}
      <section>
        <p class="label">${categories}</p>
        <h1>${name}</h1>
        ${rating && html`<p>${rating}</p>`}
        <p class="muted">${address}</p>
        ${description && renderParagraph(description)}
      </section>
      ${renderServices(serviceRows)}
    `,
  };
}
