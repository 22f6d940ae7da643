// Command ascent runs the server of the Ascent tower guide and manages its admin accounts.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"ascent/internal/auth"
)

const usage = `usage:
  ascent serve
  ascent create-admin --email ADDRESS      reads the password from standard input
  ascent reset-password --email ADDRESS    reads the password from standard input`

func main() {
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "ascent:", err)
		os.Exit(1)
	}
}

func run(args []string) error {
	switch {
	case len(args) == 1 && args[0] == "serve":
		ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
		defer stop()
		return serve(ctx)
	case len(args) > 0 && args[0] == "create-admin":
		return runAccountCommand(args, (*auth.Service).CreateAdmin)
	case len(args) > 0 && args[0] == "reset-password":
		return runAccountCommand(args, (*auth.Service).SetPassword)
	default:
		return errors.New(usage)
	}
}
