package main

import (
	"context"
	"fmt"
	"io"

	"github.com/spf13/cobra"

	"klasno/server/internal/api"
	"klasno/server/internal/app"
	"klasno/server/internal/apperror"
	"klasno/server/internal/user"
)

// operatorAction performs an operator command and returns the report to print.
type operatorAction func(ctx context.Context, application *app.App, arguments []string) (string, error)

func newOperatorCommands() []*cobra.Command {
	return []*cobra.Command{
		newCommandGroup("roster", "Load people and classes", newRosterImportCommand()),
		newCommandGroup("user", "Manage one account", newUserCommands()...),
		newCommandGroup("lessons", "Manage lessons", newOperatorCommand(
			"reassign FROM_EMAIL TO_EMAIL", "Give a teacher's upcoming lessons and unfinished homework to another teacher", 2, reassignLessons)),
	}
}

func newCommandGroup(name, description string, commands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: description,
		// Without these, cobra answers a misspelled subcommand with exit status 0.
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(commands...)
	return group
}

func newOperatorCommand(usage, description string, argumentCount int, action operatorAction) *cobra.Command {
	return &cobra.Command{
		Use:   usage,
		Short: description,
		Args: func(command *cobra.Command, arguments []string) error {
			if len(arguments) != argumentCount {
				return fmt.Errorf("usage: %s", command.UseLine())
			}
			return nil
		},
		RunE: func(command *cobra.Command, arguments []string) error {
			return withApp(command.Context(), func(ctx context.Context, application *app.App) error {
				report, err := action(ctx, application, arguments)
				if err != nil {
					return err
				}
				_, err = io.WriteString(command.OutOrStdout(), report+"\n")
				return err
			})
		},
	}
}

func reassignLessons(ctx context.Context, application *app.App, emails []string) (string, error) {
	source, err := findAccount(ctx, application, emails[0])
	if err != nil {
		return "", err
	}
	target, err := findAccount(ctx, application, emails[1])
	if err != nil {
		return "", err
	}
	moved, err := application.Administration.ReassignLessons(ctx, source, target)
	return fmt.Sprintf("Lessons reassigned from %s to %s: %d\nHomework reassigned: %d",
		source.Email, target.Email, moved.LessonCount, moved.HomeworkCount), err
}

func findAccount(ctx context.Context, application *app.App, email string) (user.User, error) {
	account, err := application.Users.GetByEmail(ctx, email)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return user.User{}, fmt.Errorf("no account has the email %q", email)
	}
	return account, err
}
