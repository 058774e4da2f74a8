import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { shareNewFile } from './sharing';

export interface Snapshots {
  /** Offers a view to the share sheet as a JPEG of its own size in pixels, with no metadata. */
  share: (view: View, name: string) => Promise<void>;
}

export const snapshots: Snapshots = {
  async share(view, name) {
    const jpeg = await captureRef(view, {
      format: 'jpg',
      quality: 0.9,
      // On Android, the library's own file may go to external storage.
      result: 'base64',
      // Otherwise iOS may draw a view that is taller than the screen as a blank.
      useRenderInContext: true,
    });
    await shareNewFile(name, 'image/jpeg', (file) => file.write(jpeg, { encoding: 'base64' }));
  },
};
