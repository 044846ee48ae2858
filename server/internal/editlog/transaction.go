package editlog

import (
	"cmp"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/database"
	"stowbook.app/server/internal/edit"
	"stowbook.app/server/internal/merge"
)

// transaction applies edits to one locked collection.
type transaction struct {
	tx             *gorm.DB
	locked         *collection.Row
	now            time.Time
	accessByAuthor map[uuid.UUID]collection.Access
	// records holds the stored and the new records of the submitted IDs.
	records map[uuid.UUID]*Record
	// ledBatches holds the batches that have a new record with LeadsBatch.
	ledBatches map[batchKey]bool
}

// batchKey includes the author, because a batch ID is the client's choice.
type batchKey struct {
	authorID uuid.UUID
	batchID  uuid.UUID
}

// applySubmissions sets the result of each submission. It reads the log and the roles after the
// lock is held, so it sees every earlier copy of an edit and every earlier change of role.
func applySubmissions(tx *gorm.DB, locked *collection.Row, submissions []*submission) (err error) {
	t := transaction{tx: tx, locked: locked, now: time.Now(), ledBatches: map[batchKey]bool{}}
	editIDs := make([]uuid.UUID, len(submissions))
	for index, submitted := range submissions {
		editIDs[index] = submitted.ID
	}
	if t.records, err = loadRecords(tx, locked.ID, editIDs); err != nil {
		return err
	}
	if t.accessByAuthor, err = loadAccess(tx, locked.ID, submissions); err != nil {
		return err
	}
	mergeable, rejectedRecords := t.admitSubmissions(submissions)
	for _, sequence := range splitAtCascades(mergeable) {
		if err := t.mergeSequence(sequence); err != nil {
			return err
		}
	}
	for _, submitted := range submissions {
		if record := t.records[submitted.ID]; record != nil && record.AuthorID.UUID == submitted.AuthorID {
			submitted.result = record.Result
		}
	}
	return database.InsertRows(tx, rejectedRecords)
}

func loadAccess(tx *gorm.DB, collectionID uuid.UUID, submissions []*submission) (map[uuid.UUID]collection.Access, error) {
	accessByAuthor := map[uuid.UUID]collection.Access{}
	for _, submitted := range submissions {
		if _, isLoaded := accessByAuthor[submitted.AuthorID]; isLoaded {
			continue
		}
		access, err := collection.GetAccess(tx, collectionID, submitted.AuthorID)
		if err != nil {
			return nil, err
		}
		accessByAuthor[submitted.AuthorID] = access
	}
	return accessByAuthor, nil
}

// admitSubmissions adds a record for each new edit of a current or former member. It returns the
// edits among them that are valid and permitted, and the records of the others.
func (t *transaction) admitSubmissions(submissions []*submission) (mergeable []edit.Edit, rejectedRecords []*Record) {
	for _, submitted := range submissions {
		access := t.accessByAuthor[submitted.AuthorID]
		wasEverMember := access.Role != collection.NoRole || access.IsFormerMember
		rejection, _ := errors.AsType[*apierror.Error](access.Require(submitted.GetRequiredRole()))
		if t.records[submitted.ID] != nil || !wasEverMember {
			// The record's result replaces this one when the record has the same author.
			submitted.result = newRejectedResult(submitted.RawID, cmp.Or(rejection, merge.ErrAlreadyExists))
			continue
		}
		record := t.addRecord(submitted.Edit)
		if rejection = cmp.Or(rejection, submitted.invalidity); rejection != nil {
			record.Result = newRejectedResult(submitted.RawID, rejection)
			rejectedRecords = append(rejectedRecords, record)
			continue
		}
		mergeable = append(mergeable, submitted.Edit)
	}
	return mergeable, rejectedRecords
}

func (t *transaction) addRecord(e edit.Edit) *Record {
	record := &Record{CollectionID: t.locked.ID, ID: e.ID, AuthorID: catalog.Reference(e.AuthorID), CreatedAt: t.now}
	t.records[e.ID] = record
	return record
}

// splitAtCascades puts each edit that can cascade in a sequence of its own. The rows that it
// reaches are found in the database, so every earlier edit must be written first.
func splitAtCascades(edits []edit.Edit) [][]edit.Edit {
	var sequences [][]edit.Edit
	for len(edits) > 0 {
		length := slices.IndexFunc(edits, edit.Edit.CanCascade)
		if length < 0 {
			length = len(edits)
		}
		length = max(length, 1)
		sequences = append(sequences, edits[:length])
		edits = edits[length:]
	}
	return sequences
}

// mergeSequence loads the rows that edits touch, merges in memory and writes in batches. It
// also writes the records, because a later sequence can have to replay their increments.
func (t *transaction) mergeSequence(edits []edit.Edit) error {
	initialVersion := t.locked.Version
	state := merge.NewState(t.locked, t.now)
	if err := loadState(t.tx, state, edits); err != nil {
		return err
	}
	records := make([]*Record, len(edits))
	for index, e := range edits {
		record := t.records[e.ID]
		records[index] = record
		outcome, rejection := state.Apply(e)
		if rejection != nil {
			record.Result = newRejectedResult(e.RawID, rejection)
			continue
		}
		record.Result = newAppliedResult(e.RawID, t.locked.Version, outcome)
		if outcome.IsVisible {
			t.addActivity(record, e, outcome)
		}
	}
	if err := saveState(t.tx, state, initialVersion); err != nil {
		return err
	}
	return database.InsertRows(t.tx, records)
}

func (t *transaction) addActivity(record *Record, e edit.Edit, outcome merge.Outcome) {
	batch := batchKey{authorID: e.AuthorID, batchID: e.BatchID}
	record.BatchID = catalog.Reference(e.BatchID)
	record.LeadsBatch = !t.ledBatches[batch]
	record.Version = t.locked.Version
	record.EntityType = e.EntityType
	record.Operation = e.Operation
	record.SubjectID = catalog.Reference(outcome.SubjectID)
	record.SubjectName = outcome.SubjectName
	record.Differences = outcome.Differences
	t.ledBatches[batch] = true
}
