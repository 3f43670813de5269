export const lensRoutes = {};
