import {convertPhoto} from './convertPhoto.js';
import {convertVideo} from './convertVideo.js';
import {
  buildPhotoUrl,
  buildSignedPhotoUrls,
  buildVideoUrl,
} from './mediaUrls.js';
import {receiveFiles} from './receiveFiles.js';
import {storeConversions} from './storeMedia.js';
import {runInTemporaryDirectory} from './temporaryDirectories.js';
import {ValidationError} from '../../http/errors.js';

function buildUploadUrl(config, {key, type, purpose}) {
  if (type === 'video') {
    return buildVideoUrl(config, key);
  }
  return purpose === 'message'
    ? buildSignedPhotoUrls(config, key).full
    : buildPhotoUrl(config, key, 'full');
}

function serializeUpload(config, row) {
  const {key, type, width, height, durationMs} = row;
  return {
    key,
    type,
    url: buildUploadUrl(config, row),
    width,
    height,
    durationMs,
  };
}

function convertFile({type, filePath}) {
  return type === 'video'
    ? convertVideo(filePath, `${filePath}.mp4`)
    : convertPhoto(filePath);
}

export function uploadMedia(dependencies, {caller, purpose, request}) {
  const {config, storage} = dependencies;
  return runInTemporaryDirectory(storage, async directory => {
    const files = await receiveFiles(request, {directory, purpose});
    if (files.length === 0) {
      throw new ValidationError(
        {file: 'required'},
        'body must have a file field',
      );
    }
    const conversions = [];
    for (const file of files) {
      conversions.push(await convertFile(file));
    }
    const rows = await storeConversions(dependencies, conversions, {
      purpose,
      uploaderAccountId: caller.accountId,
    });
    return {items: rows.map(row => serializeUpload(config, row))};
  });
}
