import * as v from 'valibot';
import {parseDocument} from './parseDocument';
import {timestampSchema} from '../fields';

const membershipSchema = v.object({
  fundId: v.string(),
  userId: v.string(),
  /** Null once the account is deleted. */
  displayName: v.nullable(v.string()),
  role: v.picklist(['organizer', 'member']),
  status: v.picklist(['active', 'removed']),
  joinedAt: timestampSchema,
});

const guestSchema = v.object({
  id: v.string(),
  displayName: v.string(),
  /** Oldest first; each rename entry appends one. */
  formerNames: v.array(v.string()),
});

export const profileSchema = v.object({
  /** Null until the user chooses one. */
  displayName: v.nullish(v.string(), null),
  email: v.string(),
});

export type Profile = v.InferOutput<typeof profileSchema>;
export type Membership = v.InferOutput<typeof membershipSchema>;
export type Role = Membership['role'];

/** A person without the app: they have totals and no access. */
export type Guest = v.InferOutput<typeof guestSchema>;

export interface FundPeople {
  memberships: readonly Membership[];
  guests: readonly Guest[];
}

const MEMBERSHIP_DEFAULTS: Membership = {
  fundId: '',
  userId: '',
  displayName: null,
  role: 'member',
  status: 'active',
  joinedAt: 0,
};

const GUEST_DEFAULTS: Guest = {id: '', displayName: '?', formerNames: []};

export function parseMembership(document: unknown): Membership {
  return parseDocument(membershipSchema, MEMBERSHIP_DEFAULTS, document);
}

export function parseGuest(document: unknown): Guest {
  return parseDocument(guestSchema, GUEST_DEFAULTS, document);
}

export function parseProfile(document: unknown): Profile {
  return parseDocument(profileSchema, {displayName: null, email: ''}, document);
}

/** Anyone that an entry can name. */
export interface Person {
  id: string;
  /** Null for a deleted account. */
  displayName: string | null;
  kind: Role | 'removed' | 'guest';
  formerNames: readonly string[];
}

export function indexPeople({
  memberships,
  guests,
}: FundPeople): ReadonlyMap<string, Person> {
  const people = [
    ...memberships.map(({userId, displayName, role, status}): Person => ({
      id: userId,
      displayName,
      kind: status === 'active' ? role : 'removed',
      formerNames: [],
    })),
    ...guests.map((guest): Person => ({...guest, kind: 'guest'})),
  ];
  return new Map(people.map(person => [person.id, person]));
}
