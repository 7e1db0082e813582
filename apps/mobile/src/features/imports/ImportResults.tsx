import { FREE_HISTORY_DAY_COUNT } from '@ride/core/entitlements/getEntitlement';
import { clearImportsRoute, type ImportStatus } from '@ride/core/imports/importRoutes';
import { useQueryClient } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useAppNavigation } from '../../navigation/routes';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Figure, FigureRow } from '../../ui/Figure';
import { ScrollScreen } from '../../ui/screens';
import { Text } from '../../ui/Text';
import { OfflineBanner } from '../sync/OfflineBanner';
import { ImportResultSection } from './ImportResultSection';
import { IMPORT_QUERY_KEY } from './useImportStatus';

function getHeading({ imported, duplicate }: ImportStatus['outcomeCounts']): string {
  if (imported > 0) return 'Import complete';
  return duplicate > 0 ? 'Nothing new to import' : 'Nothing was imported';
}

export const ImportResults = observer(function ImportResults({ status }: { status: ImportStatus }) {
  const navigation = useAppNavigation();
  const { apiClient, syncStore } = useAccountServices();
  const { formatter, hasPremium } = useRider();
  const queryClient = useQueryClient();
  const { imported, duplicate, skipped } = status.outcomeCounts;
  const clearResults = useAction({
    errorTitle: 'Couldn’t clear this list',
    async run() {
      await apiClient.request(clearImportsRoute, {});
      await queryClient.resetQueries({ queryKey: [IMPORT_QUERY_KEY] });
    },
  });
  const importedFootnote = hasPremium
    ? 'Imported rides have no gaits.'
    : `Imported rides have no gaits. Those over ${FREE_HISTORY_DAY_COUNT} days old are stored, and show with Premium.`;

  function closeResults() {
    if (syncStore.isOnline) clearResults.mutate();
    navigation.goBack();
  }

  return (
    <ScrollScreen
      footer={
        <>
          <Button label="Done" onPress={closeResults} />
          <Button
            label={imported > 0 ? 'Import more' : 'Try other files'}
            variant="plain"
            isLoading={clearResults.isPending}
            isDisabled={!syncStore.isOnline}
            onPress={clearResults.mutate}
          />
        </>
      }
    >
      <OfflineBanner message="You’re offline. Connect to import more." />
      <Card variant="hero">
        <Text variant="title" color="onHero" role="heading">
          {getHeading(status.outcomeCounts)}
        </Text>
        <FigureRow>
          <Figure isOnHero label="Imported" value={formatter.formatNumber(imported)} />
          <Figure isOnHero label="Already here" value={formatter.formatNumber(duplicate)} />
          <Figure isOnHero label="Skipped" value={formatter.formatNumber(skipped)} />
        </FigureRow>
      </Card>
      <ImportResultSection outcome="skipped" title="Skipped" fileCount={skipped} />
      <ImportResultSection
        outcome="imported"
        title="Imported"
        fileCount={imported}
        footnote={importedFootnote}
      />
      <ImportResultSection outcome="duplicate" title="Already here" fileCount={duplicate} />
    </ScrollScreen>
  );
});
