package main

import (
	"bytes"
	_ "embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"log"
	"net/http"
	"os"
	"path/filepath"
	"slices"

	"github.com/jordan-wright/email"
)

const maxVisibleMessages = 50

//go:embed inbox.html
var inboxSource string

var inboxTemplate = template.Must(template.New("inbox").Parse(inboxSource))

type inbox struct {
	directory string
}

func (i inbox) ServeHTTP(writer http.ResponseWriter, _ *http.Request) {
	messages, err := i.readNewestMessages()
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	if err := inboxTemplate.Execute(writer, messages); err != nil {
		log.Printf("render inbox: %v", err)
	}
}

func (i inbox) readNewestMessages() ([]*email.Email, error) {
	paths, err := filepath.Glob(filepath.Join(i.directory, "*.eml"))
	if err != nil {
		return nil, err
	}
	slices.Reverse(paths)
	var messages []*email.Email
	for _, path := range paths[:min(len(paths), maxVisibleMessages)] {
		content, err := os.ReadFile(path)
		if err != nil {
			return nil, err
		}
		message, err := email.NewEmailFromReader(bytes.NewReader(content))
		if err != nil {
			return nil, fmt.Errorf("parse %s: %w", path, err)
		}
		embedInlineImages(message)
		messages = append(messages, message)
	}
	return messages, nil
}

// embedInlineImages replaces the cid: URLs of the HTML part, which a browser cannot load, with data
// URLs. The server uses an image's file name as its content ID.
func embedInlineImages(message *email.Email) {
	for _, attachment := range message.Attachments {
		dataURL := "data:" + attachment.ContentType + ";base64," + base64.StdEncoding.EncodeToString(attachment.Content)
		message.HTML = bytes.ReplaceAll(message.HTML, []byte("cid:"+attachment.Filename), []byte(dataURL))
	}
}
