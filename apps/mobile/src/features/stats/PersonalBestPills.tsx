import { getBestLabel } from '@ride/core/training/personalBests';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { Pill } from '../../ui/badges';
import { Row } from '../../ui/layout';
import { useSessionBests, type BestCandidate } from './useSessionBests';

/** One pill for each personal best that an own session holds, or nothing. */
export function PersonalBestPills({ session }: { session: BestCandidate }) {
  const metrics = useSessionBests(session);
  if (metrics.length === 0) return null;
  const labels = metrics.map((metric) => getBestLabel(session.kind, metric));
  return (
    <Row gap="sm" wrap accessible role="group" aria-label={`Personal best: ${labels.join(', ')}`}>
      {labels.map((label) => (
        <Pill key={label} label={label} tone="warning" icon={TrophyIcon} />
      ))}
    </Row>
  );
}
