-- A build's memory_ids also name the added lines on its pages, which their writer can take back.
CREATE TRIGGER lapse_builds_with_lines AFTER INSERT OR UPDATE OF data ON records FOR EACH ROW
WHEN (new.kind = 'addedLines' AND new.data IS NULL AND new.space_type = 'shared')
EXECUTE FUNCTION lapse_builds_with_memory();
