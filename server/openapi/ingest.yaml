paths:
  /ingest/weather-events:
    post:
      operationId: ingestWeatherEvents
      summary: Stores a batch of weather events and alerts the sites near them.
      description: >-
        A batch is applied whole or not at all, and can be sent again safely. An invalid record is
        reported and the others are stored. An empty list is a heartbeat.
      tags: [ingest]
      security:
        - ingestKey: []
      x-max-body-bytes: 5242880
      x-skip-body-validation: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WeatherEventBatch' }
      responses:
        '200':
          description: What became of the records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IngestResult' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    WeatherEventKind:
      type: string
      enum: [strike, storm, wind, hail]
    DischargeType:
      type: string
      enum: [ground, cloud, unknown]
    WeatherEventInput:
      type: object
      required: [externalId, kind, lat, lng, time]
      properties:
        externalId:
          { type: string, minLength: 1, maxLength: 200, description: Unique within the source. }
        kind: { $ref: '#/components/schemas/WeatherEventKind' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        time: { type: string, format: date-time, description: At most 2 minutes ahead. }
        intensityKA:
          type: number
          format: double
          minimum: -1000
          maximum: 1000
          description: Signed peak current.
        dischargeType: { $ref: '#/components/schemas/DischargeType' }
    WeatherEventBatch:
      type: object
      required: [source, events]
      properties:
        source: { type: string, minLength: 1, maxLength: 100 }
        isSimulated: { type: boolean, description: Labels the events and their alerts. }
        events:
          type: array
          maxItems: 10000
          items: { $ref: '#/components/schemas/WeatherEventInput' }
          # The server decodes each record separately, so that a malformed one rejects no other.
          x-go-type: '[]json.RawMessage'
    RejectedWeatherEvent:
      type: object
      required: [index, reason]
      properties:
        index: { type: integer, description: Zero-based position in the batch. }
        externalId: { type: string }
        reason: { type: string, description: In English. }
    IngestResult:
      type: object
      required: [storedCount, duplicateCount, ignoredCount, rejectedEvents]
      properties:
        storedCount: { type: integer }
        duplicateCount: { type: integer }
        ignoredCount: { type: integer, description: Cloud discharges and events over 7 days old. }
        rejectedEvents:
          type: array
          items: { $ref: '#/components/schemas/RejectedWeatherEvent' }
