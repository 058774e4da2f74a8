import { sharedServer } from '../../../server/test/testServer';
import { problemText } from '../problemText';
import { answering, offline, online, proxyAnswering, TestPhone } from '../test/TestPhone';
import { download } from './download';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});

const once = (network) => jest.fn(online).mockImplementationOnce(network);
const noRoom = () => Promise.reject(new Error('write failed: ENOSPC (No space left on device)'));

it.each([
  ['a 500', once(answering(500)), 'Something went wrong on our side'],
  ['a rate', once(answering(429)), 'That’s a lot of tries'],
  ['a lost connection', offline, 'Check your connection'],
  ['a break in the download alone', once(offline), 'The download broke off'],
  ['a proxy’s refusal', proxyAnswering(403), 'Something else answered'],
  ['a full phone', noRoom, 'This phone is full'],
])('names %s as the cause', async (_cause, network, words) => {
  phone.network = network;
  const save = (from) => phone.services.mediaFolderOf('outbox').download(from, 'export.zip');

  const failing = download(phone.account.api, { route: '/export', type: 'zip' }, save);

  expect(await failing.catch(problemText)).toMatch(words);
});
