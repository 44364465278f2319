package media

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"net/url"
	"strconv"
	"time"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

const (
	day            = 24 * time.Hour
	minURLLifetime = 7 * day
)

// Signer signs the paths of files that are served without an access token.
type Signer struct {
	key []byte
	now func() time.Time
}

// NewSigner returns a Signer.
func NewSigner(secret string, now func() time.Time) *Signer {
	return &Signer{key: []byte(secret), now: now}
}

// ExpiresAt is the expiry of a URL signed now. It changes once a day, so that URLs can be cached.
func (s *Signer) ExpiresAt() time.Time {
	return s.now().Truncate(day).Add(day + minURLLifetime)
}

// SignPath returns path with its `expires` and `signature` parameters.
func (s *Signer) SignPath(path string) string {
	expires := strconv.FormatInt(s.ExpiresAt().Unix(), 10)
	return fmt.Sprintf("%s?expires=%s&signature=%s", path, expires, s.computeSignature(path, expires))
}

// SignFile returns file with a signed URL.
func (s *Signer) SignFile(file model.MediaFile) model.MediaFile {
	file.URL = s.SignPath("/media/" + file.Sha256)
	return file
}

// Verify fails with forbidden unless requestURL came from SignPath and has not expired.
func (s *Signer) Verify(requestURL *url.URL) error {
	query := requestURL.Query()
	expires := query.Get("expires")
	expiresUnix, err := strconv.ParseInt(expires, 10, 64)
	isAuthentic := hmac.Equal([]byte(query.Get("signature")), []byte(s.computeSignature(requestURL.Path, expires)))
	if err != nil || !isAuthentic || expiresUnix <= s.now().Unix() {
		return apperror.New(model.ProblemCodeForbidden, "signature is invalid or expired")
	}
	return nil
}

func (s *Signer) computeSignature(path, expires string) string {
	mac := hmac.New(sha256.New, s.key)
	mac.Write([]byte(path + "\n" + expires))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}
