import type { PullReply } from '@plumlet/core/api/sync';

import { PhoneValue } from '../store/PhoneValue';

export const pullProgress = new PhoneValue<Pick<PullReply, 'cursor' | 'hasMore'>>('pullProgress');
