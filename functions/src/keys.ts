import type {Dependencies} from './dependencies';

const MIN_KEY_LENGTH = 32;

function parseKey(secretName: string, text: string): string {
  const key = text.trim();
  if (key.length < MIN_KEY_LENGTH) {
    throw new Error(
      `${secretName} holds a key of ${key.length} characters; the minimum is ${MIN_KEY_LENGTH}.`,
    );
  }
  return key;
}

export function parseKeys(secrets: {
  SIGN_IN_CODE_KEY: string;
  SEAL_KEYS: string;
}): Pick<Dependencies, 'signInCodeKey' | 'sealKeys'> {
  const [signingKey = '', ...olderKeys] = secrets.SEAL_KEYS.split(',').map(
    key => parseKey('SEAL_KEYS', key),
  );
  return {
    signInCodeKey: parseKey('SIGN_IN_CODE_KEY', secrets.SIGN_IN_CODE_KEY),
    sealKeys: [signingKey, ...olderKeys],
  };
}
