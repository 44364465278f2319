// Package displayname normalizes the names that users type.
package displayname

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

const maxByteCount = 240

// Normalize trims input, converts it to NFC and checks its length. Combining marks and joiners do
// not count towards maxLength, so that Devanagari names are not penalized.
func Normalize(input string, maxLength int) (string, error) {
	name := norm.NFC.String(strings.TrimSpace(input))
	length := 0
	for _, character := range name {
		if unicode.IsControl(character) {
			return "", newError("name contains the control character %U", character)
		}
		if !unicode.In(character, unicode.Mark, unicode.Join_Control) {
			length++
		}
	}
	if length < 1 || length > maxLength {
		return "", newError("name has %d characters, expected 1 to %d", length, maxLength)
	}
	if len(name) > maxByteCount {
		return "", newError("name has %d bytes, expected at most %d", len(name), maxByteCount)
	}
	return name, nil
}

func newError(format string, args ...any) error {
	return apperror.New(model.ProblemCodeInvalidDisplayName, format, args...)
}
