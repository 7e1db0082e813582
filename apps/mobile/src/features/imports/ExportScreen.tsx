import { downloadFile } from '@ride/client/files/fileTransfers';
import { countUnsyncedSessions } from '@ride/client/sync/syncQueries';
import { formatCount } from '@ride/core/formatting/text';
import { EXPORT_PATH } from '@ride/core/imports/importRoutes';
import { observer } from 'mobx-react-lite';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { useDependencies } from '../../platform/AppDependencies';
import { useKeepAwake } from '../../platform/useKeepAwake';
import { useAccountServices } from '../../state/AccountServices';
import { useAction, useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { IconBadge } from '../../ui/badges';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/screens';
import { Section } from '../../ui/Section';
import { OfflineBanner } from '../sync/OfflineBanner';
import { TransferIntro } from './TransferIntro';

const CONTENTS = [
  { icon: PathIcon, title: 'Routes', subtitle: 'GPX files that other apps can open' },
  { icon: TableIcon, title: 'Spreadsheets', subtitle: 'Sessions, gaits, horses, care and plans' },
  { icon: ImageIcon, title: 'Photos', subtitle: 'The picture of each of your horses' },
];

export const ExportScreen = observer(function ExportScreen() {
  const { fileStorage, shareFile } = useDependencies();
  const { apiClient, syncStore } = useAccountServices();
  const { account, today } = useRider();
  const unsyncedCount = useDatabaseQuery(['unsyncedSessionCount'], countUnsyncedSessions).data ?? 0;
  const exportAccount = useAction({
    errorTitle: 'Couldn’t export your data',
    async run() {
      const file = { accountId: account.id, fileName: `horse-riding-tracker-${today}.zip` };
      await syncStore.syncNow();
      await fileStorage.deleteFile(file);
      await downloadFile({ apiClient, fileStorage }, { path: EXPORT_PATH, file });
      await shareFile(file).finally(() => fileStorage.deleteFile(file));
    },
  });
  // iOS suspends the app when the phone locks itself, which would abort the download.
  useKeepAwake(exportAccount.isPending);

  return (
    <ScrollScreen
      footer={
        <Button
          label={exportAccount.isPending ? 'Preparing your file…' : 'Export everything'}
          icon={ExportIcon}
          isLoading={exportAccount.isPending}
          isDisabled={!syncStore.isOnline}
          onPress={exportAccount.mutate}
        />
      }
    >
      <OfflineBanner message="You’re offline. Connect to export everything. You can still export a single route from its session." />
      {unsyncedCount > 0 && syncStore.isOnline && syncStore.hasFailed && (
        <Banner
          icon={CloudArrowUpIcon}
          message={`The file will leave out ${formatCount(unsyncedCount, 'session')} that this phone hasn’t uploaded yet.`}
        />
      )}
      <TransferIntro
        icon={ExportIcon}
        title="Your rides are yours"
        message="Take your whole history with you in one ZIP file, free, whenever you like."
      />
      <Section title="In the file" footnote="Routes show where you ride, so share the file with care.">
        <Card variant="list">
          {CONTENTS.map(({ icon, ...text }) => (
            <ListRow key={text.title} leading={<IconBadge icon={icon} />} {...text} />
          ))}
        </Card>
      </Section>
    </ScrollScreen>
  );
});
