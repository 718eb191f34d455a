package messaging

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/model"
)

type messageRow struct {
	model.Message
	SenderName string
	Photos     []api.MessagePhoto  `gorm:"serializer:json"`
	Report     *api.AttachedReport `gorm:"serializer:json"`
}

func selectMessages(db *gorm.DB) *gorm.DB {
	return db.Table("messages").Select(`
		messages.*,
		(SELECT display_name FROM users WHERE id = messages.sender_id) AS sender_name,
		(
			SELECT jsonb_agg(jsonb_build_object('id', id, 'widthPx', width_px, 'heightPx', height_px) ORDER BY position)
			FROM message_photos WHERE message_id = messages.id
		) AS photos,
		(
			SELECT jsonb_build_object('id', id, 'title', title, 'number', number)
			FROM reports WHERE id = messages.report_id
		) AS report`)
}

func loadMessage(db *gorm.DB, messageID uuid.UUID) (messageRow, error) {
	var row messageRow
	if err := selectMessages(db).Take(&row, "messages.id = ?", messageID).Error; err != nil {
		return row, fmt.Errorf("load message %s: %w", messageID, err)
	}
	return row, nil
}

func (row messageRow) getState(viewerID uuid.UUID) api.MessageState {
	switch {
	case slices.Contains(row.HiddenFromIDs, viewerID):
		return api.MessageStateHidden
	case row.RemovedAt != nil:
		return api.MessageStateRemoved
	default:
		return api.MessageStateVisible
	}
}

// toMessage returns the message as one member sees it.
func (row messageRow) toMessage(viewerID uuid.UUID) api.Message {
	message := api.Message{
		ID:             row.ID,
		ConversationID: row.ConversationID,
		Sequence:       row.Sequence,
		SenderID:       row.SenderID,
		SenderName:     row.SenderName,
		State:          row.getState(viewerID),
		Photos:         []api.MessagePhoto{},
		SentAt:         row.SentAt,
	}
	if message.State != api.MessageStateVisible {
		return message
	}
	message.Body = row.Body
	message.Photos = append(message.Photos, row.Photos...)
	message.Report = row.Report
	message.QuoteRequest = row.QuoteRequest
	if viewerID != row.SenderID {
		message.QuoteRequest = omitSiteID(row.QuoteRequest)
	}
	return message
}

func toMessages(rows []messageRow, viewerID uuid.UUID) []api.Message {
	messages := make([]api.Message, len(rows))
	for index, row := range rows {
		messages[index] = row.toMessage(viewerID)
	}
	return messages
}

func omitSiteID(request *api.QuoteRequest) *api.QuoteRequest {
	if request == nil || request.Site == nil {
		return request
	}
	site := *request.Site
	site.ID = nil
	return &api.QuoteRequest{Skill: request.Skill, Site: &site}
}
