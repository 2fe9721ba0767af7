import type {Fund} from '@ledger/documents/funds';
import {addChecksum, readChecksummed} from './checksum';
import type {ScopedStorage} from './ScopedStorage';

/**
 * Keeps the last verified fund document, whose sealed head is the device's
 * checkpoint. The checksum stops local damage from looking like tampering.
 */
export class CheckpointStorage {
  constructor(private readonly storage: ScopedStorage) {}

  listFundIds(): Promise<string[]> {
    return this.storage.listKeys();
  }

  async read(fundId: string): Promise<Fund | null> {
    return readChecksummed<Fund>(await this.storage.read(fundId));
  }

  /** Omits the invite code, because a checkpoint stays on the device after sign-out. */
  write(fund: Fund): Promise<void> {
    return this.storage.write({
      [fund.id]: addChecksum({...fund, inviteCode: ''}),
    });
  }

  remove(fundId: string): Promise<void> {
    return this.storage.remove([fundId]);
  }
}
