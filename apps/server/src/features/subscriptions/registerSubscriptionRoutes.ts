import type { App } from '../../http/App';
import type { ServerDependencies } from '../../ServerDependencies';

export const registerSubscriptionRoutes: (app: App, dependencies: ServerDependencies) => void = () =>
  undefined;
