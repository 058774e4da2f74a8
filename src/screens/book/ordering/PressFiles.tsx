import { volumeName } from '@plumlet/core/book/pages/titles';
import type { Volume } from '@plumlet/core/book/types';

import { AppText } from '../../../components/AppText';
import type { ReadyBuild } from './BookBuild';
import { PressFileButton } from './PressFileButton';

export function PressFiles({ volume, build, onFailure }: ReadyBuild & { volume: Volume }) {
  const button = { source: { volume, build }, onFailure };
  return (
    <>
      <AppText>
        {volumeName(volume) || 'Your book'} is ready, at full print quality. Keep it, send it to
        family, or take both files to any printer.
      </AppText>
      <PressFileButton {...button} file="interior" label="Save the pages" />
      <PressFileButton {...button} file="cover" label="Save the cover" />
    </>
  );
}
