components:
  schemas:
    ErrorCode:
      enum:
        - board_full
        - stroke_not_owned
    BoardTool: { type: string, enum: [pen, shape, text] }
    BoardShape: { type: string, enum: [line, arrow, rectangle, ellipse] }
    BoardColor: { type: string, enum: [black, blue, red, green, purple, orange] }
    BoardSize:
      description: The line width or font size, from the smallest to the largest.
      type: integer
      minimum: 1
      maximum: 3
    BoardPoints:
      description: >-
        Coordinates from 0 to 1 on a 3:4 board, as x0, y0, x1, y1 and so on. A pen stroke has 1 to
        500 points, a shape has its 2 end points and a text has its top left corner.
      type: array
      minItems: 2
      maxItems: 1000
      items: { type: number, format: double }
    BoardStroke:
      type: object
      required: [id, revision, authorId, tool, color, size, path]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        revision: { type: integer, description: The board revision that added the stroke. }
        authorId: { $ref: '#/components/schemas/UUID' }
        tool: { $ref: '#/components/schemas/BoardTool' }
        shape: { $ref: '#/components/schemas/BoardShape' }
        color: { $ref: '#/components/schemas/BoardColor' }
        size: { $ref: '#/components/schemas/BoardSize' }
        path:
          type: string
          description: The points in the Encoded Polyline format with a precision of 4 decimals.
        text: { type: string }
    BoardChanges:
      description: >-
        One page of the changes after a revision. Each stroke, erase and clear increments the
        board's revision by 1.
      type: object
      required: [revision, latestRevision, clearedRevision, strokes, erasedRevisions]
      properties:
        revision: { type: integer, description: The revision that this page leads to. }
        latestRevision: { type: integer, description: More pages follow while it exceeds revision. }
        clearedRevision: { type: integer, description: Every stroke below it is deleted. }
        strokes: { type: array, items: { $ref: '#/components/schemas/BoardStroke' } }
        erasedRevisions:
          description: The revision property of each earlier stroke that was erased.
          type: array
          items: { type: integer }
    BoardState:
      description: The board of the viewer's space, with the first page of changes after revision 0.
      type: object
      required: [changes]
      properties:
        openedAt: { type: string, format: date-time, description: Set while shown to everyone. }
        changes: { $ref: '#/components/schemas/BoardChanges' }
    BoardStrokeCommand:
      description: A repeated id is acknowledged and changes nothing.
      type: object
      required: [roomId, spaceId, id, tool, color, size, points]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        spaceId: { $ref: '#/components/schemas/UUID' }
        id: { $ref: '#/components/schemas/UUID' }
        tool: { $ref: '#/components/schemas/BoardTool' }
        shape: { $ref: '#/components/schemas/BoardShape' }
        color: { $ref: '#/components/schemas/BoardColor' }
        size: { $ref: '#/components/schemas/BoardSize' }
        points: { $ref: '#/components/schemas/BoardPoints' }
        text: { type: string, description: 1 to 200 code points after trimming. }
    BoardDraftCommand:
      description: Part of a pen stroke or shape that is still being drawn. It is never stored.
      type: object
      required: [roomId, spaceId, id, tool, color, size, points, startIndex]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        spaceId: { $ref: '#/components/schemas/UUID' }
        id: { $ref: '#/components/schemas/UUID' }
        tool: { $ref: '#/components/schemas/BoardTool' }
        shape: { $ref: '#/components/schemas/BoardShape' }
        color: { $ref: '#/components/schemas/BoardColor' }
        size: { $ref: '#/components/schemas/BoardSize' }
        points: { $ref: '#/components/schemas/BoardPoints' }
        startIndex:
          description: The index of the first point. The points replace those from that index on.
          type: integer
          minimum: 0
          maximum: 5000
    BoardEraseCommand:
      description: Erases or undoes strokes. Unknown and already deleted strokes are skipped.
      type: object
      required: [roomId, spaceId, strokeIds]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        spaceId: { $ref: '#/components/schemas/UUID' }
        strokeIds:
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/UUID' }
    BoardClearCommand:
      type: object
      required: [roomId, spaceId]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        spaceId: { $ref: '#/components/schemas/UUID' }
    BoardOpenCommand:
      description: Shows or hides the board for the space. In the main room only the host may.
      type: object
      required: [roomId, spaceId, isOpen]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        spaceId: { $ref: '#/components/schemas/UUID' }
        isOpen: { type: boolean }
    BoardSyncCommand:
      type: object
      required: [roomId, spaceId, afterRevision]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        spaceId: { $ref: '#/components/schemas/UUID' }
        afterRevision: { type: integer, minimum: 0, maximum: 2147483647 }
        maxBytes:
          description: The approximate size limit of the page's strokes as JSON. The default is the minimum.
          type: integer
          minimum: 32768
          maximum: 262144
    BoardStrokeEvent:
      type: object
      required: [spaceId, stroke]
      properties:
        spaceId: { $ref: '#/components/schemas/UUID' }
        stroke: { $ref: '#/components/schemas/BoardStroke' }
    BoardDraftEvent:
      type: object
      required: [spaceId, id, authorId, tool, color, size, path, startIndex]
      properties:
        spaceId: { $ref: '#/components/schemas/UUID' }
        id: { $ref: '#/components/schemas/UUID' }
        authorId: { $ref: '#/components/schemas/UUID' }
        tool: { $ref: '#/components/schemas/BoardTool' }
        shape: { $ref: '#/components/schemas/BoardShape' }
        color: { $ref: '#/components/schemas/BoardColor' }
        size: { $ref: '#/components/schemas/BoardSize' }
        path: { type: string, description: Encoded like the path of a BoardStroke. }
        startIndex: { type: integer }
    BoardEraseEvent:
      type: object
      required: [spaceId, revision, erasedRevisions]
      properties:
        spaceId: { $ref: '#/components/schemas/UUID' }
        revision: { type: integer }
        erasedRevisions: { type: array, items: { type: integer } }
    BoardClearEvent:
      type: object
      required: [spaceId, revision]
      properties:
        spaceId: { $ref: '#/components/schemas/UUID' }
        revision: { type: integer }
    BoardOpenEvent:
      type: object
      required: [spaceId]
      properties:
        spaceId: { $ref: '#/components/schemas/UUID' }
        openedAt: { type: string, format: date-time, description: Absent when the board is hidden. }
    RoomSnapshot:
      properties:
        board: { $ref: '#/components/schemas/BoardState' }
    ClientEvents:
      properties:
        'board:stroke': { $ref: '#/components/schemas/BoardStrokeCommand' }
        'board:draft': { $ref: '#/components/schemas/BoardDraftCommand' }
        'board:erase': { $ref: '#/components/schemas/BoardEraseCommand' }
        'board:clear': { $ref: '#/components/schemas/BoardClearCommand' }
        'board:open': { $ref: '#/components/schemas/BoardOpenCommand' }
        'board:sync': { $ref: '#/components/schemas/BoardSyncCommand' }
    EventReplies:
      properties:
        'board:sync': { $ref: '#/components/schemas/BoardChanges' }
    ServerEvents:
      properties:
        'board:stroke': { $ref: '#/components/schemas/BoardStrokeEvent' }
        'board:draft': { $ref: '#/components/schemas/BoardDraftEvent' }
        'board:erase': { $ref: '#/components/schemas/BoardEraseEvent' }
        'board:clear': { $ref: '#/components/schemas/BoardClearEvent' }
        'board:open': { $ref: '#/components/schemas/BoardOpenEvent' }
