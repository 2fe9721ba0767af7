import * as v from 'valibot';
import {parseDocument, type Parsed} from './parseDocument';
import {alarmSchema, type Checkpoint} from '../integrity/faults';
import {
  amountSchema,
  calendarDateSchema,
  currencySchema,
  hashSchema,
  timestampSchema,
  wholeNumberSchema,
} from '../fields';
import {GENESIS_HASH} from '../integrity/hash';

const termsSchema = v.object({
  name: v.string(),
  description: v.string(),
  targetMinor: amountSchema,
  currency: currencySchema,
  deadline: calendarDateSchema,
});

const foundingSchema = v.object({
  ...termsSchema.entries,
  createdBy: v.string(),
  nonce: v.string(),
});

const fundHeaderSchema = v.object({
  id: v.string(),
  founding: foundingSchema,
  ...termsSchema.entries,
  status: v.picklist(['active', 'archived']),
  headSeq: wholeNumberSchema,
  headHash: hashSchema,
});

const fundSchema = v.object({
  ...fundHeaderSchema.entries,
  headSeal: hashSchema,
  alarm: v.nullish(alarmSchema, null),
  inviteCode: v.string(),
  createdBy: v.string(),
  createdAt: timestampSchema,
  /** Memberships and guests, counted for `LIMITS.peoplePerFund`. */
  peopleCount: wholeNumberSchema,
  /** Pledges, contributions and spending together; must stay a safe integer. */
  amountSumMinor: wholeNumberSchema,
});

export type Terms = v.InferOutput<typeof termsSchema>;
export type Founding = v.InferOutput<typeof foundingSchema>;

/** The fields of a fund that the chain commits to. A record file holds exactly these. */
export type FundHeader = Parsed<v.InferOutput<typeof fundHeaderSchema>>;
export type Fund = Parsed<v.InferOutput<typeof fundSchema>>;

/** The fields of a fund that only a settings change or a new invite code alters. */
export type FundDetails = Terms & Pick<Fund, 'id' | 'status' | 'inviteCode'>;

const TERMS_DEFAULTS: Terms = {
  name: '?',
  description: '',
  targetMinor: 1,
  currency: 'XXX',
  deadline: '1970-01-01',
};

const HEADER_DEFAULTS: FundHeader = {
  id: '',
  founding: {...TERMS_DEFAULTS, createdBy: '', nonce: ''},
  ...TERMS_DEFAULTS,
  status: 'active',
  headSeq: 0,
  headHash: GENESIS_HASH,
};

const FUND_DEFAULTS: Fund = {
  ...HEADER_DEFAULTS,
  headSeal: GENESIS_HASH,
  alarm: null,
  inviteCode: '',
  createdBy: '',
  createdAt: 0,
  peopleCount: 0,
  amountSumMinor: 0,
};

export function parseFundHeader(document: unknown): FundHeader {
  return parseDocument(fundHeaderSchema, HEADER_DEFAULTS, document);
}

/** `id` is the document id, which overrides any stored field of that name. */
export function parseFund(id: string, document: Record<string, unknown>): Fund {
  return parseDocument(fundSchema, FUND_DEFAULTS, {...document, id});
}

export function getHeadCheckpoint(fund: Fund): Checkpoint {
  return {seq: fund.headSeq, hash: fund.headHash, seal: fund.headSeal};
}
