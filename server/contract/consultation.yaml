paths:
  /consultations:
    get:
      operationId: listConsultations
      summary: Lists the caller's consultations that start in [from, to). Teachers and mentors only.
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date-time } }
        - { name: to, in: query, required: true, schema: { type: string, format: date-time } }
      responses:
        '200':
          description: Consultations by start time.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ConsultationList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createConsultation
      summary: Schedules a consultation and emails the invitation. Teachers and mentors only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewConsultation' } } }
      responses:
        '200': { $ref: '#/components/responses/ConsultationResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /consultations/invitation:
    post:
      operationId: describeInvitation
      summary: Describes the consultation behind a link, also before its window opens.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvitationToken' } } }
      responses:
        '200':
          description: The invitation. Nothing is changed.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invitation' } } }
        default: { $ref: '#/components/responses/Failure' }
  /consultations/redeem:
    post:
      operationId: redeemInvitation
      summary: Starts the guest's session and revokes the earlier one.
      description: A link is valid from 30 minutes before startsAt until 2 hours after it.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Redemption' } } }
      responses:
        '200':
          description: A session for this consultation's room only.
          content: { application/json: { schema: { $ref: '#/components/schemas/GuestSession' } } }
        default: { $ref: '#/components/responses/Failure' }
  /consultations/{id}:
    get:
      operationId: getConsultation
      security: [{ user: [] }, { guest: [] }]
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200': { $ref: '#/components/responses/ConsultationResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /consultations/{id}/link:
    get:
      operationId: getConsultationLink
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200':
          description: The guest's current link.
          content: { application/json: { schema: { $ref: '#/components/schemas/InvitationLink' } } }
        default: { $ref: '#/components/responses/Failure' }
  /consultations/{id}/resend:
    post:
      operationId: resendInvitation
      summary: Emails a new link, and revokes the old link and the session made from it.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200': { $ref: '#/components/responses/ConsultationResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /consultations/{id}/open:
    post:
      operationId: openConsultation
      summary: Makes the consultation live, while its link is valid.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200': { $ref: '#/components/responses/ConsultationResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /consultations/{id}/end:
    post:
      operationId: endConsultation
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200': { $ref: '#/components/responses/ConsultationResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /consultations/{id}/cancel:
    post:
      operationId: cancelConsultation
      summary: Cancels a scheduled consultation and tells the guest by email.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200': { $ref: '#/components/responses/ConsultationResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /invitation/{token}:
    get:
      operationId: showInvitationPage
      tags: [raw]
      summary: The page behind an emailed link, with "Open in app" and the store links.
      security: []
      parameters: [{ name: token, in: path, required: true, schema: { type: string } }]
      responses:
        '200':
          description: The host and the time.
          content: { text/html: { schema: { type: string } } }
        '410':
          description: The link is no longer valid.
          content: { text/html: { schema: { type: string } } }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      tags: [raw]
      summary: Lets iOS open invitation links in the app.
      security: []
      responses:
        '200':
          description: Apple's association file.
          content: { application/json: { schema: { type: object } } }
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssetLinks
      tags: [raw]
      summary: Lets Android open invitation links in the app.
      security: []
      responses:
        '200':
          description: Digital Asset Links statements.
          content: { application/json: { schema: { type: array, items: { type: object } } } }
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
