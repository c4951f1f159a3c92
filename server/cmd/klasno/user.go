package main

import (
	"context"
	"fmt"
	"strings"
	"text/tabwriter"

	"github.com/spf13/cobra"

	"klasno/server/internal/app"
	"klasno/server/internal/user"
)

const timestampLayout = "2006-01-02 15:04 MST"

func newUserCommands() []*cobra.Command {
	return []*cobra.Command{
		newAccountCommand("password-link", "Print a single-use link that sets the account's password", issuePasswordLink),
		newAccountCommand("deactivate", "Block an account and sign it out everywhere, keeping its data", deactivateAccount),
		newAccountCommand("activate", "Let a deactivated account sign in again", activateAccount),
		newOperatorCommand("deletion-requests", "List the accounts that asked to be erased", 0, listDeletionRequests),
		newAccountCommand("dismiss-deletion", "Remove a deletion request and keep the account", dismissDeletionRequest),
		newEraseCommand(),
	}
}

// newAccountCommand returns a command whose one argument is the email of an existing account.
func newAccountCommand(name, description string, action func(context.Context, *app.App, user.User) (string, error)) *cobra.Command {
	return newOperatorCommand(name+" EMAIL", description, 1,
		func(ctx context.Context, application *app.App, arguments []string) (string, error) {
			account, err := findAccount(ctx, application, arguments[0])
			if err != nil {
				return "", err
			}
			return action(ctx, application, account)
		})
}

func newEraseCommand() *cobra.Command {
	var isConfirmed bool
	command := newAccountCommand("erase", "Permanently delete an account with its personal data and files",
		func(ctx context.Context, application *app.App, account user.User) (string, error) {
			losses, err := describeSharedLosses(ctx, application, account)
			if err != nil {
				return "", err
			}
			if !isConfirmed {
				return "", fmt.Errorf("this permanently erases %s (%s, %s); repeat the command with --yes%s",
					account.DisplayName, account.Role, account.Email, losses)
			}
			return fmt.Sprintf("Erased %s. Remove its row from the roster, or the next import creates it again.%s", account.Email, losses),
				application.Administration.Erase(ctx, account)
		})
	command.Flags().BoolVar(&isConfirmed, "yes", false, "confirm the erasure")
	return command
}

// describeSharedLosses returns one line for each thing that students lose with the account.
func describeSharedLosses(ctx context.Context, application *app.App, account user.User) (string, error) {
	shared, err := application.Administration.CountSharedData(ctx, account)
	if err != nil {
		return "", err
	}
	homeworkCount, err := application.Administration.CountUnfinishedHomework(ctx, account)
	return formatCountLine("Lessons deleted with the account, with their chat and boards: %d", shared.LessonCount) +
		formatCountLine("Recordings deleted: %d", shared.RecordingCount) +
		formatCountLine("Homework attachments deleted: %d", shared.AttachmentCount) +
		formatCountLine(`Homework that only mentors can grade unless "klasno lessons reassign" ran first: %d`, homeworkCount), err
}

// formatCountLine returns a new line of a report, or the empty string for a count of 0.
func formatCountLine(format string, count int64) string {
	if count == 0 {
		return ""
	}
	return "\n" + fmt.Sprintf(format, count)
}

func issuePasswordLink(ctx context.Context, application *app.App, account user.User) (string, error) {
	url, expiresAt, err := application.PasswordLinks.IssueLink(ctx, account)
	return fmt.Sprintf("%s\nThe link sets the password of %s once, until %s.",
		url, account.Email, expiresAt.In(&application.Config.SchoolTimeZone).Format(timestampLayout)), err
}

func deactivateAccount(ctx context.Context, application *app.App, account user.User) (string, error) {
	lessonCount, err := application.Administration.CountUnfinishedLessons(ctx, account)
	if err != nil {
		return "", err
	}
	menteeCount, err := application.Users.CountMentees(ctx, account.ID)
	if err != nil {
		return "", err
	}
	homeworkCount, err := application.Administration.CountUnfinishedHomework(ctx, account)
	if err != nil {
		return "", err
	}
	report := fmt.Sprintf("Deactivated %s.", account.Email) +
		formatCountLine(`Lessons left without a teacher: %d. Run "klasno lessons reassign".`, lessonCount) +
		formatCountLine(`Homework left without a teacher: %d. Run "klasno lessons reassign".`, homeworkCount) +
		formatCountLine("Students left without a mentor: %d. Import a roster with their new mentor_email.", menteeCount)
	return report, application.Administration.Deactivate(ctx, account)
}

func activateAccount(ctx context.Context, application *app.App, account user.User) (string, error) {
	return fmt.Sprintf("Activated %s.", account.Email), application.Users.Activate(ctx, account.ID)
}

func dismissDeletionRequest(ctx context.Context, application *app.App, account user.User) (string, error) {
	if account.DeletionRequestedAt == nil {
		return "", fmt.Errorf("%s has no deletion request", account.Email)
	}
	return fmt.Sprintf("Dismissed the deletion request of %s.", account.Email), application.Users.DismissDeletionRequest(ctx, account.ID)
}

func listDeletionRequests(ctx context.Context, application *app.App, _ []string) (string, error) {
	accounts, err := application.Users.ListDeletionRequests(ctx)
	if len(accounts) == 0 {
		return "There are no deletion requests.", err
	}
	var report strings.Builder
	table := tabwriter.NewWriter(&report, 0, 0, 2, ' ', 0)
	_, _ = fmt.Fprint(table, "REQUESTED\tEMAIL\tROLE\tNAME")
	for _, account := range accounts {
		requestedAt := account.DeletionRequestedAt.In(&application.Config.SchoolTimeZone).Format(timestampLayout)
		_, _ = fmt.Fprintf(table, "\n%s\t%s\t%s\t%s", requestedAt, account.Email, account.Role, account.DisplayName)
	}
	err = table.Flush()
	return report.String(), err
}
