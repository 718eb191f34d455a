components:
  schemas:
    ConventionalDefinition:
      type: object
      required: [kind, inputs]
      properties:
        kind: { $ref: '#/components/schemas/StudyKind' }
        inputs: { $ref: '#/components/schemas/ConventionalInputs' }
    ConventionalInputs:
      type: object
      additionalProperties: false
      required: [level, lengthM, widthM, heightM, rodHeightM]
      properties:
        level: { $ref: '#/components/schemas/ProtectionLevel' }
        lengthM: { $ref: '#/components/schemas/StructureSideM' }
        widthM: { $ref: '#/components/schemas/StructureSideM' }
        heightM: { $ref: '#/components/schemas/StructureHeightM' }
        rodHeightM:
          description: Height of the tip above the roof.
          type: number
          format: double
          minimum: 0.1
          maximum: 300
        conductorLengthM:
          description: Length from the point of the separation distance to the nearest bonding point. Defaults to heightM.
          type: number
          format: double
          minimum: 0.1
          maximum: 1000
        separationMaterial: { $ref: '#/components/schemas/SeparationMaterial' }
        hasUnevenEarthResistance:
          description: Neighbouring electrodes differ by more than a factor of 2, so kc is 1.
          type: boolean
        soilResistivityOhmM:
          description: Needed for the electrode length at levels I and II.
          type: number
          format: double
          minimum: 1
          maximum: 10000
    SeparationMaterial:
      description: Defaults to air. Masonry is concrete or brick.
      type: string
      enum: [air, masonry]
    ConventionalCalculation:
      type: object
      required:
        [
          kind,
          method,
          inputs,
          level,
          sphereRadiusM,
          meshSizeM,
          isAngleMethodApplicable,
          roofCornerDistanceM,
          isRoofCovered,
          perimeterM,
          downConductorCount,
          downConductorSpacingM,
          maxDownConductorSpacingM,
          separation,
          maxEarthResistanceOhm,
          needsSideProtection,
        ]
      properties:
        kind: { $ref: '#/components/schemas/StudyKind' }
        method: { $ref: '#/components/schemas/StudyMethod' }
        inputs: { $ref: '#/components/schemas/ConventionalInputs' }
        level: { $ref: '#/components/schemas/ProtectionLevel' }
        sphereRadiusM: { description: Rolling sphere radius., type: number, format: double }
        meshSizeM: { type: number, format: double }
        isAngleMethodApplicable:
          description: False when rodHeightM exceeds sphereRadiusM. The angle and its radius are then absent.
          type: boolean
        protectionAngleDeg: { type: number, format: double }
        protectionRadiusM: { description: On the roof., type: number, format: double }
        roofCornerDistanceM:
          { description: From the centre of the roof., type: number, format: double }
        isRoofCovered:
          description: The cone of one rod at the centre reaches the roof's corners.
          type: boolean
        perimeterM: { type: number, format: double }
        downConductorCount: { type: integer }
        downConductorSpacingM: { description: When evenly spaced., type: number, format: double }
        maxDownConductorSpacingM: { type: number, format: double }
        separation: { $ref: '#/components/schemas/SeparationResult' }
        electrode: { $ref: '#/components/schemas/ElectrodeResult' }
        maxEarthResistanceOhm: { type: number, format: double }
        needsSideProtection: { description: heightM exceeds 60 m., type: boolean }
    SeparationResult:
      description: distanceM = ki × kc × conductorLengthM / km.
      type: object
      required: [ki, kc, km, conductorLengthM, distanceM]
      properties:
        ki: { type: number, format: double }
        kc: { type: number, format: double }
        km: { type: number, format: double }
        conductorLengthM: { type: number, format: double }
        distanceM: { type: number, format: double }
    ElectrodeResult:
      description: Absent at levels I and II without soilResistivityOhmM.
      type: object
      required: [horizontalLengthM, verticalLengthM, ringRadiusM, ringExtensionM]
      properties:
        horizontalLengthM: { description: l1 of a type A electrode., type: number, format: double }
        verticalLengthM: { type: number, format: double }
        ringRadiusM:
          { description: Equivalent radius of a type B ring., type: number, format: double }
        ringExtensionM:
          description: Horizontal length to add to that ring at each down conductor.
          type: number
          format: double
