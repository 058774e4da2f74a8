import { sharedServer } from '../../../server/test/testServer';
import { fillUp } from '../test/faults';
import { photoStandIn } from '../test/photoStandIn';
import { TestPhone } from '../test/TestPhone';

const server = sharedServer();

let phone, source;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  source = photoStandIn(phone);
  phone.camera = [{}];
});

const waiting = () => phone.account.shots.waiting.get();
const shoot = async () => phone.account.shots.keepAmong(await source.takePhoto());

it('keeps a shot through a restart and its tidying up', async () => {
  const shots = await shoot();

  await phone.restart();
  await phone.sync();

  expect(waiting()).toEqual(shots);
});

it('keeps one on a full phone', async () => {
  await fillUp(phone);

  await shoot();

  expect(waiting()).toHaveLength(1);
});

it('keeps what was shot while the app was killed, and hands it to no screen', async () => {
  phone.shotWhileKilled = [{}];

  const picks = await phone.account.shots.takeRecoveredPicks(source);

  expect([picks.length, waiting().length]).toEqual([0, 1]);
});

it('holds what was picked meanwhile for the screen that asks', async () => {
  phone.pickedWhileKilled = [{}];
  await phone.account.shots.recover(source);

  expect(await phone.account.shots.takeRecoveredPicks(source)).toHaveLength(1);
});

it('leaves no file of one that is removed', async () => {
  const [shot] = await shoot();

  await phone.account.shots.remove(shot);

  expect(phone.mediaFiles()).toEqual([]);
});
