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
  /auth/password-resets:
    post:
      operationId: requestPasswordReset
      summary: E-mails a reset code. The answer is the same for an unknown address.
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetRequestInput'}
      responses:
        '204': {description: Accepted.}
        default: {$ref: '#/components/responses/Error'}
  /auth/password-resets/confirm:
    post:
      operationId: resetPassword
      summary: Sets a new password with a reset code, ends every session and starts a new one.
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetInput'}
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /me:
    delete:
      operationId: deleteAccount
      summary: Ends the account's sessions and access at once. A job then removes its data.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordConfirmation'}
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Error'}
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
  /me/password:
    put:
      operationId: changePassword
      summary: Changes the password and ends every other session.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordChangeInput'}
      responses:
        '204': {description: Changed.}
        default: {$ref: '#/components/responses/Error'}
  /me/email-changes:
    post:
      operationId: requestEmailChange
      summary: E-mails a code to the address that the account is to take.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EmailChangeRequestInput'}
      responses:
        '204': {description: Accepted.}
        default: {$ref: '#/components/responses/Error'}
  /me/email-changes/confirm:
    post:
      operationId: changeEmail
      summary: Gives the account the address that received the code.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EmailChangeInput'}
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
  /me/export:
    get:
      operationId: exportAccountData
      summary: Returns the user's personal data.
      tags: [account]
      responses:
        '200':
          description: >-
            One JSON file for each kind of record, the photos and documents of the user's own sites, the reports received from other companies, and the photos sent in messages.
          content:
            application/zip:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /me/alert-channels:
    get:
      operationId: getAlertChannels
      summary: Returns the user's channels for each alert kind.
      tags: [alerts]
      responses:
        '200':
          description: The channels.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AlertChannelSettings'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateAlertChannels
      summary: Sets the user's channels for one alert kind.
      tags: [alerts]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AlertChannels'}
      responses:
        '200':
          description: The channels.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AlertChannelSettings'}
        default: {$ref: '#/components/responses/Error'}
  /me/test-alert:
    post:
      operationId: sendTestAlert
      summary: Sends a test notification on each channel that the user has on for any kind.
      tags: [alerts]
      responses:
        '200':
          description: Where the test was sent.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TestAlertResult'}
        default: {$ref: '#/components/responses/Error'}
  /me/push-device:
    put:
      operationId: registerPushDevice
      summary: Registers the device of this sign-in for push, until it signs out.
      tags: [alerts]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PushDeviceInput'}
      responses:
        '204': {description: Registered.}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: unregisterPushDevice
      summary: Removes the registration of this sign-in's device.
      tags: [alerts]
      responses:
        '204': {description: Removed.}
        default: {$ref: '#/components/responses/Error'}
  /alert-radius:
    put:
      operationId: updateAlertRadius
      summary: Sets the radii of one site, or of every site that the user can edit.
      tags: [alerts]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AlertRadiusInput'}
      responses:
        '200':
          description: The number of sites that now have these radii.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AlertRadiusResult'}
        default: {$ref: '#/components/responses/Error'}
  /alerts:
    get:
      operationId: listAlerts
      summary: Lists the user's alerts by descending sequence.
      tags: [alerts]
      parameters:
        - {name: kind, in: query, schema: {$ref: '#/components/schemas/AlertKind'}}
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AlertPage'}
        default: {$ref: '#/components/responses/Error'}
  /alerts/{id}:
    get:
      operationId: getAlert
      summary: Returns one alert.
      tags: [alerts]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The alert.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Alert'}
        default: {$ref: '#/components/responses/Error'}
  /alerts/{id}/read:
    post:
      operationId: markAlertRead
      summary: Marks an alert as read.
      tags: [alerts]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The alert.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Alert'}
        default: {$ref: '#/components/responses/Error'}
  /unread-alerts:
    get:
      operationId: getUnreadAlerts
      summary: Counts the user's unread alerts.
      tags: [alerts]
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UnreadAlerts'}
        default: {$ref: '#/components/responses/Error'}
  /unread-alerts/read:
    post:
      operationId: markAlertsRead
      summary: Marks every alert up to a sequence as read, so that a newer one stays unread.
      tags: [alerts]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AlertsReadInput'}
      responses:
        '204': {description: Marked.}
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
  /company/members:
    get:
      operationId: listCompanyMembers
      summary: Lists the members in the order in which they fill the plan's seats.
      tags: [company]
      responses:
        '200':
          description: Every member; a company has at most 100.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CompanyMemberList'}
        default: {$ref: '#/components/responses/Error'}
  /company/members/{id}:
    put:
      operationId: updateCompanyMember
      summary: Changes a member's role.
      tags: [company]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CompanyMemberInput'}
      responses:
        '204': {description: Changed.}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: removeCompanyMember
      summary: Removes a member and ends their sessions. Any member can remove themselves.
      tags: [company]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: successorId
          in: query
          description: The member who takes over their sites and open defects. Admins only.
          schema: {type: string, format: uuid}
      responses:
        '204': {description: Removed.}
        default: {$ref: '#/components/responses/Error'}
  /company/members/{id}/handover:
    post:
      operationId: handOverCompany
      summary: Makes the member an admin, and the user a technician.
      tags: [company]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Handed over.}
        default: {$ref: '#/components/responses/Error'}
  /company/members/{id}/assignments:
    get:
      operationId: listAssignments
      summary: Lists the ids of the company's sites to which a member is assigned.
      tags: [company]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssignmentPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: changeAssignments
      summary: Assigns a member to some of the company's sites and unassigns them from others.
      tags: [company]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AssignmentChangeInput'}
      responses:
        '204': {description: Changed.}
        default: {$ref: '#/components/responses/Error'}
  /company:
    get:
      operationId: getOwnCompany
      summary: Returns the user's company.
      tags: [company]
      responses:
        '200':
          description: The company.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Company'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createCompany
      summary: Creates a company for a professional who has none, and makes them its admin.
      tags: [company]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CompanyInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Company'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateCompany
      summary: Replaces the company's profile. The body must carry the current version.
      tags: [company]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CompanyInput'}
      responses:
        '200':
          description: The company.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Company'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteCompany
      summary: Deletes the company. A site that has a customer stays with that customer.
      tags: [company]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordConfirmation'}
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Error'}
  /company/logo:
    put:
      operationId: uploadCompanyLogo
      summary: Replaces the company's logo.
      tags: [company]
      x-max-body-bytes: 10600000
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/PhotoUpload'}
      responses:
        '200':
          description: The company.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Company'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteCompanyLogo
      summary: Removes the company's logo.
      tags: [company]
      responses:
        '200':
          description: The company.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Company'}
        default: {$ref: '#/components/responses/Error'}
  /companies/{id}:
    get:
      operationId: getCompany
      summary: Returns a company to its members and to those who can read one of its sites.
      tags: [company]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The company.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Company'}
        default: {$ref: '#/components/responses/Error'}
  /companies/{id}/logo:
    get:
      operationId: getCompanyLogo
      summary: Returns a logo to those who can read the company. Any other user gets that of its directory listing.
      tags: [company]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The logo.
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /conversations:
    get:
      operationId: listConversations
      summary: List the caller's conversations that have a message, most recently active first
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of conversations
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ConversationPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: openConversation
      summary: Create a conversation, or get the one that the same parties already have
      tags: [messaging]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ConversationInput'}
      responses:
        '200':
          description: The existing conversation
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        '201':
          description: The new conversation
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/{id}:
    get:
      operationId: getConversation
      summary: Get a conversation
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The conversation
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/{id}/members:
    get:
      operationId: listConversationMembers
      summary: List the people who can read a conversation now
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ConversationMemberPage'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/{id}/read:
    post:
      operationId: markConversationRead
      summary: Mark a conversation's messages as read, up to a sequence number
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReadPositionInput'}
      responses:
        '200':
          description: The conversation
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Error'}
  /blocks:
    get:
      operationId: listBlockedUsers
      summary: List the people whom the caller has blocked
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of people
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BlockedUserPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: blockUser
      summary: Block a member of one of the caller's conversations, in every conversation
      tags: [messaging]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BlockInput'}
      responses:
        '204': {description: Blocked}
        default: {$ref: '#/components/responses/Error'}
  /blocks/{id}:
    delete:
      operationId: unblockUser
      summary: Unblock a user
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Unblocked}
        default: {$ref: '#/components/responses/Error'}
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
          schema: {$ref: '#/components/schemas/DefectState'}
        - name: assigneeId
          in: query
          schema: {type: string, format: uuid}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of defects, newest first
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DefectPage'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Defect'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/DefectInput'}
      responses:
        '200':
          description: The updated defect
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Defect'}
        default: {$ref: '#/components/responses/Error'}
  /defects/{id}/fix:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: fixDefect
      summary: Marks a defect as fixed.
      description: >-
        A repeat answers 200. Another fix of a fixed defect answers 409 `defect_fixed`, and a fix that predates an inspection in which the item failed again answers 409 `defect_failed_again`.
      tags: [defects]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DefectFixInput'}
      responses:
        '200':
          description: The fixed defect
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Defect'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/AssigneePage'}
        default: {$ref: '#/components/responses/Error'}
  /countries:
    get:
      operationId: listCountries
      summary: List every country, named and sorted in one language
      tags: [directory]
      parameters:
        - name: language
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Language'}
      responses:
        '200':
          description: The countries
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CountryList'}
        default: {$ref: '#/components/responses/Error'}
  /directory:
    get:
      operationId: searchDirectory
      summary: Search the listed companies, in the order of their names
      tags: [directory]
      parameters:
        - name: query
          in: query
          description: Part of the company's name. Accents and case are ignored.
          schema: {type: string, maxLength: 100}
        - name: country
          in: query
          schema: {type: string, pattern: '^[A-Za-z]{2}$'}
        - name: region
          in: query
          description: Part of the name of a region that the company serves. Accents and case are ignored.
          schema: {type: string, maxLength: 100}
        - name: skill
          in: query
          schema: {$ref: '#/components/schemas/Skill'}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of companies
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DirectoryEntryPage'}
        default: {$ref: '#/components/responses/Error'}
  /directory/{id}:
    get:
      operationId: getDirectoryEntry
      summary: Get the public profile of a listed company
      tags: [directory]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The profile
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DirectoryEntry'}
        default: {$ref: '#/components/responses/Error'}
  /company/listing:
    get:
      operationId: getCompanyListings
      summary: Get the published and the submitted listing of the caller's company
      tags: [directory]
      responses:
        '200':
          description: The listings
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CompanyListings'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: submitListing
      summary: Submit the company's listing for review
      description: >-
        The submission copies the company's current name, country, contact details and logo, and replaces an earlier submission. A published listing stays public until the submission is approved.
      tags: [directory]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ListingInput'}
      responses:
        '200':
          description: The listings
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CompanyListings'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: withdrawListing
      summary: Take the company out of the directory and cancel its submission
      tags: [directory]
      responses:
        '204': {description: Withdrawn}
        default: {$ref: '#/components/responses/Error'}
  /listings/{id}/logo:
    get:
      operationId: getListingLogo
      summary: Download the logo of a listing
      description: Until the listing is approved, only its company's admins and platform admins can.
      tags: [directory]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The logo
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /documents:
    parameters:
      - name: siteId
        in: query
        required: true
        schema: {type: string, format: uuid}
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
              schema: {$ref: '#/components/schemas/DocumentPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: uploadDocument
      summary: Attaches a PDF to a site, for all its members to read.
      tags: [documents]
      x-max-body-bytes: 25100000
      parameters:
        - name: id
          in: query
          schema: {type: string, format: uuid}
        - name: name
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Name'}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/DocumentUpload'}
      responses:
        '200':
          description: The document that an identical request created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Document'}
        '201':
          description: The new document
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Document'}
        default: {$ref: '#/components/responses/Error'}
  /documents/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteDocument
      summary: Deletes a document.
      tags: [documents]
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Error'}
  /documents/{id}/pdf:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: downloadDocument
      summary: Downloads a document, which never changes.
      tags: [documents]
      responses:
        '200': {$ref: '#/components/responses/PdfFile'}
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
  /ingest/weather-events:
    post:
      operationId: ingestWeatherEvents
      summary: Stores a batch of weather events and alerts the sites near them.
      description: >-
        A batch is applied whole or not at all, and can be sent again safely. An invalid record is reported and the others are stored. An empty list is a heartbeat.
      tags: [ingest]
      security:
        - ingestKey: []
      x-max-body-bytes: 5242880
      x-skip-body-validation: true
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/WeatherEventBatch'}
      responses:
        '200':
          description: What became of the records.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/IngestResult'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/InspectionRules'}
        default: {$ref: '#/components/responses/Error'}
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
          schema: {$ref: '#/components/schemas/InspectionState'}
        - name: isCurrent
          in: query
          description: True keeps only the drafts and the last final inspection of each installation.
          schema: {type: boolean}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of inspections, latest date first
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InspectionPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createInspection
      summary: Records a draft or final inspection.
      tags: [inspections]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InspectionInput'}
      responses:
        '200':
          description: The inspection that an identical request created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Inspection'}
        '201':
          description: The new inspection
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Inspection'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Inspection'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/InspectionInput'}
      responses:
        '200':
          description: The updated inspection
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Inspection'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteInspection
      summary: Deletes a draft.
      description: A final inspection answers 409 `inspection_final`.
      tags: [inspections]
      responses:
        '204':
          description: The draft is deleted
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/InstallationPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createInstallation
      summary: Records an installation.
      tags: [installations]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InstallationInput'}
      responses:
        '200':
          description: The installation that an identical request created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Installation'}
        '201':
          description: The new installation
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Installation'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Installation'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/InstallationInput'}
      responses:
        '200':
          description: The updated installation
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Installation'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteInstallation
      summary: Deletes an installation with its inspections and defects.
      description: >-
        Once it has a final inspection, only a user who can delete the site may do this, and only while the site has a single party; otherwise 409 `installation_history_shared`. While it has a draft that the caller cannot see, 409 `installation_has_draft`.
      tags: [installations]
      responses:
        '204':
          description: The installation is deleted
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/InstallationHistory'}
        default: {$ref: '#/components/responses/Error'}
  /invitations:
    get:
      operationId: listInvitations
      summary: Lists the pending invitations to a site or, without siteId, to the company.
      tags: [invitations]
      parameters:
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page, ordered by e-mail address.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InvitationPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createInvitation
      summary: E-mails a single-use code that only an account with that address can accept.
      tags: [invitations]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InvitationInput'}
      responses:
        '200':
          description: The request repeats an applied one.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Invitation'}
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Invitation'}
        default: {$ref: '#/components/responses/Error'}
  /invitations/preview:
    post:
      operationId: previewInvitation
      summary: Shows what a code invites the user to, without using it.
      tags: [invitations]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InvitationCodeInput'}
      responses:
        '200':
          description: The invitation.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InvitationSummary'}
        default: {$ref: '#/components/responses/Error'}
  /invitations/accept:
    post:
      operationId: acceptInvitation
      summary: Uses a code.
      tags: [invitations]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InvitationCodeInput'}
      responses:
        '200':
          description: The accepted invitation.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InvitationSummary'}
        default: {$ref: '#/components/responses/Error'}
  /invitations/{id}:
    delete:
      operationId: cancelInvitation
      summary: Cancels a pending invitation.
      tags: [invitations]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Cancelled.}
        default: {$ref: '#/components/responses/Error'}
  /invitations/{id}/resend:
    post:
      operationId: resendInvitation
      summary: E-mails a new code, which replaces the previous one.
      tags: [invitations]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The invitation.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Invitation'}
        default: {$ref: '#/components/responses/Error'}
  /sites/{id}/logbook:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: downloadLogbook
      summary: Renders a site's history over a period, for anyone who can read the site.
      tags: [reports]
      parameters:
        - name: from
          in: query
          required: true
          description: The first day, in the site's time zone.
          schema: {type: string, format: date}
        - name: to
          in: query
          required: true
          description: The last day. A day in the future stands for today.
          schema: {type: string, format: date}
        - name: language
          in: query
          description: Defaults to the caller's language.
          schema: {$ref: '#/components/schemas/Language'}
      responses:
        '200': {$ref: '#/components/responses/PdfFile'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/{id}/messages:
    get:
      operationId: listMessages
      summary: List a conversation's messages, newest first
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of messages
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessagePage'}
        default: {$ref: '#/components/responses/Error'}
  /messages:
    post:
      operationId: sendMessage
      summary: Send a message
      description: The socket event `message:send` takes the same body and applies the same rules.
      tags: [messaging]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MessageInput'}
      responses:
        '200':
          description: The message, which had been sent before
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        '201':
          description: The message
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Error'}
  /messages/{id}/reports:
    post:
      operationId: reportMessage
      summary: Report a message to the moderators
      description: Its sender cannot write to the caller until a moderator decides.
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MessageReportInput'}
      responses:
        '204': {description: Reported}
        default: {$ref: '#/components/responses/Error'}
  /conversations/{id}/photos:
    post:
      operationId: uploadMessagePhoto
      summary: Upload a photo for a message that the caller is about to send
      x-max-body-bytes: 10600000
      description: JPEG or PNG, up to 10 MB. A photo that no message uses is deleted after 7 days.
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/PhotoUpload'}
      responses:
        '201':
          description: The photo
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessagePhoto'}
        default: {$ref: '#/components/responses/Error'}
  /message-photos/{id}:
    get:
      operationId: getMessagePhoto
      summary: Download a photo of a message
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: size
          in: query
          schema: {$ref: '#/components/schemas/PhotoSize'}
      responses:
        '200':
          description: The photo
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /admin/listings:
    get:
      operationId: listListings
      summary: List the listings in one review state, in the order of their names
      tags: [moderation]
      parameters:
        - name: state
          in: query
          required: true
          schema: {$ref: '#/components/schemas/ListingState'}
        - name: query
          in: query
          description: Part of the company's name
          schema: {type: string, maxLength: 100}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of listings
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ListingPage'}
        default: {$ref: '#/components/responses/Error'}
  /admin/listings/{id}:
    get:
      operationId: getListing
      summary: Get a listing for review
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The listing
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Listing'}
        default: {$ref: '#/components/responses/Error'}
  /admin/listings/{id}/review:
    post:
      operationId: reviewListing
      summary: Approve, verify or reject a listing
      description: Each submission has its own id, so a review of one that was replaced gets 404.
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ListingReviewInput'}
      responses:
        '204': {description: Reviewed}
        default: {$ref: '#/components/responses/Error'}
  /admin/message-reports:
    get:
      operationId: listMessageReports
      summary: List the open message reports, oldest first
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of reports, without the messages
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessageReportPage'}
        default: {$ref: '#/components/responses/Error'}
  /admin/message-reports/{id}:
    get:
      operationId: getMessageReport
      summary: Read a reported message with up to three messages on each side
      description: Only while the report is open. The reading is logged.
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The report and its context
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessageReportDetail'}
        default: {$ref: '#/components/responses/Error'}
  /admin/message-reports/{id}/decision:
    post:
      operationId: decideMessageReport
      summary: Dismiss a report, or remove the message and suspend its sender
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MessageReportDecisionInput'}
      responses:
        '204': {description: Decided}
        default: {$ref: '#/components/responses/Error'}
  /admin/suspensions:
    get:
      operationId: listSuspensions
      summary: List the users whose sending is suspended, newest first
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of suspensions
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SuspensionPage'}
        default: {$ref: '#/components/responses/Error'}
  /admin/suspensions/{id}:
    delete:
      operationId: liftSuspension
      summary: Let a suspended user send messages again
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Lifted}
        default: {$ref: '#/components/responses/Error'}
  /admin/moderation-log:
    get:
      operationId: listModerationLog
      summary: List the moderators' actions, newest first
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of actions
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ModerationLogPage'}
        default: {$ref: '#/components/responses/Error'}
  /sites/{id}/monitoring:
    get:
      operationId: getSiteMonitoring
      summary: Returns the sources that cover a site, and its forecast.
      tags: [monitoring]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The site's monitoring.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SiteMonitoring'}
        default: {$ref: '#/components/responses/Error'}
  /sources:
    get:
      operationId: getSources
      summary: Returns the lightning and forecast sources, whose credits must be shown beside their data.
      tags: [monitoring]
      responses:
        '200':
          description: Every configured one.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MonitoringSources'}
        default: {$ref: '#/components/responses/Error'}
  /forecast-overlay:
    get:
      operationId: getForecastOverlay
      summary: Returns the hazards forecast within 12 hours around the caller's sites in an area.
      description: West is greater than east when the area crosses the antimeridian.
      tags: [monitoring]
      parameters:
        - name: south
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Latitude'}
        - name: west
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Longitude'}
        - name: north
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Latitude'}
        - name: east
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Longitude'}
      responses:
        '200':
          description: 150 cells at most, the earliest hazards first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ForecastOverlay'}
        default: {$ref: '#/components/responses/Error'}
  /storm-checks:
    get:
      operationId: listStormChecks
      summary: Ranks the sites to check after a strike, counter increases first, then by nearest strike.
      tags: [monitoring]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StormCheckPage'}
        default: {$ref: '#/components/responses/Error'}
  /admin/source-health:
    get:
      operationId: getSourceHealth
      summary: Returns the health of every configured source.
      tags: [monitoring]
      responses:
        '200':
          description: Lightning sources first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SourceHealthReport'}
        default: {$ref: '#/components/responses/Error'}
  /photos:
    post:
      operationId: uploadPhoto
      summary: Uploads a photo of a site.
      description: >-
        The server stores an upright JPEG without metadata, and a thumbnail. The upload can arrive before or after the record that refers to its `id`.
      tags: [photos]
      x-max-body-bytes: 10600000
      parameters:
        - name: siteId
          in: query
          required: true
          schema: {type: string, format: uuid}
        - name: id
          in: query
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/PhotoUpload'}
      responses:
        '200':
          description: The photo that an identical request created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Photo'}
        '201':
          description: The new photo
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Photo'}
        default: {$ref: '#/components/responses/Error'}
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
          schema: {$ref: '#/components/schemas/PhotoSize'}
      responses:
        '200':
          description: The image, which never changes
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /reports/{id}/recipients:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listReportRecipients
      summary: Lists a report's recipients, with the site's other members and the company's admins.
      tags: [reports]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of people, by name
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReportRecipientPage'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: setReportRecipients
      summary: Replaces the recipients of a published report and notifies the new ones.
      description: Each user who gains or loses the report gets the socket event `report:changed`.
      tags: [reports]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportRecipientsInput'}
      responses:
        '200':
          description: The report
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Error'}
  /verify/{code}:
    get:
      operationId: getVerificationPage
      summary: Serves the public page that a report's QR code opens.
      tags: [reports]
      security: []
      parameters:
        - name: code
          in: path
          required: true
          schema: {type: string, maxLength: 100}
      responses:
        '200':
          description: The issuer, number, date and SHA-256 of the report, and whether it is superseded
          content:
            text/html:
              schema: {type: string}
        '404':
          description: No report has this code
          content:
            text/html:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}
  /report-sources:
    get:
      operationId: listReportSources
      summary: Lists the studies and final inspections of a site, newest first.
      tags: [reports]
      parameters:
        - name: siteId
          in: query
          required: true
          schema: {type: string, format: uuid}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of sources
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReportSourcePage'}
        default: {$ref: '#/components/responses/Error'}
  /report-sources/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getReportSource
      summary: Returns a study or final inspection with the photos that a report can take from it.
      tags: [reports]
      responses:
        '200':
          description: The source
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReportSourceDetail'}
        default: {$ref: '#/components/responses/Error'}
  /reports:
    get:
      operationId: listReports
      summary: Lists the reports that the caller manages or received, newest first.
      tags: [reports]
      parameters:
        - $ref: '#/components/parameters/SiteIdFilter'
        - name: category
          in: query
          schema: {$ref: '#/components/schemas/ReportCategory'}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of reports, without their conclusions and photos
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReportPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createReport
      summary: Creates a draft on a study or a final inspection.
      tags: [reports]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportInput'}
      responses:
        '200':
          description: The report that an identical request created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        '201':
          description: The new draft
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Error'}
  /reports/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getReport
      summary: Returns a report to its author or a recipient.
      tags: [reports]
      responses:
        '200':
          description: The report
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateReport
      summary: Replaces the content of a draft.
      description: A published report answers 409 `report_published`; create a draft with `previousId` instead.
      tags: [reports]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportInput'}
      responses:
        '200':
          description: The draft
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteReport
      summary: Deletes a draft.
      tags: [reports]
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Error'}
  /reports/{id}/publish:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: publishReport
      summary: Numbers a draft, stores its PDF and notifies its recipients.
      description: >-
        Publishing again changes nothing. While one of the report's photos is not uploaded, the answer is 409 `report_photos_missing`.
      tags: [reports]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportPublicationInput'}
      responses:
        '200':
          description: The published report
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Error'}
  /reports/{id}/pdf:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: downloadReport
      summary: Downloads the stored PDF of a published report, or a watermarked preview of a draft.
      tags: [reports]
      responses:
        '200': {$ref: '#/components/responses/PdfFile'}
        default: {$ref: '#/components/responses/Error'}
  /installations/{id}/sensors:
    get:
      operationId: listSensors
      summary: Lists the sensors of an installation, which has 10 at most.
      tags: [sensors]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page, oldest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SensorPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: pairSensor
      summary: Pairs a sensor with an installation and returns its key, which cannot be read again.
      tags: [sensors]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SensorInput'}
      responses:
        '200':
          description: A repeat, which replaces the key. Once the sensor has reported, a repeat gets 409.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SensorPairing'}
        '201':
          description: Paired.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SensorPairing'}
        default: {$ref: '#/components/responses/Error'}
  /sensors/{id}:
    get:
      operationId: getSensor
      summary: Returns a sensor with the readings for its charts.
      tags: [sensors]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The sensor.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SensorHistory'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateSensor
      summary: Replaces a sensor's settings. Its key stays valid.
      tags: [sensors]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SensorInput'}
      responses:
        '200':
          description: Updated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Sensor'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: revokeSensor
      summary: Revokes a sensor's key. Its counter values and events stay in the site's history.
      tags: [sensors]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Revoked.}
        default: {$ref: '#/components/responses/Error'}
  /ingest/sensor-readings:
    post:
      operationId: ingestSensorReadings
      summary: Stores the readings of one plain JSON message.
      tags: [ingest]
      security:
        - sensorKey: []
      x-max-body-bytes: 100000
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SensorPayload'}
      responses:
        '200':
          description: Accepted.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SensorIngestResult'}
        default: {$ref: '#/components/responses/Error'}
  /ingest/things-stack-uplinks:
    post:
      operationId: ingestThingsStackUplink
      summary: Stores the readings of a webhook message from The Things Stack.
      description: Messages of another device or type, and simulated ones, store no reading.
      tags: [ingest]
      security:
        - sensorKey: []
      x-max-body-bytes: 100000
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ThingsStackMessage'}
      responses:
        '200':
          description: Accepted.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SensorIngestResult'}
        default: {$ref: '#/components/responses/Error'}
  /sites/{id}:
    delete:
      operationId: deleteSite
      summary: Deletes a site. While it has both a customer and a company, only detaches the caller's side.
      tags: [sharing]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Deleted or detached.}
        default: {$ref: '#/components/responses/Error'}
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
  /sites/{id}/members:
    get:
      operationId: listSiteMembers
      summary: Lists everyone who can read a site, ordered by user id.
      tags: [sharing]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SiteMemberPage'}
        default: {$ref: '#/components/responses/Error'}
  /sites/{id}/members/{userId}:
    delete:
      operationId: removeSiteMember
      summary: Removes a professional or a viewer. Each can also remove themselves.
      tags: [sharing]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: userId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204': {description: Removed.}
        default: {$ref: '#/components/responses/Error'}
  /sites/{id}/company:
    put:
      operationId: appointCompany
      summary: Lets the customer appoint a company that is listed or manages another of their sites.
      tags: [sharing]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AppointmentInput'}
      responses:
        '204': {description: Appointed.}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: endAppointment
      summary: Ends the company's appointment. The site then counts against the customer's plan.
      tags: [sharing]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Ended.}
        default: {$ref: '#/components/responses/Error'}
  /site-exports:
    get:
      operationId: exportSites
      summary: Downloads the records that the user can read, or the blank import template.
      tags: [transfer]
      parameters:
        - name: content
          in: query
          schema: {$ref: '#/components/schemas/ExportContent'}
      responses:
        '200':
          description: An XLSX workbook in the user's language
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/ImportUpload'}
      responses:
        '200':
          description: The preview
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImportPreview'}
        default: {$ref: '#/components/responses/Error'}
  /site-imports:
    post:
      operationId: importSites
      summary: Imports a spreadsheet of sites in one transaction.
      description: >-
        A repeat creates nothing twice. The socket event `import:progress` carries an `ImportProgress` while records are written.
      tags: [transfer]
      x-max-body-bytes: 10600000
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/ImportUpload'}
      responses:
        '200':
          description: What was written
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImportSummary'}
        default: {$ref: '#/components/responses/Error'}
  /sites/{id}/events:
    get:
      operationId: listSiteEvents
      summary: Lists a site's timeline, newest first.
      tags: [events]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SiteEventPage'}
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
  /strike-overlay:
    get:
      operationId: getStrikeOverlay
      summary: Returns the strikes of the last 24 hours in an area, grouped on a grid.
      description: West is greater than east when the area crosses the antimeridian.
      tags: [events]
      parameters:
        - {name: south, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: west, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
        - {name: north, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: east, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
      responses:
        '200':
          description: About 500 clusters at most, oldest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StrikeOverlay'}
        default: {$ref: '#/components/responses/Error'}
  /sites/{id}/recent-strikes:
    get:
      operationId: getRecentStrikes
      summary: Summarizes the strikes of the last 24 hours within a site's alert radius.
      tags: [events]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RecentStrikes'}
        default: {$ref: '#/components/responses/Error'}
  /sites/{id}/strike-days:
    get:
      operationId: listStrikeDays
      summary: Lists a site's permanent strike record by day and source, newest first.
      tags: [events]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StrikeDayPage'}
        default: {$ref: '#/components/responses/Error'}
  /studies/preview:
    post:
      operationId: previewStudy
      summary: Computes a study without storing it.
      tags: [studies]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/StudyPreviewInput'}
      responses:
        '200':
          description: The inputs, the results and their intermediate values.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StudyCalculation'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/StudyPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createStudy
      summary: Computes a study and stores it on a site.
      description: A stored study never changes.
      tags: [studies]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/StudyInput'}
      responses:
        '200':
          description: The request repeats an applied create.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Study'}
        '201':
          description: The stored study.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Study'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Study'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteStudy
      summary: Deletes a study.
      description: Its published reports remain.
      tags: [studies]
      responses:
        '204':
          description: The study is deleted.
        default: {$ref: '#/components/responses/Error'}
  /plans:
    get:
      operationId: listPlanOffers
      summary: Lists the five plans with their prices.
      tags: [subscription]
      responses:
        '200':
          description: From the smallest plan to the largest.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlanOfferList'}
        default: {$ref: '#/components/responses/Error'}
  /subscription:
    get:
      operationId: getSubscription
      summary: Returns the plan of the user or of their company, and its use.
      tags: [subscription]
      responses:
        '200':
          description: The subscription.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Subscription'}
        default: {$ref: '#/components/responses/Error'}
  /subscription/preview:
    get:
      operationId: previewPlanChange
      summary: Shows what a plan would make read-only. Changes nothing.
      tags: [subscription]
      parameters:
        - name: planId
          in: query
          required: true
          schema: {$ref: '#/components/schemas/PlanId'}
      responses:
        '200':
          description: The effects.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlanChangePreview'}
        default: {$ref: '#/components/responses/Error'}
  /subscription/orders:
    post:
      operationId: createOrder
      summary: Orders a plan, and cancels the pending order if there is one.
      tags: [subscription]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OrderInput'}
      responses:
        '200':
          description: The request repeats an applied one.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        '201':
          description: The free plan applies at once; any other waits for a platform admin.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
  /subscription/orders/{id}:
    delete:
      operationId: cancelOrder
      summary: Cancels a pending order.
      tags: [subscription]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Cancelled.}
        default: {$ref: '#/components/responses/Error'}
  /admin/orders:
    get:
      operationId: listOrders
      summary: Lists orders, the newest first.
      tags: [admin]
      parameters:
        - name: state
          in: query
          schema: {$ref: '#/components/schemas/OrderState'}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OrderPage'}
        default: {$ref: '#/components/responses/Error'}
  /admin/orders/{id}/activate:
    post:
      operationId: activateOrder
      summary: Gives a pending order's plan to its holder.
      tags: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
  /admin/orders/{id}/decline:
    post:
      operationId: declineOrder
      summary: Declines a pending order.
      tags: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OrderDeclineInput'}
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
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
    sensorKey:
      type: http
      scheme: bearer
      description: The key that pairing a sensor returns.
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
    InstallationIdFilter:
      name: installationId
      in: query
      schema: {type: string, format: uuid}
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    PdfFile:
      description: The PDF
      headers:
        Content-Disposition:
          required: true
          schema: {type: string}
      content:
        application/pdf:
          schema: {type: string, format: binary}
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
    CurrentPassword: {type: string, minLength: 1, maxLength: 72}
    PasswordConfirmation:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: {$ref: '#/components/schemas/CurrentPassword'}
    PasswordChangeInput:
      type: object
      additionalProperties: false
      required: [password, newPassword]
      properties:
        password: {$ref: '#/components/schemas/CurrentPassword'}
        newPassword: {$ref: '#/components/schemas/NewPassword'}
    PasswordResetRequestInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: {$ref: '#/components/schemas/Email'}
    PasswordResetInput:
      type: object
      additionalProperties: false
      required: [email, code, newPassword]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        code: {$ref: '#/components/schemas/SingleUseCode'}
        newPassword: {$ref: '#/components/schemas/NewPassword'}
    EmailChangeRequestInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        password: {$ref: '#/components/schemas/CurrentPassword'}
    EmailChangeInput:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: {$ref: '#/components/schemas/SingleUseCode'}
    AlertChannels:
      type: object
      additionalProperties: false
      required: [kind, isPushEnabled, isEmailEnabled]
      properties:
        kind: {$ref: '#/components/schemas/AlertKind'}
        isPushEnabled: {type: boolean}
        isEmailEnabled: {type: boolean}
    AlertChannelSettings:
      type: object
      required: [channels, isIncludedInPlan, deviceNames]
      properties:
        channels:
          type: array
          items: {$ref: '#/components/schemas/AlertChannels'}
        isIncludedInPlan:
          type: boolean
          description: The user's plan, or that of one of their sites, includes push and e-mail.
        deviceNames:
          type: array
          items: {type: string}
    TestAlertResult:
      type: object
      required: [deviceCount, isEmailQueued]
      properties:
        deviceCount: {type: integer}
        isEmailQueued: {type: boolean}
    PushDeviceInput:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: {$ref: '#/components/schemas/Name'}
    AlertRadiusInput:
      type: object
      additionalProperties: false
      required: [alertRadiusKm]
      properties:
        siteId: {type: string, format: uuid, description: Every editable site when absent.}
        alertRadiusKm: {type: number, format: double, minimum: 1, maximum: 20}
        inspectionRadiusKm:
          type: number
          format: double
          minimum: 0.1
          maximum: 20
          description: At most the alert radius, which it follows when absent.
    AlertRadiusResult:
      type: object
      required: [siteCount]
      properties:
        siteCount: {type: integer}
    AlertKind:
      type: string
      enum: [strike, storm, sensor_fault, due]
    Alert:
      type: object
      description: Also the payload of the socket events alert:new and alert:changed.
      required:
        - id
        - sequence
        - siteId
        - siteName
        - userId
        - kind
        - eventId
        - occurredAt
        - isSimulated
        - details
        - createdAt
        - emailed
      properties:
        id: {type: string, format: uuid}
        sequence: {type: integer, format: int64, description: Increases in commit order.}
        siteId: {type: string, format: uuid}
        siteName: {type: string}
        userId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/AlertKind'}
        eventId: {type: string, format: uuid, description: The event in the site's timeline.}
        occurredAt: {type: string, format: date-time}
        isSimulated: {type: boolean}
        details: {$ref: '#/components/schemas/SiteEventDetails'}
        createdAt: {type: string, format: date-time}
        readAt: {type: string, format: date-time}
        emailed: {type: boolean}
    AlertPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Alert'}
        nextCursor: {type: string, nullable: true}
    UnreadAlerts:
      type: object
      description: mostUrgent is the nearest strike of the last 24 hours, or else the newest alert.
      required: [count, lastSequence]
      properties:
        count: {type: integer, description: 'Counting stops at 100.'}
        lastSequence: {type: integer, format: int64, description: The count includes no later alert.}
        mostUrgent: {$ref: '#/components/schemas/Alert'}
    AlertsReadInput:
      type: object
      additionalProperties: false
      required: [lastSequence]
      properties:
        lastSequence: {type: integer, format: int64, minimum: 0}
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
    CompanyRole:
      type: string
      enum: [technician, company_admin]
    CompanyMemberInput:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role: {$ref: '#/components/schemas/CompanyRole'}
    CompanyMember:
      type: object
      required: [id, displayName, email, role, isReadOnly, joinedAt]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        email: {type: string}
        role: {$ref: '#/components/schemas/CompanyRole'}
        isReadOnly: {type: boolean, description: The member is beyond the plan's user limit.}
        joinedAt: {type: string, format: date-time}
    CompanyMemberList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/CompanyMember'}
    AssignmentChangeInput:
      type: object
      additionalProperties: false
      required: [addedSiteIds, removedSiteIds]
      properties:
        addedSiteIds:
          type: array
          maxItems: 10000
          items: {type: string, format: uuid}
        removedSiteIds:
          type: array
          maxItems: 10000
          items: {type: string, format: uuid}
    AssignmentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/RecordReference'}
        nextCursor: {type: string, nullable: true}
    CompanyInput:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        version: {type: integer, minimum: 1, description: Required on update.}
        name: {$ref: '#/components/schemas/Name'}
        country: {type: string, pattern: '^[A-Z]{2}$', description: ISO 3166-1 alpha-2.}
        address: {type: string, maxLength: 500}
        phone: {type: string, maxLength: 50}
        email: {$ref: '#/components/schemas/Email'}
        website: {type: string, maxLength: 200, description: The scheme is https when absent.}
        registrationNumber: {type: string, maxLength: 100}
    Company:
      type: object
      required: [id, version, name, listed, verified]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        name: {type: string}
        country: {type: string}
        address: {type: string}
        phone: {type: string}
        email: {type: string}
        website: {type: string}
        registrationNumber: {type: string}
        logoId: {type: string, description: Changes with each upload; absent without a logo.}
        listed: {type: boolean}
        verified: {type: boolean}
    ConversationInput:
      type: object
      additionalProperties: false
      description: |
        - One id in `memberIds`: a direct conversation with someone who shares a site with the caller. For the
          admin of a listed company who shares none, the conversation with that company.
        - `siteId`: the conversation of everyone who has access to the site.
        - `siteId` and `memberIds`: a private conversation among some of them.
        - `companyId`: the conversation with the admins of a company that is listed or manages one of the caller's sites.
      properties:
        id: {type: string, format: uuid}
        memberIds: {type: array, maxItems: 20, items: {type: string, format: uuid}}
        siteId: {type: string, format: uuid}
        companyId: {type: string, format: uuid}
    ConversationKind:
      type: string
      enum: [direct, site, company]
    Conversation:
      type: object
      required: [id, kind, title, memberIds, unreadCount, lastSequence, readSequence, othersReadSequence]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/ConversationKind'}
        title:
          type: string
          description: The name of the site or of the other party. Empty when the other party deleted their account.
        memberIds: {type: array, items: {type: string, format: uuid}}
        siteId: {type: string, format: uuid}
        siteName: {type: string}
        companyId: {type: string, format: uuid}
        logoListingId:
          type: string
          format: uuid
          description: The listing whose logo stands for the other party
        unreadCount: {type: integer}
        lastSequence: {type: integer, description: The sequence number of the latest message}
        readSequence: {type: integer, description: The highest sequence number that the caller has read}
        othersReadSequence: {type: integer, description: The highest sequence number that a recipient has read}
        lastMessage: {$ref: '#/components/schemas/Message'}
    ConversationPage:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Conversation'}}
        nextCursor: {type: string, nullable: true}
        unreadCount:
          type: integer
          description: The unread messages of all the caller's conversations, counted up to 100
    ConversationMember:
      type: object
      required: [id, displayName, isBlocked]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        companyName: {type: string}
        isBlocked: {type: boolean, description: Whether the caller has blocked this member}
    ConversationMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ConversationMember'}}
        nextCursor: {type: string, nullable: true}
    ConversationRoomInput:
      type: object
      additionalProperties: false
      description: The payload of the socket events `conversation:join` and `conversation:leave`.
      required: [conversationId]
      properties:
        conversationId: {type: string, format: uuid}
    ReadPositionInput:
      type: object
      additionalProperties: false
      required: [sequence]
      properties:
        sequence: {type: integer, minimum: 0, maximum: 2147483647}
    BlockInput:
      type: object
      additionalProperties: false
      required: [conversationId, userId]
      properties:
        conversationId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
    BlockedUser:
      type: object
      required: [id, displayName, blockedAt]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        blockedAt: {type: string, format: date-time}
    BlockedUserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/BlockedUser'}}
        nextCursor: {type: string, nullable: true}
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
        id: {type: string, format: uuid}
        displayName: {type: string}
    AssigneePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Assignee'}
        nextCursor: {type: string, nullable: true}
    DefectInput:
      type: object
      additionalProperties: false
      required: [version, dueOn]
      properties:
        version: {type: integer, minimum: 1}
        assigneeId: {type: string, format: uuid}
        dueOn: {type: string, format: date}
    DefectFixInput:
      type: object
      additionalProperties: false
      properties:
        note: {type: string, maxLength: 2000}
        photos: {$ref: '#/components/schemas/PhotoReferences'}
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
        id: {type: string, format: uuid}
        version: {type: integer}
        siteId: {type: string, format: uuid}
        installationId: {type: string, format: uuid}
        inspectionId: {type: string, format: uuid, description: The inspection that opened it.}
        itemKey: {$ref: '#/components/schemas/InspectionItemKey'}
        text:
          type: string
          description: The name of the failed item in the reader's language, if there is one, then `note`.
        note: {type: string, description: The inspector's own words.}
        severity: {$ref: '#/components/schemas/DefectSeverity'}
        state: {$ref: '#/components/schemas/DefectState'}
        photos: {$ref: '#/components/schemas/PhotoReferences'}
        openedOn: {type: string, format: date}
        dueOn: {type: string, format: date}
        assigneeId:
          type: string
          format: uuid
          description: The inspector at first. Absent once the assignee no longer works on the site.
        assigneeName: {type: string}
        fixedOn: {type: string, format: date}
        fixedByName: {type: string}
        fixNote: {type: string}
        fixPhotos: {$ref: '#/components/schemas/PhotoReferences'}
    DefectPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Defect'}
        nextCursor: {type: string, nullable: true}
    Country:
      type: object
      required: [code, name]
      properties:
        code: {type: string, description: ISO 3166-1 alpha-2}
        name: {type: string}
    CountryList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Country'}}
    Skill:
      type: string
      enum:
        - inspection
        - repair
        - risk_assessment
        - design_study
        - conventional_installation
        - ese_installation
        - earthing
        - surge_protection
        - rope_access
    DirectoryEntry:
      type: object
      required:
        - id
        - listingId
        - name
        - country
        - description
        - regions
        - skills
        - certifications
        - address
        - phone
        - email
        - website
        - hasLogo
        - verified
      properties:
        id: {type: string, format: uuid, description: The company's id}
        listingId: {type: string, format: uuid}
        name: {type: string}
        country: {type: string, description: ISO 3166-1 alpha-2}
        description: {type: string}
        regions: {type: array, items: {type: string}}
        skills: {type: array, items: {$ref: '#/components/schemas/Skill'}}
        certifications: {type: array, items: {type: string}}
        address: {type: string}
        phone: {type: string}
        email: {type: string}
        website: {type: string}
        hasLogo: {type: boolean}
        verified: {type: boolean}
    DirectoryEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/DirectoryEntry'}}
        nextCursor: {type: string, nullable: true}
    ListingInput:
      type: object
      additionalProperties: false
      required: [description, regions, skills, certifications]
      properties:
        description: {type: string, pattern: '\S', maxLength: 2000}
        regions:
          type: array
          minItems: 1
          maxItems: 30
          items: {type: string, pattern: '\S', maxLength: 80}
        skills:
          type: array
          minItems: 1
          maxItems: 9
          uniqueItems: true
          items: {$ref: '#/components/schemas/Skill'}
        certifications:
          type: array
          maxItems: 20
          items: {type: string, pattern: '\S', maxLength: 80}
    ListingState:
      type: string
      enum: [pending, approved, rejected]
    Listing:
      type: object
      required: [id, state, entry, registrationNumber, submittedAt]
      properties:
        id: {type: string, format: uuid}
        state: {$ref: '#/components/schemas/ListingState'}
        entry: {$ref: '#/components/schemas/DirectoryEntry'}
        registrationNumber: {type: string, description: For the reviewer. It is not public.}
        submittedAt: {type: string, format: date-time}
        rejectionReason: {type: string}
    CompanyListings:
      type: object
      properties:
        published: {$ref: '#/components/schemas/Listing'}
        submitted: {$ref: '#/components/schemas/Listing'}
    DocumentUpload:
      type: object
      required: [file]
      properties:
        file: {type: string, format: binary, description: A PDF of at most 25 MB.}
    Document:
      type: object
      required: [id, siteId, name, fileName, sizeBytes, uploaderName, canDelete, createdAt]
      properties:
        id: {type: string, format: uuid}
        siteId: {type: string, format: uuid}
        name: {type: string}
        fileName: {type: string}
        sizeBytes: {type: integer, format: int64}
        uploaderName: {type: string}
        canDelete: {type: boolean, description: The caller attached it or manages the site.}
        createdAt: {type: string, format: date-time}
    DocumentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Document'}
        nextCursor: {type: string, nullable: true}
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
    WeatherEventKind:
      type: string
      enum: [strike, storm, wind, hail]
    DischargeType:
      type: string
      enum: [ground, cloud, unknown]
    WeatherEventInput:
      type: object
      required: [externalId, kind, lat, lng, time]
      properties:
        externalId: {type: string, minLength: 1, maxLength: 200, description: Unique within the source.}
        kind: {$ref: '#/components/schemas/WeatherEventKind'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        time: {type: string, format: date-time, description: At most 2 minutes ahead.}
        intensityKA:
          type: number
          format: double
          minimum: -1000
          maximum: 1000
          description: Signed peak current.
        dischargeType: {$ref: '#/components/schemas/DischargeType'}
    WeatherEventBatch:
      type: object
      required: [source, events]
      properties:
        source: {type: string, minLength: 1, maxLength: 100}
        isSimulated: {type: boolean, description: Labels the events and their alerts.}
        events:
          type: array
          maxItems: 10000
          items: {$ref: '#/components/schemas/WeatherEventInput'}
          # The server decodes each record separately, so that a malformed one rejects no other.
          x-go-type: '[]json.RawMessage'
    RejectedWeatherEvent:
      type: object
      required: [index, reason]
      properties:
        index: {type: integer, description: Zero-based position in the batch.}
        externalId: {type: string}
        reason: {type: string, description: In English.}
    IngestResult:
      type: object
      required: [storedCount, duplicateCount, ignoredCount, rejectedEvents]
      properties:
        storedCount: {type: integer}
        duplicateCount: {type: integer}
        ignoredCount: {type: integer, description: Cloud discharges and events over 7 days old.}
        rejectedEvents:
          type: array
          items: {$ref: '#/components/schemas/RejectedWeatherEvent'}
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
        installationType: {$ref: '#/components/schemas/InstallationType'}
        keys:
          type: array
          items: {$ref: '#/components/schemas/InspectionItemKey'}
    InspectionRules:
      type: object
      required: [checklists, earthLimitOhm, kindsWithEarthMeasurement]
      properties:
        checklists:
          type: array
          items: {$ref: '#/components/schemas/InspectionChecklist'}
        earthLimitOhm: {type: number, format: double}
        kindsWithEarthMeasurement:
          type: array
          items: {$ref: '#/components/schemas/InspectionKind'}
    EarthMeasurement:
      type: object
      additionalProperties: false
      required: [testPointId, name]
      properties:
        testPointId: {type: string, format: uuid}
        name: {type: string, pattern: '\S', maxLength: 60}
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
        key: {$ref: '#/components/schemas/InspectionItemKey'}
        verdict: {$ref: '#/components/schemas/ItemVerdict'}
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
          items: {$ref: '#/components/schemas/EarthMeasurement'}
        note:
          type: string
          maxLength: 2000
          description: >-
            A final inspection needs it as the reason for `not_checked`, and for any verdict but `fail` on an earth resistance above the limit.
        severity: {$ref: '#/components/schemas/DefectSeverity'}
        photos: {$ref: '#/components/schemas/PhotoReferences'}
    InspectionDefect:
      type: object
      description: A defect that belongs to no checklist item.
      additionalProperties: false
      required: [text, severity]
      properties:
        text: {type: string, maxLength: 2000, description: Only a draft may leave it empty.}
        severity: {$ref: '#/components/schemas/DefectSeverity'}
        photos: {$ref: '#/components/schemas/PhotoReferences'}
    InspectionInput:
      type: object
      additionalProperties: false
      required: [installationId, date, kind, state, items]
      properties:
        id: {type: string, format: uuid, description: Read by a create only.}
        version: {type: integer, minimum: 1, description: Required by an update.}
        installationId: {type: string, format: uuid, description: An update cannot change it.}
        date: {type: string, format: date}
        kind: {$ref: '#/components/schemas/InspectionKind'}
        state: {$ref: '#/components/schemas/InspectionState'}
        finishedAt:
          type: string
          format: date-time
          description: >-
            Never in the future. When absent it is now, or the start of `date` if that is a past day. A time at which `date` has ended in every time zone is also replaced by the start of `date`.
        items:
          type: array
          maxItems: 5
          description: >-
            Each item of a final inspection needs a verdict, and a checklist item that is left out is stored as `not_checked`. A failed item opens a defect of its `severity`, `high` when absent.
          items: {$ref: '#/components/schemas/InspectionItem'}
        defects:
          type: array
          maxItems: 50
          items: {$ref: '#/components/schemas/InspectionDefect'}
        instrument: {type: string, maxLength: 200, description: The earth tester and method.}
        accompaniedBy: {type: string, maxLength: 120}
        note: {type: string, maxLength: 4000}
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
        id: {type: string, format: uuid}
        version: {type: integer}
        siteId: {type: string, format: uuid}
        installationId: {type: string, format: uuid}
        date: {type: string, format: date}
        kind: {$ref: '#/components/schemas/InspectionKind'}
        state: {$ref: '#/components/schemas/InspectionState'}
        finishedAt: {type: string, format: date-time}
        items:
          type: array
          items: {$ref: '#/components/schemas/InspectionItem'}
        defects:
          type: array
          items: {$ref: '#/components/schemas/InspectionDefect'}
        instrument: {type: string}
        accompaniedBy: {type: string}
        note: {type: string}
        verdict: {$ref: '#/components/schemas/InspectionVerdict'}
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
          items: {type: string, format: uuid}
        authorId: {type: string, format: uuid}
        authorName: {type: string, description: The last user who saved the inspection.}
        updatedAt: {type: string, format: date-time}
    InspectionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Inspection'}
        nextCursor: {type: string, nullable: true}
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
        name: {type: string, pattern: '\S', maxLength: 200}
        quantity: {type: integer, minimum: 1, maximum: 9999}
    EarthTestPoint:
      type: object
      additionalProperties: false
      required: [id, name]
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client. It links the readings of a test point that is renamed.
        name: {type: string, pattern: '\S', maxLength: 60}
    InstallationInput:
      type: object
      additionalProperties: false
      required: [siteId, standard, type]
      properties:
        id: {type: string, format: uuid, description: Read by a create only.}
        version: {type: integer, minimum: 1, description: Required by an update.}
        siteId: {type: string, format: uuid, description: An update cannot change it.}
        name: {type: string, maxLength: 120}
        standard: {$ref: '#/components/schemas/InstallationStandard'}
        equivalentStandard: {type: string, maxLength: 80, example: UNE 21186}
        standardEdition: {type: string, maxLength: 40, example: '2011'}
        type: {$ref: '#/components/schemas/InstallationType'}
        maker: {type: string, maxLength: 120}
        model: {type: string, maxLength: 120}
        level: {$ref: '#/components/schemas/ProtectionLevel'}
        deltaTUs: {type: number, format: double, minimum: 1, maximum: 200}
        mastHeightM: {type: number, format: double, minimum: 0.1, maximum: 300}
        installedOn: {type: string, format: date}
        lastInspectionOn:
          type: string
          format: date
          description: An inspection made outside Fulmara. A later final inspection takes its place.
        inspectionIntervalMonths: {$ref: '#/components/schemas/InspectionIntervalMonths'}
        hasCounter:
          type: boolean
          description: True when absent. False removes `counter` from the checklist.
        hasSurgeProtector:
          type: boolean
          description: True when absent. False removes `spd` from the checklist.
        hasRadioactiveHead: {type: boolean}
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
          items: {$ref: '#/components/schemas/InstallationComponent'}
        earthTestPoints:
          type: array
          maxItems: 60
          items: {$ref: '#/components/schemas/EarthTestPoint'}
        photos: {$ref: '#/components/schemas/PhotoReferences'}
        note: {type: string, maxLength: 2000}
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
        id: {type: string, format: uuid}
        version:
          type: integer
          description: Advanced by an update only, never by an inspection or a strike.
        siteId: {type: string, format: uuid}
        name: {type: string}
        standard: {$ref: '#/components/schemas/InstallationStandard'}
        equivalentStandard: {type: string}
        standardEdition: {type: string}
        type: {$ref: '#/components/schemas/InstallationType'}
        maker: {type: string}
        model: {type: string}
        level: {$ref: '#/components/schemas/ProtectionLevel'}
        deltaTUs: {type: number, format: double}
        mastHeightM: {type: number, format: double}
        installedOn: {type: string, format: date}
        lastInspectionOn:
          type: string
          format: date
          description: Partial inspections do not count.
        inspectionIntervalMonths: {$ref: '#/components/schemas/InspectionIntervalMonths'}
        hasCounter: {type: boolean}
        hasSurgeProtector: {type: boolean}
        hasRadioactiveHead: {type: boolean}
        counterReading: {type: integer}
        counterReadAt: {type: string, format: date-time}
        components:
          type: array
          items: {$ref: '#/components/schemas/InstallationComponent'}
        earthTestPoints:
          type: array
          items: {$ref: '#/components/schemas/EarthTestPoint'}
        photos: {$ref: '#/components/schemas/PhotoReferences'}
        note: {type: string}
        lastEarthReadings:
          type: array
          description: The latest reading of each test point, whichever inspection took it.
          items: {$ref: '#/components/schemas/EarthReading'}
        periodicDueOn: {type: string, format: date}
        uninspectedStrikeAt: {type: string, format: date-time}
        strikeDueOn: {type: string, format: date}
        nextInspectionOn:
          type: string
          format: date
          description: The earlier of `periodicDueOn` and `strikeDueOn`.
        assignees:
          type: array
          description: The professionals assigned to the site, who make the next inspection.
          items: {$ref: '#/components/schemas/Assignee'}
        createdAt: {type: string, format: date-time}
    InstallationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Installation'}
        nextCursor: {type: string, nullable: true}
    EarthReading:
      type: object
      required: [date, valueOhm]
      properties:
        date: {type: string, format: date}
        testPointId:
          type: string
          format: uuid
          description: Absent, like `name`, for a value measured at no named test point.
        name: {type: string}
        valueOhm: {type: number, format: double}
    CounterReadingSource:
      type: string
      enum: [manual, inspection, sensor]
    CounterReading:
      type: object
      required: [date, readAt, value, source]
      properties:
        date: {type: string, format: date, description: The day of `readAt` at the site.}
        readAt: {type: string, format: date-time}
        value: {type: integer}
        source: {$ref: '#/components/schemas/CounterReadingSource'}
    InstallationHistory:
      type: object
      required: [earthReadings, counterReadings]
      properties:
        earthReadings:
          type: array
          description: From the last 100 inspections that measured the earth resistance.
          items: {$ref: '#/components/schemas/EarthReading'}
        counterReadings:
          type: array
          description: The last 100 readings.
          items: {$ref: '#/components/schemas/CounterReading'}
    InvitationKind:
      type: string
      description: The first two join the company; the others need a siteId.
      enum: [technician, company_admin, site_customer, site_company, site_professional, site_viewer]
    InvitationInput:
      type: object
      additionalProperties: false
      required: [kind, email]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/InvitationKind'}
        email: {$ref: '#/components/schemas/Email'}
        siteId: {type: string, format: uuid}
        language: {$ref: '#/components/schemas/Language'}
    Invitation:
      type: object
      required: [id, kind, email, createdAt, expiresAt, isExpired]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/InvitationKind'}
        email: {type: string}
        siteId: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time}
        isExpired: {type: boolean}
    InvitationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Invitation'}
        nextCursor: {type: string, nullable: true}
    SingleUseCode:
      type: string
      description: Letter case, spaces and hyphens are ignored.
      minLength: 1
      maxLength: 100
    InvitationCodeInput:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: {$ref: '#/components/schemas/SingleUseCode'}
    InvitationSummary:
      type: object
      required: [kind, inviterName, targetName]
      properties:
        kind: {$ref: '#/components/schemas/InvitationKind'}
        inviterName: {type: string}
        targetName: {type: string, description: The name of the company or site.}
        siteId: {type: string, format: uuid}
    MessageInput:
      type: object
      additionalProperties: false
      description: A message needs text, a photo or a report.
      required: [conversationId, body]
      properties:
        id: {type: string, format: uuid, description: A message that is resent with its id is stored once.}
        conversationId: {type: string, format: uuid}
        body: {type: string, maxLength: 4000}
        photoIds: {type: array, maxItems: 6, uniqueItems: true, items: {type: string, format: uuid}}
        reportId:
          type: string
          format: uuid
          description: A published report of the caller's. The conversation's members become its recipients.
        quoteRequest: {$ref: '#/components/schemas/QuoteRequestInput'}
    QuoteRequestInput:
      type: object
      additionalProperties: false
      description: Makes a message to a company a quote request. The message's body describes the work.
      required: [skill]
      properties:
        skill: {$ref: '#/components/schemas/Skill'}
        siteId: {type: string, format: uuid}
    QuoteRequest:
      type: object
      required: [skill]
      properties:
        skill: {$ref: '#/components/schemas/Skill'}
        site: {$ref: '#/components/schemas/QuoteSiteSummary'}
    QuoteSiteSummary:
      type: object
      description: A copy taken when the request was sent. It gives no access to the site.
      required: [name, address, installationCount, openDefectCount]
      properties:
        id: {type: string, format: uuid, description: Only the sender receives it.}
        name: {type: string}
        address: {type: string}
        heightM: {type: number, format: double}
        installationCount: {type: integer}
        openDefectCount: {type: integer}
    MessageState:
      type: string
      description: >-
        `removed` by a moderator, or `hidden` because the viewer had blocked or reported the sender when it was sent. Neither has content.
      enum: [visible, removed, hidden]
    Message:
      type: object
      description: Also the payload of the socket events `message:new` and `message:removed`.
      required: [id, conversationId, sequence, senderId, senderName, state, body, photos, sentAt]
      properties:
        id: {type: string, format: uuid}
        conversationId: {type: string, format: uuid}
        sequence:
          type: integer
          description: The position in the conversation, from 1. Messages are committed in this order.
        senderId: {type: string, format: uuid}
        senderName: {type: string}
        state: {$ref: '#/components/schemas/MessageState'}
        body: {type: string}
        photos: {type: array, items: {$ref: '#/components/schemas/MessagePhoto'}}
        report: {$ref: '#/components/schemas/AttachedReport'}
        quoteRequest: {$ref: '#/components/schemas/QuoteRequest'}
        sentAt: {type: string, format: date-time}
    MessagePhoto:
      type: object
      required: [id, widthPx, heightPx]
      properties:
        id: {type: string, format: uuid}
        widthPx: {type: integer}
        heightPx: {type: integer}
    AttachedReport:
      type: object
      required: [id, title, number]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        number: {type: string}
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Message'}}
        nextCursor: {type: string, nullable: true}
    ListingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Listing'}}
        nextCursor: {type: string, nullable: true}
    ListingDecision:
      type: string
      description: >-
        `approve` publishes the listing without the verified mark and `verify` with it. `reject` refuses a submission or takes a published listing down.
      enum: [approve, verify, reject]
    ListingReviewInput:
      type: object
      additionalProperties: false
      required: [decision]
      properties:
        decision: {$ref: '#/components/schemas/ListingDecision'}
        reason: {type: string, maxLength: 1000, description: Required to reject. The company sees it.}
    MessageReportReason:
      type: string
      enum: [spam, abuse, fraud, other]
    MessageReportInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: {$ref: '#/components/schemas/MessageReportReason'}
        comment: {type: string, maxLength: 1000}
    MessageReport:
      type: object
      required: [id, messageId, reporterName, senderName, reason, comment, createdAt]
      properties:
        id: {type: string, format: uuid}
        messageId: {type: string, format: uuid}
        reporterName: {type: string}
        senderName: {type: string}
        reason: {$ref: '#/components/schemas/MessageReportReason'}
        comment: {type: string}
        createdAt: {type: string, format: date-time}
    MessageReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MessageReport'}}
        nextCursor: {type: string, nullable: true}
    MessageReportDetail:
      type: object
      required: [report, messages]
      properties:
        report: {$ref: '#/components/schemas/MessageReport'}
        messages:
          type: array
          description: Oldest first, as the reporter saw them when reporting
          items: {$ref: '#/components/schemas/Message'}
    MessageReportDecision:
      type: string
      enum: [dismiss, uphold]
    MessageReportDecisionInput:
      type: object
      additionalProperties: false
      required: [decision]
      properties:
        decision: {$ref: '#/components/schemas/MessageReportDecision'}
        reason: {type: string, maxLength: 1000, description: Required to uphold}
    Suspension:
      type: object
      required: [id, displayName, reason, createdAt]
      properties:
        id: {type: string, format: uuid, description: The user's id}
        displayName: {type: string}
        reason: {type: string}
        createdAt: {type: string, format: date-time}
    SuspensionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Suspension'}}
        nextCursor: {type: string, nullable: true}
    ModerationAction:
      type: string
      enum:
        - listing_approved
        - listing_verified
        - listing_rejected
        - report_read
        - report_dismissed
        - report_upheld
        - suspension_lifted
    ModerationLogEntry:
      type: object
      required: [id, action, moderatorName, subjectName, reason, createdAt]
      properties:
        id: {type: string, format: uuid}
        action: {$ref: '#/components/schemas/ModerationAction'}
        moderatorName: {type: string}
        subjectName: {type: string, description: The name of the company or of the sender}
        reason: {type: string}
        createdAt: {type: string, format: date-time}
    ModerationLogPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ModerationLogEntry'}}
        nextCursor: {type: string, nullable: true}
    SourceKind:
      type: string
      enum: [lightning, forecast]
    SourceFailureReason:
      type: string
      enum: [unreachable, unauthorized, throttled, malformed]
    MonitoredHazard:
      type: string
      enum: [lightning, thunder, hail, wind]
    MonitoringSource:
      type: object
      required: [name, label, kind, isLive, isSimulated, accuracyM]
      properties:
        name: {type: string}
        label: {type: string}
        kind: {$ref: '#/components/schemas/SourceKind'}
        isLive: {type: boolean}
        isSimulated: {type: boolean}
        accuracyM: {type: number, format: double, description: Typical location error.}
        lastSuccessAt: {type: string, format: date-time}
        attribution: {type: string, description: The credit to show beside the source's data.}
        attributionUrl: {type: string}
    MonitoringSources:
      type: object
      required: [sources]
      properties:
        sources:
          type: array
          items: {$ref: '#/components/schemas/MonitoringSource'}
    ForecastHazard:
      type: object
      description: From the first to the last hour in which a hazard is forecast.
      required: [hazard, startsAt, endsAt]
      properties:
        hazard: {$ref: '#/components/schemas/StormHazard'}
        startsAt: {type: string, format: date-time}
        endsAt: {type: string, format: date-time}
        gustKmh: {type: number, format: double}
    SiteForecast:
      type: object
      description: The hazards that start within 12 hours, the earliest first.
      required: [hazards, isSimulated]
      properties:
        hazards:
          type: array
          items: {$ref: '#/components/schemas/ForecastHazard'}
        isSimulated: {type: boolean}
    SiteMonitoring:
      type: object
      description: Has no forecast when there is no current one.
      required: [sources, uncoveredHazards]
      properties:
        sources:
          type: array
          items: {$ref: '#/components/schemas/MonitoringSource'}
        uncoveredHazards:
          type: array
          description: The hazards that no source reports at this site.
          items: {$ref: '#/components/schemas/MonitoredHazard'}
        forecast: {$ref: '#/components/schemas/SiteForecast'}
    ForecastCell:
      type: object
      required: [lat, lng, radiusM, hazards]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        radiusM: {type: number, format: double}
        hazards:
          type: array
          items: {$ref: '#/components/schemas/ForecastHazard'}
    ForecastOverlay:
      type: object
      required: [cells]
      properties:
        source: {$ref: '#/components/schemas/MonitoringSource'}
        cells:
          type: array
          items: {$ref: '#/components/schemas/ForecastCell'}
    StormCheck:
      type: object
      description: The strike figures cover the whole days since the first uninspected strike.
      required: [siteId, siteName, dueOn, hasCounterIncrease, groundStrikeCount, isSimulated]
      properties:
        siteId: {type: string, format: uuid}
        siteName: {type: string}
        dueOn: {type: string, format: date}
        hasCounterIncrease: {type: boolean}
        groundStrikeCount: {type: integer}
        nearestDistanceM: {type: number, format: double}
        isSimulated: {type: boolean, description: At least one of the strikes is simulated.}
    StormCheckPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/StormCheck'}
        nextCursor: {type: string, nullable: true}
    FeedGap:
      type: object
      required: [startedAt, endedAt]
      properties:
        startedAt: {type: string, format: date-time}
        endedAt: {type: string, format: date-time}
    SourceHealth:
      type: object
      required: [source, expectedIntervalS, recentGaps]
      properties:
        source: {$ref: '#/components/schemas/MonitoringSource'}
        expectedIntervalS: {type: integer, description: A longer silence is an outage.}
        failureReason: {$ref: '#/components/schemas/SourceFailureReason'}
        failedAt: {type: string, format: date-time}
        recentGaps:
          type: array
          description: The last 10, newest first.
          items: {$ref: '#/components/schemas/FeedGap'}
    SourceHealthReport:
      type: object
      required: [sources]
      properties:
        sources:
          type: array
          items: {$ref: '#/components/schemas/SourceHealth'}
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
        id: {type: string, format: uuid}
        siteId: {type: string, format: uuid}
        widthPx: {type: integer}
        heightPx: {type: integer}
    PhotoReference:
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: {type: string, format: uuid, description: A photo of the same site.}
        caption: {type: string, maxLength: 200}
    PhotoReferences:
      type: array
      maxItems: 30
      items: {$ref: '#/components/schemas/PhotoReference'}
    PushCategory:
      type: string
      enum: [alert, message]
    PushMessage:
      type: object
      description: Payload of the socket event push:new.
      required: [id, category, title, body, link]
      properties:
        id: {type: string, description: A message replaces the notification with the same id.}
        category: {$ref: '#/components/schemas/PushCategory'}
        title: {type: string}
        body: {type: string}
        link: {type: string, description: 'The fulmara:// link that a tap opens.'}
    ReportRecipientIds:
      type: array
      description: Ids of users, who need not be members of the site.
      maxItems: 500
      items: {type: string, format: uuid}
    ReportRecipientsInput:
      type: object
      additionalProperties: false
      required: [sharedWith]
      properties:
        sharedWith: {$ref: '#/components/schemas/ReportRecipientIds'}
    ReportRecipient:
      type: object
      required: [userId, displayName, isSelected]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        siteRole: {$ref: '#/components/schemas/SiteRole'}
        isSelected:
          type: boolean
          description: >-
            A recipient of a published report. For a draft, a preselected person: the site's customer, the company's admins and the recipients of the previous revision.
    ReportRecipientPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ReportRecipient'}
        nextCursor: {type: string, nullable: true}
    ReportSource:
      type: object
      required: [id, kind, title, date, authorName]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/ReportKind'}
        title: {type: string, description: In the caller's language.}
        date: {type: string, format: date}
        authorName: {type: string}
    ReportSourcePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ReportSource'}
        nextCursor: {type: string, nullable: true}
    ReportSourcePhoto:
      type: object
      required: [id, subject, isPreselected, isUploaded]
      properties:
        id: {type: string, format: uuid}
        caption: {type: string}
        subject: {type: string, description: 'Its checklist item, defect, repair or installation.'}
        isPreselected: {type: boolean, description: It belongs to the inspection or to a repair.}
        isUploaded: {type: boolean}
    ReportSourceDetail:
      type: object
      required: [source, photos]
      properties:
        source: {$ref: '#/components/schemas/ReportSource'}
        photos:
          type: array
          items: {$ref: '#/components/schemas/ReportSourcePhoto'}
    ReportKind:
      type: string
      description: An inspection, or the kind of a study.
      enum: [inspection, level, ese, conventional, risk]
    ReportState:
      type: string
      enum: [draft, published]
    ReportCategory:
      type: string
      description: The first two select reports that the caller manages.
      enum: [draft, published, received]
    ReportInput:
      type: object
      additionalProperties: false
      required: [siteId, sourceId]
      properties:
        id: {type: string, format: uuid, description: Read by a create only.}
        version: {type: integer, minimum: 1, description: Required by an update.}
        siteId: {type: string, format: uuid, description: An update cannot change it.}
        sourceId: {type: string, format: uuid, description: A study or final inspection of the site.}
        previousId:
          type: string
          format: uuid
          description: Read by a create only. The published report, of the same kind, that this one revises.
        language: {$ref: '#/components/schemas/Language'}
        conclusion: {type: string, maxLength: 4000}
        photos:
          type: array
          maxItems: 300
          description: Photos of the site, which can be uploaded later. When absent, the source's first 300 preselected ones.
          items: {$ref: '#/components/schemas/PhotoReference'}
    ReportPublicationInput:
      type: object
      additionalProperties: false
      required: [sharedWith]
      properties:
        sharedWith: {$ref: '#/components/schemas/ReportRecipientIds'}
        version:
          type: integer
          minimum: 1
          description: The version that was previewed. A draft with another one answers 409.
    Report:
      type: object
      required:
        - id
        - version
        - sourceId
        - kind
        - state
        - title
        - siteName
        - issuerName
        - authorName
        - language
        - revision
        - fileName
        - pdfUrl
        - sharedWith
        - canManage
        - createdAt
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        siteId: {type: string, format: uuid, description: Absent once the site is deleted.}
        sourceId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/ReportKind'}
        state: {$ref: '#/components/schemas/ReportState'}
        title: {type: string, description: In the report's language.}
        siteName: {type: string}
        issuerName: {type: string}
        authorId: {type: string, format: uuid}
        authorName: {type: string}
        language: {$ref: '#/components/schemas/Language'}
        conclusion: {type: string}
        photos:
          type: array
          items: {$ref: '#/components/schemas/PhotoReference'}
        number: {type: string, example: 2027-0042}
        revision: {type: integer}
        previousId: {type: string, format: uuid}
        nextId:
          type: string
          format: uuid
          description: The next revision, when the caller can read it. It is a draft until `supersededAt` is set.
        fileName: {type: string}
        pdfUrl: {type: string, description: Needs the caller's token.}
        sha256: {type: string}
        sizeBytes: {type: integer, format: int64}
        verificationUrl: {type: string}
        sharedWith:
          type: array
          description: A recipient sees only their own id.
          items: {type: string, format: uuid}
        canManage:
          type: boolean
          description: The caller is the author or, once the author has left the company, one of its admins.
        createdAt: {type: string, format: date-time}
        publishedAt: {type: string, format: date-time}
        publishedOn: {type: string, format: date, description: The date that the PDF carries.}
        supersededAt: {type: string, format: date-time}
    ReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Report'}
        nextCursor: {type: string, nullable: true}
    SensorFieldName:
      type: string
      description: A property of the sensor's messages. Dots separate the levels of a nested one.
      pattern: '^\S+$'
      maxLength: 100
    SensorInput:
      type: object
      additionalProperties: false
      description: The field names default to strike_count, earth_ohm and fault.
      required: [name]
      properties:
        id: {type: string, format: uuid, description: Chosen by the client on create.}
        version: {type: integer, minimum: 1, description: Required on update.}
        name: {$ref: '#/components/schemas/Name'}
        deviceEui:
          type: string
          pattern: '^[0-9A-Fa-f]{16}$'
          description: Required for a device that reports through The Things Stack.
        countField: {$ref: '#/components/schemas/SensorFieldName'}
        earthField: {$ref: '#/components/schemas/SensorFieldName'}
        faultField: {$ref: '#/components/schemas/SensorFieldName'}
    Sensor:
      type: object
      required: [id, version, siteId, installationId, name, countField, earthField, faultField, ingestUrl]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        siteId: {type: string, format: uuid}
        installationId: {type: string, format: uuid}
        name: {type: string}
        deviceEui: {type: string}
        countField: {type: string}
        earthField: {type: string}
        faultField: {type: string}
        ingestUrl: {type: string, description: Where the sensor posts its messages.}
        strikeCount: {type: integer}
        earthOhm: {type: number, format: double}
        lastSeenAt: {type: string, format: date-time, description: The last message with a reading.}
        lastTestedAt: {type: string, format: date-time, description: The last simulated uplink.}
        unmatchedFields:
          type: array
          description: The fields of the last message, when it had no valid reading.
          items: {type: string}
        faultReason: {$ref: '#/components/schemas/SensorFaultReason'}
        faultSince: {type: string, format: date-time}
    SensorPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Sensor'}
        nextCursor: {type: string, nullable: true}
    SensorPairing:
      type: object
      required: [sensor, key]
      properties:
        sensor: {$ref: '#/components/schemas/Sensor'}
        key: {type: string}
    SensorReadingKind:
      type: string
      enum: [strike_count, earth_ohm, fault]
    SensorReading:
      type: object
      required: [kind, time, value]
      properties:
        kind: {$ref: '#/components/schemas/SensorReadingKind'}
        time: {type: string, format: date-time}
        value: {type: number, format: double}
    SensorHistory:
      type: object
      required: [sensor, readings]
      properties:
        sensor: {$ref: '#/components/schemas/Sensor'}
        readings:
          type: array
          description: Of each kind, the latest 24 and the first of each of the last 90 days, oldest first.
          items: {$ref: '#/components/schemas/SensorReading'}
    SensorPayload:
      type: object
      description: The sensor's configured fields. A plain message can add `time`, in RFC 3339.
      additionalProperties: true
    ThingsStackMessage:
      type: object
      properties:
        end_device_ids:
          type: object
          x-go-type-skip-optional-pointer: true
          properties:
            dev_eui: {type: string, x-go-type-skip-optional-pointer: true}
        received_at: {type: string, format: date-time}
        simulated: {type: boolean, x-go-type-skip-optional-pointer: true}
        uplink_message:
          type: object
          properties:
            decoded_payload: {$ref: '#/components/schemas/SensorPayload'}
    SensorIngestResult:
      type: object
      required: [readingCount]
      properties:
        readingCount: {type: integer, description: The readings that the message had.}
    AppointmentInput:
      type: object
      additionalProperties: false
      required: [companyId]
      properties:
        companyId: {type: string, format: uuid}
    SiteMember:
      type: object
      required: [userId, displayName, role, isCompanyMember]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        role: {$ref: '#/components/schemas/SiteRole'}
        companyName: {type: string}
        isCompanyMember: {type: boolean, description: Belongs to the site's managing company.}
        email: {type: string, description: Shown only to those who manage the site's members.}
    SiteMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/SiteMember'}
        nextCursor: {type: string, nullable: true}
    ExportContent:
      type: string
      description: '`all` when absent. `sites` has a row for each installation, and imports back.'
      enum: [all, sites, inspections, defects, template]
    ImportUpload:
      type: object
      required: [file]
      properties:
        options: {type: string, description: '`ImportOptions` as JSON.'}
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
        sheetName: {type: string, maxLength: 100}
        fields:
          type: array
          description: The field of each column, by index. Recognized from the headers when absent.
          maxItems: 256
          items: {$ref: '#/components/schemas/ImportField'}
        dateOrder: {$ref: '#/components/schemas/DateOrder'}
        decimalSeparator: {$ref: '#/components/schemas/DecimalSeparator'}
        installationType: {$ref: '#/components/schemas/InstallationType'}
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
        sheetName: {type: string}
        sheetNames:
          type: array
          items: {type: string}
        columns:
          type: array
          items: {$ref: '#/components/schemas/ImportColumn'}
        fieldChoices:
          type: array
          description: Each `ImportField` with its name.
          items: {$ref: '#/components/schemas/ImportChoice'}
        questions:
          type: array
          items: {$ref: '#/components/schemas/ImportQuestion'}
        rows:
          type: array
          items: {$ref: '#/components/schemas/ImportRow'}
        summary: {$ref: '#/components/schemas/ImportSummary'}
        planError: {$ref: '#/components/schemas/Error'}
        digest: {type: string}
    ImportColumn:
      type: object
      required: [letter, header, field]
      properties:
        letter: {type: string}
        header: {type: string}
        field: {$ref: '#/components/schemas/ImportField'}
        firstValue: {type: string}
    ImportChoice:
      type: object
      required: [value, label]
      properties:
        value: {type: string}
        label: {type: string}
    ImportQuestionOption:
      type: string
      enum: [dateOrder, decimalSeparator, installationType]
    ImportQuestion:
      type: object
      description: What the file leaves open. It is answered by the `ImportOptions` property `option`.
      required: [option, text, choices]
      properties:
        option: {$ref: '#/components/schemas/ImportQuestionOption'}
        text: {type: string}
        choices:
          type: array
          items: {$ref: '#/components/schemas/ImportChoice'}
        answer: {type: string}
    ImportAction:
      type: string
      description: '`merge` is a further row of the site that row `firstRowNumber` creates.'
      enum: [create, merge, update, unchanged, invalid]
    ImportRow:
      type: object
      required: [rowNumber, action, site, addsInstallation, changes, errors, warnings]
      properties:
        rowNumber: {type: integer, description: As a spreadsheet program shows it.}
        firstRowNumber: {type: integer}
        action: {$ref: '#/components/schemas/ImportAction'}
        site: {$ref: '#/components/schemas/ImportSite'}
        installation: {$ref: '#/components/schemas/ImportInstallation'}
        addsInstallation: {type: boolean}
        changes:
          type: array
          items: {$ref: '#/components/schemas/ImportChange'}
        errors:
          type: array
          items: {$ref: '#/components/schemas/ImportProblem'}
        warnings:
          type: array
          items: {$ref: '#/components/schemas/ImportProblem'}
    ImportSite:
      type: object
      description: The site after the row is applied. For an invalid row, what could be read.
      required: [name, address]
      properties:
        name: {type: string}
        address: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        locationPrecision: {$ref: '#/components/schemas/LocationPrecision'}
        externalReference: {type: string}
        customerName: {type: string}
        customerEmail: {type: string}
        customerPhone: {type: string}
        lengthM: {type: number, format: double}
        widthM: {type: number, format: double}
        heightM: {type: number, format: double}
    ImportInstallation:
      type: object
      required: [type, standard]
      properties:
        name: {type: string}
        type: {$ref: '#/components/schemas/InstallationType'}
        standard: {$ref: '#/components/schemas/InstallationStandard'}
        level: {$ref: '#/components/schemas/ProtectionLevel'}
        installedOn: {type: string, format: date}
        lastInspectionOn: {type: string, format: date}
    ImportChange:
      type: object
      required: [field, label, newValue]
      properties:
        field: {$ref: '#/components/schemas/ImportField'}
        label: {type: string}
        oldValue: {type: string}
        newValue: {type: string}
    ImportProblem:
      type: object
      required: [code, message]
      properties:
        code: {type: string}
        message: {type: string}
        field: {$ref: '#/components/schemas/ImportField'}
        column: {type: string, description: The column's letter.}
        header: {type: string, description: "The column's header, or else the field's name."}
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
        createdSiteCount: {type: integer}
        updatedSiteCount: {type: integer}
        unchangedSiteCount: {type: integer}
        createdInstallationCount: {type: integer}
        invalidRowCount: {type: integer}
        approximateSiteCount: {type: integer, description: New sites placed at their town.}
        unlocatedSiteCount: {type: integer, description: New sites without coordinates.}
        overdueSiteCount: {type: integer, description: Sites to which the import gives a past due date.}
    ImportProgress:
      type: object
      required: [writtenCount, totalCount]
      properties:
        writtenCount: {type: integer}
        totalCount: {type: integer}
    SiteEventKind:
      type: string
      enum: [strike, storm, sensor_fault, due, sensor_reading]
    StrikeSummary:
      type: object
      description: Strikes within a site's alert radius.
      required: [strikeCount, groundStrikeCount, simulatedCount, nearestDistanceM, lastStrikeAt]
      properties:
        strikeCount: {type: integer}
        groundStrikeCount: {type: integer, description: The others are of unknown type.}
        simulatedCount: {type: integer}
        nearestDistanceM: {type: number, format: double}
        peakCurrentKA: {type: number, format: double, description: The signed current of largest magnitude.}
        lastStrikeAt: {type: string, format: date-time}
    StormHazard:
      type: string
      enum: [thunder, hail, wind]
    StormDetails:
      type: object
      required: [hazards, startsAt, isForecast]
      properties:
        hazards:
          type: array
          items: {$ref: '#/components/schemas/StormHazard'}
        startsAt: {type: string, format: date-time}
        isForecast: {type: boolean, description: False for weather that a feed observed.}
        gustKmh: {type: number, format: double}
    SensorFaultReason:
      type: string
      enum: [reported, earth_resistance, silence]
    SensorFaultDetails:
      type: object
      required: [installationId, reason]
      properties:
        installationId: {type: string, format: uuid}
        installationName: {type: string}
        reason: {$ref: '#/components/schemas/SensorFaultReason'}
        earthOhm: {type: number, format: double}
    CounterIncreaseDetails:
      type: object
      required: [installationId, increase, counterReading]
      properties:
        installationId: {type: string, format: uuid}
        installationName: {type: string}
        increase: {type: integer}
        counterReading: {type: integer}
    DueDetails:
      type: object
      required: [dueOn, isLate]
      properties:
        dueOn: {type: string, format: date}
        isLate: {type: boolean}
    SiteEventDetails:
      type: object
      description: Has exactly one property, which depends on the event's kind.
      properties:
        strike: {$ref: '#/components/schemas/StrikeSummary'}
        storm: {$ref: '#/components/schemas/StormDetails'}
        sensorFault: {$ref: '#/components/schemas/SensorFaultDetails'}
        counterIncrease: {$ref: '#/components/schemas/CounterIncreaseDetails'}
        due: {$ref: '#/components/schemas/DueDetails'}
    SiteEvent:
      type: object
      description: A strike event summarizes the 30 minutes from occurredAt.
      required: [id, siteId, kind, occurredAt, isSimulated, details]
      properties:
        id: {type: string, format: uuid}
        siteId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/SiteEventKind'}
        occurredAt: {type: string, format: date-time}
        isSimulated: {type: boolean}
        details: {$ref: '#/components/schemas/SiteEventDetails'}
    SiteEventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/SiteEvent'}
        nextCursor: {type: string, nullable: true}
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
    StrikeCluster:
      type: object
      description: The strikes of one grid cell, at their mean position.
      required: [lat, lng, strikeCount, lastStrikeAt, isSimulated]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        strikeCount: {type: integer}
        lastStrikeAt: {type: string, format: date-time}
        isSimulated: {type: boolean, description: At least one of the strikes is simulated.}
    StrikeOverlay:
      type: object
      required: [clusters]
      properties:
        clusters:
          type: array
          items: {$ref: '#/components/schemas/StrikeCluster'}
    RecentStrikes:
      type: object
      description: Has no summary when there was no strike.
      required: [radiusKm]
      properties:
        radiusKm: {type: number, format: double}
        summary: {$ref: '#/components/schemas/StrikeSummary'}
        completeSince:
          type: string
          format: date-time
          description: The end of the last gap in the site's lightning data, when the period has one.
    StrikeDay:
      type: object
      required: [day, source, isSimulated, strikeCount, groundStrikeCount, nearestDistanceM]
      properties:
        day: {type: string, format: date, description: In the site's time zone.}
        source: {type: string}
        sourceLabel: {type: string, description: Present while the source is configured.}
        isSimulated: {type: boolean}
        strikeCount: {type: integer}
        groundStrikeCount: {type: integer}
        nearestDistanceM: {type: number, format: double}
        peakCurrentKA: {type: number, format: double}
    StrikeDayPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/StrikeDay'}
        nextCursor: {type: string, nullable: true}
    ConventionalDefinition:
      type: object
      required: [kind, inputs]
      properties:
        kind: {$ref: '#/components/schemas/StudyKind'}
        inputs: {$ref: '#/components/schemas/ConventionalInputs'}
    ConventionalInputs:
      type: object
      additionalProperties: false
      required: [level, lengthM, widthM, heightM, rodHeightM]
      properties:
        level: {$ref: '#/components/schemas/ProtectionLevel'}
        lengthM: {$ref: '#/components/schemas/StructureSideM'}
        widthM: {$ref: '#/components/schemas/StructureSideM'}
        heightM: {$ref: '#/components/schemas/StructureHeightM'}
        rodHeightM:
          description: Height of the tip above the roof.
          type: number
          format: double
          minimum: 0.1
          maximum: 300
        conductorLengthM:
          description: Length from the point of the separation distance to the nearest bonding point. Defaults to heightM.
          type: number
          format: double
          minimum: 0.1
          maximum: 1000
        separationMaterial: {$ref: '#/components/schemas/SeparationMaterial'}
        hasUnevenEarthResistance:
          description: Neighbouring electrodes differ by more than a factor of 2, so kc is 1.
          type: boolean
        soilResistivityOhmM:
          description: Needed for the electrode length at levels I and II.
          type: number
          format: double
          minimum: 1
          maximum: 10000
    SeparationMaterial:
      description: Defaults to air. Masonry is concrete or brick.
      type: string
      enum: [air, masonry]
    ConventionalCalculation:
      type: object
      required: [kind, method, inputs, level, sphereRadiusM, meshSizeM, isAngleMethodApplicable, roofCornerDistanceM, isRoofCovered, perimeterM, downConductorCount, downConductorSpacingM, maxDownConductorSpacingM, separation, maxEarthResistanceOhm, needsSideProtection]
      properties:
        kind: {$ref: '#/components/schemas/StudyKind'}
        method: {$ref: '#/components/schemas/StudyMethod'}
        inputs: {$ref: '#/components/schemas/ConventionalInputs'}
        level: {$ref: '#/components/schemas/ProtectionLevel'}
        sphereRadiusM: {description: Rolling sphere radius., type: number, format: double}
        meshSizeM: {type: number, format: double}
        isAngleMethodApplicable:
          description: False when rodHeightM exceeds sphereRadiusM. The angle and its radius are then absent.
          type: boolean
        protectionAngleDeg: {type: number, format: double}
        protectionRadiusM: {description: On the roof., type: number, format: double}
        roofCornerDistanceM: {description: From the centre of the roof., type: number, format: double}
        isRoofCovered:
          description: The cone of one rod at the centre reaches the roof's corners.
          type: boolean
        perimeterM: {type: number, format: double}
        downConductorCount: {type: integer}
        downConductorSpacingM: {description: When evenly spaced., type: number, format: double}
        maxDownConductorSpacingM: {type: number, format: double}
        separation: {$ref: '#/components/schemas/SeparationResult'}
        electrode: {$ref: '#/components/schemas/ElectrodeResult'}
        maxEarthResistanceOhm: {type: number, format: double}
        needsSideProtection: {description: heightM exceeds 60 m., type: boolean}
    SeparationResult:
      description: distanceM = ki × kc × conductorLengthM / km.
      type: object
      required: [ki, kc, km, conductorLengthM, distanceM]
      properties:
        ki: {type: number, format: double}
        kc: {type: number, format: double}
        km: {type: number, format: double}
        conductorLengthM: {type: number, format: double}
        distanceM: {type: number, format: double}
    ElectrodeResult:
      description: Absent at levels I and II without soilResistivityOhmM.
      type: object
      required: [horizontalLengthM, verticalLengthM, ringRadiusM, ringExtensionM]
      properties:
        horizontalLengthM: {description: l1 of a type A electrode., type: number, format: double}
        verticalLengthM: {type: number, format: double}
        ringRadiusM: {description: Equivalent radius of a type B ring., type: number, format: double}
        ringExtensionM:
          description: Horizontal length to add to that ring at each down conductor.
          type: number
          format: double
    EseDefinition:
      type: object
      required: [kind, inputs]
      properties:
        kind: {$ref: '#/components/schemas/StudyKind'}
        inputs: {$ref: '#/components/schemas/EseInputs'}
    EseInputs:
      description: Mast heights and point elevations are measured from one reference plane.
      type: object
      additionalProperties: false
      required: [level, masts]
      properties:
        level: {$ref: '#/components/schemas/ProtectionLevel'}
        masts:
          type: array
          minItems: 1
          maxItems: 20
          items: {$ref: '#/components/schemas/EseMast'}
        points:
          type: array
          maxItems: 200
          items: {$ref: '#/components/schemas/EsePoint'}
          x-go-type-skip-optional-pointer: true
        isRadiusReduced:
          description: Reduces every radius by 40 %.
          type: boolean
        buildingHeightM: {$ref: '#/components/schemas/StructureHeightM'}
        origin: {$ref: '#/components/schemas/EseOrigin'}
    EseOrigin:
      description: The position that drawings measure offsets from. It changes no result.
      type: object
      additionalProperties: false
      required: [lat, lng, isGeoreferenced]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        isGeoreferenced:
          description: False when the site had no position, so that only the distances between coordinates have a meaning.
          type: boolean
    EseMast:
      type: object
      additionalProperties: false
      required: [lat, lng, heightM, deltaTUs]
      properties:
        name: {$ref: '#/components/schemas/Name'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        heightM:
          description: Height of the tip. Under 2 m the answer is 422 mast_too_short.
          type: number
          format: double
          maximum: 300
        deltaTUs:
          description: Triggering advance. A value above 60 is computed as 60.
          type: number
          format: double
          minimum: 10
          maximum: 200
    EsePoint:
      type: object
      additionalProperties: false
      required: [name, lat, lng, elevationM]
      properties:
        name: {$ref: '#/components/schemas/Name'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        elevationM: {type: number, format: double, minimum: -300, maximum: 300}
        isCorner:
          description: Drawings join the corners, in order, into the building's outline.
          type: boolean
    EseCalculation:
      type: object
      required: [kind, method, inputs, level, rpM, sphereRadiusM, reductionFactor, masts, points, coveredPointCount, needsAnotherRod, downConductorCount, dedicatedDownConductorCount, maxEarthResistanceOhm, needsSideProtection]
      properties:
        kind: {$ref: '#/components/schemas/StudyKind'}
        method: {$ref: '#/components/schemas/StudyMethod'}
        inputs: {$ref: '#/components/schemas/EseInputs'}
        level: {$ref: '#/components/schemas/ProtectionLevel'}
        rpM:
          description: Protection radius of the first mast at the reference plane.
          type: number
          format: double
        sphereRadiusM: {description: r of the level., type: number, format: double}
        reductionFactor: {description: 1 or 0.6., type: number, format: double}
        masts:
          description: In the order of the inputs.
          type: array
          items: {$ref: '#/components/schemas/EseMastResult'}
        points:
          description: In the order of the inputs.
          type: array
          items: {$ref: '#/components/schemas/EsePointResult'}
        coveredPointCount: {type: integer}
        minimumDeltaTUs:
          description: The smallest whole ΔT that covers every point when no rod has less. Absent when all are covered or no ΔT covers them.
          type: number
          format: double
        minimumMastHeightM:
          description: The smallest height, in steps of 0.1 m, that covers every point when no mast is lower. Absent when all are covered or no height covers them.
          type: number
          format: double
        needsAnotherRod:
          description: A point is uncovered, and neither ΔT alone nor height alone covers them all.
          type: boolean
        downConductorCount: {description: The minimum for a non-isolated system., type: integer}
        dedicatedDownConductorCount: {type: integer}
        maxEarthResistanceOhm: {type: number, format: double}
        needsSideProtection:
          description: buildingHeightM, or the span of the elevations, exceeds 60 m.
          type: boolean
    EseMastResult:
      type: object
      required: [deltaTUs, isDeltaTCapped, rpM]
      properties:
        deltaTUs: {description: The value used in the formula., type: number, format: double}
        isDeltaTCapped: {type: boolean}
        rpM: {description: At the reference plane., type: number, format: double}
    EsePointResult:
      type: object
      required: [name, mastIndex, heightM, distanceM, rpM, marginM, isCovered, isMastTooShort]
      properties:
        name: {type: string}
        mastIndex: {description: The mast that leaves the largest margin., type: integer}
        heightM: {description: Height h of that tip above the point., type: number, format: double}
        distanceM: {description: Horizontal distance to that mast., type: number, format: double}
        rpM: {type: number, format: double}
        marginM: {description: rpM − distanceM., type: number, format: double}
        isCovered: {type: boolean}
        isMastTooShort: {description: heightM is under 2 m., type: boolean}
    LevelDefinition:
      type: object
      required: [kind, inputs]
      properties:
        kind: {$ref: '#/components/schemas/StudyKind'}
        inputs: {$ref: '#/components/schemas/LevelInputs'}
    LevelInputs:
      description: Takes flashDensity or thunderstormDays. An absent building answer means an ordinary building.
      type: object
      additionalProperties: false
      required: [lengthM, widthM, heightM, locationFactor]
      properties:
        lengthM: {$ref: '#/components/schemas/StructureSideM'}
        widthM: {$ref: '#/components/schemas/StructureSideM'}
        heightM: {$ref: '#/components/schemas/StructureHeightM'}
        flashDensity:
          description: Ng in flashes per km² per year, from 0.1 to 20. The error for a higher value points to the risk assessment.
          type: number
          format: double
        thunderstormDays: {$ref: '#/components/schemas/ThunderstormDays'}
        flashDensitySource: {$ref: '#/components/schemas/FlashDensitySource'}
        locationFactor: {$ref: '#/components/schemas/LocationFactor'}
        structureMaterial: {$ref: '#/components/schemas/BuildingMaterial'}
        roofMaterial: {$ref: '#/components/schemas/BuildingMaterial'}
        contents: {$ref: '#/components/schemas/BuildingContents'}
        occupancy: {$ref: '#/components/schemas/BuildingOccupancy'}
        consequences: {$ref: '#/components/schemas/StrikeConsequences'}
    BuildingMaterial:
      type: string
      enum: [metal, ordinary, combustible]
    BuildingContents:
      type: string
      enum: [low_value, ordinary, high_value, irreplaceable]
    BuildingOccupancy:
      type: string
      enum: [unoccupied, ordinary, difficult_evacuation]
    StrikeConsequences:
      type: string
      enum: [ordinary, service_continuity, environmental]
    RequiredLevel:
      type: string
      enum: [none, IV, III, II, I]
    LevelCalculation:
      type: object
      required: [kind, method, inputs, flashDensity, flashDensityOrigin, ae, nd, nc, simplifiedLevel, level]
      properties:
        kind: {$ref: '#/components/schemas/StudyKind'}
        method: {$ref: '#/components/schemas/StudyMethod'}
        inputs: {$ref: '#/components/schemas/LevelInputs'}
        flashDensity: {type: number, format: double}
        flashDensityOrigin: {$ref: '#/components/schemas/FlashDensityOrigin'}
        ae: {description: Collection area in m²., type: number, format: double}
        nd: {description: Expected strikes per year., type: number, format: double}
        nc: {description: Tolerable strikes per year., type: number, format: double}
        efficiency:
          description: 1 − nc/nd. Absent when nd does not exceed nc.
          type: number
          format: double
        simplifiedLevel: {$ref: '#/components/schemas/RequiredLevel'}
        coefficientMethod: {$ref: '#/components/schemas/CoefficientMethodResult'}
        level: {$ref: '#/components/schemas/RequiredLevel'}
    CoefficientMethodResult:
      description: Present when c exceeds 1. The stricter of its level and simplifiedLevel is the study's level.
      type: object
      required: [c2, c3, c4, c5, c, nc, level, needsAdditionalMeasures]
      properties:
        c2: {type: number, format: double}
        c3: {type: number, format: double}
        c4: {type: number, format: double}
        c5: {type: number, format: double}
        c: {description: The product of c2 to c5., type: number, format: double}
        nc: {type: number, format: double}
        efficiency: {type: number, format: double}
        level: {$ref: '#/components/schemas/RequiredLevel'}
        needsAdditionalMeasures:
          description: The efficiency exceeds 0.98, which level I alone does not reach.
          type: boolean
    RiskDefinition:
      type: object
      required: [kind, inputs]
      properties:
        kind: {$ref: '#/components/schemas/StudyKind'}
        inputs: {$ref: '#/components/schemas/RiskInputs'}
    RiskInputs:
      description: Takes flashDensity or thunderstormDays. An absent protection measure earns no credit.
      type: object
      additionalProperties: false
      required: [lengthM, widthM, heightM, locationFactor, lpsClass, entranceSpdLevel, coordinatedSpdLevel, lines, zones]
      properties:
        lengthM: {$ref: '#/components/schemas/StructureSideM'}
        widthM: {$ref: '#/components/schemas/StructureSideM'}
        heightM: {$ref: '#/components/schemas/StructureHeightM'}
        protrusionHeightM: {$ref: '#/components/schemas/StructureHeightM'}
        flashDensity:
          description: Ng in flashes per km² per year.
          type: number
          format: double
          minimum: 0.01
          maximum: 100
        thunderstormDays: {$ref: '#/components/schemas/ThunderstormDays'}
        flashDensitySource: {$ref: '#/components/schemas/FlashDensitySource'}
        locationFactor: {$ref: '#/components/schemas/LocationFactor'}
        lpsClass: {$ref: '#/components/schemas/LpsClass'}
        entranceSpdLevel: {$ref: '#/components/schemas/SpdLevel'}
        coordinatedSpdLevel: {$ref: '#/components/schemas/SpdLevel'}
        shieldMeshWidthM: {$ref: '#/components/schemas/ShieldMeshWidthM'}
        lines:
          type: array
          maxItems: 20
          items: {$ref: '#/components/schemas/RiskLine'}
        zones:
          type: array
          minItems: 1
          maxItems: 20
          items: {$ref: '#/components/schemas/RiskZone'}
    LpsClass:
      description: I_framework adds a continuous metal or reinforced framework; I_metal_roof adds a metal roof to that.
      type: string
      enum: [none, IV, III, II, I, I_framework, I_metal_roof]
    SpdLevel:
      description: I_enhanced (probability 0.005) and I_maximum (0.001) are better than level I requires.
      type: string
      enum: [none, III_IV, II, I, I_enhanced, I_maximum]
    ShieldMeshWidthM:
      description: Mesh width of a spatial shield around the structure or a zone.
      type: number
      format: double
      minimum: 0.01
      maximum: 20
    RiskLine:
      type: object
      additionalProperties: false
      required: [name, kind, lengthM, routing, environment, withstandVoltageKv]
      properties:
        name: {$ref: '#/components/schemas/Name'}
        kind: {$ref: '#/components/schemas/LineKind'}
        lengthM: {type: number, format: double, minimum: 1, maximum: 10000}
        routing: {$ref: '#/components/schemas/LineRouting'}
        environment: {$ref: '#/components/schemas/LineEnvironment'}
        withstandVoltageKv: {$ref: '#/components/schemas/WithstandVoltageKv'}
        hasTransformer:
          description: A high-voltage line with a transformer at the structure.
          type: boolean
        shielding: {$ref: '#/components/schemas/LineShielding'}
        internalWiring: {$ref: '#/components/schemas/InternalWiring'}
        adjacentStructure: {$ref: '#/components/schemas/AdjacentStructure'}
    LineKind:
      type: string
      enum: [power, telecom]
    LineRouting:
      type: string
      enum: [overhead, buried, buried_in_mesh]
    LineEnvironment:
      type: string
      enum: [rural, suburban, urban, urban_tall]
    WithstandVoltageKv:
      type: number
      format: double
      enum: [1, 1.5, 2.5, 4, 6]
      x-go-type: float64
    LineShielding:
      description: A bonded shield has a high (5 to 20 Ω/km), medium (1 to 5) or low (up to 1) resistance.
      type: string
      enum: [unshielded, multi_grounded_neutral, unbonded, bonded_high_resistance, bonded_medium_resistance, bonded_low_resistance, isolated]
    InternalWiring:
      type: string
      enum: [large_loops, medium_loops, small_loops, shielded]
    AdjacentStructure:
      description: The structure at the far end of a line.
      type: object
      additionalProperties: false
      required: [lengthM, widthM, heightM, locationFactor]
      properties:
        lengthM: {$ref: '#/components/schemas/StructureSideM'}
        widthM: {$ref: '#/components/schemas/StructureSideM'}
        heightM: {$ref: '#/components/schemas/StructureHeightM'}
        locationFactor: {$ref: '#/components/schemas/LocationFactor'}
    RiskZone:
      type: object
      additionalProperties: false
      required: [name, isOutdoor, personCount, hoursPerYear, surfaceType, touchProtection, fireRisk, fireProtection, panicLevel, occupancyType]
      properties:
        name: {$ref: '#/components/schemas/Name'}
        isOutdoor: {type: boolean}
        personCount: {type: integer, minimum: 0, maximum: 100000}
        hoursPerYear: {type: number, format: double, minimum: 0, maximum: 8760}
        surfaceType: {$ref: '#/components/schemas/SurfaceType'}
        touchProtection: {$ref: '#/components/schemas/TouchProtection'}
        lineTouchProtection: {$ref: '#/components/schemas/LineTouchProtection'}
        fireRisk: {$ref: '#/components/schemas/FireRisk'}
        fireProtection: {$ref: '#/components/schemas/FireProtection'}
        panicLevel: {$ref: '#/components/schemas/PanicLevel'}
        occupancyType: {$ref: '#/components/schemas/OccupancyType'}
        shieldMeshWidthM: {$ref: '#/components/schemas/ShieldMeshWidthM'}
    SurfaceType:
      type: string
      enum: [concrete, ceramic, gravel, asphalt]
    TouchProtection:
      type: string
      enum: [none, warning_signs, insulation, equipotential_ground, barrier]
    LineTouchProtection:
      type: string
      enum: [none, warning_signs, insulation, barrier]
    FireRisk:
      type: string
      enum: [none, low, ordinary, high, explosion_zone_2, explosion_zone_1, explosion_zone_0]
    FireProtection:
      type: string
      enum: [none, manual, automatic]
    PanicLevel:
      type: string
      enum: [none, low, average, difficult_evacuation, high]
    OccupancyType:
      type: string
      enum: [residential, commercial, industrial, public, entertainment, hospital, intensive_care, other]
    RiskCalculation:
      description: Short names are the symbols of IEC 62305-2:2010. Areas are in m²; frequencies and risks are per year.
      type: object
      required: [kind, method, inputs, flashDensity, flashDensityOrigin, r1, tolerableRisk, isTolerable, components, ad, am, nd, nm, pb, peb, pspd, ks1, lines, zones, solutions]
      properties:
        kind: {$ref: '#/components/schemas/StudyKind'}
        method: {$ref: '#/components/schemas/StudyMethod'}
        inputs: {$ref: '#/components/schemas/RiskInputs'}
        flashDensity: {type: number, format: double}
        flashDensityOrigin: {$ref: '#/components/schemas/FlashDensityOrigin'}
        r1: {type: number, format: double}
        tolerableRisk: {type: number, format: double}
        isTolerable: {type: boolean}
        components: {$ref: '#/components/schemas/RiskComponents'}
        ad: {type: number, format: double}
        am: {type: number, format: double}
        nd: {type: number, format: double}
        nm: {type: number, format: double}
        pb: {type: number, format: double}
        peb: {type: number, format: double}
        pspd: {type: number, format: double}
        ks1: {type: number, format: double}
        lines:
          description: In the order of the inputs.
          type: array
          items: {$ref: '#/components/schemas/RiskLineResult'}
        zones:
          description: In the order of the inputs.
          type: array
          items: {$ref: '#/components/schemas/RiskZoneResult'}
        solutions:
          description: Every tolerable combination in which no measure can be made lighter. Empty when these measures are not enough.
          type: array
          items: {$ref: '#/components/schemas/RiskSolution'}
    RiskComponents:
      type: object
      required: [ra, rb, rc, rm, ru, rv, rw, rz]
      properties:
        ra: {type: number, format: double}
        rb: {type: number, format: double}
        rc: {type: number, format: double}
        rm: {type: number, format: double}
        ru: {type: number, format: double}
        rv: {type: number, format: double}
        rw: {type: number, format: double}
        rz: {type: number, format: double}
    RiskLineResult:
      type: object
      required: [name, al, ai, ci, ce, ct, nl, ni, ndj, cld, cli, pld, pli, ks3, ks4]
      properties:
        name: {type: string}
        al: {type: number, format: double}
        ai: {type: number, format: double}
        ci: {type: number, format: double}
        ce: {type: number, format: double}
        ct: {type: number, format: double}
        nl: {type: number, format: double}
        ni: {type: number, format: double}
        ndj: {type: number, format: double}
        cld: {type: number, format: double}
        cli: {type: number, format: double}
        pld: {type: number, format: double}
        pli: {type: number, format: double}
        ks3: {type: number, format: double}
        ks4: {type: number, format: double}
    RiskZoneResult:
      description: presence is (nz / nt) × (tz / 8760).
      type: object
      required: [name, presence, rt, pta, ptu, rp, rf, hz, lf, lo, ks2, pc, pm, la, lb, lc, r1, components]
      properties:
        name: {type: string}
        presence: {type: number, format: double}
        rt: {type: number, format: double}
        pta: {type: number, format: double}
        ptu: {type: number, format: double}
        rp: {type: number, format: double}
        rf: {type: number, format: double}
        hz: {type: number, format: double}
        lf: {type: number, format: double}
        lo: {type: number, format: double}
        ks2: {type: number, format: double}
        pc: {type: number, format: double}
        pm: {type: number, format: double}
        la: {type: number, format: double}
        lb: {type: number, format: double}
        lc: {type: number, format: double}
        r1: {type: number, format: double}
        components: {$ref: '#/components/schemas/RiskComponents'}
    RiskSolution:
      type: object
      required: [lpsClass, entranceSpdLevel, coordinatedSpdLevel, r1]
      properties:
        lpsClass: {$ref: '#/components/schemas/LpsClass'}
        entranceSpdLevel: {$ref: '#/components/schemas/SpdLevel'}
        coordinatedSpdLevel: {$ref: '#/components/schemas/SpdLevel'}
        r1: {type: number, format: double}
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
        kind: {$ref: '#/components/schemas/StudyKind'}
        inputs: {description: The inputs of the given kind.}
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
        id: {type: string, format: uuid}
        siteId: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/Name'}
        kind: {$ref: '#/components/schemas/StudyKind'}
        inputs: {description: The inputs of the given kind.}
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
        id: {type: string, format: uuid}
        siteId: {type: string, format: uuid}
        name: {type: string}
        authorId: {type: string, format: uuid}
        authorName: {type: string}
        createdAt: {type: string, format: date-time}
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
          items: {$ref: '#/components/schemas/Study'}
        nextCursor: {type: string, nullable: true}
    StructureSideM: {type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 10000}
    StructureHeightM: {type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 300}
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
    MonthlyPrice:
      type: object
      required: [amount, currency]
      properties:
        amount: {type: number, format: double}
        currency: {type: string, description: ISO 4217.}
    PlanOffer:
      type: object
      description: Without a price, the plan is priced on request.
      required: [plan]
      properties:
        plan: {$ref: '#/components/schemas/Plan'}
        price: {$ref: '#/components/schemas/MonthlyPrice'}
    PlanOfferList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/PlanOffer'}
    Subscription:
      type: object
      required: [plan, siteCount, userCount, canManage, isActivationImmediate]
      properties:
        plan: {$ref: '#/components/schemas/Plan'}
        siteCount: {type: integer, description: The sites that count against the plan.}
        userCount: {type: integer}
        canManage: {type: boolean, description: False for a technician of a company.}
        isActivationImmediate: {type: boolean, description: An order takes effect without a platform admin.}
        latestOrder: {$ref: '#/components/schemas/Order'}
    PlanFeature:
      type: string
      enum: [alerts, studies, reports, directoryListing]
    PlanChangePreview:
      type: object
      required: [readOnlySiteCount, readOnlySiteNames, readOnlyUserNames, lostFeatures]
      properties:
        readOnlySiteCount: {type: integer}
        readOnlySiteNames:
          type: array
          description: The first ten.
          items: {type: string}
        readOnlyUserNames:
          type: array
          items: {type: string}
        lostFeatures:
          type: array
          items: {$ref: '#/components/schemas/PlanFeature'}
    OrderState:
      type: string
      enum: [pending, activated, declined, cancelled]
    OrderInput:
      type: object
      additionalProperties: false
      required: [planId]
      properties:
        id: {type: string, format: uuid}
        planId: {$ref: '#/components/schemas/PlanId'}
    OrderDeclineInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: {type: string, pattern: '\S', maxLength: 500, description: Shown to the buyer.}
    Order:
      type: object
      required: [id, number, planId, state, holderName, createdAt]
      properties:
        id: {type: string, format: uuid}
        number: {type: integer, format: int64, description: The reference of the payment.}
        planId: {$ref: '#/components/schemas/PlanId'}
        price: {$ref: '#/components/schemas/MonthlyPrice'}
        state: {$ref: '#/components/schemas/OrderState'}
        holderName: {type: string, description: The company or user that gets the plan.}
        buyerName: {type: string}
        buyerEmail: {type: string}
        declineReason: {type: string}
        createdAt: {type: string, format: date-time}
        closedAt: {type: string, format: date-time}
    OrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Order'}
        nextCursor: {type: string, nullable: true}
