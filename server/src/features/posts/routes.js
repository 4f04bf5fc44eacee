export const postRoutes = [];
