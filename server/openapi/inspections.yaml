paths:
  /inspection-rules:
    get:
      operationId: getInspectionRules
      summary: Returns the checklist of each installation type and the earth resistance limit.
      description: The app caches the answer, so that it can inspect an installation that was created offline.
      tags: [inspections]
      responses:
        '200':
          description: The rules
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InspectionRules' }
        default: { $ref: '#/components/responses/Error' }
  /inspections:
    get:
      operationId: listInspections
      summary: Lists inspections.
      description: Drafts are listed only for the professionals of their site.
      tags: [inspections]
      parameters:
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/InstallationIdFilter'
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/InspectionState' }
        - name: isCurrent
          in: query
          description: True keeps only the drafts and the last final inspection of each installation.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of inspections, latest date first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InspectionPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInspection
      summary: Records a draft or final inspection.
      tags: [inspections]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InspectionInput' }
      responses:
        '200':
          description: The inspection that an identical request created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Inspection' }
        '201':
          description: The new inspection
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Inspection' }
        default: { $ref: '#/components/responses/Error' }
  /inspections/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getInspection
      summary: Returns an inspection.
      tags: [inspections]
      responses:
        '200':
          description: The inspection
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Inspection' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateInspection
      summary: Replaces a draft, or finishes it with the state `final`.
      description: A final inspection answers 409 `inspection_final`.
      tags: [inspections]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InspectionInput' }
      responses:
        '200':
          description: The updated inspection
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Inspection' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteInspection
      summary: Deletes a draft.
      description: A final inspection answers 409 `inspection_final`.
      tags: [inspections]
      responses:
        '204':
          description: The draft is deleted
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    InstallationIdFilter:
      name: installationId
      in: query
      schema: { type: string, format: uuid }
  schemas:
    InspectionKind:
      type: string
      enum: [initial, visual, complete, post_strike]
    InspectionState:
      type: string
      enum: [draft, final]
    InspectionVerdict:
      type: string
      enum: [pass, fail]
    InspectionItemKey:
      type: string
      enum: [down_conductors, earth_resistance, counter, rod_head, spd]
    ItemVerdict:
      type: string
      enum: [ok, warn, fail, not_checked]
    InspectionChecklist:
      type: object
      required: [installationType, keys]
      properties:
        installationType: { $ref: '#/components/schemas/InstallationType' }
        keys:
          type: array
          items: { $ref: '#/components/schemas/InspectionItemKey' }
    InspectionRules:
      type: object
      required: [checklists, earthLimitOhm, kindsWithEarthMeasurement]
      properties:
        checklists:
          type: array
          items: { $ref: '#/components/schemas/InspectionChecklist' }
        earthLimitOhm: { type: number, format: double }
        kindsWithEarthMeasurement:
          type: array
          items: { $ref: '#/components/schemas/InspectionKind' }
    EarthMeasurement:
      type: object
      additionalProperties: false
      required: [testPointId, name]
      properties:
        testPointId: { type: string, format: uuid }
        name: { type: string, pattern: '\S', maxLength: 60 }
        valueOhm:
          type: number
          format: double
          minimum: 0
          maximum: 999999
          description: Absent when the test point was not measured.
    InspectionItem:
      type: object
      additionalProperties: false
      required: [key]
      properties:
        key: { $ref: '#/components/schemas/InspectionItemKey' }
        verdict: { $ref: '#/components/schemas/ItemVerdict' }
        value:
          type: number
          format: double
          minimum: 0
          maximum: 999999
          description: The reading of `counter`, or ohms for `earth_resistance` (the highest of `measurements`).
        measurements:
          type: array
          maxItems: 60
          description: For `earth_resistance` only.
          items: { $ref: '#/components/schemas/EarthMeasurement' }
        note:
          type: string
          maxLength: 2000
          description: >-
            A final inspection needs it as the reason for `not_checked`, and for any verdict
            but `fail` on an earth resistance above the limit.
        severity: { $ref: '#/components/schemas/DefectSeverity' }
        photos: { $ref: '#/components/schemas/PhotoReferences' }
    InspectionDefect:
      type: object
      description: A defect that belongs to no checklist item.
      additionalProperties: false
      required: [text, severity]
      properties:
        text: { type: string, maxLength: 2000, description: Only a draft may leave it empty. }
        severity: { $ref: '#/components/schemas/DefectSeverity' }
        photos: { $ref: '#/components/schemas/PhotoReferences' }
    InspectionInput:
      type: object
      additionalProperties: false
      required: [installationId, date, kind, state, items]
      properties:
        id: { type: string, format: uuid, description: Read by a create only. }
        version: { type: integer, minimum: 1, description: Required by an update. }
        installationId: { type: string, format: uuid, description: An update cannot change it. }
        date: { type: string, format: date }
        kind: { $ref: '#/components/schemas/InspectionKind' }
        state: { $ref: '#/components/schemas/InspectionState' }
        finishedAt:
          type: string
          format: date-time
          description: >-
            Never in the future. When absent it is now, or the start of `date` if that is a past day. A time
            at which `date` has ended in every time zone is also replaced by the start of `date`.
        items:
          type: array
          maxItems: 5
          description: >-
            Each item of a final inspection needs a verdict, and a checklist item that is left out
            is stored as `not_checked`. A failed item opens a defect of its `severity`, `high` when absent.
          items: { $ref: '#/components/schemas/InspectionItem' }
        defects:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/InspectionDefect' }
        instrument: { type: string, maxLength: 200, description: The earth tester and method. }
        accompaniedBy: { type: string, maxLength: 120 }
        note: { type: string, maxLength: 4000 }
    Inspection:
      type: object
      required:
        - id
        - version
        - siteId
        - installationId
        - date
        - kind
        - state
        - items
        - defects
        - isPartial
        - missingPhotoIds
        - authorName
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        siteId: { type: string, format: uuid }
        installationId: { type: string, format: uuid }
        date: { type: string, format: date }
        kind: { $ref: '#/components/schemas/InspectionKind' }
        state: { $ref: '#/components/schemas/InspectionState' }
        finishedAt: { type: string, format: date-time }
        items:
          type: array
          items: { $ref: '#/components/schemas/InspectionItem' }
        defects:
          type: array
          items: { $ref: '#/components/schemas/InspectionDefect' }
        instrument: { type: string }
        accompaniedBy: { type: string }
        note: { type: string }
        verdict: { $ref: '#/components/schemas/InspectionVerdict' }
        isPartial:
          type: boolean
          description: An item was not checked, so the inspection moved no due date.
        earthOhm:
          type: number
          format: double
          description: The highest earth resistance; absent when none was measured.
        missingPhotoIds:
          type: array
          description: The photos that the inspection refers to and that are not uploaded yet.
          items: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        authorName: { type: string, description: The last user who saved the inspection. }
        updatedAt: { type: string, format: date-time }
    InspectionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Inspection' }
        nextCursor: { type: string, nullable: true }
