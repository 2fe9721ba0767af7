import type {Mailer} from './Mailer';

// Nodemailer's defaults are minutes long, and a user is waiting for the reply.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  return {
    async sendMail({to, subject, text}) {
      // Imported on use, so that the other functions start without it.
      const {createTransport} = await import('nodemailer');
      const transport = createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      // An address object is never parsed as a list of recipients.
      await transport.sendMail({
        from,
        to: {name: '', address: to},
        subject,
        text,
      });
    },
  };
}
