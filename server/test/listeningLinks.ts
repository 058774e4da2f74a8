import { linksTo } from '../book/listening/links';
import { writeVoiceNote } from '../book/test/books';
import { asUser } from '../database/transactions';

/** A shared voice note with the link that printing it would make, without pressing a book. */
export async function aListeningLink({ dependencies: { pool } }, maker) {
  const { id: memoryId, data } = await writeVoiceNote(maker);
  const { family } = await maker.pull();
  const tokens = await asUser(pool, maker.id, (transaction) =>
    linksTo(transaction, family.id, [{ memoryId, fileId: data.recording.id }]),
  );
  const [{ id }] = (await maker.get('/book/links')).body.links;
  return { id, token: tokens.get(memoryId) };
}
