import type { AppStateStatic } from 'react-native';
import type { AppLifecycle } from '../AppLifecycle';

/** The state `inactive` (a system prompt, Control Center) counts as the foreground. */
export function createAppLifecycle(
  appState: Pick<AppStateStatic, 'currentState' | 'addEventListener'>,
): AppLifecycle {
  return {
    isInForeground: () => appState.currentState !== 'background',
    subscribe(listener) {
      let wasInBackground = appState.currentState === 'background';
      const subscription = appState.addEventListener('change', (state) => {
        if ((state === 'background') === wasInBackground) return;
        wasInBackground = !wasInBackground;
        listener();
      });
      return () => subscription.remove();
    },
  };
}
