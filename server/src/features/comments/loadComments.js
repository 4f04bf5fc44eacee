import {and, desc, eq, isNull, or, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {users} from '../../db/schema/accounts.js';
import {comments, posts} from '../../db/schema/posts.js';
import {
  buildPage,
  getNewestFirstParameters,
  isOlderThanCursor,
} from '../../http/pagination.js';
import {assertPostVisible} from '../posts/visibility.js';
import {hasNoUserBlock} from '../safety/userBlockRules.js';
import {
  pickUserSummaryColumns,
  serializeUserSummary,
} from '../users/userSummary.js';

const isCommentVisible = and(
  isNull(users.suspendedAt),
  hasNoUserBlock(comments.authorId, sql.placeholder('viewerId')),
);

/** SQL condition on comments joined to posts. */
export function isCommentDeletableBy(userId) {
  return or(eq(comments.authorId, userId), eq(posts.authorId, userId));
}

function buildCommentQuery(db, ...conditions) {
  return db
    .select({
      id: comments.id,
      postId: comments.postId,
      body: comments.body,
      createdAt: comments.createdAt,
      canDelete: isCommentDeletableBy(sql.placeholder('viewerId')),
      author: pickUserSummaryColumns(users),
      post: {authorId: posts.authorId, staffUserId: posts.staffUserId},
    })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(and(...conditions, isCommentVisible));
}

const selectComment = definePreparedQuery('select_comment', db =>
  buildCommentQuery(db, eq(comments.id, sql.placeholder('commentId'))),
);

const selectComments = definePreparedQuery('select_comments', db =>
  buildCommentQuery(
    db,
    eq(comments.postId, sql.placeholder('postId')),
    isOlderThanCursor(comments.createdAt, comments.id),
  )
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(sql.placeholder('rowLimit')),
);

function serializeComment(config, {author, post, ...columns}) {
  const isByPostAuthor = author.id === post.authorId;
  return {
    ...columns,
    authorId: author.id,
    author: serializeUserSummary(config, author),
    isByPostAuthor,
    isByProfessional: post.staffUserId
      ? author.id === post.staffUserId
      : isByPostAuthor && author.role === 'pro',
  };
}

/** Returns undefined if the comment does not exist or its author is hidden from the caller. */
export async function findComment({config, db}, {caller, commentId}) {
  const [row] = await selectComment(db, {commentId, viewerId: caller.userId});
  return row && serializeComment(config, row);
}

export async function listComments({config, db}, {caller, postId, ...page}) {
  await assertPostVisible(db, {caller, postId});
  const rows = await selectComments(db, {
    postId,
    viewerId: caller.userId,
    ...getNewestFirstParameters(page),
  });
  return buildPage(rows, {
    limit: page.limit,
    getCursor: ({createdAt, id}) => ({time: createdAt, id}),
    serializeRow: row => serializeComment(config, row),
  });
}
