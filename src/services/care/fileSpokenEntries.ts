import { millisecondsBetween } from '@plumlet/core/calendar/days';
import { topicStoppedBy } from '@plumlet/core/care/actions';
import { babiesOf, type Baby } from '@plumlet/core/care/babies';
import { spokenEntrySchema, whoseEntry, type SpokenEntry } from '@plumlet/core/care/spokenEntry';

import type { VoiceInbox } from '../device/voiceInbox';
import type { Account } from '../session/account';
import { readJournals } from '../store/journals';
import { readRunningTimers } from './careStatus';
import { logCareIn, type LoggedCare } from './logCare';

interface Note {
  name: string;
  spoken: SpokenEntry;
}

/** A note that stays in the inbox until a parent confirms it, or says whose it is. */
export interface Question extends Note {
  choices: Baby[];
}

export interface Answer {
  /** The note's. */
  name: string;
  /** Null throws the note away. */
  childId: string | null;
}

export interface Filing {
  logged: LoggedCare[];
  /** How many notes in the inbox were no entry that this app knows. */
  unclear: number;
  questions: Question[];
}

/** Moves this user's spoken entries from the inbox to the log, in the order they were spoken. */
export async function fileSpokenEntries(
  account: Account,
  inbox: VoiceInbox,
  answer?: Answer,
): Promise<Filing> {
  if (answer?.childId === null) await inbox.remove(answer.name);
  const { notes, unclear } = await takeNotes(inbox, account.userId);
  const babies = babiesOf(await readJournals(account.database));
  const filing: Filing = { logged: [], unclear, questions: [] };

  for (const { name, spoken } of notes) {
    const { baby, choices } = whoseEntry(spoken, babies);
    const unaskedId = spoken.needsConfirming ? undefined : baby?.id;
    const childId = name === answer?.name ? answer.childId : unaskedId;
    if (!childId) {
      if (choices.length > 0) filing.questions.push({ name, spoken, choices });
    } else if (!filing.questions.some((earlier) => mayShareTimer(earlier.spoken, spoken))) {
      const logged = await fileOnce(account, spoken, childId);
      if (logged) filing.logged.push(logged);
      await inbox.remove(name);
    }
  }
  return filing;
}

/** One user's notes, oldest first. Those that can't be read are counted and removed. */
async function takeNotes(inbox: VoiceInbox, userId: string) {
  const notes: Note[] = [];
  let unclear = 0;
  for (const { name, content } of await inbox.notes()) {
    if (!spokenEntrySchema.isValidSync(content, { strict: true })) {
      unclear++;
      await inbox.remove(name);
    } else if (content.userId === userId) {
      notes.push({ name, spoken: content });
    }
  }
  notes.sort((a, b) => millisecondsBetween(b.spoken.spokenAt, a.spoken.spokenAt));
  return { notes, unclear };
}

/** The later of two such notes has to wait, since a stop that is filed before its start is lost. */
function mayShareTimer(earlier: SpokenEntry, later: SpokenEntry) {
  const topic = topicStoppedBy(later.action);
  return topic !== undefined && topic === topicStoppedBy(earlier.action);
}

// A record with this id means that the note came back with a phone's backup.
const MARK_FILED = `
  INSERT OR IGNORE INTO filed_spoken_entries
  SELECT ? WHERE NOT EXISTS (SELECT 1 FROM records WHERE id = ?) RETURNING id`;

function fileOnce(account: Account, { id, action, ml, spokenAt }: SpokenEntry, childId: string) {
  return account.database.write(async (transaction) => {
    const [isNew] = await transaction.query(MARK_FILED, [id, id]);
    if (!isNew) return null;

    // Hours may have passed, and a spoken Stop can't end a timer that began after it.
    const timers = (await readRunningTimers(transaction, childId)).filter(
      ({ data }) => millisecondsBetween(data.start, spokenAt) >= 0,
    );
    return logCareIn(transaction, account, { id, childId, action, ml, at: spokenAt }, timers);
  });
}
