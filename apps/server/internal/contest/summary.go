package contest

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"sankalp.org/server/internal/mail"
	"sankalp.org/server/internal/model"
)

type summaryFormats struct {
	subject, greeting, participation, average, hardestQuestion, closing string
}

var summaryFormatsByLanguage = map[model.Language]summaryFormats{
	model.LanguageEn: {
		subject:         "%s: results of the weekly contest of %s",
		greeting:        "Hello,\n\nThe weekly contest of %s has ended.",
		participation:   "Students who played: %d of %d",
		average:         "Average score: %.1f out of %d",
		hardestQuestion: "The question to go over in class (%d of %d got it right):\n%s",
		closing:         "Open Sankalp to see each student's result or to export the list.\n\nSankalp",
	},
	model.LanguageHi: {
		subject:         "%s: %s की साप्ताहिक प्रतियोगिता का परिणाम",
		greeting:        "नमस्ते,\n\n%s की साप्ताहिक प्रतियोगिता पूरी हो गई है।",
		participation:   "भाग लेने वाले विद्यार्थी: %[2]d में से %[1]d",
		average:         "औसत अंक: %[2]d में से %.1[1]f",
		hardestQuestion: "कक्षा में दोहराने योग्य प्रश्न (%[2]d में से %[1]d ने सही उत्तर दिया):\n%[3]s",
		closing:         "हर विद्यार्थी का परिणाम देखने या सूची सहेजने के लिए संकल्प खोलें।\n\nसंकल्प",
	},
}

// buildSummaryMail names no child, since a mail cannot be recalled when a profile is deleted.
func buildSummaryMail(address string, language model.Language, className string, results model.ClassResults) mail.Message {
	formats := summaryFormatsByLanguage[language]
	entryCount := len(results.Results)
	paragraphs := []string{
		fmt.Sprintf(formats.greeting, className),
		fmt.Sprintf(formats.participation, entryCount, entryCount+len(results.AbsentMembers)),
	}
	if entryCount > 0 {
		totalScore := 0
		for _, result := range results.Results {
			totalScore += result.Score
		}
		paragraphs = append(paragraphs, fmt.Sprintf(formats.average, float64(totalScore)/float64(entryCount), results.Contest.QuestionCount))
	}
	hardest := slices.MinFunc(results.Questions, func(a, b model.QuestionResult) int { return cmp.Compare(a.CorrectCount, b.CorrectCount) })
	if hardest.CorrectCount < entryCount {
		prompt := hardest.Question.PromptEn
		if language == model.LanguageHi {
			prompt = hardest.Question.PromptHi
		}
		paragraphs = append(paragraphs, fmt.Sprintf(formats.hardestQuestion, hardest.CorrectCount, entryCount, prompt))
	}
	return mail.Message{
		To:      address,
		Subject: fmt.Sprintf(formats.subject, className, results.Contest.Date.Format("02/01/2006")),
		Body:    strings.Join(append(paragraphs, formats.closing), "\n\n"),
	}
}
