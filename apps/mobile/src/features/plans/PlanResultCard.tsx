import { computePlanCompliance, type ComplianceSession } from '@ride/core/plans/planCompliance';
import { useMemo, useState, type ReactNode } from 'react';
import { Pill } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { StepResultRow } from './StepResultRow';

const COLLAPSED_STEP_COUNT = 10;

interface PlanResultCardProps {
  session: ComplianceSession;
  /** Shown above the steps. */
  children?: ReactNode;
}

/** Planned against ridden, step by step. It renders nothing for a session that followed no steps. */
export function PlanResultCard({ session, children }: PlanResultCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { stepResults, fraction } = useMemo(() => computePlanCompliance(session), [session]);
  if (stepResults.length === 0) return null;
  const visibleResults = isExpanded ? stepResults : stepResults.slice(0, COLLAPSED_STEP_COUNT);
  return (
    <Card
      title={session.kind === 'ride' ? 'Planned and ridden' : 'Planned and done'}
      accessory={fraction !== null && <Pill label={`${Math.round(fraction * 100)}% to plan`} />}
    >
      {children}
      {visibleResults.map((result, stepIndex) => (
        <StepResultRow key={stepIndex} result={result} stepIndex={stepIndex} />
      ))}
      {visibleResults.length < stepResults.length && (
        <Button
          label={`Show all ${stepResults.length} steps`}
          variant="plain"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
