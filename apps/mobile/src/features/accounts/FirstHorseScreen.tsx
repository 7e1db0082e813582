import { HorseForm } from '../horses/HorseForm';
import { FormHeading } from './FormHeading';
import { useFinishSetup } from './useFinishSetup';

/** The last step of a new account's onboarding. */
export function FirstHorseScreen() {
  const heading = (
    <FormHeading title="Add your first horse" message="Skip this if you ride someone else’s." />
  );
  return <HorseForm horse={null} heading={heading} onSaved={useFinishSetup()} />;
}
