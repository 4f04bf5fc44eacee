export const safetyRoutes = [];
