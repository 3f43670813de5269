export const calendarTab = {};

export const calendarRoutes = {};
