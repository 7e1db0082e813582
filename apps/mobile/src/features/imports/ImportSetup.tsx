import { MAX_ACTIVITY_FILE_MEGABYTES, MAX_ARCHIVE_MEGABYTES } from '@ride/core/imports/importLimits';
import { observer } from 'mobx-react-lite';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { FolderOpenIcon } from 'phosphor-react-native/src/icons/FolderOpen';
import { useState } from 'react';
import { useAccountServices } from '../../state/AccountServices';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/screens';
import { Section } from '../../ui/Section';
import { useRideableHorses } from '../horses/useRideableHorses';
import { HorseChips } from '../sessions/forms/RideChips';
import { OfflineBanner } from '../sync/OfflineBanner';
import { TransferIntro } from './TransferIntro';
import type { ImportChoices } from './useUploadImports';

const SOURCES = [
  { title: 'Equilab', subtitle: 'Export a ride as GPX and save it to Files.' },
  {
    title: 'Strava or Garmin',
    subtitle: 'Export one activity, or request your account’s archive on their website.',
  },
  { title: 'Apple Health', subtitle: 'Tap your picture, then Export All Health Data.' },
];

interface ImportSetupProps {
  isBusy: boolean;
  onChooseFiles: (choices: ImportChoices) => void;
}

export const ImportSetup = observer(function ImportSetup({ isBusy, onChooseFiles }: ImportSetupProps) {
  const { syncStore } = useAccountServices();
  const firstHorseId = useRideableHorses().data?.find((horse) => !horse.isLocked)?.id ?? null;
  const [choice, setChoice] = useState<{ horseId: string | null } | null>(null);
  const [isAlwaysRide, setIsAlwaysRide] = useState(false);
  const horseId = choice ? choice.horseId : firstHorseId;

  return (
    <ScrollScreen
      footer={
        <Button
          label="Choose files"
          icon={FolderOpenIcon}
          isLoading={isBusy}
          isDisabled={!syncStore.isOnline}
          onPress={() =>
            onChooseFiles({
              horseId: horseId ?? undefined,
              kindRule: isAlwaysRide ? 'always_ride' : 'from_file',
            })
          }
        />
      }
    >
      <OfflineBanner message="You’re offline. Connect to import." />
      <TransferIntro
        icon={DownloadSimpleIcon}
        title="Bring your rides along"
        message="Choose GPX, TCX or FIT files, or a whole ZIP. Anything that’s already here is left out."
      />
      <HorseChips horseId={horseId} onChange={(chosenId) => setChoice({ horseId: chosenId })} />
      <Card variant="list">
        <SwitchRow
          title="These are all horse rides"
          subtitle="Turn on if you recorded rides as walks, runs or cycling. Otherwise those become your own workouts."
          isOn={isAlwaysRide}
          onChange={setIsAlwaysRide}
        />
      </Card>
      <Section
        title="Getting your files"
        footnote={`Up to ${MAX_ACTIVITY_FILE_MEGABYTES} MB a file, or ${MAX_ARCHIVE_MEGABYTES} MB and 5,000 files a ZIP. Files hold no horse movement, so imported rides have no gaits.`}
      >
        <Card variant="list">
          {SOURCES.map((source) => (
            <ListRow key={source.title} {...source} />
          ))}
        </Card>
      </Section>
    </ScrollScreen>
  );
});
