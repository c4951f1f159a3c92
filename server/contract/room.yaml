paths:
  /rooms/{id}/media-access:
    post:
      operationId: createMediaAccess
      summary: Issues a media token for the caller's current space, after room:join.
      security: [{ user: [] }, { guest: [] }]
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/MediaAccessRequest' } } }
      responses:
        '200':
          description: The media server's address and a token that lasts 2 minutes.
          content: { application/json: { schema: { $ref: '#/components/schemas/MediaAccess' } } }
        default: { $ref: '#/components/responses/Failure' }
  /media/webhook:
    post:
      operationId: receiveMediaWebhook
      tags: [raw]
      summary: Receives the media server's notifications, signed with its API secret.
      security: []
      responses:
        '204': { description: The notification is accepted. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum:
        - room_not_open
        - room_ended
        - room_full
        - not_in_room
        - replaced
        - removed
        - host_only
        - locked
        - space_changed
    RoomReference:
      type: object
      required: [roomId]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
    JoinCommand:
      description: The room:snapshot event precedes the acknowledgement.
      type: object
      required: [roomId, deviceId]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        deviceId: { $ref: '#/components/schemas/UUID' }
        isReconnect:
          type: boolean
          description: An automatic retry. It fails with `replaced` if another device has joined since.
        isListener: { type: boolean }
    MediaAccessRequest:
      type: object
      required: [deviceId]
      properties:
        deviceId: { $ref: '#/components/schemas/UUID' }
    MediaAccess:
      description: The identity on the media server is the participant's ID.
      type: object
      required: [url, token, spaceId]
      properties:
        url: { type: string }
        token: { type: string }
        spaceId: { $ref: '#/components/schemas/UUID' }
    RoomKind: { type: string, enum: [lesson, consultation] }
    ParticipantRole: { type: string, enum: [host, student, guest] }
    Presence: { type: string, enum: [connected, reconnecting, left, removed] }
    Participant:
      type: object
      required: [id, displayName, role, presence, spaceId, isListener, joinedAt]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/ParticipantRole' }
        presence: { $ref: '#/components/schemas/Presence' }
        spaceId: { $ref: '#/components/schemas/UUID' }
        isListener: { type: boolean }
        joinedAt: { type: string, format: date-time }
    ParticipantEvent:
      type: object
      required: [roomId, participant]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        participant: { $ref: '#/components/schemas/Participant' }
    RoomSnapshot:
      description: >-
        One viewer's complete state, sent on a join, a reconnect and a move to another space. A space
        is the main room (spaceId equals roomId) or a breakout group (spaceId is the group's ID).
      type: object
      required:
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
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        kind: { $ref: '#/components/schemas/RoomKind' }
        title: { type: string, description: Empty for a consultation. }
        host: { $ref: '#/components/schemas/Person' }
        selfId: { $ref: '#/components/schemas/UUID' }
        spaceId: { $ref: '#/components/schemas/UUID' }
        openedAt: { type: string, format: date-time }
        autoEndsAt: { type: string, format: date-time }
        recordingEnabled: { type: boolean }
        expectedAttendees: { type: array, items: { $ref: '#/components/schemas/Person' } }
        participants:
          description: Everyone who has joined, in every space and presence, in join order.
          type: array
          items: { $ref: '#/components/schemas/Participant' }
        media: { $ref: '#/components/schemas/MediaAccess' }
    ExitReason: { type: string, enum: [ended, replaced, removed, not_enrolled] }
    ExitEvent:
      description: The server has taken this connection out of the room. The client does not retry.
      type: object
      required: [roomId, reason]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        reason: { $ref: '#/components/schemas/ExitReason' }
    ClientEvents:
      properties:
        'lobby:enter': { $ref: '#/components/schemas/RoomReference' }
        'lobby:leave': { $ref: '#/components/schemas/RoomReference' }
        'room:join': { $ref: '#/components/schemas/JoinCommand' }
        'room:leave': { $ref: '#/components/schemas/RoomReference' }
    EventReplies:
      properties:
        'lobby:enter': { $ref: '#/components/schemas/LessonStatusEvent' }
    ServerEvents:
      properties:
        'room:snapshot': { $ref: '#/components/schemas/RoomSnapshot' }
        'room:exit': { $ref: '#/components/schemas/ExitEvent' }
        'participant:update': { $ref: '#/components/schemas/ParticipantEvent' }
