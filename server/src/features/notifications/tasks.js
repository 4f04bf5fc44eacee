export const notificationTasks = {};
