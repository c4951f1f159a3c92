// Command mailsink accepts every message over SMTP, stores it as an .eml file and shows the stored
// messages on a web page. It delivers nothing.
package main

import (
	"flag"
	"fmt"
	"io"
	"log"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"github.com/emersion/go-smtp"
)

func main() {
	smtpAddress := flag.String("smtp", "127.0.0.1:1025", "SMTP listen address")
	httpAddress := flag.String("http", "127.0.0.1:8025", "listen address of the inbox page")
	directory := flag.String("directory", ".", "directory that receives the .eml files")
	flag.Parse()

	// The SMTP port is bound first, so a reply from the inbox page means that both are ready.
	listener, err := net.Listen("tcp", *smtpAddress)
	if err != nil {
		log.Fatal(err)
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return session{directory: *directory}, nil
	}))
	smtpServer.EnableSMTPUTF8 = true
	go func() { log.Fatal(smtpServer.Serve(listener)) }()

	httpServer := http.Server{Addr: *httpAddress, Handler: inbox{directory: *directory}, ReadHeaderTimeout: 10 * time.Second}
	log.Fatal(httpServer.ListenAndServe())
}

type session struct {
	directory string
}

func (session) Mail(string, *smtp.MailOptions) error { return nil }
func (session) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (session) Reset()                               {}
func (session) Logout() error                        { return nil }

// Data stores the message under a name that sorts by arrival. The rename keeps readers from seeing
// a partial file.
func (s session) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	path := filepath.Join(s.directory, fmt.Sprintf("%d.eml", time.Now().UnixNano()))
	if err := os.WriteFile(path+".tmp", content, 0o600); err != nil {
		return err
	}
	return os.Rename(path+".tmp", path)
}
