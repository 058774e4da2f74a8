ALTER TABLE files DROP CONSTRAINT files_kind_check;
ALTER TABLE files ADD CHECK (kind IN ('photo', 'audio', 'video'));
