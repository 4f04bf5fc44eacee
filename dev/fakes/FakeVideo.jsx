export function FakeVideo() {
  return null;
}
