package content

import (
	"slices"

	"sankalp.org/server/internal/model"
)

// FileMapper returns the replacement for a media reference.
type FileMapper func(model.MediaFile) model.MediaFile

func (f FileMapper) mapOptionalFile(file *model.MediaFile) *model.MediaFile {
	if file == nil {
		return nil
	}
	return new(f(*file))
}

func (f FileMapper) mapTrack(track *model.AudioTrack) *model.AudioTrack {
	if track == nil {
		return nil
	}
	return &model.AudioTrack{File: f(track.File), IsSynthesized: track.IsSynthesized, Timing: track.Timing}
}

func (f FileMapper) mapVideo(video *model.Video) *model.Video {
	if video == nil {
		return nil
	}
	return &model.Video{File: f(video.File), Captions: f.mapOptionalFile(video.Captions)}
}

// MapQuestions returns a copy of questions with each media reference replaced.
func (f FileMapper) MapQuestions(questions []model.Question) []model.Question {
	mapped := make([]model.Question, len(questions))
	for index, question := range questions {
		question.PromptAudioHi = f.mapTrack(question.PromptAudioHi)
		question.PromptAudioEn = f.mapTrack(question.PromptAudioEn)
		question.Options = slices.Clone(question.Options)
		for optionIndex, option := range question.Options {
			question.Options[optionIndex].Image = f.mapOptionalFile(option.Image)
		}
		mapped[index] = question
	}
	return mapped
}

func (f FileMapper) mapLesson(lesson model.Lesson) model.Lesson {
	lesson.Picture = f(lesson.Picture)
	lesson.StoryAudioHi = *f.mapTrack(&lesson.StoryAudioHi)
	lesson.StoryAudioEn = *f.mapTrack(&lesson.StoryAudioEn)
	lesson.VerseAudio = *f.mapTrack(&lesson.VerseAudio)
	lesson.PracticeAudioHi = f.mapTrack(lesson.PracticeAudioHi)
	lesson.PracticeAudioEn = f.mapTrack(lesson.PracticeAudioEn)
	lesson.VideoHi = f.mapVideo(lesson.VideoHi)
	lesson.VideoEn = f.mapVideo(lesson.VideoEn)
	lesson.Questions = f.MapQuestions(lesson.Questions)
	return lesson
}

func (f FileMapper) mapCards(cards []model.Card) []model.Card {
	mapped := make([]model.Card, len(cards))
	for index, card := range cards {
		card.Image = f(card.Image)
		mapped[index] = card
	}
	return mapped
}

// computeDownloadSize sums the distinct files of lesson, without its videos.
func computeDownloadSize(lesson model.Lesson) int64 {
	lesson.VideoHi, lesson.VideoEn = nil, nil
	var sizeBytes int64
	countedHashes := map[string]bool{}
	FileMapper(func(file model.MediaFile) model.MediaFile {
		if !countedHashes[file.Sha256] {
			countedHashes[file.Sha256] = true
			sizeBytes += file.SizeBytes
		}
		return file
	}).mapLesson(lesson)
	return sizeBytes
}
