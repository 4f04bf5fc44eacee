export const feedTasks = {};
