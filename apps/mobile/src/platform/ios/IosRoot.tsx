import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { FontScaleContext } from '../../ui/theme';
import { createIosDependencies } from './createIosDependencies';
import type { LaunchProperties } from './LaunchProperties';

/** The app on an iPhone. SceneDelegate passes the props. */
export function IosRoot(launchProperties: LaunchProperties) {
  const [dependencies] = useState(() => createIosDependencies(launchProperties));
  const { fontScale } = useWindowDimensions();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <FontScaleContext value={fontScale}>
        <App dependencies={dependencies} />
      </FontScaleContext>
    </SafeAreaProvider>
  );
}
