paths:
  /installations:
    get:
      operationId: listInstallations
      summary: Lists the installations of one site, or of every visible site.
      tags: [installations]
      parameters:
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of installations, ordered by id
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstallationPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInstallation
      summary: Records an installation.
      tags: [installations]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InstallationInput' }
      responses:
        '200':
          description: The installation that an identical request created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Installation' }
        '201':
          description: The new installation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Installation' }
        default: { $ref: '#/components/responses/Error' }
  /installations/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getInstallation
      summary: Returns an installation.
      tags: [installations]
      responses:
        '200':
          description: The installation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Installation' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateInstallation
      summary: Replaces the description of an installation.
      tags: [installations]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InstallationInput' }
      responses:
        '200':
          description: The updated installation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Installation' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteInstallation
      summary: Deletes an installation with its inspections and defects.
      description: >-
        Once it has a final inspection, only a user who can delete the site may do this, and only
        while the site has a single party; otherwise 409 `installation_history_shared`. While it has a
        draft that the caller cannot see, 409 `installation_has_draft`.
      tags: [installations]
      responses:
        '204':
          description: The installation is deleted
        default: { $ref: '#/components/responses/Error' }
  /installations/{id}/history:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getInstallationHistory
      summary: Returns the earth resistance and counter readings of an installation.
      tags: [installations]
      responses:
        '200':
          description: The readings, oldest first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstallationHistory' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    InstallationStandard:
      type: string
      enum: [iec_62305, nf_c_17_102, other]
    InstallationType:
      type: string
      enum: [single_rod, franklin_rod, mesh, shielded_room, ese_rod, surge_protector]
    InspectionIntervalMonths:
      type: integer
      description: 12 when absent. 24 needs level III or IV.
      enum: [6, 12, 24]
    InstallationComponent:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { type: string, pattern: '\S', maxLength: 200 }
        quantity: { type: integer, minimum: 1, maximum: 9999 }
    EarthTestPoint:
      type: object
      additionalProperties: false
      required: [id, name]
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client. It links the readings of a test point that is renamed.
        name: { type: string, pattern: '\S', maxLength: 60 }
    InstallationInput:
      type: object
      additionalProperties: false
      required: [siteId, standard, type]
      properties:
        id: { type: string, format: uuid, description: Read by a create only. }
        version: { type: integer, minimum: 1, description: Required by an update. }
        siteId: { type: string, format: uuid, description: An update cannot change it. }
        name: { type: string, maxLength: 120 }
        standard: { $ref: '#/components/schemas/InstallationStandard' }
        equivalentStandard: { type: string, maxLength: 80, example: UNE 21186 }
        standardEdition: { type: string, maxLength: 40, example: '2011' }
        type: { $ref: '#/components/schemas/InstallationType' }
        maker: { type: string, maxLength: 120 }
        model: { type: string, maxLength: 120 }
        level: { $ref: '#/components/schemas/ProtectionLevel' }
        deltaTUs: { type: number, format: double, minimum: 1, maximum: 200 }
        mastHeightM: { type: number, format: double, minimum: 0.1, maximum: 300 }
        installedOn: { type: string, format: date }
        lastInspectionOn:
          type: string
          format: date
          description: An inspection made outside Fulmara. A later final inspection takes its place.
        inspectionIntervalMonths: { $ref: '#/components/schemas/InspectionIntervalMonths' }
        hasCounter:
          type: boolean
          description: True when absent. False removes `counter` from the checklist.
        hasSurgeProtector:
          type: boolean
          description: True when absent. False removes `spd` from the checklist.
        hasRadioactiveHead: { type: boolean }
        counterReading:
          type: integer
          minimum: 0
          maximum: 999999
          description: When absent, the current reading stays.
        counterReadAt:
          type: string
          format: date-time
          description: When `counterReading` was read; now when absent. The latest reading is the current one.
        components:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/InstallationComponent' }
        earthTestPoints:
          type: array
          maxItems: 60
          items: { $ref: '#/components/schemas/EarthTestPoint' }
        photos: { $ref: '#/components/schemas/PhotoReferences' }
        note: { type: string, maxLength: 2000 }
    Installation:
      type: object
      required:
        - id
        - version
        - siteId
        - standard
        - type
        - inspectionIntervalMonths
        - hasCounter
        - hasSurgeProtector
        - hasRadioactiveHead
        - components
        - earthTestPoints
        - photos
        - lastEarthReadings
        - periodicDueOn
        - nextInspectionOn
        - assignees
        - createdAt
      properties:
        id: { type: string, format: uuid }
        version:
          type: integer
          description: Advanced by an update only, never by an inspection or a strike.
        siteId: { type: string, format: uuid }
        name: { type: string }
        standard: { $ref: '#/components/schemas/InstallationStandard' }
        equivalentStandard: { type: string }
        standardEdition: { type: string }
        type: { $ref: '#/components/schemas/InstallationType' }
        maker: { type: string }
        model: { type: string }
        level: { $ref: '#/components/schemas/ProtectionLevel' }
        deltaTUs: { type: number, format: double }
        mastHeightM: { type: number, format: double }
        installedOn: { type: string, format: date }
        lastInspectionOn:
          type: string
          format: date
          description: Partial inspections do not count.
        inspectionIntervalMonths: { $ref: '#/components/schemas/InspectionIntervalMonths' }
        hasCounter: { type: boolean }
        hasSurgeProtector: { type: boolean }
        hasRadioactiveHead: { type: boolean }
        counterReading: { type: integer }
        counterReadAt: { type: string, format: date-time }
        components:
          type: array
          items: { $ref: '#/components/schemas/InstallationComponent' }
        earthTestPoints:
          type: array
          items: { $ref: '#/components/schemas/EarthTestPoint' }
        photos: { $ref: '#/components/schemas/PhotoReferences' }
        note: { type: string }
        lastEarthReadings:
          type: array
          description: The latest reading of each test point, whichever inspection took it.
          items: { $ref: '#/components/schemas/EarthReading' }
        periodicDueOn: { type: string, format: date }
        uninspectedStrikeAt: { type: string, format: date-time }
        strikeDueOn: { type: string, format: date }
        nextInspectionOn:
          type: string
          format: date
          description: The earlier of `periodicDueOn` and `strikeDueOn`.
        assignees:
          type: array
          description: The professionals assigned to the site, who make the next inspection.
          items: { $ref: '#/components/schemas/Assignee' }
        createdAt: { type: string, format: date-time }
    InstallationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Installation' }
        nextCursor: { type: string, nullable: true }
    EarthReading:
      type: object
      required: [date, valueOhm]
      properties:
        date: { type: string, format: date }
        testPointId:
          type: string
          format: uuid
          description: Absent, like `name`, for a value measured at no named test point.
        name: { type: string }
        valueOhm: { type: number, format: double }
    CounterReadingSource:
      type: string
      enum: [manual, inspection, sensor]
    CounterReading:
      type: object
      required: [date, readAt, value, source]
      properties:
        date: { type: string, format: date, description: The day of `readAt` at the site. }
        readAt: { type: string, format: date-time }
        value: { type: integer }
        source: { $ref: '#/components/schemas/CounterReadingSource' }
    InstallationHistory:
      type: object
      required: [earthReadings, counterReadings]
      properties:
        earthReadings:
          type: array
          description: From the last 100 inspections that measured the earth resistance.
          items: { $ref: '#/components/schemas/EarthReading' }
        counterReadings:
          type: array
          description: The last 100 readings.
          items: { $ref: '#/components/schemas/CounterReading' }
