import { File, Paths } from 'expo-file-system';

import { isOfType } from '../api/fileTypes';
import { anAdtsTake } from '../test/anAdtsTake';
import { takeFiles } from './takeFiles';

const take = new File(Paths.document, 'Audio', 'recording-1.aac');
const name = takeFiles.nameOf({ uri: take.uri });

beforeEach(() => {
  take.create({ intermediates: true, overwrite: true });
  take.write(anAdtsTake(10));
});

it('makes an M4A of the file that the recorder left', async () => {
  const { uri } = await takeFiles.toM4a(name);

  expect(isOfType(await new File(uri).bytes(), 'mp4')).toBe(true);
});

it('finds no sound in a take that is gone', async () => {
  await takeFiles.remove(name);

  expect(await takeFiles.toM4a(name)).toBeNull();
});
