package classroom_test

import (
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/dev/memory"
	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/classroom"
	"sankalp.org/server/internal/model"
)

func listMemberNames(t *testing.T, f *contesttest.Fixture, class contesttest.Class) []string {
	t.Helper()
	members, err := f.Classes.ListMembers(t.Context(), class.TeacherID, class.ID)
	require.NoError(t, err)
	var names []string
	for _, member := range members {
		names = append(names, member.DisplayName)
	}
	return names
}

func exhaustJoinAttempts(t *testing.T, f *contesttest.Fixture, student contesttest.Student) {
	t.Helper()
	for range classroom.MaxFailedJoinCount {
		apptest.RequireCode(t, f.Join(student, "000000"), model.ProblemCodeClassCodeNotFound)
	}
}

func TestJoinClass_LowerCaseCodeWithSpacesTwice_CreatesOneMembership(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		require.NoError(t, f.SetNextClassCode(t.Context(), "K7P2QX"))
		class, asha := f.CreateClass(), f.CreateStudent("Asha")

		require.NoError(t, f.Join(asha, " k7p2qx "))
		require.NoError(t, f.Join(asha, " k7p2qx "))

		assert.Equal(t, []string{"Asha"}, listMemberNames(t, f, class))
	})
}

func TestJoinClass_UnknownOrMalformedCode_IsCodeNotFound(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")

		for _, code := range []string{"ZZZZZZ", "ZZZZZZZ", "", "ZZZZZ\x00"} {
			apptest.RequireCode(t, f.Join(asha, code), model.ProblemCodeClassCodeNotFound)
		}
	})
}

func TestJoinClass_AfterTenFailures_RefusesEvenAValidCode(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class, asha := f.CreateClass(), f.CreateStudent("Asha")
		exhaustJoinAttempts(t, f, asha)

		apptest.RequireCode(t, f.Join(asha, class.Code), model.ProblemCodeRateLimited)
	})
}

func TestJoinClass_ConcurrentUnknownCodes_AnswersOnlyTen(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")
		var notFoundCount atomic.Int32

		var group sync.WaitGroup
		for range 5 * classroom.MaxFailedJoinCount {
			group.Go(func() {
				if err := f.Join(asha, "000000"); apperror.HasCode(err, model.ProblemCodeClassCodeNotFound) {
					notFoundCount.Add(1)
				} else {
					assert.True(t, apperror.HasCode(err, model.ProblemCodeRateLimited), "error is %v, expected rate_limited", err)
				}
			})
		}
		group.Wait()

		assert.EqualValues(t, classroom.MaxFailedJoinCount, notFoundCount.Load())
	})
}

func TestJoinClass_AnHourAfterTenFailures_Succeeds(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class, asha := f.CreateClass(), f.CreateStudent("Asha")
		exhaustJoinAttempts(t, f, asha)

		f.Clock.Advance(classroom.FailedJoinWindow)

		assert.NoError(t, f.Join(asha, class.Code))
	})
}

func TestJoinClass_BeyondTheChildsLimit_IsRefused(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")
		for range classroom.MaxJoinedClassCount {
			f.CreateClass(asha)
		}

		apptest.RequireCode(t, f.Join(asha, f.CreateClass().Code), model.ProblemCodeClassLimitReached)
	})
}

func TestJoinClass_FullClass_IsRefused(t *testing.T) {
	f := contesttest.New(t, apptest.NewWithStore(t, memory.NewStore()))
	class := f.CreateClass()
	for range classroom.MaxMemberCount {
		require.NoError(t, f.Join(f.CreateStudent("Asha"), class.Code))
	}

	apptest.RequireCode(t, f.Join(f.CreateStudent("Kabir"), class.Code), model.ProblemCodeClassFull)
}

func TestListMembers_OrdersByNameIgnoringCase(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class := f.CreateClass(f.CreateStudent("श्रुति"), f.CreateStudent("Zoya"), f.CreateStudent("asha"))

		assert.Equal(t, []string{"asha", "Zoya", "श्रुति"}, listMemberNames(t, f, class))
	})
}

func TestRemoveMember_ByTeacherOrParent_EndsTheMembership(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, kabir := f.CreateStudent("Asha"), f.CreateStudent("Kabir")
		class := f.CreateClass(asha, kabir, f.CreateStudent("Zoya"))

		require.NoError(t, f.Classes.RemoveMember(t.Context(), class.TeacherID, class.ID, asha.ChildID))
		require.NoError(t, f.Classes.RemoveMember(t.Context(), kabir.ParentID, class.ID, kabir.ChildID))

		assert.Equal(t, []string{"Zoya"}, listMemberNames(t, f, class))
	})
}

func TestRemoveMember_ByAnotherParent_IsNotFound(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, kabir := f.CreateStudent("Asha"), f.CreateStudent("Kabir")
		class := f.CreateClass(asha, kabir)

		err := f.Classes.RemoveMember(t.Context(), kabir.ParentID, class.ID, asha.ChildID)

		apptest.RequireCode(t, err, model.ProblemCodeNotFound)
	})
}

func TestListMembers_AfterDeletionOfChildOrAccount_OmitsThem(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, kabir := f.CreateStudent("Asha"), f.CreateStudent("Kabir")
		class := f.CreateClass(asha, kabir, f.CreateStudent("Zoya"))

		require.NoError(t, f.Children.DeleteChild(t.Context(), asha.ParentID, asha.ChildID))
		require.NoError(t, f.Accounts.DeleteAccount(t.Context(), kabir.ParentID))

		assert.Equal(t, []string{"Zoya"}, listMemberNames(t, f, class))
	})
}
