import type { RecordingResult } from '@ride/client/recording/Recorder';
import type { RecordingSetup } from '@ride/client/recording/RecordingSetup';
import { getTrimmedAnalysis } from '@ride/client/recording/saveSession';
import { MAX_SESSION_DURATION_SEC } from '@ride/core/sessions/offsetRange';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useAppNavigation } from '../../../navigation/routes';
import { useDependencies } from '../../../platform/AppDependencies';
import { useAction } from '../../../state/queries';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ScrollScreen } from '../../../ui/screens';
import { NewBestCard } from '../../stats/NewBestCard';
import { useRecordingStore } from '../RecordingContext';
import { SESSION_NOUNS } from '../recordingText';
import { StorageErrorBanner } from '../StorageErrorBanner';
import { getTextErrors, RecordingDetailsFields } from './RecordingDetailsFields';
import { RecordingSummary } from './RecordingSummary';
import { TrimProposalCard } from './TrimProposalCard';

export function SaveRecordingForm({ setup, result }: { setup: RecordingSetup; result: RecordingResult }) {
  const { dialogs, triggerHaptic } = useDependencies();
  const navigation = useAppNavigation();
  const store = useRecordingStore();
  const [isTrimApplied, setIsTrimApplied] = useState(true);
  const { id, kind } = setup;
  const noun = SESSION_NOUNS[kind];
  const trim = isTrimApplied ? result.trimProposal : null;
  const analysis = useMemo(() => getTrimmedAnalysis(kind, result, trim), [kind, result, trim]);

  const save = useAction({
    errorTitle: `Couldn’t save your ${noun}`,
    async run() {
      await store.save(trim);
      triggerHaptic('success');
      navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'SessionDetail', params: { sessionId: id } }] });
    },
  });
  const discard = useAction({
    errorTitle: `Couldn’t discard your ${noun}`,
    async run() {
      const isConfirmed = await dialogs.confirm({
        title: `Discard this ${noun}?`,
        message: 'Everything that was recorded will be lost. This can’t be undone.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep it',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await store.discard();
      navigation.popToTop();
    },
  });

  function submitForm() {
    const { title, notes } = getTextErrors(setup);
    const message = title ?? notes;
    if (message) void dialogs.showAlert({ title: title ? 'Check the title' : 'Check your notes', message });
    else save.mutate();
  }

  return (
    <ScrollScreen footer={<Button label={`Save ${noun}`} isLoading={save.isPending} onPress={submitForm} />}>
      <StorageErrorBanner />
      {result.durationSec >= MAX_SESSION_DURATION_SEC && (
        <Banner
          icon={ClockCountdownIcon}
          title="Finished at the 48-hour limit"
          message="Everything up to then has been kept."
        />
      )}
      {result.trimProposal && (
        <TrimProposalCard
          proposal={result.trimProposal}
          durationSec={result.durationSec}
          isApplied={isTrimApplied}
          onChange={setIsTrimApplied}
        />
      )}
      {/* A summary that fails to render must not prevent the save. */}
      <ErrorBoundary fallback={null}>
        <RecordingSummary analysis={analysis} points={result.points} pauses={result.pauses} />
        <NewBestCard session={{ id, kind, ...analysis }} />
      </ErrorBoundary>
      <RecordingDetailsFields
        setup={setup}
        hasRoute={analysis.distanceM > 0}
        onChange={(changes) => store.updateSetup(changes)}
      />
      <Button
        label={`Discard ${noun}`}
        variant="plainDanger"
        isDisabled={save.isPending}
        onPress={() => discard.mutate()}
      />
    </ScrollScreen>
  );
}
