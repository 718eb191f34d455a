paths:
  /sites:
    get:
      operationId: listSites
      summary: Lists the sites that the user can read, ordered by id.
      tags: [sites]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SitePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSite
      summary: Creates a site. Without coordinates, the address is geocoded.
      tags: [sites]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteInput' }
      responses:
        '200':
          description: The request repeats an applied one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Error' }
  /sites/{id}:
    get:
      operationId: getSite
      summary: Returns one site.
      tags: [sites]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateSite
      summary: Replaces a site's fields. The body must carry the current version.
      tags: [sites]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteInput' }
      responses:
        '200':
          description: The site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SiteStatus:
      type: string
      enum: [ok, due, defect, alert]
    SiteLabel:
      type: string
      enum:
        - check_after_strike
        - sensor_fault
        - never_inspected
        - no_installation
        - approximate_location
        - not_monitored
    SiteRole:
      type: string
      enum: [admin, customer, professional, viewer]
    SitePermissions:
      type: object
      required: [canEdit, canWork, canManage]
      properties:
        canEdit: { type: boolean, description: Edit the site and its installations. }
        canWork: { type: boolean, description: 'Studies, inspections, fixing defects, reports.' }
        canManage: { type: boolean, description: Invite and remove members; delete the site. }
    LocationPrecision:
      type: string
      enum: [exact, locality]
    LocationFactor:
      type: number
      format: double
      enum: [0.25, 0.5, 1, 2]
      x-enum-varnames: [AmongTaller, AmongSimilar, Isolated, Hilltop]
    MonitoringState:
      type: string
      enum: [live, stale, unavailable]
    SiteInput:
      type: object
      additionalProperties: false
      required: [name, address]
      properties:
        id: { type: string, format: uuid, description: Chosen by the client on create. }
        version: { type: integer, minimum: 1, description: Required on update. }
        name: { $ref: '#/components/schemas/Name' }
        address: { type: string, pattern: '\S', maxLength: 500 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        locationPrecision: { $ref: '#/components/schemas/LocationPrecision' }
        lengthM:
          { type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 10000 }
        widthM: { type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 10000 }
        heightM: { type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 1000 }
        locationFactor: { $ref: '#/components/schemas/LocationFactor' }
        flashDensity:
          { type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 100 }
        alertRadiusKm:
          { type: number, format: double, minimum: 1, maximum: 20, description: 5 on a new site. }
        inspectionRadiusKm:
          type: number
          format: double
          minimum: 0.1
          maximum: 20
          description: At most the alert radius, which it follows when absent.
        customerName: { type: string, maxLength: 200 }
        customerEmail: { $ref: '#/components/schemas/Email' }
        customerPhone: { type: string, maxLength: 50 }
        externalReference: { type: string, maxLength: 100 }
    Site:
      type: object
      required:
        - id
        - version
        - name
        - address
        - timeZone
        - alertRadiusKm
        - status
        - labels
        - role
        - permissions
        - isReadOnly
        - monitoringState
        - installationCount
        - openDefectCount
        - createdAt
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        ownerId: { type: string, format: uuid }
        ownerName: { type: string }
        companyId: { type: string, format: uuid }
        companyName: { type: string }
        name: { type: string }
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        locationPrecision: { $ref: '#/components/schemas/LocationPrecision' }
        timeZone: { type: string }
        lengthM: { type: number, format: double }
        widthM: { type: number, format: double }
        heightM: { type: number, format: double }
        locationFactor: { $ref: '#/components/schemas/LocationFactor' }
        flashDensity: { type: number, format: double }
        alertRadiusKm: { type: number, format: double }
        inspectionRadiusKm:
          { type: number, format: double, description: The alert radius applies when absent. }
        customerName: { type: string }
        customerEmail: { type: string }
        customerPhone: { type: string }
        externalReference: { type: string }
        status: { $ref: '#/components/schemas/SiteStatus' }
        labels:
          type: array
          items: { $ref: '#/components/schemas/SiteLabel' }
        role: { $ref: '#/components/schemas/SiteRole' }
        permissions: { $ref: '#/components/schemas/SitePermissions' }
        isReadOnly: { type: boolean, description: The site is beyond its plan's site limit. }
        monitoringState: { $ref: '#/components/schemas/MonitoringState' }
        monitoringStaleSince: { type: string, format: date-time }
        installationCount: { type: integer }
        openDefectCount: { type: integer }
        lastInspectionOn: { type: string, format: date }
        nextInspectionOn: { type: string, format: date }
        strikeDueOn:
          { type: string, format: date, description: Deadline of the check after a strike. }
        overdueDayCount: { type: integer, description: Present when the inspection is late. }
        createdAt: { type: string, format: date-time }
    SitePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Site' }
        nextCursor: { type: string, nullable: true }
