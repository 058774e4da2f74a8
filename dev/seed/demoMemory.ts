import type { Memory } from '@plumlet/core/records/memory';

import type { ClipName } from './pictures/drawClip';
import type { Picture } from './pictures/drawPicture';

export interface DemoMemory extends Partial<Memory> {
  /** Days from the birth, the due date or today. */
  day: number;
  time?: string;
  byPartner?: boolean;
  /** What the other parent adds. */
  addedLines?: string;
  pictures?: Picture[];
  clip?: ClipName;
}
