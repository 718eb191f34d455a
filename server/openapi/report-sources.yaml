paths:
  /report-sources:
    get:
      operationId: listReportSources
      summary: Lists the studies and final inspections of a site, newest first.
      tags: [reports]
      parameters:
        - name: siteId
          in: query
          required: true
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of sources
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportSourcePage' }
        default: { $ref: '#/components/responses/Error' }
  /report-sources/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getReportSource
      summary: Returns a study or final inspection with the photos that a report can take from it.
      tags: [reports]
      responses:
        '200':
          description: The source
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportSourceDetail' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ReportSource:
      type: object
      required: [id, kind, title, date, authorName]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ReportKind' }
        title: { type: string, description: In the caller's language. }
        date: { type: string, format: date }
        authorName: { type: string }
    ReportSourcePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ReportSource' }
        nextCursor: { type: string, nullable: true }
    ReportSourcePhoto:
      type: object
      required: [id, subject, isPreselected, isUploaded]
      properties:
        id: { type: string, format: uuid }
        caption: { type: string }
        subject:
          { type: string, description: 'Its checklist item, defect, repair or installation.' }
        isPreselected: { type: boolean, description: It belongs to the inspection or to a repair. }
        isUploaded: { type: boolean }
    ReportSourceDetail:
      type: object
      required: [source, photos]
      properties:
        source: { $ref: '#/components/schemas/ReportSource' }
        photos:
          type: array
          items: { $ref: '#/components/schemas/ReportSourcePhoto' }
