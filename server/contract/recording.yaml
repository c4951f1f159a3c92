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
    RecordingProgress:
      type: object
      required: [positionSec]
      properties:
        positionSec: { type: integer, minimum: 0, maximum: 1000000 }
    RecordingState:
      description: The host sets it; everyone in the room, in any space, receives it.
      type: object
      required: [roomId, isRecording]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        isRecording: { type: boolean }
    RoomSnapshot:
      properties:
        isRecording: { type: boolean }
    ClientEvents:
      properties:
        'recording:state': { $ref: '#/components/schemas/RecordingState' }
    ServerEvents:
      properties:
        'recording:state': { $ref: '#/components/schemas/RecordingState' }
        'recordings:changed': { $ref: '#/components/schemas/Empty' }
