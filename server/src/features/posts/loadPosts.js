import {selectPost, selectPosts} from './postQueries.js';
import {serializePostSummary} from './postSummary.js';
import {NotFoundError} from '../../http/errors.js';
import {buildPhotoUrls, buildVideoUrl} from '../media/mediaUrls.js';
import {findNextSlots} from '../slots/findNextSlots.js';
import {serializeUserSummary} from '../users/userSummary.js';

function serializeMediaItem(config, item, coverKey) {
  const isVideo = item.type === 'video';
  return {
    ...item,
    photoUrls: buildPhotoUrls(config, isVideo ? coverKey : item.key),
    videoUrl: isVideo ? buildVideoUrl(config, item.key) : null,
  };
}

function serializeBookableService({bookableStaffIds, staffUserId, ...columns}) {
  if (bookableStaffIds.length === 0) {
    return null;
  }
  return {
    ...columns,
    staffUserId: bookableStaffIds.includes(staffUserId) ? staffUserId : null,
  };
}

function serializePost(
  config,
  {summary, author, media, taggedUsers, service, ...columns},
) {
  return {
    ...serializePostSummary(config, summary),
    ...columns,
    author: serializeUserSummary(config, author),
    media: media.map(item =>
      serializeMediaItem(config, item, summary.coverKey),
    ),
    taggedUsers: taggedUsers.map(user => serializeUserSummary(config, user)),
    service: serializeBookableService(service),
    shareUrl: `${config.publicUrl}/p/${summary.id}`,
  };
}

async function buildPosts({config, db}, rows) {
  const posts = rows.map(row => serializePost(config, row));
  const services = posts.map(post => post.service).filter(Boolean);
  const slotLists = await findNextSlots(
    db,
    services.map(({id, staffUserId}) => ({serviceId: id, staffUserId})),
  );
  for (const [index, [firstSlot]] of slotLists.entries()) {
    services[index].nextSlot = firstSlot ? new Date(firstSlot) : null;
  }
  return posts;
}

/** Returns the posts that the caller may see, in the order of `postIds`. */
export async function loadPosts(dependencies, {caller, postIds}) {
  if (postIds.length === 0) {
    return [];
  }
  const rows = await selectPosts(dependencies.db, {
    postIds,
    viewerId: caller.userId,
  });
  const rowById = new Map(rows.map(row => [row.summary.id, row]));
  return buildPosts(
    dependencies,
    postIds.map(id => rowById.get(id)).filter(Boolean),
  );
}

export async function getPost(dependencies, {caller, postId}) {
  const rows = await selectPost(dependencies.db, {
    postId,
    viewerId: caller.userId,
  });
  const [post] = await buildPosts(dependencies, rows);
  if (!post) {
    throw new NotFoundError('post', postId);
  }
  return post;
}
