import type { ImportStatus } from '@ride/core/imports/importRoutes';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScrollScreen } from '../../ui/screens';
import { Text } from '../../ui/Text';
import { OfflineBanner } from '../sync/OfflineBanner';
import { TransferIntro } from './TransferIntro';
import type { UploadState } from './useUploadImports';

interface ImportProgressProps {
  title: string;
  detail: string;
  fraction: number;
  note: string;
}

function ImportProgress({ title, detail, fraction, note }: ImportProgressProps) {
  return (
    <ScrollScreen>
      <OfflineBanner message="You’re offline. Files that were already uploaded are still being imported." />
      <TransferIntro icon={DownloadSimpleIcon} title="Bringing in your rides" message={note} />
      <Card>
        <Row justify="space-between" gap="sm" wrap>
          <Text variant="headline">{title}</Text>
          <Text variant="label" color="textSecondary" isTabular>{`${Math.floor(fraction * 100)}%`}</Text>
        </Row>
        <ProgressBar label={title} fraction={fraction} />
        <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {detail}
        </Text>
      </Card>
    </ScrollScreen>
  );
}

export function UploadProgress({ fileName, fraction }: UploadState) {
  return (
    <ImportProgress
      title="Uploading"
      detail={fileName}
      fraction={fraction}
      note="Keep the app open until the upload has finished."
    />
  );
}

export function ServerProgress({ status: { fileCount, outcomeCounts } }: { status: ImportStatus }) {
  const { formatter } = useRider();
  const processedCount = outcomeCounts.imported + outcomeCounts.duplicate + outcomeCounts.skipped;
  const countText = `${formatter.formatNumber(processedCount)} of ${formatter.formatNumber(fileCount)} files`;
  return (
    <ImportProgress
      title="Importing"
      detail={fileCount > 1 ? countText : 'Opening your file'}
      fraction={processedCount / fileCount}
      note="You can leave this screen or close the app. The import carries on, and the result will be here."
    />
  );
}
