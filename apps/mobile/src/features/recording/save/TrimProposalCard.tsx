import { formatRoundedDuration } from '@ride/core/formatting/text';
import type { TrimProposal } from '@ride/core/recording/proposeTrim';
import { CarIcon } from 'phosphor-react-native/src/icons/Car';
import { ScissorsIcon } from 'phosphor-react-native/src/icons/Scissors';
import { IconBadge } from '../../../ui/badges';
import { Card } from '../../../ui/Card';
import { SwitchRow } from '../../../ui/ListRow';

interface TrimProposalCardProps {
  proposal: TrimProposal;
  durationSec: number;
  isApplied: boolean;
  onChange: (isApplied: boolean) => void;
}

function describeRemovedTime({ startOffsetSec, endOffsetSec }: TrimProposal, durationSec: number): string {
  const parts = [
    startOffsetSec > 0 && `the first ${formatRoundedDuration(startOffsetSec)}`,
    endOffsetSec < durationSec && `the last ${formatRoundedDuration(durationSec - endOffsetSec)}`,
  ];
  return parts.filter(Boolean).join(' and ');
}

export function TrimProposalCard({ proposal, durationSec, isApplied, onChange }: TrimProposalCardProps) {
  const isDrive = proposal.cause === 'vehicle';
  const observation = isDrive ? 'It looks like you drove.' : 'It looks like you forgot to finish.';
  return (
    <Card variant="list">
      <SwitchRow
        title={isDrive ? 'Leave out the drive' : 'Leave out the long stop'}
        subtitle={`${observation} This removes ${describeRemovedTime(proposal, durationSec)}. You can bring it back later.`}
        leading={<IconBadge icon={isDrive ? CarIcon : ScissorsIcon} tone="warning" />}
        isOn={isApplied}
        onChange={onChange}
      />
    </Card>
  );
}
