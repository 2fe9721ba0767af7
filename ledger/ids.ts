import {
  parse as parseUuid,
  v4 as createRandomUuid,
  v5 as createNameUuid,
} from 'uuid';

const GUEST_ID_PREFIX = 'guest-';

// Stored clientIds derive from this namespace, so it must never change.
const UUID_NAMESPACE = '6f1c2a0e-8d4b-4c57-9a3e-5b7d0c9e41f2';

export function createUuid(): string {
  return createRandomUuid();
}

/** Returns the same UUID for the same `parts`, on every device. */
export function deriveUuid(...parts: (string | number | null)[]): string {
  return createNameUuid(JSON.stringify(parts), UUID_NAMESPACE);
}

/** As `deriveUuid`, for many names under one `scope`, which is hashed only once. */
export function createUuidDeriver(
  ...scope: string[]
): (name: string) => string {
  const namespace = parseUuid(deriveUuid(...scope));
  return name => createNameUuid(name, namespace);
}

export function toGuestId(uuid: string): string {
  return GUEST_ID_PREFIX + uuid;
}

export function isGuestId(personId: string): boolean {
  return personId.startsWith(GUEST_ID_PREFIX);
}
