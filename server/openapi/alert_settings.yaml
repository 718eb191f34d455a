paths:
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
              schema: { $ref: '#/components/schemas/AlertChannelSettings' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateAlertChannels
      summary: Sets the user's channels for one alert kind.
      tags: [alerts]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertChannels' }
      responses:
        '200':
          description: The channels.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertChannelSettings' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/TestAlertResult' }
        default: { $ref: '#/components/responses/Error' }
  /me/push-device:
    put:
      operationId: registerPushDevice
      summary: Registers the device of this sign-in for push, until it signs out.
      tags: [alerts]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushDeviceInput' }
      responses:
        '204': { description: Registered. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unregisterPushDevice
      summary: Removes the registration of this sign-in's device.
      tags: [alerts]
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }
  /alert-radius:
    put:
      operationId: updateAlertRadius
      summary: Sets the radii of one site, or of every site that the user can edit.
      tags: [alerts]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertRadiusInput' }
      responses:
        '200':
          description: The number of sites that now have these radii.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertRadiusResult' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AlertChannels:
      type: object
      additionalProperties: false
      required: [kind, isPushEnabled, isEmailEnabled]
      properties:
        kind: { $ref: '#/components/schemas/AlertKind' }
        isPushEnabled: { type: boolean }
        isEmailEnabled: { type: boolean }
    AlertChannelSettings:
      type: object
      required: [channels, isIncludedInPlan, deviceNames]
      properties:
        channels:
          type: array
          items: { $ref: '#/components/schemas/AlertChannels' }
        isIncludedInPlan:
          type: boolean
          description: The user's plan, or that of one of their sites, includes push and e-mail.
        deviceNames:
          type: array
          items: { type: string }
    TestAlertResult:
      type: object
      required: [deviceCount, isEmailQueued]
      properties:
        deviceCount: { type: integer }
        isEmailQueued: { type: boolean }
    PushDeviceInput:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
    AlertRadiusInput:
      type: object
      additionalProperties: false
      required: [alertRadiusKm]
      properties:
        siteId: { type: string, format: uuid, description: Every editable site when absent. }
        alertRadiusKm: { type: number, format: double, minimum: 1, maximum: 20 }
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
        siteCount: { type: integer }
