import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScrollScreen } from '../../ui/screens';
import { Text } from '../../ui/Text';
import { OfflineBanner } from '../sync/OfflineBanner';
import { TransferIntro } from './TransferIntro';

interface ImportProgressProps {
  title: string;
  detail: string;
  fraction: number;
  note: string;
}

export function ImportProgress({ title, detail, fraction, note }: ImportProgressProps) {
  return (
    <ScrollScreen>
      <OfflineBanner message="You’re offline. Files that were already uploaded are still being imported." />
      <TransferIntro icon={DownloadSimpleIcon} title="Bringing in your rides" message={note} />
      <Card>
        <Row justify="space-between" gap="sm">
          <Text variant="headline">{title}</Text>
          <Text variant="label" color="textSecondary" isTabular>{`${Math.floor(fraction * 100)}%`}</Text>
        </Row>
        <ProgressBar label={title} fraction={fraction} />
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {detail}
        </Text>
      </Card>
    </ScrollScreen>
  );
}
