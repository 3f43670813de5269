export const canvasRoutes = {};
