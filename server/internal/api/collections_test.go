package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

func TestNewCollectionIsListedWithTheOwnerRoleAndNoItems(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")

	created := ana.CreateCollection("Coins")

	assert.Equal(t, []contract.Collection{{
		ID: created.ID, Name: "Coins", Icon: "archive", Color: "blue", OwnerDisplayName: "Ana",
		Role: new(contract.RoleOWNER), Version: 1, CreatedAt: created.CreatedAt, UpdatedAt: created.UpdatedAt,
	}}, ana.ListCollections())
}
