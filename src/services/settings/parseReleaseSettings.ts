import * as v from 'valibot';

interface ReleaseSettings {
  firebase: {projectId: string; apiKey: string; appId: string};
  sentryDsn: string;
}

const requiredText = v.pipe(
  v.optional(v.string(), ''),
  v.trim(),
  v.nonEmpty('is missing'),
);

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
  };
}
