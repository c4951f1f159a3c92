package main

import (
	"context"
	"os"

	"github.com/spf13/cobra"

	"klasno/server/internal/app"
	"klasno/server/internal/roster"
)

func newRosterImportCommand() *cobra.Command {
	var isDryRun bool
	command := newOperatorCommand("import FILE", "Create and update accounts and classes from a CSV file (- reads stdin)", 1,
		func(ctx context.Context, application *app.App, arguments []string) (string, error) {
			parsed, err := readRoster(arguments[0])
			if err != nil {
				return "", err
			}
			summary, err := application.RosterImporter.Import(ctx, parsed, isDryRun)
			if isDryRun {
				return summary.String() + "\nDry run: nothing was changed or sent.", err
			}
			return summary.String(), err
		})
	command.Flags().BoolVar(&isDryRun, "dry-run", false, "print the changes without making them")
	return command
}

func readRoster(path string) (roster.Roster, error) {
	if path == "-" {
		return roster.Parse(os.Stdin)
	}
	file, err := os.Open(path)
	if err != nil {
		return roster.Roster{}, err
	}
	defer func() { _ = file.Close() }()
	return roster.Parse(file)
}
