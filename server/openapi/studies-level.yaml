components:
  schemas:
    LevelDefinition:
      type: object
      required: [kind, inputs]
      properties:
        kind: { $ref: '#/components/schemas/StudyKind' }
        inputs: { $ref: '#/components/schemas/LevelInputs' }
    LevelInputs:
      description: Takes flashDensity or thunderstormDays. An absent building answer means an ordinary building.
      type: object
      additionalProperties: false
      required: [lengthM, widthM, heightM, locationFactor]
      properties:
        lengthM: { $ref: '#/components/schemas/StructureSideM' }
        widthM: { $ref: '#/components/schemas/StructureSideM' }
        heightM: { $ref: '#/components/schemas/StructureHeightM' }
        flashDensity:
          description: Ng in flashes per km² per year, from 0.1 to 20. The error for a higher value points to the risk assessment.
          type: number
          format: double
        thunderstormDays: { $ref: '#/components/schemas/ThunderstormDays' }
        flashDensitySource: { $ref: '#/components/schemas/FlashDensitySource' }
        locationFactor: { $ref: '#/components/schemas/LocationFactor' }
        structureMaterial: { $ref: '#/components/schemas/BuildingMaterial' }
        roofMaterial: { $ref: '#/components/schemas/BuildingMaterial' }
        contents: { $ref: '#/components/schemas/BuildingContents' }
        occupancy: { $ref: '#/components/schemas/BuildingOccupancy' }
        consequences: { $ref: '#/components/schemas/StrikeConsequences' }
    BuildingMaterial:
      type: string
      enum: [metal, ordinary, combustible]
    BuildingContents:
      type: string
      enum: [low_value, ordinary, high_value, irreplaceable]
    BuildingOccupancy:
      type: string
      enum: [unoccupied, ordinary, difficult_evacuation]
    StrikeConsequences:
      type: string
      enum: [ordinary, service_continuity, environmental]
    RequiredLevel:
      type: string
      enum: [none, IV, III, II, I]
    LevelCalculation:
      type: object
      required:
        [kind, method, inputs, flashDensity, flashDensityOrigin, ae, nd, nc, simplifiedLevel, level]
      properties:
        kind: { $ref: '#/components/schemas/StudyKind' }
        method: { $ref: '#/components/schemas/StudyMethod' }
        inputs: { $ref: '#/components/schemas/LevelInputs' }
        flashDensity: { type: number, format: double }
        flashDensityOrigin: { $ref: '#/components/schemas/FlashDensityOrigin' }
        ae: { description: Collection area in m²., type: number, format: double }
        nd: { description: Expected strikes per year., type: number, format: double }
        nc: { description: Tolerable strikes per year., type: number, format: double }
        efficiency:
          description: 1 − nc/nd. Absent when nd does not exceed nc.
          type: number
          format: double
        simplifiedLevel: { $ref: '#/components/schemas/RequiredLevel' }
        coefficientMethod: { $ref: '#/components/schemas/CoefficientMethodResult' }
        level: { $ref: '#/components/schemas/RequiredLevel' }
    CoefficientMethodResult:
      description: Present when c exceeds 1. The stricter of its level and simplifiedLevel is the study's level.
      type: object
      required: [c2, c3, c4, c5, c, nc, level, needsAdditionalMeasures]
      properties:
        c2: { type: number, format: double }
        c3: { type: number, format: double }
        c4: { type: number, format: double }
        c5: { type: number, format: double }
        c: { description: The product of c2 to c5., type: number, format: double }
        nc: { type: number, format: double }
        efficiency: { type: number, format: double }
        level: { $ref: '#/components/schemas/RequiredLevel' }
        needsAdditionalMeasures:
          description: The efficiency exceeds 0.98, which level I alone does not reach.
          type: boolean
