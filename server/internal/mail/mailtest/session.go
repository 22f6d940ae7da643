package mailtest

import (
	"io"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	gomail "github.com/wneessen/go-mail"

	"ascent/internal/mail"
)

// session implements smtp.AuthSession.
type session struct {
	inbox      chan<- mail.Message
	recipients []string
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != Username || password != Password {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(source io.Reader) error {
	parsed, err := gomail.EMLToMsgFromReader(source)
	if err != nil {
		return err
	}
	body, err := parsed.GetParts()[0].GetContent()
	if err != nil {
		return err
	}
	s.inbox <- mail.Message{To: s.recipients, Subject: parsed.GetGenHeader(gomail.HeaderSubject)[0], Body: string(body)}
	return nil
}

func (s *session) Reset() { s.recipients = nil }

func (s *session) Logout() error { return nil }
