package contest

import (
	"bytes"
	"encoding/csv"
	"regexp"
	"strconv"

	"sankalp.org/server/internal/model"
)

// Without a byte-order mark, Excel reads UTF-8 in the system's code page.
const byteOrderMark = "\uFEFF"

// formulaStartPattern matches where a spreadsheet could start a formula. Some locales also accept the
// full-width signs, and some also split cells at semicolons.
var formulaStartPattern = regexp.MustCompile(`(^|;)([\s"]*[-=+@＝＋－＠])`)

var csvLabelsByLanguage = map[model.Language]struct {
	header            []string
	played, notPlayed string
}{
	model.LanguageEn: {[]string{"Rank", "Name", "Score", "Questions", "Time (seconds)", "Status"}, "Played", "Not played"},
	model.LanguageHi: {[]string{"स्थान", "नाम", "अंक", "प्रश्न", "समय (सेकंड)", "स्थिति"}, "भाग लिया", "भाग नहीं लिया"},
}

// EncodeResultsCSV lists the members who played by rank, and then those who did not.
func EncodeResultsCSV(results model.ClassResults, language model.Language) ([]byte, error) {
	labels := csvLabelsByLanguage[language]
	questionCount := strconv.Itoa(results.Contest.QuestionCount)
	rows := [][]string{labels.header}
	for _, result := range results.Results {
		seconds := strconv.FormatFloat(float64(result.DurationMs)/1000, 'f', -1, 64)
		rows = append(rows, []string{
			strconv.Itoa(result.Rank), escapeFormula(result.DisplayName), strconv.Itoa(result.Score), questionCount, seconds, labels.played,
		})
	}
	for _, member := range results.AbsentMembers {
		rows = append(rows, []string{"", escapeFormula(member.DisplayName), "", questionCount, "", labels.notPlayed})
	}
	output := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	err := writer.WriteAll(rows)
	return output.Bytes(), err
}

// escapeFormula adds the apostrophe that keeps a cell text.
func escapeFormula(text string) string {
	return formulaStartPattern.ReplaceAllString(text, "${1}'${2}")
}
