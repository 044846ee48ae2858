package merge

import (
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/edit"
)

// applyToPhoto ignores an edit of a photo that is gone or was never uploaded: nothing that the
// user entered is lost with it.
func (s *State) applyToPhoto(e edit.Edit) Outcome {
	photo, exists := s.Photos[e.EntityID]
	if !exists || photo.DeletedAt != nil {
		return Outcome{}
	}
	item := s.Items[photo.ItemID]
	outcome := newOutcome(item.ID, item.Name)
	if e.Operation == contract.OperationDelete {
		photo.DeletedAt = &s.Now
	} else {
		winners := s.selectWinners(photo.Timestamps, e.Changes)
		if len(winners) == 0 {
			return Outcome{}
		}
		outcome = newItemUpdateOutcome(item, updateRow(photo, photo.Timestamps, winners, setPhotoOrder), nil)
	}
	s.ChangedPhotos[photo.ID] = photo
	s.storeItem(item)
	return outcome
}

func setPhotoOrder(photo *catalog.Photo, change edit.Change) Difference {
	return swapValue(&photo.SortOrder, change.Value)
}
