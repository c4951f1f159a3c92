components:
  schemas:
    ErrorCode:
      enum: [too_few_students, groups_running]
    BreakoutGroup:
      description: Its members are the participants whose spaceId is this ID.
      type: object
      required: [id, number]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        number: { type: integer }
    GroupPreviewCommand:
      description: Shuffles the students in the room into groups. Nothing is stored.
      type: object
      required: [roomId, size]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        size: { type: integer, minimum: 2, maximum: 3 }
    GroupAssignment:
      description: >-
        Participant IDs by group. Starting it sends everyone a room:snapshot. Empty groups are
        dropped, and a student who joined after the preview goes to the smallest group.
      type: object
      required: [roomId, groups]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        groups:
          type: array
          minItems: 1
          maxItems: 100
          items: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/UUID' } }
    GroupMoveCommand:
      description: Moves a student to another group, or the host to a group or the main room.
      type: object
      required: [roomId, participantId, spaceId]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        participantId: { $ref: '#/components/schemas/UUID' }
        spaceId: { $ref: '#/components/schemas/UUID' }
    RoomSnapshot:
      required: [groups]
      properties:
        groups:
          description: Empty unless groups are running.
          type: array
          items: { $ref: '#/components/schemas/BreakoutGroup' }
    ClientEvents:
      properties:
        'groups:preview': { $ref: '#/components/schemas/GroupPreviewCommand' }
        'groups:assign': { $ref: '#/components/schemas/GroupAssignment' }
        'groups:move': { $ref: '#/components/schemas/GroupMoveCommand' }
        'groups:return': { $ref: '#/components/schemas/RoomReference' }
    EventReplies:
      properties:
        'groups:preview': { $ref: '#/components/schemas/GroupAssignment' }
