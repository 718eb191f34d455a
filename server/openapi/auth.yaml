paths:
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
            schema: { $ref: '#/components/schemas/SignUpInput' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/SignInInput' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      summary: Ends this session and disconnects its sockets.
      tags: [auth]
      responses:
        '204': { description: Signed out. }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateProfile
      summary: Changes the user's name and language.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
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
        id: { $ref: '#/components/schemas/PlanId' }
        maxSites: { type: integer, description: Absent when there is no limit. }
        maxUsers: { type: integer }
        alerts: { type: boolean, description: Alerts also go out by push and e-mail. }
        studies: { type: boolean }
        reports: { type: boolean }
        directoryListing: { type: boolean }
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
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        displayName: { $ref: '#/components/schemas/Name' }
        language: { $ref: '#/components/schemas/Language' }
        accountType: { $ref: '#/components/schemas/AccountType' }
        companyName:
          type: string
          maxLength: 200
          description: A professional's new company; the display name when absent.
        invitationCode: { type: string, maxLength: 100 }
    SignInInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, maxLength: 72 }
    ProfileInput:
      type: object
      additionalProperties: false
      required: [displayName, language]
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
        language: { $ref: '#/components/schemas/Language' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, email, displayName, role, language, planId, plan, isReadOnly, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        companyId: { type: string, format: uuid }
        companyName: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        planId: { $ref: '#/components/schemas/PlanId' }
        plan: { $ref: '#/components/schemas/Plan' }
        remainingSiteCount:
          type: integer
          description: How many more sites the plan allows; absent when there is no limit.
        isReadOnly:
          type: boolean
          description: The user is beyond the company plan's user limit.
        createdAt: { type: string, format: date-time }
