import type { Child } from '@plumlet/core/records/family';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import type { Write } from '../store/RecordStore';

export const childWrite = (data: Child): Write<'child'> => ({
  kind: 'child',
  id: FIRST_CHILD_ID,
  data,
});
