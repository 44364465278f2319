openapi: 3.0.3
info:
  title: Sankalp API
  version: 1.0.0
  description: Every write can be repeated safely. Instants are in UTC. A resource of another account is a 404.
security:
  - bearerToken: []
paths:
  /auth/nonce:
    post:
      operationId: createNonce
      tags: [account]
      summary: Issue a single-use sign-in nonce.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Nonce' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/apple:
    post:
      operationId: signInWithApple
      tags: [account]
      summary: Verify an Apple identity token and start a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleSignInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [account]
      summary: Rotate the refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [account]
      summary: Revoke a refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getUser
      tags: [account]
      summary: Get the account.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateUser
      tags: [account]
      summary: Set the role, language or consent.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteUser
      tags: [account]
      summary: Delete the account.
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /children:
    get:
      operationId: listChildren
      tags: [children]
      summary: List the children of the account, oldest profile first.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChildList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createChild
      tags: [children]
      summary: Create a child. Repeating the call is safe.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChildInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Child' }
        default: { $ref: '#/components/responses/Failure' }
  /children/{id}:
    put:
      operationId: putChild
      tags: [children]
      summary: Create or update a child. The latest updatedAt wins.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChildInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Child' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteChild
      tags: [children]
      summary: Delete a child and its records. An unknown id also leaves a tombstone.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /topics:
    get:
      operationId: listTopics
      tags: [content]
      summary: List the topics.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TopicList' }
        default: { $ref: '#/components/responses/Failure' }
  /cards:
    get:
      operationId: listCards
      tags: [content]
      summary: List the collectible cards in album order.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardList' }
        default: { $ref: '#/components/responses/Failure' }
  /lessons:
    get:
      operationId: listLessons
      tags: [content]
      summary: Get the lesson manifest of a stage.
      parameters:
        - name: stage
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Stage' }
          x-oapi-codegen-extra-tags: { validate: oneof=shishu bal kishor tarun }
        - name: since
          in: query
          required: false
          schema: { type: integer, format: int64 }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LessonManifest' }
        default: { $ref: '#/components/responses/Failure' }
  /lessons/{id}:
    get:
      operationId: getLesson
      tags: [content]
      summary: Get the current version of a lesson.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Lesson' }
        default: { $ref: '#/components/responses/Failure' }
  /booklet:
    get:
      operationId: getBooklet
      tags: [content]
      summary: Get the quiz booklet of a stage.
      parameters:
        - name: stage
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Stage' }
          x-oapi-codegen-extra-tags: { validate: oneof=shishu bal kishor tarun }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booklet' }
        default: { $ref: '#/components/responses/Failure' }
  /media/{sha256}/reference:
    get:
      operationId: getMediaReference
      tags: [content]
      summary: Renew the signed URL of a media file.
      parameters:
        - name: sha256
          in: path
          required: true
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MediaFile' }
        default: { $ref: '#/components/responses/Failure' }
  /media/{sha256}:
    get:
      operationId: downloadMedia
      tags: [stream]
      summary: Download a media file. Supports ranges. An altered or expired signature is a 403.
      security: []
      parameters:
        - name: sha256
          in: path
          required: true
          schema: { type: string }
        - name: expires
          in: query
          required: true
          schema: { type: integer, format: int64 }
        - name: signature
          in: query
          required: true
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /progress:
    get:
      operationId: getFamilyProgress
      tags: [progress]
      summary: Get the progress, lamp dates, cards and contest entries of the family.
      parameters:
        - name: since
          in: query
          required: false
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,nonul,max=2000' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FamilyProgress' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: putLessonProgress
      tags: [progress]
      summary: Merge the progress of a lesson and return the result.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LessonProgress' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LessonProgress' }
        default: { $ref: '#/components/responses/Failure' }
  /home-tasks:
    get:
      operationId: listHomeTasks
      tags: [progress]
      summary: List the home tasks of the family.
      parameters:
        - name: since
          in: query
          required: false
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,nonul,max=2000' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeTaskList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: putHomeTask
      tags: [progress]
      summary: Create or confirm a home task and return the merged record.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HomeTaskInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeTask' }
        default: { $ref: '#/components/responses/Failure' }
  /children/{id}/lamp-dates/{date}:
    put:
      operationId: putLampDate
      tags: [progress]
      summary: Record that the lamp was lit on a local date.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
        - name: date
          in: path
          required: true
          schema: { type: string, format: date }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LampDate' }
        default: { $ref: '#/components/responses/Failure' }
  /children/{id}/cards/{cardId}:
    put:
      operationId: putChildCard
      tags: [progress]
      summary: Record an earned card.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
        - name: cardId
          in: path
          required: true
          schema: { type: string }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChildCardInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChildCard' }
        default: { $ref: '#/components/responses/Failure' }
  /classes:
    get:
      operationId: listClasses
      tags: [classes]
      summary: List the classes of the teacher.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createClass
      tags: [classes]
      summary: Create a class. Repeating the call is safe.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClassInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SchoolClass' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/join:
    post:
      operationId: joinClass
      tags: [classes]
      summary: Join a class by its code.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinClassRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JoinedClass' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}:
    patch:
      operationId: renameClass
      tags: [classes]
      summary: Rename a class.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClassUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SchoolClass' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteClass
      tags: [classes]
      summary: Delete a class. Children keep the entries that they made.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/code:
    post:
      operationId: regenerateClassCode
      tags: [classes]
      summary: Replace the class code.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SchoolClass' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/members:
    get:
      operationId: listClassMembers
      tags: [classes]
      summary: List the members of a class.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassMemberList' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/members/{childId}:
    delete:
      operationId: removeClassMember
      tags: [classes]
      summary: Remove a member, as the teacher of the class or the parent of the child.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
        - name: childId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/contests:
    get:
      operationId: listClassContests
      tags: [classes]
      summary: List the weekly contests of a class.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassContestList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: scheduleWeeklyContest
      tags: [classes]
      summary: Schedule a weekly contest.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WeeklyContestInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassContest' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/contests/{contestId}:
    delete:
      operationId: cancelWeeklyContest
      tags: [classes]
      summary: Cancel a weekly contest before it opens.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
        - name: contestId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/contests/{contestId}/results:
    get:
      operationId: getClassResults
      tags: [classes]
      summary: Get the current results of a weekly contest.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
        - name: contestId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassResults' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/contests/{contestId}/results.csv:
    get:
      operationId: exportClassResults
      tags: [classes]
      summary: Export the results for a spreadsheet.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
        - name: contestId
          in: path
          required: true
          schema: { type: string, format: uuid }
        - name: language
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Language' }
          x-oapi-codegen-extra-tags: { validate: oneof=hi en }
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }
  /contests:
    get:
      operationId: listContests
      tags: [contests]
      summary: List the contests and classes of a child.
      parameters:
        - name: childId
          in: query
          required: true
          schema: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { validate: required }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContestList' }
        default: { $ref: '#/components/responses/Failure' }
  /daily-contests:
    get:
      operationId: listDailyContests
      tags: [contests]
      summary: Get the daily contests of up to 8 dates, both bounds included, for offline play.
      parameters:
        - name: stage
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Stage' }
          x-oapi-codegen-extra-tags: { validate: oneof=shishu bal kishor tarun }
        - name: from
          in: query
          required: true
          schema: { type: string, format: date }
          x-oapi-codegen-extra-tags: { validate: required }
        - name: to
          in: query
          required: true
          schema: { type: string, format: date }
          x-oapi-codegen-extra-tags: { validate: required }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DailyContestList' }
        default: { $ref: '#/components/responses/Failure' }
  /contests/{id}/registrations:
    post:
      operationId: registerForContest
      tags: [contests]
      summary: Register a child for a yearly contest.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChildReference' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /contests/{id}/attempts:
    post:
      operationId: startAttempt
      tags: [contests]
      summary: Start a ranked contest. Repeating the call returns the same attempt.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChildReference' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attempt' }
        default: { $ref: '#/components/responses/Failure' }
  /contests/{id}/entries:
    post:
      operationId: submitEntry
      tags: [contests]
      summary: Grade and store an entry. Repeating the same entry returns the stored result.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContestEntry' }
        default: { $ref: '#/components/responses/Failure' }
  /contests/{id}/standings:
    get:
      operationId: getStandings
      tags: [contests]
      summary: Get the top 100.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
        - name: childId
          in: query
          required: false
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Standings' }
        default: { $ref: '#/components/responses/Failure' }
  /contests/{id}/standings/live:
    get:
      operationId: watchStandings
      tags: [stream]
      summary: WebSocket that sends Standings as JSON on connection and on change. Offer the subprotocols `bearer` and the access token.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '101':
          description: Switching protocols.
        default: { $ref: '#/components/responses/Failure' }
  /contests/{id}/review:
    get:
      operationId: getContestReview
      tags: [contests]
      summary: Get the correct answers and the answers of a child, once they are released.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
        - name: childId
          in: query
          required: true
          schema: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { validate: required }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContestReview' }
        default: { $ref: '#/components/responses/Failure' }
  /certificates:
    get:
      operationId: listCertificates
      tags: [contests]
      summary: List the certificates of the family.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CertificateList' }
        default: { $ref: '#/components/responses/Failure' }
  /certificates/{id}/image:
    get:
      operationId: downloadCertificate
      tags: [stream]
      summary: Render a certificate.
      security: []
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
        - name: expires
          in: query
          required: true
          schema: { type: integer, format: int64 }
        - name: signature
          in: query
          required: true
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /admin/media:
    post:
      operationId: uploadMedia
      tags: [editor]
      summary: Store a WebP, PNG, JPEG, MP3, MP4 or WebVTT file of at most 50 MB.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MediaFile' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/lessons:
    put:
      operationId: publishLesson
      tags: [editor]
      summary: Publish or unpublish a lesson with its questions.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LessonPublication' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublishResult' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/questions:
    put:
      operationId: publishQuestions
      tags: [editor]
      summary: Replace the question bank of a stage.
      parameters:
        - name: stage
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Stage' }
          x-oapi-codegen-extra-tags: { validate: oneof=shishu bal kishor tarun }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuestionBank' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublishResult' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/topics:
    put:
      operationId: publishTopics
      tags: [editor]
      summary: Replace the topics.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TopicList' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublishResult' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/cards:
    put:
      operationId: publishCards
      tags: [editor]
      summary: Replace the cards.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardList' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublishResult' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/contests:
    post:
      operationId: scheduleNationalContest
      tags: [editor]
      summary: Schedule a national contest.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NationalContestInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contest' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/contests/{id}:
    patch:
      operationId: extendContest
      tags: [editor]
      summary: Move the end of an open national contest later.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContestExtension' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contest' }
        default: { $ref: '#/components/responses/Failure' }
  /healthz:
    get:
      operationId: getHealth
      tags: [stream]
      summary: The process is running.
      security: []
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [stream]
      summary: PostgreSQL is reachable.
      security: []
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /privacy:
    get:
      operationId: getPrivacyPage
      tags: [stream]
      summary: The privacy policy, in both languages.
      security: []
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }
  /delete-account:
    get:
      operationId: getDeletionPage
      tags: [stream]
      summary: How to delete an account, in both languages.
      security: []
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }
  /auth/apple/callback:
    post:
      operationId: receiveAppleRedirect
      tags: [stream]
      summary: The redirect target of sign-in on Android. It ignores the body.
      security: []
      responses:
        '200':
          description: OK
          content:
            text/plain:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Failure:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    ProblemCode:
      type: string
      enum:
        [
          invalid_request,
          body_too_large,
          unauthorized,
          forbidden,
          not_found,
          rate_limited,
          unavailable,
          internal,
          account_deleted,
          role_already_set,
          child_deleted,
          child_limit_reached,
          invalid_display_name,
          date_not_begun,
          home_task_expired,
          class_code_not_found,
          class_limit_reached,
          class_full,
          contest_not_open,
          contest_closed,
          contest_already_scheduled,
          contest_already_started,
          already_entered,
          attempt_required,
          registration_required,
          not_enough_questions,
          answers_not_released,
        ]
    Problem:
      type: object
      description: RFC 9457 problem document.
      required: [title, status, code]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string }
        nextStartsAt:
          type: string
          format: date-time
          description: With contest_closed and contest_not_open, the start of the next contest of that kind.
    Language:
      type: string
      enum: [hi, en]
    Role:
      type: string
      enum: [parent, teacher, editor]
    Stage:
      type: string
      enum: [shishu, bal, kishor, tarun]
    Avatar:
      type: string
      enum:
        [
          avatar-01,
          avatar-02,
          avatar-03,
          avatar-04,
          avatar-05,
          avatar-06,
          avatar-07,
          avatar-08,
          avatar-09,
          avatar-10,
          avatar-11,
          avatar-12,
        ]
    Nonce:
      type: object
      required: [nonce]
      properties:
        nonce: { type: string }
    AppleSignInRequest:
      type: object
      required: [identityToken, authorizationCode, nonce, uiLanguage]
      properties:
        identityToken:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=8000' }
        authorizationCode:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        nonce:
          type: string
          description: The unhashed value from POST /auth/nonce.
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        uiLanguage:
          allOf:
            - { $ref: '#/components/schemas/Language' }
          description: Applies only to a new account.
          x-oapi-codegen-extra-tags: { validate: oneof=hi en }
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    Session:
      type: object
      required: [accessToken, refreshToken, user, serverTime]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
        serverTime: { type: string, format: date-time }
    User:
      type: object
      required: [id, uiLanguage, createdAt]
      properties:
        id: { type: string, format: uuid }
        role:
          $ref: '#/components/schemas/Role'
          description: Absent until the user has chosen one.
        uiLanguage: { $ref: '#/components/schemas/Language' }
        createdAt: { type: string, format: date-time }
        consentVersion: { type: integer }
        consentedAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      properties:
        role:
          allOf:
            - { $ref: '#/components/schemas/Role' }
          description: parent or teacher. It can be set once; repeating the same value succeeds.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=parent teacher' }
        uiLanguage:
          allOf:
            - { $ref: '#/components/schemas/Language' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=hi en' }
        consentVersion:
          type: integer
          minimum: 1
          maximum: 1000
          description: The version of the data notice that the parent accepted.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=1000' }
    ChildInput:
      type: object
      required: [id, displayName, classNumber, avatar, updatedAt]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        displayName:
          type: string
          description: Trimmed and NFC-normalized, then 1 to 20 characters not counting combining marks and joiners, at most 240 bytes, without control characters.
          x-oapi-codegen-extra-tags: { validate: max=1000 }
        classNumber:
          type: integer
          minimum: 1
          maximum: 12
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=12' }
        avatar:
          allOf:
            - { $ref: '#/components/schemas/Avatar' }
          x-oapi-codegen-extra-tags:
            {
              validate: oneof=avatar-01 avatar-02 avatar-03 avatar-04 avatar-05 avatar-06 avatar-07 avatar-08 avatar-09 avatar-10 avatar-11 avatar-12,
            }
        updatedAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: { validate: required }
    Child:
      type: object
      required: [id, displayName, classNumber, stage, avatar, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        classNumber: { type: integer, minimum: 1, maximum: 12 }
        stage: { $ref: '#/components/schemas/Stage' }
        avatar: { $ref: '#/components/schemas/Avatar' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    ChildList:
      type: object
      required: [children, deletedChildIds]
      properties:
        children:
          type: array
          items: { $ref: '#/components/schemas/Child' }
        deletedChildIds:
          type: array
          items: { type: string, format: uuid }
    MediaFile:
      type: object
      required: [url, sha256, sizeBytes, contentType]
      properties:
        url:
          type: string
          description: A signed path relative to the API address, valid for at least 7 days.
        sha256:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'len=64,hexadecimal' }
        sizeBytes: { type: integer, format: int64 }
        contentType: { type: string }
    AudioTrack:
      type: object
      required: [file, isSynthesized]
      properties:
        file: { $ref: '#/components/schemas/MediaFile' }
        isSynthesized: { type: boolean }
        timing:
          type: string
          description: WebVTT text with one cue per sentence or pada, and inline word timestamps.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,nonul,max=50000' }
    Video:
      type: object
      required: [file]
      properties:
        file: { $ref: '#/components/schemas/MediaFile' }
        captions: { $ref: '#/components/schemas/MediaFile' }
    Topic:
      type: object
      required: [id, nameHi, nameEn, taglineHi, taglineEn]
      properties:
        id:
          type: integer
          minimum: 1
          maximum: 8
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=8' }
        nameHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        nameEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        taglineHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        taglineEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
    TopicList:
      type: object
      required: [topics]
      properties:
        topics:
          type: array
          items: { $ref: '#/components/schemas/Topic' }
          x-oapi-codegen-extra-tags: { validate: 'len=8,unique=ID,dive' }
    CardRarity:
      type: string
      enum: [common, rare, epic]
    Card:
      type: object
      required: [id, nameHi, nameEn, descriptionHi, descriptionEn, rarity, unlockRule, image]
      properties:
        id:
          type: string
          x-oapi-codegen-extra-tags: { validate: slug }
        nameHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        nameEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        descriptionHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        descriptionEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        rarity:
          allOf:
            - { $ref: '#/components/schemas/CardRarity' }
          x-oapi-codegen-extra-tags: { validate: oneof=common rare epic }
        unlockRule:
          type: string
          description: level:<level>, streak:<days>, topic:<topicId>, first-task, first-verse or first-contest.
          x-oapi-codegen-extra-tags: { validate: unlockrule }
        image: { $ref: '#/components/schemas/MediaFile' }
    CardList:
      type: object
      required: [cards]
      properties:
        cards:
          type: array
          items: { $ref: '#/components/schemas/Card' }
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=200,unique=ID,dive' }
    LessonSummary:
      type: object
      required:
        [
          id,
          stage,
          topicId,
          order,
          version,
          isPublished,
          titleHi,
          titleEn,
          practiceHi,
          practiceEn,
          homeTaskHi,
          homeTaskEn,
          picture,
          sizeBytes,
        ]
      properties:
        id: { type: string, format: uuid }
        stage: { $ref: '#/components/schemas/Stage' }
        topicId: { type: integer }
        order: { type: integer }
        version: { type: integer }
        isPublished: { type: boolean }
        titleHi: { type: string }
        titleEn: { type: string }
        practiceHi: { type: string }
        practiceEn: { type: string }
        homeTaskHi: { type: string }
        homeTaskEn: { type: string }
        picture: { $ref: '#/components/schemas/MediaFile' }
        sizeBytes:
          type: integer
          format: int64
          description: The total size of the distinct media files, without video.
    LessonManifest:
      type: object
      required: [revision, urlsExpireAt, lessons]
      properties:
        revision:
          type: integer
          format: int64
          description: Increases whenever a lesson, question, topic or card is published with a change.
        urlsExpireAt:
          type: string
          format: date-time
          description: When the media URLs of this response expire.
        lessons:
          type: array
          items: { $ref: '#/components/schemas/LessonSummary' }
          description: The lessons of the stage changed after the revision `since`, unpublished ones included.
    WordMeaning:
      type: object
      required: [word, hi, en]
      properties:
        word:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        hi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        en:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
    QuestionOption:
      type: object
      required: [hi, en]
      properties:
        hi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        en:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        image: { $ref: '#/components/schemas/MediaFile' }
    Question:
      type: object
      required:
        [id, topicId, promptHi, promptEn, options, correctIndex, explanationHi, explanationEn]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        topicId:
          type: integer
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=8' }
        promptHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        promptEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        promptAudioHi: { $ref: '#/components/schemas/AudioTrack' }
        promptAudioEn: { $ref: '#/components/schemas/AudioTrack' }
        options:
          type: array
          items: { $ref: '#/components/schemas/QuestionOption' }
          x-oapi-codegen-extra-tags: { validate: 'min=2,max=4,dive' }
        correctIndex:
          type: integer
          x-go-type: '*int'
          x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=3' }
        explanationHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        explanationEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
    Lesson:
      type: object
      required:
        [
          id,
          stage,
          topicId,
          order,
          version,
          titleHi,
          titleEn,
          picture,
          pictureDescriptionHi,
          pictureDescriptionEn,
          storyHi,
          storyEn,
          storyAudioHi,
          storyAudioEn,
          verseDevanagari,
          verseTranslit,
          verseMeaningHi,
          verseMeaningEn,
          wordMeanings,
          sourceRefHi,
          sourceRefEn,
          verseAudio,
          practiceHi,
          practiceEn,
          homeTaskHi,
          homeTaskEn,
          questions,
        ]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        stage:
          allOf:
            - { $ref: '#/components/schemas/Stage' }
          x-oapi-codegen-extra-tags: { validate: oneof=shishu bal kishor tarun }
        topicId:
          type: integer
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=8' }
        order:
          type: integer
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=1000' }
        version: { type: integer }
        titleHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        titleEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        picture: { $ref: '#/components/schemas/MediaFile' }
        pictureDescriptionHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        pictureDescriptionEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        storyHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=8000' }
        storyEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=8000' }
        storyAudioHi: { $ref: '#/components/schemas/AudioTrack' }
        storyAudioEn: { $ref: '#/components/schemas/AudioTrack' }
        videoHi: { $ref: '#/components/schemas/Video' }
        videoEn: { $ref: '#/components/schemas/Video' }
        verseDevanagari:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        verseTranslit:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        verseMeaningHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        verseMeaningEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        verseContextHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'omitnil,nonul,max=2000' }
        verseContextEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'omitnil,nonul,max=2000' }
        wordMeanings:
          type: array
          items: { $ref: '#/components/schemas/WordMeaning' }
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=100,dive' }
        sourceRefHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        sourceRefEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        verseAudio: { $ref: '#/components/schemas/AudioTrack' }
        reflectionHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'omitnil,nonul,max=2000' }
        reflectionEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'omitnil,nonul,max=2000' }
        practiceHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        practiceEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        practiceAudioHi: { $ref: '#/components/schemas/AudioTrack' }
        practiceAudioEn: { $ref: '#/components/schemas/AudioTrack' }
        homeTaskHi:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        homeTaskEn:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,nonul,max=2000' }
        questions:
          type: array
          items: { $ref: '#/components/schemas/Question' }
          x-oapi-codegen-extra-tags: { validate: 'min=3,max=5,unique=ID,dive' }
    Booklet:
      type: object
      description: The questions of the published lessons of a stage and its booklet-only questions, ordered by topic.
      required: [questions]
      properties:
        questions:
          type: array
          items: { $ref: '#/components/schemas/Question' }
    LessonProgress:
      type: object
      description: Merged on write. stepReached follows the latest updatedAt; quizScore, sayItBest and verseReviewedOn keep their maximum, and completedAt its minimum. Instants are capped at the server time.
      required: [childId, lessonId, stepReached, quizScore, sayItBest, updatedAt]
      properties:
        childId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        lessonId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        stepReached:
          type: integer
          minimum: 1
          maximum: 5
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=5' }
        completedAt: { type: string, format: date-time }
        quizScore:
          type: integer
          minimum: 0
          maximum: 100
          x-go-type: '*int'
          x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=100' }
        sayItBest:
          type: integer
          minimum: 0
          maximum: 100
          x-go-type: '*int'
          x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=100' }
        verseReviewedOn: { type: string, format: date }
        updatedAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: { validate: required }
    HomeTaskState:
      type: string
      enum: [pending, confirmed]
      description: Expiry is computed from the dates and never stored.
    HomeTaskInput:
      type: object
      description: Identified by childId, lessonId and createdAt. confirmed is final and keeps the earliest confirmedAt, which must be before the end of the seventh day after createdAt in some time zone.
      required: [childId, lessonId, createdAt, state]
      properties:
        childId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        lessonId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        createdAt:
          type: string
          format: date
          description: The local date of the resolve.
          x-oapi-codegen-extra-tags: { validate: required }
        state:
          allOf:
            - { $ref: '#/components/schemas/HomeTaskState' }
          x-oapi-codegen-extra-tags: { validate: oneof=pending confirmed }
        confirmedAt: { type: string, format: date-time }
    HomeTask:
      type: object
      required: [id, childId, lessonId, createdAt, state]
      properties:
        id: { type: string, format: uuid }
        childId: { type: string, format: uuid }
        lessonId: { type: string, format: uuid }
        createdAt: { type: string, format: date }
        state: { $ref: '#/components/schemas/HomeTaskState' }
        confirmedAt: { type: string, format: date-time }
        confirmedBy: { type: string, format: uuid }
    HomeTaskList:
      type: object
      required: [homeTasks, cursor]
      properties:
        homeTasks:
          type: array
          items: { $ref: '#/components/schemas/HomeTask' }
        cursor: { type: string }
    LampDate:
      type: object
      required: [childId, date]
      properties:
        childId: { type: string, format: uuid }
        date: { type: string, format: date }
    ChildCardInput:
      type: object
      description: 'Merged on write: earnedAt keeps its minimum, and isRevealed stays true.'
      required: [earnedAt, isRevealed]
      properties:
        earnedAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: { validate: required }
        isRevealed: { type: boolean }
    ChildCard:
      type: object
      required: [childId, cardId, earnedAt, isRevealed]
      properties:
        childId: { type: string, format: uuid }
        cardId: { type: string }
        earnedAt: { type: string, format: date-time }
        isRevealed: { type: boolean }
    FamilyProgress:
      type: object
      required: [progress, lampDates, cards, contestEntries, cursor, serverTime]
      properties:
        progress:
          type: array
          items: { $ref: '#/components/schemas/LessonProgress' }
        lampDates:
          type: array
          items: { $ref: '#/components/schemas/LampDate' }
        cards:
          type: array
          items: { $ref: '#/components/schemas/ChildCard' }
        contestEntries:
          type: array
          items: { $ref: '#/components/schemas/ContestEntry' }
        cursor:
          type: string
          description: Opaque. Pass it as `since` to receive only later changes; a record may be repeated.
        serverTime: { type: string, format: date-time }
    ClassInput:
      type: object
      required: [id, name, classNumber]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        name:
          type: string
          description: Normalized like a display name, 1 to 40 characters.
          x-oapi-codegen-extra-tags: { validate: max=1000 }
        classNumber:
          type: integer
          minimum: 1
          maximum: 12
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=12' }
    ClassUpdate:
      type: object
      required: [name]
      properties:
        name:
          type: string
          x-oapi-codegen-extra-tags: { validate: max=1000 }
    SchoolClass:
      type: object
      required: [id, name, classNumber, code, memberCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        classNumber: { type: integer }
        code: { type: string }
        memberCount: { type: integer }
    ClassList:
      type: object
      required: [classes]
      properties:
        classes:
          type: array
          items: { $ref: '#/components/schemas/SchoolClass' }
    JoinClassRequest:
      type: object
      required: [code, childId]
      properties:
        code:
          type: string
          description: Case and white space are ignored. Any other mismatch is class_code_not_found.
          x-oapi-codegen-extra-tags: { validate: max=100 }
        childId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
    JoinedClass:
      type: object
      required: [id, name, classNumber]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        classNumber: { type: integer }
    ClassMember:
      type: object
      required: [childId, displayName, avatar, joinedAt]
      properties:
        childId: { type: string, format: uuid }
        displayName: { type: string }
        avatar: { $ref: '#/components/schemas/Avatar' }
        joinedAt: { type: string, format: date-time }
    ClassMemberList:
      type: object
      required: [members]
      properties:
        members:
          type: array
          items: { $ref: '#/components/schemas/ClassMember' }
    WeeklyContestInput:
      type: object
      required: [id, topicIds, date]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        topicIds:
          type: array
          items: { type: integer, minimum: 1, maximum: 8 }
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=8,unique,dive,min=1,max=8' }
        date:
          type: string
          format: date
          description: A date in Asia/Kolkata, from today to 60 days ahead. A class has one contest per date.
          x-oapi-codegen-extra-tags: { validate: required }
    ClassContest:
      type: object
      required: [id, date, startsAt, endsAt, state, topicIds, questionCount, entryCount]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, format: date }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        state: { $ref: '#/components/schemas/ContestState' }
        topicIds:
          type: array
          items: { type: integer }
        questionCount: { type: integer }
        entryCount: { type: integer }
    ClassContestList:
      type: object
      description: Latest date first.
      required: [contests]
      properties:
        contests:
          type: array
          items: { $ref: '#/components/schemas/ClassContest' }
    MemberResult:
      type: object
      required: [childId, displayName, avatar, rank, score, durationMs]
      properties:
        childId: { type: string, format: uuid }
        displayName: { type: string }
        avatar: { $ref: '#/components/schemas/Avatar' }
        rank: { type: integer }
        score: { type: integer }
        durationMs: { type: integer }
    QuestionResult:
      type: object
      required: [question, correctCount]
      properties:
        question: { $ref: '#/components/schemas/Question' }
        correctCount: { type: integer }
    ClassResults:
      type: object
      required: [contest, results, absentMembers, questions]
      properties:
        contest: { $ref: '#/components/schemas/ClassContest' }
        results:
          type: array
          items: { $ref: '#/components/schemas/MemberResult' }
        absentMembers:
          type: array
          items: { $ref: '#/components/schemas/ClassMember' }
        questions:
          type: array
          items: { $ref: '#/components/schemas/QuestionResult' }
    ContestKind:
      type: string
      enum: [daily, weekly, monthly, yearly]
    ContestState:
      type: string
      enum: [scheduled, open, closed]
    Contest:
      type: object
      required: [id, kind, stage, date, startsAt, endsAt, state, questionCount, isRegistered]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ContestKind' }
        stage: { $ref: '#/components/schemas/Stage' }
        classId: { type: string, format: uuid }
        date: { type: string, format: date }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        state: { $ref: '#/components/schemas/ContestState' }
        questionCount: { type: integer }
        isRegistered:
          type: boolean
          description: Whether the child has registered. Only a yearly contest requires it.
    ContestList:
      type: object
      required: [contests, classes, serverTime]
      properties:
        contests:
          type: array
          items: { $ref: '#/components/schemas/Contest' }
          description: Ordered by start. The daily contests of the dates that are current in some time zone; and for the monthly kind, the yearly kind and each joined class, the latest closed contest, the open ones and the next scheduled one.
        classes:
          type: array
          items: { $ref: '#/components/schemas/JoinedClass' }
        serverTime: { type: string, format: date-time }
    DailyContest:
      type: object
      required: [id, stage, date, questions]
      properties:
        id: { type: string, format: uuid }
        stage: { $ref: '#/components/schemas/Stage' }
        date: { type: string, format: date }
        questions:
          type: array
          items: { $ref: '#/components/schemas/Question' }
    DailyContestList:
      type: object
      required: [contests]
      properties:
        contests:
          type: array
          items: { $ref: '#/components/schemas/DailyContest' }
    ChildReference:
      type: object
      required: [childId]
      properties:
        childId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
    ContestQuestion:
      type: object
      required: [id, promptHi, promptEn, options]
      properties:
        id: { type: string, format: uuid }
        promptHi: { type: string }
        promptEn: { type: string }
        promptAudioHi: { $ref: '#/components/schemas/AudioTrack' }
        promptAudioEn: { $ref: '#/components/schemas/AudioTrack' }
        options:
          type: array
          items: { $ref: '#/components/schemas/QuestionOption' }
    Attempt:
      type: object
      required: [contestId, childId, startedAt, endsAt, serverTime, questions]
      properties:
        contestId: { type: string, format: uuid }
        childId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        serverTime: { type: string, format: date-time }
        questions:
          type: array
          items: { $ref: '#/components/schemas/ContestQuestion' }
    EntryInput:
      type: object
      required: [childId, answers, durationMs]
      properties:
        childId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        answers:
          type: array
          items: { type: integer, minimum: -1, maximum: 3 }
          description: One option index per question, or -1 for no answer.
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=50,dive,min=-1,max=3' }
        durationMs:
          type: integer
          minimum: 0
          maximum: 86400000
          x-go-type: '*int'
          x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=86400000' }
        utcOffsetMinutes:
          type: integer
          minimum: -720
          maximum: 840
          description: Decides the local date of a daily entry. The default is 330.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=-720,max=840' }
    ContestEntry:
      type: object
      required: [contestId, childId, kind, date, score, questionCount, durationMs, submittedAt]
      properties:
        contestId: { type: string, format: uuid }
        childId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ContestKind' }
        date:
          type: string
          format: date
          description: The date of the contest.
        score: { type: integer }
        questionCount: { type: integer }
        durationMs: { type: integer }
        submittedAt: { type: string, format: date-time }
    Standing:
      type: object
      required: [rank, entrantId, avatar, classNumber, score, durationMs]
      properties:
        rank: { type: integer }
        entrantId:
          type: string
          description: Identifies the row within this contest without revealing the child id. It is the first 16 hex digits of the SHA-256 of "<contestId>:<childId>".
        avatar: { $ref: '#/components/schemas/Avatar' }
        classNumber: { type: integer }
        score: { type: integer }
        durationMs: { type: integer }
    OwnStanding:
      type: object
      required: [entrantId, score, durationMs]
      properties:
        entrantId: { type: string }
        rank:
          type: integer
          description: Absent outside the top 100 until the standings are final.
        score: { type: integer }
        durationMs: { type: integer }
    Standings:
      type: object
      required: [contestId, isFinal, entryCount, top]
      properties:
        contestId: { type: string, format: uuid }
        isFinal: { type: boolean }
        entryCount: { type: integer }
        top:
          type: array
          items: { $ref: '#/components/schemas/Standing' }
        own:
          $ref: '#/components/schemas/OwnStanding'
          description: Present when the request names a child who has an entry. Never sent on the WebSocket.
    ContestReview:
      type: object
      required: [questions, answers]
      properties:
        questions:
          type: array
          items: { $ref: '#/components/schemas/Question' }
        answers:
          type: array
          items: { type: integer }
    Certificate:
      type: object
      required: [id, childId, contestId, stage, year, issuedAt, revision, fileUrl]
      properties:
        id: { type: string, format: uuid }
        childId: { type: string, format: uuid }
        contestId: { type: string, format: uuid }
        stage: { $ref: '#/components/schemas/Stage' }
        year: { type: integer }
        rank: { type: integer }
        issuedAt: { type: string, format: date-time }
        revision:
          type: string
          description: Changes whenever the rendered image changes, for example with the rank or the name.
        fileUrl:
          type: string
          description: A signed path of the PNG, relative to the API address.
    CertificateList:
      type: object
      required: [certificates]
      properties:
        certificates:
          type: array
          items: { $ref: '#/components/schemas/Certificate' }
    LessonPublication:
      type: object
      description: Each media file must have been uploaded; only its sha256 is read. The server assigns the version.
      required: [lesson, isPublished]
      properties:
        lesson: { $ref: '#/components/schemas/Lesson' }
        isPublished:
          type: boolean
          x-go-type: '*bool'
          x-oapi-codegen-extra-tags: { validate: required }
    QuestionBank:
      type: object
      description: The questions of a stage that belong to no lesson. contestQuestions appear only in national contests.
      required: [bookletQuestions, contestQuestions]
      properties:
        bookletQuestions:
          type: array
          items: { $ref: '#/components/schemas/Question' }
          x-oapi-codegen-extra-tags: { validate: 'required,max=1000,unique=ID,dive' }
        contestQuestions:
          type: array
          items: { $ref: '#/components/schemas/Question' }
          x-oapi-codegen-extra-tags: { validate: 'required,max=1000,unique=ID,dive' }
    PublishResult:
      type: object
      required: [version, hasChanged]
      properties:
        version: { type: integer }
        hasChanged: { type: boolean }
    NationalContestInput:
      type: object
      required: [id, kind, stage, startsAt, endsAt]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        kind:
          allOf:
            - { $ref: '#/components/schemas/ContestKind' }
          description: monthly or yearly.
          x-oapi-codegen-extra-tags: { validate: oneof=monthly yearly }
        stage:
          allOf:
            - { $ref: '#/components/schemas/Stage' }
          x-oapi-codegen-extra-tags: { validate: oneof=shishu bal kishor tarun }
        startsAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: { validate: required }
        endsAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: { validate: required }
    ContestExtension:
      type: object
      required: [endsAt]
      properties:
        endsAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: { validate: required }
