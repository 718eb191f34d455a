paths:
  /defects:
    get:
      operationId: listDefects
      summary: Lists defects.
      tags: [defects]
      parameters:
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/InstallationIdFilter'
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/DefectState' }
        - name: assigneeId
          in: query
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of defects, newest first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DefectPage' }
        default: { $ref: '#/components/responses/Error' }
  /defects/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getDefect
      summary: Returns a defect.
      tags: [defects]
      responses:
        '200':
          description: The defect
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Defect' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateDefect
      summary: Sets the assignee and due date of an open defect.
      tags: [defects]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DefectInput' }
      responses:
        '200':
          description: The updated defect
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Defect' }
        default: { $ref: '#/components/responses/Error' }
  /defects/{id}/fix:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: fixDefect
      summary: Marks a defect as fixed.
      description: >-
        A repeat answers 200. Another fix of a fixed defect answers 409 `defect_fixed`, and a fix
        that predates an inspection in which the item failed again answers 409 `defect_failed_again`.
      tags: [defects]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DefectFixInput' }
      responses:
        '200':
          description: The fixed defect
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Defect' }
        default: { $ref: '#/components/responses/Error' }
  /sites/{id}/assignees:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listAssignees
      summary: Lists the professionals to whom a defect of the site can be assigned.
      tags: [defects]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of professionals, by name
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssigneePage' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    DefectSeverity:
      type: string
      description: A `high` defect is due in 1 month and a `low` one in 3.
      enum: [low, high]
    DefectState:
      type: string
      enum: [open, fixed]
    Assignee:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    AssigneePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Assignee' }
        nextCursor: { type: string, nullable: true }
    DefectInput:
      type: object
      additionalProperties: false
      required: [version, dueOn]
      properties:
        version: { type: integer, minimum: 1 }
        assigneeId: { type: string, format: uuid }
        dueOn: { type: string, format: date }
    DefectFixInput:
      type: object
      additionalProperties: false
      properties:
        note: { type: string, maxLength: 2000 }
        photos: { $ref: '#/components/schemas/PhotoReferences' }
        fixedAt:
          type: string
          format: date-time
          description: Never in the future; now when absent.
    Defect:
      type: object
      required:
        - id
        - version
        - siteId
        - installationId
        - inspectionId
        - text
        - severity
        - state
        - photos
        - openedOn
        - dueOn
        - fixPhotos
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        siteId: { type: string, format: uuid }
        installationId: { type: string, format: uuid }
        inspectionId: { type: string, format: uuid, description: The inspection that opened it. }
        itemKey: { $ref: '#/components/schemas/InspectionItemKey' }
        text:
          type: string
          description: The name of the failed item in the reader's language, if there is one, then `note`.
        note: { type: string, description: The inspector's own words. }
        severity: { $ref: '#/components/schemas/DefectSeverity' }
        state: { $ref: '#/components/schemas/DefectState' }
        photos: { $ref: '#/components/schemas/PhotoReferences' }
        openedOn: { type: string, format: date }
        dueOn: { type: string, format: date }
        assigneeId:
          type: string
          format: uuid
          description: The inspector at first. Absent once the assignee no longer works on the site.
        assigneeName: { type: string }
        fixedOn: { type: string, format: date }
        fixedByName: { type: string }
        fixNote: { type: string }
        fixPhotos: { $ref: '#/components/schemas/PhotoReferences' }
    DefectPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Defect' }
        nextCursor: { type: string, nullable: true }
