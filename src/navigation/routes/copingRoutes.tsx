export const copingRoutes = null;
