package media_test

import (
	"crypto/sha256"
	"fmt"
	"io"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/media"
	"sankalp.org/server/internal/model"
)

const captions = "WEBVTT\n\n00:00.000 --> 00:01.000\nसत्यं वद\n"

func openDirectory(t *testing.T, path string) *media.Directory {
	directory, err := media.NewDirectory(path)
	require.NoError(t, err)
	return directory
}

func listFiles(t *testing.T, path string) []os.DirEntry {
	entries, err := os.ReadDir(path)
	require.NoError(t, err)
	return entries
}

func TestSave_NamesFileByItsHash(t *testing.T) {
	file, err := openDirectory(t, t.TempDir()).Save(strings.NewReader(captions))

	require.NoError(t, err)
	expectedSha256 := fmt.Sprintf("%x", sha256.Sum256([]byte(captions)))
	assert.Equal(t, model.MediaFile{Sha256: expectedSha256, SizeBytes: int64(len(captions)), ContentType: "text/vtt"}, file)
}

func TestSave_WithUnsupportedType_StoresNothing(t *testing.T) {
	path := t.TempDir()
	for _, data := range []string{"", "<html><script>1</script>", `<svg xmlns="http://www.w3.org/2000/svg"/>`} {
		_, err := openDirectory(t, path).Save(strings.NewReader(data))

		apptest.RequireCode(t, err, model.ProblemCodeInvalidRequest)
	}
	assert.Empty(t, listFiles(t, path))
}

func TestSave_PastSizeLimit_StoresNothing(t *testing.T) {
	path := t.TempDir()
	oversized := io.MultiReader(strings.NewReader(captions), strings.NewReader(strings.Repeat(" ", media.MaxFileBytes)))

	_, err := openDirectory(t, path).Save(oversized)

	apptest.RequireCode(t, err, model.ProblemCodeBodyTooLarge)
	assert.Empty(t, listFiles(t, path))
}

func TestSave_FromServersThatShareDirectory_NeverExposesPartialFile(t *testing.T) {
	path := t.TempDir()
	data := captions + strings.Repeat("\n", 200_000)

	var group sync.WaitGroup
	for range 8 {
		directory := openDirectory(t, path)
		group.Go(func() {
			file, saveErr := directory.Save(strings.NewReader(data))
			stored, readErr := os.ReadFile(directory.GetPath(file))
			assert.NoError(t, saveErr)
			assert.NoError(t, readErr)
			assert.Len(t, stored, len(data))
		})
	}
	group.Wait()

	assert.Len(t, listFiles(t, path), 1)
}

func TestGetFile_WithNameThatIsNoHash_IsRefused(t *testing.T) {
	for _, name := range []string{"", "../file", "upload-1", strings.Repeat("A", 64), strings.Repeat("a", 64) + "\n"} {
		_, err := openDirectory(t, t.TempDir()).GetFile(name)

		apptest.RequireCode(t, err, model.ProblemCodeInvalidRequest)
	}
}

func TestVerify_AcceptsURLUntilExpiresAt(t *testing.T) {
	clock := apptest.NewClock()
	signer := media.NewSigner("secret", clock.Now)
	signedURL, err := url.Parse(signer.SignPath("/media/a"))
	require.NoError(t, err)

	clock.Set(signer.ExpiresAt().Add(-time.Second))
	errBefore := signer.Verify(signedURL)
	clock.Advance(time.Second)
	errAfter := signer.Verify(signedURL)

	require.NoError(t, errBefore)
	apptest.RequireCode(t, errAfter, model.ProblemCodeForbidden)
}

func FuzzVerify_AcceptsOnlySignedValues(f *testing.F) {
	signer := media.NewSigner("secret", apptest.NewClock().Now)
	signedURL, err := url.Parse(signer.SignPath("/media/a"))
	require.NoError(f, err)
	expires, signature := signedURL.Query().Get("expires"), signedURL.Query().Get("signature")
	f.Add("/media/a", expires, signature)
	f.Add("/media/b", expires, signature)
	f.Add("/media/a", "+"+expires, signature)
	f.Add("/media/a", expires, "")
	f.Fuzz(func(t *testing.T, actualPath, actualExpires, actualSignature string) {
		query := url.Values{"expires": {actualExpires}, "signature": {actualSignature}}

		err := signer.Verify(&url.URL{Path: actualPath, RawQuery: query.Encode()})

		assert.Equal(t, actualPath == "/media/a" && actualExpires == expires && actualSignature == signature, err == nil)
	})
}
