import {getErrorMessage} from '../../api/errorMessages';

// A retry cannot fix these: the user must remove the file.
const FILE_ERROR_CODES = [
  'file_missing',
  'photo_too_large',
  'unsupported_media',
  'video_too_large',
  'video_too_long',
];

const FAILURE_BY_CODE = {
  assets_required: {message: 'Add a photo or a video to share.'},
  already_published: {
    title: 'This post was already shared',
    message:
      'It went out before your latest changes. Share again to post this version too, or discard it.',
  },
};

/** Returns `{title?, message, assetUri?}` for an error of publishDraft. `assetUri` is the rejected file. */
export function describeFailure(error, {assets, taggedUsers}) {
  if (FAILURE_BY_CODE[error.code]) {
    return FAILURE_BY_CODE[error.code];
  }
  if (FILE_ERROR_CODES.includes(error.code)) {
    const isVideo = assets[0].type === 'video';
    const assetIndex = isVideo
      ? 0
      : assets.findIndex(({uri}) => uri === error.assetUri);
    return {
      title: `${isVideo ? 'Your video' : `Photo ${assetIndex + 1}`} can't be shared`,
      message: getErrorMessage(error),
      assetUri: assets[assetIndex].uri,
    };
  }
  const unknownUser = taggedUsers.find(
    (_, index) => error.fields?.[`taggedHandles.${index}`],
  );
  if (unknownUser) {
    return {
      title: `@${unknownUser.handle} can't be tagged`,
      message: 'Remove that tag, then share again.',
    };
  }
  return {
    title: 'Not shared yet. Your draft is saved.',
    message: getErrorMessage(error),
  };
}
