components:
  responses:
    ConsultationResponse:
      description: The consultation.
      content: { application/json: { schema: { $ref: '#/components/schemas/Consultation' } } }
  schemas:
    ErrorCode:
      enum:
        [link_invalid, link_not_yet_valid, invalid_email, invalid_guest_name, consultation_in_past]
    Consultation:
      type: object
      required:
        - id
        - roomId
        - host
        - guestEmail
        - startsAt
        - endsAt
        - opensAt
        - expiresAt
        - status
        - waitingCount
        - participantCount
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        roomId: { $ref: '#/components/schemas/UUID' }
        host: { $ref: '#/components/schemas/Person' }
        guestEmail: { type: string }
        guestName: { type: string, description: Set once the link is redeemed. }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        opensAt: { type: string, format: date-time, description: When the link becomes valid. }
        expiresAt: { type: string, format: date-time, description: When the link expires. }
        status: { $ref: '#/components/schemas/LessonStatus' }
        waitingCount: { type: integer }
        participantCount: { type: integer }
    ConsultationList:
      type: object
      required: [consultations]
      properties:
        consultations: { type: array, items: { $ref: '#/components/schemas/Consultation' } }
    NewConsultation:
      type: object
      required: [id, guestEmail, startsAt, durationMinutes, locale]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        guestEmail: { type: string, maxLength: 320 }
        startsAt: { type: string, format: date-time }
        durationMinutes: { type: integer, minimum: 5, maximum: 120 }
        locale: { $ref: '#/components/schemas/Locale' }
    InvitationLink:
      type: object
      required: [url]
      properties:
        url: { type: string }
    InvitationToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    Invitation:
      type: object
      required: [hostName, startsAt, endsAt, opensAt, expiresAt, locale]
      properties:
        hostName: { type: string }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        opensAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        locale: { $ref: '#/components/schemas/Locale' }
    Redemption:
      type: object
      required: [token, name]
      properties:
        token: { type: string }
        name: { type: string, description: 2 to 60 code points after trimming. }
    GuestSession:
      type: object
      required: [accessToken, guestId, displayName, consultationId]
      properties:
        accessToken: { type: string }
        guestId: { $ref: '#/components/schemas/UUID' }
        displayName: { type: string }
        consultationId: { $ref: '#/components/schemas/UUID' }
    GuestReplacedEvent:
      description: Tells the host that the link was redeemed again, which ended the earlier session.
      type: object
      required: [roomId, guestName]
      properties:
        roomId: { $ref: '#/components/schemas/UUID' }
        guestName: { type: string }
    ServerEvents:
      properties:
        'consultation:guest-replaced': { $ref: '#/components/schemas/GuestReplacedEvent' }
