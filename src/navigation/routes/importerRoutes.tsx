export const importerRoutes = null;
