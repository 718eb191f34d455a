components:
  schemas:
    EseDefinition:
      type: object
      required: [kind, inputs]
      properties:
        kind: { $ref: '#/components/schemas/StudyKind' }
        inputs: { $ref: '#/components/schemas/EseInputs' }
    EseInputs:
      description: Mast heights and point elevations are measured from one reference plane.
      type: object
      additionalProperties: false
      required: [level, masts]
      properties:
        level: { $ref: '#/components/schemas/ProtectionLevel' }
        masts:
          type: array
          minItems: 1
          maxItems: 20
          items: { $ref: '#/components/schemas/EseMast' }
        points:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/EsePoint' }
          x-go-type-skip-optional-pointer: true
        isRadiusReduced:
          description: Reduces every radius by 40 %.
          type: boolean
        buildingHeightM: { $ref: '#/components/schemas/StructureHeightM' }
        origin: { $ref: '#/components/schemas/EseOrigin' }
    EseOrigin:
      description: The position that drawings measure offsets from. It changes no result.
      type: object
      additionalProperties: false
      required: [lat, lng, isGeoreferenced]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isGeoreferenced:
          description: False when the site had no position, so that only the distances between coordinates have a meaning.
          type: boolean
    EseMast:
      type: object
      additionalProperties: false
      required: [lat, lng, heightM, deltaTUs]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        heightM:
          description: Height of the tip. Under 2 m the answer is 422 mast_too_short.
          type: number
          format: double
          maximum: 300
        deltaTUs:
          description: Triggering advance. A value above 60 is computed as 60.
          type: number
          format: double
          minimum: 10
          maximum: 200
    EsePoint:
      type: object
      additionalProperties: false
      required: [name, lat, lng, elevationM]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        elevationM: { type: number, format: double, minimum: -300, maximum: 300 }
        isCorner:
          description: Drawings join the corners, in order, into the building's outline.
          type: boolean
    EseCalculation:
      type: object
      required:
        [
          kind,
          method,
          inputs,
          level,
          rpM,
          sphereRadiusM,
          reductionFactor,
          masts,
          points,
          coveredPointCount,
          needsAnotherRod,
          downConductorCount,
          dedicatedDownConductorCount,
          maxEarthResistanceOhm,
          needsSideProtection,
        ]
      properties:
        kind: { $ref: '#/components/schemas/StudyKind' }
        method: { $ref: '#/components/schemas/StudyMethod' }
        inputs: { $ref: '#/components/schemas/EseInputs' }
        level: { $ref: '#/components/schemas/ProtectionLevel' }
        rpM:
          description: Protection radius of the first mast at the reference plane.
          type: number
          format: double
        sphereRadiusM: { description: r of the level., type: number, format: double }
        reductionFactor: { description: 1 or 0.6., type: number, format: double }
        masts:
          description: In the order of the inputs.
          type: array
          items: { $ref: '#/components/schemas/EseMastResult' }
        points:
          description: In the order of the inputs.
          type: array
          items: { $ref: '#/components/schemas/EsePointResult' }
        coveredPointCount: { type: integer }
        minimumDeltaTUs:
          description: The smallest whole ΔT that covers every point when no rod has less. Absent when all are covered or no ΔT covers them.
          type: number
          format: double
        minimumMastHeightM:
          description: The smallest height, in steps of 0.1 m, that covers every point when no mast is lower. Absent when all are covered or no height covers them.
          type: number
          format: double
        needsAnotherRod:
          description: A point is uncovered, and neither ΔT alone nor height alone covers them all.
          type: boolean
        downConductorCount: { description: The minimum for a non-isolated system., type: integer }
        dedicatedDownConductorCount: { type: integer }
        maxEarthResistanceOhm: { type: number, format: double }
        needsSideProtection:
          description: buildingHeightM, or the span of the elevations, exceeds 60 m.
          type: boolean
    EseMastResult:
      type: object
      required: [deltaTUs, isDeltaTCapped, rpM]
      properties:
        deltaTUs: { description: The value used in the formula., type: number, format: double }
        isDeltaTCapped: { type: boolean }
        rpM: { description: At the reference plane., type: number, format: double }
    EsePointResult:
      type: object
      required: [name, mastIndex, heightM, distanceM, rpM, marginM, isCovered, isMastTooShort]
      properties:
        name: { type: string }
        mastIndex: { description: The mast that leaves the largest margin., type: integer }
        heightM:
          { description: Height h of that tip above the point., type: number, format: double }
        distanceM: { description: Horizontal distance to that mast., type: number, format: double }
        rpM: { type: number, format: double }
        marginM: { description: rpM − distanceM., type: number, format: double }
        isCovered: { type: boolean }
        isMastTooShort: { description: heightM is under 2 m., type: boolean }
