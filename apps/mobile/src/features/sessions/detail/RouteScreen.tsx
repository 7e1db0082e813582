import { GAITS } from '@ride/core/sessions/gait';
import type { Session } from '@ride/core/sessions/session';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../navigation/routes';
import { Card } from '../../../ui/Card';
import { GaitLegend } from '../../../ui/GaitBar';
import { Column } from '../../../ui/layout';
import { useBottomPadding } from '../../../ui/screens';
import { spacing } from '../../../ui/tokens';
import { SessionLoader } from '../SessionLoader';
import { useTrack } from '../useTrack';
import { SavedRouteMap } from './SavedRouteMap';

function FullScreenRoute({ session }: { session: Session }) {
  const trackState = useTrack(session);
  const bottomInset = useBottomPadding();
  const [legendHeight, setLegendHeight] = useState(0);
  const gaits = GAITS.filter((gait) => session[`${gait}Sec`] > 0);
  return (
    <Column fill>
      <SavedRouteMap
        session={session}
        track={trackState.status === 'loaded' ? trackState.track : null}
        topInset={legendHeight}
        bottomInset={bottomInset}
      />
      {gaits.length > 0 && (
        <View
          style={styles.legend}
          onLayout={({ nativeEvent }) => setLegendHeight(nativeEvent.layout.height)}
        >
          <Card variant="list">
            <GaitLegend gaits={gaits} />
          </Card>
        </View>
      )}
    </Column>
  );
}

/** The route on a map that pans and zooms. */
export function RouteScreen({ route }: ScreenProps<'SessionRoute'>) {
  return (
    <SessionLoader sessionId={route.params.sessionId}>
      {(session) => <FullScreenRoute session={session} />}
    </SessionLoader>
  );
}

const styles = StyleSheet.create({ legend: { alignSelf: 'center', padding: spacing.md } });
