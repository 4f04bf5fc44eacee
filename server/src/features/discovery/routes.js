export const discoveryRoutes = [];
