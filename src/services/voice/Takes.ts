import { now, type Instant } from '@plumlet/core/calendar/days';
import { MAX_RECORDING_MS, type Recording } from '@plumlet/core/records/memory';
import { blankValues } from '@plumlet/core/writing/memoryValues';

import type { TakeFiles } from '../device/takeFiles';
import type { MediaLibrary } from '../media/MediaLibrary';
import { Problem } from '../problemText';
import type { Database, Queryable } from '../store/Database';
import { membership } from '../store/membership';
import { openMemoryDraft, readMemoryDrafts } from '../store/memoryDrafts';
import { PhoneValue } from '../store/PhoneValue';

const SHORTEST_MS = 500;
const NOTE_PREFIX = 'take:';

/** The form that a take is recorded in. */
export interface TakeOrigin {
  memoryId: string;
  childIds?: string[];
  isPrivate: boolean;
}

interface TakeNote extends TakeOrigin {
  name: string;
  familyId: string | null;
  startedAt: Instant;
  /** Once it is finished. The note then goes by this id, and a trigger clears it when a draft has the file. */
  recording?: Recording;
  mediaIds?: string[];
}

const noteOf = (name: string) => new PhoneValue<TakeNote>(NOTE_PREFIX + name);

export async function readTakeNotes(database: Queryable): Promise<TakeNote[]> {
  const rows = await database.query<{ value: string }>(
    `SELECT value FROM phone_values WHERE name GLOB '${NOTE_PREFIX}*' ORDER BY rowid`,
  );
  return rows.map(({ value }) => JSON.parse(value) as TakeNote);
}

export const recoveredDraftId = new PhoneValue<string>('recoveredDraftId');

/** A take is noted from its start until a draft holds it, so that a crash in between loses nothing. */
export class Takes {
  private readonly inUse = new Set<string>();

  constructor(
    private readonly parts: { database: Database; media: MediaLibrary; newId: () => string },
  ) {}

  async begin(name: string, origin: TakeOrigin) {
    const { database } = this.parts;
    this.inUse.add(name);
    const note = { ...origin, name, familyId: await this.familyId(), startedAt: now() };
    await database.write((transaction) => noteOf(name).write(transaction, note));
  }

  /** Null for a take that is too short to keep. After a failure, `recover` tries again. */
  async finish(files: TakeFiles, name: string): Promise<Recording | null> {
    try {
      const recording = await this.toRecording(files, name);
      await this.parts.database.write(async (transaction) => {
        const note = await noteOf(name).read(transaction);
        await noteOf(name).clear(transaction);
        if (!note || !recording) return;
        await noteOf(recording.id).write(transaction, {
          ...note,
          recording,
          mediaIds: [recording.id],
        });
      });
      await files.remove(name);
      return recording;
    } catch (error) {
      this.inUse.delete(name);
      throw error;
    }
  }

  /** Puts each take that no draft got into one. One that fails holds up no other. */
  async recover(files: TakeFiles) {
    const failures: unknown[] = [];
    for (const note of await readTakeNotes(this.parts.database)) {
      if (this.inUse.has(note.name)) continue;
      await this.recoverOne(files, note).catch((error: unknown) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  }

  /** The id of the draft that last got a recovered take, until it is saved or discarded. */
  async draftToOffer(): Promise<string | null> {
    const { database } = this.parts;
    const id = await recoveredDraftId.read(database);
    if (!id) return null;
    const drafts = await readMemoryDrafts(database);
    return drafts.some((draft) => draft.id === id && !draft.isOfSavedMemory) ? id : null;
  }

  private async recoverOne(files: TakeFiles, note: TakeNote) {
    const recording = note.recording ?? (await this.toRecording(files, note.name));
    if (recording) await this.keepAsDraft(recording, note);
    await this.forget(files, note.name);
  }

  private async toRecording(files: TakeFiles, name: string): Promise<Recording | null> {
    const m4a = await files.toM4a(name);
    if (!m4a) return null;
    // Once in the folder, a file that nothing holds is deleted.
    const id = await this.parts.media.addRecording(m4a.uri);
    if (m4a.durationMs < SHORTEST_MS) return null;
    return { id, durationMs: Math.min(m4a.durationMs, MAX_RECORDING_MS), waveform: [] };
  }

  /** Joins the words that were typed with it, unless that would replace another recording. */
  private async keepAsDraft(recording: Recording, note: TakeNote) {
    const { database, newId } = this.parts;
    const begun = (await readMemoryDrafts(database)).find(
      (draft) => draft.id === note.memoryId && !draft.isOfSavedMemory && !draft.values.recording,
    ) ?? {
      id: newId(),
      values: {
        ...blankValues('voice'),
        childIds: note.childIds,
        occurredAt: note.startedAt,
        private: note.isPrivate,
      },
    };
    const isFromFormerFamily = note.familyId !== (await this.familyId());
    const values = {
      ...begun.values,
      recording,
      private: begun.values.private || isFromFormerFamily,
    };
    await database.write((transaction) => recoveredDraftId.write(transaction, begun.id));
    const draft = await openMemoryDraft(database, begun.id);
    await draft.keep({ base: null, values, mediaIds: [recording.id] });
    if (draft.state.get() === 'failed') throw new Problem('Its draft couldn’t be kept.');
  }

  private async forget(files: TakeFiles, name: string) {
    await this.parts.database.write((transaction) => noteOf(name).clear(transaction));
    await files.remove(name);
  }

  private async familyId() {
    return (await membership.read(this.parts.database))?.family?.id ?? null;
  }
}
