import {desc, eq, sql} from 'drizzle-orm';

import {POST_SUMMARY_COLUMNS, serializePostSummary} from './postSummary.js';
import {isPostVisibleTo, isUserVisibleTo} from './visibility.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {posts, tags} from '../../db/schema/posts.js';
import {
  buildPage,
  getNewestFirstParameters,
  isOlderThanCursor,
} from '../../http/pagination.js';
import {getBusinessAccess} from '../businesses/businessAccess.js';
import {getUser} from '../users/getProfile.js';

const viewerId = sql.placeholder('viewerId');
const subjectId = sql`${sql.placeholder('subjectId')}::uuid`;
const rowLimit = sql.placeholder('rowLimit');

function selectEntriesByAuthor(authorId) {
  return sql`
    select id, created_at from posts
    where author_id = ${authorId} and not deleted
      and ${isOlderThanCursor(posts.createdAt, posts.id)}
      and ${isUserVisibleTo(authorId, viewerId)}
    order by created_at desc, id desc limit ${rowLimit}`;
}

/** `entriesSql` selects the `id` and the sort key `created_at` of one page of posts. */
function defineGridQuery(name, entriesSql) {
  return definePreparedQuery(name, db =>
    db
      .select({
        summary: POST_SUMMARY_COLUMNS,
        time: sql`entries.created_at`.mapWith(posts.createdAt),
      })
      .from(posts)
      .innerJoin(sql`(${entriesSql}) as entries`, eq(posts.id, sql`entries.id`))
      .orderBy(desc(sql`entries.created_at`), desc(sql`entries.id`)),
  );
}

const selectUserGrid = defineGridQuery(
  'select_user_grid',
  selectEntriesByAuthor(subjectId),
);

const selectTaggedGrid = defineGridQuery(
  'select_tagged_grid',
  sql`
    select post_id as id, tags.created_at from tags
    join posts on posts.id = post_id
    where tagged_user_id = ${subjectId}
      and ${isOlderThanCursor(tags.createdAt, tags.postId)}
      and ${isUserVisibleTo(subjectId, viewerId)} and ${isPostVisibleTo(viewerId)}
    order by tags.created_at desc, post_id desc limit ${rowLimit}`,
);

const selectBusinessGrid = defineGridQuery(
  'select_business_grid',
  sql`
    select authored.id, authored.created_at from team_members as member
    cross join lateral (${selectEntriesByAuthor(sql`member.user_id`)}) as authored
    where member.business_id = ${subjectId} and member.status = 'active'
    order by authored.created_at desc, authored.id desc limit ${rowLimit}`,
);

async function loadGridPage({config, db}, selectGrid, {caller, id, ...page}) {
  const rows = await selectGrid(db, {
    subjectId: id,
    viewerId: caller.userId,
    ...getNewestFirstParameters(page),
  });
  return buildPage(rows, {
    limit: page.limit,
    getCursor: ({time, summary}) => ({time, id: summary.id}),
    serializeRow: ({summary}) => serializePostSummary(config, summary),
  });
}

export async function listUserPosts(dependencies, {caller, userId, ...page}) {
  await getUser(dependencies, {caller, userId});
  return loadGridPage(dependencies, selectUserGrid, {
    caller,
    id: userId,
    ...page,
  });
}

export async function listTaggedPosts(dependencies, {caller, userId, ...page}) {
  await getUser(dependencies, {caller, userId});
  return loadGridPage(dependencies, selectTaggedGrid, {
    caller,
    id: userId,
    ...page,
  });
}

export async function listBusinessPosts(
  dependencies,
  {caller, businessId, ...page},
) {
  await getBusinessAccess(dependencies.db, {businessId, userId: caller.userId});
  return loadGridPage(dependencies, selectBusinessGrid, {
    caller,
    id: businessId,
    ...page,
  });
}
