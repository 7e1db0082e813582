import { Stack } from '../../navigation/routes';
import { CopyPlanScreen } from '../trainer/CopyPlanScreen';
import { RiderCalendarScreen } from '../trainer/RiderCalendarScreen';
import { TrainedRidersScreen } from '../trainer/TrainedRidersScreen';
import { PlanDateScreen } from './detail/PlanDateScreen';
import { PlanDetailScreen } from './detail/PlanDetailScreen';
import { EditPlanScreen } from './form/EditPlanScreen';
import { NewPlanScreen } from './form/NewPlanScreen';
import { PlanTemplatesScreen } from './form/PlanTemplatesScreen';

export const planScreens = (
  <>
    <Stack.Screen name="PlanDetail" component={PlanDetailScreen} options={{ title: 'Plan' }} />
    <Stack.Screen
      name="PlanTemplates"
      component={PlanTemplatesScreen}
      options={{ title: 'Plan a session' }}
    />
    <Stack.Screen name="NewPlan" component={NewPlanScreen} options={{ title: 'New plan' }} />
    <Stack.Screen name="EditPlan" component={EditPlanScreen} options={{ title: 'Edit plan' }} />
    <Stack.Screen
      name="PlanDate"
      component={PlanDateScreen}
      options={({ route }) => ({ title: route.params.action === 'move' ? 'Move plan' : 'Duplicate plan' })}
    />
    <Stack.Screen name="TrainedRiders" component={TrainedRidersScreen} options={{ title: 'Your riders' }} />
    <Stack.Screen name="RiderCalendar" component={RiderCalendarScreen} options={{ title: 'Calendar' }} />
    <Stack.Screen name="CopyPlan" component={CopyPlanScreen} options={{ title: 'Copy to riders' }} />
  </>
);
