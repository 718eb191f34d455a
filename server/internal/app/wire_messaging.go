package app

import (
	"time"

	"fulmara/internal/directory"
	"fulmara/internal/httpapi"
	"fulmara/internal/messaging"
	"fulmara/internal/moderationlog"
	"fulmara/internal/realtime"
)

func (a *App) wireMessaging() error {
	service := &messaging.Service{DB: a.DB, Bucket: a.Bucket, Clock: a.Clock, Limiter: a.limiter}
	a.handlers.MessagingHandlers = httpapi.MessagingHandlers{
		Messaging:     service,
		Directory:     &directory.Service{DB: a.DB, Bucket: a.Bucket, Clock: a.Clock},
		ModerationLog: &moderationlog.Service{DB: a.DB},
	}
	realtime.RegisterMessaging(a.hub, service)
	a.Jobs.Add("send_message_reminders", time.Minute, service.SendReminders)
	a.Jobs.Add("delete_unused_message_photos", time.Hour, service.DeleteUnusedPhotos)
	return nil
}
