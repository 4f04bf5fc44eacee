import {TEST_LOGIN_BY_HANDLE} from './buildUsers.js';
import {deriveId, deriveUserId} from './ids.js';

const MAX_COUNT_PER_TYPE = 3;
const UNREAD_COUNT = 3;

function sortNewestFirst(events) {
  return events.toSorted((first, second) => second.createdAt - first.createdAt);
}

function listEventsByType(
  {appointments, businesses, comments, follows, posts, reviews, tags},
  userId,
) {
  const getAuthorId = postId => posts.find(({id}) => id === postId).authorId;
  const ownBusiness = businesses.find(({ownerId}) => ownerId === userId);
  return {
    booked: appointments
      .filter(
        row =>
          row.status === 'confirmed' &&
          row.source === 'app' &&
          [row.clientUserId, row.staffUserId].includes(userId),
      )
      .map(({id, clientUserId, start, createdAt}) => ({
        actorUserId: clientUserId,
        appointmentId: id,
        appointmentStart: start,
        createdAt,
      })),
    comment: comments
      .filter(({postId}) => getAuthorId(postId) === userId)
      .map(({id, authorId, postId, createdAt}) => ({
        actorUserId: authorId,
        postId,
        commentId: id,
        createdAt,
      })),
    follow: follows
      .filter(({followeeId}) => followeeId === userId)
      .map(({followerId, createdAt}) => ({actorUserId: followerId, createdAt})),
    review: reviews
      .filter(({businessId}) => businessId === ownBusiness?.id)
      .map(({id, authorId, createdAt}) => ({
        actorUserId: authorId,
        reviewId: id,
        createdAt,
      })),
    tag: tags
      .filter(({taggedUserId}) => taggedUserId === userId)
      .map(({postId, createdAt}) => ({
        actorUserId: getAuthorId(postId),
        postId,
        createdAt,
      })),
  };
}

/** Builds the test logins' Activity rows. deliveredAt keeps them from being sent. */
export function buildNotifications(context) {
  const userIds = Object.keys(TEST_LOGIN_BY_HANDLE).map(deriveUserId);
  const notifications = userIds.flatMap(userId => {
    const recentEvents = Object.entries(
      listEventsByType(context, userId),
    ).flatMap(([type, events]) =>
      sortNewestFirst(events)
        .slice(0, MAX_COUNT_PER_TYPE)
        .map(event => ({...event, type})),
    );
    return sortNewestFirst(recentEvents).map((event, index) => ({
      ...event,
      id: deriveId('notification', userId, index),
      userId,
      deliveredAt: event.createdAt,
      readAt: index < UNREAD_COUNT ? null : event.createdAt,
    }));
  });
  return {notifications};
}
