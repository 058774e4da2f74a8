import type { Biometrics } from '../../src/services/device/biometrics';
import type { PrivacyCover } from '../../src/services/device/privacyCover';

/** OK stands for the owner's face. */
export const biometrics: Biometrics = {
  confirmOwner: async (reason) => (confirm(reason) ? 'confirmed' : 'notConfirmed'),
};

/** A browser has no app switcher. */
export const privacyCover: PrivacyCover = { turnOn: async () => {}, turnOff: async () => {} };
