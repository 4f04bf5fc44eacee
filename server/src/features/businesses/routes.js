export const businessRoutes = [];
