import { originalsIn } from '@plumlet/core/merge/losses';
import { spaceFor } from '@plumlet/core/records/anyRecord';

const WORDS = /word-\d+-end/g;

/** The words and the file ids in a record's data. A still may give way to another, so only its clip counts. */
const partsOf = (data) => [
  ...(JSON.stringify(data ?? null).match(WORDS) ?? []),
  ...(data?.mediaIds ? originalsIn('memory', data).map(({ id }) => id) : []),
];

/** Knows which words and files each parent added and meant to share, apart from anything sync does. */
export class Witness {
  /** Words and files that nobody has knowingly removed or deleted. */
  wanted = new Set();
  /** The stills that a parent chose another in place of. */
  replacedStills = new Set();
  /** The writer of each word or file that was never shared. */
  secrets = new Map();
  /** The records that their author turned private. */
  everHidden = new Set();
  /** Of those, the ones that nobody has deleted since. */
  hidden = new Set();
  /** The records that their author shared after they had been private or deleted. */
  sharedAgain = new Set();
  leaks = [];
  wordCount = 0;

  newWord = () => `word-${this.wordCount++}-end`;

  /** `before` is what the parent had in front of them, and `after` is what they saved. */
  sawSave(userId, { kind, id, before, after }) {
    const [old, present] = [partsOf(before), partsOf(after)];
    const isPersonal = after !== null && spaceFor(kind, after) === 'personal';
    for (const part of present) {
      if (!old.includes(part)) this.wanted.add(part);
      if (!isPersonal) this.secrets.delete(part);
      else if (!old.includes(part)) this.secrets.set(part, userId);
    }
    for (const part of old)
      if (after?.deletedAt || !present.includes(part)) this.wanted.delete(part);
    if (after?.deletedAt) for (const part of present) this.wanted.delete(part);

    if (after?.private && !before.private) {
      this.everHidden.add(id);
      this.hidden.add(id);
    }
    if (!after) this.hidden.delete(id);
    if (after && !isPersonal && (before.private || before.deletedAt)) this.sharedAgain.add(id);
  }

  sawReply(userId, body) {
    const text = JSON.stringify(body);
    for (const [secret, writerId] of this.secrets) {
      if (writerId !== userId && text.includes(secret)) this.leaks.push(secret);
    }
  }

  /** Stops expecting what is in a lost record and in no surviving version of it. */
  writeOff(lostRecords, survivors) {
    for (const { id, data } of lostRecords) {
      const surviving = survivors
        .filter((each) => each.id === id)
        .flatMap((each) => partsOf(each.data));
      for (const part of partsOf(data)) if (!surviving.includes(part)) this.wanted.delete(part);
    }
  }

  /** The words and files that ought to be among these records, and aren't. */
  missingFrom(records) {
    const found = new Set(records.flatMap(({ data }) => partsOf(data)));
    return [...this.wanted].filter((part) => !found.has(part));
  }

  /** The records that are still shared, though their author's last word was "private". */
  exposedAmong(records) {
    return records.filter(
      ({ id, space }) => space === 'shared' && this.hidden.has(id) && !this.sharedAgain.has(id),
    );
  }
}
