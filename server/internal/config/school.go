package config

import "klasno/server/internal/api"

// School holds the settings of mail and accounts.
type School struct {
	SMTPURL  string `env:"SMTP_URL,notEmpty"`
	MailFrom string `env:"MAIL_FROM,notEmpty"`
	// Email receives deletion requests.
	Email string `env:"SCHOOL_EMAIL,notEmpty"`
	// Locale is the language of mail to Email, and of new accounts whose roster row names none.
	Locale api.Locale `env:"SCHOOL_LOCALE" envDefault:"uk"`
}
