import {getLoopbackUrl, type Ports} from '../ports';

export const MAIL_ENDPOINT = '/mail.json';

export interface Mail {
  /** The SMTP envelope's recipients. */
  to: string[];
  from: string;
  subject: string;
  text: string;
  /** Epoch milliseconds. */
  receivedAt: number;
}

export function findSignInCode(mail: Mail): string | undefined {
  return mail.text.match(/\b\d{6}\b/)?.[0];
}

/** Returns the mail sent to `address`, newest first. */
export async function fetchMail(
  ports: Ports,
  address: string,
): Promise<Mail[]> {
  const query = new URLSearchParams({to: address});
  const response = await fetch(
    `${getLoopbackUrl(ports.inbox)}${MAIL_ENDPOINT}?${query}`,
  );
  return response.json();
}

/** Returns the newest code sent to `address`. It arrives before `requestSignInCode` replies. */
export async function fetchSignInCode(
  ports: Ports,
  address: string,
): Promise<string> {
  const [newestMail] = await fetchMail(ports, address);
  const code = newestMail && findSignInCode(newestMail);
  if (!code) {
    throw new Error(`The inbox has no sign-in code for ${address}.`);
  }
  return code;
}
