import { Stack } from '../../navigation/routes';
import { HorseFormScreen } from './HorseFormScreen';

export const horseScreens = (
  <>
    <Stack.Screen
      name="HorseForm"
      component={HorseFormScreen}
      options={({ route }) => ({ title: route.params.horseId ? 'Edit horse' : 'Add horse' })}
    />
  </>
);
