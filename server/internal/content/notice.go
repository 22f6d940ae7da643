package content

import (
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"ascent/internal/apperror"
	"ascent/internal/localized"
)

// Notice is an announcement, which may suspend shuttle lines while it is in effect.
type Notice struct {
	Metadata
	Title            localized.Text `json:"title" gorm:"embedded;embeddedPrefix:title_"`
	Body             localized.Text `json:"body" gorm:"embedded;embeddedPrefix:body_"`
	Severity         string         `json:"severity" binding:"required,oneof=info warning critical"`
	StartsAt         *Timestamp     `json:"startsAt" binding:"omitzero,timestamp"`
	EndsAt           *Timestamp     `json:"endsAt" binding:"omitzero,timestamp"`
	SuspendedLineIDs []string       `json:"suspendedLineIds" binding:"max=100" gorm:"column:suspended_line_ids;serializer:json"`
}

func (n *Notice) declareFields(fields *fieldSet) {
	fields.addText("title", &n.Title)
	fields.addLongText("body", &n.Body)
	for index, id := range n.SuspendedLineIDs {
		fields.references = append(fields.references, Reference{
			Field:  fmt.Sprintf("suspendedLineIds.%d", index),
			Target: TypeShuttleLines,
			ID:     id,
			unset: func() {
				n.SuspendedLineIDs = slices.DeleteFunc(n.SuspendedLineIDs, func(other string) bool { return other == id })
			},
		})
	}
}

func (n *Notice) normalize() {
	n.StartsAt = nilIfBlank(n.StartsAt)
	n.EndsAt = nilIfBlank(n.EndsAt)
	uniqueIDs := []string{}
	for _, id := range n.SuspendedLineIDs {
		if !slices.Contains(uniqueIDs, id) {
			uniqueIDs = append(uniqueIDs, id)
		}
	}
	n.SuspendedLineIDs = uniqueIDs
}

func (n *Notice) checkRules(*gorm.DB) error {
	if n.StartsAt == nil || n.EndsAt == nil {
		return nil
	}
	start, startErr := n.StartsAt.parse()
	end, endErr := n.EndsAt.parse()
	if err := errors.Join(startErr, endErr); err != nil || end.After(start) {
		return err
	}
	return apperror.Invalid("endsAt", "ends_before_start", "must be after startsAt")
}
