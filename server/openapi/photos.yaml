paths:
  /photos:
    post:
      operationId: uploadPhoto
      summary: Uploads a photo of a site.
      description: >-
        The server stores an upright JPEG without metadata, and a thumbnail. The upload can
        arrive before or after the record that refers to its `id`.
      tags: [photos]
      x-max-body-bytes: 10600000
      parameters:
        - name: siteId
          in: query
          required: true
          schema: { type: string, format: uuid }
        - name: id
          in: query
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '200':
          description: The photo that an identical request created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        '201':
          description: The new photo
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Error' }
  /photos/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: downloadPhoto
      summary: Downloads a photo or its thumbnail.
      tags: [photos]
      parameters:
        - name: size
          in: query
          schema: { $ref: '#/components/schemas/PhotoSize' }
      responses:
        '200':
          description: The image, which never changes
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PhotoSize:
      type: string
      description: '`full` when absent.'
      enum: [full, thumbnail]
    PhotoUpload:
      type: object
      required: [file]
      properties:
        file:
          type: string
          format: binary
          description: A JPEG or PNG of at most 10 MB and 50 megapixels.
    Photo:
      type: object
      required: [id, siteId, widthPx, heightPx]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        widthPx: { type: integer }
        heightPx: { type: integer }
    PhotoReference:
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: { type: string, format: uuid, description: A photo of the same site. }
        caption: { type: string, maxLength: 200 }
    PhotoReferences:
      type: array
      maxItems: 30
      items: { $ref: '#/components/schemas/PhotoReference' }
