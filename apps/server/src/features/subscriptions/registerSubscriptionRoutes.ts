import {
  appStoreNotificationRoute,
  submitTransactionRoute,
} from '@ride/core/entitlements/subscriptionRoutes';
import type { App } from '../../http/App';
import type { ServerDependencies } from '../../ServerDependencies';
import { getAccount } from '../accounts/accountService';
import { storeTransaction } from './subscriptionService';

export function registerSubscriptionRoutes(app: App, dependencies: ServerDependencies): void {
  const { database, appStoreVerifier } = dependencies;

  app.route({
    ...submitTransactionRoute,
    async handler({ userId, body }) {
      await storeTransaction(
        database,
        await appStoreVerifier.verifyTransaction(body.signedTransaction),
        userId,
      );
      return getAccount(dependencies, userId);
    },
  });

  app.route({
    ...appStoreNotificationRoute,
    async handler({ body }) {
      const transaction = await appStoreVerifier.verifyNotification(body.signedPayload);
      if (transaction) await storeTransaction(database, transaction, null);
      return {};
    },
  });
}
