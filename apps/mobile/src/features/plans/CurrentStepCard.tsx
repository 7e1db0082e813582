import { formatDuration } from '@ride/core/formatting/text';
import type { CurrentStep } from '@ride/core/plans/planGuide';
import { GAIT_LABELS } from '@ride/core/sessions/gait';
import { SkipForwardIcon } from 'phosphor-react-native/src/icons/SkipForward';
import { useContext } from 'react';
import { Pill } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { createThemedStyles, FontScaleContext } from '../../ui/theme';
import { radius, sizes } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** Longer text takes the smaller title size, so that the timer stays in view. */
const MAX_HEADING_TEXT_LENGTH = 48;
/** The card's text is already large. Any larger, and the timer and the button would need scrolling. */
const MAX_FONT_SCALE = 1.15;

interface CurrentStepCardProps {
  currentStep: CurrentStep;
  stepCount: number;
  onAdvance: () => void;
}

export function CurrentStepCard({ currentStep, stepCount, onAdvance }: CurrentStepCardProps) {
  const styles = useStyles();
  const isCompact =
    useContext(FontScaleContext) > MAX_FONT_SCALE || currentStep.step.text.length > MAX_HEADING_TEXT_LENGTH;
  const { step, stepIndex, elapsedSec } = currentStep;
  const position = `Step ${stepIndex + 1} of ${stepCount}`;
  const advanceLabel = stepIndex + 1 < stepCount ? 'Next step' : 'End last step';
  return (
    <FontScaleLimit maxScale={MAX_FONT_SCALE}>
      <Card variant="hero">
        <Column
          accessible
          role="group"
          aria-label={[`Current: ${position}`, step.gait && GAIT_LABELS[step.gait], step.text]
            .filter(Boolean)
            .join(', ')}
          gap="sm"
        >
          <Row justify="space-between" gap="sm">
            <Text variant="caption" color="onHeroSecondary">
              {position}
            </Text>
            {step.gait && <Pill label={GAIT_LABELS[step.gait]} tone={step.gait} />}
          </Row>
          <Text variant={isCompact ? 'title' : 'heading'} color="onHero">
            {step.text}
          </Text>
        </Column>
        {step.durationSec === null ? (
          <Row gap="lg">
            <Text variant="figure" color="onHero" isTabular>
              {formatDuration(elapsedSec)}
            </Text>
            <Button
              label={advanceLabel}
              icon={SkipForwardIcon}
              variant="onHero"
              size="riding"
              onPress={onAdvance}
              style={styles.advanceButton}
            />
          </Row>
        ) : (
          <Column gap="sm">
            <Row justify="space-between">
              <Text variant="figureLarge" color="onHero" isTabular>
                {formatDuration(Math.ceil(step.durationSec - elapsedSec))}
                <Text variant="caption" color="onHeroSecondary">
                  {' left'}
                </Text>
              </Text>
              <Touchable aria-label={advanceLabel} onPress={onAdvance} style={styles.skipButton}>
                <Icon source={SkipForwardIcon} color="onHero" weight="fill" />
              </Touchable>
            </Row>
            <ProgressBar
              label="Time in this step"
              fraction={elapsedSec / step.durationSec}
              color="heroAccent"
              trackColor="heroTrack"
            />
          </Column>
        )}
      </Card>
    </FontScaleLimit>
  );
}

const useStyles = createThemedStyles((colors) => ({
  advanceButton: { flex: 1 },
  skipButton: {
    width: sizes.ridingButton,
    height: sizes.ridingButton,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.heroTrack,
  },
}));
