paths:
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
              schema: { $ref: '#/components/schemas/ConversationPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: openConversation
      summary: Create a conversation, or get the one that the same parties already have
      tags: [messaging]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConversationInput' }
      responses:
        '200':
          description: The existing conversation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        '201':
          description: The new conversation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/ConversationMemberPage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/ReadPositionInput' }
      responses:
        '200':
          description: The conversation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/BlockedUserPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: blockUser
      summary: Block a member of one of the caller's conversations, in every conversation
      tags: [messaging]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BlockInput' }
      responses:
        '204': { description: Blocked }
        default: { $ref: '#/components/responses/Error' }
  /blocks/{id}:
    delete:
      operationId: unblockUser
      summary: Unblock a user
      tags: [messaging]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Unblocked }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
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
        id: { type: string, format: uuid }
        memberIds: { type: array, maxItems: 20, items: { type: string, format: uuid } }
        siteId: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
    ConversationKind:
      type: string
      enum: [direct, site, company]
    Conversation:
      type: object
      required:
        [id, kind, title, memberIds, unreadCount, lastSequence, readSequence, othersReadSequence]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ConversationKind' }
        title:
          type: string
          description: The name of the site or of the other party. Empty when the other party deleted their account.
        memberIds: { type: array, items: { type: string, format: uuid } }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        companyId: { type: string, format: uuid }
        logoListingId:
          type: string
          format: uuid
          description: The listing whose logo stands for the other party
        unreadCount: { type: integer }
        lastSequence: { type: integer, description: The sequence number of the latest message }
        readSequence:
          { type: integer, description: The highest sequence number that the caller has read }
        othersReadSequence:
          { type: integer, description: The highest sequence number that a recipient has read }
        lastMessage: { $ref: '#/components/schemas/Message' }
    ConversationPage:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        nextCursor: { type: string, nullable: true }
        unreadCount:
          type: integer
          description: The unread messages of all the caller's conversations, counted up to 100
    ConversationMember:
      type: object
      required: [id, displayName, isBlocked]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        companyName: { type: string }
        isBlocked: { type: boolean, description: Whether the caller has blocked this member }
    ConversationMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ConversationMember' } }
        nextCursor: { type: string, nullable: true }
    ConversationRoomInput:
      type: object
      additionalProperties: false
      description: The payload of the socket events `conversation:join` and `conversation:leave`.
      required: [conversationId]
      properties:
        conversationId: { type: string, format: uuid }
    ReadPositionInput:
      type: object
      additionalProperties: false
      required: [sequence]
      properties:
        sequence: { type: integer, minimum: 0, maximum: 2147483647 }
    BlockInput:
      type: object
      additionalProperties: false
      required: [conversationId, userId]
      properties:
        conversationId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
    BlockedUser:
      type: object
      required: [id, displayName, blockedAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        blockedAt: { type: string, format: date-time }
    BlockedUserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedUser' } }
        nextCursor: { type: string, nullable: true }
