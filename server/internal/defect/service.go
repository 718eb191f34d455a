// Package defect lists, assigns and closes the defects that inspections open.
package defect

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/clock"
	"fulmara/internal/datecheck"
	"fulmara/internal/event"
	"fulmara/internal/idempotency"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/plan"
	"fulmara/internal/schedule"
	"fulmara/internal/textfold"
)

// A defect is fixed only once, so a repeat can be recognized without an Idempotency-Key header.
const defaultFixKey = "fix"

// Service reads and writes defects.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// change is one idempotent write to an open defect.
type change struct {
	defectID       uuid.UUID
	idempotencyKey *string
	input          any
	apply          func(tx *gorm.DB, defect *model.Defect, site model.Site) error
}

// UpdateDefect sets the assignee and due date of an open defect.
func (s *Service) UpdateDefect(ctx context.Context, actor model.User, id uuid.UUID, idempotencyKey *string, input api.DefectInput) (api.Defect, error) {
	assign := func(tx *gorm.DB, defect *model.Defect, site model.Site) error {
		if err := idempotency.RequireVersion(&input.Version, defect.Version); err != nil {
			return err
		}
		if input.DueOn.Before(defect.OpenedOn) {
			return apperror.InvalidField("dueOn", "before_defect_opened")
		}
		if input.AssigneeID != nil {
			if err := queryAssignees(tx, site.ID).Take(&api.Assignee{}, "id = ?", *input.AssigneeID).Error; err != nil {
				return fmt.Errorf("load assignee %s of site %s: %w", *input.AssigneeID, site.ID, err)
			}
		}
		defect.AssigneeID = input.AssigneeID
		defect.DueOn = input.DueOn.Time
		return nil
	}
	return s.applyChange(ctx, actor, change{id, idempotencyKey, input, assign})
}

// FixDefect closes a defect, recording who fixed it, when, and the evidence.
func (s *Service) FixDefect(ctx context.Context, actor model.User, id uuid.UUID, idempotencyKey *string, input api.DefectFixInput) (api.Defect, error) {
	markFixed := func(_ *gorm.DB, defect *model.Defect, site model.Site) error {
		fixedAt, err := datecheck.ResolvePastTime("fixedAt", input.FixedAt, s.Clock.Now())
		if err != nil {
			return err
		}
		// A fix recorded offline must not close a defect that a later inspection has confirmed.
		if defect.FailedAgainAt != nil && fixedAt.Before(*defect.FailedAgainAt) {
			return apperror.Conflict("defect_failed_again")
		}
		fixedOn := schedule.GetToday(fixedAt, site.TimeZone)
		if fixedOn.Before(defect.OpenedOn) {
			return apperror.InvalidField("fixedAt", "before_defect_opened")
		}
		defect.State = api.DefectStateFixed
		defect.FixedOn = &fixedOn
		defect.FixedByID = &actor.ID
		defect.FixedByName = &actor.DisplayName
		defect.FixNote = textfold.TrimOptional(input.Note)
		defect.FixPhotos = optional.GetList(input.Photos)
		return nil
	}
	return s.applyChange(ctx, actor, change{id, new(optional.GetOr(idempotencyKey, defaultFixKey)), input, markFixed})
}

func (s *Service) applyChange(ctx context.Context, actor model.User, change change) (api.Defect, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isRepeat, err := idempotency.BeginUpdate(tx, actor, change.idempotencyKey, change.defectID, change.input)
		if err != nil || isRepeat {
			return err
		}
		defect, site, err := lockOpenDefect(tx, actor, change.defectID)
		if err != nil {
			return err
		}
		if err := change.apply(tx, &defect, site); err != nil {
			return err
		}
		defect.Version++
		if err := tx.Select("*").Updates(&defect).Error; err != nil {
			return fmt.Errorf("update defect %s: %w", defect.ID, err)
		}
		return event.PublishSiteChanges(tx, site.ID)
	})
	if err != nil {
		return api.Defect{}, err
	}
	return s.GetDefect(ctx, actor, change.defectID)
}

func lockOpenDefect(tx *gorm.DB, actor model.User, id uuid.UUID) (defect model.Defect, site model.Site, err error) {
	err = tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&defect, "id = ?", id).Error
	if err != nil {
		return defect, site, fmt.Errorf("lock defect %s: %w", id, err)
	}
	if site, err = access.RequireSite(tx, actor, defect.SiteID, access.Work); err != nil {
		return defect, site, err
	}
	if defect.State == api.DefectStateFixed {
		return defect, site, apperror.Conflict("defect_fixed").With("Name", *defect.FixedByName)
	}
	return defect, site, plan.RequireWritableSite(tx, actor, site)
}
