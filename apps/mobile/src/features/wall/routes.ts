export const wallRoutes = {};
