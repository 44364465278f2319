package httpapi_test

import (
	"net/url"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/model"
)

// access is who may make a call.
type access int

const (
	// anyone is for public operations, and for those that show each account its own data.
	anyone access = iota
	// sameRole is for the operations that need the caller's role.
	sameRole
	// owner is for the calls that name a resource of the caller.
	owner
)

type parameters map[string]any

// call is a valid request. Its parameters fill the path and the query.
type call struct {
	userID     uuid.UUID
	access     access
	parameters parameters
	body       any
}

// upload is the content of a multipart body.
type upload string

func addSignature(signedURL string, values parameters) parameters {
	query := must(url.Parse(signedURL)).Query()
	values["expires"], values["signature"] = query.Get("expires"), query.Get("signature")
	return values
}

// getCall fails the test for an operation of the contract that has no call here.
func (s *scenario) getCall(operationID string) call {
	parent, teacher, editor := s.parentID, s.teacherID, s.editorID
	now, today, childID, classID := s.Clock.Now(), s.getDate(0), s.child.ID, s.class.ID
	refreshToken := model.RefreshTokenRequest{RefreshToken: s.parent.RefreshToken}
	childInput := s.BuildChildInput()
	childInput.ID = childID
	childReference := model.ChildReference{ChildID: childID}
	stage, class := parameters{"stage": "bal"}, parameters{"id": classID}
	picture := s.lesson.Picture

	result, exists := map[string]call{
		"createNonce":          {},
		"signInWithApple":      {body: s.buildSignInRequest()},
		"refreshSession":       {body: refreshToken},
		"signOut":              {body: refreshToken},
		"receiveAppleRedirect": {},
		"getHealth":            {},
		"getReadiness":         {},
		"getPrivacyPage":       {},
		"getDeletionPage":      {},
		"downloadMedia":        {parameters: addSignature(picture.URL, parameters{"sha256": picture.Sha256})},
		"downloadCertificate":  {parameters: addSignature(s.certificate.FileURL, parameters{"id": s.certificate.ID})},

		"getUser":      {parent, anyone, nil, nil},
		"updateUser":   {parent, anyone, nil, model.UserUpdate{UILanguage: new(model.LanguageHi), ConsentVersion: new(1)}},
		"deleteUser":   {parent, anyone, nil, nil},
		"listChildren": {parent, anyone, nil, nil},
		"createChild":  {parent, owner, nil, childInput},
		"putChild":     {parent, owner, parameters{"id": childID}, childInput},
		"deleteChild":  {parent, owner, parameters{"id": childID}, nil},

		"listTopics":        {parent, anyone, nil, nil},
		"listCards":         {parent, anyone, nil, nil},
		"listLessons":       {parent, anyone, parameters{"stage": "bal", "since": 0}, nil},
		"getLesson":         {parent, anyone, parameters{"id": s.lesson.ID}, nil},
		"getBooklet":        {parent, anyone, stage, nil},
		"getMediaReference": {parent, anyone, parameters{"sha256": picture.Sha256}, nil},

		"getFamilyProgress": {parent, anyone, parameters{"since": "0.0"}, nil},
		"listHomeTasks":     {parent, anyone, parameters{"since": "0.0"}, nil},
		"putLessonProgress": {parent, owner, nil, model.LessonProgress{
			ChildID: childID, LessonID: s.lesson.ID, StepReached: 5, QuizScore: new(0), SayItBest: new(0),
			CompletedAt: &now, VerseReviewedOn: &today, UpdatedAt: now,
		}},
		"putHomeTask": {parent, owner, nil, model.HomeTaskInput{
			ChildID: childID, LessonID: s.lesson.ID, CreatedAt: today, State: model.HomeTaskStateConfirmed, ConfirmedAt: &now,
		}},
		"putLampDate":  {parent, owner, parameters{"id": childID, "date": today}, nil},
		"putChildCard": {parent, owner, parameters{"id": childID, "cardId": "level-1"}, model.ChildCardInput{EarnedAt: now}},

		"listClasses":           {teacher, sameRole, nil, nil},
		"createClass":           {teacher, owner, nil, model.ClassInput{ID: classID, Name: "5 A", ClassNumber: 5}},
		"joinClass":             {parent, owner, nil, model.JoinClassRequest{ChildID: childID, Code: s.class.Code}},
		"renameClass":           {teacher, owner, class, model.ClassUpdate{Name: "5 B"}},
		"deleteClass":           {teacher, owner, class, nil},
		"regenerateClassCode":   {teacher, owner, class, nil},
		"listClassMembers":      {teacher, owner, class, nil},
		"removeClassMember":     {teacher, owner, parameters{"id": classID, "childId": childID}, nil},
		"listClassContests":     {teacher, owner, class, nil},
		"scheduleWeeklyContest": {teacher, owner, class, s.buildWeeklyContest(14)},
		"cancelWeeklyContest":   {teacher, owner, parameters{"id": classID, "contestId": s.futureWeeklyID}, nil},
		"getClassResults":       {teacher, owner, parameters{"id": classID, "contestId": s.openWeeklyID}, nil},
		"exportClassResults":    {teacher, owner, parameters{"id": classID, "contestId": s.openWeeklyID, "language": "hi"}, nil},

		"listContests":       {parent, owner, parameters{"childId": childID}, nil},
		"listDailyContests":  {parent, anyone, parameters{"stage": "bal", "from": today, "to": s.getDate(6)}, nil},
		"registerForContest": {parent, owner, parameters{"id": s.futureYearlyID}, childReference},
		"startAttempt":       {parent, owner, parameters{"id": s.openWeeklyID}, childReference},
		"submitEntry":        {parent, owner, parameters{"id": s.openMonthlyID}, s.buildEntry(15)},
		"getStandings":       {parent, owner, parameters{"id": s.closedYearlyID, "childId": childID}, nil},
		"watchStandings":     {parent, owner, parameters{"id": s.openWeeklyID}, nil},
		"getContestReview":   {parent, owner, parameters{"id": s.closedYearlyID, "childId": childID}, nil},
		"listCertificates":   {parent, anyone, nil, nil},

		"uploadMedia":   {editor, sameRole, nil, upload("WEBVTT\n\n")},
		"publishLesson": {editor, sameRole, nil, model.LessonPublication{Lesson: s.lesson, IsPublished: new(true)}},
		"publishQuestions": {editor, sameRole, stage, model.QuestionBank{
			BookletQuestions: s.lesson.Questions[:1], ContestQuestions: s.lesson.Questions[1:],
		}},
		"publishTopics":           {editor, sameRole, nil, model.TopicList{Topics: must(s.Content.ListTopics(s.t.Context()))}},
		"publishCards":            {editor, sameRole, nil, model.CardList{Cards: must(s.Content.ListCards(s.t.Context()))}},
		"scheduleNationalContest": {editor, sameRole, nil, s.buildNationalContest(model.ContestKindMonthly, 72*time.Hour)},
		"extendContest":           {editor, sameRole, parameters{"id": s.openMonthlyID}, model.ContestExtension{EndsAt: now.Add(2 * time.Hour)}},
	}[operationID]
	if !exists {
		s.t.Fatalf("operation %s has no entry in getCall", operationID)
	}
	return result
}
