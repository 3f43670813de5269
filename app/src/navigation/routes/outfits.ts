export const outfitsTab = {};

export const outfitsRoutes = {};
