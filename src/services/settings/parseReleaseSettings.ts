import * as v from 'valibot';

interface ReleaseSettings {
  firebase: {projectId: string; apiKey: string; appId: string};
  sentryDsn: string;
  privacyPolicyUrl: string | undefined;
}

const optionalText = v.pipe(v.optional(v.string(), ''), v.trim());
const requiredText = v.pipe(optionalText, v.nonEmpty('is missing'));

const variablesSchema = v.object({
  FIREBASE_PROJECT_ID: v.pipe(
    requiredText,
    v.check(id => !id.startsWith('demo-'), 'names an emulator-only project'),
  ),
  FIREBASE_API_KEY: requiredText,
  FIREBASE_APP_ID: requiredText,
  SENTRY_DSN: v.pipe(
    requiredText,
    v.regex(
      /^https:\/\/\w+@\S+\/\d+$/,
      'must have the form https://<key>@<host>/<project id>',
    ),
  ),
  PRIVACY_POLICY_URL: v.pipe(
    optionalText,
    v.check(
      url => url === '' || /^https:\/\/\S+$/.test(url),
      'must have the form https://<host>/<path>',
    ),
  ),
});

/** Throws an error that names every missing or invalid variable. */
export function parseReleaseSettings(variables: object): ReleaseSettings {
  const result = v.safeParse(variablesSchema, variables, {
    abortPipeEarly: true,
  });
  if (!result.success) {
    const problems = result.issues
      .map(issue => `${v.getDotPath(issue)} ${issue.message}`)
      .join('; ');
    throw new Error(`Invalid settings in .env: ${problems}. See .env.example.`);
  }
  const {output} = result;
  return {
    firebase: {
      projectId: output.FIREBASE_PROJECT_ID,
      apiKey: output.FIREBASE_API_KEY,
      appId: output.FIREBASE_APP_ID,
    },
    sentryDsn: output.SENTRY_DSN,
    privacyPolicyUrl: output.PRIVACY_POLICY_URL || undefined,
  };
}
