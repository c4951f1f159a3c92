paths:
  /mentor-threads:
    get:
      operationId: listMentorThreads
      summary: Lists a student's thread with the current mentor, or a mentor's thread with each student.
      responses:
        '200':
          description: Threads by latest message, then by name.
          content:
            application/json: { schema: { $ref: '#/components/schemas/MentorThreadList' } }
        default: { $ref: '#/components/responses/Failure' }
  /mentor-threads/{id}/messages:
    get:
      operationId: listMentorMessages
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - name: beforeSequence
          in: query
          schema: { type: integer, format: int64, minimum: 1, maximum: 9007199254740991 }
      responses:
        '200':
          description: The latest messages, or those before beforeSequence.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChatPage' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: sendMentorMessage
      summary: Stores a message. A repeated clientId returns the stored message and sends no event.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MentorMessageInput' } }
      responses:
        '200':
          description: The stored message.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChatMessage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /mentor-threads/{id}/read:
    put:
      operationId: markMentorThreadRead
      summary: Advances the caller's read position. It never moves back or past the last message.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MentorReadInput' } } }
      responses:
        '204': { description: The position is stored. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [mentor_changed]
    MentorThread:
      type: object
      required: [id, peer, unreadCount, readSequence, peerReadSequence]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        peer: { $ref: '#/components/schemas/Person' }
        lastMessage: { $ref: '#/components/schemas/ChatMessage' }
        unreadCount: { type: integer }
        readSequence: { type: integer, format: int64 }
        peerReadSequence: { type: integer, format: int64 }
    MentorThreadList:
      type: object
      required: [threads]
      properties:
        threads: { type: array, items: { $ref: '#/components/schemas/MentorThread' } }
    MentorMessageInput:
      type: object
      required: [clientId, text]
      properties:
        clientId: { $ref: '#/components/schemas/UUID' }
        text: { type: string, description: 1 to 1000 code points after trimming. }
    MentorReadInput:
      type: object
      required: [sequence]
      properties:
        sequence: { type: integer, format: int64, minimum: 1, maximum: 9007199254740991 }
    MentorReadEvent:
      type: object
      required: [threadId, readerId, sequence]
      properties:
        threadId: { $ref: '#/components/schemas/UUID' }
        readerId: { $ref: '#/components/schemas/UUID' }
        sequence: { type: integer, format: int64 }
    ServerEvents:
      properties:
        'mentor:message': { $ref: '#/components/schemas/ChatMessage' }
        'mentor:read': { $ref: '#/components/schemas/MentorReadEvent' }
