import { updatePreferences, type Preferences } from '@ride/client/preferences/preferences';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/fields';
import { SwitchRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useSignedInAccount } from '../accounts/accountContexts';
import { AppleHealthRow } from '../health/AppleHealthRow';
import { SettingIcon } from './SettingIcon';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferenceSections() {
  const { database } = useAccountServices();
  const { account, preferences, formatter } = useRider();
  const signedInAccount = useSignedInAccount();
  const saveRidePrivacy = useAction({
    errorTitle: 'Couldn’t save that setting',
    run: (isPrivate: boolean) => signedInAccount.setRidePrivacy(isPrivate),
  });
  const { mutate: saveChanges } = useAction({
    errorTitle: 'Couldn’t save that setting',
    run: (changes: Partial<Preferences>) => updatePreferences(database, changes),
  });

  return (
    <>
      <Section title="Display">
        <Card>
          <Field label="Units">
            <SegmentedControl
              label="Units"
              options={UNIT_OPTIONS}
              value={formatter.unitSystem}
              onChange={(unitSystem) => saveChanges({ unitSystem })}
            />
          </Field>
          <Field label="Appearance">
            <SegmentedControl
              label="Appearance"
              options={APPEARANCE_OPTIONS}
              value={preferences.appearance}
              onChange={(appearance) => saveChanges({ appearance })}
            />
          </Field>
        </Card>
      </Section>
      <Section title="Riding">
        <Card variant="list">
          <SwitchRow
            leading={<SettingIcon icon={LockSimpleIcon} />}
            title="Private rides"
            subtitle="Hide new rides from friends"
            isOn={saveRidePrivacy.isPending ? saveRidePrivacy.variables : account.areNewRidesPrivate}
            onChange={saveRidePrivacy.mutate}
          />
          <SwitchRow
            leading={<SettingIcon icon={MapTrifoldIcon} />}
            title="Detailed map"
            subtitle="Roads and paths when online"
            isOn={preferences.isDetailedMapEnabled}
            onChange={(isDetailedMapEnabled) => saveChanges({ isDetailedMapEnabled })}
          />
          <SwitchRow
            leading={<SettingIcon icon={SpeakerHighIcon} />}
            title="Spoken cues"
            subtitle="Read plan steps aloud"
            isOn={preferences.areSpokenCuesEnabled}
            onChange={(areSpokenCuesEnabled) => saveChanges({ areSpokenCuesEnabled })}
          />
          <AppleHealthRow />
        </Card>
      </Section>
    </>
  );
}
