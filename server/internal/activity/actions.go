package activity

import (
	"gorm.io/gorm"

	"stowbook.app/server/internal/database"
)

const selectItemActions = `
	SELECT id AS entry_id, version AS entry_version, author_id, created_at,
		(SELECT display_name FROM users WHERE id = author_id) AS author_display_name,
		entity_type, operation, 1 AS edit_count, differences,
		jsonb_build_array(jsonb_build_object('id', subject_id, 'name', subject_name)) AS subjects
	FROM edits
	WHERE subject_id = @itemID AND collection_id = @collectionID AND version < @beforeVersion
	ORDER BY version DESC
	LIMIT @limit`

// inBatch matches the edits of the batch that the edit named leader begins. A batch ID is the
// client's choice, so only one author's edits in one collection share a batch. No index serves
// the row comparison, which keeps the planner on the batch's index while its statistics are stale.
const inBatch = `
	batch_id = leader.batch_id
	AND (collection_id, author_id) IS NOT DISTINCT FROM (leader.collection_id, leader.author_id)`

const inAction = inBatch + `
	AND entity_type = action.entity_type AND operation = action.operation AND version >= action.first_version`

// selectBatchActions finds each batch by its first edit, so the cost of a page does not depend on
// the edits outside it. A batch can span pushes, each of which has an edit with leads_batch.
const selectBatchActions = `
	WITH leaders AS (
		SELECT * FROM edits leader
		WHERE collection_id = @collectionID AND leads_batch AND version < @beforeVersion
			AND version = (SELECT version FROM edits WHERE ` + inBatch + ` ORDER BY version LIMIT 1)
		ORDER BY version DESC
		LIMIT @limit
	)
	SELECT leader.id AS entry_id, leader.version AS entry_version, leader.author_id, leader.created_at,
		(SELECT display_name FROM users WHERE id = leader.author_id) AS author_display_name,
		action.entity_type, action.operation, action.edit_count,
		(
			SELECT jsonb_agg(jsonb_build_object('id', subject_id, 'name', subject_name) ORDER BY version)
			FROM (SELECT * FROM edits WHERE ` + inAction + ` ORDER BY version LIMIT least(action.edit_count, 3)) sample
		) AS subjects,
		(
			SELECT jsonb_object_agg(key, value)
			FROM jsonb_each((SELECT differences FROM edits WHERE ` + inBatch + ` AND version = action.first_version))
			WHERE action.edit_count = 1 OR NOT EXISTS (
				SELECT FROM edits WHERE ` + inAction + ` AND differences->key->'value' IS DISTINCT FROM value->'value'
			)
		) AS differences
	FROM leaders leader, LATERAL (
		SELECT entity_type, operation, count(*) AS edit_count, min(version) AS first_version
		FROM edits WHERE ` + inBatch + `
		GROUP BY entity_type, operation
	) action
	ORDER BY leader.version DESC, action.first_version`

// readActions returns the actions of the PageSize + 1 latest entries below beforeVersion.
func readActions(tx *gorm.DB, query Query, beforeVersion int64) (rows []actionRow, err error) {
	if err := database.PreferIndexScans(tx); err != nil {
		return nil, err
	}
	statement := selectBatchActions
	if query.ItemID != nil {
		statement = selectItemActions
	}
	err = tx.Raw(statement, map[string]any{
		"collectionID":  query.CollectionID,
		"itemID":        query.ItemID,
		"beforeVersion": beforeVersion,
		"limit":         PageSize + 1,
	}).Scan(&rows).Error
	return rows, err
}
