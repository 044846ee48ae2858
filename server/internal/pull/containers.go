package pull

import (
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
)

func (r pageReader) readContainers(page *contract.Changes) error {
	var containers []catalog.Container
	if err := r.selectVersionRange(page.Version).Omit("timestamps").Find(&containers).Error; err != nil {
		return err
	}
	for _, container := range containers {
		if container.IsDeleted() {
			page.Containers = append(page.Containers, newTombstone(container.ID))
			continue
		}
		page.Containers = append(page.Containers, contract.Container{
			ID:        container.ID,
			ParentID:  catalog.ToPointer(container.ParentID),
			Name:      container.Name,
			Note:      container.Note,
			SortIndex: container.SortIndex,
		})
	}
	return nil
}
