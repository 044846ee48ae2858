package merge_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
)

func TestCreationPastALimitIsRejected(t *testing.T) {
	cases := []struct {
		entityType string
		limit      int
		values     JSON
	}{
		{"item", catalog.MaxItemCount, JSON{"name": "Coin"}},
		{"container", catalog.MaxContainerCount, JSON{"name": "Box"}},
		{"field", catalog.MaxFieldCount, JSON{"label": "Year", "type": "number"}},
	}
	for _, testCase := range cases {
		t.Run(testCase.entityType, func(t *testing.T) {
			owner := apitest.StartOwner(t)
			owner.Server.Exec("UPDATE collections SET "+testCase.entityType+"_count = ?", testCase.limit-1)

			owner.CreateEntity(testCase.entityType, testCase.values)

			owner.RequireRejection(apitest.NewCreation(testCase.entityType, testCase.values), contract.ErrorCodeLimitExceeded)
		})
	}
}

func TestItemRestorationPastTheLimitIsRejected(t *testing.T) {
	tree := startTree(t)
	tree.Apply(apitest.NewItemDeletion(tree.franceItem))
	tree.Server.Exec("UPDATE collections SET item_count = ?", catalog.MaxItemCount)

	tree.RequireRejection(apitest.NewRestoration("item", tree.franceItem), contract.ErrorCodeLimitExceeded)
}

func TestContainerWhoseItemsPassTheLimitStaysInTheTrash(t *testing.T) {
	tree := startTree(t)
	tree.Apply(apitest.NewContainerDeletion(tree.europe, "recursive"))
	tree.Server.Exec("UPDATE collections SET item_count = ?", catalog.MaxItemCount-1)

	tree.RequireRejection(apitest.NewRestoration("container", tree.europe), contract.ErrorCodeLimitExceeded)

	assert.Equal(t, 2, tree.Server.CountRows("items WHERE deleted_at IS NOT NULL"))
}
