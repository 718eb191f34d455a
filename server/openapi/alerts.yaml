paths:
  /alerts:
    get:
      operationId: listAlerts
      summary: Lists the user's alerts by descending sequence.
      tags: [alerts]
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/AlertKind' } }
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertPage' }
        default: { $ref: '#/components/responses/Error' }
  /alerts/{id}:
    get:
      operationId: getAlert
      summary: Returns one alert.
      tags: [alerts]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The alert.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alert' }
        default: { $ref: '#/components/responses/Error' }
  /alerts/{id}/read:
    post:
      operationId: markAlertRead
      summary: Marks an alert as read.
      tags: [alerts]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The alert.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alert' }
        default: { $ref: '#/components/responses/Error' }
  /unread-alerts:
    get:
      operationId: getUnreadAlerts
      summary: Counts the user's unread alerts.
      tags: [alerts]
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadAlerts' }
        default: { $ref: '#/components/responses/Error' }
  /unread-alerts/read:
    post:
      operationId: markAlertsRead
      summary: Marks every alert up to a sequence as read, so that a newer one stays unread.
      tags: [alerts]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertsReadInput' }
      responses:
        '204': { description: Marked. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AlertKind:
      type: string
      enum: [strike, storm, sensor_fault, due]
    Alert:
      type: object
      description: Also the payload of the socket events alert:new and alert:changed.
      required:
        - id
        - sequence
        - siteId
        - siteName
        - userId
        - kind
        - eventId
        - occurredAt
        - isSimulated
        - details
        - createdAt
        - emailed
      properties:
        id: { type: string, format: uuid }
        sequence: { type: integer, format: int64, description: Increases in commit order. }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        userId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AlertKind' }
        eventId: { type: string, format: uuid, description: The event in the site's timeline. }
        occurredAt: { type: string, format: date-time }
        isSimulated: { type: boolean }
        details: { $ref: '#/components/schemas/SiteEventDetails' }
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
        emailed: { type: boolean }
    AlertPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Alert' }
        nextCursor: { type: string, nullable: true }
    UnreadAlerts:
      type: object
      description: mostUrgent is the nearest strike of the last 24 hours, or else the newest alert.
      required: [count, lastSequence]
      properties:
        count: { type: integer, description: 'Counting stops at 100.' }
        lastSequence:
          { type: integer, format: int64, description: The count includes no later alert. }
        mostUrgent: { $ref: '#/components/schemas/Alert' }
    AlertsReadInput:
      type: object
      additionalProperties: false
      required: [lastSequence]
      properties:
        lastSequence: { type: integer, format: int64, minimum: 0 }
