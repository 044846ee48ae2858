// Package editlog applies pushed edits exactly once, and records each with its result.
package editlog

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
	"stowbook.app/server/internal/edit"
)

// MaxEditCount limits the edits of one push.
const MaxEditCount = 1000

// Service applies pushes.
type Service struct {
	db          *gorm.DB
	collections *collection.Store
	committer   *groupCommitter
}

// NewService returns a Service.
func NewService(db *gorm.DB, collections *collection.Store) *Service {
	service := &Service{db: db, collections: collections}
	service.committer = newGroupCommitter(service.writeGroup)
	return service
}

// submission is one edit of a push, with the result that it has received so far.
type submission struct {
	edit.Edit
	// invalidity is the validation error of an edit that did not parse.
	invalidity *apierror.Error
	result     contract.EditResult
}

// Push applies edits in order, in one transaction for each collection. After an error the
// client repeats the request, and the log answers for the transactions that committed.
func (s *Service) Push(ctx context.Context, authorID uuid.UUID, edits []json.RawMessage) (contract.PushResponse, error) {
	if len(edits) > MaxEditCount {
		return contract.PushResponse{}, apierror.InvalidField("edits", fmt.Sprintf("Send at most %d edits.", MaxEditCount))
	}
	epoch, err := database.GetEpoch(s.db.WithContext(ctx))
	if err != nil {
		return contract.PushResponse{}, err
	}
	serverTime := time.Now().UnixMilli()
	submissions := parseSubmissions(authorID, edits)
	for _, push := range splitByCollection(submissions) {
		err := s.committer.commitPush(ctx, push)
		if apierror.HasCode(err, contract.ErrorCodeNotFound) {
			rejectAll(push.submissions, apierror.NotFound())
		} else if err != nil {
			return contract.PushResponse{}, fmt.Errorf("push to collection %s: %w", push.collectionID, err)
		}
		serverTime = max(serverTime, push.serverTime)
	}
	return contract.PushResponse{Results: listResults(submissions), Epoch: epoch, ServerTime: serverTime}, nil
}

func (s *Service) writeGroup(ctx context.Context, group []*collectionPush) error {
	var submissions []*submission
	for _, push := range group {
		submissions = append(submissions, push.submissions...)
	}
	return s.collections.Write(ctx, group[0].collectionID, func(tx *gorm.DB, locked *collection.Row) error {
		err := applySubmissions(tx, locked, submissions)
		for _, push := range group {
			push.serverTime = locked.ServerTime
		}
		return err
	})
}

// Apply is Push inside a transaction that has locked or inserted the collection. The caller
// passes at most MaxEditCount edits, and saves the collection's row afterwards.
func Apply(tx *gorm.DB, locked *collection.Row, authorID uuid.UUID, edits []json.RawMessage) ([]contract.EditResult, error) {
	submissions := parseSubmissions(authorID, edits)
	for _, push := range splitByCollection(submissions) {
		if push.collectionID != locked.ID {
			rejectAll(push.submissions, apierror.NotFound())
		} else if err := applySubmissions(tx, locked, push.submissions); err != nil {
			return nil, err
		}
	}
	return listResults(submissions), nil
}

func parseSubmissions(authorID uuid.UUID, edits []json.RawMessage) []*submission {
	submissions := make([]*submission, len(edits))
	for index, text := range edits {
		parsed, problems := edit.Parse(text)
		parsed.AuthorID = authorID
		submissions[index] = &submission{Edit: parsed}
		if len(problems) > 0 {
			submissions[index].invalidity = apierror.InvalidFields(problems)
			submissions[index].result = newRejectedResult(parsed.RawID, submissions[index].invalidity)
		}
	}
	return submissions
}

// splitByCollection keeps the order of the push, and omits the edits that name no collection or
// have no ID.
func splitByCollection(submissions []*submission) []*collectionPush {
	var pushes []*collectionPush
	pushesByCollection := map[uuid.UUID]*collectionPush{}
	for _, submitted := range submissions {
		if !submitted.IsAddressable() {
			continue
		}
		push := pushesByCollection[submitted.CollectionID]
		if push == nil {
			push = &collectionPush{collectionID: submitted.CollectionID}
			pushesByCollection[push.collectionID] = push
			pushes = append(pushes, push)
		}
		push.submissions = append(push.submissions, submitted)
	}
	return pushes
}

func rejectAll(submissions []*submission, rejection *apierror.Error) {
	for _, submitted := range submissions {
		submitted.result = newRejectedResult(submitted.RawID, rejection)
	}
}

func listResults(submissions []*submission) []contract.EditResult {
	results := make([]contract.EditResult, len(submissions))
	for index, submitted := range submissions {
		results[index] = submitted.result
	}
	return results
}
