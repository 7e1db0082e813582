import { ApiClient } from '@ride/client/api/ApiClient';
import { appStoreNotificationRoute } from '@ride/core/entitlements/subscriptionRoutes';
import { z } from 'zod';
import { PURCHASE_OUTCOMES } from '../fakes/FakeEntitlements';
import { callDevRoute } from './callDevRoute';
import { PanelButton, PanelSection, PanelToggle, type PanelProps } from './controls';

const EVENT_LABELS = {
  renewal: 'Renew subscription',
  gracePeriod: 'Start grace period',
  expiry: 'Expire subscription',
  refund: 'Refund subscription',
};

export function AppStoreSection({ device }: PanelProps) {
  const { entitlements } = device;

  /** Delivers the notification to the server as Apple does, then lets the app check its entitlement. */
  async function sendNotification(event: string) {
    const accountId = (await device.tokenStorage.load())?.account.id;
    const body = appStoreNotificationRoute.schema.body.parse(
      await callDevRoute(device, 'POST', 'app-store/notifications', { accountId, event }),
    );
    await new ApiClient(device.apiBaseUrl, (url, init) => fetch(url, init)).request(
      appStoreNotificationRoute,
      { body },
    );
    device.appLifecycle.setInForeground(true);
  }

  return (
    <PanelSection title="App Store">
      <label>
        Next purchase
        <select
          onChange={(event) =>
            (entitlements.purchaseOutcome = z.enum(PURCHASE_OUTCOMES).parse(event.target.value))
          }
        >
          {PURCHASE_OUTCOMES.map((outcome) => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
      <PanelToggle label="Store unavailable" onChange={(isOn) => (entitlements.isStoreAvailable = !isOn)} />
      <div>
        <PanelButton label="Approve pending purchase" onPress={() => entitlements.approvePendingPurchase()} />
        {Object.entries(EVENT_LABELS).map(([event, label]) => (
          <PanelButton key={event} label={label} onPress={() => sendNotification(event)} />
        ))}
      </div>
    </PanelSection>
  );
}
