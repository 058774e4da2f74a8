import { volumeName } from '@plumlet/core/book/pages/titles';
import type { Volume } from '@plumlet/core/book/types';

import { AppText } from '../../../components/AppText';
import type { GetBuild } from './BookBuild';
import { PressFileButton } from './PressFileButton';

export function PressFiles({ volume, getBuild }: { volume: Volume; getBuild: GetBuild }) {
  async function getSource(signal: AbortSignal) {
    const build = await getBuild(signal);
    return build && { volume, build };
  }

  return (
    <>
      <AppText>
        {volumeName(volume) || 'Your book'} is ready, at full print quality. Keep it, send it to
        family, or take both files to any printer.
      </AppText>
      <PressFileButton getSource={getSource} file="interior" label="Save the pages" />
      <PressFileButton getSource={getSource} file="cover" label="Save the cover" />
    </>
  );
}
