paths:
  /conversations/{id}/messages:
    get:
      operationId: listMessages
      summary: List a conversation's messages, newest first
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of messages
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }
  /messages:
    post:
      operationId: sendMessage
      summary: Send a message
      description: The socket event `message:send` takes the same body and applies the same rules.
      tags: [messaging]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageInput' }
      responses:
        '200':
          description: The message, which had been sent before
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        '201':
          description: The message
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Error' }
  /messages/{id}/reports:
    post:
      operationId: reportMessage
      summary: Report a message to the moderators
      description: Its sender cannot write to the caller until a moderator decides.
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageReportInput' }
      responses:
        '204': { description: Reported }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{id}/photos:
    post:
      operationId: uploadMessagePhoto
      summary: Upload a photo for a message that the caller is about to send
      x-max-body-bytes: 10600000
      description: JPEG or PNG, up to 10 MB. A photo that no message uses is deleted after 7 days.
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '201':
          description: The photo
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePhoto' }
        default: { $ref: '#/components/responses/Error' }
  /message-photos/{id}:
    get:
      operationId: getMessagePhoto
      summary: Download a photo of a message
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: size
          in: query
          schema: { $ref: '#/components/schemas/PhotoSize' }
      responses:
        '200':
          description: The photo
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    MessageInput:
      type: object
      additionalProperties: false
      description: A message needs text, a photo or a report.
      required: [conversationId, body]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: A message that is resent with its id is stored once.,
          }
        conversationId: { type: string, format: uuid }
        body: { type: string, maxLength: 4000 }
        photoIds:
          { type: array, maxItems: 6, uniqueItems: true, items: { type: string, format: uuid } }
        reportId:
          type: string
          format: uuid
          description: A published report of the caller's. The conversation's members become its recipients.
        quoteRequest: { $ref: '#/components/schemas/QuoteRequestInput' }
    QuoteRequestInput:
      type: object
      additionalProperties: false
      description: Makes a message to a company a quote request. The message's body describes the work.
      required: [skill]
      properties:
        skill: { $ref: '#/components/schemas/Skill' }
        siteId: { type: string, format: uuid }
    QuoteRequest:
      type: object
      required: [skill]
      properties:
        skill: { $ref: '#/components/schemas/Skill' }
        site: { $ref: '#/components/schemas/QuoteSiteSummary' }
    QuoteSiteSummary:
      type: object
      description: A copy taken when the request was sent. It gives no access to the site.
      required: [name, address, installationCount, openDefectCount]
      properties:
        id: { type: string, format: uuid, description: Only the sender receives it. }
        name: { type: string }
        address: { type: string }
        heightM: { type: number, format: double }
        installationCount: { type: integer }
        openDefectCount: { type: integer }
    MessageState:
      type: string
      description: >-
        `removed` by a moderator, or `hidden` because the viewer had blocked or reported the sender when it
        was sent. Neither has content.
      enum: [visible, removed, hidden]
    Message:
      type: object
      description: Also the payload of the socket events `message:new` and `message:removed`.
      required: [id, conversationId, sequence, senderId, senderName, state, body, photos, sentAt]
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        sequence:
          type: integer
          description: The position in the conversation, from 1. Messages are committed in this order.
        senderId: { type: string, format: uuid }
        senderName: { type: string }
        state: { $ref: '#/components/schemas/MessageState' }
        body: { type: string }
        photos: { type: array, items: { $ref: '#/components/schemas/MessagePhoto' } }
        report: { $ref: '#/components/schemas/AttachedReport' }
        quoteRequest: { $ref: '#/components/schemas/QuoteRequest' }
        sentAt: { type: string, format: date-time }
    MessagePhoto:
      type: object
      required: [id, widthPx, heightPx]
      properties:
        id: { type: string, format: uuid }
        widthPx: { type: integer }
        heightPx: { type: integer }
    AttachedReport:
      type: object
      required: [id, title, number]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        number: { type: string }
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
