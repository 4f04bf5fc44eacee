export function createSocketPushGateway() {
  return {};
}
