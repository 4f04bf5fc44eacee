import {useState} from 'react';

import {uploadMedia} from '../api/uploadMedia';
import {usePlatform} from '../platform/PlatformContext';

/**
 * Returns `resolvePhotoKey(photo)` for an avatar or cover field. It resolves to
 * the key of a picked MediaAsset, which it uploads once however often the form
 * is submitted; to null for no photo; and to undefined for the saved photo.
 */
export function useProfilePhotoUpload() {
  const {mediaPicker} = usePlatform();
  const [keyByUri] = useState(() => new Map());

  return async function resolvePhotoKey(photo) {
    if (!photo) {
      return null;
    }
    if (photo.type && !keyByUri.has(photo.uri)) {
      const {key} = await uploadMedia(await mediaPicker.prepareUpload(photo), {
        purpose: 'profile',
      });
      keyByUri.set(photo.uri, key);
    }
    return keyByUri.get(photo.uri);
  };
}
