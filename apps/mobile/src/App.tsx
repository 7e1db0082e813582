import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AccountGate } from './features/accounts/AccountGate';
import { EventLinkProvider } from './features/challenges/EventLinkProvider';
import { DependenciesContext, type AppDependencies } from './platform/AppDependencies';
import { SignedInApp } from './shell/SignedInApp';
import { createQueryClient } from './state/queries';
import { ColorSchemeContext } from './ui/theme';

/** The entry point supplies the safe-area insets and the font scale above this component. */
export function App({ dependencies }: { dependencies: AppDependencies }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [signedOutQueryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <DependenciesContext value={dependencies}>
        <ColorSchemeContext value={colorScheme}>
          <QueryClientProvider client={signedOutQueryClient}>
            <EventLinkProvider>
              <AccountGate SignedInApp={SignedInApp} />
            </EventLinkProvider>
          </QueryClientProvider>
        </ColorSchemeContext>
      </DependenciesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
