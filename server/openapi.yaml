# Code generated from openapi/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Fulmara API
  version: 1.0.0
  description: >-
    Sites, lightning protection installations, studies, inspections, reports, alerts and messages. `x-max-body-bytes` on an operation replaces the default request limit of 1 MB.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 when the server can reach its database.
      tags: [operation]
      security: []
      responses:
        '200':
          description: Ready.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Error'}
  /auth/signup:
    post:
      operationId: signUp
      summary: Creates an account and signs it in.
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignUpInput'}
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/login:
    post:
      operationId: signIn
      summary: Starts a session.
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignInInput'}
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: signOut
      summary: Ends this session and disconnects its sockets.
      tags: [auth]
      responses:
        '204': {description: Signed out.}
        default: {$ref: '#/components/responses/Error'}
  /me:
    get:
      operationId: getProfile
      summary: Returns the signed-in user.
      tags: [account]
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateProfile
      summary: Changes the user's name and language.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileInput'}
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
  /geocode:
    get:
      operationId: geocodeAddress
      summary: Finds an address's town. Several results mean that the name is ambiguous.
      tags: [sites]
      parameters:
        - name: address
          in: query
          required: true
          schema: {type: string, minLength: 1, maxLength: 500}
      responses:
        '200':
          description: Up to ten towns, the most likely first; none when the town is unknown.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LocalityList'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/SitePage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createSite
      summary: Creates a site. Without coordinates, the address is geocoded.
      tags: [sites]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SiteInput'}
      responses:
        '200':
          description: The request repeats an applied one.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Site'}
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Site'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Site'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/SiteInput'}
      responses:
        '200':
          description: The site.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Site'}
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      description: The session token from sign-up or sign-in.
    ingestKey:
      type: http
      scheme: bearer
      description: The server's INGEST_API_KEY.
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: {type: string, format: uuid}
    Limit:
      name: limit
      in: query
      description: Page size; 50 when absent.
      schema: {type: integer, minimum: 1, maximum: 500}
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: {type: string, maxLength: 2000}
    SiteIdFilter:
      name: siteId
      in: query
      schema: {type: string, format: uuid}
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: Marks a repeat of an update that was already applied.
      schema: {type: string, minLength: 1, maxLength: 100}
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: {type: string}
        message: {type: string, description: In the user's language.}
        fields:
          type: object
          description: A message for each invalid field, keyed by its dotted path.
          additionalProperties: {type: string}
    Health:
      type: object
      required: [status]
      properties:
        status: {type: string}
    RecordReference:
      type: object
      description: Payload of the socket events that only name a changed record.
      required: [id]
      properties:
        id: {type: string, format: uuid}
    Language:
      type: string
      enum: [fr, en, es, pt]
    ProtectionLevel:
      type: string
      enum: [I, II, III, IV]
    Latitude: {type: number, format: double, minimum: -90, maximum: 90}
    Longitude: {type: number, format: double, minimum: -180, maximum: 180}
    Email:
      type: string
      format: email-address
      description: Letter case and surrounding spaces are ignored.
      maxLength: 254
    Name:
      type: string
      description: A short text that is not blank.
      pattern: '\S'
      maxLength: 200
    Role:
      type: string
      enum: [customer, technician, company_admin, platform_admin]
    AccountType:
      type: string
      enum: [customer, professional]
    PlanId:
      type: string
      enum: [free, customer, pro_solo, pro_team, enterprise]
    Plan:
      type: object
      required: [id, maxUsers, alerts, studies, reports, directoryListing]
      properties:
        id: {$ref: '#/components/schemas/PlanId'}
        maxSites: {type: integer, description: Absent when there is no limit.}
        maxUsers: {type: integer}
        alerts: {type: boolean, description: Alerts also go out by push and e-mail.}
        studies: {type: boolean}
        reports: {type: boolean}
        directoryListing: {type: boolean}
    NewPassword:
      type: string
      description: At most 72 bytes in UTF-8.
      minLength: 8
      maxLength: 72
    SignUpInput:
      type: object
      additionalProperties: false
      required: [email, password, displayName, language, accountType]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        password: {$ref: '#/components/schemas/NewPassword'}
        displayName: {$ref: '#/components/schemas/Name'}
        language: {$ref: '#/components/schemas/Language'}
        accountType: {$ref: '#/components/schemas/AccountType'}
        companyName:
          type: string
          maxLength: 200
          description: A professional's new company; the display name when absent.
        invitationCode: {type: string, maxLength: 100}
    SignInInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        password: {type: string, minLength: 1, maxLength: 72}
    ProfileInput:
      type: object
      additionalProperties: false
      required: [displayName, language]
      properties:
        displayName: {$ref: '#/components/schemas/Name'}
        language: {$ref: '#/components/schemas/Language'}
    Session:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
    User:
      type: object
      required: [id, email, displayName, role, language, planId, plan, isReadOnly, createdAt]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        displayName: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        companyId: {type: string, format: uuid}
        companyName: {type: string}
        language: {$ref: '#/components/schemas/Language'}
        planId: {$ref: '#/components/schemas/PlanId'}
        plan: {$ref: '#/components/schemas/Plan'}
        remainingSiteCount:
          type: integer
          description: How many more sites the plan allows; absent when there is no limit.
        isReadOnly:
          type: boolean
          description: The user is beyond the company plan's user limit.
        createdAt: {type: string, format: date-time}
    Locality:
      type: object
      required: [name, country, countryName, lat, lng]
      properties:
        name: {type: string}
        country: {type: string, description: ISO 3166-1 alpha-2.}
        countryName: {type: string, description: In the user's language.}
        nearbyCity: {type: string, description: A larger town that tells namesakes apart.}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    LocalityList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Locality'}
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
        canEdit: {type: boolean, description: Edit the site and its installations.}
        canWork: {type: boolean, description: 'Studies, inspections, fixing defects, reports.'}
        canManage: {type: boolean, description: Invite and remove members; delete the site.}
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
        id: {type: string, format: uuid, description: Chosen by the client on create.}
        version: {type: integer, minimum: 1, description: Required on update.}
        name: {$ref: '#/components/schemas/Name'}
        address: {type: string, pattern: '\S', maxLength: 500}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        locationPrecision: {$ref: '#/components/schemas/LocationPrecision'}
        lengthM: {type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 10000}
        widthM: {type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 10000}
        heightM: {type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 1000}
        locationFactor: {$ref: '#/components/schemas/LocationFactor'}
        flashDensity: {type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 100}
        alertRadiusKm: {type: number, format: double, minimum: 1, maximum: 20, description: 5 on a new site.}
        inspectionRadiusKm:
          type: number
          format: double
          minimum: 0.1
          maximum: 20
          description: At most the alert radius, which it follows when absent.
        customerName: {type: string, maxLength: 200}
        customerEmail: {$ref: '#/components/schemas/Email'}
        customerPhone: {type: string, maxLength: 50}
        externalReference: {type: string, maxLength: 100}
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
        id: {type: string, format: uuid}
        version: {type: integer}
        ownerId: {type: string, format: uuid}
        ownerName: {type: string}
        companyId: {type: string, format: uuid}
        companyName: {type: string}
        name: {type: string}
        address: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        locationPrecision: {$ref: '#/components/schemas/LocationPrecision'}
        timeZone: {type: string}
        lengthM: {type: number, format: double}
        widthM: {type: number, format: double}
        heightM: {type: number, format: double}
        locationFactor: {$ref: '#/components/schemas/LocationFactor'}
        flashDensity: {type: number, format: double}
        alertRadiusKm: {type: number, format: double}
        inspectionRadiusKm: {type: number, format: double, description: The alert radius applies when absent.}
        customerName: {type: string}
        customerEmail: {type: string}
        customerPhone: {type: string}
        externalReference: {type: string}
        status: {$ref: '#/components/schemas/SiteStatus'}
        labels:
          type: array
          items: {$ref: '#/components/schemas/SiteLabel'}
        role: {$ref: '#/components/schemas/SiteRole'}
        permissions: {$ref: '#/components/schemas/SitePermissions'}
        isReadOnly: {type: boolean, description: The site is beyond its plan's site limit.}
        monitoringState: {$ref: '#/components/schemas/MonitoringState'}
        monitoringStaleSince: {type: string, format: date-time}
        installationCount: {type: integer}
        openDefectCount: {type: integer}
        lastInspectionOn: {type: string, format: date}
        nextInspectionOn: {type: string, format: date}
        strikeDueOn: {type: string, format: date, description: Deadline of the check after a strike.}
        overdueDayCount: {type: integer, description: Present when the inspection is late.}
        createdAt: {type: string, format: date-time}
    SitePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Site'}
        nextCursor: {type: string, nullable: true}
