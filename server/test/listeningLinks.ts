import { tokenFor } from '../book/listening/test/links';
import { writeVoiceNote } from '../book/test/books';

/** A shared voice note with the link that printing it would make, without pressing a book. */
export async function aListeningLink(server, maker) {
  const note = await writeVoiceNote(maker);
  return { id: note.data.recording.id, token: await tokenFor(server, maker, note) };
}
