export const NETWORK_FAULTS = [
  'lostRequest',
  'lostReply',
  'duplicateRequest',
  'lateRequest',
  'spuriousRefusal',
  'reorderedSnapshot',
  'listenerError',
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** Supplies every nondeterministic choice of the model. */
export interface FaultInjector {
  shouldInject(fault: NetworkFault): boolean;
  getNetworkDelayMs(): number;
  getStorageDelayMs(): number;
  /** Called when an event takes effect, which can be later than its injection. */
  record(event: string, detail?: string): void;
}

export const NO_FAULTS: FaultInjector = {
  shouldInject: () => false,
  getNetworkDelayMs: () => 10,
  getStorageDelayMs: () => 1,
  record: () => {},
};
