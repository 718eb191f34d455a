paths:
  /sites/{id}:
    delete:
      operationId: deleteSite
      summary: Deletes a site. While it has both a customer and a company, only detaches the caller's side.
      tags: [sharing]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Deleted or detached. }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/SiteMemberPage' }
        default: { $ref: '#/components/responses/Error' }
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
          schema: { type: string, format: uuid }
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/AppointmentInput' }
      responses:
        '204': { description: Appointed. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: endAppointment
      summary: Ends the company's appointment. The site then counts against the customer's plan.
      tags: [sharing]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Ended. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AppointmentInput:
      type: object
      additionalProperties: false
      required: [companyId]
      properties:
        companyId: { type: string, format: uuid }
    SiteMember:
      type: object
      required: [userId, displayName, role, isCompanyMember]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/SiteRole' }
        companyName: { type: string }
        isCompanyMember: { type: boolean, description: Belongs to the site's managing company. }
        email: { type: string, description: Shown only to those who manage the site's members. }
    SiteMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/SiteMember' }
        nextCursor: { type: string, nullable: true }
