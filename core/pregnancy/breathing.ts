const BREATH_MS = { in: 4_000, out: 6_000 };

export interface Breath {
  direction: keyof typeof BREATH_MS;
  remainingMs: number;
}

/** Counted from the contraction's start, so that both parents' phones show the same breath. */
export function breathAfter(elapsedMs: number): Breath {
  const whole = BREATH_MS.in + BREATH_MS.out;
  const position = Math.max(0, elapsedMs) % whole;
  return position < BREATH_MS.in
    ? { direction: 'in', remainingMs: BREATH_MS.in - position }
    : { direction: 'out', remainingMs: whole - position };
}
