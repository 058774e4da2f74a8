import { Platform } from 'react-native';

let openCount = 0;

/**
 * Marks a call that shows a picker, a share sheet or a permission dialog. Android reports each of
 * these as leaving the app, which would otherwise lock it.
 */
export function onSystemScreen<Result>(call: Promise<Result>): Promise<Result> {
  openCount += 1;
  return call.finally(() => (openCount -= 1));
}

export const isBehindSystemScreen = () => Platform.OS === 'android' && openCount > 0;
