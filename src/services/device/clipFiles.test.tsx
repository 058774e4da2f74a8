import { aClipFile } from '@plumlet/core/test/clips';
import { Directory, File, Paths } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';

import { captureDateOf, prepareClip, stillOf } from './clipFiles';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('./jpegs', () => ({ saveJpegs: async () => ({ uri: 'still.jpg' }) }));

const folder = new Directory(Paths.cache, 'ImagePicker');
const raw = {
  'com.apple.quicktime.creationdate': '2026-03-23T14:05:09+0100',
  'com.apple.quicktime.location.ISO6709': '+52.5200+013.4050/',
};

async function pickedUri(contents) {
  const file = new File(folder, 'picked.mov');
  file.write(contents ?? (await aClipFile({ isQuickTime: true, tags: { raw } })));
  return file.uri;
}

/** As on iOS, it gives no frame until it is ready. */
function nextPlayer(status) {
  let frames = [];
  const player = {
    addListener: (_event, hear) =>
      setTimeout(() => {
        if (status === 'readyToPlay') frames = [{ release: () => {} }];
        hear({ status });
      }),
    generateThumbnailsAsync: async () => frames,
    release: jest.fn(),
  };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

beforeEach(() => folder.create());
afterEach(() => folder.delete());

it('reads when a clip was filmed', async () => {
  expect(await captureDateOf(await pickedUri())).toBe('2026-03-23T14:05:09+01:00');
});

it('keeps a copy that has no location', async () => {
  nextPlayer('readyToPlay');

  const { clip } = await prepareClip(await pickedUri(), { durationMs: 2000 });

  expect(Buffer.from(await new File(clip.uri).bytes()).includes('52.52')).toBe(false);
});

it('leaves no copy of a file that is no clip', async () => {
  expect(await prepareClip(await pickedUri('Not a clip'), { durationMs: 0 })).toBeNull();
  expect(folder.list()).toHaveLength(1);
});

it('releases a player that fails, and gives no still', async () => {
  const player = nextPlayer('error');

  expect(await stillOf({ uri: 'clip.mp4' }, 0)).toBeNull();
  expect(player.release).toHaveBeenCalled();
});
