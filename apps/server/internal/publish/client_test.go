package publish_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/publish"
)

// fixture is a server on which its content directory has been published once.
type fixture struct {
	contentDirectory
	app *apptest.App
}

func newFixture(t *testing.T) fixture {
	f := fixture{contentDirectory: createContentDirectory(t), app: apptest.New(t)}
	require.Empty(t, f.publishContent().Problems)
	return f
}

func (f fixture) publishContent() publish.Report {
	report, err := f.app.PublishContent(f.t.Context(), f.path)
	require.NoError(f.t, err)
	return report
}

func (f fixture) getLesson(slug string) model.Lesson {
	lesson, err := f.app.Content.GetLesson(f.t.Context(), publish.DeriveID(slug))
	require.NoError(f.t, err)
	return lesson
}

func TestPublish_KeepsVerseNumberAsWritten(t *testing.T) {
	assert.Equal(t, "17.10", newFixture(t).getLesson("first").SourceRefEn)
}

func TestPublish_WithoutChange_DoesNothing(t *testing.T) {
	assert.Equal(t, publish.Report{}, newFixture(t).publishContent())
}

func TestPublish_WithOneChangedFile_UploadsItAndRaisesOneVersion(t *testing.T) {
	f := newFixture(t)
	f.writeFile(lessonDirectory+"picture.webp", imageHeader+"changed")

	report := f.publishContent()

	assert.Equal(t, 1, report.UploadedFileCount)
	assert.Equal(t, 2, f.getLesson("first").Version)
	assert.Equal(t, 1, f.getLesson("second").Version)
}

func TestPublish_WithErrorInOneLesson_KeepsItWholeAndPublishesOthers(t *testing.T) {
	f := newFixture(t)
	original := f.getLesson("first")
	f.editLesson("The broken pot", "Changed")
	f.removeFile(lessonDirectory + "story.en.mp3")
	f.writeFile("lessons/bal/second/picture.webp", imageHeader+"changed")

	report := f.publishContent()

	assert.Len(t, report.Problems, 1)
	assert.Equal(t, original, f.getLesson("first"))
	assert.Equal(t, []string{"lessons/bal/second"}, report.ChangedUnitNames)
}

func TestPublish_WithPublishedFalse_WithdrawsLesson(t *testing.T) {
	f := newFixture(t)
	f.editLesson("order: 1", "order: 1\npublished: false")

	f.publishContent()

	_, err := f.app.Content.GetLesson(t.Context(), publish.DeriveID("first"))
	apptest.RequireCode(t, err, model.ProblemCodeNotFound)
}

func TestPublish_AfterFilesWereSavedOnWindows_DoesNothing(t *testing.T) {
	for name, encode := range map[string]func(string) (string, error){
		"UTF-8":  unicode.UTF8BOM.NewEncoder().String,
		"UTF-16": unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String,
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			for _, fileName := range []string{"lesson.yaml", "verse.vtt", "video.en.vtt", "generated.json"} {
				data, err := encode(strings.ReplaceAll(f.readFile(lessonDirectory+fileName), "\n", "\r\n"))
				require.NoError(t, err)
				f.writeFile(lessonDirectory+fileName, data)
			}

			assert.Equal(t, publish.Report{}, f.publishContent())
		})
	}
}

func TestPublish_WithDecomposedOrPaddedText_DoesNothing(t *testing.T) {
	f := newFixture(t)
	f.editLesson("satyaṃ", "satyam\u0323")
	f.editLesson("en: A plate", `en: " A plate "`)

	assert.Equal(t, publish.Report{}, f.publishContent())
}

func TestPublish_WithGeneratedAudio_MarksItSynthesizedWithTiming(t *testing.T) {
	track := newFixture(t).getLesson("first").VerseAudio

	assert.True(t, track.IsSynthesized)
	assert.Equal(t, new(timing), track.Timing)
}

func TestPublish_WithRecording_DropsLabelAndGeneratedTiming(t *testing.T) {
	f := newFixture(t)
	f.writeFile(lessonDirectory+"verse.mp3", audioHeader+"recording")

	f.publishContent()

	track := f.getLesson("first").VerseAudio
	assert.False(t, track.IsSynthesized)
	assert.Nil(t, track.Timing)
}

func TestPublish_WithRecordingAndItsOwnTiming_KeepsTiming(t *testing.T) {
	f := newFixture(t)
	f.writeFile(lessonDirectory+"verse.mp3", audioHeader+"recording")
	f.writeFile(lessonDirectory+"verse.vtt", timing+"\n")

	f.publishContent()

	assert.Equal(t, new(timing+"\n"), f.getLesson("first").VerseAudio.Timing)
}
