paths:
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
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCompany
      summary: Creates a company for a professional who has none, and makes them its admin.
      tags: [company]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompanyInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/CompanyInput' }
      responses:
        '200':
          description: The company.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCompany
      summary: Deletes the company. A site that has a customer stays with that customer.
      tags: [company]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordConfirmation' }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '200':
          description: The company.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCompanyLogo
      summary: Removes the company's logo.
      tags: [company]
      responses:
        '200':
          description: The company.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    CompanyInput:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        version: { type: integer, minimum: 1, description: Required on update. }
        name: { $ref: '#/components/schemas/Name' }
        country: { type: string, pattern: '^[A-Z]{2}$', description: ISO 3166-1 alpha-2. }
        address: { type: string, maxLength: 500 }
        phone: { type: string, maxLength: 50 }
        email: { $ref: '#/components/schemas/Email' }
        website: { type: string, maxLength: 200, description: The scheme is https when absent. }
        registrationNumber: { type: string, maxLength: 100 }
    Company:
      type: object
      required: [id, version, name, listed, verified]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        name: { type: string }
        country: { type: string }
        address: { type: string }
        phone: { type: string }
        email: { type: string }
        website: { type: string }
        registrationNumber: { type: string }
        logoId: { type: string, description: Changes with each upload; absent without a logo. }
        listed: { type: boolean }
        verified: { type: boolean }
