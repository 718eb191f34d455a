paths:
  /sites/{id}/logbook:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: downloadLogbook
      summary: Renders a site's history over a period, for anyone who can read the site.
      tags: [reports]
      parameters:
        - name: from
          in: query
          required: true
          description: The first day, in the site's time zone.
          schema: { type: string, format: date }
        - name: to
          in: query
          required: true
          description: The last day. A day in the future stands for today.
          schema: { type: string, format: date }
        - name: language
          in: query
          description: Defaults to the caller's language.
          schema: { $ref: '#/components/schemas/Language' }
      responses:
        '200': { $ref: '#/components/responses/PdfFile' }
        default: { $ref: '#/components/responses/Error' }
