import { createContext } from 'react';

import type { AppLock } from '../services/lock/AppLock';
import { useRequiredContext } from './useRequiredContext';

export const AppLockContext = createContext<AppLock | null>(null);

export const useAppLock = () => useRequiredContext(AppLockContext);
