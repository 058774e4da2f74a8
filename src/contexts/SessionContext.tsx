import { createContext, useEffect, useState, type ReactNode } from 'react';

import { Session } from '../services/session/Session';
import { useServices } from './ServicesContext';
import { useProvided } from './useProvided';

const SessionContext = createContext<Session | null>(null);

export const useSession = () => useProvided(SessionContext);

export function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [session] = useState(() => new Session(services));

  useEffect(() => {
    void session.resume();
    return () => void session.account?.close();
  }, [session]);

  return <SessionContext value={session}>{children}</SessionContext>;
}
