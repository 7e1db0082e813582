import {
  MAX_ACTIVITY_FILE_MEGABYTES,
  MAX_ARCHIVE_FILE_COUNT,
  MAX_ARCHIVE_MEGABYTES,
} from '@ride/core/imports/importLimits';
import { observer } from 'mobx-react-lite';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { FolderOpenIcon } from 'phosphor-react-native/src/icons/FolderOpen';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { WatchIcon } from 'phosphor-react-native/src/icons/Watch';
import { useAccountServices } from '../../state/AccountServices';
import { useRider } from '../../state/RiderContext';
import { IconBadge } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/screens';
import { Section } from '../../ui/Section';
import { HorseChips } from '../sessions/forms/RideChips';
import { OfflineBanner } from '../sync/OfflineBanner';
import { TransferIntro } from './TransferIntro';
import type { ImportChoices } from './useUploadImports';

const SOURCES = [
  { icon: DeviceMobileIcon, title: 'Equilab', subtitle: 'Export a ride as GPX and save it to Files.' },
  {
    icon: WatchIcon,
    title: 'Strava or Garmin',
    subtitle: 'Export one activity, or request your account’s archive on their website.',
  },
  {
    icon: HeartIcon,
    title: 'Apple Health',
    subtitle: 'Tap your picture, then Export All Health Data. We keep only the workouts with a route.',
  },
];

interface ImportSetupProps {
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
  isBusy: boolean;
  onChooseFiles: (choices: ImportChoices) => void;
}

export const ImportSetup = observer(function ImportSetup({
  choices,
  onChange,
  isBusy,
  onChooseFiles,
}: ImportSetupProps) {
  const { syncStore } = useAccountServices();
  const { formatter } = useRider();
  const limits = `Up to ${MAX_ACTIVITY_FILE_MEGABYTES} MB a file, or ${MAX_ARCHIVE_MEGABYTES} MB and ${formatter.formatNumber(MAX_ARCHIVE_FILE_COUNT)} files a ZIP.`;

  return (
    <ScrollScreen
      footer={
        <Button
          label="Choose files"
          icon={FolderOpenIcon}
          isLoading={isBusy}
          isDisabled={!syncStore.isOnline}
          onPress={() => onChooseFiles(choices)}
        />
      }
    >
      <OfflineBanner message="You’re offline. Connect to import." />
      <TransferIntro
        icon={DownloadSimpleIcon}
        title="Bring your rides along"
        message="Choose GPX, TCX or FIT files, or a whole ZIP. Anything that’s already here is left out."
      />
      <HorseChips
        horseId={choices.horseId ?? null}
        onChange={(horseId) => onChange({ ...choices, horseId: horseId ?? undefined })}
      />
      <Card variant="list">
        <SwitchRow
          title="These are all horse rides"
          subtitle="Turn on if you recorded rides as walks, runs or cycling. Otherwise those become your own workouts."
          isOn={choices.kindRule === 'always_ride'}
          onChange={(isOn) => onChange({ ...choices, kindRule: isOn ? 'always_ride' : 'from_file' })}
        />
      </Card>
      <Section
        title="Getting your files"
        footnote={`${limits} Files hold no horse movement, so imported rides have no gaits.`}
      >
        <Card variant="list">
          {SOURCES.map(({ icon, ...text }) => (
            <ListRow key={text.title} leading={<IconBadge icon={icon} />} {...text} />
          ))}
        </Card>
      </Section>
    </ScrollScreen>
  );
});
