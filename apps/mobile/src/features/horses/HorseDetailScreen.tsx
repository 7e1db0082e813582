import { useIsFocused } from '@react-navigation/native';
import type { LockableHorse } from '@ride/client/horses/activeHorse';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { IconBadge } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { HorseshoeGlyph } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { useBottomPadding } from '../../ui/screens';
import { spacing } from '../../ui/tokens';
import { CareCard } from '../care/CareCard';
import { SessionList } from '../sessions/SessionList';
import { SharingCard } from '../sharing/SharingCard';
import { LoadCard } from '../stats/LoadCard';
import { useTrainingSummary } from '../stats/useTrainingSummary';
import { HorseGate } from './HorseGate';
import { HorseHero } from './HorseHero';
import { HorseStatusBanner } from './HorseStatusBanner';
import { LevelCard } from './LevelCard';
import { useHorseNavigationBar } from './useHorseNavigationBar';

/** Past this scroll offset the horse's name would run under the navigation bar. */
const OPAQUE_BAR_OFFSET = 80;

function HorseCards({ horse }: { horse: LockableHorse }) {
  const navigation = useAppNavigation();
  const scope = { type: 'horse', horseId: horse.id } as const;
  return (
    <>
      <HorseHero horse={horse} />
      <HorseStatusBanner horse={horse} />
      <LevelCard horseId={horse.id} />
      <CareCard horse={horse} />
      <QueryView query={useTrainingSummary(scope)} loadingHeights={[280]}>
        {(summary) => <LoadCard summary={summary} />}
      </QueryView>
      <Card variant="list">
        <ListRow
          title="Bests and recaps"
          leading={<IconBadge icon={ChartBarIcon} />}
          onPress={() => navigation.navigate('Stats', { scope })}
        />
      </Card>
      <SharingCard horse={horse} isReadOnly={horse.isLocked || horse.isArchived} />
    </>
  );
}

function HorseDetail({ horse }: { horse: LockableHorse }) {
  const [isOverHero, setIsOverHero] = useState(true);
  const paddingBottom = useBottomPadding();
  const isFocused = useIsFocused();
  useHorseNavigationBar(horse, isOverHero);
  return (
    <>
      {isFocused && isOverHero && <StatusBar barStyle="light-content" />}
      <SessionList
        scope={{ type: 'horse', horseId: horse.id }}
        header={<HorseCards horse={horse} />}
        empty={
          <Card variant="list">
            <ListRow
              title="No rides yet"
              subtitle={`Every ride on ${horse.name} will appear here.`}
              leading={<IconBadge icon={HorseshoeGlyph} />}
            />
          </Card>
        }
        onScroll={({ nativeEvent }) => setIsOverHero(nativeEvent.contentOffset.y < OPAQUE_BAR_OFFSET)}
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
      />
    </>
  );
}

export function HorseDetailScreen({ route }: ScreenProps<'HorseDetail'>) {
  return <HorseGate horseId={route.params.horseId}>{(horse) => <HorseDetail horse={horse} />}</HorseGate>;
}
