import LIMITS from '../limits.json';

const MEGABYTE = 1024 * 1024;

export const MEDIA_MESSAGES = {
  photo_too_large: `That photo is too large. Choose one under ${LIMITS.maxPhotoBytes / MEGABYTE} MB, or a copy with a lower resolution.`,
  video_too_large: `That video is too large. Choose one under ${LIMITS.maxVideoBytes / MEGABYTE} MB.`,
  video_too_long: `That video is too long. Choose one of up to ${LIMITS.maxVideoSeconds} seconds.`,
  unsupported_media: "We can't read that file. Choose another photo or video.",
  invalid_media_key: 'That upload has expired. Add it again.',
  storage_unavailable:
    "We can't save uploads right now. Try again in a moment.",
  file_missing: 'That file is no longer on this phone. Add it again.',
  picker_failed: "We couldn't open that file. Try again, or choose another.",
  camera_unavailable: "This phone's camera isn't available.",
  camera_permission_denied:
    'Allow Preen to use the camera in your phone settings.',
};
