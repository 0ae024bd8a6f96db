export const trackingTab = null;

export const trackingRoutes = null;
