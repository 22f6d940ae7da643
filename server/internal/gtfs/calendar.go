package gtfs

import (
	"cmp"
	"context"
	"fmt"
	"time"
)

const (
	exceptionAdded   = 1
	exceptionRemoved = 2
)

var (
	calendarTable = table{name: "calendar.txt", optional: true, requiredColumns: []string{
		"service_id", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday", "start_date", "end_date",
	}}
	calendarDatesTable = table{
		name: "calendar_dates.txt", optional: true, requiredColumns: []string{"service_id", "date", "exception_type"},
	}
)

// Service is the set of dates on which a trip runs. Every date is midnight UTC.
type Service struct {
	weekdays   [7]bool
	start, end time.Time
	// exceptions holds true for an added date and false for a removed one.
	exceptions map[time.Time]bool
}

// RunsOn reports whether the service runs on date, which must be midnight UTC.
func (s *Service) RunsOn(date time.Time) bool {
	if isAdded, exists := s.exceptions[date]; exists {
		return isAdded
	}
	return s.weekdays[date.Weekday()] && !date.Before(s.start) && !date.After(s.end)
}

// LastDate returns the end of the service's date range or its last added date, whichever is later.
func (s *Service) LastDate() time.Time {
	last := s.end
	for date, isAdded := range s.exceptions {
		if isAdded && date.After(last) {
			last = date
		}
	}
	return last
}

type calendarRecord struct {
	ServiceID string `csv:"service_id"`
	Monday    bool   `csv:"monday"`
	Tuesday   bool   `csv:"tuesday"`
	Wednesday bool   `csv:"wednesday"`
	Thursday  bool   `csv:"thursday"`
	Friday    bool   `csv:"friday"`
	Saturday  bool   `csv:"saturday"`
	Sunday    bool   `csv:"sunday"`
	StartDate string `csv:"start_date"`
	EndDate   string `csv:"end_date"`
}

type calendarDateRecord struct {
	ServiceID     string `csv:"service_id"`
	Date          string `csv:"date"`
	ExceptionType int    `csv:"exception_type"`
}

func (r *feedReader) readCalendar(ctx context.Context) error {
	return readTable(ctx, r.archive, calendarTable, func(record *calendarRecord, _ int) error {
		start, startErr := parseDate("start_date", record.StartDate)
		end, endErr := parseDate("end_date", record.EndDate)
		if err := cmp.Or(startErr, endErr); err != nil {
			return err
		}
		weekdays := [7]bool{
			record.Sunday, record.Monday, record.Tuesday, record.Wednesday, record.Thursday, record.Friday, record.Saturday,
		}
		return r.addService(record.ServiceID, Service{weekdays: weekdays, start: start, end: end})
	})
}

func (r *feedReader) readCalendarDates(ctx context.Context) error {
	return readTable(ctx, r.archive, calendarDatesTable, func(record *calendarDateRecord, _ int) error {
		date, err := parseDate("date", record.Date)
		if err != nil {
			return err
		}
		if record.ExceptionType != exceptionAdded && record.ExceptionType != exceptionRemoved {
			return fmt.Errorf("exception_type %d is not %d or %d", record.ExceptionType, exceptionAdded, exceptionRemoved)
		}
		if _, exists := r.serviceIDs[record.ServiceID]; !exists {
			if err := r.addService(record.ServiceID, Service{}); err != nil {
				return err
			}
		}
		r.feed.Services[r.serviceIDs[record.ServiceID]].exceptions[date] = record.ExceptionType == exceptionAdded
		return nil
	})
}

func (r *feedReader) addService(id string, service Service) error {
	service.exceptions = map[time.Time]bool{}
	r.feed.Services = append(r.feed.Services, service)
	return r.serviceIDs.add("service_id", id)
}
