paths:
  /classes:
    get:
      operationId: listClasses
      summary: Lists the first 50 classes whose name contains search. Teachers and mentors only.
      parameters:
        - {
            name: search,
            in: query,
            allowEmptyValue: true,
            schema: { type: string, maxLength: 200 },
          }
        - name: selectedId
          in: query
          description: A class to return in `selected`, whether or not it is on the page.
          schema: { $ref: '#/components/schemas/UUID' }
      responses:
        '200':
          description: Classes by name.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClassList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /lessons:
    get:
      operationId: listLessons
      summary: Lists the caller's lessons that start in [from, to), a range of at most 62 days.
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date-time } }
        - { name: to, in: query, required: true, schema: { type: string, format: date-time } }
      responses:
        '200':
          description: Lessons by start time.
          content: { application/json: { schema: { $ref: '#/components/schemas/LessonList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /lessons/{id}:
    get:
      operationId: getLesson
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200': { $ref: '#/components/responses/LessonResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /lessons/{id}/open:
    post:
      operationId: openLesson
      summary: Makes the lesson live, from 15 minutes before startsAt until endsAt.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200': { $ref: '#/components/responses/LessonResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /lessons/{id}/end:
    post:
      operationId: endLesson
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200': { $ref: '#/components/responses/LessonResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /lessons/{id}/cancel:
    post:
      operationId: cancelLesson
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { name: scope, in: query, schema: { $ref: '#/components/schemas/SeriesScope' } }
      responses:
        '200': { $ref: '#/components/responses/LessonResponse' }
        default: { $ref: '#/components/responses/Failure' }
components:
  responses:
    LessonResponse:
      description: The lesson.
      content: { application/json: { schema: { $ref: '#/components/schemas/Lesson' } } }
  schemas:
    ErrorCode:
      enum: [not_enrolled, outside_join_window, lesson_status_conflict]
    Class:
      type: object
      required: [id, name, studentCount]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        name: { type: string }
        studentCount: { type: integer }
    ClassList:
      type: object
      required: [classes, hasMore]
      properties:
        hasMore: { type: boolean }
        selected: { $ref: '#/components/schemas/Class' }
        classes: { type: array, items: { $ref: '#/components/schemas/Class' } }
    LessonStatus: { type: string, enum: [scheduled, live, ended, cancelled] }
    SeriesScope:
      type: string
      description: This lesson only (the default), or this and the following lessons of its series.
      enum: [this, following]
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
        id: { $ref: '#/components/schemas/UUID' }
        roomId: { $ref: '#/components/schemas/UUID' }
        title: { type: string }
        teacher: { $ref: '#/components/schemas/Person' }
        classId: { $ref: '#/components/schemas/UUID' }
        className: { type: string }
        seriesId: { $ref: '#/components/schemas/UUID' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        openedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/LessonStatus' }
        recordingEnabled: { type: boolean }
        studentCount: { type: integer }
        waitingCount: { type: integer, description: Students in the Lobby. }
        participantCount: { type: integer, description: People in the room. }
    LessonList:
      type: object
      required: [lessons]
      properties:
        lessons: { type: array, items: { $ref: '#/components/schemas/Lesson' } }
    LessonStatusEvent:
      description: Sent to the host and the attendees of a lesson or consultation on any screen.
      type: object
      required: [roomId, status]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        status: { $ref: '#/components/schemas/LessonStatus' }
    AttendanceEvent:
      type: object
      required: [roomId, waitingCount, participantCount]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        waitingCount: { type: integer }
        participantCount: { type: integer }
    ServerEvents:
      properties:
        'lesson:status': { $ref: '#/components/schemas/LessonStatusEvent' }
        'lesson:attendance': { $ref: '#/components/schemas/AttendanceEvent' }
        'schedule:changed': { $ref: '#/components/schemas/Empty' }
