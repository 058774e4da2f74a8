import { networkInterfaces } from 'node:os';

/** This computer's address for a phone on the same network. */
export function networkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? 'localhost'
  );
}
