export const exploreTab = {};

export const exploreRoutes = {};
