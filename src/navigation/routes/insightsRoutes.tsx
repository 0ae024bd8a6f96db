export const insightsTab = null;

export const insightsRoutes = null;
