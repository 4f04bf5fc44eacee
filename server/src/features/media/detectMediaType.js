export const SIGNATURE_BYTE_COUNT = 12;

// JPEG, PNG, GIF, WebP and AVIF. Other formats that sharp reads, such as SVG,
// never reach it.
const PHOTO_SIGNATURE =
  /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavif)/s;
// MP4 and QuickTime. HEIC photos have the same container, with other brands.
const VIDEO_SIGNATURE = /^.{4}ftyp(?!hei|hev|mif1|msf1)/s;

/** Returns 'photo', 'video' or null, from the first bytes of a file. */
export function detectMediaType(bytes) {
  const signature = bytes.toString('latin1', 0, SIGNATURE_BYTE_COUNT);
  if (PHOTO_SIGNATURE.test(signature)) {
    return 'photo';
  }
  return VIDEO_SIGNATURE.test(signature) ? 'video' : null;
}
