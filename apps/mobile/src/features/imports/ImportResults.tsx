import { formatCount } from '@ride/core/formatting/text';
import { clearImportsRoute, type ImportStatus } from '@ride/core/imports/importRoutes';
import { useQueryClient } from '@tanstack/react-query';
import { useAppNavigation } from '../../navigation/routes';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Figure, FigureRow } from '../../ui/Figure';
import { ScrollScreen } from '../../ui/screens';
import { Text } from '../../ui/Text';
import { ImportResultSection } from './ImportResultSection';
import { IMPORT_QUERY_KEY } from './useImportStatus';

export function ImportResults({ status }: { status: ImportStatus }) {
  const navigation = useAppNavigation();
  const { apiClient } = useAccountServices();
  const { formatter, hasPremium } = useRider();
  const queryClient = useQueryClient();
  const { imported, duplicate, skipped } = status.outcomeCounts;
  const clearResults = useAction({
    errorTitle: 'Couldn’t clear this list',
    async run(nextStep: 'leave' | 'importMore') {
      await apiClient.request(clearImportsRoute, {});
      if (nextStep === 'leave') navigation.goBack();
      await queryClient.resetQueries({ queryKey: [IMPORT_QUERY_KEY] });
    },
  });
  const importedFootnote = hasPremium
    ? 'Imported rides have no gaits.'
    : 'Imported rides have no gaits. Those over 30 days old are stored, and show with Premium.';

  return (
    <ScrollScreen
      footer={
        <>
          <Button
            label="Done"
            isDisabled={clearResults.isPending}
            onPress={() => clearResults.mutate('leave')}
          />
          <Button
            label="Import more"
            variant="plain"
            isDisabled={clearResults.isPending}
            onPress={() => clearResults.mutate('importMore')}
          />
        </>
      }
    >
      <Card variant="hero">
        <Text variant="title" color="onHero" role="heading">
          {imported > 0 ? `${formatCount(imported, 'session')} imported` : 'Nothing new to import'}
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
}
