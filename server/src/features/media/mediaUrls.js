/**
 * Returns the public URL of a post or profile photo, or null without a `key`.
 * @param {'thumbnail' | 'feed' | 'full'} size
 */
export function buildPhotoUrl(config, key, size) {
  return key ? `${config.publicUrl}/media/${key}/${size}.jpg` : null;
}

/** Returns the URL of each size, as in photoUrlsSchema, or null without a `key`. */
export function buildPhotoUrls(config, key) {
  if (!key) {
    return null;
  }
  return {
    thumbnail: buildPhotoUrl(config, key, 'thumbnail'),
    feed: buildPhotoUrl(config, key, 'feed'),
    full: buildPhotoUrl(config, key, 'full'),
  };
}

export function buildVideoUrl(config, key) {
  return `${config.publicUrl}/media/${key}/video.mp4`;
}
