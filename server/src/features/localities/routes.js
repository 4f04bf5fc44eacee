export const localityRoutes = [];
