// Package media stores pictures, audio and video by their hash, and signs their URLs.
package media

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"slices"

	"github.com/gabriel-vasile/mimetype"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

// MaxFileBytes is the size limit of one file.
const MaxFileBytes = 50_000_000

var (
	sha256Pattern = regexp.MustCompile(`^[0-9a-f]{64}$`)
	contentTypes  = []string{"image/webp", "image/png", "image/jpeg", "audio/mpeg", "video/mp4", "text/vtt"}
)

// Directory holds immutable files named by their SHA-256. Replicas can share one.
type Directory struct {
	path string
}

// NewDirectory creates the directory at path if necessary.
func NewDirectory(path string) (*Directory, error) {
	if err := os.MkdirAll(path, 0o750); err != nil {
		return nil, fmt.Errorf("create media directory: %w", err)
	}
	return &Directory{path: path}, nil
}

// Inspect detects the type of a file from its first bytes, and refuses one that cannot be published.
func Inspect(reader io.Reader, sizeBytes int64) (model.MediaFile, error) {
	if sizeBytes > MaxFileBytes {
		return model.MediaFile{}, apperror.New(model.ProblemCodeBodyTooLarge, "file is larger than %d bytes", MaxFileBytes)
	}
	detected, err := mimetype.DetectReader(reader)
	if err != nil {
		return model.MediaFile{}, err
	}
	typeIndex := slices.IndexFunc(contentTypes, detected.Is)
	if typeIndex < 0 {
		return model.MediaFile{}, apperror.Invalid("file has type %s, expected one of %v", detected, contentTypes)
	}
	return model.MediaFile{SizeBytes: sizeBytes, ContentType: contentTypes[typeIndex]}, nil
}

func inspectPath(path string) (model.MediaFile, error) {
	file, err := os.Open(path) //nolint:gosec // The name is a hash or that of a temporary file.
	if err != nil {
		return model.MediaFile{}, err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return model.MediaFile{}, err
	}
	return Inspect(file, info.Size())
}

// Save stores the bytes of reader. A file appears under its name only when it is complete.
func (d *Directory) Save(reader io.Reader) (model.MediaFile, error) {
	temporaryFile, err := os.CreateTemp(d.path, "upload-*")
	if err != nil {
		return model.MediaFile{}, fmt.Errorf("create temporary file: %w", err)
	}
	defer os.Remove(temporaryFile.Name())
	defer temporaryFile.Close()

	hash := sha256.New()
	if _, err := io.Copy(io.MultiWriter(temporaryFile, hash), io.LimitReader(reader, MaxFileBytes+1)); err != nil {
		return model.MediaFile{}, fmt.Errorf("write upload: %w", err)
	}
	file, err := inspectPath(temporaryFile.Name())
	if err != nil {
		return model.MediaFile{}, err
	}
	if err := temporaryFile.Sync(); err != nil {
		return model.MediaFile{}, fmt.Errorf("sync upload: %w", err)
	}
	file.Sha256 = hex.EncodeToString(hash.Sum(nil))
	return file, os.Rename(temporaryFile.Name(), d.GetPath(file))
}

// GetFile describes a stored file, without a URL.
func (d *Directory) GetFile(sha256Hex string) (model.MediaFile, error) {
	if !sha256Pattern.MatchString(sha256Hex) {
		return model.MediaFile{}, apperror.Invalid("sha256 must be 64 lower-case hexadecimal digits")
	}
	file, err := inspectPath(filepath.Join(d.path, sha256Hex))
	if errors.Is(err, fs.ErrNotExist) {
		return model.MediaFile{}, apperror.NotFound("media file", sha256Hex)
	}
	file.Sha256 = sha256Hex
	return file, err
}

// GetPath returns the location of a file from GetFile.
func (d *Directory) GetPath(file model.MediaFile) string {
	return filepath.Join(d.path, file.Sha256)
}
