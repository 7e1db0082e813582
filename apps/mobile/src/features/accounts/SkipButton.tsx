import { HeaderButton } from '../../ui/Button';
import { useFinishSetup } from './useFinishSetup';

/** Leaves a setup screen from its navigation bar. */
export function SkipButton() {
  return <HeaderButton label="Skip" onPress={useFinishSetup()} />;
}
