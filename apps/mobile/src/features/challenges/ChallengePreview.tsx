import { formatDateRange } from '@ride/core/challenges/challengeText';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { getTitle, parseValidTarget, type ChallengeFormValues } from './challengeFormSchema';
import { Rosette } from './Rosette';

/** The rosette, title and dates that the form's current values give. */
export function ChallengePreview({ values }: { values: ChallengeFormValues }) {
  const { formatter, today } = useRider();
  return (
    <Card variant="hero">
      <Row gap="lg">
        <Rosette challenge={{ ...values, targetValue: parseValidTarget(formatter, values) }} width={56} />
        <Column fill gap="xxs">
          <Text variant="title" color="onHero" numberOfLines={2}>
            {getTitle(formatter, values)}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {formatDateRange(formatter, values, today)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
