import { createContext } from 'react';

import type { AppLock } from '../services/lock/AppLock';
import { useProvided } from './useProvided';

export const AppLockContext = createContext<AppLock | null>(null);

export const useAppLock = () => useProvided(AppLockContext);
