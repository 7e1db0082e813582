import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { Card } from '../../ui/Card';
import type { IconSource } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/screens';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useOpenLegalPage } from '../accounts/useOpenLegalPage';
import { PremiumCard, ProfileCard } from './AccountCards';
import { PreferenceSections } from './PreferenceSections';
import { SettingIcon } from './SettingIcon';
import { SignInSection } from './SignInSection';
import { SignOutSection } from './SignOutSection';

function LinkRow({ icon, title, onPress }: { icon: IconSource; title: string; onPress: () => void }) {
  return <ListRow leading={<SettingIcon icon={icon} />} title={title} onPress={onPress} />;
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { appVersion } = useDependencies();
  const openLegalPage = useOpenLegalPage();
  return (
    <ScrollScreen>
      <ProfileCard />
      <PremiumCard />
      <PreferenceSections />
      <Section title="People">
        <Card variant="list">
          <LinkRow icon={UsersIcon} title="Sharing" onPress={() => navigation.navigate('Sharing', {})} />
          <LinkRow
            icon={ProhibitIcon}
            title="Blocked riders"
            onPress={() => navigation.navigate('BlockedRiders')}
          />
        </Card>
      </Section>
      <Section title="Your data">
        <Card variant="list">
          <LinkRow
            icon={DownloadSimpleIcon}
            title="Import rides"
            onPress={() => navigation.navigate('Import')}
          />
          <LinkRow icon={ExportIcon} title="Export your data" onPress={() => navigation.navigate('Export')} />
        </Card>
      </Section>
      <SignInSection />
      <Section title="About">
        <Card variant="list">
          <LinkRow icon={FileTextIcon} title="Terms of use" onPress={() => openLegalPage('terms')} />
          <LinkRow icon={ShieldCheckIcon} title="Privacy policy" onPress={() => openLegalPage('privacy')} />
          <LinkRow icon={ScrollIcon} title="Licences" onPress={() => navigation.navigate('Licences')} />
        </Card>
      </Section>
      <SignOutSection />
      <Text variant="caption" color="textSecondary" align="center">
        Horse Riding Tracker {appVersion}
      </Text>
    </ScrollScreen>
  );
}
