paths:
  /geocode:
    get:
      operationId: geocodeAddress
      summary: Finds an address's town. Several results mean that the name is ambiguous.
      tags: [sites]
      parameters:
        - name: address
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 500 }
      responses:
        '200':
          description: Up to ten towns, the most likely first; none when the town is unknown.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocalityList' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Locality:
      type: object
      required: [name, country, countryName, lat, lng]
      properties:
        name: { type: string }
        country: { type: string, description: ISO 3166-1 alpha-2. }
        countryName: { type: string, description: In the user's language. }
        nearbyCity: { type: string, description: A larger town that tells namesakes apart. }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    LocalityList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Locality' }
