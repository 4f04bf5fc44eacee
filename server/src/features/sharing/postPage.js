import {and, eq, isNull, not, sql} from 'drizzle-orm';
import {html} from 'hono/html';

import {renderParagraph} from './renderPage.js';
import {renderServiceSummary, SERVICE_COLUMNS} from './serviceSummary.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {users} from '../../db/schema/accounts.js';
import {businesses, services} from '../../db/schema/businesses.js';
import {posts} from '../../db/schema/posts.js';
import {buildPhotoUrl, buildVideoUrl} from '../media/mediaUrls.js';

const selectSharedPost = definePreparedQuery('select_shared_post', db =>
  db
    .select({
      caption: posts.caption,
      coverKey: posts.coverKey,
      mediaKeys: posts.mediaKeys,
      mediaType: posts.mediaType,
      author: {
        displayName: users.displayName,
        handle: users.handle,
        avatarKey: users.avatarKey,
      },
      service: SERVICE_COLUMNS,
      businessName: businesses.name,
      isBookable: and(services.active, businesses.isListed),
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .leftJoin(services, eq(services.id, posts.serviceId))
    .leftJoin(businesses, eq(businesses.id, services.businessId))
    .where(
      and(
        eq(posts.id, sql.placeholder('id')),
        not(posts.deleted),
        isNull(users.suspendedAt),
      ),
    ),
);

function renderAvatar(config, {avatarKey, displayName}) {
  if (!avatarKey) {
    const [initial] = displayName.toUpperCase();
    return html`<span class="avatar" aria-hidden="true">${initial}</span>`;
  }
  const avatarUrl = buildPhotoUrl(config, avatarKey, 'thumbnail');
  return html`<img class="avatar" src="${avatarUrl}" alt="" />`;
}

function renderMedia(config, {mediaType, mediaKeys, author}, imageUrl) {
  if (mediaType === 'photo') {
    return html`<img
      class="media"
      src="${imageUrl}"
      alt="A look by ${author.displayName}" />`;
  }
  const posterAttribute = imageUrl && html`poster="${imageUrl}"`;
  return html`<video
    class="media"
    src="${buildVideoUrl(config, mediaKeys[0])}"
    ${posterAttribute}
    preload="metadata"
    controls
    playsinline></video>`;
}

/** Returns the input of renderPage, or null if the post is not public. */
export async function loadPostPage({config, db}, id) {
  const [post] = await selectSharedPost(db, {id});
  if (!post) {
    return null;
  }
  const {author, caption, isBookable} = post;
  const imageUrl = buildPhotoUrl(config, post.coverKey, 'feed');
  return {
    title: `${author.displayName} on Preen`,
    description: caption,
    imageUrl,
    appUrl: `preen://posts/${id}`,
    actionLabel: isBookable ? 'Book this look in Preen' : 'Open in Preen',
    content: html`
      <div class="row">
        ${renderAvatar(config, author)}
        <div>
          <h1 class="name">${author.displayName}</h1>
          <p class="muted">@${author.handle}</p>
        </div>
      </div>
      ${renderMedia(config, post, imageUrl)}
      ${isBookable && html`<div class="row service">${renderServiceSummary(post.service, post.businessName)}</div>`}
      ${caption && html`<section>${renderParagraph(caption)}</section>`}
    `,
  };
}
