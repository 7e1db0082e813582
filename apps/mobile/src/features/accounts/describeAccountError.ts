import { NetworkError } from '@ride/client/api/ApiClient';
import { ApiError } from '@ride/core/api/ApiError';
import { describeError } from '../../state/queries';

const MESSAGES_BY_ERROR_CODE: Record<string, string> = {
  invalid_code: 'That code isn’t right. Check the latest email and try again.',
  expired_code: 'That code no longer works. Ask for a new one.',
  invalid_password: 'That email and password don’t match. You can also sign in with an emailed code.',
  rate_limited: 'That’s a lot of tries. Please wait an hour and try again.',
  email_rejected: 'We couldn’t deliver mail to that address. Check it for typos.',
  mail_unavailable:
    'We can’t send email right now. Try again in a few minutes, or use your password or Apple.',
  apple_unavailable: 'We couldn’t reach Apple. Try again in a few minutes.',
  invalid_apple_credential: 'Apple couldn’t confirm that it’s you. Please try again.',
  apple_email_missing:
    'Apple didn’t share an email address. Continue with email, then link Apple in Settings.',
  apple_already_linked: 'That Apple Account already signs in to another rider’s account.',
  handle_taken: 'Another rider has that handle. Try a different one.',
};

/** The failure of a sign-in or an account change, in riders' words. */
export function describeAccountError(error: Error): string {
  if (error instanceof NetworkError) return describeError(error);
  const message = error instanceof ApiError ? MESSAGES_BY_ERROR_CODE[error.code] : undefined;
  return message ?? 'Something went wrong. Please try again.';
}
