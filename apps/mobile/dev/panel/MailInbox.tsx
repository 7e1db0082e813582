import { useEffect, useState } from 'react';
import { z } from 'zod';
import { callDevRoute } from './callDevRoute';
import type { PanelProps } from './controls';

const POLL_INTERVAL_MS = 1500;
const SHOWN_MAIL_COUNT = 3;

const mailsSchema = z.array(
  z.object({ to: z.string(), subject: z.string(), text: z.string(), html: z.string() }),
);

/** The latest mail in the dev server's SMTP sink. */
export function MailInbox({ device }: PanelProps) {
  const [mails, setMails] = useState<z.infer<typeof mailsSchema> | null>([]);

  useEffect(() => {
    const loadMails = () =>
      void callDevRoute(device, 'GET', 'mails').then(
        (body) => setMails(mailsSchema.parse(body)),
        () => setMails(null),
      );
    const interval = setInterval(loadMails, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [device]);

  if (mails === null) return <p>The server is not answering.</p>;
  if (mails.length === 0) return <p>No mail yet. Sign-in codes appear here.</p>;
  const items = mails.map(({ to, subject, text, html }, mailIndex) => (
    <li key={mailIndex}>
      <details>
        <summary>{`${subject} (to ${to})`}</summary>
        {html ? (
          <iframe title={subject} srcDoc={html} sandbox="" loading="lazy" width="100%" height={460} />
        ) : (
          text
        )}
      </details>
    </li>
  ));
  return <ul aria-label="Mail inbox">{items.slice(-SHOWN_MAIL_COUNT).reverse()}</ul>;
}
