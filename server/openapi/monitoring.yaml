paths:
  /sites/{id}/monitoring:
    get:
      operationId: getSiteMonitoring
      summary: Returns the sources that cover a site, and its forecast.
      tags: [monitoring]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The site's monitoring.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteMonitoring' }
        default: { $ref: '#/components/responses/Error' }
  /sources:
    get:
      operationId: getSources
      summary: Returns the lightning and forecast sources, whose credits must be shown beside their data.
      tags: [monitoring]
      responses:
        '200':
          description: Every configured one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonitoringSources' }
        default: { $ref: '#/components/responses/Error' }
  /forecast-overlay:
    get:
      operationId: getForecastOverlay
      summary: Returns the hazards forecast within 12 hours around the caller's sites in an area.
      description: West is greater than east when the area crosses the antimeridian.
      tags: [monitoring]
      parameters:
        - name: south
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: west
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
        - name: north
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: east
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: 150 cells at most, the earliest hazards first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ForecastOverlay' }
        default: { $ref: '#/components/responses/Error' }
  /storm-checks:
    get:
      operationId: listStormChecks
      summary: Ranks the sites to check after a strike, counter increases first, then by nearest strike.
      tags: [monitoring]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StormCheckPage' }
        default: { $ref: '#/components/responses/Error' }
  /admin/source-health:
    get:
      operationId: getSourceHealth
      summary: Returns the health of every configured source.
      tags: [monitoring]
      responses:
        '200':
          description: Lightning sources first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SourceHealthReport' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SourceKind:
      type: string
      enum: [lightning, forecast]
    SourceFailureReason:
      type: string
      enum: [unreachable, unauthorized, throttled, malformed]
    MonitoredHazard:
      type: string
      enum: [lightning, thunder, hail, wind]
    MonitoringSource:
      type: object
      required: [name, label, kind, isLive, isSimulated, accuracyM]
      properties:
        name: { type: string }
        label: { type: string }
        kind: { $ref: '#/components/schemas/SourceKind' }
        isLive: { type: boolean }
        isSimulated: { type: boolean }
        accuracyM: { type: number, format: double, description: Typical location error. }
        lastSuccessAt: { type: string, format: date-time }
        attribution: { type: string, description: The credit to show beside the source's data. }
        attributionUrl: { type: string }
    MonitoringSources:
      type: object
      required: [sources]
      properties:
        sources:
          type: array
          items: { $ref: '#/components/schemas/MonitoringSource' }
    ForecastHazard:
      type: object
      description: From the first to the last hour in which a hazard is forecast.
      required: [hazard, startsAt, endsAt]
      properties:
        hazard: { $ref: '#/components/schemas/StormHazard' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        gustKmh: { type: number, format: double }
    SiteForecast:
      type: object
      description: The hazards that start within 12 hours, the earliest first.
      required: [hazards, isSimulated]
      properties:
        hazards:
          type: array
          items: { $ref: '#/components/schemas/ForecastHazard' }
        isSimulated: { type: boolean }
    SiteMonitoring:
      type: object
      description: Has no forecast when there is no current one.
      required: [sources, uncoveredHazards]
      properties:
        sources:
          type: array
          items: { $ref: '#/components/schemas/MonitoringSource' }
        uncoveredHazards:
          type: array
          description: The hazards that no source reports at this site.
          items: { $ref: '#/components/schemas/MonitoredHazard' }
        forecast: { $ref: '#/components/schemas/SiteForecast' }
    ForecastCell:
      type: object
      required: [lat, lng, radiusM, hazards]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { type: number, format: double }
        hazards:
          type: array
          items: { $ref: '#/components/schemas/ForecastHazard' }
    ForecastOverlay:
      type: object
      required: [cells]
      properties:
        source: { $ref: '#/components/schemas/MonitoringSource' }
        cells:
          type: array
          items: { $ref: '#/components/schemas/ForecastCell' }
    StormCheck:
      type: object
      description: The strike figures cover the whole days since the first uninspected strike.
      required: [siteId, siteName, dueOn, hasCounterIncrease, groundStrikeCount, isSimulated]
      properties:
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        dueOn: { type: string, format: date }
        hasCounterIncrease: { type: boolean }
        groundStrikeCount: { type: integer }
        nearestDistanceM: { type: number, format: double }
        isSimulated: { type: boolean, description: At least one of the strikes is simulated. }
    StormCheckPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/StormCheck' }
        nextCursor: { type: string, nullable: true }
    FeedGap:
      type: object
      required: [startedAt, endedAt]
      properties:
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
    SourceHealth:
      type: object
      required: [source, expectedIntervalS, recentGaps]
      properties:
        source: { $ref: '#/components/schemas/MonitoringSource' }
        expectedIntervalS: { type: integer, description: A longer silence is an outage. }
        failureReason: { $ref: '#/components/schemas/SourceFailureReason' }
        failedAt: { type: string, format: date-time }
        recentGaps:
          type: array
          description: The last 10, newest first.
          items: { $ref: '#/components/schemas/FeedGap' }
    SourceHealthReport:
      type: object
      required: [sources]
      properties:
        sources:
          type: array
          items: { $ref: '#/components/schemas/SourceHealth' }
