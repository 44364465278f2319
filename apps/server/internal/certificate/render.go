package certificate

import (
	"bytes"
	_ "embed" // Enables go:embed for the templates and fonts.
	"fmt"
	"image"
	"image/color"
	"image/png"
	"strconv"
	"time"

	"github.com/go-text/typesetting/font"

	"sankalp.org/server/internal/model"
)

const (
	// pixelsPerUnit scales the template's 812 × 574 coordinate space to the PNG.
	pixelsPerUnit = 2
	centerX       = 406
	maxNameWidth  = 440

	// substituteName replaces a name of which the fonts cover no letter or digit.
	substituteName = "a Sankalp student"
)

// `npm run certificate -w content` draws the templates.
var (
	//go:embed assets/template-ranked.png
	rankedTemplatePNG []byte
	//go:embed assets/template-unranked.png
	unrankedTemplatePNG []byte
	//go:embed assets/Mukta-Regular.ttf
	regularTTF []byte
	//go:embed assets/Mukta-Bold.ttf
	boldTTF []byte
	//go:embed assets/TiroDevanagariHindi-Regular.ttf
	serifTTF []byte
)

var (
	regularFont = mustParseFont(regularTTF)
	boldFont    = mustParseFont(boldTTF)
	serifFont   = mustParseFont(serifTTF)

	foregroundColor = color.RGBA{R: 0x17, G: 0x23, B: 0x26, A: 0xFF}
	mutedColor      = color.RGBA{R: 0x52, G: 0x61, B: 0x64, A: 0xFF}
	rewardColor     = color.RGBA{R: 0x8A, G: 0x52, B: 0x00, A: 0xFF}

	stageLabels = map[model.Stage]string{
		model.StageShishu: "Shishu · शिशु",
		model.StageBal:    "Bal · बाल",
		model.StageKishor: "Kishor · किशोर",
		model.StageTarun:  "Tarun · तरुण",
	}
)

// Inscription is everything that varies between two certificate images.
type Inscription struct {
	ChildName   string
	ClassNumber int
	Stage       model.Stage
	ContestDate time.Time
	// Rank is nil for a certificate whose seal shows the lamp.
	Rank *int
}

// Render draws the certificate as a PNG in the proportions of A4 landscape.
func Render(inscription Inscription) ([]byte, error) {
	templatePNG := unrankedTemplatePNG
	if inscription.Rank != nil {
		templatePNG = rankedTemplatePNG
	}
	template, err := png.Decode(bytes.NewReader(templatePNG))
	if err != nil {
		return nil, fmt.Errorf("decode certificate template: %w", err)
	}
	canvas, isPaletted := template.(*image.Paletted)
	if !isPaletted {
		return nil, fmt.Errorf("certificate template is a %T, expected a paletted image", template)
	}
	for _, line := range layOutLines(inscription) {
		drawLine(canvas, line)
	}
	return encodePNG(canvas)
}

func layOutLines(inscription Inscription) []textLine {
	year := inscription.ContestDate.Year()
	name := inscription.ChildName
	if !hasDrawableText(serifFont, name) {
		name = substituteName
	}
	lines := []textLine{
		{spans: []textSpan{{"Sankalp", boldFont}}, centerX: 429, baseline: 114, size: 26, color: foregroundColor},
		{spans: []textSpan{{"Certificate · प्रमाणपत्र", serifFont}}, centerX: centerX, baseline: 171, size: 37, color: foregroundColor},
		{spans: []textSpan{{"awarded to", regularFont}}, centerX: centerX, baseline: 206, size: 18, color: mutedColor},
		{
			spans:   []textSpan{{name, serifFont}},
			centerX: centerX, baseline: 284, size: 68, maxWidth: maxNameWidth, color: foregroundColor,
		},
		{
			spans: []textSpan{
				{fmt.Sprintf("of Class %d, for finishing the ", inscription.ClassNumber), regularFont},
				{fmt.Sprintf("Yearly Grand Contest %d", year), boldFont},
			},
			centerX: centerX, baseline: 348, size: 20, color: foregroundColor,
		},
		{
			spans:   []textSpan{{fmt.Sprintf("वार्षिक महाप्रतियोगिता %d पूरी करने पर सस्नेह प्रदत्त", year), regularFont}},
			centerX: centerX, baseline: 378, size: 18, color: mutedColor,
		},
	}
	lines = append(lines, layOutField(210, stageLabels[inscription.Stage], "Stage · वर्ग")...)
	lines = append(lines, layOutField(602, inscription.ContestDate.Format("2 January 2006"), "Date · दिनांक")...)
	if inscription.Rank == nil {
		return lines
	}
	return append(lines,
		textLine{spans: []textSpan{{"Rank", boldFont}}, centerX: centerX, baseline: 463, size: 14, color: rewardColor},
		textLine{spans: []textSpan{{strconv.Itoa(*inscription.Rank), boldFont}}, centerX: centerX, baseline: 491, size: 30, color: foregroundColor},
	)
}

func layOutField(fieldCenterX float32, value, label string) []textLine {
	return []textLine{
		{spans: []textSpan{{value, boldFont}}, centerX: fieldCenterX, baseline: 468, size: 20, color: foregroundColor},
		{spans: []textSpan{{label, regularFont}}, centerX: fieldCenterX, baseline: 493, size: 16, color: mutedColor},
	}
}

func encodePNG(canvas image.Image) ([]byte, error) {
	var output bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	if err := encoder.Encode(&output, canvas); err != nil {
		return nil, fmt.Errorf("encode certificate: %w", err)
	}
	return output.Bytes(), nil
}

func mustParseFont(ttf []byte) *font.Font {
	face, err := font.ParseTTF(bytes.NewReader(ttf))
	if err != nil {
		panic(fmt.Sprintf("parse embedded font: %v", err))
	}
	return face.Font
}
