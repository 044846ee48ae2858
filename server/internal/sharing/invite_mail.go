package sharing

import (
	"cmp"
	"fmt"
	"strings"

	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/mail"
)

const inviteBody = `%s invited you to the collection “%s” in Stowbook.

To join, open the Stowbook app, sign in or sign up as %s, and go to Invites.

The invite is valid for %.0f days. If you don't want to join, you can ignore this email.
`

func composeInviteMail(invite contract.Invite) mail.Message {
	inviter := cmp.Or(collapseWhitespace(invite.InviterDisplayName), "Someone")
	name := collapseWhitespace(invite.CollectionName)
	return mail.Message{
		Recipient: invite.Email,
		Subject:   fmt.Sprintf("%s invited you to “%s”", inviter, name),
		Body:      fmt.Sprintf(inviteBody, inviter, name, invite.Email, inviteLifetime.Hours()/24),
	}
}

// collapseWhitespace keeps users' text on one line, so it cannot pose as a part of the message.
func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
