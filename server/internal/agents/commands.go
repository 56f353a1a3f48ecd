package agents

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"net/mail"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/passwords"
)

const maxNameCharacters = 60

// RunCreateCommand creates the agent that args (e-mail, name) describe, with the password read from stdin.
// For a known address it replaces the name and password, enables the account and revokes its tokens.
func (handler *Handler) RunCreateCommand(ctx context.Context, args []string, stdin io.Reader, stdout io.Writer) error {
	if len(args) != 2 {
		return errors.New("usage: create-agent EMAIL NAME, with the password on standard input")
	}
	email, name := identity.NormalizeEmail(args[0]), strings.TrimSpace(args[1])
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return fmt.Errorf("EMAIL is %q, expected an address of the form name@domain", email)
	}
	if name == "" || utf8.RuneCountInString(name) > maxNameCharacters {
		return fmt.Errorf("NAME is %q, expected 1 to %d characters", name, maxNameCharacters)
	}
	passwordHash, err := readPasswordHash(stdin)
	if err != nil {
		return err
	}

	replaceCredentials := clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"name", "password_hash", "session_id", "is_disabled"}),
	}
	created := agent{ID: uuid.New(), Email: email, Name: name, PasswordHash: passwordHash, SessionID: uuid.New()}
	if err := handler.database.WithContext(ctx).Clauses(replaceCredentials).Create(&created).Error; err != nil {
		return fmt.Errorf("store agent %s: %w", email, err)
	}
	_, err = fmt.Fprintf(stdout, "agent %s can sign in\n", email)
	return err
}

// RunDisableCommand refuses the sign-ins and tokens of the agent whose e-mail is args[0].
func (handler *Handler) RunDisableCommand(ctx context.Context, args []string, _ io.Reader, stdout io.Writer) error {
	if len(args) != 1 {
		return errors.New("usage: disable-agent EMAIL")
	}
	email := identity.NormalizeEmail(args[0])
	result := handler.database.WithContext(ctx).Model(&agent{}).Where("email = ?", email).Update("is_disabled", true)
	if result.Error != nil {
		return fmt.Errorf("disable agent %s: %w", email, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("no agent has EMAIL %q", email)
	}
	_, err := fmt.Fprintf(stdout, "agent %s is disabled\n", email)
	return err
}

// readPasswordHash reads the first line of stdin, which keeps the password out of the process list.
func readPasswordHash(stdin io.Reader) (string, error) {
	scanner := bufio.NewScanner(stdin)
	scanner.Scan()
	if err := scanner.Err(); err != nil {
		return "", fmt.Errorf("read the password from standard input: %w", err)
	}
	if err := passwords.Validate("password", scanner.Text()); err != nil {
		return "", err
	}
	return passwords.Hash(scanner.Text())
}
