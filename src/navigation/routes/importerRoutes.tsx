import { HistoryTransferScreen } from '../../screens/importer/HistoryTransferScreen';
import { Stack } from '../navigators';

export const importerRoutes = (
  <Stack.Screen name="HistoryTransfer" component={HistoryTransferScreen} />
);
