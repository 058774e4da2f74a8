import { INVITE_ALPHABET } from '@plumlet/core/api/family';

import { sharedServer, withSignUps } from '../test/testServer';

const server = withSignUps(sharedServer());

const DAY_MS = 86_400_000;
const NO_LONGER_VALID = {
  status: 404,
  body: { code: 'invite_invalid', message: expect.stringContaining('invite no longer valid') },
};

let owner, guest, invite;
beforeEach(async () => {
  [owner, guest] = await Promise.all([server.anOwner(), server.aUser('Robin')]);
  invite = (await owner.post('/invites')).body;
});

const redeem = (user, code = invite.code) => user.post('/invites/redeem', { code });
const memberCount = async (user) => (await user.pull()).family.members.length;

it('makes a code of 8 characters', () => {
  expect(invite.code).toMatch(new RegExp(`^[${INVITE_ALPHABET}]{8}$`));
});

it('uses no character that can be misread', () => {
  expect(INVITE_ALPHABET).not.toMatch(/[0O1IL2Z5S8B]/);
});

it('keeps a code valid for 7 days', () => {
  expect((Date.parse(invite.expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(7);
});

it.each([' ', '-', '–'])('accepts a code in lower case, split by "%s"', async (separator) => {
  const typed = ` ${invite.code.slice(0, 4)}${separator}${invite.code.slice(4)} `.toLowerCase();

  const { body } = await redeem(guest, typed);

  expect(body.id).toBe(owner.familyId);
});

it('refuses an expired code', async () => {
  await server.dependencies.pool.query(
    `UPDATE invites SET expires_at = expires_at - interval '168 hours' WHERE code = $1`,
    [invite.code],
  );

  expect(await redeem(guest)).toMatchObject(NO_LONGER_VALID);
});

it('refuses a used code, even once there is room again', async () => {
  await redeem(guest);
  await owner.delete('/family/partner');

  expect(await redeem(guest)).toMatchObject(NO_LONGER_VALID);
});

it.each(['AAAAAAAA', 'AAAA\0AAA'])('refuses the unknown code %j', async (code) => {
  expect(await redeem(guest, code)).toMatchObject(NO_LONGER_VALID);
});

it('ends a code when a new one is made', async () => {
  await owner.post('/invites');

  expect(await redeem(guest)).toMatchObject(NO_LONGER_VALID);
});

it('ends a code when its owner cancels it', async () => {
  await owner.delete('/invites');

  expect(await redeem(guest)).toMatchObject(NO_LONGER_VALID);
});

it('lets in only one of several people who race with a code', async () => {
  const racers = [guest, await server.aUser(), await server.aUser()];

  const replies = await Promise.all(racers.map((racer) => redeem(racer)));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404, 404]);
  expect(await memberCount(owner)).toBe(2);
});

it('leaves no live code in a full family when inviting races with joining', async () => {
  await Promise.all([redeem(guest), owner.post('/invites')]);

  const { body } = await owner.get('/invites');

  expect(await memberCount(owner)).toBe(body.invite ? 1 : 2);
});

it('makes one family of two owners who enter each other’s codes at once', async () => {
  await guest.post('/family');
  const { code } = (await guest.post('/invites')).body;

  const replies = await Promise.all([redeem(guest), redeem(owner, code)]);

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
  expect((await owner.pull()).family).toEqual((await guest.pull()).family);
});

it('makes no invite for a family of two', async () => {
  await redeem(guest);

  expect((await owner.post('/invites')).body.code).toBe('family_full');
});

it('tells a sender that a code is their own', async () => {
  const { body } = await redeem(owner);

  expect(body.code).toBe('own_invite');
});

it('doesn’t use up a code that its own sender enters', async () => {
  await redeem(owner);

  expect((await redeem(guest)).status).toBe(200);
});

it.each(['owner', 'partner'])('refuses the %s of another family of two', async (role) => {
  const elsewhere = await server.aFamily();

  expect((await redeem(elsewhere[role])).body.code).toBe('already_sharing');
});

it('stops someone who keeps guessing', async () => {
  for (let guess = 0; guess < 10; guess++) await redeem(guest, 'AAAAAAAA');

  expect((await redeem(guest)).status).toBe(429);
});
