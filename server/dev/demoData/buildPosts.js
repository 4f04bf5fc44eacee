import {findService} from './buildBusinesses.js';
import {TEST_LOGIN_BY_HANDLE} from './buildUsers.js';
import {deriveId, deriveUserId} from './ids.js';
import {createRandom} from './random.js';
import {addMilliseconds, HOUR_MS} from '../../src/time.js';

function buildPost({mediaKeys, staffByHandle, now}, entry) {
  const staff = staffByHandle.get(entry.staff ?? entry.author);
  const photoKeys = entry.illustrations.map(descriptor =>
    mediaKeys.get(descriptor),
  );
  return {
    id: deriveId('post', entry.caption),
    authorId: deriveUserId(entry.author),
    mediaKeys: entry.video ? [mediaKeys.get(entry.video)] : photoKeys,
    mediaType: entry.video ? 'video' : 'photo',
    coverKey: photoKeys[0],
    caption: entry.caption,
    category: entry.category,
    serviceId: findService(staff, entry.serviceName).id,
    staffUserId: staff.userId,
    trendingAt: entry.isTrending ? now : null,
    createdAt: addMilliseconds(now, -entry.ageHours * HOUR_MS),
  };
}

function buildTags({id, caption, createdAt}) {
  return [...caption.matchAll(/@(\w+)/g)].map(([, handle]) => ({
    postId: id,
    taggedUserId: deriveUserId(handle),
    createdAt,
  }));
}

function buildLikes({users}, post) {
  const random = createRandom('likes', post.id);
  const likeCount = post.trendingAt
    ? random.getInteger(90, 240)
    : random.getInteger(6, 60);
  const candidates = users.filter(
    ({id, handle}) => id !== post.authorId && !TEST_LOGIN_BY_HANDLE[handle],
  );
  return random
    .sampleItems(candidates, likeCount)
    .map(user => ({postId: post.id, userId: user.id}));
}

function buildComments({catalog, backgroundClients, now}, post, curatedBodies) {
  const random = createRandom('comments', post.id);
  const bodies =
    curatedBodies ??
    random.sampleItems(
      [...catalog.comments.general, ...catalog.comments[post.category]],
      post.trendingAt ? random.getInteger(6, 14) : random.getInteger(0, 4),
    );
  const authors = random.sampleItems(
    backgroundClients.filter(
      ({avatarKey, handle}) => avatarKey && !post.caption.includes(handle),
    ),
  );
  return bodies.map((body, index) => ({
    id: deriveId('comment', post.id, index),
    postId: post.id,
    authorId: authors[index].id,
    body,
    createdAt: addMilliseconds(
      post.createdAt,
      random.getFraction() * (now - post.createdAt),
    ),
  }));
}

export function buildPosts(context) {
  const entries = context.catalog.posts;
  const posts = entries.map(entry => buildPost(context, entry));
  return {
    posts,
    tags: posts.flatMap(buildTags),
    likes: posts.flatMap(post => buildLikes(context, post)),
    comments: posts.flatMap((post, index) =>
      buildComments(context, post, entries[index].comments),
    ),
  };
}
