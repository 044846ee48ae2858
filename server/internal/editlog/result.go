package editlog

import (
	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/merge"
)

func newAppliedResult(editID string, version int64, outcome merge.Outcome) contract.EditResult {
	droppedKeys := append([]string{}, outcome.DroppedKeys...)
	result := contract.EditResult{
		ID:          editID,
		Status:      contract.EditResultStatusApplied,
		Version:     &version,
		DroppedKeys: &droppedKeys,
	}
	if outcome.TargetDeleted {
		result.TargetDeleted = new(true)
	}
	return result
}

func newRejectedResult(editID string, rejection *apierror.Error) contract.EditResult {
	return contract.EditResult{
		ID:          editID,
		Status:      contract.EditResultStatusRejected,
		Code:        &rejection.Code,
		Message:     &rejection.Message,
		FieldErrors: rejection.FieldErrors,
	}
}
