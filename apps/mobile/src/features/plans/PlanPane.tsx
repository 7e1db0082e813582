import {
  advanceStep,
  findCurrentStep,
  undoAdvance,
  type GuideClock,
  type PlanGuide,
} from '@ride/core/plans/planGuide';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { ScrollView, StyleSheet } from 'react-native';
import { useDependencies } from '../../platform/AppDependencies';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { CurrentStepCard } from './CurrentStepCard';
import { LaterSteps, NextStepCard } from './UpcomingSteps';

/** Any larger, and the following steps would outweigh the current one. */
const MAX_FONT_SCALE = 1.3;

interface PlanPaneProps {
  guide: PlanGuide;
  clock: GuideClock;
  onChange: (guide: PlanGuide) => void;
}

function NoStepCard({ guide }: { guide: PlanGuide }) {
  const hasSteps = guide.steps.length > 0;
  return (
    <Card variant="hero">
      <Icon source={FlagCheckeredIcon} color="heroAccent" size={32} weight="fill" />
      <Text variant="heading" color="onHero" role="heading">
        {hasSteps ? 'Plan complete' : guide.title}
      </Text>
      <Text variant="detail" color="onHeroSecondary">
        {hasSteps
          ? 'Recording continues until you press Finish.'
          : 'This plan has no steps. Saving marks it done.'}
      </Text>
    </Card>
  );
}

/** Takes the map's place in the live view. */
export function PlanPane({ guide, clock, onChange }: PlanPaneProps) {
  const { triggerHaptic } = useDependencies();
  const currentStep = findCurrentStep(guide, clock);
  const nextStepIndex = currentStep ? currentStep.stepIndex + 1 : guide.steps.length;
  const nextStep = guide.steps[nextStepIndex];
  const undoneGuide = undoAdvance(guide, clock);

  function changeGuide(changedGuide: PlanGuide) {
    triggerHaptic('impact');
    onChange(changedGuide);
  }

  return (
    <FontScaleLimit maxScale={MAX_FONT_SCALE}>
      <ScrollView style={styles.pane} contentContainerStyle={styles.content}>
        {currentStep ? (
          <CurrentStepCard
            currentStep={currentStep}
            stepCount={guide.steps.length}
            onAdvance={() => changeGuide(advanceStep(guide, clock))}
          />
        ) : (
          <NoStepCard guide={guide} />
        )}
        {nextStep && <NextStepCard step={nextStep} />}
        {undoneGuide && (
          <Button
            label="Return to previous step"
            icon={ArrowUUpLeftIcon}
            variant="plain"
            size="compact"
            onPress={() => changeGuide(undoneGuide)}
          />
        )}
        <LaterSteps steps={guide.steps} firstStepIndex={nextStepIndex + 1} />
      </ScrollView>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
