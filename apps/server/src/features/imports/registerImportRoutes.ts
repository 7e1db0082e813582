import type { App } from '../../http/App';
import type { ServerDependencies } from '../../ServerDependencies';

export const registerImportRoutes: (app: App, dependencies: ServerDependencies) => void = () => undefined;
