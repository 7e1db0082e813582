import { ApiError } from '@ride/core/api/ApiError';
import { createTransport } from 'nodemailer';
import { z } from 'zod';

// Shorter than the phone's request timeout, so that an outage reaches the rider as its own error.
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  /** Rejects with the ApiError `email_rejected` or `mail_unavailable`. */
  sendMail(mail: Mail): Promise<void>;
}

const smtpErrorSchema = z
  .object({
    code: z.string().optional(),
    command: z.string().optional(),
    responseCode: z.number().optional(),
  })
  .catch({});

/** The SMTP response is left out of the message, because it can quote the recipient. */
function toApiError(error: unknown): ApiError {
  const { code = 'unknown', command, responseCode = 0 } = smtpErrorSchema.parse(error);
  return command === 'RCPT TO' && responseCode >= 500
    ? new ApiError(
        422,
        'email_rejected',
        `the SMTP server rejected the recipient with status ${responseCode}`,
      )
    : new ApiError(
        503,
        'mail_unavailable',
        `SMTP delivery failed with code ${code} and status ${responseCode}`,
      );
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, ...content }) {
      try {
        await transport.sendMail({ ...content, from, to: { name: '', address: to } });
      } catch (error) {
        throw toApiError(error);
      }
    },
  };
}
