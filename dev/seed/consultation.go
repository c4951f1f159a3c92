package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/consultation"
)

const (
	consultationDuration = 30 * time.Minute
	guestEmail           = "guest@klasno.test"
)

// seedConsultations adds two of the teacher's consultations with parents on the coming days.
func seedConsultations(_ context.Context, school *School) error {
	for index, email := range []string{"oksana.kravets@klasno.test", "andrii.boiko@klasno.test"} {
		day := school.Now.AddDate(0, 0, index+1)
		startsAt := time.Date(day.Year(), day.Month(), day.Day(), 17, 0, 0, 0, day.Location())
		if _, err := insertConsultation(school, school.Teacher, email, startsAt); err != nil {
			return err
		}
	}
	return nil
}

// printGuestLink writes to stdout the link of a consultation of the mentor that is valid now. It
// adds one when the link of the previous one is nearly expired.
func printGuestLink(_ context.Context, school *School) error {
	var row consultation.Consultation
	err := school.DB.Where("guest_email = ? AND status IN ('scheduled', 'live') AND expires_at > ? AND starts_at < ?",
		guestEmail, school.Now.Add(minJoinableTime), school.Now.Add(consultationDuration)).Limit(1).Find(&row).Error
	if err == nil && row.ID == uuid.Nil {
		row, err = insertConsultation(school, school.Mentor, guestEmail, school.Now.Truncate(5*time.Minute).Add(25*time.Minute))
	}
	if err == nil {
		fmt.Println(getLinks(school).BuildURL(row))
	}
	return err
}

func insertConsultation(school *School, host Account, email string, startsAt time.Time) (consultation.Consultation, error) {
	row := consultation.Consultation{
		ID: uuid.New(), HostID: host.ID, GuestEmail: email, Locale: api.LocaleUk, Status: api.LessonStatusScheduled,
		StartsAt: startsAt, EndsAt: startsAt.Add(consultationDuration), ExpiresAt: startsAt.Add(consultation.LinkLifetime),
	}
	getLinks(school).Rotate(&row)
	return row, school.DB.Create(&row).Error
}

func getLinks(school *School) consultation.Links {
	return consultation.Links{PublicURL: school.Settings.PublicURL, Secret: school.TokenSecret}
}
