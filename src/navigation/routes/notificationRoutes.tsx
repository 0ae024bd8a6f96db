export const notificationRoutes = null;
