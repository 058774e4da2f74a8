import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Tells the voice assistant whose log it writes to. That lasts after the app has closed. */
export function useVoiceListener(userId: string | null) {
  const { voiceInbox } = useServices();
  useEffect(() => {
    voiceInbox.listenFor(userId).catch((error: unknown) => console.warn(error));
  }, [voiceInbox, userId]);
}
