paths:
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
              schema: { $ref: '#/components/schemas/InvitationPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInvitation
      summary: E-mails a single-use code that only an account with that address can accept.
      tags: [invitations]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationInput' }
      responses:
        '200':
          description: The request repeats an applied one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/preview:
    post:
      operationId: previewInvitation
      summary: Shows what a code invites the user to, without using it.
      tags: [invitations]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationCodeInput' }
      responses:
        '200':
          description: The invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationSummary' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/accept:
    post:
      operationId: acceptInvitation
      summary: Uses a code.
      tags: [invitations]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationCodeInput' }
      responses:
        '200':
          description: The accepted invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationSummary' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{id}:
    delete:
      operationId: cancelInvitation
      summary: Cancels a pending invitation.
      tags: [invitations]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Cancelled. }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    InvitationKind:
      type: string
      description: The first two join the company; the others need a siteId.
      enum: [technician, company_admin, site_customer, site_company, site_professional, site_viewer]
    InvitationInput:
      type: object
      additionalProperties: false
      required: [kind, email]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/InvitationKind' }
        email: { $ref: '#/components/schemas/Email' }
        siteId: { type: string, format: uuid }
        language: { $ref: '#/components/schemas/Language' }
    Invitation:
      type: object
      required: [id, kind, email, createdAt, expiresAt, isExpired]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/InvitationKind' }
        email: { type: string }
        siteId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        isExpired: { type: boolean }
    InvitationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Invitation' }
        nextCursor: { type: string, nullable: true }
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
        code: { $ref: '#/components/schemas/SingleUseCode' }
    InvitationSummary:
      type: object
      required: [kind, inviterName, targetName]
      properties:
        kind: { $ref: '#/components/schemas/InvitationKind' }
        inviterName: { type: string }
        targetName: { type: string, description: The name of the company or site. }
        siteId: { type: string, format: uuid }
