import { hash } from 'node:crypto';

import { idDerivedFrom } from '../../../../server/database/derivedId';

/** The same rolls for the same seed. */
export class Dice {
  rolls = 0;

  constructor(seed) {
    this.seed = seed;
  }

  below = (limit) =>
    hash('sha256', `${this.seed} ${this.rolls++}`, 'buffer').readUInt32BE() % limit;
  oneIn = (count) => this.below(count) === 0;
  id = () => idDerivedFrom(this.seed, this.rolls++);

  /** Undefined for an empty list. */
  pick = (items) => items[this.below(items.length)];

  /** Takes `[weight, item]` pairs. */
  weighted = (pairs) => this.pick(pairs.flatMap(([weight, item]) => Array(weight).fill(item)));
}
