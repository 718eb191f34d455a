paths:
  /studies/preview:
    post:
      operationId: previewStudy
      summary: Computes a study without storing it.
      tags: [studies]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StudyPreviewInput' }
      responses:
        '200':
          description: The inputs, the results and their intermediate values.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudyCalculation' }
        default: { $ref: '#/components/responses/Error' }
  /studies:
    get:
      operationId: listStudies
      summary: Lists the studies of the sites that the user works on, newest first.
      tags: [studies]
      parameters:
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of studies.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudyPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStudy
      summary: Computes a study and stores it on a site.
      description: A stored study never changes.
      tags: [studies]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StudyInput' }
      responses:
        '200':
          description: The request repeats an applied create.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Study' }
        '201':
          description: The stored study.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Study' }
        default: { $ref: '#/components/responses/Error' }
  /studies/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getStudy
      summary: Returns one study.
      tags: [studies]
      responses:
        '200':
          description: The study.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Study' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStudy
      summary: Deletes a study.
      description: Its published reports remain.
      tags: [studies]
      responses:
        '204':
          description: The study is deleted.
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    StudyKind:
      type: string
      enum: [level, ese, conventional, risk]
    StudyMethod:
      description: The method of a calculation, with the edition of its standard.
      type: string
      enum: [simplified, nf_c_17_102_2011, iec_62305_3_2010, iec_62305_2_2010]
    StudyPreviewInput:
      type: object
      additionalProperties: false
      required: [kind, inputs]
      properties:
        kind: { $ref: '#/components/schemas/StudyKind' }
        inputs: { description: The inputs of the given kind. }
      oneOf: &definitions
        - $ref: '#/components/schemas/LevelDefinition'
        - $ref: '#/components/schemas/EseDefinition'
        - $ref: '#/components/schemas/ConventionalDefinition'
        - $ref: '#/components/schemas/RiskDefinition'
      discriminator: &definitionDiscriminator
        propertyName: kind
        mapping:
          level: '#/components/schemas/LevelDefinition'
          ese: '#/components/schemas/EseDefinition'
          conventional: '#/components/schemas/ConventionalDefinition'
          risk: '#/components/schemas/RiskDefinition'
    StudyInput:
      type: object
      additionalProperties: false
      required: [siteId, kind, inputs]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        kind: { $ref: '#/components/schemas/StudyKind' }
        inputs: { description: The inputs of the given kind. }
      oneOf: *definitions
      discriminator: *definitionDiscriminator
    StudyCalculation:
      oneOf: &calculations
        - $ref: '#/components/schemas/LevelCalculation'
        - $ref: '#/components/schemas/EseCalculation'
        - $ref: '#/components/schemas/ConventionalCalculation'
        - $ref: '#/components/schemas/RiskCalculation'
      discriminator: &calculationDiscriminator
        propertyName: kind
        mapping:
          level: '#/components/schemas/LevelCalculation'
          ese: '#/components/schemas/EseCalculation'
          conventional: '#/components/schemas/ConventionalCalculation'
          risk: '#/components/schemas/RiskCalculation'
    Study:
      type: object
      required: [id, siteId, authorName, createdAt, hasSiteChanged, canDelete]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        name: { type: string }
        authorId: { type: string, format: uuid }
        authorName: { type: string }
        createdAt: { type: string, format: date-time }
        hasSiteChanged:
          description: The site's dimensions have changed since, to values that the study did not use.
          type: boolean
        canDelete:
          description: The caller wrote the study or manages its site.
          type: boolean
      oneOf: *calculations
      discriminator: *calculationDiscriminator
    StudyPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Study' }
        nextCursor: { type: string, nullable: true }

    StructureSideM:
      { type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 10000 }
    StructureHeightM:
      { type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 300 }
    ThunderstormDays:
      description: Thunderstorm days per year, given in place of flashDensity. Ng is a tenth of it.
      type: number
      format: double
      minimum: 1
      maximum: 365
    FlashDensitySource:
      description: The map, service or document that the value was read from.
      type: string
      pattern: '\S'
      maxLength: 200
    FlashDensityOrigin:
      type: string
      enum: [typed, thunderstorm_days]
