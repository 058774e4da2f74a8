import { Platform } from 'react-native';

/** How long Android may take to cover the app with a screen that it has agreed to open. */
const OPENING_MS = 2_000;

let openCount = 0;
let openingUntil = 0;

/**
 * Marks a call that shows a picker, a share sheet or a permission dialog. Android reports each of
 * these as leaving the app, which would otherwise lock it.
 */
export function onSystemScreen<Result>(call: Promise<Result>): Promise<Result> {
  openCount += 1;
  return call.finally(() => (openCount -= 1));
}

/** The same, for a call that Android answers as its screen opens, and not as it closes. */
export async function openSystemScreen(call: Promise<unknown>): Promise<void> {
  await onSystemScreen(call);
  openingUntil = performance.now() + OPENING_MS;
}

export const isBehindSystemScreen = () =>
  Platform.OS === 'android' && (openCount > 0 || performance.now() < openingUntil);
