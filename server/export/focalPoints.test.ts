import { aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../test/testServer';
import { namesIn, unzip } from './test/unzip';

const server = sharedServer();

describe('a photo with its focal point at the bottom', () => {
  let files;
  beforeAll(async () => {
    const owner = await server.anOwner();
    const id = await owner.uploadPhoto();
    const photos = [{ id, width: 80, height: 120 }];
    const focalPoints = [{ id, x: 0.5, y: 0.9 }];
    await owner.write('memory', aMemory({ type: 'photo', mediaIds: [id], photos, focalPoints }));
    files = await unzip((await owner.get('/export')).body);
  });

  it('keeps it on its chapter’s cover', () => {
    expect(String(files['index.html'])).toContain('object-position: 50% 100%');
  });

  it('keeps it in its chapter', () => {
    expect(String(files[namesIn(files, 'chapters')[0]])).toContain('object-position: 50% 100%');
  });
});
