import {useMutation} from '@tanstack/react-query';

import LIMITS from '../../api/limits.json';
import {usePlatform} from '../../platform/PlatformContext';
import {PlatformError} from '../../platform/PlatformError';

/** A mutation that takes mediaPicker.pickMedia's options and resolves to `{assets, poster}`. */
export function usePickAssetsMutation() {
  const {mediaPicker} = usePlatform();

  async function pickAssets(options) {
    const assets = await mediaPicker.pickMedia(options);
    const video = assets.find(asset => asset.type === 'video');
    if (!video) {
      return {assets, poster: null};
    }
    // Rounded, because a recording that stops at the limit measures slightly longer.
    if (Math.round(video.durationSeconds) > LIMITS.maxVideoSeconds) {
      throw new PlatformError(
        'video_too_long',
        `durationSeconds (${video.durationSeconds}) exceeds ${LIMITS.maxVideoSeconds}`,
      );
    }
    return {assets, poster: await mediaPicker.createPoster(video)};
  }

  return useMutation({mutationFn: pickAssets});
}
