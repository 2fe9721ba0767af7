// Gradle and Xcode run this in every release build.
import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {parseReleaseSettings} from '@services/settings/parseReleaseSettings';
import {getErrorMessage} from './commandLine';

// react-native-config selects its file the same way.
const settingsPath = process.env.ENVFILE || '.env';

try {
  if (!existsSync(settingsPath)) {
    throw new Error(`${settingsPath} does not exist. Copy .env.example to it.`);
  }
  const {privacyPolicyUrl} = parseReleaseSettings(
    parseEnv(readFileSync(settingsPath, 'utf8')),
  );
  if (!privacyPolicyUrl) {
    console.warn(
      `warning: PRIVACY_POLICY_URL is missing from ${settingsPath}. The stores require a privacy policy link in the app.`,
    );
  }
} catch (error) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(`error: ${getErrorMessage(error)}`);
  process.exitCode = 1;
}
