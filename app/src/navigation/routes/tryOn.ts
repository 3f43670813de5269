export const tryOnRoutes = {};
