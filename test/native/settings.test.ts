import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {parseReleaseSettings} from '@services/settings/parseReleaseSettings';
import {RELEASE_VARIABLES} from './support/releaseVariables';

test('valid variables map to settings', () => {
  expect(parseReleaseSettings(RELEASE_VARIABLES)).toEqual({
    firebase: {
      projectId: 'example-project',
      apiKey: 'example-api-key',
      appId: '1:1:web:1',
    },
    sentryDsn: 'https://key@127.0.0.1/1',
    privacyPolicyUrl: 'https://example.test/privacy',
  });
});

test.each([
  'FIREBASE_PROJECT_ID',
  'FIREBASE_API_KEY',
  'FIREBASE_APP_ID',
  'SENTRY_DSN',
])('the error names a missing %s', name => {
  const variables = {...RELEASE_VARIABLES};
  delete variables[name];

  expect(() => parseReleaseSettings(variables)).toThrow(
    `Invalid settings in .env: ${name} is missing.`,
  );
});

test('an emulator-only project is refused', () => {
  expect(() =>
    parseReleaseSettings({
      ...RELEASE_VARIABLES,
      FIREBASE_PROJECT_ID: 'demo-tallypot',
    }),
  ).toThrow('FIREBASE_PROJECT_ID names an emulator-only project');
});

test('a malformed DSN is refused', () => {
  expect(() =>
    parseReleaseSettings({...RELEASE_VARIABLES, SENTRY_DSN: 'changeme'}),
  ).toThrow('SENTRY_DSN must have the form');
});

test('settings without a privacy policy are valid', () => {
  const variables = {...RELEASE_VARIABLES};
  delete variables.PRIVACY_POLICY_URL;

  expect(parseReleaseSettings(variables).privacyPolicyUrl).toBeUndefined();
});

test.each(['example.test/privacy', 'http://example.test', 'https://'])(
  'the privacy policy address %s is refused',
  url => {
    expect(() =>
      parseReleaseSettings({...RELEASE_VARIABLES, PRIVACY_POLICY_URL: url}),
    ).toThrow('PRIVACY_POLICY_URL must have the form');
  },
);

test('.env.example lists every variable, with no value', () => {
  const expected = Object.fromEntries(
    Object.keys(RELEASE_VARIABLES).map(name => [name, '']),
  );

  expect(parseEnv(readFileSync('.env.example', 'utf8'))).toEqual(expected);
});
