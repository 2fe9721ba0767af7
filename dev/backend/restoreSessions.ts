import {callAuthApi} from '../client/sessions';
import type {Ports} from '../ports';
import {connectAdmin} from './connectAdmin';

const EMULATOR_ADMIN_HEADERS = {Authorization: 'Bearer owner'};

/**
 * The Auth emulator sets `validSince` of each imported account to the time of the
 * import, which signs every device out. The Admin SDK cannot lower that field.
 */
export async function restoreSessions(ports: Ports): Promise<void> {
  const {users} = await connectAdmin(ports).adminAuth.listUsers();
  for (const {uid} of users) {
    await callAuthApi(
      ports,
      'update',
      {localId: uid, validSince: '0'},
      EMULATOR_ADMIN_HEADERS,
    );
  }
}
