import { credentialsSchema } from '@ride/core/accounts/account';
import { AppStoreSection } from './AppStoreSection';
import { callDevRoute } from './callDevRoute';
import { PanelButton, PanelSection, PanelToggle, type PanelProps } from './controls';
import { MailInbox } from './MailInbox';

export function AccountSection({ device }: PanelProps) {
  /** Puts the route's credentials into the keychain, and restarts the app. */
  async function signInThroughRoute(path: string, body?: object) {
    await device.tokenStorage.save(credentialsSchema.parse(await callDevRoute(device, 'POST', path, body)));
    location.reload();
  }

  return (
    <>
      <PanelSection title="Account">
        <div>
          <PanelButton label="Sign in as a new rider" onPress={() => signInThroughRoute('accounts')} />
        </div>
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
          label="Mail outage"
          onChange={(isOn) => void callDevRoute(device, 'PUT', 'smtp', { isAvailable: !isOn })}
        />
        <MailInbox device={device} />
      </PanelSection>
      <AppStoreSection device={device} />
    </>
  );
}
