const refoldMemoryOf = (row: 'old' | 'new') =>
  `UPDATE stories SET search_text = NULL WHERE id = ${row}.data ->> 'memoryId';`;

export const addedLines = `
  CREATE INDEX lines_by_memory ON records (data ->> 'memoryId') WHERE kind = 'addedLines';

  -- A memory's search text includes the lines that were added to it.
  CREATE TRIGGER lines_inserted AFTER INSERT ON records WHEN new.kind = 'addedLines' BEGIN
    ${refoldMemoryOf('new')}
  END;
  CREATE TRIGGER lines_updated AFTER UPDATE OF data ON records WHEN new.kind = 'addedLines' BEGIN
    ${refoldMemoryOf('old')}
    ${refoldMemoryOf('new')}
  END;
  CREATE TRIGGER lines_deleted AFTER DELETE ON records WHEN old.kind = 'addedLines' BEGIN
    ${refoldMemoryOf('old')}
  END;

  -- What was folded before still has its apostrophes, hyphens and letter variants.
  UPDATE stories SET search_text = NULL;
`;
