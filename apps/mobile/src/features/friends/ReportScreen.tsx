import { zodResolver } from '@hookform/resolvers/zod';
import { reportRiderRoute } from '@ride/core/friends/friendRoutes';
import { REPORT_REASONS, reportSchema, type Report, type ReportReason } from '@ride/core/friends/report';
import { useController, useForm } from 'react-hook-form';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardConfirmation } from '../../navigation/useDiscardConfirmation';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { RiderAvatar } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { FormTextField } from '../../ui/fields';
import { ListRow } from '../../ui/ListRow';
import { FormScreen } from '../../ui/screens';

const REASON_LABELS: Record<ReportReason, string> = {
  welfare: 'Horse welfare',
  harassment: 'Harassment',
  inappropriate: 'Offensive name',
  spam: 'Spam or cheating',
  other: 'Something else',
};

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>) {
  const { rider, feedItemId } = route.params;
  const { dialogs } = useDependencies();
  const { apiClient } = useAccountServices();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { riderId: rider.id, feedItemId, details: '' },
  });
  const reason = useController({ control, name: 'reason' });
  const allowLeaving = useDiscardConfirmation(formState.dirtyFields.details === true);
  const send = useAction({
    errorTitle: 'Couldn’t send your report',
    errorMessages: {
      not_found: 'This rider no longer has an account.',
      rate_limited: 'You’ve sent a lot of reports today. Please try again tomorrow.',
    },
    run: (body: Report) => apiClient.request(reportRiderRoute, { body }),
    onSuccess() {
      allowLeaving();
      navigation.goBack();
      void dialogs.showAlert({
        title: 'Report sent',
        message: 'Thank you. You can also block this rider from their menu.',
      });
    },
  });
  const submit = handleSubmit((report) => send.mutate(report));

  return (
    <FormScreen
      footer={<Button label="Send report" isLoading={send.isPending} onPress={() => void submit()} />}
    >
      <Card variant="list">
        <ListRow
          title={rider.displayName}
          subtitle={feedItemId === null ? `@${rider.handle}` : `A post by @${rider.handle}`}
          leading={<RiderAvatar displayName={rider.displayName} />}
        />
      </Card>
      <ChoiceField
        label="What’s wrong?"
        options={REPORT_REASONS.map((value) => ({ value, label: REASON_LABELS[value] }))}
        value={reason.field.value}
        onChange={reason.field.onChange}
        error={reason.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="details"
        label="Details"
        placeholder="Optional"
        hint="Your report goes to the team that runs the app. The rider isn’t told."
        multiline
      />
    </FormScreen>
  );
}
