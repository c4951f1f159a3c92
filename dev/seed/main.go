// Command seed migrates the database at DATABASE_URL and fills it with a development school. A
// later run keeps all data and only adds lessons, so that the schedule stays current. It prints a
// consultation's guest link that is valid now.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/dev/accounts"
	"klasno/server/internal/config"
	"klasno/server/internal/postgres"
)

// markerTable exists in every database that this command has seeded.
const markerTable = "dev_seed_marker"

var errForeignData = errors.New("the database at DATABASE_URL holds data that the seed did not create; use an empty database")

// Account is a seeded user.
type Account = accounts.Account

// School is what the seed of each feature builds on.
type School struct {
	DB       *gorm.DB
	Settings *config.Config
	// Now is in the school's time zone.
	Now                                       time.Time
	DataDirectory, ClipDirectory, TokenSecret string
	Teacher, Mentor, Student                  Account
	// Students are the members of the class, Student first. Mentor is their mentor.
	Students []Account
	ClassID  uuid.UUID
	// PastLessons and UpcomingLessons belong to the class, and are sorted by start time.
	PastLessons, UpcomingLessons []Lesson
}

type seedStep func(context.Context, *School) error

func main() {
	clipDirectory := flag.String("clips", "public/clips", "directory of the rendered portrait clips")
	flag.Parse()
	log.SetFlags(0)
	if err := run(context.Background(), *clipDirectory); err != nil {
		log.Fatal(err)
	}
}

func run(ctx context.Context, clipDirectory string) error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	db, err := postgres.Open(settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer postgres.Close(db)

	isSeeded := db.Migrator().HasTable(markerTable)
	if !isSeeded {
		if err := requireNoData(db); err != nil {
			return err
		}
	}
	if err := postgres.Migrate(ctx, db); err != nil {
		return err
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		school := newSchool(tx, settings, clipDirectory)
		steps := []seedStep{seedLessons}
		if !isSeeded {
			steps = []seedStep{seedPeople, seedLessons, seedRecordings, seedHomework, seedConsultations, markSeeded}
		}
		for _, seed := range append(steps, printGuestLink) {
			if err := seed(ctx, school); err != nil {
				return err
			}
		}
		return nil
	})
}

func markSeeded(_ context.Context, school *School) error {
	return school.DB.Exec("CREATE TABLE " + markerTable + " ()").Error
}

func newSchool(db *gorm.DB, settings *config.Config, clipDirectory string) *School {
	return &School{
		DB:            db,
		Settings:      settings,
		Now:           time.Now().In(&settings.SchoolTimeZone),
		DataDirectory: settings.DataDirectory,
		ClipDirectory: clipDirectory,
		TokenSecret:   settings.TokenSecret,
		Teacher:       accounts.Teacher,
		Mentor:        accounts.Mentor,
		Student:       accounts.Student,
		Students:      juniorClass.students,
		ClassID:       juniorClass.id,
	}
}

// requireNoData fails if any table has a row. The record of applied migrations does not count.
func requireNoData(db *gorm.DB) error {
	var tableNames []string
	err := db.Raw(`SELECT format('%I.%I', schemaname, relname) FROM pg_stat_user_tables
		WHERE relname <> 'goose_db_version'`).Scan(&tableNames).Error
	if err != nil {
		return fmt.Errorf("list tables: %w", err)
	}
	for _, tableName := range tableNames {
		var hasRows bool
		if err := db.Raw("SELECT EXISTS (SELECT FROM " + tableName + ")").Scan(&hasRows).Error; err != nil {
			return fmt.Errorf("read %s: %w", tableName, err)
		}
		if hasRows {
			return errForeignData
		}
	}
	return nil
}
