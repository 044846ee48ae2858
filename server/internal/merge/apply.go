package merge

import (
	"github.com/google/uuid"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/edit"
)

// Outcome describes an applied edit.
type Outcome struct {
	// IsVisible is false when the edit changed no value and no row's existence.
	IsVisible bool
	// SubjectID is the edited entity, or the item of the edited photo.
	SubjectID uuid.UUID
	// SubjectName is the name of the subject after the edit.
	SubjectName string
	// Differences is empty for a creation, whose values the row holds.
	Differences   Differences
	DroppedKeys   []string
	TargetDeleted bool
}

// Differences maps each key whose value an edit changed to that change.
type Differences map[string]Difference

// Difference is the change of one value.
type Difference struct {
	Previous any `json:"previous"`
	Value    any `json:"value"`
	// Delta and Timestamp are set for an increment.
	Delta     *float64 `json:"delta,omitempty"`
	Timestamp int64    `json:"timestamp,omitempty"`
}

// Apply merges one valid edit into the state. A rejection leaves the state unchanged.
func (s *State) Apply(e edit.Edit) (Outcome, *apierror.Error) {
	if s.ForeignIDs[e.EntityID] {
		return Outcome{}, errNotFound
	}
	switch e.EntityType {
	case contract.EntityTypeCollection:
		return s.applyToCollection(e)
	case contract.EntityTypeContainer:
		return s.applyToContainer(e)
	case contract.EntityTypeField:
		return s.applyToField(e)
	case contract.EntityTypeItem:
		return s.applyToItem(e)
	default:
		return s.applyToPhoto(e), nil
	}
}

func newOutcome(subjectID uuid.UUID, subjectName string) Outcome {
	return Outcome{IsVisible: true, SubjectID: subjectID, SubjectName: subjectName}
}

func newUpdateOutcome(subjectID uuid.UUID, subjectName string, differences Differences) Outcome {
	return Outcome{IsVisible: len(differences) > 0, SubjectID: subjectID, SubjectName: subjectName, Differences: differences}
}
