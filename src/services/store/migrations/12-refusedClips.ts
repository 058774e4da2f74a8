export const refusedClips = `
  -- A clip that the server refused is too large to send again unasked.
  ALTER TABLE uploads ADD COLUMN is_refused INTEGER NOT NULL DEFAULT false;
`;
