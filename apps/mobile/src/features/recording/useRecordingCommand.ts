import { useDependencies, type Haptic } from '../../platform/AppDependencies';
import { useAction } from '../../state/queries';

/** Returns the function that runs a RecordingStore command with a haptic, and reports its failure. */
export function useRecordingCommand(): (command: () => Promise<void>, haptic?: Haptic) => void {
  const { triggerHaptic } = useDependencies();
  const action = useAction({
    errorTitle: 'Couldn’t change the recording',
    run: (command: () => Promise<void>) => command(),
  });
  return (command, haptic = 'impact') => {
    triggerHaptic(haptic);
    action.mutate(command);
  };
}
