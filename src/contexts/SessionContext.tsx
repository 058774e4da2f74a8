import { createContext, useEffect, type ReactNode } from 'react';

import type { Session } from '../services/session/Session';
import { useServices } from './ServicesContext';
import { useProvided } from './useProvided';

const SessionContext = createContext<Session | null>(null);

export const useSession = () => useProvided(SessionContext);

export function SessionProvider({ children }: { children: ReactNode }) {
  const { session } = useServices();

  useEffect(() => {
    void session.hold();
    return () => void session.release();
  }, [session]);

  return <SessionContext value={session}>{children}</SessionContext>;
}
