paths:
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
              schema: { $ref: '#/components/schemas/SiteEventPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SiteEventKind:
      type: string
      enum: [strike, storm, sensor_fault, due, sensor_reading]
    StrikeSummary:
      type: object
      description: Strikes within a site's alert radius.
      required: [strikeCount, groundStrikeCount, simulatedCount, nearestDistanceM, lastStrikeAt]
      properties:
        strikeCount: { type: integer }
        groundStrikeCount: { type: integer, description: The others are of unknown type. }
        simulatedCount: { type: integer }
        nearestDistanceM: { type: number, format: double }
        peakCurrentKA:
          { type: number, format: double, description: The signed current of largest magnitude. }
        lastStrikeAt: { type: string, format: date-time }
    StormHazard:
      type: string
      enum: [thunder, hail, wind]
    StormDetails:
      type: object
      required: [hazards, startsAt, isForecast]
      properties:
        hazards:
          type: array
          items: { $ref: '#/components/schemas/StormHazard' }
        startsAt: { type: string, format: date-time }
        isForecast: { type: boolean, description: False for weather that a feed observed. }
        gustKmh: { type: number, format: double }
    SensorFaultReason:
      type: string
      enum: [reported, earth_resistance, silence]
    SensorFaultDetails:
      type: object
      required: [installationId, reason]
      properties:
        installationId: { type: string, format: uuid }
        installationName: { type: string }
        reason: { $ref: '#/components/schemas/SensorFaultReason' }
        earthOhm: { type: number, format: double }
    CounterIncreaseDetails:
      type: object
      required: [installationId, increase, counterReading]
      properties:
        installationId: { type: string, format: uuid }
        installationName: { type: string }
        increase: { type: integer }
        counterReading: { type: integer }
    DueDetails:
      type: object
      required: [dueOn, isLate]
      properties:
        dueOn: { type: string, format: date }
        isLate: { type: boolean }
    SiteEventDetails:
      type: object
      description: Has exactly one property, which depends on the event's kind.
      properties:
        strike: { $ref: '#/components/schemas/StrikeSummary' }
        storm: { $ref: '#/components/schemas/StormDetails' }
        sensorFault: { $ref: '#/components/schemas/SensorFaultDetails' }
        counterIncrease: { $ref: '#/components/schemas/CounterIncreaseDetails' }
        due: { $ref: '#/components/schemas/DueDetails' }
    SiteEvent:
      type: object
      description: A strike event summarizes the 30 minutes from occurredAt.
      required: [id, siteId, kind, occurredAt, isSimulated, details]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SiteEventKind' }
        occurredAt: { type: string, format: date-time }
        isSimulated: { type: boolean }
        details: { $ref: '#/components/schemas/SiteEventDetails' }
    SiteEventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/SiteEvent' }
        nextCursor: { type: string, nullable: true }
