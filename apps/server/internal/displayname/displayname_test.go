package displayname_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/displayname"
	"sankalp.org/server/internal/model"
)

const maxLength = 20

func TestNormalize_AcceptsValidName(t *testing.T) {
	for input, expected := range map[string]string{
		"श्रुति": "श्रुति",
		"लक्ष्मीप्रिया त्रिवेदी": "लक्ष्मीप्रिया त्रिवेदी",
		"र्\u200dय":             "र्\u200dय",
		"\u00a0 Asha\r\n":       "Asha",
		"Zoe\u0308":             "Zo\u00eb",
		strings.Repeat("a", 20): strings.Repeat("a", 20),
	} {
		actual, err := displayname.Normalize(input, maxLength)

		require.NoError(t, err, input)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalize_RefusesInvalidName(t *testing.T) {
	for _, input := range []string{"", " ", "\u200d\u093f", "A\x00", "A\nB", strings.Repeat("a", 21), "क" + strings.Repeat("ि", 80)} {
		_, err := displayname.Normalize(input, maxLength)

		assert.True(t, apperror.HasCode(err, model.ProblemCodeInvalidDisplayName), "%q gave %v", input, err)
	}
}

func FuzzNormalize_IsIdempotent(f *testing.F) {
	for _, seed := range []string{"Asha", " श्रुति ", "e\u0301\u0323", "\x00", "\u2000a"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		name, err := displayname.Normalize(input, maxLength)
		if err != nil {
			return
		}

		repeated, err := displayname.Normalize(name, maxLength)

		require.NoError(t, err)
		assert.Equal(t, name, repeated)
	})
}
