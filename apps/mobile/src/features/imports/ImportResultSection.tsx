import { formatQuantity } from '@ride/core/formatting/Formatter';
import { joinDetails } from '@ride/core/formatting/text';
import {
  IMPORT_RESULT_PAGE_SIZE,
  listImportResultsRoute,
  type ImportOutcome,
  type ImportResult,
} from '@ride/core/imports/importRoutes';
import { SKIP_REASON_LABELS } from '@ride/core/imports/skipReason';
import { SESSION_KIND_LABELS } from '@ride/core/sessions/sessionLabels';
import { useInfiniteQuery } from '@tanstack/react-query';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useAppNavigation } from '../../navigation/routes';
import { useAccountServices } from '../../state/AccountServices';
import { useRider } from '../../state/RiderContext';
import { IconBadge } from '../../ui/badges';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SESSION_KIND_ICONS } from '../../ui/sessionKindIcons';
import { Skeleton } from '../../ui/states';
import { sizes } from '../../ui/tokens';
import { IMPORT_QUERY_KEY } from './useImportStatus';

const SKELETON_HEIGHTS = [72];

function ResultRow({ result, outcome }: { result: ImportResult; outcome: ImportOutcome }) {
  const navigation = useAppNavigation();
  const { formatter, today, historyStartDate } = useRider();
  const { fileName, skipReason, session } = result;
  if (skipReason) {
    const badge = <IconBadge icon={WarningIcon} tone="warning" />;
    return <ListRow leading={badge} title={fileName} subtitle={SKIP_REASON_LABELS[skipReason]} />;
  }
  if (!session) {
    const badge = <IconBadge icon={TrashIcon} tone="neutral" />;
    return <ListRow leading={badge} title={fileName} subtitle="You’ve since deleted this session." />;
  }
  const isLocked = historyStartDate !== null && session.localStartDate < historyStartDate;
  return (
    <ListRow
      leading={
        <IconBadge
          icon={SESSION_KIND_ICONS[session.kind]}
          tone={outcome === 'imported' ? 'primary' : 'neutral'}
        />
      }
      title={joinDetails([
        SESSION_KIND_LABELS[session.kind],
        formatter.formatRelativeDate(session.localStartDate, today),
      ])}
      subtitle={joinDetails([
        session.distanceM > 0 && formatQuantity(formatter.formatDistance(session.distanceM)),
        fileName,
        isLocked && 'Opens with Premium',
      ])}
      trailing={
        isLocked ? <Icon source={LockSimpleIcon} color="textSecondary" size={sizes.smallIcon} /> : undefined
      }
      onPress={() =>
        isLocked
          ? navigation.navigate('Premium')
          : navigation.navigate('SessionDetail', { sessionId: session.id })
      }
    />
  );
}

interface ImportResultSectionProps {
  outcome: ImportOutcome;
  title: string;
  fileCount: number;
  footnote?: string;
}

/** The files with one outcome, a page at a time. Renders nothing when there are none. */
export function ImportResultSection({ outcome, title, fileCount, footnote }: ImportResultSectionProps) {
  const { apiClient } = useAccountServices();
  const query = useInfiniteQuery({
    queryKey: [IMPORT_QUERY_KEY, 'results', outcome],
    queryFn: ({ pageParam }) =>
      apiClient.request(listImportResultsRoute, { querystring: { outcome, pageIndex: pageParam } }),
    initialPageParam: 0,
    getNextPageParam: (_page, pages) =>
      pages.length * IMPORT_RESULT_PAGE_SIZE < fileCount ? pages.length : null,
    enabled: fileCount > 0,
  });
  if (fileCount === 0) return null;
  const results = query.data?.pages.flatMap((page) => page.results);
  return (
    <Section title={title} footnote={footnote}>
      {query.isPending && <Skeleton heights={SKELETON_HEIGHTS} />}
      {results && (
        <Card variant="list">
          {results.map((result) => (
            <ResultRow key={result.id} result={result} outcome={outcome} />
          ))}
          {query.hasNextPage && (
            <Button
              label="Show more"
              accessibleLabel={`Show more: ${title}`}
              variant="plain"
              size="compact"
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </Card>
      )}
      {query.isError && (
        <Banner
          message="We couldn’t load this list."
          action={{ label: 'Try again', onPress: () => void query.refetch() }}
        />
      )}
    </Section>
  );
}
