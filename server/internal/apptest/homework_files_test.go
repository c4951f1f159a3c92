package apptest

import (
	"crypto/rand"
	"crypto/sha256"
	"mime"
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

const twentyMegabytes = 20 * 1024 * 1024

func (h *harness) listStoredUploads() []string {
	paths, err := filepath.Glob(filepath.Join(h.Config.DataDirectory, "uploads", "*", "*"))
	require.NoError(h.t, err)
	return paths
}

func TestUploadOfExactly20MegabytesDownloadsUnchanged(t *testing.T) {
	student := startHarness(t).createUser(api.RoleStudent, "Sofia")
	content := make([]byte, twentyMegabytes)
	_, _ = rand.Read(content)

	file := decode[api.FileRef](student.uploadFile("scan.pdf", content))

	assert.EqualValues(t, twentyMegabytes, file.SizeBytes)
	assert.Equal(t, sha256.Sum256(content), sha256.Sum256(student.get(file.Path).requireOK().body))
}

func TestUploadOfOneByteOver20MegabytesIsRefusedAndNotStored(t *testing.T) {
	h := startHarness(t)

	h.createUser(api.RoleStudent, "Sofia").uploadFile("scan.pdf", make([]byte, twentyMegabytes+1)).requireCode(api.ErrorCodeFileTooLarge)

	assert.Empty(t, h.listStoredUploads())
}

func TestUploadWithoutContentLengthIsRefusedAtTheLimit(t *testing.T) {
	student := startHarness(t).createUser(api.RoleStudent, "Sofia")
	request := student.newUploadRequest("scan.pdf", make([]byte, twentyMegabytes+20<<10))
	request.ContentLength = -1

	student.send(request).requireCode(api.ErrorCodeFileTooLarge)
}

func TestUploadOfAnEmptyFileIsRefused(t *testing.T) {
	startHarness(t).createUser(api.RoleStudent, "Sofia").uploadFile("empty.txt", nil).requireCode(api.ErrorCodeFileEmpty)
}

func TestUploadThatIsNotMultipartIsRefused(t *testing.T) {
	startHarness(t).createUser(api.RoleStudent, "Sofia").post("/files", api.Empty{}).requireCode(api.ErrorCodeInvalidRequest)
}

func TestUploadIsRefusedAfter50UnattachedFiles(t *testing.T) {
	student := startHarness(t).createUser(api.RoleStudent, "Sofia")
	student.createUploads(50)

	student.uploadFile("page.jpg", []byte("page")).requireCode(api.ErrorCodeUploadQuotaExceeded)
}

func TestDownloadKeepsACyrillicName(t *testing.T) {
	student := startHarness(t).createUser(api.RoleStudent, "Sofia")
	file := decode[api.FileRef](student.uploadFile("Їжак і м'яч.pdf", []byte("%PDF")))

	_, parameters, err := mime.ParseMediaType(student.get(file.Path).requireOK().header.Get("Content-Disposition"))

	require.NoError(t, err)
	assert.Equal(t, "Їжак і м'яч.pdf", parameters["filename"])
}

func TestDownloadOfHTMLIsAnAttachmentThatCannotBeSniffed(t *testing.T) {
	student := startHarness(t).createUser(api.RoleStudent, "Sofia")
	file := decode[api.FileRef](student.uploadFile("page.html", []byte("<h1>Essay</h1>")))

	header := student.get(file.Path).requireOK().header

	assert.Equal(t, "attachment; filename*=UTF-8''page.html", header.Get("Content-Disposition"))
	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
}

func TestDownloadServesARange(t *testing.T) {
	h := startHarness(t)
	student := h.createUser(api.RoleStudent, "Sofia")
	file := decode[api.FileRef](student.uploadFile("digits.txt", []byte("0123456789")))
	request, err := http.NewRequest(http.MethodGet, h.url+file.Path, nil)
	require.NoError(t, err)
	request.Header.Set("Range", "bytes=7-")

	assert.Equal(t, "789", string(student.send(request).requireOK().body))
}

func TestDraftFileIsHiddenFromReviewers(t *testing.T) {
	f := startHarness(t).createHomework()
	f.submit("First version").requireOK()
	file := f.student.createUpload()
	f.saveDraft("Second version", file).requireOK()

	f.teacher.get(file.Path).requireCode(api.ErrorCodeForbidden)
	f.mentor.get(file.Path).requireCode(api.ErrorCodeForbidden)
}

func TestSubmittedFileIsReadableByReviewersButNotByAClassmate(t *testing.T) {
	f := startHarness(t).createHomework()
	file := f.student.createUpload()
	f.submit("", file).requireOK()

	f.teacher.get(file.Path).requireOK()
	f.mentor.get(file.Path).requireOK()
	f.classmate.get(file.Path).requireCode(api.ErrorCodeForbidden)
}

func TestHomeworkAttachmentIsReadableByTheClassOnly(t *testing.T) {
	h := startHarness(t)
	f := h.createHomework()
	file := f.teacher.createUpload()
	f.input.FileIds = api.FileIDs{file.ID}
	f.save().requireOK()

	f.classmate.get(file.Path).requireOK()
	h.createUser(api.RoleStudent, "Other Class").get(file.Path).requireCode(api.ErrorCodeForbidden)
}

func TestSweepDeletesAnUnattachedUploadAfter24Hours(t *testing.T) {
	h := startHarness(t)
	student := h.createUser(api.RoleStudent, "Sofia")
	expired := student.createUpload()
	h.clock.Advance(time.Second)
	recent := student.createUpload()
	h.clock.Advance(24 * time.Hour)

	require.NoError(t, h.Uploads.SweepUnattached(t.Context()))

	student.get(expired.Path).requireCode(api.ErrorCodeNotFound)
	student.get(recent.Path).requireOK()
	assert.Len(t, h.listStoredUploads(), 1)
}

func TestSweepKeepsFilesOfHomeworkDraftsAndSubmissions(t *testing.T) {
	h := startHarness(t)
	f := h.createHomework()
	f.input.FileIds = api.FileIDs{f.teacher.createUpload().ID}
	f.save().requireOK()
	f.submit("", f.student.createUpload()).requireOK()
	f.saveDraft("", f.student.createUpload()).requireOK()
	h.clock.Advance(72 * time.Hour)

	require.NoError(t, h.Uploads.SweepUnattached(t.Context()))

	assert.Len(t, h.listStoredUploads(), 3)
}

func TestEraseUserFilesDeletesOnlyThatUsersFiles(t *testing.T) {
	h := startHarness(t)
	f := h.createHomework()
	f.submit("", f.student.createUpload()).requireOK()
	kept := f.classmate.createUpload()

	require.NoError(t, h.Uploads.EraseUserFiles(t.Context(), f.student.ID))

	assert.Len(t, h.listStoredUploads(), 1)
	f.classmate.get(kept.Path).requireOK()
}
