package certificate_test

import (
	"image/png"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

func listCertificates(t *testing.T, f *contesttest.Fixture, student contesttest.Student) []model.Certificate {
	t.Helper()
	certificates, err := f.Certificates.ListCertificates(t.Context(), student.ParentID)
	require.NoError(t, err)
	return certificates
}

func finishYearlyContest(t *testing.T, f *contesttest.Fixture, student contesttest.Student) (contest.Contest, model.Certificate) {
	t.Helper()
	yearly := f.OpenNational(model.ContestKindYearly, model.StageBal)
	f.Play(yearly, student, 0, 60_000)
	certificates := listCertificates(t, f, student)
	require.Len(t, certificates, 1)
	return yearly, certificates[0]
}

func TestYearlyEntry_IssuesACertificateWithoutRank(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")

		yearly, issued := finishYearlyContest(t, f, asha)

		assert.Equal(t, model.Certificate{
			ID: issued.ID, ChildID: asha.ChildID, ContestID: yearly.ID, Stage: model.StageBal, Year: 2027,
			IssuedAt: f.Clock.Now(), Revision: issued.Revision, FileURL: issued.FileURL,
		}, issued)
	})
}

func TestMonthlyEntry_IssuesNoCertificate(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")

		f.Play(f.OpenMonthly(), asha, 15, 60_000)

		assert.Empty(t, listCertificates(t, f, asha))
	})
}

func TestCloseContest_AddsRanksUpTo100(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, kabir := f.CreateStudent("Asha"), f.CreateStudent("Kabir")
		yearly, unranked := finishYearlyContest(t, f, asha)
		f.PlayPerfectly(yearly, contest.TopCount-1)
		f.Play(yearly, kabir, 0, 70_000)

		f.CloseContest(yearly)

		ranked := listCertificates(t, f, asha)[0]
		assert.Equal(t, new(100), ranked.Rank)
		assert.NotEqual(t, unranked.Revision, ranked.Revision)
		assert.Nil(t, listCertificates(t, f, kabir)[0].Rank)
	})
}

func TestRenameChild_ChangesTheRevision(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")
		_, original := finishYearlyContest(t, f, asha)

		f.UpdateStudent(asha, "आशा", 5)

		assert.NotEqual(t, original.Revision, listCertificates(t, f, asha)[0].Revision)
	})
}

func TestDownloadCertificate_SignedURL_ReturnsAPNG(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		_, issued := finishYearlyContest(t, f, f.CreateStudent("क्षितिज"))

		response := f.Send(http.MethodGet, issued.FileURL, "", nil)

		assert.Equal(t, "image/png", response.Header().Get("Content-Type"))
		decoded, err := png.Decode(response.Body)
		require.NoError(t, err)
		assert.Equal(t, "(1624,1148)", decoded.Bounds().Size().String())
	})
}

func TestDownloadCertificate_SignatureOfAnotherCertificate_IsForbidden(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		_, own := finishYearlyContest(t, f, f.CreateStudent("Asha"))
		_, other := finishYearlyContest(t, f, f.CreateStudent("Kabir"))

		response := f.Send(http.MethodGet, strings.Replace(own.FileURL, own.ID.String(), other.ID.String(), 1), "", nil)

		assert.Equal(t, http.StatusForbidden, response.Code)
	})
}

func TestDownloadCertificate_DeletedChild_IsNotFound(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")
		_, issued := finishYearlyContest(t, f, asha)

		require.NoError(t, f.Children.DeleteChild(t.Context(), asha.ParentID, asha.ChildID))

		assert.Equal(t, http.StatusNotFound, f.Send(http.MethodGet, issued.FileURL, "", nil).Code)
		assert.Empty(t, listCertificates(t, f, asha))
	})
}
