-- +goose Up
-- Every stored file is named either by a live photo or by a row here. An upload inserts its row
-- before it writes the file, and deletes the row when it inserts the photo. So a crash at any
-- point leaves no file that the cleanup job does not know.
CREATE TABLE unreferenced_files (
    file_id uuid PRIMARY KEY,
    delete_after timestamptz NOT NULL
);
CREATE INDEX unreferenced_files_delete_after ON unreferenced_files (delete_after);

-- A trigger also sees the rows that a cascade deletes.
-- +goose StatementBegin
CREATE FUNCTION schedule_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO unreferenced_files (file_id, delete_after) VALUES (OLD.file_id, now())
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER photos_deleted AFTER DELETE ON photos
    FOR EACH ROW WHEN (OLD.deleted_at IS NULL) EXECUTE FUNCTION schedule_file_deletion();
CREATE TRIGGER photos_marked_deleted AFTER UPDATE OF deleted_at ON photos
    FOR EACH ROW WHEN (OLD.deleted_at IS NULL AND NEW.deleted_at IS NOT NULL)
    EXECUTE FUNCTION schedule_file_deletion();

-- +goose Down
DROP FUNCTION schedule_file_deletion CASCADE;
DROP TABLE unreferenced_files;
