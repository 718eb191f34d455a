package messaging_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
)

func getPhotoPath(photo api.MessagePhoto) string {
	return "/message-photos/" + photo.ID.String()
}

func TestPhotosArriveInTheOrderOfTheMessage(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)
		first, second := c.customer.UploadMessagePhoto(c.id), c.customer.UploadMessagePhoto(c.id)

		send(c.customer, api.MessageInput{ConversationID: c.id, PhotoIds: &[]uuid.UUID{second.ID, first.ID}})

		assert.Equal(t, []api.MessagePhoto{second, first}, c.admin.ListMessages(c.id)[0].Photos)
	})
}

func TestMessageIsRefusedWithAnotherUsersPhoto(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)
		photo := c.admin.UploadMessagePhoto(c.id)

		result := send(c.customer, api.MessageInput{ConversationID: c.id, PhotoIds: &[]uuid.UUID{photo.ID}})

		assert.Equal(t, "not_found", result.Error.Code)
		assert.Empty(t, c.admin.ListMessages(c.id))
	})
}

func TestRecipientDownloadsAPhotoInBothSizes(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	path := getPhotoPath(c.customer.SendPhoto(c.id).Photos[0])

	for query, expectedWidth := range map[string]int{"": 800, "?size=thumbnail": 400} {
		config, err := jpeg.DecodeConfig(bytes.NewReader(c.admin.Get(path + query).Body))
		require.NoError(t, err)
		assert.Equal(t, expectedWidth, config.Width)
	}
}

func TestPhotoIsPrivateUntilItsMessageIsSent(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)

	c.admin.Get(getPhotoPath(c.customer.UploadMessagePhoto(c.id))).RequireStatus(http.StatusNotFound)
}

func TestUploadIsRefusedWhenItIsNotAnImage(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)

	response := c.customer.Upload(http.MethodPost, c.getPath("/photos"), nil, "photo.jpg", []byte("<html>"))

	response.RequireError(http.StatusUnprocessableEntity, "photo_unreadable")
}

func TestOnlyUnusedPhotosAreDeletedAfterAWeek(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	unused, sent := c.customer.UploadMessagePhoto(c.id), c.customer.SendPhoto(c.id).Photos[0]

	c.Clock.Advance(8 * 24 * time.Hour)
	c.RunJob("delete_unused_message_photos")

	c.customer.Get(getPhotoPath(unused)).RequireStatus(http.StatusNotFound)
	c.customer.Get(getPhotoPath(sent)).RequireStatus(http.StatusOK)
}
