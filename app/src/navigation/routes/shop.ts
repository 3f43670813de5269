export const shopRoutes = {};
