import {LOOPBACK_HOST, PROJECT_ID, type Ports} from '../ports';

/** The emulated functions' secrets. They protect nothing. */
export const DEVELOPMENT_KEYS = {
  SIGN_IN_CODE_KEY: 'development-sign-in-code-key-not-a-secret',
  SEAL_KEYS:
    'development-current-seal-key-not-a-secret,development-previous-seal-key-not-a-secret',
};

export const DEVELOPMENT_PARAMETERS = {
  MAIL_FROM: 'Tallypot <sign-in@tallypot.test>',
};

/** The variables that point Firebase's Node libraries at the emulators. */
export function getEmulatorEnvironment(ports: Ports): Record<string, string> {
  return {
    METADATA_SERVER_DETECTION: 'none',
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIREBASE_EMULATOR_HUB: `${LOOPBACK_HOST}:${ports.hub}`,
  };
}
