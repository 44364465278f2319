package content_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/publish"
)

type curriculum struct {
	*apptest.App
	t      *testing.T
	lesson model.Lesson
}

func forEachCurriculum(t *testing.T, test func(t *testing.T, c curriculum)) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		app.PublishFixture()
		lesson, err := app.Content.GetLesson(t.Context(), publish.DeriveID("bal-1"))
		require.NoError(t, err)
		test(t, curriculum{App: app, t: t, lesson: lesson})
	})
}

func (c curriculum) publishLesson(isPublished bool) (model.PublishResult, error) {
	return c.Content.PublishLesson(c.t.Context(), model.LessonPublication{Lesson: c.lesson, IsPublished: &isPublished})
}

func (c curriculum) unpublishLesson() {
	_, err := c.publishLesson(false)
	require.NoError(c.t, err)
}

func (c curriculum) getManifest(since int64) model.LessonManifest {
	manifest, err := c.Content.GetManifest(c.t.Context(), model.StageBal, since)
	require.NoError(c.t, err)
	return manifest
}

func TestPublishLesson_WithoutChange_KeepsVersion(t *testing.T) {
	forEachCurriculum(t, func(t *testing.T, c curriculum) {
		result, err := c.publishLesson(true)

		require.NoError(t, err)
		assert.Equal(t, model.PublishResult{Version: 1, HasChanged: false}, result)
	})
}

func TestPublishLesson_WithChange_RaisesVersion(t *testing.T) {
	forEachCurriculum(t, func(t *testing.T, c curriculum) {
		c.lesson.TitleEn = "Changed"

		result, err := c.publishLesson(true)

		require.NoError(t, err)
		assert.Equal(t, model.PublishResult{Version: 2, HasChanged: true}, result)
	})
}

func TestPublishLesson_WithMediaThatWasNotUploaded_ChangesNothing(t *testing.T) {
	forEachCurriculum(t, func(t *testing.T, c curriculum) {
		revision := c.getManifest(0).Revision
		c.lesson.VerseAudio.File.Sha256 = strings.Repeat("0", 64)

		_, err := c.publishLesson(true)

		apptest.RequireCode(t, err, model.ProblemCodeInvalidRequest)
		assert.Equal(t, revision, c.getManifest(0).Revision)
	})
}

func TestPublishLesson_WithCorrectIndexPastOptions_IsRefused(t *testing.T) {
	forEachCurriculum(t, func(t *testing.T, c curriculum) {
		c.lesson.Questions[1].CorrectIndex = new(3)

		_, err := c.publishLesson(true)

		assert.ErrorContains(t, err, "questions[1].correctIndex is 3")
	})
}

func TestGetManifest_SinceRevision_ListsOnlyChangedLessons(t *testing.T) {
	forEachCurriculum(t, func(t *testing.T, c curriculum) {
		revision := c.getManifest(0).Revision
		c.unpublishLesson()

		lessons := c.getManifest(revision).Lessons

		require.Len(t, lessons, 1)
		assert.Equal(t, c.lesson.ID, lessons[0].ID)
		assert.False(t, lessons[0].IsPublished)
	})
}

func TestGetManifest_SinceRevisionFromBeforeRestore_ListsWholeStageInOrder(t *testing.T) {
	forEachCurriculum(t, func(t *testing.T, c curriculum) {
		var titles []string

		for _, lesson := range c.getManifest(1_000_000).Lessons {
			titles = append(titles, lesson.TitleEn)
		}

		assert.Equal(t, []string{"Lesson 1", "Lesson 2", "Lesson 3"}, titles)
	})
}

func TestGetManifest_ReportsDownloadSize(t *testing.T) {
	forEachCurriculum(t, func(t *testing.T, c curriculum) {
		expected := c.lesson.Picture.SizeBytes + c.lesson.StoryAudioHi.File.SizeBytes +
			c.lesson.StoryAudioEn.File.SizeBytes + c.lesson.VerseAudio.File.SizeBytes

		assert.Equal(t, expected, c.getManifest(0).Lessons[0].SizeBytes)
	})
}

func TestUnpublishedLesson_IsHiddenButAcceptsProgress(t *testing.T) {
	forEachCurriculum(t, func(t *testing.T, c curriculum) {
		c.unpublishLesson()

		_, err := c.Content.GetLesson(t.Context(), c.lesson.ID)

		apptest.RequireCode(t, err, model.ProblemCodeNotFound)
		assert.NoError(t, c.Content.RequireLesson(t.Context(), c.lesson.ID))
	})
}

func TestGetLesson_OnAnotherReplica_SeesNewVersion(t *testing.T) {
	forEachCurriculum(t, func(t *testing.T, c curriculum) {
		replica := apptest.NewWithStore(t, c.Store)
		require.NoError(t, replica.Content.RequireLesson(t.Context(), c.lesson.ID))
		c.lesson.TitleEn = "Changed"
		_, err := c.publishLesson(true)
		require.NoError(t, err)

		lesson, err := replica.Content.GetLesson(t.Context(), c.lesson.ID)

		require.NoError(t, err)
		assert.Equal(t, 2, lesson.Version)
	})
}

func TestGetLesson_OnLaterDay_SignsURLsAgain(t *testing.T) {
	forEachCurriculum(t, func(t *testing.T, c curriculum) {
		c.Clock.Advance(24 * time.Hour)

		lesson, err := c.Content.GetLesson(t.Context(), c.lesson.ID)

		require.NoError(t, err)
		assert.NotEqual(t, c.lesson.Picture.URL, lesson.Picture.URL)
	})
}

func TestListBookletQuestions_OmitsContestOnlyQuestions(t *testing.T) {
	forEachCurriculum(t, func(t *testing.T, c curriculum) {
		questions, err := c.Content.ListBookletQuestions(t.Context(), model.StageBal)

		require.NoError(t, err)
		require.NotEmpty(t, questions)
		for _, question := range questions {
			assert.NotContains(t, question.PromptEn, "/contest/")
		}
	})
}
