import {once} from 'node:events';
import {
  request as sendRequest,
  type ClientRequest,
  type IncomingMessage,
} from 'node:http';
import {text} from 'node:stream/consumers';
import {getLoopbackUrl, PROJECT_ID} from '../../../dev/ports';
import {ports} from '../ports';

export const LISTEN_URL = `${getLoopbackUrl(ports.firestore)}/google.firestore.v1.Firestore/Listen/channel`;

const DATABASE = `projects/${PROJECT_ID}/databases/(default)`;
const HANDSHAKE_SESSION_ID = /\["c","(.+?)"/;

interface ListenRequest {
  addTarget?: {targetId: number};
  removeTarget?: number;
}

/** Resolves to the bodies of the request and its reply, or to null if either was aborted. */
function readBodies(request: IncomingMessage, upstream: ClientRequest) {
  const replyBody = new Promise<string>((resolve, reject) => {
    upstream.on('response', reply => resolve(text(reply))).on('error', reject);
  });
  return Promise.all([text(request), replyBody]).catch(() => null);
}

function listActiveTargets(messages: ListenRequest[]) {
  const targetIds = new Set<number>();
  messages.forEach(({addTarget, removeTarget}) =>
    addTarget
      ? targetIds.add(addTarget.targetId)
      : targetIds.delete(removeTarget!),
  );
  return [...targetIds];
}

async function removeTargets(sessionId: string, messages: ListenRequest[]) {
  const targetIds = listActiveTargets(messages);
  const form = new URLSearchParams({
    count: String(targetIds.length),
    ofs: String(messages.length),
  });
  targetIds.forEach((removeTarget, index) =>
    form.set(
      `req${index}___data__`,
      JSON.stringify({database: DATABASE, removeTarget}),
    ),
  );
  const query = new URLSearchParams({
    VER: '8',
    SID: sessionId,
    RID: '0',
    AID: '0',
  });
  const request = sendRequest(`${LISTEN_URL}?${query}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/x-www-form-urlencoded'},
    // `fetch` would reuse a connection that the emulator is closing.
    agent: false,
  });
  const [response] = await once(request.end(form.toString()), 'response');
  response.resume();
  if (response.statusCode !== 200) {
    console.warn(
      `Removing the targets of session ${sessionId} failed with HTTP status ${response.statusCode}.`,
    );
  }
}

/**
 * Records one client's WebChannel sessions with the Firestore emulator. The
 * emulator keeps the targets of a disconnected client and runs their queries
 * again at later writes, which would make every test slower than the last.
 */
export class ListenSessions {
  private readonly messagesBySessionId = new Map<string, ListenRequest[]>();
  private readonly recordings: Promise<void>[] = [];

  /** Observes a POST to `LISTEN_URL` that is being forwarded as `upstream`. */
  recordRequest(request: IncomingMessage, upstream: ClientRequest) {
    this.recordings.push(this.recordMessages(request, upstream));
  }

  /** Call it after the client has stopped. */
  async removeAllTargets() {
    await Promise.all(this.recordings.splice(0));
    for (const [sessionId, messages] of this.messagesBySessionId) {
      await removeTargets(sessionId, messages);
    }
    this.messagesBySessionId.clear();
  }

  private async recordMessages(
    request: IncomingMessage,
    upstream: ClientRequest,
  ) {
    const bodies = await readBodies(request, upstream);
    if (!bodies) {
      return;
    }
    const [requestBody, replyBody] = bodies;
    const sessionId =
      new URL(upstream.path, LISTEN_URL).searchParams.get('SID') ??
      HANDSHAKE_SESSION_ID.exec(replyBody)![1];
    const messages = this.messagesBySessionId.get(sessionId) ?? [];
    this.messagesBySessionId.set(sessionId, messages);

    const form = new URLSearchParams(requestBody);
    const offset = Number(form.get('ofs'));
    for (let index = 0; index < Number(form.get('count')); index++) {
      messages[offset + index] = JSON.parse(form.get(`req${index}___data__`)!);
    }
  }
}
