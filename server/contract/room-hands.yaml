components:
  schemas:
    Hand:
      type: object
      required: [participantId, raisedAt]
      properties:
        participantId: { $ref: '#/components/schemas/UUID' }
        raisedAt: { type: string, format: date-time }
    HandCommand:
      description: Sets the caller's hand. The host names a participantId to lower that hand.
      type: object
      required: [roomId, isRaised]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        isRaised: { type: boolean }
        participantId: { $ref: '#/components/schemas/UUID' }
    HandsEvent:
      description: Every raised hand of every space, in raise order.
      type: object
      required: [roomId, hands]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        hands: { type: array, items: { $ref: '#/components/schemas/Hand' } }
    Emoji:
      type: string
      enum: ['👍', '❤️', '😂', '👏', '😮']
      x-enum-varnames: [ThumbsUp, Heart, Laugh, Clap, Surprise]
    ReactionCommand:
      type: object
      required: [roomId, emoji]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        emoji: { $ref: '#/components/schemas/Emoji' }
    ReactionEvent:
      type: object
      required: [roomId, senderId, senderName, emoji, at]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        senderId: { $ref: '#/components/schemas/UUID' }
        senderName: { type: string }
        emoji: { $ref: '#/components/schemas/Emoji' }
        at: { type: string, format: date-time }
    RoomSnapshot:
      required: [hands]
      properties:
        hands: { type: array, items: { $ref: '#/components/schemas/Hand' } }
    ClientEvents:
      properties:
        hand: { $ref: '#/components/schemas/HandCommand' }
        'hand:lower-all': { $ref: '#/components/schemas/RoomReference' }
        reaction: { $ref: '#/components/schemas/ReactionCommand' }
    ServerEvents:
      properties:
        hand: { $ref: '#/components/schemas/HandsEvent' }
        reaction: { $ref: '#/components/schemas/ReactionEvent' }
