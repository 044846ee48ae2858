package merge

import (
	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/edit"
)

func (s *State) deleteContainer(container *catalog.Container, e edit.Edit) Outcome {
	if container.IsDeleted() {
		return Outcome{}
	}
	deleteMode := e.GetValue(edit.KeyDeleteMode)
	container.Deletion = s.newDeletion(e.AuthorID)
	container.Version = s.Collection.NextVersion()
	s.Collection.ContainerCount--
	if deleteMode == edit.DeleteModeRecursive {
		deletion := container.Deletion
		deletion.DeletedWith = catalog.Reference(container.ID)
		s.setContentsDeletion(deletion)
		s.Collection.ContainerCount -= len(s.Contents.Containers)
		s.Collection.ItemCount -= len(s.Contents.Items)
	} else {
		s.moveContentsToLiveContainers()
	}
	s.allocateContentsVersions()
	return newUpdateOutcome(container.ID, container.Name, Differences{edit.KeyDeleteMode: {Value: deleteMode}})
}

func (s *State) restoreContainer(container *catalog.Container) (Outcome, *apierror.Error) {
	if !container.IsDeleted() {
		return Outcome{}, nil
	}
	containerCount := s.Collection.ContainerCount + 1 + len(s.Contents.Containers)
	itemCount := s.Collection.ItemCount + len(s.Contents.Items)
	if containerCount > catalog.MaxContainerCount {
		return Outcome{}, errContainerLimit
	}
	if itemCount > catalog.MaxItemCount {
		return Outcome{}, errItemLimit
	}
	s.Collection.ContainerCount = containerCount
	s.Collection.ItemCount = itemCount
	container.Deletion = catalog.Deletion{}
	s.setContentsDeletion(catalog.Deletion{})
	container.ParentID = s.findLiveContainer(container.ParentID)
	container.Version = s.Collection.NextVersion()
	// A row that was moved while in the trash can have a parent that was deleted later.
	s.moveContentsToLiveContainers()
	s.allocateContentsVersions()
	return newOutcome(container.ID, container.Name), nil
}

func (s *State) setContentsDeletion(deletion catalog.Deletion) {
	for _, container := range s.Contents.Containers {
		container.Deletion = deletion
	}
	for _, item := range s.Contents.Items {
		item.Deletion = deletion
	}
}

func (s *State) moveContentsToLiveContainers() {
	for _, container := range s.Contents.Containers {
		container.ParentID = s.findLiveContainer(container.ParentID)
	}
	for _, item := range s.Contents.Items {
		item.ContainerID = s.findLiveContainer(item.ContainerID)
	}
}

func (s *State) allocateContentsVersions() {
	for _, container := range s.Contents.Containers {
		container.Version = s.Collection.NextVersion()
	}
	for _, item := range s.Contents.Items {
		item.Version = s.Collection.NextVersion()
	}
}
