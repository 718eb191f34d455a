paths:
  /strike-overlay:
    get:
      operationId: getStrikeOverlay
      summary: Returns the strikes of the last 24 hours in an area, grouped on a grid.
      description: West is greater than east when the area crosses the antimeridian.
      tags: [events]
      parameters:
        - {
            name: south,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Latitude' },
          }
        - {
            name: west,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Longitude' },
          }
        - {
            name: north,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Latitude' },
          }
        - {
            name: east,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Longitude' },
          }
      responses:
        '200':
          description: About 500 clusters at most, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StrikeOverlay' }
        default: { $ref: '#/components/responses/Error' }
  /sites/{id}/recent-strikes:
    get:
      operationId: getRecentStrikes
      summary: Summarizes the strikes of the last 24 hours within a site's alert radius.
      tags: [events]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecentStrikes' }
        default: { $ref: '#/components/responses/Error' }
  /sites/{id}/strike-days:
    get:
      operationId: listStrikeDays
      summary: Lists a site's permanent strike record by day and source, newest first.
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
              schema: { $ref: '#/components/schemas/StrikeDayPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    StrikeCluster:
      type: object
      description: The strikes of one grid cell, at their mean position.
      required: [lat, lng, strikeCount, lastStrikeAt, isSimulated]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        strikeCount: { type: integer }
        lastStrikeAt: { type: string, format: date-time }
        isSimulated: { type: boolean, description: At least one of the strikes is simulated. }
    StrikeOverlay:
      type: object
      required: [clusters]
      properties:
        clusters:
          type: array
          items: { $ref: '#/components/schemas/StrikeCluster' }
    RecentStrikes:
      type: object
      description: Has no summary when there was no strike.
      required: [radiusKm]
      properties:
        radiusKm: { type: number, format: double }
        summary: { $ref: '#/components/schemas/StrikeSummary' }
        completeSince:
          type: string
          format: date-time
          description: The end of the last gap in the site's lightning data, when the period has one.
    StrikeDay:
      type: object
      required: [day, source, isSimulated, strikeCount, groundStrikeCount, nearestDistanceM]
      properties:
        day: { type: string, format: date, description: In the site's time zone. }
        source: { type: string }
        sourceLabel: { type: string, description: Present while the source is configured. }
        isSimulated: { type: boolean }
        strikeCount: { type: integer }
        groundStrikeCount: { type: integer }
        nearestDistanceM: { type: number, format: double }
        peakCurrentKA: { type: number, format: double }
    StrikeDayPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/StrikeDay' }
        nextCursor: { type: string, nullable: true }
