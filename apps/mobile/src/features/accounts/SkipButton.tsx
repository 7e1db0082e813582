import { Button } from '../../ui/Button';
import { useFinishSetup } from './useFinishSetup';

/** Leaves a setup screen from its navigation bar. */
export function SkipButton() {
  return <Button label="Skip" variant="plain" size="compact" onPress={useFinishSetup()} />;
}
