import type { PlanGuide } from '@ride/core/plans/planGuide';
import type { SessionKind } from '@ride/core/sessions/session';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../../ui/tokens';
import { SessionMap } from '../../map/SessionMap';
import { PlanPane } from '../../plans/PlanPane';
import { useRecordingStore } from '../RecordingContext';
import { LiveNotices } from './LiveNotices';
import { NoRoutePane } from './NoRoutePane';

const LiveMap = observer(function LiveMap({ topInset }: { topInset: number }) {
  const { points, gaitSegments, pauses } = useRecordingStore().figures.track;
  return (
    <SessionMap
      isLive
      points={points}
      gaitSegments={gaitSegments}
      pauses={pauses}
      topInset={topInset}
      bottomInset={radius.sheet}
      style={styles.map}
    />
  );
});

const LivePlan = observer(function LivePlan({ guide }: { guide: PlanGuide }) {
  const store = useRecordingStore();
  return (
    <PlanPane
      guide={guide}
      clock={store.guideClock}
      onChange={(planGuide) => store.updateSetup({ planGuide })}
    />
  );
});

interface LivePaneProps {
  kind: SessionKind;
  /** Replaces the map. */
  guide: PlanGuide | null;
  topBar: ReactNode;
  isLocked: boolean;
}

/** Everything above the figures: the map or the plan, under the top bar and the notices. */
export const LivePane = observer(function LivePane({ kind, guide, topBar, isLocked }: LivePaneProps) {
  const { hasRoute } = useRecordingStore().figures;
  const { top } = useSafeAreaInsets();
  const [paneHeight, setPaneHeight] = useState(0);
  const [noticesBottom, setNoticesBottom] = useState(top);
  // Tall notices cover the route instead of squeezing it out of view.
  const topInset = Math.min(noticesBottom, paneHeight / 2);
  const isNoRouteShown = !guide && !hasRoute;
  return (
    <View
      onLayout={({ nativeEvent }) => setPaneHeight(nativeEvent.layout.height)}
      style={[styles.pane, isLocked && styles.locked, { paddingTop: top }]}
    >
      {!guide && hasRoute && <LiveMap topInset={topInset} />}
      {topBar}
      <ScrollView
        onLayout={({ nativeEvent: { layout } }) => setNoticesBottom(layout.y + layout.height)}
        style={[!isNoRouteShown && styles.notices, guide && styles.noticesAbovePlan]}
        contentContainerStyle={[styles.content, isNoRouteShown && styles.noRoute]}
      >
        <LiveNotices kind={kind} />
        {isNoRouteShown && <NoRoutePane kind={kind} />}
      </ScrollView>
      {guide && <LivePlan guide={guide} />}
    </View>
  );
});

const styles = StyleSheet.create({
  pane: { flex: 1 },
  locked: { pointerEvents: 'none' },
  // The map continues behind the rounded corners of the sheet below it.
  map: { position: 'absolute', top: 0, right: 0, bottom: -radius.sheet, left: 0 },
  notices: { flexGrow: 0, marginBottom: spacing.sm },
  noticesAbovePlan: { maxHeight: '50%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  noRoute: { flexGrow: 1, paddingBottom: spacing.lg },
});
