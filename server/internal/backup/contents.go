package backup

import (
	"bytes"
	"cmp"
	"slices"

	"github.com/google/uuid"

	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/media"
)

// contents is an archive whose IDs are unique and whose references resolve. The edit log checks
// the values. Items stay in the archive, because they can exceed the memory.
type contents struct {
	*archive
	// fields are in display order.
	fields []contract.Field
	// containers are ordered so that each follows its parent.
	containers []contract.Container
	photos     []archivedPhoto
}

type archivedPhoto struct {
	publicID uuid.UUID
	itemID   uuid.UUID
	// index is the photo's position among those of its item.
	index int
}

// pathsByID maps each ID of an archive to the entry that defines it.
type pathsByID map[uuid.UUID]string

func (p pathsByID) define(id uuid.UUID, path string) error {
	if _, exists := p[id]; exists {
		return newInvalidError("This backup is damaged: %s repeats an ID.", path)
	}
	p[id] = path
	return nil
}

func readContents(opened *archive) (*contents, error) {
	read := &contents{archive: opened}
	ids := pathsByID{}
	for _, readEntry := range []func(pathsByID) error{read.readFields, read.readContainers, read.checkItems} {
		if err := readEntry(ids); err != nil {
			return nil, err
		}
	}
	return read, nil
}

func (c *contents) readFields(ids pathsByID) error {
	err := scanRows(c.archive, fieldsPath, catalog.MaxFieldCount, func(field contract.Field) error {
		c.fields = append(c.fields, field)
		return ids.define(field.ID, fieldsPath)
	})
	slices.SortFunc(c.fields, func(a, b contract.Field) int {
		return cmp.Or(cmp.Compare(a.Order, b.Order), bytes.Compare(a.ID[:], b.ID[:]))
	})
	return err
}

func (c *contents) readContainers(ids pathsByID) error {
	childrenByParent := map[uuid.UUID][]contract.Container{}
	containerCount := 0
	err := scanRows(c.archive, containersPath, catalog.MaxContainerCount, func(container contract.Container) error {
		containerCount++
		if container.ParentID == nil {
			c.containers = append(c.containers, container)
		} else {
			childrenByParent[*container.ParentID] = append(childrenByParent[*container.ParentID], container)
		}
		return ids.define(container.ID, containersPath)
	})
	if err != nil {
		return err
	}
	for index := 0; index < len(c.containers); index++ {
		c.containers = append(c.containers, childrenByParent[c.containers[index].ID]...)
	}
	if len(c.containers) != containerCount {
		return newInvalidError("This backup is damaged: a container's parent is missing or lies inside it.")
	}
	return nil
}

func (c *contents) scanItems(visit func(archivedItem) error) error {
	return scanRows(c.archive, itemsPath, catalog.MaxItemCount, visit)
}

func (c *contents) checkItems(ids pathsByID) error {
	return c.scanItems(func(item archivedItem) error {
		if item.ContainerID != nil && ids[*item.ContainerID] != containersPath {
			return newInvalidError("This backup is damaged: an item's container is missing.")
		}
		for fieldID := range item.Values {
			if ids[fieldID] != fieldsPath {
				return newInvalidError("This backup is damaged: an item has a value for a missing field.")
			}
		}
		if len(item.Photos) > media.MaxPhotoCount {
			return newInvalidError("This backup has an item with more than %d photos.", media.MaxPhotoCount)
		}
		for index, photo := range item.Photos {
			// An export omits the file of a photo that is deleted during the download.
			path := buildPhotoPath(photo.PublicID)
			if c.entriesByPath[path] == nil {
				continue
			}
			if err := ids.define(photo.PublicID, itemsPath); err != nil {
				return err
			}
			c.photos = append(c.photos, archivedPhoto{publicID: photo.PublicID, itemID: item.ID, index: index})
		}
		return ids.define(item.ID, itemsPath)
	})
}
