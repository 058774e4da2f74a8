const WORDS = /word-\d+-end/g;

/** Knows what each parent wrote and meant, apart from anything that sync does with it. */
export class Witness {
  /** Words that nobody has knowingly written over or deleted. */
  standing = new Set();
  /** Photos that nobody has knowingly taken out or deleted. */
  standingPhotos = new Set();
  /** The writer of each word or photo that was never shared. */
  secrets = new Map();
  /** The author of each record that they turned private. */
  hidden = new Map();
  /** The records that their author shared after they had been private or deleted. */
  sharedAgain = new Set();
  /** Every save of each care entry. */
  careSaves = new Map();
  writtenOff = [];
  leaks = [];
  wordCount = 0;

  newWord = () => `word-${this.wordCount++}-end`;

  /** `before` is what the parent had in front of them, and `after` is what they saved. */
  sawSave(userId, { kind, id, before, after, isPersonal, updatedAt }) {
    const [old, present] = [before, after].map((data) => [
      ...wordsIn(data),
      ...(data?.mediaIds ?? []),
    ]);
    for (const part of present) {
      if (!isPersonal) this.secrets.delete(part);
      else if (!old.includes(part)) this.secrets.set(part, userId);
    }

    if (before && after?.private && !before.private) this.hidden.set(id, userId);
    if (!after) this.hidden.delete(id);
    if (after && !isPersonal && (before?.private || before?.deletedAt)) this.sharedAgain.add(id);

    if (kind === 'careEntry') {
      this.careSaves.set(id, [...(this.careSaves.get(id) ?? []), { updatedAt, data: after }]);
    } else if (kind === 'memory' || kind === 'birthStory') {
      this.followPhotos(before?.mediaIds ?? [], after);
      if (after.text !== before?.text || after.deletedAt) this.standing.delete(before?.text);
      if (after.text === before?.text) return;
      this.standing.add(after.text);
    }
  }

  followPhotos(earlierIds, { mediaIds, deletedAt }) {
    for (const id of mediaIds) if (!earlierIds.includes(id)) this.standingPhotos.add(id);
    for (const id of earlierIds) {
      if (deletedAt || !mediaIds.includes(id)) this.standingPhotos.delete(id);
    }
  }

  photosMissingFrom(records) {
    const listed = records.flatMap(({ data }) => data.mediaIds ?? []);
    return [...this.standingPhotos].filter((id) => !listed.includes(id));
  }

  sawReply(userId, body) {
    const text = JSON.stringify(body);
    for (const [secret, writerId] of this.secrets) {
      if (writerId !== userId && text.includes(secret)) this.leaks.push(secret);
    }
  }

  writeOff(lostRecords, survivors) {
    for (const { id, data } of lostRecords) {
      const surviving = wordsIn(survivors.filter((record) => record.id === id));
      this.writtenOff.push(...wordsIn(data).filter((word) => !surviving.includes(word)));
    }
  }

  /** What ought to be among these records, and isn't. */
  missingFrom(records) {
    const found = new Set([...wordsIn(records), ...this.writtenOff]);
    // Of a care entry's versions only the latest is owed, and its author may take it away.
    const latestNotes = [...this.careSaves]
      .filter(([id, saves]) => !this.hidden.has(id) && saves.every(({ data }) => data))
      .map(([, saves]) => saves.filter((a) => saves.every((b) => a.updatedAt >= b.updatedAt)))
      .map((tied) => tied.map(({ data }) => data.note));
    return [
      ...[...this.standing].filter((word) => !found.has(word)),
      ...latestNotes.filter((notes) => !notes.some((note) => found.has(note))).flat(),
    ];
  }

  /** The records that are still shared, though their author's last word was "private". */
  exposedAmong(records) {
    return records.filter(
      ({ id, space }) => space === 'shared' && this.hidden.has(id) && !this.sharedAgain.has(id),
    );
  }
}

const wordsIn = (value) => JSON.stringify(value ?? null).match(WORDS) ?? [];
