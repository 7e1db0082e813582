import { credentialsSchema } from '@ride/core/accounts/account';
import { callDevRoute } from './callDevRoute';
import { PanelButton, PanelSection, PanelToggle, type PanelProps } from './controls';
import { MailInbox } from './MailInbox';

const DEMO_ROLE_LABELS = {
  owner: 'Sign in as the demo rider',
  coRider: 'Sign in as the co-rider',
  trainer: 'Sign in as the trainer',
};

export function AccountSection({ device }: PanelProps) {
  /** Puts the route's credentials into the keychain, and restarts the app. */
  async function signInThroughRoute(path: string, body?: object) {
    await device.tokenStorage.save(credentialsSchema.parse(await callDevRoute(device, 'POST', path, body)));
    location.reload();
  }

  return (
    <PanelSection title="Account">
      <div>
        {Object.entries(DEMO_ROLE_LABELS).map(([role, label]) => (
          <PanelButton
            key={role}
            label={label}
            onPress={() => signInThroughRoute('demo-accounts', { role })}
          />
        ))}
        <PanelButton label="Sign in as a new rider" onPress={() => signInThroughRoute('accounts')} />
      </div>
      <p>The first demo sign-in generates six months of rides, which takes about a minute.</p>
      <label>
        Apple Account
        <input
          type="email"
          defaultValue={device.appleSignIn.email}
          onChange={(event) => (device.appleSignIn.email = event.target.value)}
        />
      </label>
      <PanelToggle
        label="Cancel Apple’s sheet"
        onChange={(isOn) => (device.appleSignIn.isCancelling = isOn)}
      />
      <PanelToggle
        label="Keychain locked"
        isInitiallyOn={device.tokenStorage.isLocked()}
        onChange={(isOn) => device.tokenStorage.setLocked(isOn)}
      />
      <PanelToggle
        label="Mail outage"
        onChange={(isOn) => void callDevRoute(device, 'PUT', 'smtp', { isAvailable: !isOn })}
      />
      <MailInbox device={device} />
    </PanelSection>
  );
}
