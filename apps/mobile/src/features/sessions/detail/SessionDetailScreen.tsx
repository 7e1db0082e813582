import type { SessionWithRelations } from '@ride/client/sessions/listSessionPage';
import { isArenaRoute } from '@ride/core/map/routeShape';
import { hasRoute } from '@ride/core/sessions/sessionContent';
import { getSessionTitle } from '@ride/core/sessions/sessionLabels';
import { useLayoutEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useBottomPadding } from '../../../ui/screens';
import { createThemedStyles, useColors } from '../../../ui/theme';
import { radius, spacing } from '../../../ui/tokens';
import { SessionLoader } from '../SessionLoader';
import { useTrack } from '../useTrack';
import { SavedRouteMap } from './SavedRouteMap';
import { SessionCards } from './SessionCards';
import { SessionHeaderButtons } from './SessionHeaderButtons';
import { SessionIllustration } from './SessionIllustration';

/** The transparent navigation bar's height below the status bar, rounded up. */
const NAVIGATION_BAR_HEIGHT = 56;
// The heights below the navigation bar.
const MAP_HEIGHT = 260;
const ILLUSTRATION_HEIGHT = 160;

/** Gives the navigation bar its buttons and, once content has scrolled under it, a background and the title. */
function useSessionHeader(session: SessionWithRelations, isScrolled: boolean) {
  const navigation = useAppNavigation();
  const { background } = useColors();
  useLayoutEffect(() => {
    navigation.setOptions({
      title: isScrolled ? getSessionTitle(session) : '',
      headerStyle: { backgroundColor: isScrolled ? background : 'transparent' },
      headerRight:
        session.projection === 'full' ? () => <SessionHeaderButtons session={session} /> : undefined,
    });
    return () => navigation.setOptions({ title: '', headerRight: undefined });
  }, [navigation, session, isScrolled, background]);
}

function SessionDetail({ session, topInset }: { session: SessionWithRelations; topInset: number }) {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const trackState = useTrack(session);
  const [isScrolled, setIsScrolled] = useState(false);
  useSessionHeader(session, isScrolled);
  const isArenaWithoutTrack = trackState.status === 'unavailable' && isArenaRoute(session.routePreview);
  const hasMap = hasRoute(session) && !isArenaWithoutTrack;
  const pictureHeight = hasMap ? MAP_HEIGHT : ILLUSTRATION_HEIGHT;

  return (
    <ScrollView
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > pictureHeight - radius.sheet)
      }
      contentContainerStyle={{ paddingBottom }}
    >
      {hasMap ? (
        <SavedRouteMap
          session={session}
          track={trackState.status === 'loaded' ? trackState.track : null}
          onPress={() => navigation.navigate('SessionRoute', { sessionId: session.id })}
          topInset={topInset - spacing.lg}
          bottomInset={radius.sheet}
          style={{ height: topInset + pictureHeight }}
        />
      ) : (
        <SessionIllustration kind={session.kind} height={topInset + pictureHeight} />
      )}
      <View style={styles.sheet}>
        <SessionCards session={session} trackState={trackState} />
      </View>
    </ScrollView>
  );
}

export function SessionDetailScreen({ route }: ScreenProps<'SessionDetail'>) {
  const topInset = useSafeAreaInsets().top + NAVIGATION_BAR_HEIGHT;
  return (
    <SessionLoader sessionId={route.params.sessionId} topInset={topInset}>
      {(session) => <SessionDetail session={session} topInset={topInset} />}
    </SessionLoader>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.background,
    marginTop: -radius.sheet,
    paddingTop: spacing.screen,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
}));
