# Generated from server/contract by `npm run generate`. Do not edit.
openapi: 3.0.3
info:
  title: Klasno API
  version: 1.0.0
  description: HTTP operations, and the Socket.IO events served at /socket.io.
    Every failure has the Error shape, in HTTP bodies and in socket
    acknowledgements. String lengths count code points.
security:
  - user: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether the server reaches its database, and the server's time.
      security: []
      responses:
        "200":
          description: The server is ready.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/Failure"
  /auth/sign-in:
    post:
      operationId: signIn
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Credentials"
      responses:
        "200":
          description: A new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Failure"
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token. The old one stays valid until its successor
        is used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshToken"
      responses:
        "200":
          description: The renewed session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Failure"
  /auth/sign-out:
    post:
      operationId: signOut
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshToken"
      responses:
        "204":
          description: The token family is revoked.
        default:
          $ref: "#/components/responses/Failure"
  /me:
    get:
      operationId: getProfile
      responses:
        "200":
          description: The signed-in user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Failure"
    patch:
      operationId: updateProfile
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProfileUpdate"
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Failure"
  /consultations:
    get:
      operationId: listConsultations
      summary: Lists the caller's consultations that start in [from, to). Teachers and
        mentors only.
      parameters:
        - name: from
          in: query
          required: true
          schema:
            type: string
            format: date-time
        - name: to
          in: query
          required: true
          schema:
            type: string
            format: date-time
      responses:
        "200":
          description: Consultations by start time.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ConsultationList"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: createConsultation
      summary: Schedules a consultation and emails the invitation. Teachers and
        mentors only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewConsultation"
      responses:
        "200":
          $ref: "#/components/responses/ConsultationResponse"
        default:
          $ref: "#/components/responses/Failure"
  /consultations/invitation:
    post:
      operationId: describeInvitation
      summary: Describes the consultation behind a link, also before its window opens.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvitationToken"
      responses:
        "200":
          description: The invitation. Nothing is changed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invitation"
        default:
          $ref: "#/components/responses/Failure"
  /consultations/redeem:
    post:
      operationId: redeemInvitation
      summary: Starts the guest's session and revokes the earlier one.
      description: A link is valid from 30 minutes before startsAt until 2 hours after it.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Redemption"
      responses:
        "200":
          description: A session for this consultation's room only.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GuestSession"
        default:
          $ref: "#/components/responses/Failure"
  /consultations/{id}:
    get:
      operationId: getConsultation
      security:
        - user: []
        - guest: []
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          $ref: "#/components/responses/ConsultationResponse"
        default:
          $ref: "#/components/responses/Failure"
  /consultations/{id}/link:
    get:
      operationId: getConsultationLink
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The guest's current link.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitationLink"
        default:
          $ref: "#/components/responses/Failure"
  /consultations/{id}/resend:
    post:
      operationId: resendInvitation
      summary: Emails a new link, and revokes the old link and the session made from it.
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          $ref: "#/components/responses/ConsultationResponse"
        default:
          $ref: "#/components/responses/Failure"
  /consultations/{id}/open:
    post:
      operationId: openConsultation
      summary: Makes the consultation live, while its link is valid.
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          $ref: "#/components/responses/ConsultationResponse"
        default:
          $ref: "#/components/responses/Failure"
  /consultations/{id}/end:
    post:
      operationId: endConsultation
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          $ref: "#/components/responses/ConsultationResponse"
        default:
          $ref: "#/components/responses/Failure"
  /consultations/{id}/cancel:
    post:
      operationId: cancelConsultation
      summary: Cancels a scheduled consultation and tells the guest by email.
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          $ref: "#/components/responses/ConsultationResponse"
        default:
          $ref: "#/components/responses/Failure"
  /invitation/{token}:
    get:
      operationId: showInvitationPage
      tags:
        - raw
      summary: The page behind an emailed link, with "Open in app" and the store links.
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema:
            type: string
      responses:
        "200":
          description: The host and the time.
          content:
            text/html:
              schema:
                type: string
        "410":
          description: The link is no longer valid.
          content:
            text/html:
              schema:
                type: string
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      tags:
        - raw
      summary: Lets iOS open invitation links in the app.
      security: []
      responses:
        "200":
          description: Apple's association file.
          content:
            application/json:
              schema:
                type: object
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssetLinks
      tags:
        - raw
      summary: Lets Android open invitation links in the app.
      security: []
      responses:
        "200":
          description: Digital Asset Links statements.
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
  /files:
    post:
      operationId: uploadFile
      tags:
        - raw
      summary: Stores one file of at most 20 MiB. A file that stays unattached for 24
        hours is deleted.
      description: The request has no total timeout. It fails after 30 seconds without
        progress.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
                name:
                  type: string
                  description: Overrides the filename of the file part.
      responses:
        "201":
          description: The stored file.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FileRef"
        default:
          $ref: "#/components/responses/Failure"
  /files/{id}:
    get:
      operationId: downloadFile
      tags:
        - raw
      summary: Serves a file to its owner and to those who may see its homework or
        submission.
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The content, as an attachment. Range requests are supported.
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Failure"
  /homework:
    get:
      operationId: listHomework
      summary: Lists the homework that the caller may see, by section, 30 items a page.
      parameters:
        - name: cursor
          in: query
          schema:
            type: string
            maxLength: 100
        - name: lessonId
          in: query
          schema:
            $ref: "#/components/schemas/UUID"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HomeworkPage"
        default:
          $ref: "#/components/responses/Failure"
  /homework/{id}:
    get:
      operationId: getHomework
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          $ref: "#/components/responses/HomeworkResponse"
        default:
          $ref: "#/components/responses/Failure"
    put:
      operationId: saveHomework
      summary: Creates homework under a client-generated ID, or replaces the author's
        own.
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/HomeworkInput"
      responses:
        "200":
          $ref: "#/components/responses/HomeworkResponse"
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: deleteHomework
      summary: Deletes the author's homework with its submissions.
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The homework is deleted.
        default:
          $ref: "#/components/responses/Failure"
  /homework/{id}/draft:
    put:
      operationId: saveSubmissionDraft
      summary: Saves the student's private draft. A draft equal to the submitted
        version is discarded.
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AnswerInput"
      responses:
        "200":
          $ref: "#/components/responses/SubmissionResponse"
        default:
          $ref: "#/components/responses/Failure"
  /homework/{id}/submit:
    post:
      operationId: submitHomework
      summary: Submits or resubmits. Repeating the same answer keeps its version and
        time.
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AnswerInput"
      responses:
        "200":
          $ref: "#/components/responses/SubmissionResponse"
        default:
          $ref: "#/components/responses/Failure"
  /homework/{id}/students:
    get:
      operationId: listHomeworkStudents
      summary: Lists the students whose work the caller may review. Drafts are not
        shown.
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: Students by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HomeworkStudentList"
        default:
          $ref: "#/components/responses/Failure"
  /submissions/{id}:
    get:
      operationId: getSubmission
      summary: Returns the submitted version to the homework's author or the student's
        mentor.
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          $ref: "#/components/responses/SubmissionResponse"
        default:
          $ref: "#/components/responses/Failure"
  /submissions/{id}/review:
    put:
      operationId: reviewSubmission
      summary: Sets or corrects the grade and the comment.
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReviewInput"
      responses:
        "200":
          $ref: "#/components/responses/SubmissionResponse"
        default:
          $ref: "#/components/responses/Failure"
  /classes:
    get:
      operationId: listClasses
      summary: Lists the first 50 classes whose name contains search. Teachers and
        mentors only.
      parameters:
        - name: search
          in: query
          allowEmptyValue: true
          schema:
            type: string
            maxLength: 200
        - name: selectedId
          in: query
          description: A class to return in `selected`, whether or not it is on the page.
          schema:
            $ref: "#/components/schemas/UUID"
      responses:
        "200":
          description: Classes by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClassList"
        default:
          $ref: "#/components/responses/Failure"
  /lessons:
    get:
      operationId: listLessons
      summary: Lists the caller's lessons that start in [from, to), a range of at most
        62 days.
      parameters:
        - name: from
          in: query
          required: true
          schema:
            type: string
            format: date-time
        - name: to
          in: query
          required: true
          schema:
            type: string
            format: date-time
      responses:
        "200":
          description: Lessons by start time.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LessonList"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: createLesson
      summary: Creates a lesson, or a weekly series, for a class and enrolls its
        students. Teachers only. Repeating the request with the same id creates
        nothing more.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewLesson"
      responses:
        "200":
          $ref: "#/components/responses/LessonResponse"
        default:
          $ref: "#/components/responses/Failure"
  /lessons/{id}:
    get:
      operationId: getLesson
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          $ref: "#/components/responses/LessonResponse"
        default:
          $ref: "#/components/responses/Failure"
    put:
      operationId: updateLesson
      summary: Edits or moves a scheduled lesson. With scope following, the later
        scheduled lessons of the series move by the same number of days and take
        the same time of day, title and recording flag.
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: scope
          in: query
          schema:
            $ref: "#/components/schemas/SeriesScope"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LessonUpdate"
      responses:
        "200":
          $ref: "#/components/responses/LessonResponse"
        default:
          $ref: "#/components/responses/Failure"
  /lessons/{id}/open:
    post:
      operationId: openLesson
      summary: Makes the lesson live, from 15 minutes before startsAt until endsAt.
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          $ref: "#/components/responses/LessonResponse"
        default:
          $ref: "#/components/responses/Failure"
  /lessons/{id}/end:
    post:
      operationId: endLesson
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          $ref: "#/components/responses/LessonResponse"
        default:
          $ref: "#/components/responses/Failure"
  /lessons/{id}/cancel:
    post:
      operationId: cancelLesson
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: scope
          in: query
          schema:
            $ref: "#/components/schemas/SeriesScope"
      responses:
        "200":
          $ref: "#/components/responses/LessonResponse"
        default:
          $ref: "#/components/responses/Failure"
  /mentor-threads:
    get:
      operationId: listMentorThreads
      summary: Lists a student's thread with the current mentor, or a mentor's thread
        with each student.
      responses:
        "200":
          description: Threads by latest message, then by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MentorThreadList"
        default:
          $ref: "#/components/responses/Failure"
  /mentor-threads/{id}/messages:
    get:
      operationId: listMentorMessages
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: beforeSequence
          in: query
          schema:
            type: integer
            format: int64
            minimum: 1
            maximum: 9007199254740991
      responses:
        "200":
          description: The latest messages, or those before beforeSequence.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChatPage"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: sendMentorMessage
      summary: Stores a message. A repeated clientId returns the stored message and
        sends no event.
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MentorMessageInput"
      responses:
        "200":
          description: The stored message.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChatMessage"
        default:
          $ref: "#/components/responses/Failure"
  /mentor-threads/{id}/read:
    put:
      operationId: markMentorThreadRead
      summary: Advances the caller's read position. It never moves back or past the
        last message.
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MentorReadInput"
      responses:
        "204":
          description: The position is stored.
        default:
          $ref: "#/components/responses/Failure"
  /recordings:
    get:
      operationId: listRecordings
      summary: Lists the recordings that the caller may view, newest first, 20 a page.
      parameters:
        - name: cursor
          in: query
          schema:
            type: string
            maxLength: 100
        - name: lessonId
          in: query
          description: Only the recordings of this lesson.
          schema:
            $ref: "#/components/schemas/UUID"
        - name: shareableInLessonId
          in: query
          description: The ready recordings of this lesson's class instead. Its teacher
            only.
          schema:
            $ref: "#/components/schemas/UUID"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecordingList"
        default:
          $ref: "#/components/responses/Failure"
  /recordings/{id}:
    get:
      operationId: getRecording
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The recording, with a playback URL when it is ready.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecordingDetail"
        default:
          $ref: "#/components/responses/Failure"
  /recordings/{id}/board:
    get:
      operationId: getRecordingBoard
      summary: Lists the main board's strokes with the period in which each is visible.
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: Strokes in draw order. Empty until the recording is ready.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecordingBoard"
        default:
          $ref: "#/components/responses/Failure"
  /recordings/{id}/progress:
    put:
      operationId: saveRecordingProgress
      summary: Stores where the caller stopped watching.
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordingProgress"
      responses:
        "204":
          description: The position is stored.
        default:
          $ref: "#/components/responses/Failure"
  /playback/{playbackId}/{file}:
    get:
      operationId: getPlaybackFile
      tags:
        - raw
      summary: Serves a recording's video or thumbnail to the holder of a signed URL,
        with ranges.
      security: []
      parameters:
        - name: playbackId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/UUID"
        - name: file
          in: path
          required: true
          schema:
            type: string
            enum:
              - video.mp4
              - thumbnail.jpg
        - name: expires
          in: query
          required: true
          schema:
            type: integer
            format: int64
        - name: signature
          in: query
          required: true
          schema:
            type: string
      responses:
        "200":
          description: The file.
        "206":
          description: The requested range.
        default:
          $ref: "#/components/responses/Failure"
  /rooms/{id}/media-access:
    post:
      operationId: createMediaAccess
      summary: Issues a media token for the caller's current space, after room:join.
      security:
        - user: []
        - guest: []
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MediaAccessRequest"
      responses:
        "200":
          description: The media server's address and a token that lasts 2 minutes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MediaAccess"
        default:
          $ref: "#/components/responses/Failure"
  /media/webhook:
    post:
      operationId: receiveMediaWebhook
      tags:
        - raw
      summary: Receives the media server's notifications, signed with its API secret.
      security: []
      responses:
        "204":
          description: The notification is accepted.
        default:
          $ref: "#/components/responses/Failure"
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Emails a single-use link to the set-password page.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordResetRequest"
      responses:
        "204":
          description: The same reply whether or not the account exists.
        default:
          $ref: "#/components/responses/Failure"
  /me/deletion-request:
    post:
      operationId: requestDeletion
      summary: Stores the request once, confirms it to the user and emails it to the
        school.
      responses:
        "200":
          description: The user, with deletionRequestedAt.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Failure"
  /password:
    parameters:
      - name: token
        in: query
        schema:
          type: string
      - name: lang
        in: query
        schema:
          $ref: "#/components/schemas/Locale"
    get:
      operationId: showPasswordPage
      summary: Shows the set-password form. It does not consume the link.
      tags:
        - raw
      security: []
      responses:
        "200":
          $ref: "#/components/responses/PasswordPage"
        "410":
          $ref: "#/components/responses/PasswordPage"
    post:
      operationId: submitPasswordPage
      summary: Sets the password, consumes the link and revokes the user's refresh
        tokens.
      tags:
        - raw
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required:
                - password
                - confirmation
              properties:
                password:
                  type: string
                confirmation:
                  type: string
      responses:
        "200":
          $ref: "#/components/responses/PasswordPage"
        "410":
          $ref: "#/components/responses/PasswordPage"
        "422":
          $ref: "#/components/responses/PasswordPage"
components:
  securitySchemes:
    user:
      type: http
      scheme: bearer
      description: The access token of a school account. The socket handshake sends it
        as auth.token.
    guest:
      type: http
      scheme: bearer
      description: A consultation guest's session, valid for one room.
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/UUID"
  responses:
    Failure:
      description: The request failed and changed nothing.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
    ConsultationResponse:
      description: The consultation.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Consultation"
    HomeworkResponse:
      description: The homework.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Homework"
    SubmissionResponse:
      description: The submission.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Submission"
    LessonResponse:
      description: The lesson.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Lesson"
    PasswordPage:
      description: The form (422 with its error), the confirmation, or 410 for an
        invalid link.
      content:
        text/html:
          schema:
            type: string
  schemas:
    UUID:
      type: string
      format: uuid
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - payload_too_large
        - text_empty
        - text_too_long
        - unauthenticated
        - invalid_credentials
        - session_expired
        - forbidden
        - not_found
        - rate_limited
        - unavailable
        - internal
        - link_invalid
        - link_not_yet_valid
        - invalid_email
        - invalid_guest_name
        - consultation_in_past
        - file_too_large
        - file_empty
        - too_many_files
        - file_unavailable
        - upload_quota_exceeded
        - submission_empty
        - submission_reviewed
        - submission_changed
        - not_enrolled
        - outside_join_window
        - lesson_status_conflict
        - mentor_changed
        - recording_disabled
        - recording_storage_full
        - board_full
        - stroke_not_owned
        - too_few_students
        - groups_running
        - poll_already_open
        - poll_closed
        - poll_duplicate_option
        - already_voted
        - video_url_invalid
        - video_url_insecure
        - video_url_unsupported
        - video_changed
        - video_during_groups
        - room_not_open
        - room_ended
        - room_full
        - not_in_room
        - replaced
        - removed
        - host_only
        - locked
        - space_changed
        - lesson_in_past
        - invalid_lesson_duration
        - invalid_repeat_end
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          $ref: "#/components/schemas/ErrorCode"
        message:
          type: string
          description: Technical English. The app translates the code.
    Health:
      type: object
      required:
        - serverTime
      properties:
        serverTime:
          type: string
          format: date-time
    Role:
      type: string
      enum:
        - student
        - teacher
        - mentor
    Locale:
      type: string
      enum:
        - uk
        - ru
        - en
    Person:
      type: object
      required:
        - id
        - displayName
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        displayName:
          type: string
    User:
      type: object
      required:
        - id
        - email
        - displayName
        - role
        - locale
        - remindersEnabled
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        email:
          type: string
        displayName:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        locale:
          $ref: "#/components/schemas/Locale"
        mentorId:
          $ref: "#/components/schemas/UUID"
        remindersEnabled:
          type: boolean
        deletionRequestedAt:
          type: string
          format: date-time
    ProfileUpdate:
      type: object
      properties:
        locale:
          $ref: "#/components/schemas/Locale"
        remindersEnabled:
          type: boolean
    Credentials:
      type: object
      required:
        - email
        - password
      properties:
        email:
          type: string
          maxLength: 320
        password:
          type: string
          maxLength: 1000
    RefreshToken:
      type: object
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
          maxLength: 1000
    Session:
      type: object
      required:
        - accessToken
        - refreshToken
        - user
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: "#/components/schemas/User"
    Empty:
      type: object
    ClientEvents:
      description: Payloads that a client emits, by event name. The acknowledgement is
        { data } on success and { error } on failure. A rejected handshake
        carries an Error in the connect_error's data.
      type: object
      properties:
        time:sync:
          $ref: "#/components/schemas/Empty"
        recording:state:
          $ref: "#/components/schemas/RecordingCommand"
        board:stroke:
          $ref: "#/components/schemas/BoardStrokeCommand"
        board:draft:
          $ref: "#/components/schemas/BoardDraftCommand"
        board:erase:
          $ref: "#/components/schemas/BoardEraseCommand"
        board:clear:
          $ref: "#/components/schemas/BoardClearCommand"
        board:open:
          $ref: "#/components/schemas/BoardOpenCommand"
        board:sync:
          $ref: "#/components/schemas/BoardSyncCommand"
        chat:message:
          $ref: "#/components/schemas/ChatMessageCommand"
        chat:history:
          $ref: "#/components/schemas/ChatHistoryCommand"
        chat:delete:
          $ref: "#/components/schemas/ChatMessageReference"
        groups:preview:
          $ref: "#/components/schemas/GroupPreviewCommand"
        groups:assign:
          $ref: "#/components/schemas/GroupAssignment"
        groups:move:
          $ref: "#/components/schemas/GroupMoveCommand"
        groups:return:
          $ref: "#/components/schemas/RoomReference"
        hand:
          $ref: "#/components/schemas/HandCommand"
        hand:lower-all:
          $ref: "#/components/schemas/RoomReference"
        reaction:
          $ref: "#/components/schemas/ReactionCommand"
        moderation:mute:
          $ref: "#/components/schemas/ParticipantReference"
        moderation:mute-all:
          $ref: "#/components/schemas/RoomReference"
        moderation:lock:
          $ref: "#/components/schemas/LockCommand"
        moderation:remove:
          $ref: "#/components/schemas/ParticipantReference"
        moderation:readmit:
          $ref: "#/components/schemas/ParticipantReference"
        poll:open:
          $ref: "#/components/schemas/PollOpenCommand"
        poll:vote:
          $ref: "#/components/schemas/PollVoteCommand"
        poll:close:
          $ref: "#/components/schemas/PollReference"
        video:start:
          $ref: "#/components/schemas/VideoStartCommand"
        video:state:
          $ref: "#/components/schemas/VideoStateCommand"
        video:stop:
          $ref: "#/components/schemas/VideoReference"
        lobby:enter:
          $ref: "#/components/schemas/RoomReference"
        lobby:leave:
          $ref: "#/components/schemas/RoomReference"
        room:join:
          $ref: "#/components/schemas/JoinCommand"
        room:leave:
          $ref: "#/components/schemas/RoomReference"
    EventReplies:
      description: The acknowledgement's data, for the client events that return any.
      type: object
      properties:
        time:sync:
          $ref: "#/components/schemas/Health"
        board:sync:
          $ref: "#/components/schemas/BoardChanges"
        chat:message:
          $ref: "#/components/schemas/ChatMessage"
        chat:history:
          $ref: "#/components/schemas/ChatPage"
        groups:preview:
          $ref: "#/components/schemas/GroupAssignment"
        poll:vote:
          $ref: "#/components/schemas/Poll"
        lobby:enter:
          $ref: "#/components/schemas/LessonStatusEvent"
    ServerEvents:
      description: Payloads that the server emits, by event name.
      type: object
      properties:
        consultation:guest-replaced:
          $ref: "#/components/schemas/GuestReplacedEvent"
        homework:changed:
          $ref: "#/components/schemas/HomeworkChangedEvent"
        lesson:status:
          $ref: "#/components/schemas/LessonStatusEvent"
        lesson:attendance:
          $ref: "#/components/schemas/AttendanceEvent"
        schedule:changed:
          $ref: "#/components/schemas/Empty"
        mentor:message:
          $ref: "#/components/schemas/ChatMessage"
        mentor:read:
          $ref: "#/components/schemas/MentorReadEvent"
        recording:state:
          $ref: "#/components/schemas/RecordingEvent"
        recordings:changed:
          $ref: "#/components/schemas/Empty"
        board:stroke:
          $ref: "#/components/schemas/BoardStrokeEvent"
        board:draft:
          $ref: "#/components/schemas/BoardDraftEvent"
        board:erase:
          $ref: "#/components/schemas/BoardEraseEvent"
        board:clear:
          $ref: "#/components/schemas/BoardClearEvent"
        board:open:
          $ref: "#/components/schemas/BoardOpenEvent"
        chat:message:
          $ref: "#/components/schemas/ChatMessage"
        chat:delete:
          $ref: "#/components/schemas/ChatMessageReference"
        hand:
          $ref: "#/components/schemas/HandsEvent"
        reaction:
          $ref: "#/components/schemas/ReactionEvent"
        moderation:state:
          $ref: "#/components/schemas/ModerationState"
        moderation:readmit:
          $ref: "#/components/schemas/RoomReference"
        poll:open:
          $ref: "#/components/schemas/PollEvent"
        poll:vote:
          $ref: "#/components/schemas/PollResultsEvent"
        poll:close:
          $ref: "#/components/schemas/PollResultsEvent"
        video:state:
          $ref: "#/components/schemas/VideoStateEvent"
        room:snapshot:
          $ref: "#/components/schemas/RoomSnapshot"
        room:exit:
          $ref: "#/components/schemas/ExitEvent"
        participant:update:
          $ref: "#/components/schemas/ParticipantEvent"
    Consultation:
      type: object
      required:
        - id
        - roomId
        - host
        - guestEmail
        - startsAt
        - endsAt
        - opensAt
        - expiresAt
        - status
        - waitingCount
        - participantCount
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        roomId:
          $ref: "#/components/schemas/UUID"
        host:
          $ref: "#/components/schemas/Person"
        guestEmail:
          type: string
        guestName:
          type: string
          description: Set once the link is redeemed.
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        opensAt:
          type: string
          format: date-time
          description: When the link becomes valid.
        expiresAt:
          type: string
          format: date-time
          description: When the link expires.
        status:
          $ref: "#/components/schemas/LessonStatus"
        waitingCount:
          type: integer
        participantCount:
          type: integer
    ConsultationList:
      type: object
      required:
        - consultations
      properties:
        consultations:
          type: array
          items:
            $ref: "#/components/schemas/Consultation"
    NewConsultation:
      type: object
      required:
        - id
        - guestEmail
        - startsAt
        - durationMinutes
        - locale
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        guestEmail:
          type: string
          maxLength: 320
        startsAt:
          type: string
          format: date-time
        durationMinutes:
          type: integer
          minimum: 5
          maximum: 120
        locale:
          $ref: "#/components/schemas/Locale"
    InvitationLink:
      type: object
      required:
        - url
      properties:
        url:
          type: string
    InvitationToken:
      type: object
      required:
        - token
      properties:
        token:
          type: string
    Invitation:
      type: object
      required:
        - hostName
        - startsAt
        - endsAt
        - opensAt
        - expiresAt
        - locale
      properties:
        hostName:
          type: string
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        opensAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        locale:
          $ref: "#/components/schemas/Locale"
    Redemption:
      type: object
      required:
        - token
        - name
      properties:
        token:
          type: string
        name:
          type: string
          description: 2 to 60 code points after trimming.
    GuestSession:
      type: object
      required:
        - accessToken
        - guestId
        - displayName
        - consultationId
      properties:
        accessToken:
          type: string
        guestId:
          $ref: "#/components/schemas/UUID"
        displayName:
          type: string
        consultationId:
          $ref: "#/components/schemas/UUID"
    GuestReplacedEvent:
      description: Tells the host that the link was redeemed again, which ended the
        earlier session.
      type: object
      required:
        - roomId
        - guestName
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        guestName:
          type: string
    FileRef:
      type: object
      required:
        - id
        - path
        - name
        - sizeBytes
        - mime
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        path:
          type: string
          description: The download path, relative to the API address.
        name:
          type: string
        sizeBytes:
          type: integer
          format: int64
        mime:
          type: string
    FileIDs:
      description: At most 5 of the caller's uploads, in display order.
      type: array
      items:
        $ref: "#/components/schemas/UUID"
    SubmissionStatus:
      type: string
      enum:
        - draft
        - submitted
        - reviewed
    HomeworkSection:
      type: string
      description: A student's list has the first three sections, and a staff list the
        last three.
      enum:
        - todo
        - waiting
        - reviewed
        - to_review
        - upcoming
        - past
    HomeworkProgress:
      description: Counts over the students whose work the caller may review.
      type: object
      required:
        - studentCount
        - submittedCount
        - unreviewedCount
      properties:
        studentCount:
          type: integer
        submittedCount:
          type: integer
          description: Includes reviewed work.
        unreviewedCount:
          type: integer
    Review:
      type: object
      required:
        - grade
        - comment
        - reviewedAt
      properties:
        grade:
          type: string
        comment:
          type: string
        reviewerName:
          type: string
        reviewedAt:
          type: string
          format: date-time
    SubmissionSummary:
      type: object
      required:
        - id
        - status
        - isLate
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        status:
          $ref: "#/components/schemas/SubmissionStatus"
        submittedAt:
          type: string
          format: date-time
        isLate:
          type: boolean
        review:
          description: The comment is truncated to 300 code points.
          allOf:
            - $ref: "#/components/schemas/Review"
    HomeworkSummary:
      type: object
      required:
        - id
        - title
        - className
        - dueAt
        - section
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        title:
          type: string
        className:
          type: string
        dueAt:
          type: string
          format: date-time
        section:
          $ref: "#/components/schemas/HomeworkSection"
        submission:
          $ref: "#/components/schemas/SubmissionSummary"
        progress:
          $ref: "#/components/schemas/HomeworkProgress"
    HomeworkPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/HomeworkSummary"
        nextCursor:
          type: string
    Homework:
      type: object
      required:
        - id
        - title
        - body
        - classId
        - className
        - dueAt
        - attachments
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        title:
          type: string
        body:
          type: string
        author:
          $ref: "#/components/schemas/Person"
        classId:
          $ref: "#/components/schemas/UUID"
        className:
          type: string
        lessonId:
          $ref: "#/components/schemas/UUID"
        lessonTitle:
          type: string
        dueAt:
          type: string
          format: date-time
        attachments:
          type: array
          items:
            $ref: "#/components/schemas/FileRef"
        submission:
          $ref: "#/components/schemas/Submission"
    HomeworkInput:
      type: object
      required:
        - title
        - body
        - classId
        - dueAt
        - fileIds
      properties:
        title:
          type: string
          description: 1 to 200 code points after trimming.
        body:
          type: string
          description: At most 20000 code points after trimming.
        classId:
          type: string
          format: uuid
          description: Cannot change after creation.
        lessonId:
          type: string
          format: uuid
          description: A lesson of the same class.
        dueAt:
          type: string
          format: date-time
        fileIds:
          $ref: "#/components/schemas/FileIDs"
    Answer:
      type: object
      required:
        - text
        - files
      properties:
        text:
          type: string
        files:
          type: array
          items:
            $ref: "#/components/schemas/FileRef"
    AnswerInput:
      type: object
      required:
        - text
        - fileIds
      properties:
        text:
          type: string
          description: At most 20000 code points after trimming.
        fileIds:
          $ref: "#/components/schemas/FileIDs"
    Submission:
      description: text and files are the submitted version. Only the student receives
        draft.
      type: object
      required:
        - id
        - homeworkId
        - homeworkTitle
        - student
        - status
        - version
        - text
        - files
        - isLate
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        homeworkId:
          $ref: "#/components/schemas/UUID"
        homeworkTitle:
          type: string
        student:
          $ref: "#/components/schemas/Person"
        status:
          $ref: "#/components/schemas/SubmissionStatus"
        version:
          type: integer
          description: The number of submitted versions.
        text:
          type: string
        files:
          type: array
          items:
            $ref: "#/components/schemas/FileRef"
        draft:
          $ref: "#/components/schemas/Answer"
        submittedAt:
          type: string
          format: date-time
        isLate:
          type: boolean
        review:
          $ref: "#/components/schemas/Review"
    ReviewInput:
      type: object
      required:
        - version
        - grade
        - comment
      properties:
        version:
          type: integer
          description: The version that the reviewer has read.
        grade:
          type: string
          description: 1 to 20 code points after trimming.
        comment:
          type: string
          description: At most 20000 code points after trimming.
    HomeworkStudent:
      type: object
      required:
        - student
      properties:
        student:
          $ref: "#/components/schemas/Person"
        submission:
          $ref: "#/components/schemas/SubmissionSummary"
    HomeworkStudentList:
      type: object
      required:
        - students
      properties:
        students:
          type: array
          items:
            $ref: "#/components/schemas/HomeworkStudent"
    HomeworkChangedEvent:
      description: Sent to those whose view of the homework or of one of its
        submissions changed.
      type: object
      required:
        - homeworkId
      properties:
        homeworkId:
          $ref: "#/components/schemas/UUID"
    Class:
      type: object
      required:
        - id
        - name
        - studentCount
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        name:
          type: string
        studentCount:
          type: integer
    ClassList:
      type: object
      required:
        - classes
        - hasMore
      properties:
        hasMore:
          type: boolean
        selected:
          $ref: "#/components/schemas/Class"
        classes:
          type: array
          items:
            $ref: "#/components/schemas/Class"
    LessonStatus:
      type: string
      enum:
        - scheduled
        - live
        - ended
        - cancelled
    SeriesScope:
      type: string
      description: This lesson only (the default), or this and the following lessons
        of its series.
      enum:
        - this
        - following
    Lesson:
      type: object
      required:
        - id
        - roomId
        - title
        - teacher
        - classId
        - className
        - startsAt
        - endsAt
        - status
        - recordingEnabled
        - studentCount
        - waitingCount
        - participantCount
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        roomId:
          $ref: "#/components/schemas/UUID"
        title:
          type: string
        teacher:
          $ref: "#/components/schemas/Person"
        classId:
          $ref: "#/components/schemas/UUID"
        className:
          type: string
        seriesId:
          $ref: "#/components/schemas/UUID"
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        openedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        status:
          $ref: "#/components/schemas/LessonStatus"
        recordingEnabled:
          type: boolean
        studentCount:
          type: integer
        waitingCount:
          type: integer
          description: Students in the Lobby.
        participantCount:
          type: integer
          description: People in the room.
    LessonList:
      type: object
      required:
        - lessons
      properties:
        lessons:
          type: array
          items:
            $ref: "#/components/schemas/Lesson"
    LessonStatusEvent:
      description: Sent to the host and the attendees of a lesson or consultation on
        any screen.
      type: object
      required:
        - roomId
        - status
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        status:
          $ref: "#/components/schemas/LessonStatus"
    AttendanceEvent:
      type: object
      required:
        - roomId
        - waitingCount
        - participantCount
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        waitingCount:
          type: integer
        participantCount:
          type: integer
    MentorThread:
      type: object
      required:
        - id
        - peer
        - unreadCount
        - readSequence
        - peerReadSequence
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        peer:
          $ref: "#/components/schemas/Person"
        lastMessage:
          $ref: "#/components/schemas/ChatMessage"
        unreadCount:
          type: integer
        readSequence:
          type: integer
          format: int64
        peerReadSequence:
          type: integer
          format: int64
    MentorThreadList:
      type: object
      required:
        - threads
      properties:
        threads:
          type: array
          items:
            $ref: "#/components/schemas/MentorThread"
    MentorMessageInput:
      type: object
      required:
        - clientId
        - text
      properties:
        clientId:
          $ref: "#/components/schemas/UUID"
        text:
          type: string
          description: 1 to 1000 code points after trimming.
    MentorReadInput:
      type: object
      required:
        - sequence
      properties:
        sequence:
          type: integer
          format: int64
          minimum: 1
          maximum: 9007199254740991
    MentorReadEvent:
      type: object
      required:
        - threadId
        - readerId
        - sequence
      properties:
        threadId:
          $ref: "#/components/schemas/UUID"
        readerId:
          $ref: "#/components/schemas/UUID"
        sequence:
          type: integer
          format: int64
    RecordingStatus:
      type: string
      enum:
        - processing
        - ready
        - failed
    Recording:
      type: object
      required:
        - id
        - lessonId
        - title
        - className
        - teacher
        - status
        - createdAt
        - durationSec
        - positionSec
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        lessonId:
          $ref: "#/components/schemas/UUID"
        title:
          type: string
        className:
          type: string
        teacher:
          $ref: "#/components/schemas/Person"
        status:
          $ref: "#/components/schemas/RecordingStatus"
        createdAt:
          type: string
          format: date-time
          description: When the capture started.
        durationSec:
          type: integer
          description: 0 until the recording is ready.
        positionSec:
          type: integer
          description: Where the caller stopped watching.
        thumbnailUrl:
          type: string
          description: Signed. Present when the recording is ready.
    RecordingList:
      type: object
      required:
        - recordings
      properties:
        recordings:
          type: array
          items:
            $ref: "#/components/schemas/Recording"
        nextCursor:
          type: string
    RecordingDetail:
      type: object
      required:
        - recording
      properties:
        recording:
          $ref: "#/components/schemas/Recording"
        playbackUrl:
          type: string
          description: Signed and valid for at least 6 hours.
        aspectRatio:
          type: number
          format: double
          description: The video's width over height.
    ReplayedStroke:
      type: object
      required:
        - stroke
        - addedAtSec
      properties:
        stroke:
          $ref: "#/components/schemas/BoardStroke"
        addedAtSec:
          type: number
          format: double
          description: 0 if it was already on the board.
        deletedAtSec:
          type: number
          format: double
    RecordingBoard:
      type: object
      required:
        - strokes
      properties:
        strokes:
          type: array
          items:
            $ref: "#/components/schemas/ReplayedStroke"
    RecordingProgress:
      type: object
      required:
        - positionSec
      properties:
        positionSec:
          type: integer
          minimum: 0
          maximum: 1000000
    RecordingCommand:
      type: object
      required:
        - roomId
        - isRecording
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        isRecording:
          type: boolean
    RecordingEvent:
      description: Sent to everyone in the room, in any space.
      type: object
      required:
        - roomId
        - isRecording
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        isRecording:
          type: boolean
        stopReason:
          $ref: "#/components/schemas/ErrorCode"
    RoomSnapshot:
      properties:
        isRecording:
          type: boolean
        board:
          $ref: "#/components/schemas/BoardState"
        chat:
          $ref: "#/components/schemas/ChatPage"
        groups:
          description: Empty unless groups are running.
          type: array
          items:
            $ref: "#/components/schemas/BreakoutGroup"
        hands:
          type: array
          items:
            $ref: "#/components/schemas/Hand"
        moderation:
          $ref: "#/components/schemas/ModerationState"
        poll:
          $ref: "#/components/schemas/Poll"
        video:
          $ref: "#/components/schemas/SharedVideo"
        roomId:
          $ref: "#/components/schemas/UUID"
        kind:
          $ref: "#/components/schemas/RoomKind"
        title:
          type: string
          description: Empty for a consultation.
        host:
          $ref: "#/components/schemas/Person"
        selfId:
          $ref: "#/components/schemas/UUID"
        spaceId:
          $ref: "#/components/schemas/UUID"
        openedAt:
          type: string
          format: date-time
        autoEndsAt:
          type: string
          format: date-time
        recordingEnabled:
          type: boolean
        expectedAttendees:
          type: array
          items:
            $ref: "#/components/schemas/Person"
        participants:
          description: Everyone who has joined, in every space and presence, in join order.
          type: array
          items:
            $ref: "#/components/schemas/Participant"
        media:
          $ref: "#/components/schemas/MediaAccess"
      required:
        - chat
        - groups
        - hands
        - moderation
        - roomId
        - kind
        - title
        - host
        - selfId
        - spaceId
        - openedAt
        - recordingEnabled
        - expectedAttendees
        - participants
        - media
      description: One viewer's complete state, sent on a join, a reconnect and a move
        to another space. A space is the main room (spaceId equals roomId) or a
        breakout group (spaceId is the group's ID).
      type: object
    BoardTool:
      type: string
      enum:
        - pen
        - shape
        - text
    BoardShape:
      type: string
      enum:
        - line
        - arrow
        - rectangle
        - ellipse
    BoardColor:
      type: string
      enum:
        - black
        - blue
        - red
        - green
        - purple
        - orange
    BoardSize:
      description: The line width or font size, from the smallest to the largest.
      type: integer
      minimum: 1
      maximum: 3
    BoardPoints:
      description: Coordinates from 0 to 1 on a 3:4 board, as x0, y0, x1, y1 and so
        on. A pen stroke has 1 to 500 points, a shape has its 2 end points and a
        text has its top left corner.
      type: array
      minItems: 2
      maxItems: 1000
      items:
        type: number
        format: double
    BoardStroke:
      type: object
      required:
        - id
        - revision
        - authorId
        - tool
        - color
        - size
        - path
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        revision:
          type: integer
          description: The board revision that added the stroke.
        authorId:
          $ref: "#/components/schemas/UUID"
        tool:
          $ref: "#/components/schemas/BoardTool"
        shape:
          $ref: "#/components/schemas/BoardShape"
        color:
          $ref: "#/components/schemas/BoardColor"
        size:
          $ref: "#/components/schemas/BoardSize"
        path:
          type: string
          description: The points in the Encoded Polyline format with a precision of 4
            decimals.
        text:
          type: string
    BoardChanges:
      description: One page of the changes after a revision. Each stroke, erase and
        clear increments the board's revision by 1.
      type: object
      required:
        - revision
        - latestRevision
        - clearedRevision
        - strokes
        - erasedRevisions
      properties:
        revision:
          type: integer
          description: The revision that this page leads to.
        latestRevision:
          type: integer
          description: More pages follow while it exceeds revision.
        clearedRevision:
          type: integer
          description: Every stroke below it is deleted.
        strokes:
          type: array
          items:
            $ref: "#/components/schemas/BoardStroke"
        erasedRevisions:
          description: The revision property of each earlier stroke that was erased.
          type: array
          items:
            type: integer
    BoardState:
      description: The board of the viewer's space, with the first page of changes
        after revision 0.
      type: object
      required:
        - changes
      properties:
        openedAt:
          type: string
          format: date-time
          description: Set while shown to everyone.
        changes:
          $ref: "#/components/schemas/BoardChanges"
    BoardStrokeCommand:
      description: A repeated id is acknowledged and changes nothing.
      type: object
      required:
        - roomId
        - spaceId
        - id
        - tool
        - color
        - size
        - points
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        spaceId:
          $ref: "#/components/schemas/UUID"
        id:
          $ref: "#/components/schemas/UUID"
        tool:
          $ref: "#/components/schemas/BoardTool"
        shape:
          $ref: "#/components/schemas/BoardShape"
        color:
          $ref: "#/components/schemas/BoardColor"
        size:
          $ref: "#/components/schemas/BoardSize"
        points:
          $ref: "#/components/schemas/BoardPoints"
        text:
          type: string
          description: 1 to 200 code points after trimming.
    BoardDraftCommand:
      description: Part of a pen stroke or shape that is still being drawn. It is
        never stored.
      type: object
      required:
        - roomId
        - spaceId
        - id
        - tool
        - color
        - size
        - points
        - startIndex
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        spaceId:
          $ref: "#/components/schemas/UUID"
        id:
          $ref: "#/components/schemas/UUID"
        tool:
          $ref: "#/components/schemas/BoardTool"
        shape:
          $ref: "#/components/schemas/BoardShape"
        color:
          $ref: "#/components/schemas/BoardColor"
        size:
          $ref: "#/components/schemas/BoardSize"
        points:
          $ref: "#/components/schemas/BoardPoints"
        startIndex:
          description: The index of the first point. The points replace those from that
            index on.
          type: integer
          minimum: 0
          maximum: 5000
    BoardEraseCommand:
      description: Erases or undoes strokes. Unknown and already deleted strokes are
        skipped.
      type: object
      required:
        - roomId
        - spaceId
        - strokeIds
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        spaceId:
          $ref: "#/components/schemas/UUID"
        strokeIds:
          type: array
          minItems: 1
          maxItems: 500
          items:
            $ref: "#/components/schemas/UUID"
    BoardClearCommand:
      type: object
      required:
        - roomId
        - spaceId
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        spaceId:
          $ref: "#/components/schemas/UUID"
    BoardOpenCommand:
      description: Shows or hides the board for the space. In the main room only the
        host may.
      type: object
      required:
        - roomId
        - spaceId
        - isOpen
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        spaceId:
          $ref: "#/components/schemas/UUID"
        isOpen:
          type: boolean
    BoardSyncCommand:
      type: object
      required:
        - roomId
        - spaceId
        - afterRevision
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        spaceId:
          $ref: "#/components/schemas/UUID"
        afterRevision:
          type: integer
          minimum: 0
          maximum: 2147483647
        maxBytes:
          description: The approximate size limit of the page's strokes as JSON. The
            default is the minimum.
          type: integer
          minimum: 32768
          maximum: 262144
    BoardStrokeEvent:
      type: object
      required:
        - spaceId
        - stroke
      properties:
        spaceId:
          $ref: "#/components/schemas/UUID"
        stroke:
          $ref: "#/components/schemas/BoardStroke"
    BoardDraftEvent:
      type: object
      required:
        - spaceId
        - id
        - authorId
        - tool
        - color
        - size
        - path
        - startIndex
      properties:
        spaceId:
          $ref: "#/components/schemas/UUID"
        id:
          $ref: "#/components/schemas/UUID"
        authorId:
          $ref: "#/components/schemas/UUID"
        tool:
          $ref: "#/components/schemas/BoardTool"
        shape:
          $ref: "#/components/schemas/BoardShape"
        color:
          $ref: "#/components/schemas/BoardColor"
        size:
          $ref: "#/components/schemas/BoardSize"
        path:
          type: string
          description: Encoded like the path of a BoardStroke.
        startIndex:
          type: integer
    BoardEraseEvent:
      type: object
      required:
        - spaceId
        - revision
        - erasedRevisions
      properties:
        spaceId:
          $ref: "#/components/schemas/UUID"
        revision:
          type: integer
        erasedRevisions:
          type: array
          items:
            type: integer
    BoardClearEvent:
      type: object
      required:
        - spaceId
        - revision
      properties:
        spaceId:
          $ref: "#/components/schemas/UUID"
        revision:
          type: integer
    BoardOpenEvent:
      type: object
      required:
        - spaceId
      properties:
        spaceId:
          $ref: "#/components/schemas/UUID"
        openedAt:
          type: string
          format: date-time
          description: Absent when the board is hidden.
    ChatMessage:
      type: object
      required:
        - id
        - threadId
        - sequence
        - clientId
        - senderId
        - senderName
        - text
        - sentAt
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        threadId:
          type: string
          format: uuid
          description: The ID of a space or of a mentor thread.
        sequence:
          type: integer
          format: int64
          description: Increases within a thread.
        clientId:
          $ref: "#/components/schemas/UUID"
        senderId:
          $ref: "#/components/schemas/UUID"
        senderName:
          type: string
        text:
          type: string
        sentAt:
          type: string
          format: date-time
    ChatPage:
      description: At most 50 messages, oldest first.
      type: object
      required:
        - messages
        - hasEarlier
      properties:
        messages:
          type: array
          items:
            $ref: "#/components/schemas/ChatMessage"
        hasEarlier:
          type: boolean
    ChatMessageCommand:
      description: A repeated clientId returns the stored message and sends no event.
      type: object
      required:
        - roomId
        - spaceId
        - clientId
        - text
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        spaceId:
          $ref: "#/components/schemas/UUID"
        clientId:
          $ref: "#/components/schemas/UUID"
        text:
          type: string
          description: 1 to 1000 code points after trimming.
    ChatHistoryCommand:
      type: object
      required:
        - roomId
        - beforeSequence
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        beforeSequence:
          type: integer
          format: int64
          minimum: 1
          maximum: 9007199254740991
    ChatMessageReference:
      type: object
      required:
        - roomId
        - messageId
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        messageId:
          $ref: "#/components/schemas/UUID"
    BreakoutGroup:
      description: Its members are the participants whose spaceId is this ID.
      type: object
      required:
        - id
        - number
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        number:
          type: integer
    GroupPreviewCommand:
      description: Shuffles the students in the room into groups. Nothing is stored.
      type: object
      required:
        - roomId
        - size
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        size:
          type: integer
          minimum: 2
          maximum: 3
    GroupAssignment:
      description: Participant IDs by group. Starting it sends everyone a
        room:snapshot. Empty groups are dropped, and a student who joined after
        the preview goes to the smallest group.
      type: object
      required:
        - roomId
        - groups
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        groups:
          type: array
          minItems: 1
          maxItems: 100
          items:
            type: array
            maxItems: 100
            items:
              $ref: "#/components/schemas/UUID"
    GroupMoveCommand:
      description: Moves a student to another group, or the host to a group or the
        main room.
      type: object
      required:
        - roomId
        - participantId
        - spaceId
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        participantId:
          $ref: "#/components/schemas/UUID"
        spaceId:
          $ref: "#/components/schemas/UUID"
    Hand:
      type: object
      required:
        - participantId
        - raisedAt
      properties:
        participantId:
          $ref: "#/components/schemas/UUID"
        raisedAt:
          type: string
          format: date-time
    HandCommand:
      description: Sets the caller's hand. The host names a participantId to lower
        that hand.
      type: object
      required:
        - roomId
        - isRaised
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        isRaised:
          type: boolean
        participantId:
          $ref: "#/components/schemas/UUID"
    HandsEvent:
      description: Every raised hand of every space, in raise order.
      type: object
      required:
        - roomId
        - hands
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        hands:
          type: array
          items:
            $ref: "#/components/schemas/Hand"
    Emoji:
      type: string
      enum:
        - 👍
        - ❤️
        - 😂
        - 👏
        - 😮
      x-enum-varnames:
        - ThumbsUp
        - Heart
        - Laugh
        - Clap
        - Surprise
    ReactionCommand:
      type: object
      required:
        - roomId
        - emoji
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        emoji:
          $ref: "#/components/schemas/Emoji"
    ReactionEvent:
      type: object
      required:
        - roomId
        - senderId
        - senderName
        - emoji
        - at
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        senderId:
          $ref: "#/components/schemas/UUID"
        senderName:
          type: string
        emoji:
          $ref: "#/components/schemas/Emoji"
        at:
          type: string
          format: date-time
    LockTarget:
      type: string
      enum:
        - microphone
        - chat
        - board
    Locks:
      description: The host's locks. They apply to students in the main room.
      type: object
      required:
        - microphone
        - chat
        - board
      properties:
        microphone:
          type: boolean
        chat:
          type: boolean
        board:
          type: boolean
    Restrictions:
      description: What this viewer cannot use now (true means restricted), for any reason.
      type: object
      required:
        - microphone
        - camera
        - chat
        - board
      properties:
        microphone:
          type: boolean
        camera:
          type: boolean
        chat:
          type: boolean
        board:
          type: boolean
    ModerationState:
      type: object
      required:
        - roomId
        - locks
        - isHostAbsent
        - restrictions
        - muteCount
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        locks:
          $ref: "#/components/schemas/Locks"
        isHostAbsent:
          type: boolean
          description: The host has been away for 2 minutes.
        restrictions:
          $ref: "#/components/schemas/Restrictions"
        muteCount:
          type: integer
          description: How often the host has muted this viewer. The client mutes when it
            increases.
    LockCommand:
      type: object
      required:
        - roomId
        - target
        - isLocked
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        target:
          $ref: "#/components/schemas/LockTarget"
        isLocked:
          type: boolean
    ParticipantReference:
      type: object
      required:
        - roomId
        - participantId
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        participantId:
          $ref: "#/components/schemas/UUID"
    PollStatus:
      type: string
      enum:
        - open
        - closed
    Poll:
      description: A poll as one viewer may see it.
      type: object
      required:
        - id
        - question
        - options
        - status
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        question:
          type: string
        options:
          type: array
          items:
            type: string
        status:
          $ref: "#/components/schemas/PollStatus"
        ownOptionIndex:
          type: integer
          description: The viewer's vote.
        voteCounts:
          description: Votes per option. A student gets them after voting or after the
            close.
          type: array
          items:
            type: integer
    PollOpenCommand:
      description: The client generates pollId. A repeated pollId is acknowledged and
        changes nothing.
      type: object
      required:
        - roomId
        - pollId
        - question
        - options
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        pollId:
          $ref: "#/components/schemas/UUID"
        question:
          type: string
          description: 1 to 200 code points after trimming.
        options:
          type: array
          minItems: 2
          maxItems: 6
          items:
            type: string
            description: 1 to 100 code points after trimming.
    PollVoteCommand:
      description: Repeating a vote is acknowledged. A different second vote fails
        with already_voted.
      type: object
      required:
        - roomId
        - pollId
        - optionIndex
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        pollId:
          $ref: "#/components/schemas/UUID"
        optionIndex:
          type: integer
          minimum: 0
          maximum: 5
    PollReference:
      type: object
      required:
        - roomId
        - pollId
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        pollId:
          $ref: "#/components/schemas/UUID"
    PollEvent:
      type: object
      required:
        - roomId
        - poll
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        poll:
          $ref: "#/components/schemas/Poll"
    PollResultsEvent:
      type: object
      required:
        - roomId
        - pollId
        - voteCounts
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        pollId:
          $ref: "#/components/schemas/UUID"
        voteCounts:
          type: array
          items:
            type: integer
    SharedVideoKind:
      type: string
      enum:
        - file
        - youtube
        - recording
    SharedVideo:
      description: While playing, the expected position is positionSec + (now - updatedAt).
      type: object
      required:
        - id
        - kind
        - source
        - title
        - playing
        - positionSec
        - startedAt
        - updatedAt
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        kind:
          $ref: "#/components/schemas/SharedVideoKind"
        source:
          type: string
          description: A file's URL, a YouTube video ID or a recording's signed playback
            URL.
        title:
          type: string
          description: Empty for YouTube.
        playing:
          type: boolean
        positionSec:
          type: number
          format: double
        startedAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
    VideoStartCommand:
      description: Replaces the room's shared video and plays it. Exactly one of url
        and recordingId is set. The client generates videoId. Repeating the
        current videoId changes nothing.
      type: object
      required:
        - roomId
        - videoId
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        videoId:
          $ref: "#/components/schemas/UUID"
        url:
          type: string
        recordingId:
          $ref: "#/components/schemas/UUID"
    VideoStateCommand:
      type: object
      required:
        - roomId
        - videoId
        - playing
        - positionSec
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        videoId:
          $ref: "#/components/schemas/UUID"
        playing:
          type: boolean
        positionSec:
          type: number
          format: double
          minimum: 0
          maximum: 86400
    VideoReference:
      type: object
      required:
        - roomId
        - videoId
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        videoId:
          $ref: "#/components/schemas/UUID"
    VideoStateEvent:
      description: The video property is absent after a stop.
      type: object
      required:
        - roomId
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        video:
          $ref: "#/components/schemas/SharedVideo"
    RoomReference:
      type: object
      required:
        - roomId
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
    JoinCommand:
      description: The room:snapshot event precedes the acknowledgement.
      type: object
      required:
        - roomId
        - deviceId
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        deviceId:
          $ref: "#/components/schemas/UUID"
        isReconnect:
          type: boolean
          description: An automatic retry. It fails with `replaced` if another device has
            joined since.
        isListener:
          type: boolean
    MediaAccessRequest:
      type: object
      required:
        - deviceId
      properties:
        deviceId:
          $ref: "#/components/schemas/UUID"
    MediaAccess:
      description: The identity on the media server is the participant's ID.
      type: object
      required:
        - url
        - token
        - spaceId
      properties:
        url:
          type: string
        token:
          type: string
        spaceId:
          $ref: "#/components/schemas/UUID"
    RoomKind:
      type: string
      enum:
        - lesson
        - consultation
    ParticipantRole:
      type: string
      enum:
        - host
        - student
        - guest
    Presence:
      type: string
      enum:
        - connected
        - reconnecting
        - left
        - removed
    Participant:
      type: object
      required:
        - id
        - displayName
        - role
        - presence
        - spaceId
        - isListener
        - joinedAt
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        displayName:
          type: string
        role:
          $ref: "#/components/schemas/ParticipantRole"
        presence:
          $ref: "#/components/schemas/Presence"
        spaceId:
          $ref: "#/components/schemas/UUID"
        isListener:
          type: boolean
        joinedAt:
          type: string
          format: date-time
    ParticipantEvent:
      type: object
      required:
        - roomId
        - participant
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        participant:
          $ref: "#/components/schemas/Participant"
    ExitReason:
      type: string
      enum:
        - ended
        - replaced
        - removed
        - not_enrolled
    ExitEvent:
      description: The server has taken this connection out of the room. The client
        does not retry.
      type: object
      required:
        - roomId
        - reason
      properties:
        roomId:
          $ref: "#/components/schemas/UUID"
        reason:
          $ref: "#/components/schemas/ExitReason"
    NewLesson:
      type: object
      required:
        - id
        - title
        - classId
        - startsAt
        - endsAt
        - recordingEnabled
      properties:
        id:
          $ref: "#/components/schemas/UUID"
        title:
          type: string
          description: 1 to 200 code points after trimming.
        classId:
          $ref: "#/components/schemas/UUID"
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
          description: 5 minutes to 8 hours later.
        recordingEnabled:
          type: boolean
        repeatUntil:
          type: string
          format: date
          description: Repeats the lesson weekly through this date, at most 366 days
            ahead, at the same time of day in the school's time zone.
    LessonUpdate:
      type: object
      required:
        - title
        - startsAt
        - endsAt
        - recordingEnabled
      properties:
        title:
          type: string
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        recordingEnabled:
          type: boolean
    PasswordResetRequest:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 320
