paths:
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
              schema: { $ref: '#/components/schemas/PlanOfferList' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Error' }
  /subscription/preview:
    get:
      operationId: previewPlanChange
      summary: Shows what a plan would make read-only. Changes nothing.
      tags: [subscription]
      parameters:
        - name: planId
          in: query
          required: true
          schema: { $ref: '#/components/schemas/PlanId' }
      responses:
        '200':
          description: The effects.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlanChangePreview' }
        default: { $ref: '#/components/responses/Error' }
  /subscription/orders:
    post:
      operationId: createOrder
      summary: Orders a plan, and cancels the pending order if there is one.
      tags: [subscription]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderInput' }
      responses:
        '200':
          description: The request repeats an applied one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        '201':
          description: The free plan applies at once; any other waits for a platform admin.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /subscription/orders/{id}:
    delete:
      operationId: cancelOrder
      summary: Cancels a pending order.
      tags: [subscription]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Cancelled. }
        default: { $ref: '#/components/responses/Error' }
  /admin/orders:
    get:
      operationId: listOrders
      summary: Lists orders, the newest first.
      tags: [admin]
      parameters:
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/OrderState' }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPage' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/OrderDeclineInput' }
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    MonthlyPrice:
      type: object
      required: [amount, currency]
      properties:
        amount: { type: number, format: double }
        currency: { type: string, description: ISO 4217. }
    PlanOffer:
      type: object
      description: Without a price, the plan is priced on request.
      required: [plan]
      properties:
        plan: { $ref: '#/components/schemas/Plan' }
        price: { $ref: '#/components/schemas/MonthlyPrice' }
    PlanOfferList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PlanOffer' }
    Subscription:
      type: object
      required: [plan, siteCount, userCount, canManage, isActivationImmediate]
      properties:
        plan: { $ref: '#/components/schemas/Plan' }
        siteCount: { type: integer, description: The sites that count against the plan. }
        userCount: { type: integer }
        canManage: { type: boolean, description: False for a technician of a company. }
        isActivationImmediate:
          { type: boolean, description: An order takes effect without a platform admin. }
        latestOrder: { $ref: '#/components/schemas/Order' }
    PlanFeature:
      type: string
      enum: [alerts, studies, reports, directoryListing]
    PlanChangePreview:
      type: object
      required: [readOnlySiteCount, readOnlySiteNames, readOnlyUserNames, lostFeatures]
      properties:
        readOnlySiteCount: { type: integer }
        readOnlySiteNames:
          type: array
          description: The first ten.
          items: { type: string }
        readOnlyUserNames:
          type: array
          items: { type: string }
        lostFeatures:
          type: array
          items: { $ref: '#/components/schemas/PlanFeature' }
    OrderState:
      type: string
      enum: [pending, activated, declined, cancelled]
    OrderInput:
      type: object
      additionalProperties: false
      required: [planId]
      properties:
        id: { type: string, format: uuid }
        planId: { $ref: '#/components/schemas/PlanId' }
    OrderDeclineInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, pattern: '\S', maxLength: 500, description: Shown to the buyer. }
    Order:
      type: object
      required: [id, number, planId, state, holderName, createdAt]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer, format: int64, description: The reference of the payment. }
        planId: { $ref: '#/components/schemas/PlanId' }
        price: { $ref: '#/components/schemas/MonthlyPrice' }
        state: { $ref: '#/components/schemas/OrderState' }
        holderName: { type: string, description: The company or user that gets the plan. }
        buyerName: { type: string }
        buyerEmail: { type: string }
        declineReason: { type: string }
        createdAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
    OrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Order' }
        nextCursor: { type: string, nullable: true }
