import type { ScreenProps } from '../../navigation/routes';
import { HorseForm } from './HorseForm';
import { HorseGate } from './HorseGate';

/** Open it without a horse through useAddHorse, which applies the free tier's limit. */
export function HorseFormScreen({ route, navigation }: ScreenProps<'HorseForm'>) {
  const { horseId } = route.params;
  const goBack = () => navigation.goBack();
  if (horseId === undefined) return <HorseForm horse={null} onSaved={goBack} />;
  return <HorseGate horseId={horseId}>{(horse) => <HorseForm horse={horse} onSaved={goBack} />}</HorseGate>;
}
