package merge

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/edit"
)

// incrementItem adds each delta, unless the value was set at a later timestamp. It stores no
// timestamp, so concurrent increments all count.
func (s *State) incrementItem(item *catalog.Item, changes []edit.Change) (Outcome, *apierror.Error) {
	changes, droppedKeys, rejection := s.resolveItemChanges(changes)
	if rejection != nil {
		return Outcome{}, rejection
	}
	differences := Differences{}
	for _, change := range s.selectWinners(item.Timestamps, changes) {
		delta := change.Value.(float64)
		fieldID := change.FieldID.String()
		difference := setCustomValue(item, fieldID, addToCount(item.FieldValues[fieldID], delta))
		// A decrement that stopped at 0 is recorded too, because a late update replays it.
		difference.Delta = &delta
		difference.Timestamp = change.Timestamp
		differences[change.Key] = difference
		s.Increments[item.ID] = append(s.Increments[item.ID], Increment{change.Key, delta, change.Timestamp})
	}
	if len(differences) > 0 {
		s.storeItem(item)
	}
	return newItemUpdateOutcome(item, differences, droppedKeys), nil
}

// replayIncrements returns the value of change plus the recorded increments that were made after it.
func (s *State) replayIncrements(itemID uuid.UUID, change edit.Change) any {
	value := change.Value
	for _, increment := range s.Increments[itemID] {
		if increment.Key == change.Key && increment.Timestamp > change.Timestamp {
			value = addToCount(value, increment.Delta)
		}
	}
	return value
}

// addToCount adds in decimal arithmetic, so that 1.1 - 1 is 0.1. An empty count is 0, and the sum
// stays between 0 and the largest value of a number field.
func addToCount(count any, delta float64) float64 {
	current, _ := count.(float64)
	sum := decimal.NewFromFloat(current).Add(decimal.NewFromFloat(delta)).InexactFloat64()
	return min(max(sum, 0), catalog.MaxNumberMagnitude)
}
