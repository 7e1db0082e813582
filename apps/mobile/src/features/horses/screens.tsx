import { Stack } from '../../navigation/routes';
import { CareFormScreen } from '../care/CareFormScreen';
import { CareLogScreen } from '../care/CareLogScreen';
import { ActiveHorseScreen } from './ActiveHorseScreen';
import { HorseDetailScreen } from './HorseDetailScreen';
import { HorseFormScreen } from './HorseFormScreen';

export const horseScreens = (
  <>
    <Stack.Screen
      name="HorseDetail"
      component={HorseDetailScreen}
      // The swipe-anywhere back gesture would compete with dragging across the load chart.
      options={{ title: '', headerTransparent: true, fullScreenGestureEnabled: false }}
    />
    <Stack.Screen
      name="HorseForm"
      component={HorseFormScreen}
      options={({ route }) => ({ title: route.params.horseId ? 'Edit horse' : 'Add horse' })}
    />
    <Stack.Screen name="ActiveHorse" component={ActiveHorseScreen} options={{ title: 'Your active horse' }} />
    <Stack.Screen name="CareLog" component={CareLogScreen} options={{ title: 'Care log' }} />
    <Stack.Screen
      name="CareForm"
      component={CareFormScreen}
      options={({ route }) => ({ title: route.params.careEventId ? 'Edit care' : 'Log care' })}
    />
  </>
);
