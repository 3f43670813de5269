export const closetTab = {};

export const closetRoutes = {};
