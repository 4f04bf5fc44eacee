export function createStorage() {
  return {};
}
