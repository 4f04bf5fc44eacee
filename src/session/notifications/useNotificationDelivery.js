export function useNotificationDelivery() {}
