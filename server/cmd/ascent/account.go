package main

import (
	"bufio"
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"time"

	"golang.org/x/term"

	"ascent/internal/auth"
	"ascent/internal/config"
	"ascent/internal/database"
)

type accountAction func(accounts *auth.Service, ctx context.Context, email, password string) error

// runAccountCommand runs the subcommand args[0], which takes --email and a password.
func runAccountCommand(args []string, action accountAction) error {
	flags := flag.NewFlagSet(args[0], flag.ContinueOnError)
	email := flags.String("email", "", "the e-mail address of the account")
	if err := flags.Parse(args[1:]); err != nil || *email == "" || flags.NArg() > 0 {
		return errors.New(usage)
	}
	settings, err := config.LoadDatabase(os.Environ())
	if err != nil {
		return err
	}
	password, err := readPassword()
	if err != nil {
		return fmt.Errorf("read the password from standard input: %w", err)
	}
	ctx := context.Background()
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer db.Close()

	accounts := auth.NewService(db, auth.Options{PasswordCost: auth.DefaultPasswordCost, Now: time.Now})
	if err := action(accounts, ctx, *email, password); err != nil {
		return err
	}
	fmt.Printf("%s can now sign in.\n", *email)
	return nil
}

// readPassword reads one line, without echo on a terminal.
func readPassword() (string, error) {
	if descriptor := int(os.Stdin.Fd()); term.IsTerminal(descriptor) {
		fmt.Fprint(os.Stderr, "Password: ")
		defer fmt.Fprintln(os.Stderr)
		password, err := term.ReadPassword(descriptor)
		return string(password), err
	}
	lines := bufio.NewScanner(os.Stdin)
	lines.Scan()
	return lines.Text(), lines.Err()
}
