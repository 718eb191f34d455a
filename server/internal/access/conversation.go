package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/model"
)

// RequireConversation returns the conversation when the actor is one of its members now.
// Any other conversation is not found, for a platform admin too.
func RequireConversation(tx *gorm.DB, actor model.User, conversationID uuid.UUID) (model.Conversation, error) {
	var conversation model.Conversation
	err := tx.Scopes(ScopeToConversations(actor, "conversations.id")).Take(&conversation, "id = ?", conversationID).Error
	if err != nil {
		return conversation, fmt.Errorf("load conversation %s: %w", conversationID, err)
	}
	return conversation, nil
}

// ScopeToConversations is a GORM scope that keeps the rows whose conversationIDColumn names a
// conversation that the actor is a member of.
func ScopeToConversations(actor model.User, conversationIDColumn string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("? IN (SELECT list_conversation_members("+conversationIDColumn+"))", actor.ID)
	}
}

// ListConversationMemberIDs returns the users who can read the conversation now.
func ListConversationMemberIDs(tx *gorm.DB, conversationID uuid.UUID) ([]uuid.UUID, error) {
	var memberIDs []uuid.UUID
	if err := tx.Raw("SELECT list_conversation_members(?)", conversationID).Scan(&memberIDs).Error; err != nil {
		return nil, fmt.Errorf("list members of conversation %s: %w", conversationID, err)
	}
	return memberIDs, nil
}

// HasCommonSite reports whether both users can read some site.
func HasCommonSite(tx *gorm.DB, first, second model.User) (bool, error) {
	return hasCommonGrant(tx, getGranteeIDs(first), getGranteeIDs(second))
}

// HasSiteManagedBy reports whether the company manages a site that the user can read.
func HasSiteManagedBy(tx *gorm.DB, user model.User, companyID uuid.UUID) (bool, error) {
	return hasCommonGrant(tx, getGranteeIDs(user), []uuid.UUID{companyID})
}

func hasCommonGrant(tx *gorm.DB, firstGranteeIDs, secondGranteeIDs []uuid.UUID) (bool, error) {
	var exists bool
	err := tx.Raw(`
		SELECT EXISTS (
			SELECT FROM site_grants AS first JOIN site_grants AS second USING (site_id)
			WHERE first.grantee_id IN ? AND second.grantee_id IN ?
		)`, firstGranteeIDs, secondGranteeIDs).Scan(&exists).Error
	if err != nil {
		return false, fmt.Errorf("find a site common to grantees %v and %v: %w", firstGranteeIDs, secondGranteeIDs, err)
	}
	return exists, nil
}
