openapi: 3.0.3
info:
  title: Fulmara API
  version: 1.0.0
  description: >-
    Sites, lightning protection installations, studies, inspections, reports, alerts and messages.
    `x-max-body-bytes` on an operation replaces the default request limit of 1 MB.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 when the server can reach its database.
      tags: [operation]
      security: []
      responses:
        '200':
          description: Ready.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      description: The session token from sign-up or sign-in.
    ingestKey:
      type: http
      scheme: bearer
      description: The server's INGEST_API_KEY.
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Limit:
      name: limit
      in: query
      description: Page size; 50 when absent.
      schema: { type: integer, minimum: 1, maximum: 500 }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 2000 }
    SiteIdFilter:
      name: siteId
      in: query
      schema: { type: string, format: uuid }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: Marks a repeat of an update that was already applied.
      schema: { type: string, minLength: 1, maxLength: 100 }
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string, description: In the user's language. }
        fields:
          type: object
          description: A message for each invalid field, keyed by its dotted path.
          additionalProperties: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    RecordReference:
      type: object
      description: Payload of the socket events that only name a changed record.
      required: [id]
      properties:
        id: { type: string, format: uuid }
    Language:
      type: string
      enum: [fr, en, es, pt]
    ProtectionLevel:
      type: string
      enum: [I, II, III, IV]
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Email:
      type: string
      format: email-address
      description: Letter case and surrounding spaces are ignored.
      maxLength: 254
    Name:
      type: string
      description: A short text that is not blank.
      pattern: '\S'
      maxLength: 200
