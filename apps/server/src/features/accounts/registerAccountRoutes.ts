import {
  deleteAccountRoute,
  linkAppleRoute,
  refreshAccountRoute,
  setPasswordRoute,
  setRidePrivacyRoute,
  updateProfileRoute,
} from '@ride/core/accounts/accountRoutes';
import type { App } from '../../http/App';
import type { ServerDependencies } from '../../ServerDependencies';
import { getAccount } from './accountService';
import { linkApple } from './appleSignIn';
import { deleteAccount } from './deleteAccount';
import { registerLegalPageRoutes } from './legal/registerLegalPageRoutes';
import { setPassword } from './passwordSignIn';
import { setRidePrivacy, updateProfile, updateTimeZone } from './profileService';
import { registerAuthRoutes } from './registerAuthRoutes';

export function registerAccountRoutes(app: App, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  registerAuthRoutes(app, dependencies);
  registerLegalPageRoutes(app, dependencies.operator);

  app.route({
    ...refreshAccountRoute,
    async handler({ userId, body }) {
      await updateTimeZone(database, userId, body.timeZone);
      return getAccount(dependencies, userId);
    },
  });

  app.route({
    ...updateProfileRoute,
    async handler({ userId, body }) {
      await updateProfile(database, userId, body);
      return getAccount(dependencies, userId);
    },
  });

  app.route({
    ...setRidePrivacyRoute,
    async handler({ userId, body }) {
      await setRidePrivacy(database, userId, body.areNewRidesPrivate);
      return getAccount(dependencies, userId);
    },
  });

  app.route({
    ...setPasswordRoute,
    async handler({ userId, body }) {
      await setPassword(database, userId, body);
      return getAccount(dependencies, userId);
    },
  });

  app.route({
    ...linkAppleRoute,
    async handler({ userId, body }) {
      await linkApple(dependencies, userId, body);
      return getAccount(dependencies, userId);
    },
  });

  app.route({
    ...deleteAccountRoute,
    async handler({ userId }) {
      await deleteAccount(dependencies, userId);
      return {};
    },
  });
}
