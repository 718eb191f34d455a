paths:
  /reports:
    get:
      operationId: listReports
      summary: Lists the reports that the caller manages or received, newest first.
      tags: [reports]
      parameters:
        - $ref: '#/components/parameters/SiteIdFilter'
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/ReportCategory' }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of reports, without their conclusions and photos
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createReport
      summary: Creates a draft on a study or a final inspection.
      tags: [reports]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '200':
          description: The report that an identical request created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        '201':
          description: The new draft
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getReport
      summary: Returns a report to its author or a recipient.
      tags: [reports]
      responses:
        '200':
          description: The report
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateReport
      summary: Replaces the content of a draft.
      description: A published report answers 409 `report_published`; create a draft with `previousId` instead.
      tags: [reports]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '200':
          description: The draft
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteReport
      summary: Deletes a draft.
      tags: [reports]
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}/publish:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: publishReport
      summary: Numbers a draft, stores its PDF and notifies its recipients.
      description: >-
        Publishing again changes nothing. While one of the report's photos is not uploaded,
        the answer is 409 `report_photos_missing`.
      tags: [reports]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportPublicationInput' }
      responses:
        '200':
          description: The published report
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}/pdf:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: downloadReport
      summary: Downloads the stored PDF of a published report, or a watermarked preview of a draft.
      tags: [reports]
      responses:
        '200': { $ref: '#/components/responses/PdfFile' }
        default: { $ref: '#/components/responses/Error' }
components:
  responses:
    PdfFile:
      description: The PDF
      headers:
        Content-Disposition:
          required: true
          schema: { type: string }
      content:
        application/pdf:
          schema: { type: string, format: binary }
  schemas:
    ReportKind:
      type: string
      description: An inspection, or the kind of a study.
      enum: [inspection, level, ese, conventional, risk]
    ReportState:
      type: string
      enum: [draft, published]
    ReportCategory:
      type: string
      description: The first two select reports that the caller manages.
      enum: [draft, published, received]
    ReportInput:
      type: object
      additionalProperties: false
      required: [siteId, sourceId]
      properties:
        id: { type: string, format: uuid, description: Read by a create only. }
        version: { type: integer, minimum: 1, description: Required by an update. }
        siteId: { type: string, format: uuid, description: An update cannot change it. }
        sourceId:
          { type: string, format: uuid, description: A study or final inspection of the site. }
        previousId:
          type: string
          format: uuid
          description: Read by a create only. The published report, of the same kind, that this one revises.
        language: { $ref: '#/components/schemas/Language' }
        conclusion: { type: string, maxLength: 4000 }
        photos:
          type: array
          maxItems: 300
          description: Photos of the site, which can be uploaded later. When absent, the source's first 300 preselected ones.
          items: { $ref: '#/components/schemas/PhotoReference' }
    ReportPublicationInput:
      type: object
      additionalProperties: false
      required: [sharedWith]
      properties:
        sharedWith: { $ref: '#/components/schemas/ReportRecipientIds' }
        version:
          type: integer
          minimum: 1
          description: The version that was previewed. A draft with another one answers 409.
    Report:
      type: object
      required:
        - id
        - version
        - sourceId
        - kind
        - state
        - title
        - siteName
        - issuerName
        - authorName
        - language
        - revision
        - fileName
        - pdfUrl
        - sharedWith
        - canManage
        - createdAt
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        siteId: { type: string, format: uuid, description: Absent once the site is deleted. }
        sourceId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ReportKind' }
        state: { $ref: '#/components/schemas/ReportState' }
        title: { type: string, description: In the report's language. }
        siteName: { type: string }
        issuerName: { type: string }
        authorId: { type: string, format: uuid }
        authorName: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        conclusion: { type: string }
        photos:
          type: array
          items: { $ref: '#/components/schemas/PhotoReference' }
        number: { type: string, example: 2027-0042 }
        revision: { type: integer }
        previousId: { type: string, format: uuid }
        nextId:
          type: string
          format: uuid
          description: The next revision, when the caller can read it. It is a draft until `supersededAt` is set.
        fileName: { type: string }
        pdfUrl: { type: string, description: Needs the caller's token. }
        sha256: { type: string }
        sizeBytes: { type: integer, format: int64 }
        verificationUrl: { type: string }
        sharedWith:
          type: array
          description: A recipient sees only their own id.
          items: { type: string, format: uuid }
        canManage:
          type: boolean
          description: The caller is the author or, once the author has left the company, one of its admins.
        createdAt: { type: string, format: date-time }
        publishedAt: { type: string, format: date-time }
        publishedOn: { type: string, format: date, description: The date that the PDF carries. }
        supersededAt: { type: string, format: date-time }
    ReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Report' }
        nextCursor: { type: string, nullable: true }
