import { sharedServer } from '../../../server/test/testServer';
import { KeptReview } from '../photos/KeptReview';
import { photoStandIn } from '../test/photoStandIn';
import { TestPhone } from '../test/TestPhone';

const server = sharedServer();

const LONG_AGO = 0;

let phone, files;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  files = { caches: {}, takes: {} };
  const clear = (kind) => async (isSpared) => {
    files[kind] = Object.fromEntries(
      Object.entries(files[kind]).filter((file) => isSpared?.(...file)),
    );
  };
  phone.services.leftovers = { clearCaches: clear('caches'), clearTakes: clear('takes') };
});

async function launch() {
  await phone.restart();
  await phone.session.tidying;
}

it('deletes old files at launch, and spares today’s', async () => {
  files.caches = { 'old.heic': LONG_AGO, 'new.heic': Date.now() };

  await launch();

  expect(Object.keys(files.caches)).toEqual(['new.heic']);
});

it('spares the photos of an unfinished catching up', async () => {
  const review = new KeptReview(phone.account, photoStandIn(phone), 'journal');
  await review.addPhotos([{ uri: 'file:///cache/ImagePicker/old.heic', fingerprint: 'a' }]);
  files.caches = { 'old.heic': LONG_AGO };

  await launch();

  expect(files.caches).toHaveProperty(['old.heic']);
});

it('spares a take that is still to be recovered', async () => {
  await phone.account.takes.begin('Audio/cut-off.aac', { memoryId: 'memory', isPrivate: false });
  files.takes = { 'cut-off.aac': LONG_AGO, 'failed.aac': LONG_AGO };

  await launch();

  expect(Object.keys(files.takes)).toEqual(['cut-off.aac']);
});

it('spares every take on a phone that has another account', async () => {
  await phone.session.signOut();
  await phone.session.register({
    ...phone.credentials,
    email: `2${phone.credentials.email}`,
    displayName: 'Robin',
  });
  files.takes = { 'theirs.aac': LONG_AGO };

  await launch();

  expect(files.takes).toHaveProperty(['theirs.aac']);
});

it('leaves nothing once the account is deleted', async () => {
  files = { caches: { 'new.heic': Date.now() }, takes: { 'failed.aac': Date.now() } };

  await phone.session.deleteAccount(phone.credentials.password);

  expect(files).toEqual({ caches: {}, takes: {} });
});
