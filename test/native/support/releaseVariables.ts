export const RELEASE_VARIABLES = {
  FIREBASE_PROJECT_ID: 'example-project',
  FIREBASE_API_KEY: 'example-api-key',
  FIREBASE_APP_ID: '1:1:web:1',
  SENTRY_DSN: 'https://key@127.0.0.1/1',
  PRIVACY_POLICY_URL: 'https://example.test/privacy',
};
