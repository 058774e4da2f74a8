import { inSlices } from './inSlices';

it('takes no further step once it is cancelled', async () => {
  const cancellation = new AbortController();
  function* steps() {
    cancellation.abort();
    yield 0.5;
    return 'finished';
  }

  expect(await inSlices(steps(), cancellation.signal)).toBeNull();
});
