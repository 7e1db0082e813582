import { formatCount, joinDetails } from '@ride/core/formatting/text';
import { countPlanOutcomes } from '@ride/core/plans/plan';
import { getWeekRange } from '@ride/core/plans/planCalendar';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { IconBadge } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useTrainedRidersWithPlans } from '../plans/planHooks';
import { listDistinctPlans } from './listDistinctPlans';

/** Opens the trainer's view. It renders nothing for a rider who trains nobody. */
export function TrainedRidersCard() {
  const navigation = useAppNavigation();
  const { today } = useRider();
  const { data: riders = [] } = useTrainedRidersWithPlans(getWeekRange(today));
  if (riders.length === 0) return null;
  const plans = listDistinctPlans(riders);
  const doneCount = countPlanOutcomes(plans, today).done;
  return (
    <Card variant="list">
      <ListRow
        title="Your riders"
        subtitle={joinDetails([
          formatCount(riders.length, 'rider'),
          plans.length > 0 && `${doneCount} of ${plans.length} done this week`,
        ])}
        leading={<IconBadge icon={UsersThreeIcon} />}
        onPress={() => navigation.navigate('TrainedRiders')}
      />
    </Card>
  );
}
