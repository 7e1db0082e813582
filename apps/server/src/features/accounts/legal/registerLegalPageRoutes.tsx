import type { App } from '../../../http/App';
import { PAGE_ROUTE_OPTIONS } from '../../../pages/registerPageAssetRoutes';
import { sendPage } from '../../../pages/sendPage';
import { LegalBody, type Operator } from './LegalDocument';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

export function registerLegalPageRoutes(app: App, operator: Operator): void {
  for (const [url, document] of Object.entries({ '/terms': TERMS_OF_USE, '/privacy': PRIVACY_POLICY })) {
    app.get(url, PAGE_ROUTE_OPTIONS, (_request, reply) =>
      sendPage(reply, { title: document.title, body: <LegalBody document={document} operator={operator} /> }),
    );
  }
}
