import {definePreparedQuery} from '../../db/preparedQuery.js';

const UNNAMED_STATEMENT = '';

/**
 * As definePreparedQuery, but PostgreSQL plans each execution for its values.
 * The best plan differs between a city and a village, and between a common word
 * and a rare one. Planning also removes the condition of a null filter.
 */
export function defineCustomPlanQuery(buildQuery) {
  return definePreparedQuery(UNNAMED_STATEMENT, buildQuery);
}
