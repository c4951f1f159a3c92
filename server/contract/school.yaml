paths:
  /lessons:
    post:
      operationId: createLesson
      summary: >-
        Creates a lesson, or a weekly series, for a class and enrolls its students. Teachers only.
        Repeating the request with the same id creates nothing more.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewLesson' } } }
      responses:
        '200': { $ref: '#/components/responses/LessonResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /lessons/{id}:
    put:
      operationId: updateLesson
      summary: >-
        Edits or moves a scheduled lesson. With scope following, the later scheduled lessons of the
        series move by the same number of days and take the same time of day, title and recording flag.
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { name: scope, in: query, schema: { $ref: '#/components/schemas/SeriesScope' } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LessonUpdate' } } }
      responses:
        '200': { $ref: '#/components/responses/LessonResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Emails a single-use link to the set-password page.
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } }
      responses:
        '204': { description: The same reply whether or not the account exists. }
        default: { $ref: '#/components/responses/Failure' }
  /me/deletion-request:
    post:
      operationId: requestDeletion
      summary: Stores the request once, confirms it to the user and emails it to the school.
      responses:
        '200':
          description: The user, with deletionRequestedAt.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
  /password:
    parameters:
      - { name: token, in: query, schema: { type: string } }
      - { name: lang, in: query, schema: { $ref: '#/components/schemas/Locale' } }
    get:
      operationId: showPasswordPage
      summary: Shows the set-password form. It does not consume the link.
      tags: [raw]
      security: []
      responses:
        '200': { $ref: '#/components/responses/PasswordPage' }
        '410': { $ref: '#/components/responses/PasswordPage' }
    post:
      operationId: submitPasswordPage
      summary: Sets the password, consumes the link and revokes the user's refresh tokens.
      tags: [raw]
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [password, confirmation]
              properties:
                password: { type: string }
                confirmation: { type: string }
      responses:
        '200': { $ref: '#/components/responses/PasswordPage' }
        '410': { $ref: '#/components/responses/PasswordPage' }
        '422': { $ref: '#/components/responses/PasswordPage' }
components:
  responses:
    PasswordPage:
      description: The form (422 with its error), the confirmation, or 410 for an invalid link.
      content: { text/html: { schema: { type: string } } }
  schemas:
    ErrorCode:
      enum: [lesson_in_past, invalid_lesson_duration, invalid_repeat_end]
    NewLesson:
      type: object
      required: [id, title, classId, startsAt, endsAt, recordingEnabled]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        title: { type: string, description: 1 to 200 code points after trimming. }
        classId: { $ref: '#/components/schemas/UUID' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time, description: 5 minutes to 8 hours later. }
        recordingEnabled: { type: boolean }
        repeatUntil:
          type: string
          format: date
          description: >-
            Repeats the lesson weekly through this date, at most 366 days ahead, at the same time of
            day in the school's time zone.
    LessonUpdate:
      type: object
      required: [title, startsAt, endsAt, recordingEnabled]
      properties:
        title: { type: string }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        recordingEnabled: { type: boolean }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
