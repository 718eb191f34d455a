components:
  schemas:
    RiskDefinition:
      type: object
      required: [kind, inputs]
      properties:
        kind: { $ref: '#/components/schemas/StudyKind' }
        inputs: { $ref: '#/components/schemas/RiskInputs' }
    RiskInputs:
      description: Takes flashDensity or thunderstormDays. An absent protection measure earns no credit.
      type: object
      additionalProperties: false
      required:
        [
          lengthM,
          widthM,
          heightM,
          locationFactor,
          lpsClass,
          entranceSpdLevel,
          coordinatedSpdLevel,
          lines,
          zones,
        ]
      properties:
        lengthM: { $ref: '#/components/schemas/StructureSideM' }
        widthM: { $ref: '#/components/schemas/StructureSideM' }
        heightM: { $ref: '#/components/schemas/StructureHeightM' }
        protrusionHeightM: { $ref: '#/components/schemas/StructureHeightM' }
        flashDensity:
          description: Ng in flashes per km² per year.
          type: number
          format: double
          minimum: 0.01
          maximum: 100
        thunderstormDays: { $ref: '#/components/schemas/ThunderstormDays' }
        flashDensitySource: { $ref: '#/components/schemas/FlashDensitySource' }
        locationFactor: { $ref: '#/components/schemas/LocationFactor' }
        lpsClass: { $ref: '#/components/schemas/LpsClass' }
        entranceSpdLevel: { $ref: '#/components/schemas/SpdLevel' }
        coordinatedSpdLevel: { $ref: '#/components/schemas/SpdLevel' }
        shieldMeshWidthM: { $ref: '#/components/schemas/ShieldMeshWidthM' }
        lines:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/RiskLine' }
        zones:
          type: array
          minItems: 1
          maxItems: 20
          items: { $ref: '#/components/schemas/RiskZone' }
    LpsClass:
      description: I_framework adds a continuous metal or reinforced framework; I_metal_roof adds a metal roof to that.
      type: string
      enum: [none, IV, III, II, I, I_framework, I_metal_roof]
    SpdLevel:
      description: I_enhanced (probability 0.005) and I_maximum (0.001) are better than level I requires.
      type: string
      enum: [none, III_IV, II, I, I_enhanced, I_maximum]
    ShieldMeshWidthM:
      description: Mesh width of a spatial shield around the structure or a zone.
      type: number
      format: double
      minimum: 0.01
      maximum: 20

    RiskLine:
      type: object
      additionalProperties: false
      required: [name, kind, lengthM, routing, environment, withstandVoltageKv]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        kind: { $ref: '#/components/schemas/LineKind' }
        lengthM: { type: number, format: double, minimum: 1, maximum: 10000 }
        routing: { $ref: '#/components/schemas/LineRouting' }
        environment: { $ref: '#/components/schemas/LineEnvironment' }
        withstandVoltageKv: { $ref: '#/components/schemas/WithstandVoltageKv' }
        hasTransformer:
          description: A high-voltage line with a transformer at the structure.
          type: boolean
        shielding: { $ref: '#/components/schemas/LineShielding' }
        internalWiring: { $ref: '#/components/schemas/InternalWiring' }
        adjacentStructure: { $ref: '#/components/schemas/AdjacentStructure' }
    LineKind:
      type: string
      enum: [power, telecom]
    LineRouting:
      type: string
      enum: [overhead, buried, buried_in_mesh]
    LineEnvironment:
      type: string
      enum: [rural, suburban, urban, urban_tall]
    WithstandVoltageKv:
      type: number
      format: double
      enum: [1, 1.5, 2.5, 4, 6]
      x-go-type: float64
    LineShielding:
      description: A bonded shield has a high (5 to 20 Ω/km), medium (1 to 5) or low (up to 1) resistance.
      type: string
      enum:
        [
          unshielded,
          multi_grounded_neutral,
          unbonded,
          bonded_high_resistance,
          bonded_medium_resistance,
          bonded_low_resistance,
          isolated,
        ]
    InternalWiring:
      type: string
      enum: [large_loops, medium_loops, small_loops, shielded]
    AdjacentStructure:
      description: The structure at the far end of a line.
      type: object
      additionalProperties: false
      required: [lengthM, widthM, heightM, locationFactor]
      properties:
        lengthM: { $ref: '#/components/schemas/StructureSideM' }
        widthM: { $ref: '#/components/schemas/StructureSideM' }
        heightM: { $ref: '#/components/schemas/StructureHeightM' }
        locationFactor: { $ref: '#/components/schemas/LocationFactor' }

    RiskZone:
      type: object
      additionalProperties: false
      required:
        [
          name,
          isOutdoor,
          personCount,
          hoursPerYear,
          surfaceType,
          touchProtection,
          fireRisk,
          fireProtection,
          panicLevel,
          occupancyType,
        ]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        isOutdoor: { type: boolean }
        personCount: { type: integer, minimum: 0, maximum: 100000 }
        hoursPerYear: { type: number, format: double, minimum: 0, maximum: 8760 }
        surfaceType: { $ref: '#/components/schemas/SurfaceType' }
        touchProtection: { $ref: '#/components/schemas/TouchProtection' }
        lineTouchProtection: { $ref: '#/components/schemas/LineTouchProtection' }
        fireRisk: { $ref: '#/components/schemas/FireRisk' }
        fireProtection: { $ref: '#/components/schemas/FireProtection' }
        panicLevel: { $ref: '#/components/schemas/PanicLevel' }
        occupancyType: { $ref: '#/components/schemas/OccupancyType' }
        shieldMeshWidthM: { $ref: '#/components/schemas/ShieldMeshWidthM' }
    SurfaceType:
      type: string
      enum: [concrete, ceramic, gravel, asphalt]
    TouchProtection:
      type: string
      enum: [none, warning_signs, insulation, equipotential_ground, barrier]
    LineTouchProtection:
      type: string
      enum: [none, warning_signs, insulation, barrier]
    FireRisk:
      type: string
      enum: [none, low, ordinary, high, explosion_zone_2, explosion_zone_1, explosion_zone_0]
    FireProtection:
      type: string
      enum: [none, manual, automatic]
    PanicLevel:
      type: string
      enum: [none, low, average, difficult_evacuation, high]
    OccupancyType:
      type: string
      enum:
        [
          residential,
          commercial,
          industrial,
          public,
          entertainment,
          hospital,
          intensive_care,
          other,
        ]
