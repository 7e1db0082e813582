import type { PlanWithNames } from '@ride/client/plans/planQueries';
import { createPlans } from '@ride/client/plans/planWrites';
import { formatCount } from '@ride/core/formatting/text';
import { planContentSchema } from '@ride/core/plans/plan';
import { useState } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Button, LinkButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DateField } from '../../ui/DateField';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { Section } from '../../ui/Section';
import { PlanHeading } from '../plans/PlanHeading';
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
  const query = useRecipients(plan, date);

  const availableRecipients = (query.data ?? []).filter((recipient) => recipient.unavailableReason === null);
  const copies = availableRecipients.flatMap(({ rider }) => {
    const horseId = selection[rider.id];
    return horseId === undefined
      ? []
      : [{ ...planContentSchema.parse(plan), ownerId: rider.id, horseId, date }];
  });
  const newRecipients = availableRecipients.filter((recipient) => !recipient.hasPlanAlready);
  const selectAll = () =>
    setSelection(
      Object.fromEntries(newRecipients.map(({ rider, horseIdOptions }) => [rider.id, horseIdOptions[0]])),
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
      <PlanHeading plan={plan} />
      <DateField label="Date" value={date} onChange={setDate} minimumDate={today} />
      <Section
        title="Riders"
        accessory={
          copies.length > 0 ? (
            <LinkButton label="Clear" onPress={() => setSelection({})} />
          ) : (
            newRecipients.length > 1 && <LinkButton label="Select all" onPress={selectAll} />
          )
        }
      >
        <QueryView query={query} loadingHeights={[320]}>
          {(recipients) => (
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
          )}
        </QueryView>
      </Section>
    </ScrollScreen>
  );
}

export function CopyPlanScreen({ route }: ScreenProps<'CopyPlan'>) {
  return <PlanLoader planId={route.params.planId}>{({ plan }) => <CopyPlanForm plan={plan} />}</PlanLoader>;
}
