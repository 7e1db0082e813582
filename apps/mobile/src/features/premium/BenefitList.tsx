import { FREE_HISTORY_DAY_COUNT } from '@ride/core/entitlements/getEntitlement';
import { formatCount } from '@ride/core/formatting/text';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { HorseIcon } from 'phosphor-react-native/src/icons/Horse';
import { IconBadge } from '../../ui/badges';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useHiddenSessionCount } from '../sessions/useSessionPages';

export function BenefitList() {
  const { data: olderSessionCount } = useHiddenSessionCount({ type: 'all' });
  const historyDetail = olderSessionCount
    ? `${formatCount(olderSessionCount, 'older session is', 'older sessions are')} safe and waiting`
    : `Every session, beyond the last ${FREE_HISTORY_DAY_COUNT} days`;
  const benefits = [
    { icon: HorseIcon, title: 'All your horses', detail: 'A profile, history and level for each' },
    { icon: CalendarCheckIcon, title: 'Plan weeks ahead', detail: 'On your own or with your trainer' },
    { icon: ChartLineUpIcon, title: 'Deeper stats', detail: 'Speed and heart rate by gait, and splits' },
    { icon: ClockCounterClockwiseIcon, title: 'Your full history', detail: historyDetail },
  ];
  return (
    <Column gap="md">
      {benefits.map(({ icon, title, detail }) => (
        <Row key={title} gap="md">
          <IconBadge icon={icon} />
          <Column fill>
            <Text variant="headline">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
