import { LEDGER_ROOT, ledgerKey } from '../files/keys';
import { restorableServer } from '../restore/test/restorableServer';
import { PASSWORD } from '../test/testServer';
import {
  aConfirmedParent,
  aParent,
  askForReset,
  changeEmail,
  confirm,
  onNewPhone,
  register,
  reset,
  signIn,
} from './test/parents';

const server = restorableServer();

let corrected, moved, movedWithPassword, confirmed, newcomer, otherNewcomer, newPhone;

async function move(parent) {
  parent.movedTo = await changeEmail(parent);
  await confirm(server, parent, parent.movedTo);
}

// One restore serves every test, and each parent has done something else since the backup.
beforeAll(async () => {
  [corrected, confirmed, moved, movedWithPassword] = await Promise.all(
    [aParent, aParent, aConfirmedParent, aConfirmedParent].map((make) => make(server)),
  );
  moved.oldReset = await askForReset(server, moved);
  newPhone = onNewPhone((await aParent(server)).email);
  await server.backUp();

  newcomer = await aParent(server);
  otherNewcomer = await aConfirmedParent(server);
  corrected.movedTo = await changeEmail(corrected);
  await confirm(server, confirmed);
  await movedWithPassword.post('/account/password', {
    currentPassword: PASSWORD,
    newPassword: PASSWORD,
  });
  await Promise.all([moved, movedWithPassword, newcomer].map(move));
  await signIn(server, newPhone);
  await reset(server, newPhone);
  await server.restore();
});

it('doesn’t bring back a mistyped address', async () => {
  expect((await signIn(server, corrected)).status).toBe(401);
});

it('gives the mailbox that a parent has left no new reset', async () => {
  expect((await reset(server, onNewPhone(moved.email))).status).toBe(400);
});

it('voids a code that the backup holds for that mailbox', async () => {
  expect((await moved.post('/auth/reset', moved.oldReset)).status).toBe(400);
});

it('doesn’t hand an account to whoever signs up with its first address on its phone', async () => {
  const { email, phoneKey, id } = movedWithPassword;

  expect((await register(server, { email, phoneKey })).body.user.id).not.toBe(id);
});

it('signs a parent in at their new address, on any phone', async () => {
  const { body } = await signIn(server, onNewPhone(moved.movedTo));

  expect(body.user).toMatchObject({ id: moved.id, isUnconfirmed: false });
});

it('keeps a new address unconfirmed if it was', async () => {
  const { body } = await signIn(server, { email: corrected.movedTo });

  expect(body.user).toMatchObject({ id: corrected.id, isUnconfirmed: true });
});

it('lets a parent whose password changed too reset it at the new address, on any phone', async () => {
  const { movedTo, id } = movedWithPassword;

  expect((await reset(server, onNewPhone(movedTo))).body.user.id).toBe(id);
});

it('lets an unconfirmed parent reset on the new phone where they changed their password', async () => {
  expect((await reset(server, newPhone)).status).toBe(200);
});

it('keeps an address confirmed', async () => {
  expect((await reset(server, onNewPhone(confirmed.email))).status).toBe(200);
});

it('gives an account newer than the backup its id again, at its new address', async () => {
  const { movedTo: email, phoneKey, id } = newcomer;

  expect((await register(server, { email, phoneKey })).body.user.id).toBe(id);
});

it('gives an account newer than the backup to no other phone', async () => {
  const { body } = await register(server, onNewPhone(otherNewcomer.email));

  expect(body.user.id).not.toBe(otherNewcomer.id);
});

it('writes no address into the ledger', async () => {
  const { files } = server.dependencies;
  const names = await files.list(LEDGER_ROOT);

  const entries = await Promise.all(names.map((name) => files.readBytes(ledgerKey(name))));

  expect(entries.join()).toMatch(/^[^@]*setEmail[^@]*$/);
});
