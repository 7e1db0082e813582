import { useIsFocused } from '@react-navigation/native';
import { LOCATION_SHARE_PAGE_PATH } from '@ride/core/api/locationShareRoutes';
import { observer } from 'mobx-react-lite';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CellSignalSlashIcon } from 'phosphor-react-native/src/icons/CellSignalSlash';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { IconBadge } from '../../ui/badges';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Landscape } from '../../ui/Landscape';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/screens';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/tokens';
import { useRecordingStore } from '../recording/RecordingContext';
import { useLocationShareStore } from './LocationShareProvider';
import { PUBLISH_INTERVAL_SEC } from './LocationShareStore';

const FACTS = [
  {
    icon: MapPinIcon,
    title: 'Your route and last position',
    subtitle: 'With a notice if you stop or lose signal.',
  },
  { icon: UsersIcon, title: 'Anyone with the link', subtitle: 'They need no app or account.' },
  { icon: EyeSlashIcon, title: 'Gone when you finish', subtitle: 'Or when you stop it, or after 24 hours.' },
];

const DELIVERY_BANNERS = {
  delivered: {
    tone: 'primary',
    icon: BroadcastIcon,
    title: 'Your link is live',
    message: `It updates every ${PUBLISH_INTERVAL_SEC} seconds.`,
  },
  pending: {
    icon: CellSignalSlashIcon,
    title: 'Your link is not active yet',
    message: 'It starts working as soon as your phone has a connection.',
  },
  interrupted: {
    icon: CellSignalSlashIcon,
    title: 'Not updating right now',
    message: 'The link shows your last position until your phone can send a new one.',
  },
} as const;

const StatusBanner = observer(function StatusBanner() {
  const { shareId, delivery, isEndPending } = useLocationShareStore().state;
  const { isOnline } = useAccountServices().syncStore;
  if (shareId) return <Banner {...DELIVERY_BANNERS[delivery]} />;
  if (isOnline && !isEndPending) return null;
  const message = isEndPending
    ? 'Updates have stopped. Your last position disappears once your phone has a connection.'
    : 'You’re offline. You can send the link now, but it’s not active until your phone has a connection.';
  return <Banner icon={CellSignalSlashIcon} message={message} />;
});

export const LocationShareScreen = observer(function LocationShareScreen({
  navigation,
}: ScreenProps<'LocationShare'>) {
  const { links, apiBaseUrl } = useDependencies();
  const { setup, isActive } = useRecordingStore();
  const { publisher, state } = useLocationShareStore();
  const { shareId } = state;

  const sendLink = useAction({
    errorTitle: 'Couldn’t share your link',
    async run(sessionId: string) {
      const id = shareId ?? (await publisher.createShare(sessionId));
      await links.shareUrl(`${apiBaseUrl}${LOCATION_SHARE_PAGE_PATH}/${id}`, 'Follow where I am:');
    },
  });
  const stopSharing = useAction({
    errorTitle: 'Couldn’t stop sharing',
    run: (id: string) => publisher.stopShare(id),
  });

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isActive && isFocused) navigation.goBack();
  }, [isActive, isFocused, navigation]);

  if (!setup) return null;
  return (
    <ScrollScreen
      footer={
        <>
          <Button
            label={shareId ? 'Send it again' : 'Share a live link'}
            icon={ExportIcon}
            isLoading={sendLink.isPending}
            onPress={() => sendLink.mutate(setup.id)}
          />
          {shareId !== null && (
            <Button label="Stop sharing" variant="plainDanger" onPress={() => stopSharing.mutate(shareId)} />
          )}
        </>
      }
    >
      <StatusBanner />
      <Landscape style={styles.illustration} />
      <Text variant="heading" role="heading">
        Let someone follow along
      </Text>
      <Card variant="list">
        {FACTS.map(({ icon, ...text }) => (
          <ListRow key={text.title} leading={<IconBadge icon={icon} />} {...text} />
        ))}
      </Card>
      <Text variant="caption" color="textSecondary">
        A live link needs a phone signal and alerts nobody. It’s not an emergency service.
      </Text>
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  illustration: { width: '100%', aspectRatio: 1.8, borderRadius: radius.sheet },
});
