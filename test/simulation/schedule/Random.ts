import {hashText} from '@ledger/integrity/hash';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator. */
export class Random {
  private state: number;

  constructor(seed: number) {
    // Hashing decorrelates consecutive seeds.
    this.state = parseInt(hashText(String(seed)).slice(0, 7), 16) + 1;
  }

  /** In the open interval from 0 to 1. */
  getFraction() {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  getBoolean(probability: number) {
    return this.getFraction() < probability;
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number) {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  /** From 1 to `max`, with every order of magnitude equally likely. */
  getLogUniform(max: number) {
    return Math.round(max ** this.getFraction());
  }

  pickItem<Item>(items: readonly Item[]) {
    if (items.length === 0) {
      throw new Error('items is empty');
    }
    return items[this.getInteger(0, items.length - 1)] as Item;
  }
}
