import type { App } from '../../http/App';
import type { ServerDependencies } from '../../ServerDependencies';

export const registerAccountRoutes: (app: App, dependencies: ServerDependencies) => void = () => undefined;
