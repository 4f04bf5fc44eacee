export function FakeMap() {
  return null;
}
