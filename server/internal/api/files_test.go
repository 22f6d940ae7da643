package api_test

import (
	"bytes"
	"io"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
)

// publishIssue returns a public issue of a public periodical.
func publishIssue(admin *apitest.Client) apitest.Object {
	return admin.CreatePublished("issues", admin.NewIssue(admin.CreatePublished("periodicals", apitest.Fixture("periodicals"))))
}

func TestAnUploadedImageIsServedAsAJPEG(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	file := admin.Upload("/editor/files", apitest.PNG(t, 8, 8)).RequireStatus(http.StatusCreated).Object()

	response := server.Public.Get(file.String("url")).RequireStatus(http.StatusOK)

	assert.Len(t, response.Body, file.Int("sizeBytes"))
	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Contains(t, response.Header.Get("Cache-Control"), "immutable")
}

func TestAPublicPDFIsServedInRanges(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	response := server.Public.WithHeader("Range", "bytes=1-3").Get(publishIssue(admin).String("pdfUrl"))
	assert.Equal(t, "PDF", string(response.RequireStatus(http.StatusPartialContent).Body))
}

func TestHEADGivesTheSizeOfAPDF(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	response := server.Public.Do(http.MethodHead, publishIssue(admin).String("pdfUrl"), nil).RequireStatus(http.StatusOK)
	assert.Equal(t, strconv.Itoa(apitest.SmallPDFBytes), response.Header.Get("Content-Length"))
}

func TestAPDFIsHiddenOnceItsIssueIsUnpublished(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	issue := publishIssue(admin)

	admin.Unpublish("issues", issue)

	server.Public.Get(issue.String("pdfUrl")).RequireError(http.StatusNotFound, "not_found", "")
}

func TestAPDFIsHiddenWhileItsPeriodicalIsADraft(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	issue := admin.CreatePublished("issues", admin.NewIssue(admin.Create("periodicals", apitest.Fixture("periodicals"))))
	server.Public.Get(issue.String("pdfUrl")).RequireError(http.StatusNotFound, "not_found", "")
}

func TestOnlyAValidTokenOpensADraftPDF(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	expected := apitest.PDF(apitest.SmallPDFBytes)
	url := admin.UploadFile(expected)

	response := admin.Get(url).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, response.Body)
	assert.Equal(t, "private, no-store", response.Header.Get("Cache-Control"))
	admin.WithToken("forged").Get(url).RequireStatus(http.StatusUnauthorized)
}

func TestHTMLNamedAsAnImageIsRefused(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	admin.Upload("/editor/files", []byte("<html><script>alert(1)</script>")).RequireError(http.StatusUnsupportedMediaType, "unsupported_file_type", "")
}

func TestAnUploadNeedsAFilePart(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	admin.Post("/editor/files", "{}").RequireError(http.StatusBadRequest, "required", "file")
}

func TestATruncatedMultipartBodyLeavesNoFile(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	body, contentType := apitest.EncodeUpload(t, apitest.PDF(64<<10))

	response := admin.WithHeader("Content-Type", contentType).Post("/editor/files", bytes.NewReader(body[:len(body)/2]))

	response.RequireError(http.StatusBadRequest, "malformed_request", "")
	assert.Empty(t, apitest.ListFiles(t, server.Config.FilesDirectory))
}

func TestAnAbortedUploadLeavesNoFile(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	body, contentType := apitest.EncodeUpload(t, apitest.PDF(1<<20))
	hasFiles := func() bool { return len(apitest.ListFiles(t, server.Config.FilesDirectory)) > 0 }
	connection := admin.WithHeader("Content-Type", contentType).StartRequest(http.MethodPost, "/editor/files", len(body))
	_, err := connection.Write(body[:len(body)/2])
	require.NoError(t, err)
	apitest.WaitUntil(t, "the temporary file exists", hasFiles)

	connection.Close()
	server.Stop()

	assert.False(t, hasFiles())
}

func TestAnOversizedUploadIsRefusedBeforeItIsSent(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	response := admin.StartRequest(http.MethodPost, "/editor/files", 201<<20).ReadResponse()
	assert.Contains(t, string(response.RequireError(http.StatusRequestEntityTooLarge, "file_too_large", "").Body), "200 MiB")
}

func TestAStreamedPDFPastTheLimitLeavesNoFile(t *testing.T) {
	server, admin := apitest.StartWithAdmin(t)
	mebibyte := make([]byte, 1<<20)
	parts := []io.Reader{strings.NewReader("--end\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n%PDF-")}
	for range 200 {
		parts = append(parts, bytes.NewReader(mebibyte))
	}
	body := io.MultiReader(append(parts, strings.NewReader("\r\n--end--\r\n"))...)

	response := admin.WithHeader("Content-Type", "multipart/form-data; boundary=end").Post("/editor/files", body)

	response.RequireError(http.StatusRequestEntityTooLarge, "file_too_large", "")
	assert.Empty(t, apitest.ListFiles(t, server.Config.FilesDirectory))
}
