package alerting

import (
	"fmt"
	"strings"

	"fulmara/internal/api"
	"fulmara/internal/email"
	"fulmara/internal/locale"
)

// ListLink opens the app's list of alerts.
const ListLink = "fulmara://alerts"

const maxPushLines = 3

// getID is the same for a repeated delivery of the same alerts.
func (g alertGroup) getID() string {
	return fmt.Sprintf("alerts-%s-%d", g.alerts[0].ID, g.alertCount)
}

func (g alertGroup) getLink() string {
	if g.alertCount == 1 {
		return ListLink + "/" + g.alerts[0].ID.String()
	}
	return ListLink
}

func (g alertGroup) formatTitle() string {
	if g.alertCount == 1 {
		return describeAlert(g.user.Language, g.alerts[0]).Title
	}
	return locale.Translate(g.user.Language, "alert.group_title", locale.Params{"Count": g.alertCount})
}

func composePush(group alertGroup) api.PushMessage {
	language := group.user.Language
	body := describeAlert(language, group.alerts[0]).Detail
	if group.alertCount > 1 {
		var titles []string
		for _, alert := range group.alerts[:min(len(group.alerts), maxPushLines)] {
			titles = append(titles, describeAlert(language, alert).Title)
		}
		body = strings.Join(titles, "\n")
	}
	return api.PushMessage{
		ID: group.getID(), Category: api.PushCategoryAlert, Title: group.formatTitle(), Body: body, Link: group.getLink(),
	}
}

func composeEmail(group alertGroup) email.Message {
	language := group.user.Language
	message := email.Message{
		ID:       group.getID(),
		To:       group.user.Email,
		Language: string(language),
		Subject:  group.formatTitle(),
		Action:   &email.Link{Label: locale.Translate(language, "alert.open", nil), URL: group.getLink()},
		Footer:   locale.Translate(language, "alert.footer", nil),
	}
	for _, alert := range group.alerts {
		message.Items = append(message.Items, describeAlert(language, alert))
	}
	if group.alertCount == 1 {
		message.Paragraphs, message.Items = []string{message.Items[0].Detail}, nil
	}
	if group.alertCount > len(group.alerts) {
		message.Paragraphs = []string{
			locale.Translate(language, "alert.partial_list", locale.Params{"ListedCount": len(group.alerts)}),
		}
	}
	return message
}
