package certificate

import (
	"bytes"
	"image"
	"image/png"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/go-text/typesetting/font"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/internal/model"
)

func shapeName(name string) []font.GID {
	glyphs, _ := shapeSpans([]textSpan{{name, serifFont}})
	var glyphIDs []font.GID
	for _, glyph := range glyphs {
		glyphIDs = append(glyphIDs, glyph.id)
	}
	return glyphIDs
}

func renderImage(t *testing.T, childName string, rank *int) image.Image {
	t.Helper()
	encoded, err := Render(Inscription{
		ChildName:   childName,
		ClassNumber: 5,
		Stage:       model.StageBal,
		ContestDate: time.Date(2026, time.November, 14, 0, 0, 0, 0, time.UTC),
		Rank:        rank,
	})
	require.NoError(t, err)
	decoded, err := png.Decode(bytes.NewReader(encoded))
	require.NoError(t, err)
	return decoded
}

// findChangedBounds returns the smallest rectangle that holds every differing pixel.
func findChangedBounds(first, second image.Image) image.Rectangle {
	var bounds image.Rectangle
	for y := range first.Bounds().Dy() {
		for x := range first.Bounds().Dx() {
			if first.At(x, y) != second.At(x, y) {
				bounds = bounds.Union(image.Rect(x, y, x+1, y+1))
			}
		}
	}
	return bounds
}

func TestShapeSpans_Ksha_IsOneConjunct(t *testing.T) {
	assert.Len(t, shapeName("क्ष"), 1)
}

func TestShapeSpans_Kshitij_DrawsEachShortIBeforeItsConsonant(t *testing.T) {
	glyphIDs := shapeName("क्षितिज")

	require.Len(t, glyphIDs, 5)
	assert.Equal(t, 1, slices.Index(glyphIDs, shapeName("क्ष")[0]))
	assert.Equal(t, 3, slices.Index(glyphIDs, shapeName("त")[0]))
}

func TestShapeSpans_UncoveredCharacter_IsSkipped(t *testing.T) {
	assert.Equal(t, shapeName("Asha"), shapeName("Asha🌼"))
}

func TestShapeSpans_FallbackScript_DrawsTheNameInOneFallbackFont(t *testing.T) {
	for _, name := range []string{"லட்சுமி", "లక్ష్మి", "লক্ষ্মী", "લક્ષ્મી", "ਹਰਪ੍ਰੀਤ", "ಲಕ್ಷ್ಮಿ", "ലക്ഷ്മി", "ଲକ୍ଷ୍ମୀ"} {
		t.Run(name, func(t *testing.T) {
			glyphs, _ := shapeSpans([]textSpan{{name, serifFont}})

			require.NotEmpty(t, glyphs)
			assert.NotSame(t, serifFont, glyphs[0].face.Font)
			assert.Same(t, glyphs[0].face, glyphs[len(glyphs)-1].face)
			assert.True(t, hasDrawableText(serifFont, name))
		})
	}
}

func TestShapeSpans_KannadaKsha_FormsTheConjunct(t *testing.T) {
	assert.Less(t, len(shapeName("ಕ್ಷ")), 3)
}

func TestShapeSpans_MixedScripts_KeepsEach(t *testing.T) {
	assert.Equal(t, slices.Concat(shapeName("R. "), shapeName("கவின்")), shapeName("R. கவின்"))
}

func TestRender_NameWithoutDrawableLetter_ShowsTheSubstitute(t *testing.T) {
	changedBounds := findChangedBounds(renderImage(t, substituteName, nil), renderImage(t, "🌼 李.", nil))

	assert.True(t, changedBounds.Empty(), "changed pixels span %v", changedBounds)
}

func TestRender_WidestName_StaysWithinMaxNameWidth(t *testing.T) {
	nameBounds := findChangedBounds(renderImage(t, "I", nil), renderImage(t, strings.Repeat("W", 20), nil))

	assert.InDelta(t, maxNameWidth*pixelsPerUnit, nameBounds.Dx(), 4)
}

func TestRender_Rank_ChangesOnlyTheSeal(t *testing.T) {
	sealBounds := image.Rect(740, 876, 884, 1020)

	changedBounds := findChangedBounds(renderImage(t, "Asha", new(7)), renderImage(t, "Asha", new(100)))

	assert.False(t, changedBounds.Empty())
	assert.True(t, changedBounds.In(sealBounds), "changed pixels span %v", changedBounds)
}
