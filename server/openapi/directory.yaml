paths:
  /countries:
    get:
      operationId: listCountries
      summary: List every country, named and sorted in one language
      tags: [directory]
      parameters:
        - name: language
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: The countries
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CountryList' }
        default: { $ref: '#/components/responses/Error' }
  /directory:
    get:
      operationId: searchDirectory
      summary: Search the listed companies, in the order of their names
      tags: [directory]
      parameters:
        - name: query
          in: query
          description: Part of the company's name. Accents and case are ignored.
          schema: { type: string, maxLength: 100 }
        - name: country
          in: query
          schema: { type: string, pattern: '^[A-Za-z]{2}$' }
        - name: region
          in: query
          description: Part of the name of a region that the company serves. Accents and case are ignored.
          schema: { type: string, maxLength: 100 }
        - name: skill
          in: query
          schema: { $ref: '#/components/schemas/Skill' }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of companies
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DirectoryEntryPage' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/DirectoryEntry' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/CompanyListings' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: submitListing
      summary: Submit the company's listing for review
      description: >-
        The submission copies the company's current name, country, contact details and logo, and replaces
        an earlier submission. A published listing stays public until the submission is approved.
      tags: [directory]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListingInput' }
      responses:
        '200':
          description: The listings
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CompanyListings' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: withdrawListing
      summary: Take the company out of the directory and cancel its submission
      tags: [directory]
      responses:
        '204': { description: Withdrawn }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    Country:
      type: object
      required: [code, name]
      properties:
        code: { type: string, description: ISO 3166-1 alpha-2 }
        name: { type: string }
    CountryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Country' } }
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
        id: { type: string, format: uuid, description: The company's id }
        listingId: { type: string, format: uuid }
        name: { type: string }
        country: { type: string, description: ISO 3166-1 alpha-2 }
        description: { type: string }
        regions: { type: array, items: { type: string } }
        skills: { type: array, items: { $ref: '#/components/schemas/Skill' } }
        certifications: { type: array, items: { type: string } }
        address: { type: string }
        phone: { type: string }
        email: { type: string }
        website: { type: string }
        hasLogo: { type: boolean }
        verified: { type: boolean }
    DirectoryEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DirectoryEntry' } }
        nextCursor: { type: string, nullable: true }
    ListingInput:
      type: object
      additionalProperties: false
      required: [description, regions, skills, certifications]
      properties:
        description: { type: string, pattern: '\S', maxLength: 2000 }
        regions:
          type: array
          minItems: 1
          maxItems: 30
          items: { type: string, pattern: '\S', maxLength: 80 }
        skills:
          type: array
          minItems: 1
          maxItems: 9
          uniqueItems: true
          items: { $ref: '#/components/schemas/Skill' }
        certifications:
          type: array
          maxItems: 20
          items: { type: string, pattern: '\S', maxLength: 80 }
    ListingState:
      type: string
      enum: [pending, approved, rejected]
    Listing:
      type: object
      required: [id, state, entry, registrationNumber, submittedAt]
      properties:
        id: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/ListingState' }
        entry: { $ref: '#/components/schemas/DirectoryEntry' }
        registrationNumber: { type: string, description: For the reviewer. It is not public. }
        submittedAt: { type: string, format: date-time }
        rejectionReason: { type: string }
    CompanyListings:
      type: object
      properties:
        published: { $ref: '#/components/schemas/Listing' }
        submitted: { $ref: '#/components/schemas/Listing' }
