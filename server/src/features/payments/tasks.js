export const paymentTasks = {};
