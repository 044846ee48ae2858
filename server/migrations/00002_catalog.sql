-- +goose Up
-- A deleted row stays as a tombstone, so that a pull can report it. is_purged marks one whose
-- content has been erased. deleted_with names the container whose deletion included the row.
-- timestamps maps each edit key to the time of its last update.
CREATE TABLE containers (
    id uuid PRIMARY KEY,
    collection_id uuid NOT NULL REFERENCES collections ON DELETE CASCADE,
    parent_id uuid CHECK (parent_id <> id),
    name text NOT NULL CHECK (char_length(name) <= 80),
    note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 1000),
    sort_index integer NOT NULL DEFAULT 0,
    timestamps jsonb NOT NULL DEFAULT '{}',
    version bigint NOT NULL,
    deleted_at timestamptz,
    deleted_by uuid REFERENCES users ON DELETE SET NULL,
    deleted_with uuid,
    is_purged boolean NOT NULL DEFAULT false,
    UNIQUE (id, collection_id),
    FOREIGN KEY (parent_id, collection_id) REFERENCES containers (id, collection_id) ON DELETE CASCADE
);
CREATE INDEX containers_version ON containers (collection_id, version);
CREATE INDEX containers_parent_id ON containers (parent_id);
CREATE INDEX containers_deleted_by ON containers (deleted_by) WHERE deleted_by IS NOT NULL;
CREATE INDEX containers_deleted_with ON containers (deleted_with) WHERE deleted_with IS NOT NULL;
CREATE INDEX containers_expiry ON containers (deleted_at) WHERE deleted_at IS NOT NULL AND NOT is_purged;
CREATE INDEX containers_trash ON containers (collection_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND deleted_with IS NULL;

CREATE TABLE fields (
    id uuid PRIMARY KEY,
    collection_id uuid NOT NULL REFERENCES collections ON DELETE CASCADE,
    label text NOT NULL CHECK (char_length(label) <= 40),
    type text NOT NULL CHECK (type IN ('string', 'number', 'date')),
    mandatory boolean NOT NULL DEFAULT false,
    show_in_list boolean NOT NULL DEFAULT false,
    searchable boolean NOT NULL DEFAULT true,
    members_only boolean NOT NULL DEFAULT false,
    is_count boolean NOT NULL DEFAULT false,
    show_total boolean NOT NULL DEFAULT false,
    is_due_date boolean NOT NULL DEFAULT false,
    format jsonb NOT NULL,
    sort_order integer NOT NULL DEFAULT 0,
    timestamps jsonb NOT NULL DEFAULT '{}',
    version bigint NOT NULL,
    deleted_at timestamptz,
    is_purged boolean NOT NULL DEFAULT false
);
CREATE INDEX fields_version ON fields (collection_id, version);
CREATE INDEX fields_expiry ON fields (deleted_at) WHERE deleted_at IS NOT NULL AND NOT is_purged;

CREATE TABLE items (
    id uuid PRIMARY KEY,
    collection_id uuid NOT NULL REFERENCES collections ON DELETE CASCADE,
    container_id uuid,
    name text NOT NULL CHECK (char_length(name) <= 120),
    description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 4000),
    field_values jsonb NOT NULL DEFAULT '{}',
    tags jsonb NOT NULL DEFAULT '[]',
    timestamps jsonb NOT NULL DEFAULT '{}',
    version bigint NOT NULL,
    created_by uuid REFERENCES users ON DELETE SET NULL,
    updated_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz,
    deleted_by uuid REFERENCES users ON DELETE SET NULL,
    deleted_with uuid,
    is_purged boolean NOT NULL DEFAULT false,
    FOREIGN KEY (container_id, collection_id) REFERENCES containers (id, collection_id) ON DELETE CASCADE
);
CREATE INDEX items_version ON items (collection_id, version);
CREATE INDEX items_container_id ON items (container_id);
CREATE INDEX items_created_by ON items (created_by);
CREATE INDEX items_deleted_by ON items (deleted_by) WHERE deleted_by IS NOT NULL;
CREATE INDEX items_deleted_with ON items (deleted_with) WHERE deleted_with IS NOT NULL;
CREATE INDEX items_expiry ON items (deleted_at) WHERE deleted_at IS NOT NULL AND NOT is_purged;
CREATE INDEX items_trash ON items (collection_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND deleted_with IS NULL;

-- id is the photo's publicId. A deleted photo keeps its row, so that a repeated upload cannot
-- bring it back.
CREATE TABLE photos (
    id uuid PRIMARY KEY,
    collection_id uuid NOT NULL REFERENCES collections ON DELETE CASCADE,
    item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
    file_id uuid NOT NULL,
    width integer NOT NULL CHECK (width > 0),
    height integer NOT NULL CHECK (height > 0),
    sort_order integer NOT NULL,
    timestamps jsonb NOT NULL DEFAULT '{}',
    created_by uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz
);
CREATE INDEX photos_collection_id ON photos (collection_id, created_at);
CREATE INDEX photos_item_id ON photos (item_id);
CREATE INDEX photos_created_by ON photos (created_by);

-- Every edit has a result, which a repeated request receives. The columns from batch_id on feed
-- Activity, and are set only for an edit that changed something visible. subject_id is the
-- entity, or the item of a photo. leads_batch marks the first such edit of a batch in each push.
CREATE TABLE edits (
    collection_id uuid NOT NULL REFERENCES collections ON DELETE CASCADE,
    id uuid NOT NULL,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    result jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    batch_id uuid,
    leads_batch boolean NOT NULL DEFAULT false,
    version bigint NOT NULL DEFAULT 0,
    entity_type text NOT NULL DEFAULT '',
    operation text NOT NULL DEFAULT '',
    subject_id uuid,
    subject_name text NOT NULL DEFAULT '',
    differences jsonb,
    PRIMARY KEY (collection_id, id)
);
CREATE INDEX edits_author_id ON edits (author_id);
CREATE INDEX edits_batch_leaders ON edits (collection_id, version) WHERE leads_batch;
CREATE INDEX edits_batch_id ON edits (batch_id, version) WHERE batch_id IS NOT NULL;
CREATE INDEX edits_subject_id ON edits (subject_id, version) WHERE subject_id IS NOT NULL;

-- +goose Down
DROP TABLE edits, photos, items, fields, containers;
