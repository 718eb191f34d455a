paths:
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
              schema: { $ref: '#/components/schemas/CompanyMemberList' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/CompanyMemberInput' }
      responses:
        '204': { description: Changed. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeCompanyMember
      summary: Removes a member and ends their sessions. Any member can remove themselves.
      tags: [company]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: successorId
          in: query
          description: The member who takes over their sites and open defects. Admins only.
          schema: { type: string, format: uuid }
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }
  /company/members/{id}/handover:
    post:
      operationId: handOverCompany
      summary: Makes the member an admin, and the user a technician.
      tags: [company]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Handed over. }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/AssignmentPage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/AssignmentChangeInput' }
      responses:
        '204': { description: Changed. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    CompanyRole:
      type: string
      enum: [technician, company_admin]
    CompanyMemberInput:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/CompanyRole' }
    CompanyMember:
      type: object
      required: [id, displayName, email, role, isReadOnly, joinedAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/CompanyRole' }
        isReadOnly: { type: boolean, description: The member is beyond the plan's user limit. }
        joinedAt: { type: string, format: date-time }
    CompanyMemberList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/CompanyMember' }
    AssignmentChangeInput:
      type: object
      additionalProperties: false
      required: [addedSiteIds, removedSiteIds]
      properties:
        addedSiteIds:
          type: array
          maxItems: 10000
          items: { type: string, format: uuid }
        removedSiteIds:
          type: array
          maxItems: 10000
          items: { type: string, format: uuid }
    AssignmentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/RecordReference' }
        nextCursor: { type: string, nullable: true }
