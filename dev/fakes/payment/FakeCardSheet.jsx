export function FakeCardSheet() {
  return null;
}
