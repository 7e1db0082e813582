import { GAITS } from '@ride/core/sessions/gait';
import type { Session } from '@ride/core/sessions/session';
import type { ScreenProps } from '../../../navigation/routes';
import { Card } from '../../../ui/Card';
import { GaitLegend } from '../../../ui/GaitBar';
import { Column } from '../../../ui/layout';
import { useBottomPadding } from '../../../ui/screens';
import { spacing } from '../../../ui/tokens';
import { SessionLoader } from '../SessionLoader';
import { useTrack } from '../useTrack';
import { SavedRouteMap } from './SavedRouteMap';

const LEGEND_STYLE = { alignSelf: 'center', margin: spacing.md, paddingVertical: spacing.sm } as const;
const LEGEND_HEIGHT = 60;

function FullScreenRoute({ session }: { session: Session }) {
  const trackState = useTrack(session);
  const bottomInset = useBottomPadding();
  const gaits = GAITS.filter((gait) => session[`${gait}Sec`] > 0);
  return (
    <Column fill>
      <SavedRouteMap
        session={session}
        track={trackState.status === 'loaded' ? trackState.track : null}
        topInset={LEGEND_HEIGHT}
        bottomInset={bottomInset}
      />
      {gaits.length > 0 && (
        <Card style={LEGEND_STYLE}>
          <GaitLegend gaits={gaits} />
        </Card>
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
