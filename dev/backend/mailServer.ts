import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from './ports';
import { waitUntil } from './waitUntil';

export interface Mail {
  recipients: string[];
  subject: string;
  text: string;
  /** The six-digit code, when the mail holds one. */
  code: string | undefined;
}

export interface MailServer {
  url: string;
  /** Every mail received, oldest first. */
  mails: Mail[];
  /** Waits for a code to `email` that no earlier call has returned. */
  waitForCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

/** An SMTP server on a free loopback port that keeps what it receives. */
export async function startMailServer(
  onMail?: (mail: Mail) => void,
): Promise<MailServer> {
  const mails: Mail[] = [];
  const readMails = new Set<Mail>();

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(to => to.address);
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = /\b\d{6}\b/.exec(text)?.[0];
        const mail = { recipients, subject, text, code };
        mails.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  // A sender that is killed resets its connection, which is not a failure here.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  function takeCode(email: string): string | undefined {
    const mail = mails.find(
      candidate =>
        candidate.code &&
        candidate.recipients.includes(email) &&
        !readMails.has(candidate),
    );
    if (mail) {
      readMails.add(mail);
    }
    return mail?.code;
  }

  return {
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    mails,
    waitForCode: email =>
      waitUntil(`a code mailed to ${email}`, () => takeCode(email)),
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
