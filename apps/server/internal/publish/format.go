package publish

import (
	"strings"

	"golang.org/x/text/unicode/norm"

	"sankalp.org/server/internal/model"
)

// The types in this file mirror the YAML files that docs/content.md describes.

// cleanString is trimmed and in NFC, so that the way it was typed does not create a new version.
type cleanString string

func (s *cleanString) UnmarshalText(data []byte) error {
	*s = cleanString(norm.NFC.String(strings.TrimSpace(string(data))))
	return nil
}

type text struct {
	Hi cleanString `yaml:"hi" validate:"required"`
	En cleanString `yaml:"en" validate:"required"`
}

type topicSource struct {
	ID      int  `yaml:"id" validate:"min=1,max=8"`
	Name    text `yaml:"name"`
	Tagline text `yaml:"tagline"`
}

type cardSource struct {
	ID          string           `yaml:"id" validate:"slug"`
	Name        text             `yaml:"name"`
	Description text             `yaml:"description"`
	Rarity      model.CardRarity `yaml:"rarity" validate:"oneof=common rare epic"`
	UnlockRule  string           `yaml:"unlockRule" validate:"unlockrule"`
}

type optionSource struct {
	Hi      cleanString `yaml:"hi" validate:"required"`
	En      cleanString `yaml:"en" validate:"required"`
	Picture string      `yaml:"picture" validate:"omitempty,slug"`
}

type questionSource struct {
	Key          string         `yaml:"key" validate:"slug"`
	TopicID      int            `yaml:"topicId" validate:"omitempty,min=1,max=8"`
	Prompt       text           `yaml:"prompt"`
	Options      []optionSource `yaml:"options" validate:"min=2,max=4,dive"`
	CorrectIndex *int           `yaml:"correctIndex" validate:"required,min=0"`
	Explanation  text           `yaml:"explanation"`
}

type wordSource struct {
	Word cleanString `yaml:"word" validate:"required"`
	Hi   cleanString `yaml:"hi" validate:"required"`
	En   cleanString `yaml:"en" validate:"required"`
}

type verseSource struct {
	Devanagari   cleanString  `yaml:"devanagari" validate:"required"`
	Translit     cleanString  `yaml:"translit" validate:"required"`
	WordMeanings []wordSource `yaml:"wordMeanings" validate:"min=1,dive"`
	Meaning      text         `yaml:"meaning"`
	Source       text         `yaml:"source"`
	Context      *text        `yaml:"context"`
	Edition      string       `yaml:"edition"`
	VariantNote  string       `yaml:"variantNote"`
}

type lessonSource struct {
	TopicID            int              `yaml:"topicId" validate:"min=1,max=8"`
	Order              int              `yaml:"order" validate:"min=1"`
	Published          *bool            `yaml:"published"`
	Title              text             `yaml:"title"`
	PictureDescription text             `yaml:"pictureDescription"`
	Story              text             `yaml:"story"`
	Verse              verseSource      `yaml:"verse"`
	Reflection         *text            `yaml:"reflection"`
	Practice           text             `yaml:"practice"`
	HomeTask           text             `yaml:"homeTask"`
	Questions          []questionSource `yaml:"questions" validate:"min=3,max=5,unique=Key,dive"`
}

type generatedFile struct {
	Sha256 string `json:"sha256"`
}
