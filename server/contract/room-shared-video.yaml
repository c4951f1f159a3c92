components:
  schemas:
    ErrorCode:
      enum:
        - video_url_invalid
        - video_url_insecure
        - video_url_unsupported
        - video_changed
        - video_during_groups
    SharedVideoKind: { type: string, enum: [file, youtube, recording] }
    SharedVideo:
      description: While playing, the expected position is positionSec + (now - updatedAt).
      type: object
      required: [id, kind, source, title, playing, positionSec, startedAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        kind: { $ref: '#/components/schemas/SharedVideoKind' }
        source:
          type: string
          description: A file's URL, a YouTube video ID or a recording's signed playback URL.
        title: { type: string, description: Empty for YouTube. }
        playing: { type: boolean }
        positionSec: { type: number, format: double }
        startedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    VideoStartCommand:
      description: >-
        Replaces the room's shared video and plays it. Exactly one of url and recordingId is set.
        The client generates videoId. Repeating the current videoId changes nothing.
      type: object
      required: [roomId, videoId]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        videoId: { $ref: '#/components/schemas/UUID' }
        url: { type: string }
        recordingId: { $ref: '#/components/schemas/UUID' }
    VideoStateCommand:
      type: object
      required: [roomId, videoId, playing, positionSec]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        videoId: { $ref: '#/components/schemas/UUID' }
        playing: { type: boolean }
        positionSec: { type: number, format: double, minimum: 0, maximum: 86400 }
    VideoReference:
      type: object
      required: [roomId, videoId]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        videoId: { $ref: '#/components/schemas/UUID' }
    VideoStateEvent:
      description: The video property is absent after a stop.
      type: object
      required: [roomId]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        video: { $ref: '#/components/schemas/SharedVideo' }
    RoomSnapshot:
      properties:
        video: { $ref: '#/components/schemas/SharedVideo' }
    ClientEvents:
      properties:
        'video:start': { $ref: '#/components/schemas/VideoStartCommand' }
        'video:state': { $ref: '#/components/schemas/VideoStateCommand' }
        'video:stop': { $ref: '#/components/schemas/VideoReference' }
    ServerEvents:
      properties:
        'video:state': { $ref: '#/components/schemas/VideoStateEvent' }
