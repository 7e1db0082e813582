import { formatCount } from '@ride/core/formatting/text';
import { POINTS_PER_LEVEL, type HorseLevel } from '@ride/core/training/level';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

interface LevelCardProps {
  horseLevel: HorseLevel;
  isExplained?: boolean;
}

export function LevelCard({ horseLevel: { level, pointsInLevel }, isExplained = false }: LevelCardProps) {
  return (
    <Card
      title={`Level ${level}`}
      accessory={
        <Text variant="caption" color="textSecondary">
          {`${formatCount(POINTS_PER_LEVEL - pointsInLevel, 'point')} to level ${level + 1}`}
        </Text>
      }
    >
      <ProgressBar
        fraction={pointsInLevel / POINTS_PER_LEVEL}
        label={`Progress to level ${level + 1}`}
        color="accent"
      />
      {isExplained && (
        <Text variant="caption" color="textSecondary">
          The level grows by itself: one point for every 10 minutes on the move, whoever rides.
        </Text>
      )}
    </Card>
  );
}
