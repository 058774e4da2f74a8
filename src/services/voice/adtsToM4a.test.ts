import { sharedServer } from '../../../server/test/testServer';
import { anAdtsTake } from '../test/anAdtsTake';
import { adtsToM4a } from './adtsToM4a';

const server = sharedServer();

const cutOff = anAdtsTake(101).slice(0, -3);

it('keeps every whole frame of a take that was cut off', async () => {
  expect(await adtsToM4a(cutOff)).toMatchObject({ durationMs: 12_800 });
});

it('makes a file that the server takes', async () => {
  const { bytes } = await adtsToM4a(cutOff);

  const reply = await (await server.anOwner()).upload(Buffer.from(bytes), { kind: 'audio' });

  expect(reply.status).toBe(200);
});

it('leaves out the zeros that a dead battery can leave at the end', async () => {
  const padded = Uint8Array.from([...anAdtsTake(100), ...new Uint8Array(4096)]);

  expect(await adtsToM4a(padded)).toMatchObject({ durationMs: 12_800 });
});

it.each([0, 5, 13])('finds no sound in a take of %i bytes', async (length) => {
  expect(await adtsToM4a(cutOff.slice(0, length))).toBeNull();
});
