package publish_test

import (
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/internal/publish"
)

func TestLoad_WithErrorInLesson_NamesFileAndField(t *testing.T) {
	for name, test := range map[string]struct{ oldText, newText, expected string }{
		"missing language":     {", en: The broken pot", "", "title.en"},
		"blank text":           {"en: The broken pot", `en: " "`, "title.en"},
		"unknown field":        {"order: 1", "order: 1\nordre: 2", "line 3: field ordre"},
		"wrong type":           {"order: 1", "order: first", "line 2"},
		"topic out of range":   {"topicId: 1", "topicId: 9", "topicId"},
		"missing correctIndex": {"    correctIndex: 0\n", "", "questions[0].correctIndex"},
		"correctIndex too big": {"correctIndex: 0", "correctIndex: 2", `correctIndex of question "q1" is 2`},
		"repeated key":         {"key: q2", "key: q1", "unique=Key"},
		"syntax error":         {"order: 1", "order: 1: 2", "line 2"},
		"tab indentation":      {"  devanagari", "\tdevanagari", `in "\tdevanagari`},
		"second document":      {"practice:", "---\npractice:", "one YAML document"},
	} {
		t.Run(name, func(t *testing.T) {
			directory := createContentDirectory(t)
			directory.editLesson(test.oldText, test.newText)

			problems := directory.listProblems()

			require.NotEmpty(t, problems)
			assert.Contains(t, problems[0], lessonPath+": ")
			assert.Contains(t, problems[0], test.expected)
		})
	}
}

func TestLoad_WithSeveralErrors_ReportsEach(t *testing.T) {
	directory := createContentDirectory(t)
	directory.removeFile(lessonDirectory + "verse.mp3")
	directory.writeFile(lessonDirectory+"picture.webp", audioHeader)

	assert.ElementsMatch(t, []string{
		lessonDirectory + "verse.mp3: file is missing",
		lessonDirectory + "picture.webp: file has type audio/mpeg, expected image/",
	}, directory.listProblems())
}

func TestLoad_WithoutLessonFile_ReportsItsDirectory(t *testing.T) {
	directory := createContentDirectory(t)
	directory.removeFile(lessonPath)

	assert.Equal(t, []string{lessonPath + ": no such file or directory"}, directory.listProblems())
}

func TestLoad_WithKeyInBookletAndContest_ReportsIt(t *testing.T) {
	directory := createContentDirectory(t)
	question := strings.Replace(questionYAML, "q%d", "q1\n    topicId: 1", 1)
	directory.writeFile("questions/bal/booklet.yaml", question)
	directory.writeFile("questions/bal/contest.yaml", question)

	assert.Equal(t, []string{`questions/bal/contest.yaml: key "q1" is already used in this stage`}, directory.listProblems())
}

func TestLoad_OfMissingDirectory_Fails(t *testing.T) {
	_, err := publish.Load(filepath.Join(t.TempDir(), "missing"))

	assert.ErrorContains(t, err, "read content directory")
}

func FuzzLoad_ReportsProblemsOnlyForThatLesson(f *testing.F) {
	directory := createContentDirectory(f)
	for _, seed := range []string{directory.readFile(lessonPath), lessonYAML, "", "[]", "questions: [~, ~, ~]", "a: &a [*a]"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, source string) {
		directory.t = t
		directory.writeFile(lessonPath, source)

		units, err := publish.Load(directory.path)

		require.NoError(t, err)
		for _, unit := range units {
			assert.True(t, len(unit.Problems) == 0 || unit.Name+"/" == lessonDirectory, unit.Problems)
		}
	})
}
