import {once} from 'node:events';
import {createReadStream} from 'node:fs';
import {createServer, type Server} from 'node:http';
import path from 'node:path';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {createEmitter} from '../createEmitter';
import {LOOPBACK_HOST, type Ports} from '../ports';
import {MAIL_ENDPOINT, type Mail} from './mail';

interface Inbox {
  onMail(listener: (mail: Mail) => void): void;
}

function createSmtpServer(onMail: (mail: Mail) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then(message => {
        onMail({
          to: session.envelope.rcptTo.map(({address}) => address),
          from: message.from?.text ?? '',
          subject: message.subject ?? '',
          text: message.text ?? '',
          receivedAt: Date.now(),
        });
        acknowledge();
      }, acknowledge);
    },
  });
}

function createPageServer(mailbox: Mail[]): Server {
  return createServer((request, response) => {
    const url = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    if (url.pathname === MAIL_ENDPOINT) {
      const address = url.searchParams.get('to');
      const matches = mailbox.filter(
        mail => address === null || mail.to.includes(address),
      );
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(matches));
    } else {
      response.setHeader('Content-Type', 'text/html');
      createReadStream(path.join(__dirname, 'inbox.html')).pipe(response);
    }
  });
}

/** Accepts mail on `ports.smtp` and serves it, from memory, on `ports.inbox`. */
export async function startInbox(ports: Ports): Promise<Inbox> {
  const arrivals = createEmitter<Mail>();
  const mailbox: Mail[] = [];
  const smtpServer = createSmtpServer(mail => {
    mailbox.unshift(mail);
    arrivals.emit(mail);
  });
  smtpServer.on('error', error => console.error(`Inbox: ${error.message}`));
  await once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening');
  await once(
    createPageServer(mailbox).listen(ports.inbox, LOOPBACK_HOST),
    'listening',
  );
  return {onMail: arrivals.subscribe};
}
