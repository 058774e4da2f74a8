import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on until the function that it returns is called. */
export type KeepAwake = () => () => void;

export const keepAwake: KeepAwake = () => {
  const tag = randomUUID();
  // Android refuses both calls once the activity is gone, and then there is no screen to keep on.
  activateKeepAwakeAsync(tag).catch(() => {});
  return () => void deactivateKeepAwake(tag).catch(() => {});
};
