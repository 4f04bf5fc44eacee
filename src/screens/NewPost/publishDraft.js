import {v4 as generateUuid} from 'uuid';

import {uploadMedia} from '../../api/uploadMedia';
import {isPostPublished} from '../../queries/postCreation';

/** A failure of publishDraft. `assetUri` identifies the photo or video whose upload failed. */
class PublishError extends Error {
  constructor({code, message, assetUri}) {
    super(message);
    this.code = code;
    this.assetUri = assetUri;
  }
}

function throwIfCancelled(signal) {
  if (signal.aborted) {
    throw new PublishError({code: 'cancelled', message: 'signal was aborted'});
  }
}

async function uploadAsset(asset, {mediaPicker, signal, onProgress}) {
  const {uri: assetUri} = asset;
  const reportProgress = (phase, fraction) =>
    onProgress({phase, assetUri, fraction});
  try {
    reportProgress('preparing', 0);
    const filePart = await mediaPicker.prepareUpload(asset, {
      signal,
      onProgress: fraction => reportProgress('preparing', fraction),
    });
    reportProgress('uploading', 0);
    return await uploadMedia(filePart, {
      purpose: 'post',
      signal,
      onProgress: fraction => reportProgress('uploading', fraction),
    });
  } catch ({code, message}) {
    throw new PublishError({code, message, assetUri});
  }
}

// One file at a time, so that a dropped connection loses at most one file's progress.
async function uploadMissingAssets({getDraft, updateDraft}, options) {
  const {assets, poster, uploadKeyByUri} = getDraft();
  const missingAssets = [...assets, poster].filter(
    asset => asset && !uploadKeyByUri[asset.uri],
  );
  for (const asset of missingAssets) {
    throwIfCancelled(options.signal);
    const {key} = await uploadAsset(asset, options);
    await updateDraft({
      uploadKeyByUri: {...getDraft().uploadKeyByUri, [asset.uri]: key},
    });
  }
}

function buildPostBody(draft) {
  const getUploadKey = asset => draft.uploadKeyByUri[asset.uri];
  return {
    id: draft.id,
    mediaKeys: draft.assets.map(getUploadKey),
    posterKey: draft.poster && getUploadKey(draft.poster),
    caption: draft.caption,
    category: draft.category,
    taggedHandles: draft.taggedUsers.map(user => user.handle),
    serviceId: draft.serviceId,
  };
}

function removeUploadKeys({getDraft, updateDraft}, uploadKeys) {
  const remainingEntries = Object.entries(getDraft().uploadKeyByUri).filter(
    ([, key]) => !uploadKeys.includes(key),
  );
  return updateDraft({
    uploadKeyByUri: Object.fromEntries(remainingEntries),
    submittedBody: null,
  });
}

// The published post keeps its id and its uploads.
function detachFromPublishedPost({updateDraft}) {
  return updateDraft({
    id: generateUuid(),
    uploadKeyByUri: {},
    submittedBody: null,
  });
}

async function submitDraft(draftStore, options) {
  await uploadMissingAssets(draftStore, options);
  throwIfCancelled(options.signal);
  options.onProgress({phase: 'creating'});

  const draft = draftStore.getDraft();
  const body = buildPostBody(draft);
  const submittedBody = JSON.stringify(body);
  const isEditedRetry =
    draft.submittedBody !== null && draft.submittedBody !== submittedBody;
  // For a repeated id the server returns the first post, which would drop the edits.
  if (isEditedRetry && (await isPostPublished(draft.id))) {
    await detachFromPublishedPost(draftStore);
    throw new PublishError({
      code: 'already_published',
      message: `Post ${draft.id} exists with an earlier body`,
    });
  }
  await draftStore.updateDraft({submittedBody});
  return options.createPost(body);
}

/**
 * Uploads the files that have no key yet, creates the post and resolves to it.
 * @param draftStore The result of useDraftStore.
 * @param {object} options `mediaPicker`, `createPost(body)`, `signal`, and
 * `onProgress({phase, assetUri?, fraction?})`, where `phase` is 'preparing',
 * 'uploading' or 'creating'.
 */
export async function publishDraft(draftStore, options) {
  if (draftStore.getDraft().assets.length === 0) {
    throw new PublishError({
      code: 'assets_required',
      message: 'assets is empty',
    });
  }
  const earlierUploadKeys = Object.values(draftStore.getDraft().uploadKeyByUri);
  try {
    return await submitDraft(draftStore, options);
  } catch (error) {
    if (Object.values(error.fields ?? {}).includes('invalid_media_key')) {
      // The error names no key, but only an earlier attempt's uploads can have expired.
      await removeUploadKeys(draftStore, earlierUploadKeys);
    } else if (error.code === 'not_found') {
      // An earlier attempt published the post, and the author has since deleted it.
      await detachFromPublishedPost(draftStore);
    } else {
      throw error;
    }
    return submitDraft(draftStore, options);
  }
}
