import * as v from 'valibot';
import {hashSchema, seqSchema, wholeNumberSchema} from '../fields';

export const faultSchema = v.object({
  kind: v.picklist(['gap', 'link', 'content', 'headMismatch']),
  firstBadSeq: v.nullable(seqSchema),
});

/** A head that was once current. The server's seal proves that it was. */
export const checkpointSchema = v.object({
  seq: wholeNumberSchema,
  hash: hashSchema,
  seal: hashSchema,
});

export const alarmSchema = v.object({
  ...faultSchema.entries,
  raisedAt: wholeNumberSchema,
  /** Sealed heads that the chain must contain before the alarm can clear. */
  checkpoints: v.array(checkpointSchema),
});

export type Fault = v.InferOutput<typeof faultSchema>;
export type Checkpoint = v.InferOutput<typeof checkpointSchema>;
export type Alarm = v.InferOutput<typeof alarmSchema>;

/** The terms, status or organizers disagree with the chain. */
export const TERMS_FAULT: Fault = {kind: 'content', firstBadSeq: null};

/** The head's seal is invalid, or a known fund no longer exists. */
export const HEAD_FAULT: Fault = {kind: 'headMismatch', firstBadSeq: null};

export function isSameFault(
  first: Fault | null,
  second: Fault | null,
): boolean {
  return (
    first?.kind === second?.kind && first?.firstBadSeq === second?.firstBadSeq
  );
}
