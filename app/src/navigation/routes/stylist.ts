export const stylistRoutes = {};
