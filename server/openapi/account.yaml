paths:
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
            schema: { $ref: '#/components/schemas/PasswordResetRequestInput' }
      responses:
        '204': { description: Accepted. }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/PasswordResetInput' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /me:
    delete:
      operationId: deleteAccount
      summary: Ends the account's sessions and access at once. A job then removes its data.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordConfirmation' }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: changePassword
      summary: Changes the password and ends every other session.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChangeInput' }
      responses:
        '204': { description: Changed. }
        default: { $ref: '#/components/responses/Error' }
  /me/email-changes:
    post:
      operationId: requestEmailChange
      summary: E-mails a code to the address that the account is to take.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailChangeRequestInput' }
      responses:
        '204': { description: Accepted. }
        default: { $ref: '#/components/responses/Error' }
  /me/email-changes/confirm:
    post:
      operationId: changeEmail
      summary: Gives the account the address that received the code.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailChangeInput' }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportAccountData
      summary: Returns the user's personal data.
      tags: [account]
      responses:
        '200':
          description: >-
            One JSON file for each kind of record, the photos and documents of the user's own sites, the
            reports received from other companies, and the photos sent in messages.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    CurrentPassword: { type: string, minLength: 1, maxLength: 72 }
    PasswordConfirmation:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/CurrentPassword' }
    PasswordChangeInput:
      type: object
      additionalProperties: false
      required: [password, newPassword]
      properties:
        password: { $ref: '#/components/schemas/CurrentPassword' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    PasswordResetRequestInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetInput:
      type: object
      additionalProperties: false
      required: [email, code, newPassword]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/SingleUseCode' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    EmailChangeRequestInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/CurrentPassword' }
    EmailChangeInput:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/SingleUseCode' }
