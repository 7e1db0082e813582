import { HorseForm } from '../horses/HorseForm';
import { useFinishSetup } from './useFinishSetup';

/** The last step of a new account's onboarding. */
export function FirstHorseScreen() {
  return <HorseForm horse={null} onSaved={useFinishSetup()} />;
}
