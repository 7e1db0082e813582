import type { Plan } from '@ride/core/plans/plan';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { Button } from '../../ui/Button';
import { useOpenRecording } from '../recording/useOpenRecording';

export function StartPlanButton({ plan, isInCard = false }: { plan: Plan; isInCard?: boolean }) {
  const openRecording = useOpenRecording();
  return (
    <Button
      label="Start this session"
      accessibleLabel={isInCard ? `Start this session: ${plan.title}` : undefined}
      icon={PlayIcon}
      variant={isInCard ? 'secondary' : 'primary'}
      size={isInCard ? 'compact' : 'regular'}
      onPress={() => openRecording({ planId: plan.id, horseId: plan.horseId ?? undefined })}
    />
  );
}
