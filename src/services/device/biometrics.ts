import { authenticateAsync } from 'expo-local-authentication';

import { onSystemScreen } from './systemScreens';

export type BiometricResult = 'confirmed' | 'notConfirmed' | 'noPasscode';

export interface Biometrics {
  /** Asks for a face or a fingerprint, and falls back to the phone's passcode. */
  confirmOwner: (reason: string) => Promise<BiometricResult>;
}

// How Android and iOS each say that the phone has no screen lock at all.
const NO_PASSCODE = ['not_enrolled', 'passcode_not_set'];

export const biometrics: Biometrics = {
  async confirmOwner(promptMessage) {
    const result = await onSystemScreen(
      authenticateAsync({ promptMessage, requireConfirmation: false }),
    );
    if (result.success) return 'confirmed';
    return NO_PASSCODE.includes(result.error) ? 'noPasscode' : 'notConfirmed';
  },
};
