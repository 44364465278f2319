// Package publish reads the content directory and sends it to the editor endpoints.
package publish

import (
	"fmt"
	"io/fs"
	"os"
	"path"
	"slices"

	"github.com/google/uuid"

	"sankalp.org/server/internal/model"
)

// idNamespace never changes: progress refers to the ids that are derived from it.
var idNamespace = uuid.MustParse("6f1d0c52-8a3e-4b7f-9c21-5d4e7a90b3c8")

// DeriveID returns the id of a lesson from its slug, or of a question from "<slug or stage>/<key>".
func DeriveID(name string) uuid.UUID {
	return uuid.NewSHA1(idNamespace, []byte(name))
}

// Load reads every unit of the content directory, including those that have problems.
func Load(rootDirectory string) ([]*Unit, error) {
	if _, err := os.ReadDir(rootDirectory); err != nil {
		return nil, fmt.Errorf("read content directory: %w", err)
	}
	lessonPaths, err := listLessonPaths(os.DirFS(rootDirectory))
	if err != nil {
		return nil, fmt.Errorf("list lessons: %w", err)
	}
	units := []*Unit{loadTopics(rootDirectory), loadCards(rootDirectory)}
	pathBySlug := map[string]string{}
	for _, lessonPath := range lessonPaths {
		unit := loadLesson(rootDirectory, lessonPath)
		slug := path.Base(unit.Name)
		if otherPath, isDuplicate := pathBySlug[slug]; isDuplicate {
			unit.addProblem(lessonPath, "slug %q is also used by %s", slug, otherPath)
		}
		pathBySlug[slug] = lessonPath
		units = append(units, unit)
	}
	for _, stage := range model.Stages {
		unit := newUnit(rootDirectory, "questions/"+string(stage), "/admin/questions?stage="+string(stage))
		if unit.hasFile(unit.Name) {
			usedKeys := map[string]bool{}
			unit.setBody(model.QuestionBank{
				BookletQuestions: loadBankQuestions(unit, stage, "booklet.yaml", usedKeys),
				ContestQuestions: loadBankQuestions(unit, stage, "contest.yaml", usedKeys),
			})
			units = append(units, unit)
		}
	}
	return units, nil
}

// listLessonPaths has a path for each lesson directory that holds any file, so that a misnamed
// lesson.yaml is reported instead of skipped.
func listLessonPaths(root fs.FS) ([]string, error) {
	paths, err := fs.Glob(root, "lessons/*/*/*")
	for index, filePath := range paths {
		paths[index] = path.Dir(filePath) + "/lesson.yaml"
	}
	return slices.Compact(paths), err
}

func (t text) split() (hindi, english string) {
	return string(t.Hi), string(t.En)
}

func (t *text) splitOptional() (hindi, english *string) {
	if t == nil {
		return nil, nil
	}
	hindiText, englishText := t.split()
	return &hindiText, &englishText
}

func loadTopics(rootDirectory string) *Unit {
	unit := newUnit(rootDirectory, "topics.yaml", "/admin/topics")
	var list model.TopicList
	for _, source := range decodeList[topicSource](unit, unit.Name) {
		topic := model.Topic{ID: source.ID}
		topic.NameHi, topic.NameEn = source.Name.split()
		topic.TaglineHi, topic.TaglineEn = source.Tagline.split()
		list.Topics = append(list.Topics, topic)
	}
	unit.setBody(list)
	return unit
}

func loadCards(rootDirectory string) *Unit {
	unit := newUnit(rootDirectory, "cards.yaml", "/admin/cards")
	var list model.CardList
	for _, source := range decodeList[cardSource](unit, unit.Name) {
		card := model.Card{ID: source.ID, Rarity: source.Rarity, UnlockRule: source.UnlockRule}
		card.NameHi, card.NameEn = source.Name.split()
		card.DescriptionHi, card.DescriptionEn = source.Description.split()
		card.Image = unit.addMedia("cards/"+source.ID+".webp", "image/")
		list.Cards = append(list.Cards, card)
	}
	unit.setBody(list)
	return unit
}

func loadLesson(rootDirectory, lessonPath string) *Unit {
	directory := path.Dir(lessonPath)
	slug, stage := path.Base(directory), model.Stage(path.Base(path.Dir(directory)))
	unit := newUnit(rootDirectory, directory, "/admin/lessons")
	if !slices.Contains(model.Stages, stage) {
		unit.addProblem(lessonPath, "stage directory is %q, expected one of %v", stage, model.Stages)
	}
	var source lessonSource
	if !unit.decodeYAML(lessonPath, &source) {
		return unit
	}
	unit.checkFields(lessonPath, "", source)

	lesson := model.Lesson{
		ID:              DeriveID(slug),
		Stage:           stage,
		TopicID:         source.TopicID,
		Order:           source.Order,
		Picture:         unit.addMedia(directory+"/picture.webp", "image/"),
		StoryAudioHi:    unit.addTrack(directory + "/story.hi"),
		StoryAudioEn:    unit.addTrack(directory + "/story.en"),
		VideoHi:         unit.addVideo(directory + "/video.hi"),
		VideoEn:         unit.addVideo(directory + "/video.en"),
		VerseDevanagari: string(source.Verse.Devanagari),
		VerseTranslit:   string(source.Verse.Translit),
		VerseAudio:      unit.addTrack(directory + "/verse"),
	}
	lesson.TitleHi, lesson.TitleEn = source.Title.split()
	lesson.PictureDescriptionHi, lesson.PictureDescriptionEn = source.PictureDescription.split()
	lesson.StoryHi, lesson.StoryEn = source.Story.split()
	lesson.VerseMeaningHi, lesson.VerseMeaningEn = source.Verse.Meaning.split()
	lesson.VerseContextHi, lesson.VerseContextEn = source.Verse.Context.splitOptional()
	lesson.SourceRefHi, lesson.SourceRefEn = source.Verse.Source.split()
	lesson.ReflectionHi, lesson.ReflectionEn = source.Reflection.splitOptional()
	lesson.PracticeHi, lesson.PracticeEn = source.Practice.split()
	lesson.HomeTaskHi, lesson.HomeTaskEn = source.HomeTask.split()
	for _, word := range source.Verse.WordMeanings {
		lesson.WordMeanings = append(lesson.WordMeanings, model.WordMeaning{Word: string(word.Word), Hi: string(word.Hi), En: string(word.En)})
	}
	if stage == model.StageShishu {
		lesson.PracticeAudioHi = new(unit.addTrack(directory + "/practice.hi"))
		lesson.PracticeAudioEn = new(unit.addTrack(directory + "/practice.en"))
	}
	for _, question := range source.Questions {
		question.TopicID = source.TopicID
		lesson.Questions = append(lesson.Questions, buildQuestion(unit, lessonPath, stage, question))
	}
	unit.setBody(model.LessonPublication{Lesson: lesson, IsPublished: new(source.Published == nil || *source.Published)})
	return unit
}

func loadBankQuestions(unit *Unit, stage model.Stage, fileName string, usedKeys map[string]bool) []model.Question {
	bankPath := unit.Name + "/" + fileName
	questions := []model.Question{}
	for _, source := range decodeList[questionSource](unit, bankPath) {
		if source.TopicID == 0 {
			unit.addProblem(bankPath, "topicId of question %q is required", source.Key)
		}
		if usedKeys[source.Key] {
			unit.addProblem(bankPath, "key %q is already used in this stage", source.Key)
		}
		usedKeys[source.Key] = true
		questions = append(questions, buildQuestion(unit, bankPath, stage, source))
	}
	return questions
}

func buildQuestion(unit *Unit, sourcePath string, stage model.Stage, source questionSource) model.Question {
	directory := path.Dir(sourcePath)
	question := model.Question{
		ID:           DeriveID(path.Base(directory) + "/" + source.Key),
		TopicID:      source.TopicID,
		CorrectIndex: source.CorrectIndex,
	}
	question.PromptHi, question.PromptEn = source.Prompt.split()
	question.ExplanationHi, question.ExplanationEn = source.Explanation.split()
	if source.CorrectIndex != nil && *source.CorrectIndex >= len(source.Options) {
		unit.addProblem(sourcePath, "correctIndex of question %q is %d, expected less than %d", source.Key, *source.CorrectIndex, len(source.Options))
	}
	for index, optionSource := range source.Options {
		option := model.QuestionOption{Hi: string(optionSource.Hi), En: string(optionSource.En)}
		if optionSource.Picture != "" {
			option.Image = new(unit.addMedia("choices/"+optionSource.Picture+".webp", "image/"))
		} else if stage == model.StageShishu {
			unit.addProblem(sourcePath, "options[%d].picture of question %q is required", index, source.Key)
		}
		question.Options = append(question.Options, option)
	}
	if stage == model.StageShishu {
		question.PromptAudioHi = new(unit.addTrack(directory + "/" + source.Key + ".hi"))
		question.PromptAudioEn = new(unit.addTrack(directory + "/" + source.Key + ".en"))
	}
	return question
}
