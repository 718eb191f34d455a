// Package inbox keeps unread counts exact when messages are read or deleted.
package inbox

import (
	"fmt"

	"gorm.io/gorm"
)

const laterMessages = `FROM messages
	WHERE conversation_id = inbox_entries.conversation_id AND sequence > read_sequence AND sender_id <> user_id
		AND jsonb_exists(hidden_from_ids, user_id::text) IS NOT TRUE`

// RecountUnreadMessages lowers the counts of the inbox entries that match query, and cancels the
// reminders that have no unread message left. The caller has locked their conversations.
func RecountUnreadMessages(query *gorm.DB) error {
	// The messages that preceded a member's arrival are after read_sequence, but were never unread.
	err := query.Table("inbox_entries").Where("unread_count > 0").Updates(map[string]any{
		"unread_count": gorm.Expr("LEAST(unread_count, (SELECT count(*) " + laterMessages + "))"),
		"remind_at":    gorm.Expr("CASE WHEN EXISTS (SELECT " + laterMessages + ") THEN remind_at END"),
	}).Error
	if err != nil {
		return fmt.Errorf("recount unread messages: %w", err)
	}
	return nil
}
