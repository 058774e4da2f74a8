import { hash } from 'node:crypto';

/** The same UUID for the same parts, so that repeated work makes nothing twice. */
export function idDerivedFrom(...parts: unknown[]): string {
  const digits = hash('sha256', JSON.stringify(parts), 'hex');
  return digits.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
