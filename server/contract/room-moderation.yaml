components:
  schemas:
    LockTarget: { type: string, enum: [microphone, chat, board] }
    Locks:
      description: The host's locks. They apply to students in the main room.
      type: object
      required: [microphone, chat, board]
      properties:
        microphone: { type: boolean }
        chat: { type: boolean }
        board: { type: boolean }
    Restrictions:
      description: What this viewer cannot use now (true means restricted), for any reason.
      type: object
      required: [microphone, camera, chat, board]
      properties:
        microphone: { type: boolean }
        camera: { type: boolean }
        chat: { type: boolean }
        board: { type: boolean }
    ModerationState:
      type: object
      required: [roomId, locks, isHostAbsent, restrictions, muteCount]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        locks: { $ref: '#/components/schemas/Locks' }
        isHostAbsent: { type: boolean, description: The host has been away for 2 minutes. }
        restrictions: { $ref: '#/components/schemas/Restrictions' }
        muteCount:
          type: integer
          description: How often the host has muted this viewer. The client mutes when it increases.
    LockCommand:
      type: object
      required: [roomId, target, isLocked]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        target: { $ref: '#/components/schemas/LockTarget' }
        isLocked: { type: boolean }
    ParticipantReference:
      type: object
      required: [roomId, participantId]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        participantId: { $ref: '#/components/schemas/UUID' }
    RoomSnapshot:
      required: [moderation]
      properties:
        moderation: { $ref: '#/components/schemas/ModerationState' }
    ClientEvents:
      properties:
        'moderation:mute': { $ref: '#/components/schemas/ParticipantReference' }
        'moderation:mute-all': { $ref: '#/components/schemas/RoomReference' }
        'moderation:lock': { $ref: '#/components/schemas/LockCommand' }
        'moderation:remove': { $ref: '#/components/schemas/ParticipantReference' }
        'moderation:readmit': { $ref: '#/components/schemas/ParticipantReference' }
    ServerEvents:
      properties:
        'moderation:state': { $ref: '#/components/schemas/ModerationState' }
        'moderation:readmit': { $ref: '#/components/schemas/RoomReference' }
