import {sql} from 'drizzle-orm';
import {boolean, index, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';

import {users} from './accounts.js';
import {services} from './businesses.js';
import {
  categoryEnum,
  defineCounter,
  defineCreationTime,
  defineId,
  defineInstant,
  defineNullableReference,
  defineReference,
} from './columns.js';
import {mediaTypeEnum} from './media.js';

export const posts = pgTable(
  'posts',
  {
    id: defineId(),
    authorId: defineReference(users),
    mediaKeys: text().array().notNull(),
    mediaType: mediaTypeEnum().notNull(),
    // The first photo, or the video's poster frame.
    coverKey: text(),
    caption: text().notNull(),
    category: categoryEnum(),
    serviceId: defineNullableReference(services),
    staffUserId: defineNullableReference(users),
    likeCount: defineCounter(),
    commentCount: defineCounter(),
    trendingAt: defineInstant(),
    // A deleted post keeps its row, without content, so that its id stays used.
    deleted: boolean().notNull().default(false),
    createdAt: defineCreationTime(),
  },
  table => [
    index().on(table.authorId),
    index('posts_author_timeline_index')
      .on(table.authorId, table.createdAt, table.id)
      .where(sql`not deleted`),
    index('posts_author_category_timeline_index')
      .on(table.authorId, table.category, table.createdAt, table.id)
      .where(sql`not deleted`),
    // The trailing authorId lets the feed filter by author in an index-only scan.
    index('posts_timeline_index')
      .on(table.createdAt, table.id, table.authorId)
      .where(sql`not deleted`),
    index('posts_category_timeline_index')
      .on(table.category, table.createdAt, table.id, table.authorId)
      .where(sql`not deleted`),
    index().on(table.serviceId, table.createdAt),
    index().on(table.staffUserId),
    index('posts_trending_index')
      .on(table.createdAt, table.id)
      .where(sql`trending_at is not null`),
  ],
);

export const tags = pgTable(
  'tags',
  {
    postId: defineReference(posts),
    taggedUserId: defineReference(users),
    createdAt: defineCreationTime(),
  },
  table => [
    primaryKey({columns: [table.postId, table.taggedUserId]}),
    index().on(table.taggedUserId, table.createdAt, table.postId),
  ],
);

export const likes = pgTable(
  'likes',
  {postId: defineReference(posts), userId: defineReference(users)},
  table => [
    primaryKey({columns: [table.postId, table.userId]}),
    index().on(table.userId),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: defineId(),
    postId: defineReference(posts),
    authorId: defineReference(users),
    body: text().notNull(),
    createdAt: defineCreationTime(),
  },
  table => [
    index().on(table.postId, table.createdAt, table.id),
    index().on(table.authorId),
  ],
);

export const follows = pgTable(
  'follows',
  {
    followerId: defineReference(users),
    followeeId: defineReference(users),
    createdAt: defineCreationTime(),
  },
  table => [
    primaryKey({columns: [table.followerId, table.followeeId]}),
    index().on(table.followerId, table.createdAt, table.followeeId),
    index().on(table.followeeId, table.createdAt, table.followerId),
  ],
);
