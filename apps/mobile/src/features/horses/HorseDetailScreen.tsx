import type { LockableHorse } from '@ride/client/horses/activeHorse';
import { useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { IconBadge } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { HorseshoeGlyph } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { useBottomPadding } from '../../ui/screens';
import { spacing } from '../../ui/tokens';
import { SessionList } from '../sessions/SessionList';
import { HorseGate } from './HorseGate';
import { HorseHero } from './HorseHero';
import { HorseOverview, useHorseOverview } from './HorseOverview';
import { HorseStatusBanner } from './HorseStatusBanner';
import { useHorseNavigationBar } from './useHorseNavigationBar';
import { useVisibleHorses } from './useVisibleHorses';

/** Past this scroll offset the horse's name would run under the navigation bar. */
const OPAQUE_BAR_OFFSET = 80;

function HorseDetail({ horse, onScroll }: { horse: LockableHorse } & Pick<ScrollViewProps, 'onScroll'>) {
  const query = useHorseOverview(horse.id);
  const contentContainerStyle = { paddingHorizontal: spacing.screen, paddingBottom: useBottomPadding() };
  const header = (
    <>
      <HorseHero horse={horse} />
      <HorseStatusBanner horse={horse} />
      <QueryView query={query} loadingHeights={[76, 140, 320]}>
        {(overview) => <HorseOverview horse={horse} overview={overview} />}
      </QueryView>
    </>
  );

  // The session list would add a second error state.
  if (query.isLoadingError) {
    return (
      <ScrollView onScroll={onScroll} contentContainerStyle={contentContainerStyle}>
        <Column gap="md">{header}</Column>
      </ScrollView>
    );
  }
  return (
    <SessionList
      scope={{ type: 'horse', horseId: horse.id }}
      header={header}
      empty={
        <Card variant="list">
          <ListRow
            title="No rides yet"
            subtitle={`Every ride on ${horse.name} will appear here.`}
            leading={<IconBadge icon={HorseshoeGlyph} />}
          />
        </Card>
      }
      onScroll={onScroll}
      contentContainerStyle={contentContainerStyle}
    />
  );
}

export function HorseDetailScreen({ route }: ScreenProps<'HorseDetail'>) {
  const { horseId } = route.params;
  const visibleHorse = useVisibleHorses().data?.find(({ id }) => id === horseId);
  const [isScrolled, setIsScrolled] = useState(false);
  const isOverHero = visibleHorse !== undefined && !isScrolled;
  useHorseNavigationBar(visibleHorse, isOverHero);
  return (
    <HorseGate horseId={horseId}>
      {(horse) => (
        <HorseDetail
          horse={horse}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y >= OPAQUE_BAR_OFFSET)}
        />
      )}
    </HorseGate>
  );
}
