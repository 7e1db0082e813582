import { FITNESS_KINDS } from '@ride/core/sessions/session';
import { SESSION_KIND_LABELS } from '@ride/core/sessions/sessionLabels';
import { StyleSheet } from 'react-native';
import { IconBadge } from '../../../ui/badges';
import { Row } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { SESSION_KIND_ICONS } from '../../../ui/sessionKindIcons';
import { useIsLargeText } from '../../../ui/theme';
import { ChoiceTile } from './ChoiceTile';

export type FitnessKind = (typeof FITNESS_KINDS)[number];

const ICON_SIZE = 56;

interface FitnessPickerProps {
  kind: FitnessKind;
  onSelect: (kind: FitnessKind) => void;
}

export function FitnessPicker({ kind, onSelect }: FitnessPickerProps) {
  const isLargeText = useIsLargeText();
  return (
    <Section title="Activity">
      <Row role="radiogroup" aria-label="Activity" align="stretch" gap="md" wrap>
        {FITNESS_KINDS.map((option) => (
          <ChoiceTile
            key={option}
            title={SESSION_KIND_LABELS[option]}
            subtitle={option === 'strength' ? 'Time only' : 'Time and route'}
            picture={<IconBadge icon={SESSION_KIND_ICONS[option]} size={ICON_SIZE} />}
            isSelected={option === kind}
            onPress={() => onSelect(option)}
            style={[styles.tile, isLargeText && styles.wideTile]}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  wideTile: { flexBasis: '100%' },
});
