import type { Route } from '@ride/core/map/buildRouteLines';
import type { MapCamera, Size } from '@ride/core/map/mercator';
import { observer } from 'mobx-react-lite';
import { CrosshairSimpleIcon } from 'phosphor-react-native/src/icons/CrosshairSimple';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDependencies } from '../../platform/AppDependencies';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles, useColors, useColorScheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { buildGridOverlay } from './buildOverlays';
import { ScaleBar } from './ScaleBar';
import { useDetailedMap } from './useDetailedMap';
import { useRouteScene } from './useRouteScene';

interface SessionMapProps extends Route {
  /** Marks the last point as the rider's position. */
  isLive?: boolean;
  /** Makes the map one button instead of letting it pan and zoom, as a scroll view needs. */
  onPress?: () => void;
  /** The heights that the screen's own controls cover. */
  topInset?: number;
  bottomInset?: number;
  /** Gives the size. The default fills the parent. */
  style?: StyleProp<ViewStyle>;
}

/** A gait-colored route with its scale bar and layers button. It redraws when an array's identity changes. */
export const SessionMap = observer(function SessionMap({
  isLive = false,
  onPress,
  topInset = 0,
  bottomInset = 0,
  style = StyleSheet.absoluteFill,
  ...routeProps
}: SessionMapProps) {
  const { RouteMap } = useDependencies();
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useColorScheme();
  const detailedMap = useDetailedMap();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);

  const { fittedCamera, route, markers } = useRouteScene(routeProps, { isLive, size, topInset, bottomInset });

  const camera = movedCamera ?? fittedCamera;
  const gridCamera = detailedMap.styleUrl === null ? camera : null;
  const overlays = useMemo(
    () => ({ grid: buildGridOverlay(gridCamera, size, colors), route, markers }),
    [gridCamera, size, colors, route, markers],
  );

  return (
    <View
      style={[styles.container, style]}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {camera && (
        <RouteMap
          colorScheme={colorScheme}
          detailedStyleUrl={detailedMap.styleUrl}
          overlays={overlays}
          camera={movedCamera ? null : fittedCamera}
          isInteractive={!onPress}
          onCameraMove={setMovedCamera}
          onDetailedStyleError={detailedMap.reportError}
        />
      )}
      {onPress && (
        <Pressable
          role="button"
          aria-label="Open the route map"
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
      )}
      {camera && (
        <Row
          align="flex-end"
          justify="space-between"
          gap="sm"
          style={[styles.controls, { bottom: bottomInset + spacing.md }]}
        >
          <Column gap="xs" align="flex-start" fill style={styles.legend}>
            <ScaleBar camera={camera} />
            {detailedMap.note !== null && (
              <Text variant="axis" color="textSecondary" style={styles.note}>
                {detailedMap.note}
              </Text>
            )}
          </Column>
          <Column gap="sm">
            {movedCamera && (
              <IconButton
                icon={CrosshairSimpleIcon}
                label="Show the whole route"
                onPress={() => setMovedCamera(null)}
              />
            )}
            <IconButton icon={StackIcon} label="Map layers" onPress={detailedMap.showMenu} />
          </Column>
        </Row>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'hidden', backgroundColor: colors.mapBackground },
  controls: { position: 'absolute', left: spacing.screen, right: spacing.screen, pointerEvents: 'box-none' },
  legend: { pointerEvents: 'none' },
  note: { paddingHorizontal: spacing.xs, borderRadius: radius.sm, backgroundColor: colors.surface },
}));
