import { ApiClient, type SendRequest } from '@ride/client/api/ApiClient';
import { appleCredentialSchema, type AppleCredential } from '@ride/core/accounts/accountFields';
import { AppleLogoIcon } from 'phosphor-react-native/src/icons/AppleLogo';
import { z } from 'zod';
import type { AppleSignIn } from '../../src/platform/AppleSignIn';
import { Button } from '../../src/ui/Button';

const authorizeRoute = {
  method: 'POST',
  url: '/dev/apple-id/authorizations',
  schema: { summary: '', body: z.object({ email: z.string() }), response: { 200: appleCredentialSchema } },
} as const;

const FilledAppleLogo = (props: { size?: number | string; color?: string }) => (
  <AppleLogoIcon {...props} weight="fill" />
);

/** Gets its credentials from the dev server's fake of Apple's identity service. */
export class FakeAppleSignIn implements AppleSignIn {
  /** The Apple account on this phone. */
  email = 'alex.morgan@icloud.example';
  isCancelling = false;
  private readonly apiClient: ApiClient;

  constructor(apiBaseUrl: string, sendRequest: SendRequest) {
    this.apiClient = new ApiClient(apiBaseUrl, sendRequest);
  }

  readonly Button: AppleSignIn['Button'] = ({ onPress }) => (
    <Button label="Continue with Apple" variant="onHero" icon={FilledAppleLogo} onPress={onPress} />
  );

  async requestCredential(): Promise<AppleCredential | null> {
    return this.isCancelling ? null : this.apiClient.request(authorizeRoute, { body: { email: this.email } });
  }
}
