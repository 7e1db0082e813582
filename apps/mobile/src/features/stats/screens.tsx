import { Stack } from '../../navigation/routes';
import { StatsScreen } from './StatsScreen';

export const statsScreens = (
  <Stack.Screen name="Stats" component={StatsScreen} options={{ title: 'Stats' }} />
);
