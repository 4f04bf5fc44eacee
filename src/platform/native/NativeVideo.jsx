export function NativeVideo() {
  return null;
}
