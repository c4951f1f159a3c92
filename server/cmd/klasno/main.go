// Command klasno runs the Klasno server and the operator's commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	if err := runCommand(); err != nil {
		fmt.Fprintln(os.Stderr, "klasno:", err)
		os.Exit(1)
	}
}

func runCommand() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	root := &cobra.Command{
		Use:               "klasno",
		Short:             "The Klasno server and its operator commands",
		SilenceErrors:     true,
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(newServeCommand(), newMigrateCommand())
	root.AddCommand(newOperatorCommands()...)
	return root.ExecuteContext(ctx)
}
