import {fetchSignInCode} from '../inbox/mail';
import {getLoopbackUrl, type Ports} from '../ports';
import {
  createCallableClient,
  type CallableClient,
} from './createCallableClient';

export interface Session extends CallableClient {
  userId: string;
  idToken: string;
}

/** Calls `accounts:<method>` of the Auth REST API on the emulator. */
export async function callAuthApi<Reply>(
  ports: Ports,
  method: string,
  request: object,
  headers: Record<string, string> = {},
): Promise<Reply> {
  const response = await fetch(
    `${getLoopbackUrl(ports.auth)}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=emulator`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      body: JSON.stringify(request),
    },
  );
  if (!response.ok) {
    throw new Error(`accounts:${method} failed: ${await response.text()}`);
  }
  return response.json();
}

export async function openSession(
  ports: Ports,
  customToken: string,
): Promise<Session> {
  const {idToken} = await callAuthApi<{idToken: string}>(
    ports,
    'signInWithCustomToken',
    {token: customToken, returnSecureToken: true},
  );
  const {users} = await callAuthApi<{users: [{localId: string}]}>(
    ports,
    'lookup',
    {idToken},
  );
  return {
    userId: users[0].localId,
    idToken,
    ...createCallableClient(ports, idToken),
  };
}

/** Signs in as the app does, reading the code from the local inbox. */
export async function openSessionByMail(
  ports: Ports,
  email: string,
): Promise<Session> {
  const client = createCallableClient(ports);
  await client.call('requestSignInCode', {email});
  const code = await fetchSignInCode(ports, email);
  const {token} = await client.call('confirmSignInCode', {email, code});
  return openSession(ports, token);
}
