import type {CallableRequest} from '@ledger/api';
import type {MailMessage} from '../mail/Mailer';
import {CODE_LIFETIME_MINUTES} from './signInCodes';

export function composeSignInMail(
  {email, language}: CallableRequest<'requestSignInCode'>,
  code: string,
): MailMessage {
  const {subject, paragraphs} = {
    en: {
      subject: `${code} is your Tallypot code`,
      paragraphs: [
        `Your Tallypot code is ${code}.`,
        `Type it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once. Don't share it with anyone.`,
        "If you didn't ask for a code, you can ignore this message.",
      ],
    },
    es: {
      subject: `${code} es tu código de Tallypot`,
      paragraphs: [
        `Tu código de Tallypot es ${code}.`,
        `Escríbelo en la aplicación antes de ${CODE_LIFETIME_MINUTES} minutos. Solo sirve una vez. No lo compartas con nadie.`,
        'Si no has pedido un código, puedes ignorar este mensaje.',
      ],
    },
  }[language];
  return {to: email, subject, text: paragraphs.join('\n\n')};
}
