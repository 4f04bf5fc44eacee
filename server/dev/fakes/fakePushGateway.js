export function createFakePushGateway({pushGateway}) {
  return pushGateway;
}
