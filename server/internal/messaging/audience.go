package messaging

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
)

// audience divides a conversation's members, other than the sender, for one message.
type audience struct {
	recipientIDs  []uuid.UUID
	hiddenFromIDs []uuid.UUID
}

// resolveAudience says who receives the sender's next message. It refuses a sender who is
// suspended, or who can reach no counterpart.
func resolveAudience(tx *gorm.DB, sender model.User, conversation model.Conversation) (audience, error) {
	if err := requireNotSuspended(tx, sender); err != nil {
		return audience{}, err
	}
	var members []struct {
		model.User
		IsRefusingSender bool
	}
	err := tx.Raw(`
		SELECT users.*,
			EXISTS (SELECT FROM user_blocks WHERE blocker_id = users.id AND blocked_id = @sender)
			OR EXISTS (SELECT FROM message_reports WHERE reporter_id = users.id AND sender_id = @sender AND state = 'open')
			AS is_refusing_sender
		FROM list_conversation_members(@conversation) JOIN users ON users.id = member_id
		WHERE users.id <> @sender`,
		map[string]any{"sender": sender.ID, "conversation": conversation.ID}).Scan(&members).Error
	if err != nil {
		return audience{}, fmt.Errorf("load audience of conversation %s: %w", conversation.ID, err)
	}

	var result audience
	var counterparts []model.User
	for _, member := range members {
		if member.IsRefusingSender {
			result.hiddenFromIDs = append(result.hiddenFromIDs, member.ID)
		} else {
			result.recipientIDs = append(result.recipientIDs, member.ID)
		}
		if isCounterpart(conversation, sender.ID, member.ID) {
			counterparts = append(counterparts, member.User)
		}
	}
	if len(counterparts) == 0 {
		return audience{}, apperror.Forbidden("conversation_has_no_recipient")
	}
	isRecipient := func(user model.User) bool { return slices.Contains(result.recipientIDs, user.ID) }
	if !slices.ContainsFunc(counterparts, isRecipient) {
		return audience{}, apperror.Forbidden("message_blocked")
	}
	isOpen, err := isConversationOpen(tx, conversation, sender, counterparts[0])
	if err == nil && !isOpen {
		err = apperror.Forbidden("conversation_closed")
	}
	return result, err
}

// isCounterpart reports whether two members are on different sides. A company's admins are one side.
func isCounterpart(conversation model.Conversation, firstID, secondID uuid.UUID) bool {
	if conversation.Kind == api.ConversationKindCompany {
		return conversation.IsCreatedBy(firstID) != conversation.IsCreatedBy(secondID)
	}
	return firstID != secondID
}

// isConversationOpen reports whether the shared site or the listing that allowed the conversation still exists.
func isConversationOpen(tx *gorm.DB, conversation model.Conversation, sender, counterpart model.User) (bool, error) {
	switch {
	case conversation.SiteID != nil:
		return true, nil
	case conversation.CompanyID == nil:
		return access.HasCommonSite(tx, sender, counterpart)
	case conversation.IsCreatedBy(sender.ID):
		return canReachCompany(tx, sender, *conversation.CompanyID)
	default:
		return canReachCompany(tx, counterpart, *conversation.CompanyID)
	}
}

func canReachCompany(tx *gorm.DB, user model.User, companyID uuid.UUID) (bool, error) {
	isListed, err := access.IsListedCompany(tx, companyID)
	if isListed || err != nil {
		return isListed, err
	}
	return access.HasSiteManagedBy(tx, user, companyID)
}
