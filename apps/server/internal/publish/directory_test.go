package publish_test

import (
	"crypto/sha256"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sankalp.org/server/internal/publish"
)

const (
	lessonDirectory = "lessons/bal/first/"
	lessonPath      = lessonDirectory + "lesson.yaml"

	imageHeader = "RIFF\x00\x00\x00\x00WEBPVP8 "
	audioHeader = "ID3\x04\x00\x00\x00\x00\x00\x01"
	timing      = "WEBVTT\n\n00:00.000 --> 00:01.000\nसत्यं वद\n"

	lessonYAML = `topicId: 1
order: 1
title: { hi: टूटा मटका, en: The broken pot }
pictureDescription: { hi: एक मटका।, en: A pot. }
story:
  hi: |-
    मटका टूट गया।

    मीरा ने सच बताया।
  en: |-
    The pot broke.

    Meera told the truth.
verse:
  devanagari: सत्यं वद
  translit: satyaṃ vada
  wordMeanings: [{ word: सत्यम्, hi: सच, en: the truth }]
  meaning: { hi: सच बोलो।, en: Speak the truth. }
  source: { hi: 17.10, en: 17.10 }
practice: { hi: सच बोलना है।, en: I will tell the truth. }
homeTask: { hi: गलती बताइए।, en: Own up to a mistake. }
questions:
`
	questionYAML = `  - key: q%d
    prompt: { hi: क्या टूटा?, en: What broke? }
    options: [{ hi: मटका, en: A pot }, { hi: थाली, en: A plate }]
    correctIndex: 0
    explanation: { hi: कारण, en: Reason }
`
)

// contentDirectory is a valid content directory with the Bal lessons "first" and "second".
type contentDirectory struct {
	t    testing.TB
	path string
}

func createContentDirectory(t testing.TB) contentDirectory {
	d := contentDirectory{t: t, path: t.TempDir()}
	var topics strings.Builder
	for id := 1; id <= 8; id++ {
		fmt.Fprintf(&topics, "- { id: %d, name: { hi: विषय, en: Topic }, tagline: { hi: परिचय, en: Tagline } }\n", id)
	}
	d.writeFile("topics.yaml", topics.String())
	d.writeFile("cards.yaml", "- { id: level-1, name: { hi: क, en: A }, description: { hi: ख, en: B }, rarity: common, unlockRule: first-task }")
	d.writeFile("cards/level-1.webp", imageHeader)
	for _, directory := range []string{lessonDirectory, "lessons/bal/second/"} {
		d.writeFile(directory+"lesson.yaml", lessonYAML+fmt.Sprintf(strings.Repeat(questionYAML, 3), 1, 2, 3))
		d.writeFile(directory+"picture.webp", imageHeader)
		for _, name := range []string{"story.hi.mp3", "story.en.mp3", "verse.mp3"} {
			d.writeFile(directory+name, audioHeader)
		}
		d.writeFile(directory+"verse.vtt", timing)
		d.writeFile(directory+"video.en.mp4", "\x00\x00\x00\x10ftypisom\x00\x00\x00\x00")
		d.writeFile(directory+"video.en.vtt", timing)
		d.writeFile(directory+"generated.json", fmt.Sprintf("{\n\"verse.mp3\": {\"sha256\": \"%x\"},\n\"verse.vtt\": {\"sha256\": \"%x\"}}",
			sha256.Sum256([]byte(audioHeader)), sha256.Sum256([]byte(timing))))
	}
	return d
}

func (d contentDirectory) writeFile(name, data string) {
	require.NoError(d.t, os.MkdirAll(filepath.Dir(filepath.Join(d.path, name)), 0o750))
	require.NoError(d.t, os.WriteFile(filepath.Join(d.path, name), []byte(data), 0o600))
}

func (d contentDirectory) readFile(name string) string {
	data, err := os.ReadFile(filepath.Join(d.path, name))
	require.NoError(d.t, err)
	return string(data)
}

func (d contentDirectory) removeFile(name string) {
	require.NoError(d.t, os.Remove(filepath.Join(d.path, name)))
}

func (d contentDirectory) editLesson(oldText, newText string) {
	require.Contains(d.t, d.readFile(lessonPath), oldText)
	d.writeFile(lessonPath, strings.Replace(d.readFile(lessonPath), oldText, newText, 1))
}

func (d contentDirectory) listProblems() []string {
	units, err := publish.Load(d.path)
	require.NoError(d.t, err)
	var problems []string
	for _, unit := range units {
		problems = append(problems, unit.Problems...)
	}
	return problems
}
