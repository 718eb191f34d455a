paths:
  /installations/{id}/sensors:
    get:
      operationId: listSensors
      summary: Lists the sensors of an installation, which has 10 at most.
      tags: [sensors]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SensorPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: pairSensor
      summary: Pairs a sensor with an installation and returns its key, which cannot be read again.
      tags: [sensors]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SensorInput' }
      responses:
        '200':
          description: A repeat, which replaces the key. Once the sensor has reported, a repeat gets 409.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SensorPairing' }
        '201':
          description: Paired.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SensorPairing' }
        default: { $ref: '#/components/responses/Error' }
  /sensors/{id}:
    get:
      operationId: getSensor
      summary: Returns a sensor with the readings for its charts.
      tags: [sensors]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The sensor.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SensorHistory' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateSensor
      summary: Replaces a sensor's settings. Its key stays valid.
      tags: [sensors]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SensorInput' }
      responses:
        '200':
          description: Updated.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sensor' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeSensor
      summary: Revokes a sensor's key. Its counter values and events stay in the site's history.
      tags: [sensors]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Error' }
  /ingest/sensor-readings:
    post:
      operationId: ingestSensorReadings
      summary: Stores the readings of one plain JSON message.
      tags: [ingest]
      security:
        - sensorKey: []
      x-max-body-bytes: 100000
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SensorPayload' }
      responses:
        '200':
          description: Accepted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SensorIngestResult' }
        default: { $ref: '#/components/responses/Error' }
  /ingest/things-stack-uplinks:
    post:
      operationId: ingestThingsStackUplink
      summary: Stores the readings of a webhook message from The Things Stack.
      description: Messages of another device or type, and simulated ones, store no reading.
      tags: [ingest]
      security:
        - sensorKey: []
      x-max-body-bytes: 100000
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ThingsStackMessage' }
      responses:
        '200':
          description: Accepted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SensorIngestResult' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    sensorKey:
      type: http
      scheme: bearer
      description: The key that pairing a sensor returns.
  schemas:
    SensorFieldName:
      type: string
      description: A property of the sensor's messages. Dots separate the levels of a nested one.
      pattern: '^\S+$'
      maxLength: 100
    SensorInput:
      type: object
      additionalProperties: false
      description: The field names default to strike_count, earth_ohm and fault.
      required: [name]
      properties:
        id: { type: string, format: uuid, description: Chosen by the client on create. }
        version: { type: integer, minimum: 1, description: Required on update. }
        name: { $ref: '#/components/schemas/Name' }
        deviceEui:
          type: string
          pattern: '^[0-9A-Fa-f]{16}$'
          description: Required for a device that reports through The Things Stack.
        countField: { $ref: '#/components/schemas/SensorFieldName' }
        earthField: { $ref: '#/components/schemas/SensorFieldName' }
        faultField: { $ref: '#/components/schemas/SensorFieldName' }
    Sensor:
      type: object
      required:
        [id, version, siteId, installationId, name, countField, earthField, faultField, ingestUrl]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        siteId: { type: string, format: uuid }
        installationId: { type: string, format: uuid }
        name: { type: string }
        deviceEui: { type: string }
        countField: { type: string }
        earthField: { type: string }
        faultField: { type: string }
        ingestUrl: { type: string, description: Where the sensor posts its messages. }
        strikeCount: { type: integer }
        earthOhm: { type: number, format: double }
        lastSeenAt:
          { type: string, format: date-time, description: The last message with a reading. }
        lastTestedAt: { type: string, format: date-time, description: The last simulated uplink. }
        unmatchedFields:
          type: array
          description: The fields of the last message, when it had no valid reading.
          items: { type: string }
        faultReason: { $ref: '#/components/schemas/SensorFaultReason' }
        faultSince: { type: string, format: date-time }
    SensorPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Sensor' }
        nextCursor: { type: string, nullable: true }
    SensorPairing:
      type: object
      required: [sensor, key]
      properties:
        sensor: { $ref: '#/components/schemas/Sensor' }
        key: { type: string }
    SensorReadingKind:
      type: string
      enum: [strike_count, earth_ohm, fault]
    SensorReading:
      type: object
      required: [kind, time, value]
      properties:
        kind: { $ref: '#/components/schemas/SensorReadingKind' }
        time: { type: string, format: date-time }
        value: { type: number, format: double }
    SensorHistory:
      type: object
      required: [sensor, readings]
      properties:
        sensor: { $ref: '#/components/schemas/Sensor' }
        readings:
          type: array
          description: Of each kind, the latest 24 and the first of each of the last 90 days, oldest first.
          items: { $ref: '#/components/schemas/SensorReading' }
    SensorPayload:
      type: object
      description: The sensor's configured fields. A plain message can add `time`, in RFC 3339.
      additionalProperties: true
    ThingsStackMessage:
      type: object
      properties:
        end_device_ids:
          type: object
          x-go-type-skip-optional-pointer: true
          properties:
            dev_eui: { type: string, x-go-type-skip-optional-pointer: true }
        received_at: { type: string, format: date-time }
        simulated: { type: boolean, x-go-type-skip-optional-pointer: true }
        uplink_message:
          type: object
          properties:
            decoded_payload: { $ref: '#/components/schemas/SensorPayload' }
    SensorIngestResult:
      type: object
      required: [readingCount]
      properties:
        readingCount: { type: integer, description: The readings that the message had. }
