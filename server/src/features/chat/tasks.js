export const chatTasks = {};
