package contest_test

import (
	"bytes"
	"encoding/csv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

func TestEncodeResultsCSV_Hindi_HasByteOrderMarkAndCRLF(t *testing.T) {
	results := model.ClassResults{
		Contest:       model.ClassContest{QuestionCount: 10},
		Results:       []model.MemberResult{{DisplayName: "क्षितिज", Rank: 1, Score: 9, DurationMs: 61_250}},
		AbsentMembers: []model.ClassMember{{DisplayName: `Asha, "A"`}},
	}

	encoded, err := contest.EncodeResultsCSV(results, model.LanguageHi)

	require.NoError(t, err)
	assert.Equal(t, "\uFEFFस्थान,नाम,अंक,प्रश्न,समय (सेकंड),स्थिति\r\n"+
		"1,क्षितिज,9,10,61.25,भाग लिया\r\n"+
		`,"Asha, ""A""",,10,,भाग नहीं लिया`+"\r\n", string(encoded))
}

func TestEncodeResultsCSV_NameLikeAFormula_StaysText(t *testing.T) {
	for _, name := range []string{"=1+1", "+1", "-1", "@SUM(A1)", "＝1"} {
		results := model.ClassResults{Results: []model.MemberResult{{DisplayName: name}}, AbsentMembers: []model.ClassMember{{DisplayName: name}}}

		encoded, err := contest.EncodeResultsCSV(results, model.LanguageEn)

		require.NoError(t, err)
		rows, err := csv.NewReader(bytes.NewReader(encoded)).ReadAll()
		require.NoError(t, err)
		assert.Equal(t, []string{"'" + name, "'" + name}, []string{rows[1][1], rows[2][1]})
	}
}

func TestEncodeResultsCSV_FormulaAfterASemicolon_StaysText(t *testing.T) {
	results := model.ClassResults{AbsentMembers: []model.ClassMember{{DisplayName: "A;=1+1;B-C"}}}

	encoded, err := contest.EncodeResultsCSV(results, model.LanguageEn)

	require.NoError(t, err)
	assert.Contains(t, string(encoded), ",A;'=1+1;B-C,")
}
