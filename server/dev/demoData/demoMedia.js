import path from 'node:path';

import {eq} from 'drizzle-orm';

import {deriveAccountId} from './ids.js';
import {drawIllustration} from './illustrations/drawIllustration.js';
import {CATALOG_DIRECTORY} from './loadCatalog.js';
import {ConfigError} from '../../src/config.js';
import {media} from '../../src/db/schema/media.js';
import {convertPhoto} from '../../src/features/media/convertPhoto.js';
import {convertVideo} from '../../src/features/media/convertVideo.js';
import {storeConversions} from '../../src/features/media/storeMedia.js';
import {runInTemporaryDirectory} from '../../src/features/media/temporaryDirectories.js';

const CONCURRENCY = 6;

/**
 * Lists the catalog's media. A `name` is an illustration descriptor or a video's
 * file name, and is unique because a media key belongs to one row.
 */
export function listMediaEntries({
  professionals,
  clients,
  businesses,
  posts,
  threads,
}) {
  return [
    ...[...professionals, ...clients].map(({avatar, handle}) => ({
      name: avatar,
      uploader: handle,
      purpose: 'profile',
      collection: 'portraits',
    })),
    ...businesses.map(({cover, coverPhotoIndex, staff}) => ({
      name: cover,
      uploader: staff[0].handle,
      purpose: 'profile',
      collection: 'interiors',
      photoIndex: coverPhotoIndex,
    })),
    ...posts.flatMap(({illustrations, author, category}) =>
      illustrations.map(name => ({
        name,
        uploader: author,
        purpose: 'post',
        collection: category,
      })),
    ),
    ...posts.map(({video, author}) => ({
      name: video,
      uploader: author,
      purpose: 'post',
      isVideo: true,
    })),
    ...threads
      .flatMap(thread => thread.messages)
      .map(({illustration, sender}) => ({
        name: illustration,
        uploader: sender,
        purpose: 'message',
        collection: 'hair',
      })),
  ].filter(entry => entry.name);
}

function convertIllustration({name}) {
  return convertPhoto(Buffer.from(drawIllustration(name)));
}

/** Returns a converter that cycles through each collection and converts a file once. */
function createPhotoConverter(photoPaths) {
  const useCounts = {};
  const conversionByPath = {};
  return ({collection, photoIndex}) => {
    const useCount = useCounts[collection] ?? 0;
    useCounts[collection] = useCount + 1;
    const filePaths = photoPaths[collection];
    const filePath = filePaths[(photoIndex ?? useCount) % filePaths.length];
    conversionByPath[filePath] ??= convertPhoto(filePath).catch(error => {
      throw new ConfigError(
        `SEED_PHOTO_DIRECTORY: ${filePath}: ${error.message}.`,
      );
    });
    return conversionByPath[filePath];
  };
}

/**
 * Stores `entries` and returns their keys by name. The media is unattached, so
 * it expires like any abandoned upload unless attachDemoMedia commits.
 */
export async function storeDemoMedia(dependencies, {entries, photoPaths}) {
  const convertEntry = photoPaths
    ? createPhotoConverter(photoPaths)
    : convertIllustration;
  const mediaKeys = new Map();
  const queue = [...entries];

  async function storeConversion({name, purpose}, conversion) {
    const [row] = await storeConversions(dependencies, [conversion], {purpose});
    mediaKeys.set(name, row.key);
  }

  async function storeEntry(entry) {
    if (!entry.isVideo) {
      return storeConversion(entry, await convertEntry(entry));
    }
    return runInTemporaryDirectory(dependencies.storage, async directory => {
      const conversion = await convertVideo(
        path.join(CATALOG_DIRECTORY, entry.name),
        path.join(directory, 'output'),
      );
      return storeConversion(entry, conversion);
    });
  }

  async function drainQueue() {
    while (queue.length > 0) {
      await storeEntry(queue.shift());
    }
  }

  const workers = Array.from({length: CONCURRENCY}, drainQueue);
  try {
    await Promise.all(workers);
  } finally {
    // After a failure, the other workers must stop before the pool is closed.
    queue.length = 0;
    await Promise.allSettled(workers);
  }
  return mediaKeys;
}

export async function attachDemoMedia(tx, {entries, mediaKeys, now}) {
  for (const {name, uploader} of entries) {
    await tx
      .update(media)
      .set({attachedAt: now, uploaderAccountId: deriveAccountId(uploader)})
      .where(eq(media.key, mediaKeys.get(name)));
  }
}
