// Command simulator joins lessons through the public API and publishes looped clips.
//
// By default it plays the simulated teachers and students of the seeded school, in every lesson
// that they can join. With -lesson it only publishes, for the given participants, and prints
// "ready" once all of them do.
package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"log"
	"os"
	"os/signal"
	"sync"
	"syscall"
	"time"

	"github.com/google/uuid"
	"github.com/livekit/protocol/logger"
	lksdk "github.com/livekit/server-sdk-go/v2"

	"klasno/server/dev/accounts"
	"klasno/server/dev/client"
)

// arrivalInterval makes people join in the order of their list, where neighbours look different.
const arrivalInterval = 300 * time.Millisecond

// participantSettings is one element of the -participants flag.
type participantSettings struct {
	Email, Password string
	Portrait        int
	IsSpeaking      bool
	WatchedIDs      []string
}

func main() {
	apiURL := flag.String("api", "http://127.0.0.1:8080", "address of the server")
	clipDirectory := flag.String("clips", "public/clips", "directory of the rendered clips")
	var lessonID uuid.UUID
	flag.TextVar(&lessonID, "lesson", uuid.Nil, "ID of the only lesson to join")
	var participants []participantSettings
	flag.Func("participants", "with -lesson: JSON array of {email, password, portrait, isSpeaking, watchedIds}", func(value string) error {
		return json.Unmarshal([]byte(value), &participants)
	})
	flag.Parse()

	lksdk.SetLogger(logger.GetDiscardLogger())
	clips, err := loadClips(*clipDirectory)
	if err != nil {
		log.Fatal(err)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if lessonID == uuid.Nil {
		simulateSchool(ctx, *apiURL, clips)
	} else {
		publishInLesson(ctx, *apiURL, clips, lessonID, participants)
	}
}

func simulateSchool(ctx context.Context, apiURL string, clips *clipLibrary) {
	var group sync.WaitGroup
	startAccounts := func(people []accounts.Account, newBehavior func() behavior) {
		for _, account := range people {
			user := user{api: client.NewAPI(apiURL, account.Email, accounts.Password), name: account.Email, portrait: account.Portrait}
			group.Go(func() { followSchedule(ctx, user, account.ID, clips, newBehavior) })
			sleep(ctx, arrivalInterval)
		}
	}
	startAccounts(accounts.SimulatedTeachers, func() behavior { return &teacherBehavior{} })
	startAccounts(accounts.SimulatedStudents, func() behavior { return studentBehavior{} })
	group.Wait()
}

func publishInLesson(ctx context.Context, apiURL string, clips *clipLibrary, lessonID uuid.UUID, participants []participantSettings) {
	var running, starting sync.WaitGroup
	for _, settings := range participants {
		user := user{api: client.NewAPI(apiURL, settings.Email, settings.Password), name: settings.Email, portrait: settings.Portrait}
		attendee := newAttendee(user, lessonID, clips, passiveBehavior{})
		attendee.media.isAlwaysSpeaking = settings.IsSpeaking
		attendee.media.watchedIDs = settings.WatchedIDs
		starting.Go(func() { <-attendee.media.published })
		running.Go(func() { attendee.attend(ctx) })
	}
	go func() {
		starting.Wait()
		fmt.Println("ready")
	}()
	running.Wait()
}
