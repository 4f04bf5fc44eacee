export const serviceRoutes = [];
