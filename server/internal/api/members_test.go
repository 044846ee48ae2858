package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

// sharedCollection is a collection with an owner and one more member.
type sharedCollection struct {
	server *apitest.Server
	id     uuid.UUID
	owner  *apitest.Client
	member *apitest.Client
}

func shareCollection(t *testing.T, role contract.Role) sharedCollection {
	t.Helper()
	server := apitest.Start(t)
	owner, member := server.SignUp("Ana"), server.SignUp("Ben")
	id := owner.CreateCollection("Coins").ID
	owner.AddMember(id, member, role)
	return sharedCollection{server: server, id: id, owner: owner, member: member}
}

func listMembers(client *apitest.Client, collectionID uuid.UUID) []contract.Member {
	return apitest.Decode[contract.MemberList](client.Get(apitest.CollectionPath(collectionID, "members"))).Members
}

func describeMembers(client *apitest.Client, collectionID uuid.UUID) []string {
	var descriptions []string
	for _, member := range listMembers(client, collectionID) {
		descriptions = append(descriptions, member.DisplayName+" "+string(member.Role))
	}
	return descriptions
}

func postOwnership(client *apitest.Client, collectionID, newOwnerID uuid.UUID) *apitest.Response {
	return client.Post(apitest.CollectionPath(collectionID, "ownership"), apitest.JSON{"userId": newOwnerID})
}

func requireForbidden(response *apitest.Response) {
	response.RequireError(http.StatusForbidden, contract.ErrorCodeForbidden)
}

func TestMembersAreListedHighestRoleFirst(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleREAD)
	shared.owner.AddMember(shared.id, shared.server.SignUp("Cleo"), contract.RoleADMIN)

	assert.Equal(t, []string{"Ana OWNER", "Cleo ADMIN", "Ben READ"}, describeMembers(shared.member, shared.id))
}

func TestAdminGrantsRolesUpToAdmin(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleADMIN)
	cleo := shared.server.SignUp("Cleo")

	shared.member.AddMember(shared.id, cleo, contract.RoleADMIN)

	assert.Equal(t, contract.RoleADMIN, *cleo.ListCollections()[0].Role)
	shared.member.Patch(apitest.MemberPath(shared.id, cleo), apitest.JSON{"role": "OWNER"}).RequireFieldError("role")
}

func TestNobodyDemotesOrRemovesTheOwner(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleADMIN)
	ownerPath := apitest.MemberPath(shared.id, shared.owner)

	for _, client := range []*apitest.Client{shared.member, shared.owner} {
		requireForbidden(client.Patch(ownerPath, apitest.JSON{"role": "READ"}))
		requireForbidden(client.Delete(ownerPath))
	}
}

func TestRoleChangeDoesNotAddANonMember(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleREAD)

	requireNotFound(shared.owner.Patch(apitest.MemberPath(shared.id, shared.server.SignUp("Cleo")), apitest.JSON{"role": "READ"}))
}

func TestReaderCanLeave(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleREAD)

	shared.member.RemoveMember(shared.id, shared.member)

	assert.Empty(t, shared.member.ListCollections())
}

func TestRemovedMemberCanRejoinAndLeaveAgain(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleREAD)
	shared.owner.RemoveMember(shared.id, shared.member)

	shared.owner.AddMember(shared.id, shared.member, contract.RoleREAD)
	shared.owner.RemoveMember(shared.id, shared.member)

	assert.Equal(t, []string{"Ana OWNER"}, describeMembers(shared.owner, shared.id))
}

func TestTransferMakesThePreviousOwnerAnAdmin(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleREAD)

	transferred := apitest.Decode[contract.Collection](postOwnership(shared.owner, shared.id, shared.member.User.ID))

	assert.Equal(t, "Ben", transferred.OwnerDisplayName)
	assert.Equal(t, []string{"Ben OWNER", "Ana ADMIN"}, describeMembers(shared.owner, shared.id))
}

func TestTransferNeedsAnotherMember(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleREAD)

	postOwnership(shared.owner, shared.id, shared.owner.User.ID).RequireFieldError("userId")
	postOwnership(shared.owner, shared.id, shared.server.SignUp("Cleo").User.ID).RequireFieldError("userId")
}

func TestTransferredCollectionSurvivesThePreviousOwnersAccount(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleREAD)
	postOwnership(shared.owner, shared.id, shared.member.User.ID).RequireSuccess()

	shared.owner.Delete("/account").RequireSuccess()

	assert.Equal(t, []string{"Ben OWNER"}, describeMembers(shared.member, shared.id))
}

func TestRoleIsReadAfterTheLockIsHeld(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleADMIN)
	demotion := shared.server.LockCollection(shared.id)
	awaitChange := shared.member.StartRequest(http.MethodPatch, apitest.CollectionPath(shared.id), apitest.JSON{"isPublic": true})
	shared.server.WaitForBlockedSessions(1)

	require.NoError(t, demotion.Exec("UPDATE memberships SET role = 'READ' WHERE role = 'ADMIN'").Error)
	require.NoError(t, demotion.Commit().Error)

	requireForbidden(awaitChange())
}

func TestRoleChangeWaitsForTheCollectionsLock(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleWRITE)
	push := shared.server.LockCollection(shared.id)

	awaitChange := shared.owner.StartRequest(http.MethodPatch, apitest.MemberPath(shared.id, shared.member), apitest.JSON{"role": "READ"})
	shared.server.WaitForBlockedSessions(1)

	assert.Equal(t, contract.RoleWRITE, *shared.member.ListCollections()[0].Role)
	require.NoError(t, push.Commit().Error)
	awaitChange().RequireSuccess()
}

func TestGoingPrivateAffectsOnlyNonMembers(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleREAD)
	viewer := shared.server.SignUp("Cleo")
	changesPath := apitest.CollectionPath(shared.id, "changes")
	shared.owner.SetPublic(shared.id, true)
	viewer.Get(changesPath).RequireSuccess()

	shared.owner.SetPublic(shared.id, false)

	requireNotFound(viewer.Get(changesPath))
	shared.member.Get(changesPath).RequireSuccess()
}
