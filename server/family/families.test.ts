import { sharedServer } from '../test/testServer';

const server = sharedServer();

it('makes one family however many times it is asked at once', async () => {
  const user = await server.aUser();

  const replies = await Promise.all([1, 2, 3].map(() => user.post('/family')));

  const { family } = await user.pull();
  expect(replies.map(({ body }) => body.id)).toEqual([family.id, family.id, family.id]);
});
