openapi: 3.0.3
info:
  title: Klasno API
  version: 1.0.0
  description: >-
    HTTP operations, and the Socket.IO events served at /socket.io. Every failure has the Error
    shape, in HTTP bodies and in socket acknowledgements. String lengths count code points.
security:
  - user: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether the server reaches its database, and the server's time.
      security: []
      responses:
        '200':
          description: The server is ready.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-in:
    post:
      operationId: signIn
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '200':
          description: A new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token. The old one stays valid until its successor is used.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshToken' } } }
      responses:
        '200':
          description: The renewed session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshToken' } } }
      responses:
        '204': { description: The token family is revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getProfile
      responses:
        '200':
          description: The signed-in user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateProfile
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileUpdate' } } }
      responses:
        '200':
          description: The updated user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    user:
      type: http
      scheme: bearer
      description: The access token of a school account. The socket handshake sends it as auth.token.
    guest:
      type: http
      scheme: bearer
      description: A consultation guest's session, valid for one room.
  parameters:
    ID: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/UUID' } }
  responses:
    Failure:
      description: The request failed and changed nothing.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    UUID: { type: string, format: uuid }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - payload_too_large
        - text_empty
        - text_too_long
        - unauthenticated
        - invalid_credentials
        - session_expired
        - forbidden
        - not_found
        - rate_limited
        - unavailable
        - internal
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English. The app translates the code. }
    Health:
      type: object
      required: [serverTime]
      properties:
        serverTime: { type: string, format: date-time }
    Role: { type: string, enum: [student, teacher, mentor] }
    Locale: { type: string, enum: [uk, ru, en] }
    Person:
      type: object
      required: [id, displayName]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        displayName: { type: string }
    User:
      type: object
      required: [id, email, displayName, role, locale, remindersEnabled]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        locale: { $ref: '#/components/schemas/Locale' }
        mentorId: { $ref: '#/components/schemas/UUID' }
        remindersEnabled: { type: boolean }
        deletionRequestedAt: { type: string, format: date-time }
    ProfileUpdate:
      type: object
      properties:
        locale: { $ref: '#/components/schemas/Locale' }
        remindersEnabled: { type: boolean }
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 320 }
        password: { type: string, maxLength: 1000 }
    RefreshToken:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 1000 }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Empty: { type: object }
    ClientEvents:
      description: >-
        Payloads that a client emits, by event name. The acknowledgement is { data } on success and
        { error } on failure. A rejected handshake carries an Error in the connect_error's data.
      type: object
      properties:
        'time:sync': { $ref: '#/components/schemas/Empty' }
    EventReplies:
      description: The acknowledgement's data, for the client events that return any.
      type: object
      properties:
        'time:sync': { $ref: '#/components/schemas/Health' }
    ServerEvents:
      description: Payloads that the server emits, by event name.
      type: object
      properties: {}
