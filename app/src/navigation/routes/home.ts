export const homeTab = {};

export const homeRoutes = {};
