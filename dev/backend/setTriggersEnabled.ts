import {getLoopbackUrl, type Ports} from '../ports';

/** Switches Firestore triggers. Enabling also reloads the functions' code. */
export async function setTriggersEnabled(
  ports: Ports,
  isEnabled: boolean,
): Promise<void> {
  const action = isEnabled
    ? 'enableBackgroundTriggers'
    : 'disableBackgroundTriggers';
  const response = await fetch(
    `${getLoopbackUrl(ports.hub)}/functions/${action}`,
    {method: 'PUT'},
  );
  if (!response.ok) {
    throw new Error(`${action} failed with HTTP status ${response.status}.`);
  }
}
