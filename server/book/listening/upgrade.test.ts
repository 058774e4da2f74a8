import { seen } from '../../../dev/format1/test/stored';
import { startStoredServer } from '../../../dev/format1/test/storedServer';

// What a format 1 server did when a book was made after a code had been switched off.
const SILENCED_THEN_PRINTED_AGAIN = `
  UPDATE public.listening_links SET is_on = false;
  INSERT INTO public.listening_links (token, user_id, family_id, memory_id, recording_id)
  SELECT 'the-second-code', user_id, family_id, memory_id, recording_id FROM public.listening_links`;

let server, sam;
beforeAll(async () => {
  server = await startStoredServer(SILENCED_THEN_PRINTED_AGAIN);
  sam = await server.signIn('sam');
});
afterAll(() => server.stop());

it.each([seen.listeningToken, 'the-second-code'])('plays nothing at %s', async (token) => {
  expect((await sam.get(`/listen/${token}/audio`)).status).toBe(404);
});

it('lists the note once, as off', async () => {
  expect((await sam.get('/book/links')).body.links).toMatchObject([{ isOn: false }]);
});
