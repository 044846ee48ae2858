package collection

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/contract"
)

// NoRole is the role of a non-member. As a minimum role, it admits public viewers.
const NoRole contract.Role = ""

var roleRanks = map[contract.Role]int{
	contract.RoleREAD:  1,
	contract.RoleWRITE: 2,
	contract.RoleADMIN: 3,
	contract.RoleOWNER: 4,
}

// CompareRoles orders roles from NoRole to OWNER, in the manner of cmp.Compare.
func CompareRoles(a, b contract.Role) int {
	return roleRanks[a] - roleRanks[b]
}

// Access is what a user may do in a collection. It is the zero value for a collection that is
// deleted or does not exist.
type Access struct {
	Role           contract.Role
	IsPublic       bool
	IsFormerMember bool
}

// GetAccess reads the access of a user. In a write, call it after the lock is held: a statement
// that also waited for the lock would read the role from before the wait.
func GetAccess(tx *gorm.DB, collectionID, userID uuid.UUID) (Access, error) {
	var access Access
	err := tx.Raw(`
		SELECT coalesce(m.role, '') AS role, c.is_public, f.user_id IS NOT NULL AS is_former_member
		FROM collections c
		LEFT JOIN memberships m ON m.collection_id = c.id AND m.user_id = ?
		LEFT JOIN former_members f ON f.collection_id = c.id AND f.user_id = ?
		WHERE c.id = ?`, userID, userID, collectionID).Scan(&access).Error
	return access, err
}

// Require returns not_found if the user cannot see the collection, and forbidden if their role is
// below minimum.
func (a Access) Require(minimum contract.Role) error {
	if a.Role == NoRole && !a.IsPublic {
		return apierror.NotFound()
	}
	if CompareRoles(a.Role, minimum) < 0 {
		return apierror.Forbidden()
	}
	return nil
}

// Authorize combines GetAccess and Require.
func Authorize(tx *gorm.DB, collectionID, userID uuid.UUID, minimum contract.Role) error {
	access, err := GetAccess(tx, collectionID, userID)
	if err != nil {
		return err
	}
	return access.Require(minimum)
}
