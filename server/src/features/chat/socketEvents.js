export function registerChatEvents() {}
