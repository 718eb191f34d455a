paths:
  /site-exports:
    get:
      operationId: exportSites
      summary: Downloads the records that the user can read, or the blank import template.
      tags: [transfer]
      parameters:
        - name: content
          in: query
          schema: { $ref: '#/components/schemas/ExportContent' }
      responses:
        '200':
          description: An XLSX workbook in the user's language
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ExportContent:
      type: string
      description: '`all` when absent. `sites` has a row for each installation, and imports back.'
      enum: [all, sites, inspections, defects, template]
