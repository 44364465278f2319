package classroom

import (
	"math/rand/v2"
	"regexp"
	"strings"
)

const (
	codeLength = 6
	// codeAlphabet omits 0, O, 1, I and L, which children confuse when they copy from a board.
	codeAlphabet = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
)

var codePattern = regexp.MustCompile(`^[A-Z0-9]{6}$`)

// GenerateCode returns a random class code. The top-level generator of math/rand/v2 is ChaCha8,
// seeded by the operating system, so one code does not predict the next.
func GenerateCode() string {
	code := make([]byte, codeLength)
	for index := range code {
		code[index] = codeAlphabet[rand.IntN(len(codeAlphabet))] //nolint:gosec // The generator is ChaCha8.
	}
	return string(code)
}

// ParseCode ignores case and white space, and reports whether input has the form of a code.
func ParseCode(input string) (code string, isValid bool) {
	code = strings.ToUpper(strings.Join(strings.Fields(input), ""))
	return code, codePattern.MatchString(code)
}
