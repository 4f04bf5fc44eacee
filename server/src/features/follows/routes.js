export const followRoutes = [];
