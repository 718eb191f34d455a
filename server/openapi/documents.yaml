paths:
  /documents:
    parameters:
      - name: siteId
        in: query
        required: true
        schema: { type: string, format: uuid }
    get:
      operationId: listDocuments
      summary: Lists the PDFs attached to a site, newest first.
      tags: [documents]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of documents
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: uploadDocument
      summary: Attaches a PDF to a site, for all its members to read.
      tags: [documents]
      x-max-body-bytes: 25100000
      parameters:
        - name: id
          in: query
          schema: { type: string, format: uuid }
        - name: name
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Name' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/DocumentUpload' }
      responses:
        '200':
          description: The document that an identical request created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        '201':
          description: The new document
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Error' }
  /documents/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteDocument
      summary: Deletes a document.
      tags: [documents]
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }
  /documents/{id}/pdf:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: downloadDocument
      summary: Downloads a document, which never changes.
      tags: [documents]
      responses:
        '200': { $ref: '#/components/responses/PdfFile' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    DocumentUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary, description: A PDF of at most 25 MB. }
    Document:
      type: object
      required: [id, siteId, name, fileName, sizeBytes, uploaderName, canDelete, createdAt]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        name: { type: string }
        fileName: { type: string }
        sizeBytes: { type: integer, format: int64 }
        uploaderName: { type: string }
        canDelete: { type: boolean, description: The caller attached it or manages the site. }
        createdAt: { type: string, format: date-time }
    DocumentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Document' }
        nextCursor: { type: string, nullable: true }
