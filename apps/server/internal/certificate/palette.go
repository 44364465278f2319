package certificate

import (
	"image"
	"image/color"
	"slices"
)

// shadeCount is the number of palette entries that anti-alias one text colour.
const shadeCount = 32

var paperColor = color.RGBA{R: 0xFF, G: 0xFC, B: 0xF5, A: 0xFF}

// fillMask paints textColor through mask. It keeps canvas paletted, which makes the PNG several
// times faster to encode than a true-colour one.
func fillMask(canvas *image.Paletted, mask *image.Alpha, textColor color.RGBA) {
	firstShadeIndex := ensureShades(canvas, textColor)
	for y := mask.Rect.Min.Y; y < mask.Rect.Max.Y; y++ {
		for x := mask.Rect.Min.X; x < mask.Rect.Max.X; x++ {
			if shade := int(mask.AlphaAt(x, y).A) * shadeCount / 256; shade > 0 {
				canvas.SetColorIndex(x, y, uint8(firstShadeIndex+shade)) //nolint:gosec // A palette has at most 256 entries.
			}
		}
	}
}

// ensureShades returns the palette index at which the steps from paperColor to textColor begin.
func ensureShades(canvas *image.Paletted, textColor color.RGBA) int {
	shades := make(color.Palette, shadeCount)
	for shade := range shades {
		mix := func(from, to uint8) uint8 { return uint8(int(from) + (int(to)-int(from))*shade/(shadeCount-1)) } //nolint:gosec // The result is between from and to.
		shades[shade] = color.RGBA{R: mix(paperColor.R, textColor.R), G: mix(paperColor.G, textColor.G), B: mix(paperColor.B, textColor.B), A: 0xFF}
	}
	for index := len(canvas.Palette) - shadeCount; index >= 0; index -= shadeCount {
		if slices.Equal(canvas.Palette[index:index+shadeCount], shades) {
			return index
		}
	}
	canvas.Palette = append(canvas.Palette, shades...)
	return len(canvas.Palette) - shadeCount
}
