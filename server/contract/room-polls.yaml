components:
  schemas:
    ErrorCode:
      enum:
        - poll_already_open
        - poll_closed
        - poll_duplicate_option
        - already_voted
    PollStatus: { type: string, enum: [open, closed] }
    Poll:
      description: A poll as one viewer may see it.
      type: object
      required: [id, question, options, status]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        question: { type: string }
        options: { type: array, items: { type: string } }
        status: { $ref: '#/components/schemas/PollStatus' }
        ownOptionIndex: { type: integer, description: The viewer's vote. }
        voteCounts:
          description: Votes per option. A student gets them after voting or after the close.
          type: array
          items: { type: integer }
    PollOpenCommand:
      description: The client generates pollId. A repeated pollId is acknowledged and changes nothing.
      type: object
      required: [roomId, pollId, question, options]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        pollId: { $ref: '#/components/schemas/UUID' }
        question: { type: string, description: 1 to 200 code points after trimming. }
        options:
          type: array
          minItems: 2
          maxItems: 6
          items: { type: string, description: 1 to 100 code points after trimming. }
    PollVoteCommand:
      description: Repeating a vote is acknowledged. A different second vote fails with already_voted.
      type: object
      required: [roomId, pollId, optionIndex]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        pollId: { $ref: '#/components/schemas/UUID' }
        optionIndex: { type: integer, minimum: 0, maximum: 5 }
    PollReference:
      type: object
      required: [roomId, pollId]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        pollId: { $ref: '#/components/schemas/UUID' }
    PollEvent:
      type: object
      required: [roomId, poll]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        poll: { $ref: '#/components/schemas/Poll' }
    PollResultsEvent:
      type: object
      required: [roomId, pollId, voteCounts]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        pollId: { $ref: '#/components/schemas/UUID' }
        voteCounts: { type: array, items: { type: integer } }
    RoomSnapshot:
      properties:
        poll: { $ref: '#/components/schemas/Poll' }
    ClientEvents:
      properties:
        'poll:open': { $ref: '#/components/schemas/PollOpenCommand' }
        'poll:vote': { $ref: '#/components/schemas/PollVoteCommand' }
        'poll:close': { $ref: '#/components/schemas/PollReference' }
    EventReplies:
      properties:
        'poll:vote': { $ref: '#/components/schemas/Poll' }
    ServerEvents:
      properties:
        'poll:open': { $ref: '#/components/schemas/PollEvent' }
        'poll:vote': { $ref: '#/components/schemas/PollResultsEvent' }
        'poll:close': { $ref: '#/components/schemas/PollResultsEvent' }
