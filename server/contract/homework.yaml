paths:
  /homework:
    get:
      operationId: listHomework
      summary: Lists the homework that the caller may see, by section, 30 items a page.
      parameters:
        - { name: cursor, in: query, schema: { type: string, maxLength: 100 } }
        - { name: lessonId, in: query, schema: { $ref: '#/components/schemas/UUID' } }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/HomeworkPage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /homework/{id}:
    get:
      operationId: getHomework
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200': { $ref: '#/components/responses/HomeworkResponse' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: saveHomework
      summary: Creates homework under a client-generated ID, or replaces the author's own.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HomeworkInput' } } }
      responses:
        '200': { $ref: '#/components/responses/HomeworkResponse' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteHomework
      summary: Deletes the author's homework with its submissions.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '204': { description: The homework is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /homework/{id}/draft:
    put:
      operationId: saveSubmissionDraft
      summary: Saves the student's private draft. A draft equal to the submitted version is discarded.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AnswerInput' } } }
      responses:
        '200': { $ref: '#/components/responses/SubmissionResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /homework/{id}/submit:
    post:
      operationId: submitHomework
      summary: Submits or resubmits. Repeating the same answer keeps its version and time.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AnswerInput' } } }
      responses:
        '200': { $ref: '#/components/responses/SubmissionResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /homework/{id}/students:
    get:
      operationId: listHomeworkStudents
      summary: Lists the students whose work the caller may review. Drafts are not shown.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200':
          description: Students by name.
          content:
            application/json: { schema: { $ref: '#/components/schemas/HomeworkStudentList' } }
        default: { $ref: '#/components/responses/Failure' }
  /submissions/{id}:
    get:
      operationId: getSubmission
      summary: Returns the submitted version to the homework's author or the student's mentor.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200': { $ref: '#/components/responses/SubmissionResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /submissions/{id}/review:
    put:
      operationId: reviewSubmission
      summary: Sets or corrects the grade and the comment.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReviewInput' } } }
      responses:
        '200': { $ref: '#/components/responses/SubmissionResponse' }
        default: { $ref: '#/components/responses/Failure' }
components:
  responses:
    HomeworkResponse:
      description: The homework.
      content: { application/json: { schema: { $ref: '#/components/schemas/Homework' } } }
    SubmissionResponse:
      description: The submission.
      content: { application/json: { schema: { $ref: '#/components/schemas/Submission' } } }
  schemas:
    ErrorCode:
      enum: [submission_empty, submission_reviewed, submission_changed]
    SubmissionStatus: { type: string, enum: [draft, submitted, reviewed] }
    HomeworkSection:
      type: string
      description: A student's list has the first three sections, and a staff list the last three.
      enum: [todo, waiting, reviewed, to_review, upcoming, past]
    HomeworkProgress:
      description: Counts over the students whose work the caller may review.
      type: object
      required: [studentCount, submittedCount, unreviewedCount]
      properties:
        studentCount: { type: integer }
        submittedCount: { type: integer, description: Includes reviewed work. }
        unreviewedCount: { type: integer }
    Review:
      type: object
      required: [grade, comment, reviewedAt]
      properties:
        grade: { type: string }
        comment: { type: string }
        reviewerName: { type: string }
        reviewedAt: { type: string, format: date-time }
    SubmissionSummary:
      type: object
      required: [id, status, isLate]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        status: { $ref: '#/components/schemas/SubmissionStatus' }
        submittedAt: { type: string, format: date-time }
        isLate: { type: boolean }
        review:
          description: The comment is truncated to 300 code points.
          allOf: [{ $ref: '#/components/schemas/Review' }]
    HomeworkSummary:
      type: object
      required: [id, title, className, dueAt, section]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        title: { type: string }
        className: { type: string }
        dueAt: { type: string, format: date-time }
        section: { $ref: '#/components/schemas/HomeworkSection' }
        submission: { $ref: '#/components/schemas/SubmissionSummary' }
        progress: { $ref: '#/components/schemas/HomeworkProgress' }
    HomeworkPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HomeworkSummary' } }
        nextCursor: { type: string }
    Homework:
      type: object
      required: [id, title, body, classId, className, dueAt, attachments]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        title: { type: string }
        body: { type: string }
        author: { $ref: '#/components/schemas/Person' }
        classId: { $ref: '#/components/schemas/UUID' }
        className: { type: string }
        lessonId: { $ref: '#/components/schemas/UUID' }
        lessonTitle: { type: string }
        dueAt: { type: string, format: date-time }
        attachments: { type: array, items: { $ref: '#/components/schemas/FileRef' } }
        submission: { $ref: '#/components/schemas/Submission' }
    HomeworkInput:
      type: object
      required: [title, body, classId, dueAt, fileIds]
      properties:
        title: { type: string, description: 1 to 200 code points after trimming. }
        body: { type: string, description: At most 20000 code points after trimming. }
        classId: { type: string, format: uuid, description: Cannot change after creation. }
        lessonId: { type: string, format: uuid, description: A lesson of the same class. }
        dueAt: { type: string, format: date-time }
        fileIds: { $ref: '#/components/schemas/FileIDs' }
    Answer:
      type: object
      required: [text, files]
      properties:
        text: { type: string }
        files: { type: array, items: { $ref: '#/components/schemas/FileRef' } }
    AnswerInput:
      type: object
      required: [text, fileIds]
      properties:
        text: { type: string, description: At most 20000 code points after trimming. }
        fileIds: { $ref: '#/components/schemas/FileIDs' }
    Submission:
      description: text and files are the submitted version. Only the student receives draft.
      type: object
      required: [id, homeworkId, homeworkTitle, student, status, version, text, files, isLate]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        homeworkId: { $ref: '#/components/schemas/UUID' }
        homeworkTitle: { type: string }
        student: { $ref: '#/components/schemas/Person' }
        status: { $ref: '#/components/schemas/SubmissionStatus' }
        version: { type: integer, description: The number of submitted versions. }
        text: { type: string }
        files: { type: array, items: { $ref: '#/components/schemas/FileRef' } }
        draft: { $ref: '#/components/schemas/Answer' }
        submittedAt: { type: string, format: date-time }
        isLate: { type: boolean }
        review: { $ref: '#/components/schemas/Review' }
    ReviewInput:
      type: object
      required: [version, grade, comment]
      properties:
        version: { type: integer, description: The version that the reviewer has read. }
        grade: { type: string, description: 1 to 20 code points after trimming. }
        comment: { type: string, description: At most 20000 code points after trimming. }
    HomeworkStudent:
      type: object
      required: [student]
      properties:
        student: { $ref: '#/components/schemas/Person' }
        submission: { $ref: '#/components/schemas/SubmissionSummary' }
    HomeworkStudentList:
      type: object
      required: [students]
      properties:
        students: { type: array, items: { $ref: '#/components/schemas/HomeworkStudent' } }
    HomeworkChangedEvent:
      description: Sent to those whose view of the homework or of one of its submissions changed.
      type: object
      required: [homeworkId]
      properties:
        homeworkId: { $ref: '#/components/schemas/UUID' }
    ServerEvents:
      properties:
        'homework:changed': { $ref: '#/components/schemas/HomeworkChangedEvent' }
