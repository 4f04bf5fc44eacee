import {and, eq, sql} from 'drizzle-orm';

import {
  BUSINESS_SUMMARY_COLUMNS,
  serializeNearbyBusinesses,
} from './businessSummary.js';
import {defineCustomPlanQuery} from './customPlanQuery.js';
import {findNearbyBusinesses} from './findNearbyBusinesses.js';
import {pickSpacedSlots} from './pickSpacedSlots.js';
import {cardServiceOrder} from './textSearch.js';
import {businesses, services} from '../../db/schema/businesses.js';
import {buildPage} from '../../http/pagination.js';
import {calculateRatingAverage} from '../businesses/ratingAverage.js';
import {findNextSlots} from '../slots/findNextSlots.js';

const selectCards = defineCustomPlanQuery(db =>
  db
    .selectDistinctOn([businesses.id], {
      ...BUSINESS_SUMMARY_COLUMNS,
      lat: businesses.lat,
      lng: businesses.lng,
      timezone: businesses.timezone,
      currency: businesses.currency,
      minPriceCents: businesses.minPriceCents,
      ratingCount: businesses.ratingCount,
      ratingSum: businesses.ratingSum,
      service: {
        id: services.id,
        name: services.name,
        durationMin: services.durationMin,
        priceCents: services.priceCents,
        depositCents: services.depositCents,
      },
    })
    .from(businesses)
    .innerJoin(
      services,
      and(eq(services.businessId, businesses.id), services.active),
    )
    .where(sql`${businesses.id} = any(${sql.placeholder('businessIds')})`)
    .orderBy(businesses.id, cardServiceOrder),
);

function serializeCard({ratingSum, ...card}, slots) {
  return {
    ...card,
    ratingAverage: calculateRatingAverage({
      ratingSum,
      ratingCount: card.ratingCount,
    }),
    nextSlots: pickSpacedSlots(slots).map(start => new Date(start)),
  };
}

export async function listBusinesses(
  {config, db},
  {limit, q = null, ...search},
) {
  const page = buildPage(
    await findNearbyBusinesses(db, {...search, q, rowLimit: limit + 1}),
    {
      limit,
      getCursor: row => ({sort: search.sort, ...row}),
      serializeRow: row => row,
    },
  );
  const businessIds = page.items.map(row => row.id);
  const cards = serializeNearbyBusinesses(
    config,
    page.items,
    await selectCards(db, {businessIds, q}),
  );
  const slotLists = await findNextSlots(
    db,
    cards.map(card => ({serviceId: card.service.id})),
  );
  return {
    items: cards.map((card, index) => serializeCard(card, slotLists[index])),
    nextCursor: page.nextCursor,
  };
}
