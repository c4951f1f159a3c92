paths:
  /recordings:
    get:
      operationId: listRecordings
      summary: Lists the recordings that the caller may view, newest first, 20 a page.
      parameters:
        - { name: cursor, in: query, schema: { type: string, maxLength: 100 } }
        - name: lessonId
          in: query
          description: Only the recordings of this lesson.
          schema: { $ref: '#/components/schemas/UUID' }
        - name: shareableInLessonId
          in: query
          description: The ready recordings of this lesson's class instead. Its teacher only.
          schema: { $ref: '#/components/schemas/UUID' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/RecordingList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /recordings/{id}:
    get:
      operationId: getRecording
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200':
          description: The recording, with a playback URL when it is ready.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/RecordingDetail' } } }
        default: { $ref: '#/components/responses/Failure' }
  /recordings/{id}/board:
    get:
      operationId: getRecordingBoard
      summary: Lists the main board's strokes with the period in which each is visible.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200':
          description: Strokes in draw order. Empty until the recording is ready.
          content: { application/json: { schema: { $ref: '#/components/schemas/RecordingBoard' } } }
        default: { $ref: '#/components/responses/Failure' }
  /recordings/{id}/progress:
    put:
      operationId: saveRecordingProgress
      summary: Stores where the caller stopped watching.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/RecordingProgress' } } }
      responses:
        '204': { description: The position is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /playback/{playbackId}/{file}:
    get:
      operationId: getPlaybackFile
      tags: [raw]
      summary: Serves a recording's video or thumbnail to the holder of a signed URL, with ranges.
      security: []
      parameters:
        - name: playbackId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/UUID' }
        - name: file
          in: path
          required: true
          schema: { type: string, enum: [video.mp4, thumbnail.jpg] }
        - { name: expires, in: query, required: true, schema: { type: integer, format: int64 } }
        - { name: signature, in: query, required: true, schema: { type: string } }
      responses:
        '200': { description: The file. }
        '206': { description: The requested range. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [recording_disabled, recording_storage_full]
    RecordingStatus: { type: string, enum: [processing, ready, failed] }
    Recording:
      type: object
      required:
        [id, lessonId, title, className, teacher, status, createdAt, durationSec, positionSec]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        lessonId: { $ref: '#/components/schemas/UUID' }
        title: { type: string }
        className: { type: string }
        teacher: { $ref: '#/components/schemas/Person' }
        status: { $ref: '#/components/schemas/RecordingStatus' }
        createdAt: { type: string, format: date-time, description: When the capture started. }
        durationSec: { type: integer, description: 0 until the recording is ready. }
        positionSec: { type: integer, description: Where the caller stopped watching. }
        thumbnailUrl: { type: string, description: Signed. Present when the recording is ready. }
    RecordingList:
      type: object
      required: [recordings]
      properties:
        recordings: { type: array, items: { $ref: '#/components/schemas/Recording' } }
        nextCursor: { type: string }
    RecordingDetail:
      type: object
      required: [recording]
      properties:
        recording: { $ref: '#/components/schemas/Recording' }
        playbackUrl: { type: string, description: Signed and valid for at least 6 hours. }
        aspectRatio: { type: number, format: double, description: The video's width over height. }
    ReplayedStroke:
      type: object
      required: [stroke, addedAtSec]
      properties:
        stroke: { $ref: '#/components/schemas/BoardStroke' }
        addedAtSec: { type: number, format: double, description: 0 if it was already on the board. }
        deletedAtSec: { type: number, format: double }
    RecordingBoard:
      type: object
      required: [strokes]
      properties:
        strokes: { type: array, items: { $ref: '#/components/schemas/ReplayedStroke' } }
    RecordingProgress:
      type: object
      required: [positionSec]
      properties:
        positionSec: { type: integer, minimum: 0, maximum: 1000000 }
    RecordingCommand:
      type: object
      required: [roomId, isRecording]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        isRecording: { type: boolean }
    RecordingEvent:
      description: Sent to everyone in the room, in any space.
      type: object
      required: [roomId, isRecording]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        isRecording: { type: boolean }
        stopReason: { $ref: '#/components/schemas/ErrorCode' }
    RoomSnapshot:
      properties:
        isRecording: { type: boolean }
    ClientEvents:
      properties:
        'recording:state': { $ref: '#/components/schemas/RecordingCommand' }
    ServerEvents:
      properties:
        'recording:state': { $ref: '#/components/schemas/RecordingEvent' }
        'recordings:changed': { $ref: '#/components/schemas/Empty' }
