import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** An SMTP server on a loopback port that keeps its mail in memory and forwards none. */
export class SmtpSink {
  /** Oldest first. */
  readonly mails: ReceivedMail[] = [];
  /** While set, every recipient is refused with this SMTP status: 451 for an outage, 550 for an unknown mailbox. */
  failureStatus: number | null = null;

  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) =>
      done(
        this.failureStatus ? Object.assign(new Error('refused'), { responseCode: this.failureStatus }) : null,
      ),
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        this.mails.push(
          ...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, html: html || '' })),
        );
        done();
      }, done);
    },
  });

  /** Returns the sink's URL. */
  async listen(): Promise<string> {
    this.server.on('error', (error) => console.error(`SMTP sink connection failed: ${error.message}`));
    const listener = this.server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${z.object({ port: z.number() }).parse(listener.address()).port}`;
  }

  /** The sign-in code in the latest mail to `email`. */
  getLatestCode(email: string): string {
    const code = this.mails.findLast(({ to }) => to === email)?.subject.match(/\d+/)?.[0];
    if (code === undefined) throw new Error(`no mail with a code was sent to ${email}`);
    return code;
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }
}
