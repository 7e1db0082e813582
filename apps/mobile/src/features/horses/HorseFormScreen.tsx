import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { ScrollScreen } from '../../ui/screens';
import { LockedCard } from '../../ui/states';
import { HorseForm } from './HorseForm';
import { HorseGate } from './HorseGate';
import { useCanActivateHorse } from './useAddHorse';

export function HorseFormScreen({ route, navigation }: ScreenProps<'HorseForm'>) {
  const { horseId } = route.params;
  const { hasPremium } = useRider();
  // Read once, because saving the first horse reaches the limit while the form is still on screen.
  const [canAddHorse] = useState(useCanActivateHorse());
  const goBack = () => navigation.goBack();
  if (horseId)
    return <HorseGate horseId={horseId}>{(horse) => <HorseForm horse={horse} onSaved={goBack} />}</HorseGate>;
  if (canAddHorse || hasPremium) return <HorseForm horse={null} onSaved={goBack} />;
  return (
    <ScrollScreen>
      <LockedCard
        title="Room for every horse"
        message="The free plan has one active horse. Premium has no limit."
        onUpgrade={() => navigation.navigate('Premium')}
      />
    </ScrollScreen>
  );
}
