/** The `demo-` prefix keeps the Firebase CLI away from hosted services. */
export const PROJECT_ID = 'demo-tallypot';

export const LOOPBACK_HOST = '127.0.0.1';

/** The ports of `npm run dev`. Test runs allocate free ports instead. */
export const DEVELOPMENT_PORTS = {
  app: 5173,
  inbox: 8025,
  smtp: 1025,
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  eventarc: 9299,
  tasks: 9499,
  hub: 4400,
  logging: 4500,
};

export type Ports = typeof DEVELOPMENT_PORTS;

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
