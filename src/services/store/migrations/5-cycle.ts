export const cycle = `
  -- Cycles are worked out from every day of flow, which this gives without reading the other days.
  CREATE INDEX flow_days ON records (happened_at)
    WHERE kind = 'cycleDay' AND data ->> 'flow' <> 'none';
`;
