package app

import (
	"context"
	"errors"
	"time"

	"fulmara/internal/alert"
	"fulmara/internal/alerting"
	"fulmara/internal/httpapi"
	"fulmara/internal/outbox"
	"fulmara/internal/push"
	"fulmara/internal/strike"
)

func (a *App) wireAlerts() error {
	if err := a.wireDelivery(); err != nil {
		return err
	}
	a.hub.SetLoader(alerting.NewEvent, alerting.NewLoader(a.DB))
	a.hub.SetLoader(alerting.ChangedEvent, alerting.NewLoader(a.DB))

	alerts := &alert.Service{DB: a.DB, Clock: a.Clock, Limiter: a.limiter}
	summarizer := strike.Summarizer{DB: a.DB, Clock: a.Clock}
	a.Jobs.Add("summarize_strikes", 4*time.Second, summarizer.SummarizeNewEvents)
	a.Jobs.Add("delete_expired_strikes", time.Hour, summarizer.DeleteExpiredEvents)
	a.Jobs.Add("create_due_alerts", 15*time.Minute, alerts.CreateDueAlerts)

	a.handlers.AlertHandlers = httpapi.AlertHandlers{Alerts: alerts, Ingester: strike.NewIngester(a.DB, a.Clock)}
	return nil
}

func (a *App) wireDelivery() error {
	worker, err := outbox.NewWorker(a.DB, a.Clock, a.Logger, a.Config.RedisURL)
	if err != nil {
		return err
	}
	pushSender := push.SocketSender{DB: a.DB, Clock: a.Clock}
	a.hub.SetLoader(push.NewEvent, pushSender.LoadMessages)

	worker.RegisterSenders(a.EmailSender, pushSender)
	alerting.Deliverer{DB: a.DB, Clock: a.Clock, EmailSender: a.EmailSender, PushSender: pushSender}.RegisterHandlers(worker)
	a.addWorker(worker.Run)
	a.metrics.MustRegister(outbox.Collector{DB: a.DB, Clock: a.Clock})
	a.Jobs.Add("delete_old_deliveries", time.Hour, func(ctx context.Context) error {
		return errors.Join(worker.DeleteOldFailures(ctx), pushSender.DeleteOldMessages(ctx))
	})
	return nil
}
