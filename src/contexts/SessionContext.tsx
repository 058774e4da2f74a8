import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';

import type { Session } from '../services/session/Session';
import { createQueryClient } from './queryClient';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<Session | null>(null);

export const useSession = () => useRequiredContext(SessionContext);

export function SessionProvider({ children }: { children: ReactNode }) {
  const { session } = useServices();
  // For the signed-out screens. Each account has its own, so that nothing read outlives it.
  const [queries] = useState(createQueryClient);

  useEffect(() => {
    void session.hold();
    return () => void session.release();
  }, [session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
