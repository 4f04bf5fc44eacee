import {v4 as generateUuid} from 'uuid';

import {
  deviceStorage,
  readStoredValue,
  writeStoredValue,
} from '../../api/deviceStorage';

const STORAGE_KEY = 'postDraft';
// Released drafts must open in every later version. A new field only needs its
// default in createDraft. Any other change increments the version, and converts
// the earlier versions in readDraft.
const DRAFT_VERSION = 1;

/**
 * @typedef {object} PostDraft
 * @property {string} id The post's id, reused on every retry.
 * @property {import('../../platform/PlatformContext').MediaAsset[]} assets Photos in display order, or one video.
 * @property {?import('../../platform/PlatformContext').MediaAsset} poster The video's poster frame.
 * @property {Record<string, string>} uploadKeyByUri The completed uploads.
 * @property {string} caption
 * @property {{id: string, handle: string}[]} taggedUsers
 * @property {?string} category
 * @property {?string} serviceId
 * @property {?string} submittedBody The JSON of the last POST /posts, whose response may have been lost.
 */

/** @returns {PostDraft} */
export function createDraft({serviceId = null, taggedUser} = {}) {
  return {
    version: DRAFT_VERSION,
    id: generateUuid(),
    assets: [],
    poster: null,
    uploadKeyByUri: {},
    caption: '',
    taggedUsers: taggedUser
      ? [{id: taggedUser.id, handle: taggedUser.handle}]
      : [],
    category: null,
    serviceId,
    submittedBody: null,
  };
}

export function hasDraftContent({assets, caption, taggedUsers}) {
  return assets.length > 0 || caption.trim() !== '' || taggedUsers.length > 0;
}

/** True if `draft` already has the service and the tag that the screen was opened with. */
export function includesPrefill(draft, {serviceId, taggedUser} = {}) {
  return (
    (!serviceId || draft.serviceId === serviceId) &&
    (!taggedUser || draft.taggedUsers.some(({id}) => id === taggedUser.id))
  );
}

/** Resolves to null if no draft is stored. */
export async function readDraft() {
  const storedDraft = await readStoredValue(STORAGE_KEY);
  return storedDraft?.version === DRAFT_VERSION
    ? {...createDraft(), ...storedDraft}
    : null;
}

export function deleteDraft() {
  return deviceStorage.removeItem(STORAGE_KEY);
}

export function writeDraft(draft) {
  return hasDraftContent(draft)
    ? writeStoredValue(STORAGE_KEY, draft)
    : deleteDraft();
}
