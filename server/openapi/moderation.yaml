paths:
  /admin/listings:
    get:
      operationId: listListings
      summary: List the listings in one review state, in the order of their names
      tags: [moderation]
      parameters:
        - name: state
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ListingState' }
        - name: query
          in: query
          description: Part of the company's name
          schema: { type: string, maxLength: 100 }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of listings
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingPage' }
        default: { $ref: '#/components/responses/Error' }
  /admin/listings/{id}:
    get:
      operationId: getListing
      summary: Get a listing for review
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The listing
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }
  /admin/listings/{id}/review:
    post:
      operationId: reviewListing
      summary: Approve, verify or reject a listing
      description: Each submission has its own id, so a review of one that was replaced gets 404.
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListingReviewInput' }
      responses:
        '204': { description: Reviewed }
        default: { $ref: '#/components/responses/Error' }
  /admin/message-reports:
    get:
      operationId: listMessageReports
      summary: List the open message reports, oldest first
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of reports, without the messages
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageReportPage' }
        default: { $ref: '#/components/responses/Error' }
  /admin/message-reports/{id}:
    get:
      operationId: getMessageReport
      summary: Read a reported message with up to three messages on each side
      description: Only while the report is open. The reading is logged.
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The report and its context
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageReportDetail' }
        default: { $ref: '#/components/responses/Error' }
  /admin/message-reports/{id}/decision:
    post:
      operationId: decideMessageReport
      summary: Dismiss a report, or remove the message and suspend its sender
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageReportDecisionInput' }
      responses:
        '204': { description: Decided }
        default: { $ref: '#/components/responses/Error' }
  /admin/suspensions:
    get:
      operationId: listSuspensions
      summary: List the users whose sending is suspended, newest first
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of suspensions
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuspensionPage' }
        default: { $ref: '#/components/responses/Error' }
  /admin/suspensions/{id}:
    delete:
      operationId: liftSuspension
      summary: Let a suspended user send messages again
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Lifted }
        default: { $ref: '#/components/responses/Error' }
  /admin/moderation-log:
    get:
      operationId: listModerationLog
      summary: List the moderators' actions, newest first
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of actions
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationLogPage' }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    ListingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Listing' } }
        nextCursor: { type: string, nullable: true }
    ListingDecision:
      type: string
      description: >-
        `approve` publishes the listing without the verified mark and `verify` with it. `reject` refuses a
        submission or takes a published listing down.
      enum: [approve, verify, reject]
    ListingReviewInput:
      type: object
      additionalProperties: false
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/ListingDecision' }
        reason:
          { type: string, maxLength: 1000, description: Required to reject. The company sees it. }
    MessageReportReason:
      type: string
      enum: [spam, abuse, fraud, other]
    MessageReportInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/MessageReportReason' }
        comment: { type: string, maxLength: 1000 }
    MessageReport:
      type: object
      required: [id, messageId, reporterName, senderName, reason, comment, createdAt]
      properties:
        id: { type: string, format: uuid }
        messageId: { type: string, format: uuid }
        reporterName: { type: string }
        senderName: { type: string }
        reason: { $ref: '#/components/schemas/MessageReportReason' }
        comment: { type: string }
        createdAt: { type: string, format: date-time }
    MessageReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MessageReport' } }
        nextCursor: { type: string, nullable: true }
    MessageReportDetail:
      type: object
      required: [report, messages]
      properties:
        report: { $ref: '#/components/schemas/MessageReport' }
        messages:
          type: array
          description: Oldest first, as the reporter saw them when reporting
          items: { $ref: '#/components/schemas/Message' }
    MessageReportDecision:
      type: string
      enum: [dismiss, uphold]
    MessageReportDecisionInput:
      type: object
      additionalProperties: false
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/MessageReportDecision' }
        reason: { type: string, maxLength: 1000, description: Required to uphold }
    Suspension:
      type: object
      required: [id, displayName, reason, createdAt]
      properties:
        id: { type: string, format: uuid, description: The user's id }
        displayName: { type: string }
        reason: { type: string }
        createdAt: { type: string, format: date-time }
    SuspensionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Suspension' } }
        nextCursor: { type: string, nullable: true }
    ModerationAction:
      type: string
      enum:
        - listing_approved
        - listing_verified
        - listing_rejected
        - report_read
        - report_dismissed
        - report_upheld
        - suspension_lifted
    ModerationLogEntry:
      type: object
      required: [id, action, moderatorName, subjectName, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/ModerationAction' }
        moderatorName: { type: string }
        subjectName: { type: string, description: The name of the company or of the sender }
        reason: { type: string }
        createdAt: { type: string, format: date-time }
    ModerationLogPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationLogEntry' } }
        nextCursor: { type: string, nullable: true }
