import { aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../test/testServer';
import { namesIn, unzip } from './test/unzip';

const server = sharedServer();

describe('a photo from a pregnancy that ended', () => {
  let files;
  beforeAll(async () => {
    const owner = await server.anOwner();
    const id = await owner.uploadPhoto();
    const scan = { type: 'photo', photos: [{ id, width: 120, height: 80 }], mediaIds: [id] };
    await owner.write('pregnancy', { dueDate: '2026-10-08', endedOn: '2026-06-01' });
    await owner.write('memory', aMemory({ ...scan, occurredAt: '2026-05-01T12:00:00+02:00' }));
    files = await unzip((await owner.get('/export')).body);
  });

  it('isn’t on the export’s first page', () => {
    expect(files['index.html'].toString()).not.toContain('<img');
  });

  it('is in its chapter', () => {
    expect(String(files[namesIn(files, 'chapters')[0]])).toContain('<img');
  });
});
