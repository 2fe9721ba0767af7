import {copyFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {buildFunctions} from '../../scripts/buildFunctions';
import {ROOT_DIRECTORY} from '../paths';
import {LOOPBACK_HOST, PROJECT_ID, type Ports} from '../ports';
import {DEVELOPMENT_KEYS, DEVELOPMENT_PARAMETERS} from './settings';

// Function discovery drops the parent's environment. Without this variable,
// firebase-admin probes the cloud metadata server.
const FUNCTIONS_BANNER = "process.env.METADATA_SERVER_DETECTION = 'none';";

const RULES_FILE = 'firestore.rules';

function formatDotenv(values: Record<string, string>): string {
  return Object.entries(values)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('');
}

function createFirebaseConfig(ports: Ports): object {
  const host = LOOPBACK_HOST;
  return {
    firestore: {rules: RULES_FILE},
    functions: {source: 'functions'},
    emulators: {
      auth: {host, port: ports.auth},
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreWebSocket,
      },
      functions: {host, port: ports.functions},
      eventarc: {host, port: ports.eventarc},
      tasks: {host, port: ports.tasks},
      hub: {host, port: ports.hub},
      logging: {host, port: ports.logging},
      ui: {enabled: false},
      // Rules tests use their own project id, in which no trigger fires.
      singleProjectMode: false,
    },
  };
}

/** Writes the config, rules, functions and settings that the emulators load. */
export async function writeEmulatorProject(
  projectDirectory: string,
  ports: Ports,
): Promise<void> {
  const functionsDirectory = path.join(projectDirectory, 'functions');
  await buildFunctions({
    outputDirectory: functionsDirectory,
    banner: FUNCTIONS_BANNER,
  });
  await writeFile(
    path.join(functionsDirectory, `.env.${PROJECT_ID}`),
    formatDotenv(DEVELOPMENT_PARAMETERS),
  );
  await writeFile(
    path.join(functionsDirectory, '.secret.local'),
    formatDotenv({
      ...DEVELOPMENT_KEYS,
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    }),
  );
  await copyFile(
    path.join(ROOT_DIRECTORY, RULES_FILE),
    path.join(projectDirectory, RULES_FILE),
  );
  await writeFile(
    path.join(projectDirectory, 'firebase.json'),
    JSON.stringify(createFirebaseConfig(ports), null, 2),
  );
}
