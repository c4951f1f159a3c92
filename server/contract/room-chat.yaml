components:
  schemas:
    ChatMessage:
      type: object
      required: [id, threadId, sequence, clientId, senderId, senderName, text, sentAt]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        threadId:
          { type: string, format: uuid, description: The ID of a space or of a mentor thread. }
        sequence: { type: integer, format: int64, description: Increases within a thread. }
        clientId: { $ref: '#/components/schemas/UUID' }
        senderId: { $ref: '#/components/schemas/UUID' }
        senderName: { type: string }
        text: { type: string }
        sentAt: { type: string, format: date-time }
    ChatPage:
      description: At most 50 messages, oldest first.
      type: object
      required: [messages, hasEarlier]
      properties:
        messages: { type: array, items: { $ref: '#/components/schemas/ChatMessage' } }
        hasEarlier: { type: boolean }
    ChatMessageCommand:
      description: A repeated clientId returns the stored message and sends no event.
      type: object
      required: [roomId, spaceId, clientId, text]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        spaceId: { $ref: '#/components/schemas/UUID' }
        clientId: { $ref: '#/components/schemas/UUID' }
        text: { type: string, description: 1 to 1000 code points after trimming. }
    ChatHistoryCommand:
      type: object
      required: [roomId, beforeSequence]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        beforeSequence: { type: integer, format: int64, minimum: 1, maximum: 9007199254740991 }
    ChatMessageReference:
      type: object
      required: [roomId, messageId]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        messageId: { $ref: '#/components/schemas/UUID' }
    RoomSnapshot:
      required: [chat]
      properties:
        chat: { $ref: '#/components/schemas/ChatPage' }
    ClientEvents:
      properties:
        'chat:message': { $ref: '#/components/schemas/ChatMessageCommand' }
        'chat:history': { $ref: '#/components/schemas/ChatHistoryCommand' }
        'chat:delete': { $ref: '#/components/schemas/ChatMessageReference' }
    EventReplies:
      properties:
        'chat:message': { $ref: '#/components/schemas/ChatMessage' }
        'chat:history': { $ref: '#/components/schemas/ChatPage' }
    ServerEvents:
      properties:
        'chat:message': { $ref: '#/components/schemas/ChatMessage' }
        'chat:delete': { $ref: '#/components/schemas/ChatMessageReference' }
