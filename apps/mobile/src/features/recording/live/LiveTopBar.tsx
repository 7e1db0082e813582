import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import { Pill } from '../../../ui/badges';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { sizes, spacing } from '../../../ui/tokens';
import { LocationShareButton } from '../../location-share/LocationShareButton';

export type LivePaneName = 'map' | 'plan';

const PANES = [
  { value: 'map', label: 'Map' },
  { value: 'plan', label: 'Plan' },
] as const;

interface LiveTopBarProps {
  /** Null when there is only one pane. */
  paneName: LivePaneName | null;
  onPaneChange: (paneName: LivePaneName) => void;
  isLocked: boolean;
  onLock: () => void;
}

export function LiveTopBar({ paneName, onPaneChange, isLocked, onLock }: LiveTopBarProps) {
  const navigation = useAppNavigation();
  if (isLocked) {
    return (
      <Row justify="center" style={styles.bar}>
        <Pill label="Touch lock is on" tone="warning" icon={LockKeyIcon} />
      </Row>
    );
  }
  return (
    <Row gap="sm" style={styles.bar}>
      <IconButton icon={CaretDownIcon} label="Minimize" onPress={() => navigation.popToTop()} />
      <Column fill>
        {paneName && (
          <SegmentedControl label="View" options={PANES} value={paneName} onChange={onPaneChange} />
        )}
      </Column>
      <LocationShareButton />
      <IconButton icon={LockKeyIcon} label="Lock the screen" onPress={onLock} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget, marginHorizontal: spacing.screen, marginVertical: spacing.sm },
});
