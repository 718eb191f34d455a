// Package messaging holds conversations, their messages, and the blocks and reports that protect their members.
package messaging

import (
	"fmt"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/access"
	"fulmara/internal/clock"
	"fulmara/internal/model"
	"fulmara/internal/ratelimit"
)

// Service implements messaging for both the REST routes and the socket.
type Service struct {
	DB      *gorm.DB
	Bucket  *blob.Bucket
	Clock   clock.Clock
	Limiter ratelimit.Limiter
}

// lockConversation is access.RequireConversation with a row lock until tx ends. The lock makes
// messages commit in the order of their sequence numbers, and keeps unread counts exact.
func lockConversation(tx *gorm.DB, actor model.User, conversationID uuid.UUID) (model.Conversation, error) {
	return access.RequireConversation(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), actor, conversationID)
}

func loadUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	if err := tx.Take(&user, "id = ?", userID).Error; err != nil {
		return user, fmt.Errorf("load user %s: %w", userID, err)
	}
	return user, nil
}
