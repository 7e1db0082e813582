import { Stack } from '../../navigation/routes';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export const importScreens = (
  <>
    <Stack.Screen name="Import" component={ImportScreen} options={{ title: 'Import' }} />
    <Stack.Screen name="Export" component={ExportScreen} options={{ title: 'Export' }} />
  </>
);
