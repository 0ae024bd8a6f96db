export const backupRoutes = null;

/** Reachable before and after onboarding. */
export const restoreRoutes = null;
