const PHOTO_FILE_NAMES = ['thumbnail.jpg', 'feed.jpg', 'full.jpg'];
export const VIDEO_FILE_NAME = 'video.mp4';
export const MEDIA_FILE_NAMES = [...PHOTO_FILE_NAMES, VIDEO_FILE_NAME];

/**
 * Message images have their own prefix, which the public route cannot address,
 * so serving needs no database query. The key's start spreads files over directories.
 */
export function buildStorageName({key, fileName, isPrivate}) {
  const prefix = isPrivate ? 'private' : 'public';
  return `${prefix}/${key.slice(0, 2)}/${key}-${fileName}`;
}

/** Returns every name that `key` can have, whatever its type and purpose. */
export function listStorageNames(key) {
  return [
    ...MEDIA_FILE_NAMES.map(fileName => buildStorageName({key, fileName})),
    ...PHOTO_FILE_NAMES.map(fileName =>
      buildStorageName({key, fileName, isPrivate: true}),
    ),
  ];
}
