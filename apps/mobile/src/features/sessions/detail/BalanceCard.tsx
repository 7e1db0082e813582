import { formatCount, formatDuration } from '@ride/core/formatting/text';
import { computeTurningBalance, type TurningBalance } from '@ride/core/sessions/computeTurningBalance';
import type { Session } from '@ride/core/sessions/session';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { BalanceDial } from '../charts/BalanceDial';

function describeAdvice(advice: NonNullable<TurningBalance['advice']>): string {
  return advice.type === 'even'
    ? 'Evenly worked on both reins.'
    : `About ${formatCount(advice.minuteCount, 'more minute')} on the ${advice.rein} rein would even this out.`;
}

function ReinFigure({
  rein,
  percent,
  turnSec,
}: {
  rein: 'Left' | 'Right';
  percent: number;
  turnSec: number;
}) {
  return (
    <Column fill accessible align={rein === 'Left' ? 'flex-start' : 'flex-end'}>
      <Text variant="figureSmall" isTabular>
        {percent}%
      </Text>
      <Text variant="caption" color="textSecondary">
        {rein}
      </Text>
      <Text variant="caption" color="textSecondary" isTabular>
        {formatDuration(turnSec)}
      </Text>
    </Column>
  );
}

export function BalanceCard({ session }: { session: Session }) {
  const balance = computeTurningBalance(session);
  if (!balance) {
    return (
      <Card title="Turning balance">
        <Column align="center" gap="md">
          <BalanceDial balance={null} />
          <Text variant="detail" color="textSecondary" align="center">
            No turning was measured on this ride.
          </Text>
        </Column>
      </Card>
    );
  }
  return (
    <Card title="Turning balance">
      <Row align="flex-end">
        <ReinFigure rein="Left" percent={balance.leftPercent} turnSec={session.leftTurnSec} />
        <BalanceDial balance={balance} />
        <ReinFigure rein="Right" percent={balance.rightPercent} turnSec={session.rightTurnSec} />
      </Row>
      {balance.advice ? (
        <Banner tone="primary" message={describeAdvice(balance.advice)} />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          Too little turning to judge the balance.
        </Text>
      )}
    </Card>
  );
}
