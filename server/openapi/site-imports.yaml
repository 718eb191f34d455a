paths:
  /site-imports/preview:
    post:
      operationId: previewSiteImport
      summary: Reads a spreadsheet of sites and says what importing it would do. Stores nothing.
      tags: [transfer]
      x-max-body-bytes: 10600000
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: The preview
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportPreview' }
        default: { $ref: '#/components/responses/Error' }
  /site-imports:
    post:
      operationId: importSites
      summary: Imports a spreadsheet of sites in one transaction.
      description: >-
        A repeat creates nothing twice. The socket event `import:progress` carries an
        `ImportProgress` while records are written.
      tags: [transfer]
      x-max-body-bytes: 10600000
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: What was written
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportSummary' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ImportUpload:
      type: object
      required: [file]
      properties:
        options: { type: string, description: '`ImportOptions` as JSON.' }
        file:
          type: string
          format: binary
          description: A CSV or XLSX file of at most 10 MB and 20,000 rows.
    ImportField:
      type: string
      enum:
        - ignored
        - siteId
        - externalReference
        - name
        - address
        - postcode
        - town
        - region
        - country
        - lat
        - lng
        - coordinates
        - locationPrecision
        - customerName
        - customerEmail
        - customerPhone
        - lengthM
        - widthM
        - heightM
        - locationFactor
        - flashDensity
        - alertRadiusKm
        - inspectionRadiusKm
        - installationId
        - installationName
        - installationType
        - standard
        - equivalentStandard
        - level
        - maker
        - model
        - deltaTUs
        - mastHeightM
        - installedOn
        - lastInspectionOn
        - inspectionIntervalMonths
        - installationNote
    DateOrder:
      type: string
      enum: [day_first, month_first]
    DecimalSeparator:
      type: string
      enum: [point, comma]
    ImportOptions:
      type: object
      additionalProperties: false
      properties:
        sheetName: { type: string, maxLength: 100 }
        fields:
          type: array
          description: The field of each column, by index. Recognized from the headers when absent.
          maxItems: 256
          items: { $ref: '#/components/schemas/ImportField' }
        dateOrder: { $ref: '#/components/schemas/DateOrder' }
        decimalSeparator: { $ref: '#/components/schemas/DecimalSeparator' }
        installationType: { $ref: '#/components/schemas/InstallationType' }
        skipsInvalidRows:
          type: boolean
          description: Without it, a file that has an invalid row is refused whole.
        previewDigest:
          type: string
          description: The preview's `digest`. The import gets 409 when it would do anything else.
          maxLength: 64
    ImportPreview:
      type: object
      required: [sheetNames, columns, fieldChoices, questions, rows, summary, digest]
      properties:
        sheetName: { type: string }
        sheetNames:
          type: array
          items: { type: string }
        columns:
          type: array
          items: { $ref: '#/components/schemas/ImportColumn' }
        fieldChoices:
          type: array
          description: Each `ImportField` with its name.
          items: { $ref: '#/components/schemas/ImportChoice' }
        questions:
          type: array
          items: { $ref: '#/components/schemas/ImportQuestion' }
        rows:
          type: array
          items: { $ref: '#/components/schemas/ImportRow' }
        summary: { $ref: '#/components/schemas/ImportSummary' }
        planError: { $ref: '#/components/schemas/Error' }
        digest: { type: string }
    ImportColumn:
      type: object
      required: [letter, header, field]
      properties:
        letter: { type: string }
        header: { type: string }
        field: { $ref: '#/components/schemas/ImportField' }
        firstValue: { type: string }
    ImportChoice:
      type: object
      required: [value, label]
      properties:
        value: { type: string }
        label: { type: string }
    ImportQuestionOption:
      type: string
      enum: [dateOrder, decimalSeparator, installationType]
    ImportQuestion:
      type: object
      description: What the file leaves open. It is answered by the `ImportOptions` property `option`.
      required: [option, text, choices]
      properties:
        option: { $ref: '#/components/schemas/ImportQuestionOption' }
        text: { type: string }
        choices:
          type: array
          items: { $ref: '#/components/schemas/ImportChoice' }
        answer: { type: string }
    ImportAction:
      type: string
      description: '`merge` is a further row of the site that row `firstRowNumber` creates.'
      enum: [create, merge, update, unchanged, invalid]
    ImportRow:
      type: object
      required: [rowNumber, action, site, addsInstallation, changes, errors, warnings]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet program shows it. }
        firstRowNumber: { type: integer }
        action: { $ref: '#/components/schemas/ImportAction' }
        site: { $ref: '#/components/schemas/ImportSite' }
        installation: { $ref: '#/components/schemas/ImportInstallation' }
        addsInstallation: { type: boolean }
        changes:
          type: array
          items: { $ref: '#/components/schemas/ImportChange' }
        errors:
          type: array
          items: { $ref: '#/components/schemas/ImportProblem' }
        warnings:
          type: array
          items: { $ref: '#/components/schemas/ImportProblem' }
    ImportSite:
      type: object
      description: The site after the row is applied. For an invalid row, what could be read.
      required: [name, address]
      properties:
        name: { type: string }
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        locationPrecision: { $ref: '#/components/schemas/LocationPrecision' }
        externalReference: { type: string }
        customerName: { type: string }
        customerEmail: { type: string }
        customerPhone: { type: string }
        lengthM: { type: number, format: double }
        widthM: { type: number, format: double }
        heightM: { type: number, format: double }
    ImportInstallation:
      type: object
      required: [type, standard]
      properties:
        name: { type: string }
        type: { $ref: '#/components/schemas/InstallationType' }
        standard: { $ref: '#/components/schemas/InstallationStandard' }
        level: { $ref: '#/components/schemas/ProtectionLevel' }
        installedOn: { type: string, format: date }
        lastInspectionOn: { type: string, format: date }
    ImportChange:
      type: object
      required: [field, label, newValue]
      properties:
        field: { $ref: '#/components/schemas/ImportField' }
        label: { type: string }
        oldValue: { type: string }
        newValue: { type: string }
    ImportProblem:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        field: { $ref: '#/components/schemas/ImportField' }
        column: { type: string, description: The column's letter. }
        header: { type: string, description: "The column's header, or else the field's name." }
    ImportSummary:
      type: object
      required:
        - createdSiteCount
        - updatedSiteCount
        - unchangedSiteCount
        - createdInstallationCount
        - invalidRowCount
        - approximateSiteCount
        - unlocatedSiteCount
        - overdueSiteCount
      properties:
        createdSiteCount: { type: integer }
        updatedSiteCount: { type: integer }
        unchangedSiteCount: { type: integer }
        createdInstallationCount: { type: integer }
        invalidRowCount: { type: integer }
        approximateSiteCount: { type: integer, description: New sites placed at their town. }
        unlocatedSiteCount: { type: integer, description: New sites without coordinates. }
        overdueSiteCount:
          { type: integer, description: Sites to which the import gives a past due date. }
    ImportProgress:
      type: object
      required: [writtenCount, totalCount]
      properties:
        writtenCount: { type: integer }
        totalCount: { type: integer }
