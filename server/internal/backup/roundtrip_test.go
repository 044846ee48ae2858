package backup_test

import (
	"bytes"
	"cmp"
	"crypto/sha256"
	"fmt"
	"maps"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/media/mediatest"
)

const roundTripSeedCount = 25

var (
	awkwardRunes = rapid.RuneFrom([]rune("\"'\\/\n\r\t ,;=<>&%.\u2028aZ0éя宝🪙"))
	textValues   = rapid.StringOfN(awkwardRunes, 0, 18, -1)
	names        = textValues.Filter(func(text string) bool { return strings.TrimSpace(text) != "" })

	valuesByFieldType = map[string]*rapid.Generator[any]{
		"string": names.AsAny(),
		"number": rapid.Float64Range(-1e15, 1e15).AsAny(),
		"date": rapid.Map(rapid.IntRange(0, 3_652_058), func(dayCount int) any {
			return time.Time{}.AddDate(0, 0, dayCount).Format(time.DateOnly)
		}),
	}
)

// sample is the history of a generated collection.
type sample struct {
	collection   apitest.JSON
	edits        []apitest.Edit
	photoItemIDs []uuid.UUID
}

func drawField(t *rapid.T, fieldType string) apitest.Edit {
	values := apitest.JSON{
		"label": names.Draw(t, "label"),
		"type":  fieldType,
		"order": rapid.IntRange(-1, 1).Draw(t, "order"),
		"format": apitest.JSON{
			"prefix":       textValues.Draw(t, "prefix"),
			"suffix":       textValues.Draw(t, "suffix"),
			"decimals":     rapid.IntRange(0, 6).Draw(t, "decimals"),
			"thousandsSep": rapid.Bool().Draw(t, "thousandsSep"),
			"datePattern":  rapid.SampledFrom([]string{"yyyy", "dd/MM/yyyy"}).Draw(t, "datePattern"),
			"textCase":     rapid.SampledFrom([]string{"none", "title"}).Draw(t, "textCase"),
		},
	}
	for _, key := range []string{"mandatory", "showInList", "searchable", "membersOnly", "isCount", "showTotal", "isDueDate"} {
		values[key] = rapid.Bool().Draw(t, key)
	}
	return apitest.NewCreation("field", values)
}

func drawItem(t *rapid.T, fields []apitest.Edit, containerIDs []any) apitest.Edit {
	values := apitest.JSON{
		"name":        names.Draw(t, "name"),
		"description": textValues.Draw(t, "description"),
		"containerId": rapid.SampledFrom(containerIDs).Draw(t, "containerId"),
	}
	for _, field := range fields {
		if rapid.Bool().Draw(t, "hasValue") {
			values[apitest.ValueKey(field.EntityID)] = valuesByFieldType[field.Values["type"].(string)].Draw(t, "value")
		}
	}
	for _, tag := range rapid.SliceOfN(names, 0, 3).Draw(t, "tags") {
		values["tags."+strings.ToLower(strings.TrimSpace(tag))] = true
	}
	return apitest.NewCreation("item", values)
}

func drawSample(t *rapid.T) sample {
	drawn := sample{collection: apitest.JSON{
		"name":        names.Draw(t, "name"),
		"description": textValues.Draw(t, "description"),
		"icon":        rapid.StringMatching(`[a-z-]{1,12}`).Draw(t, "icon"),
		"color":       rapid.StringMatching(`[a-z]{1,12}`).Draw(t, "color"),
	}}

	var fields []apitest.Edit
	for _, fieldType := range rapid.SliceOfN(rapid.SampledFrom([]string{"string", "number", "date"}), 0, 6).Draw(t, "fieldTypes") {
		fields = append(fields, drawField(t, fieldType))
	}
	drawn.edits = slices.Clone(fields)

	containerIDs := []any{nil}
	var laterEdits []apitest.Edit
	for index := range rapid.IntRange(0, 8).Draw(t, "containerCount") {
		container := apitest.NewCreation("container", apitest.JSON{
			"name":      names.Draw(t, "name"),
			"note":      textValues.Draw(t, "note"),
			"parentId":  rapid.SampledFrom(containerIDs).Draw(t, "parentId"),
			"sortIndex": index,
		})
		drawn.edits = append(drawn.edits, container)
		containerIDs = append(containerIDs, container.EntityID)
		// An update makes a parent follow its children in the archive.
		laterEdits = append(laterEdits, rapid.SampledFrom([]apitest.Edit{
			apitest.NewEdit("update", "container", container.EntityID, apitest.JSON{"name": names.Draw(t, "newName")}),
			apitest.NewEdit("update", "container", container.EntityID, apitest.JSON{"note": ""}),
			apitest.NewContainerDeletion(container.EntityID, "move_contents"),
		}).Draw(t, "laterEdit"))
	}

	for range rapid.IntRange(1, 12).Draw(t, "itemCount") {
		item := drawItem(t, fields, containerIDs)
		drawn.edits = append(drawn.edits, item)
		drawn.photoItemIDs = append(drawn.photoItemIDs, slices.Repeat([]uuid.UUID{item.EntityID}, rapid.IntRange(0, 2).Draw(t, "photoCount"))...)
	}
	slices.Reverse(laterEdits)
	drawn.edits = append(drawn.edits, laterEdits...)
	return drawn
}

// description is what a user sees of a collection, with names and positions in place of IDs.
type description struct {
	collection []string
	fields     []contract.Field
	containers []string
	items      []string
}

func describeCollection(device *apitest.Device) description {
	replica := device.Pull()
	details := replica.Collection
	described := description{collection: []string{details.Name, details.Description, details.Icon, details.Color, fmt.Sprint(details.ItemCount)}}

	fields := slices.SortedFunc(maps.Values(replica.Fields), func(a, b apitest.PulledField) int {
		return cmp.Or(cmp.Compare(a.Order, b.Order), bytes.Compare(a.ID[:], b.ID[:]))
	})
	for _, field := range fields {
		field.ID, field.Order = uuid.Nil, 0
		described.fields = append(described.fields, field.Field)
	}

	describePath := func(containerID *uuid.UUID) (path string) {
		for ; containerID != nil; containerID = replica.Containers[*containerID].ParentID {
			container := replica.Containers[*containerID]
			path += fmt.Sprintf("%q %q %d in ", container.Name, container.Note, container.SortIndex)
		}
		return path
	}
	for id := range replica.Containers {
		described.containers = append(described.containers, describePath(&id))
	}

	for _, item := range replica.Items {
		text := fmt.Sprintf("%q %q %q %s", item.Name, item.Description, item.Tags, describePath(item.ContainerID))
		for _, field := range fields {
			text += fmt.Sprintf(" %#v", item.Values[field.ID.String()])
		}
		for _, photo := range item.Photos {
			text += fmt.Sprintf(" %dx%d %x", photo.Width, photo.Height, sha256.Sum256(device.Get(apitest.MediaPath(photo.PublicID)).Body))
		}
		described.items = append(described.items, text)
	}
	slices.Sort(described.containers)
	slices.Sort(described.items)
	return described
}

func TestBackupThenRestoreGivesTheSameCollection(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	for seed := range roundTripSeedCount {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			ana := server.WithTest(t).SignUp("Ana")
			drawn := rapid.Custom(drawSample).Example(seed)
			original := ana.OpenCollection(ana.CreateCollection("Coins").ID)
			original.Apply(append(drawn.edits, apitest.NewEdit("update", "collection", original.CollectionID, drawn.collection))...)
			for index, itemID := range drawn.photoItemIDs {
				// Equal orders sort by ID, which a restore changes.
				fields := map[string]string{"publicId": uuid.NewString(), "order": "0"}
				ana.Post(apitest.PhotosPath(itemID), apitest.BuildMultipart(t, fields, mediatest.NewJPEG(t, 8+index, 8))).RequireSuccess()
			}

			restored := restoreArchive(ana, ana.DownloadBackup(original.CollectionID))

			require.Equal(t, describeCollection(original), describeCollection(restored))
		})
	}
}
