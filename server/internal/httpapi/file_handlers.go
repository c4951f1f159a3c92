package httpapi

import (
	"cmp"
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/upload"
)

const (
	// maxUploadBodyBytes leaves room for the multipart headers and the name field.
	maxUploadBodyBytes = upload.MaxSizeBytes + 16<<10
	// maxUploadMemoryBytes is the size above which a received file waits in a temporary file.
	maxUploadMemoryBytes = 256 << 10
	// uploadStallTimeout is twice the app's, so that the app reports a stall first.
	uploadStallTimeout = 30 * time.Second
)

func (h HomeworkHandlers) registerRawRoutes(router gin.IRouter) {
	router.POST("/files", reportError(h.uploadFile))
	router.GET("/files/:id", reportError(h.downloadFile))
}

func (h HomeworkHandlers) uploadFile(c *gin.Context) error {
	ctx := c.Request.Context()
	ownerID := auth.GetPrincipal(ctx).ID
	if c.Request.ContentLength > maxUploadBodyBytes {
		return upload.ErrTooLarge
	}
	if err := h.Uploads.CheckQuota(ctx, ownerID); err != nil {
		return err
	}
	header, err := receiveFile(c)
	if form := c.Request.MultipartForm; form != nil {
		defer func() { _ = form.RemoveAll() }()
	}
	if err != nil {
		return err
	}
	content, err := header.Open()
	if err != nil {
		return err
	}
	defer func() { _ = content.Close() }()

	name := cmp.Or(c.PostForm("name"), header.Filename)
	stored, err := h.Uploads.Store(ctx, ownerID, name, header.Header.Get("Content-Type"), content)
	if err == nil {
		c.JSON(http.StatusCreated, stored.ToAPI())
	}
	return err
}

// receiveFile reads the whole multipart body and returns its file part.
func receiveFile(c *gin.Context) (*multipart.FileHeader, error) {
	body := stallLimitedBody{c.Request.Body, http.NewResponseController(c.Writer)}
	c.Request.Body = http.MaxBytesReader(c.Writer, body, maxUploadBodyBytes)
	var header *multipart.FileHeader
	err := c.Request.ParseMultipartForm(maxUploadMemoryBytes)
	if err == nil {
		header, err = c.FormFile("file")
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, upload.ErrTooLarge
	}
	if _, isDiskError := errors.AsType[*fs.PathError](err); err != nil && !isDiskError {
		return nil, apperror.Invalid(api.ErrorCodeInvalidRequest, "the body is not a complete multipart form with a part named file")
	}
	return header, err
}

// stallLimitedBody fails a read that receives nothing for uploadStallTimeout.
type stallLimitedBody struct {
	io.ReadCloser
	controller *http.ResponseController
}

func (b stallLimitedBody) Read(buffer []byte) (int, error) {
	if err := b.controller.SetReadDeadline(time.Now().Add(uploadStallTimeout)); err != nil {
		return 0, err
	}
	return b.ReadCloser.Read(buffer)
}

func (h HomeworkHandlers) downloadFile(c *gin.Context) error {
	ctx := c.Request.Context()
	id, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return apperror.Invalid(api.ErrorCodeInvalidRequest, "path parameter id is not a UUID")
	}
	file, err := h.Homework.GetReadableUpload(ctx, auth.GetPrincipal(ctx), id)
	if err != nil {
		return err
	}
	content, err := h.Uploads.OpenContent(file)
	if err != nil {
		return err
	}
	defer func() { _ = content.Close() }()

	c.Header("Content-Type", file.Mime)
	c.Header("Content-Disposition", upload.FormatContentDisposition(file.Name))
	c.Header("Content-Security-Policy", "sandbox")
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, content)
	return nil
}
