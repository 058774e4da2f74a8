import { millisecondsBetween } from '@plumlet/core/calendar/days';
import { spokenEntrySchema, type SpokenEntry } from '@plumlet/core/care/spokenEntry';

import type { VoiceInbox } from '../device/voiceInbox';
import type { Account } from '../session/account';
import { readRunningTimers } from './careStatus';
import { logCareIn, type LoggedCare } from './logCare';

export interface Filing {
  logged: LoggedCare[];
  /** How many notes in the inbox were no entry that this app knows. */
  unclear: number;
}

/** Moves this user's spoken entries from the inbox to the log, in the order they were spoken. */
export async function fileSpokenEntries(
  account: Account,
  inbox: VoiceInbox,
  childId: string,
): Promise<Filing> {
  const filing: Filing = { logged: [], unclear: 0 };
  const own: { name: string; spoken: SpokenEntry }[] = [];

  for (const { name, content } of await inbox.notes()) {
    if (!spokenEntrySchema.isValidSync(content, { strict: true })) {
      filing.unclear++;
      await inbox.remove(name);
    } else if (content.userId === account.userId) {
      own.push({ name, spoken: content });
    }
  }

  own.sort((a, b) => millisecondsBetween(b.spoken.spokenAt, a.spoken.spokenAt));
  for (const { name, spoken } of own) {
    const logged = await fileOnce(account, spoken, childId);
    if (logged) filing.logged.push(logged);
    await inbox.remove(name);
  }
  return filing;
}

// A record with this id means that the note came back with a phone's backup.
const MARK_FILED = `
  INSERT OR IGNORE INTO filed_spoken_entries
  SELECT ? WHERE NOT EXISTS (SELECT 1 FROM records WHERE id = ?) RETURNING id`;

function fileOnce(account: Account, { id, action, ml, spokenAt }: SpokenEntry, childId: string) {
  return account.database.write(async (transaction) => {
    const [isNew] = await transaction.query(MARK_FILED, [id, id]);
    if (!isNew) return null;

    // Hours may have passed, and words can't stop a timer that began after them.
    const timers = (await readRunningTimers(transaction, childId)).filter(
      ({ data }) => millisecondsBetween(data.start, spokenAt) >= 0,
    );
    return logCareIn(transaction, account, { id, childId, action, ml, at: spokenAt }, timers);
  });
}
