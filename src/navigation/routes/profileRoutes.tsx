export const profileTab = null;

export const profileRoutes = null;
