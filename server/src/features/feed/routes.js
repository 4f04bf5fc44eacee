export const feedRoutes = [];
