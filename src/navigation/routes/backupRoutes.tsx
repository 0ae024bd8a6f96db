import { BackupScreen } from '../../screens/backup/BackupScreen';
import { RestoreScreen } from '../../screens/backup/RestoreScreen';
import { ReportScreen } from '../../screens/report/ReportScreen';
import { Stack } from '../navigators';

declare module '../routeTypes' {
  interface RootRoutes {
    Restore: undefined;
  }
}

export const backupRoutes = (
  <>
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
  </>
);

/** Reachable before and after onboarding. */
export const restoreRoutes = <Stack.Screen name="Restore" component={RestoreScreen} />;
