import {sql} from 'drizzle-orm';

// The SQL migrations define build_search_query and the search_vector columns.

export const serviceVector = sql`services.search_vector`;
export const userVector = sql`users.search_vector`;
export const searchText = sql`${sql.placeholder('q')}::text`;

/** SQL condition that `vector` matches every word of the placeholder `q`. */
export function matchesSearch(vector, {allowsTypos = true} = {}) {
  return sql`${vector} @@ build_search_query(${searchText}, '&', ${allowsTypos})`;
}

/** SQL score that grows with the words of `q` in `vector` and their exactness. 0 if it has none. */
export function rankSearchMatch(vector) {
  return sql`ts_rank(${vector}, build_search_query(${searchText}, '|', true))`;
}

/** SQL order in which a card's service is first: the best match for `q`, or else the cheapest. */
export const cardServiceOrder = sql`${rankSearchMatch(serviceVector)} desc, services.price_cents, services.id`;
