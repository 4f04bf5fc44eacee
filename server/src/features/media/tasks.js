export const mediaTasks = {};
