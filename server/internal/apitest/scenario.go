package apitest

import (
	"crypto/rand"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/contract"
)

// Password is the password of every account that SignUp creates.
const Password = "correct horse battery"

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// SignUp creates an account with a unique email that counts as verified.
func (s *Server) SignUp(displayName string) *Client {
	s.t.Helper()
	client := s.SignUpUnverified(strings.ToLower(rand.Text())+"@example.com", displayName)
	s.Exec("UPDATE users SET email_verified = true WHERE id = ?", client.User.ID)
	client.User.EmailVerified = true
	return client
}

// SignUpUnverified creates an account and leaves its code in the inbox.
func (s *Server) SignUpUnverified(email, displayName string) *Client {
	s.t.Helper()
	return s.NewSessionClient(s.NewClient().Post("/auth/signup", JSON{"email": email, "password": Password, "displayName": displayName}))
}

// SignIn starts another session for an account whose password is Password.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	return s.NewSessionClient(s.NewClient().Post("/auth/signin", JSON{"email": email, "password": Password}))
}

// NewSessionClient returns a client for the session in a sign-up or sign-in response.
func (s *Server) NewSessionClient(response *Response) *Client {
	s.t.Helper()
	session := Decode[contract.Session](response)
	client := s.NewClient()
	client.Token, client.User = session.Token, session.User
	return client
}

// TakeCode waits for the next mail to email and returns the code in it.
func (e *Environment) TakeCode(email string) string {
	e.t.Helper()
	code := codePattern.FindString(e.SMTP.TakeMail(e.t, email).Body)
	require.NotEmpty(e.t, code)
	return code
}

// CreateCollection creates a private collection that the client owns.
func (c *Client) CreateCollection(name string) contract.Collection {
	c.t.Helper()
	return Decode[contract.Collection](c.Post("/collections", JSON{"id": uuid.New(), "name": name}))
}

// ListCollections returns the collections that the client is a member of.
func (c *Client) ListCollections() []contract.Collection {
	c.t.Helper()
	return Decode[contract.CollectionList](c.Get("/collections")).Collections
}

// SetPublic changes the visibility of a collection.
func (c *Client) SetPublic(collectionID uuid.UUID, isPublic bool) {
	c.t.Helper()
	c.Patch(CollectionPath(collectionID), JSON{"isPublic": isPublic}).RequireSuccess()
}

// Invite invites email to a collection.
func (c *Client) Invite(collectionID uuid.UUID, email string) contract.Invite {
	c.t.Helper()
	return Decode[contract.Invite](c.Post(CollectionPath(collectionID, "invites"), JSON{"email": email}))
}

// AddMember invites member, who accepts, and gives them role.
func (c *Client) AddMember(collectionID uuid.UUID, member *Client, role contract.Role) {
	c.t.Helper()
	invite := c.Invite(collectionID, member.User.Email)
	member.Post("/invites/"+invite.ID.String()+"/accept", nil).RequireSuccess()
	c.SetRole(collectionID, member, role)
}

// SetRole changes the role of member.
func (c *Client) SetRole(collectionID uuid.UUID, member *Client, role contract.Role) {
	c.t.Helper()
	c.Patch(MemberPath(collectionID, member), JSON{"role": role}).RequireSuccess()
}

// RemoveMember ends the membership of member.
func (c *Client) RemoveMember(collectionID uuid.UUID, member *Client) {
	c.t.Helper()
	c.Delete(MemberPath(collectionID, member)).RequireSuccess()
}

// CollectionPath returns /collections/{id}, followed by segments.
func CollectionPath(collectionID uuid.UUID, segments ...string) string {
	return strings.Join(append([]string{"/collections", collectionID.String()}, segments...), "/")
}

// MemberPath returns /collections/{id}/members/{userId}.
func MemberPath(collectionID uuid.UUID, member *Client) string {
	return CollectionPath(collectionID, "members", member.User.ID.String())
}
