package certificate

import (
	"embed"
	"fmt"
	"strings"
	"sync"
	"unicode"

	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/language"
)

//go:embed assets/fallback/*.ttf
var fallbackFiles embed.FS

var fallbackLoaderByScript = map[language.Script]func() *font.Font{
	language.Bengali:   newFallbackLoader("Bengali"),
	language.Gujarati:  newFallbackLoader("Gujarati"),
	language.Gurmukhi:  newFallbackLoader("Gurmukhi"),
	language.Kannada:   newFallbackLoader("Kannada"),
	language.Malayalam: newFallbackLoader("Malayalam"),
	language.Oriya:     newFallbackLoader("Oriya"),
	language.Tamil:     newFallbackLoader("Tamil"),
	language.Telugu:    newFallbackLoader("Telugu"),
}

// newFallbackLoader returns a function that parses the font of scriptName on its first call.
func newFallbackLoader(scriptName string) func() *font.Font {
	return sync.OnceValue(func() *font.Font {
		ttf, err := fallbackFiles.ReadFile("assets/fallback/NotoSans" + scriptName + "-Regular.ttf")
		if err != nil {
			panic(fmt.Sprintf("read embedded font: %v", err))
		}
		return mustParseFont(ttf)
	})
}

func selectFont(primaryFont *font.Font, character rune) *font.Font {
	if loadFallback, hasFallback := fallbackLoaderByScript[language.LookupScript(character)]; hasFallback {
		return loadFallback()
	}
	return primaryFont
}

// hasDrawableText reports whether primaryFont or a fallback font covers a letter or digit of text.
func hasDrawableText(primaryFont *font.Font, text string) bool {
	return strings.ContainsFunc(text, func(character rune) bool {
		_, isCovered := selectFont(primaryFont, character).NominalGlyph(character)
		return isCovered && (unicode.IsLetter(character) || unicode.IsDigit(character))
	})
}

// faceMap serves one span, since a Face is not safe for concurrent use, unlike its Font.
type faceMap struct {
	primaryFont *font.Font
	faceByFont  map[*font.Font]*font.Face
}

// ResolveFace returns the same Face for each character of a font, which keeps them in one run.
func (m faceMap) ResolveFace(character rune) *font.Face {
	selectedFont := selectFont(m.primaryFont, character)
	if m.faceByFont[selectedFont] == nil {
		m.faceByFont[selectedFont] = font.NewFace(selectedFont)
	}
	return m.faceByFont[selectedFont]
}
