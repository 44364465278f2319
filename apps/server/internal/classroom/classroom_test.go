package classroom_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/internal/classroom"
	"sankalp.org/server/internal/model"
)

func TestCreateClass_Repeated_ReturnsTheSameCode(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class := f.CreateClass()

		repeated, err := f.Classes.CreateClass(t.Context(), class.TeacherID, model.ClassInput{ID: class.ID, Name: class.Name, ClassNumber: 5})

		require.NoError(t, err)
		assert.Equal(t, class.SchoolClass, repeated)
	})
}

func TestCreateClass_IDOfAnotherTeacher_IsNotFound(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class, other := f.CreateClass(), f.CreateClass()

		_, err := f.Classes.CreateClass(t.Context(), other.TeacherID, model.ClassInput{ID: class.ID, Name: "Mine", ClassNumber: 5})

		apptest.RequireCode(t, err, model.ProblemCodeNotFound)
	})
}

func TestCreateClass_GeneratedCodeIsTaken_UsesTheNextOne(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		existing := f.CreateClass()
		codes := []string{existing.Code, "K7P2QX"}
		service := classroom.NewService(f.Store, f.Children, func() (code string) {
			code, codes = codes[0], codes[1:]
			return code
		}, f.Now)

		created, err := service.CreateClass(t.Context(), existing.TeacherID, model.ClassInput{ID: uuid.New(), Name: "6 A", ClassNumber: 6})

		require.NoError(t, err)
		assert.Equal(t, "K7P2QX", created.Code)
	})
}

func TestCreateClass_BeyondTheLimit_IsRefused(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		teacherID := f.CreateUser(model.RoleTeacher).User.ID
		createClass := func() error {
			_, err := f.Classes.CreateClass(t.Context(), teacherID, model.ClassInput{ID: uuid.New(), Name: "6 A", ClassNumber: 6})
			return err
		}
		for range classroom.MaxClassCount {
			require.NoError(t, createClass())
		}

		apptest.RequireCode(t, createClass(), model.ProblemCodeClassLimitReached)
	})
}

func TestRenameClass_StoresTheTrimmedName(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class := f.CreateClass(f.CreateStudent("Asha"))

		_, err := f.Classes.RenameClass(t.Context(), class.TeacherID, class.ID, " कक्षा 5 ")

		require.NoError(t, err)
		classes, err := f.Classes.ListClasses(t.Context(), class.TeacherID)
		require.NoError(t, err)
		assert.Equal(t, []model.SchoolClass{{ID: class.ID, Name: "कक्षा 5", ClassNumber: 5, Code: class.Code, MemberCount: 1}}, classes)
	})
}

func TestRegenerateCode_AdmitsOnlyTheNewCode(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class, asha := f.CreateClass(), f.CreateStudent("Asha")

		regenerated, err := f.Classes.RegenerateCode(t.Context(), class.TeacherID, class.ID)

		require.NoError(t, err)
		apptest.RequireCode(t, f.Join(asha, class.Code), model.ProblemCodeClassCodeNotFound)
		assert.NoError(t, f.Join(asha, regenerated.Code))
	})
}

func TestDeleteClass_Repeated_Succeeds(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class := f.CreateClass()
		require.NoError(t, f.Classes.DeleteClass(t.Context(), class.TeacherID, class.ID))

		assert.NoError(t, f.Classes.DeleteClass(t.Context(), class.TeacherID, class.ID))
	})
}

func FuzzParseCode(f *testing.F) {
	for _, seed := range []string{" k7p2qx ", "K7P 2QX\n", "ZZZZZZZ", "", "K7P2Q\x00", "क7P2QX"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		if code, isValid := classroom.ParseCode(input); isValid {
			assert.Len(t, code, 6)
			assert.Empty(t, strings.Trim(code, "ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789"))
		}
	})
}
