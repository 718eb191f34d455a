paths:
  /reports/{id}/recipients:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listReportRecipients
      summary: Lists a report's recipients, with the site's other members and the company's admins.
      tags: [reports]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of people, by name
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportRecipientPage' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: setReportRecipients
      summary: Replaces the recipients of a published report and notifies the new ones.
      description: Each user who gains or loses the report gets the socket event `report:changed`.
      tags: [reports]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportRecipientsInput' }
      responses:
        '200':
          description: The report
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Error' }
  /verify/{code}:
    get:
      operationId: getVerificationPage
      summary: Serves the public page that a report's QR code opens.
      tags: [reports]
      security: []
      parameters:
        - name: code
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: The issuer, number, date and SHA-256 of the report, and whether it is superseded
          content:
            text/html:
              schema: { type: string }
        '404':
          description: No report has this code
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ReportRecipientIds:
      type: array
      description: Ids of users, who need not be members of the site.
      maxItems: 500
      items: { type: string, format: uuid }
    ReportRecipientsInput:
      type: object
      additionalProperties: false
      required: [sharedWith]
      properties:
        sharedWith: { $ref: '#/components/schemas/ReportRecipientIds' }
    ReportRecipient:
      type: object
      required: [userId, displayName, isSelected]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        siteRole: { $ref: '#/components/schemas/SiteRole' }
        isSelected:
          type: boolean
          description: >-
            A recipient of a published report. For a draft, a preselected person: the site's
            customer, the company's admins and the recipients of the previous revision.
    ReportRecipientPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ReportRecipient' }
        nextCursor: { type: string, nullable: true }
