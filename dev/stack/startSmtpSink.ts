import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './settings';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface SmtpSink {
  port: number;
  mails: ReceivedMail[];
  stop(): Promise<void>;
}

/** An SMTP server that keeps every mail and delivers none. */
export async function startSmtpSink(
  onMail?: (mail: ReceivedMail) => void,
): Promise<SmtpSink> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, acknowledge) {
      const {
        to,
        subject = '',
        text = '',
      } = await PostalMime.parse((await buffer(stream)).toString());
      const mail = { to: to?.[0]?.address ?? '', subject, text };
      mails.push(mail);
      onMail?.(mail);
      acknowledge();
    },
  });
  smtpServer.on('error', error => console.error(`SMTP sink: ${error.message}`));
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    mails,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
