package certificate

import (
	"image"
	"image/color"
	"math"

	"github.com/go-text/typesetting/di"
	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/font/opentype"
	"github.com/go-text/typesetting/shaping"
	"golang.org/x/image/math/fixed"
	"golang.org/x/image/vector"
)

// missingGlyphID is the glyph that a font returns for a character it does not cover.
const missingGlyphID = 0

type textSpan struct {
	text string
	font *font.Font
}

// textLine is centred on centerX. All lengths are in template units.
type textLine struct {
	spans    []textSpan
	centerX  float32
	baseline float32
	size     float32
	// maxWidth, if set, reduces size until the line fits.
	maxWidth float32
	color    color.RGBA
}

// positionedGlyph has its offsets in ems from the start of the baseline, with y upward.
type positionedGlyph struct {
	face *font.Face
	id   font.GID
	x, y float32
}

// shapeSpans returns the glyphs of spans and their total width in ems.
func shapeSpans(spans []textSpan) (glyphs []positionedGlyph, width float32) {
	var segmenter shaping.Segmenter
	var shaper shaping.HarfbuzzShaper
	for _, span := range spans {
		faces := faceMap{primaryFont: span.font, faceByFont: map[*font.Font]*font.Face{}}
		em := fixed.I(int(span.font.Upem()))
		runes := []rune(span.text)
		input := shaping.Input{Text: runes, RunEnd: len(runes), Direction: di.DirectionLTR, Size: em}
		// Splitting sets the script of each run, without which conjuncts are not formed.
		for _, run := range segmenter.Split(input, faces) {
			for _, glyph := range shaper.Shape(run).Glyphs {
				if glyph.GlyphID == missingGlyphID {
					continue
				}
				glyphs = append(glyphs, positionedGlyph{
					face: run.Face,
					id:   glyph.GlyphID,
					x:    width + float32(glyph.XOffset)/float32(em),
					y:    float32(glyph.YOffset) / float32(em),
				})
				width += float32(glyph.Advance) / float32(em)
			}
		}
	}
	return glyphs, width
}

func drawLine(canvas *image.Paletted, line textLine) {
	glyphs, widthEms := shapeSpans(line.spans)
	size := line.size
	if line.maxWidth > 0 && widthEms*size > line.maxWidth {
		size = line.maxWidth / widthEms
	}
	sizePixels := size * pixelsPerUnit
	left := line.centerX*pixelsPerUnit - widthEms*sizePixels/2
	baseline := line.baseline * pixelsPerUnit

	// Stacked conjuncts and vowel signs reach beyond the font's ascent and descent.
	margin := int(math.Ceil(float64(sizePixels) * 1.5))
	bounds := image.Rect(int(left)-margin, int(baseline)-margin, int(left+widthEms*sizePixels)+margin, int(baseline)+margin).
		Intersect(canvas.Bounds())
	rasterizer := vector.NewRasterizer(bounds.Dx(), bounds.Dy())
	for _, glyph := range glyphs {
		originX := left + glyph.x*sizePixels - float32(bounds.Min.X)
		originY := baseline - glyph.y*sizePixels - float32(bounds.Min.Y)
		traceGlyph(rasterizer, glyph, originX, originY, sizePixels)
	}
	mask := image.NewAlpha(bounds)
	rasterizer.Draw(mask, bounds, image.Opaque, image.Point{})
	fillMask(canvas, mask, line.color)
}

func traceGlyph(rasterizer *vector.Rasterizer, glyph positionedGlyph, originX, originY, sizePixels float32) {
	outline, isOutline := glyph.face.GlyphData(glyph.id).(font.GlyphOutline)
	if !isOutline {
		return
	}
	scale := sizePixels / float32(glyph.face.Upem())
	for _, segment := range outline.Segments {
		var x, y [3]float32
		for index, point := range segment.ArgsSlice() {
			x[index], y[index] = originX+point.X*scale, originY-point.Y*scale
		}
		switch segment.Op {
		case opentype.SegmentOpMoveTo:
			rasterizer.MoveTo(x[0], y[0])
		case opentype.SegmentOpLineTo:
			rasterizer.LineTo(x[0], y[0])
		case opentype.SegmentOpQuadTo:
			rasterizer.QuadTo(x[0], y[0], x[1], y[1])
		case opentype.SegmentOpCubeTo:
			rasterizer.CubeTo(x[0], y[0], x[1], y[1], x[2], y[2])
		}
	}
}
