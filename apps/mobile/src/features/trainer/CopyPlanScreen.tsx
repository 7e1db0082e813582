import type { PlanWithNames } from '@ride/client/plans/planQueries';
import { createPlans } from '@ride/client/plans/planWrites';
import { formatCount, joinDetails } from '@ride/core/formatting/text';
import { describeSteps } from '@ride/core/plans/describePlan';
import { ACTIVITY_TYPE_LABELS, planContentSchema } from '@ride/core/plans/plan';
import { useState } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Button, LinkButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DateField } from '../../ui/DateField';
import { Column } from '../../ui/layout';
import { ScrollScreen } from '../../ui/screens';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { PlanLoader } from '../plans/PlanLoader';
import { RecipientRow } from './RecipientRow';
import { useRecipients } from './useRecipients';

/** A rider without an entry is not selected. */
type HorseIdsByRiderId = Record<string, string | null | undefined>;

function CopyPlanForm({ plan }: { plan: PlanWithNames }) {
  const navigation = useAppNavigation();
  const { dialogs, triggerHaptic } = useDependencies();
  const { database } = useAccountServices();
  const { formatter, today } = useRider();
  const [date, setDate] = useState(plan.date > today ? plan.date : today);
  const [selection, setSelection] = useState<HorseIdsByRiderId>({});
  const recipients = useRecipients(plan, date);

  const availableRecipients = recipients.filter((recipient) => recipient.unavailableReason === null);
  const copies = availableRecipients.flatMap(({ rider }) => {
    const horseId = selection[rider.id];
    return horseId === undefined
      ? []
      : [{ ...planContentSchema.parse(plan), ownerId: rider.id, horseId, date }];
  });
  // Selecting all leaves out the rider who already has this plan on that date.
  const otherRecipients = availableRecipients.filter(
    ({ rider }) => rider.id !== plan.ownerId || date !== plan.date,
  );
  const selectAll = () =>
    setSelection(
      Object.fromEntries(otherRecipients.map(({ rider, horseIdOptions }) => [rider.id, horseIdOptions[0]])),
    );

  const copy = useAction({
    errorTitle: 'Couldn’t copy this plan',
    run: () => createPlans(database, copies),
    onSuccess() {
      triggerHaptic('success');
      navigation.goBack();
      void dialogs.showAlert({
        title: `Copied to ${formatCount(copies.length, 'rider')}`,
        message: `It is planned for ${formatter.formatDate(date, 'long')}.`,
      });
    },
  });

  return (
    <ScrollScreen
      footer={
        <Button
          label={copies.length > 0 ? `Copy to ${formatCount(copies.length, 'rider')}` : 'Choose riders'}
          isDisabled={copies.length === 0}
          isLoading={copy.isPending}
          onPress={() => copy.mutate()}
        />
      }
    >
      <Column gap="xxs">
        <Text variant="title" role="heading">
          {plan.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([ACTIVITY_TYPE_LABELS[plan.activityType], describeSteps(plan.steps)])}
        </Text>
      </Column>
      <DateField label="Date" value={date} onChange={setDate} minimumDate={today} />
      <Section
        title="Riders"
        accessory={
          copies.length > 0 ? (
            <LinkButton label="Clear" onPress={() => setSelection({})} />
          ) : (
            otherRecipients.length > 1 && <LinkButton label="Select all" onPress={selectAll} />
          )
        }
      >
        <Card variant="list">
          {recipients.map((recipient) => (
            <RecipientRow
              key={recipient.rider.id}
              recipient={recipient}
              horseId={selection[recipient.rider.id]}
              onChange={(horseId) => setSelection({ ...selection, [recipient.rider.id]: horseId })}
            />
          ))}
        </Card>
      </Section>
    </ScrollScreen>
  );
}

export function CopyPlanScreen({ route }: ScreenProps<'CopyPlan'>) {
  return <PlanLoader planId={route.params.planId}>{({ plan }) => <CopyPlanForm plan={plan} />}</PlanLoader>;
}
