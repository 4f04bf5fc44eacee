import {posts} from '../../db/schema/posts.js';
import {buildPhotoUrls} from '../media/mediaUrls.js';

export const POST_SUMMARY_COLUMNS = {
  id: posts.id,
  authorId: posts.authorId,
  mediaKeys: posts.mediaKeys,
  mediaType: posts.mediaType,
  coverKey: posts.coverKey,
  caption: posts.caption,
  category: posts.category,
  serviceId: posts.serviceId,
  likeCount: posts.likeCount,
  commentCount: posts.commentCount,
  deleted: posts.deleted,
  createdAt: posts.createdAt,
};

export function serializePostSummary(config, {coverKey, ...columns}) {
  return {...columns, coverUrls: buildPhotoUrls(config, coverKey)};
}
