components:
  schemas:
    RiskCalculation:
      description: Short names are the symbols of IEC 62305-2:2010. Areas are in m²; frequencies and risks are per year.
      type: object
      required:
        [
          kind,
          method,
          inputs,
          flashDensity,
          flashDensityOrigin,
          r1,
          tolerableRisk,
          isTolerable,
          components,
          ad,
          am,
          nd,
          nm,
          pb,
          peb,
          pspd,
          ks1,
          lines,
          zones,
          solutions,
        ]
      properties:
        kind: { $ref: '#/components/schemas/StudyKind' }
        method: { $ref: '#/components/schemas/StudyMethod' }
        inputs: { $ref: '#/components/schemas/RiskInputs' }
        flashDensity: { type: number, format: double }
        flashDensityOrigin: { $ref: '#/components/schemas/FlashDensityOrigin' }
        r1: { type: number, format: double }
        tolerableRisk: { type: number, format: double }
        isTolerable: { type: boolean }
        components: { $ref: '#/components/schemas/RiskComponents' }
        ad: { type: number, format: double }
        am: { type: number, format: double }
        nd: { type: number, format: double }
        nm: { type: number, format: double }
        pb: { type: number, format: double }
        peb: { type: number, format: double }
        pspd: { type: number, format: double }
        ks1: { type: number, format: double }
        lines:
          description: In the order of the inputs.
          type: array
          items: { $ref: '#/components/schemas/RiskLineResult' }
        zones:
          description: In the order of the inputs.
          type: array
          items: { $ref: '#/components/schemas/RiskZoneResult' }
        solutions:
          description: Every tolerable combination in which no measure can be made lighter. Empty when these measures are not enough.
          type: array
          items: { $ref: '#/components/schemas/RiskSolution' }
    RiskComponents:
      type: object
      required: [ra, rb, rc, rm, ru, rv, rw, rz]
      properties:
        ra: { type: number, format: double }
        rb: { type: number, format: double }
        rc: { type: number, format: double }
        rm: { type: number, format: double }
        ru: { type: number, format: double }
        rv: { type: number, format: double }
        rw: { type: number, format: double }
        rz: { type: number, format: double }
    RiskLineResult:
      type: object
      required: [name, al, ai, ci, ce, ct, nl, ni, ndj, cld, cli, pld, pli, ks3, ks4]
      properties:
        name: { type: string }
        al: { type: number, format: double }
        ai: { type: number, format: double }
        ci: { type: number, format: double }
        ce: { type: number, format: double }
        ct: { type: number, format: double }
        nl: { type: number, format: double }
        ni: { type: number, format: double }
        ndj: { type: number, format: double }
        cld: { type: number, format: double }
        cli: { type: number, format: double }
        pld: { type: number, format: double }
        pli: { type: number, format: double }
        ks3: { type: number, format: double }
        ks4: { type: number, format: double }
    RiskZoneResult:
      description: presence is (nz / nt) × (tz / 8760).
      type: object
      required:
        [name, presence, rt, pta, ptu, rp, rf, hz, lf, lo, ks2, pc, pm, la, lb, lc, r1, components]
      properties:
        name: { type: string }
        presence: { type: number, format: double }
        rt: { type: number, format: double }
        pta: { type: number, format: double }
        ptu: { type: number, format: double }
        rp: { type: number, format: double }
        rf: { type: number, format: double }
        hz: { type: number, format: double }
        lf: { type: number, format: double }
        lo: { type: number, format: double }
        ks2: { type: number, format: double }
        pc: { type: number, format: double }
        pm: { type: number, format: double }
        la: { type: number, format: double }
        lb: { type: number, format: double }
        lc: { type: number, format: double }
        r1: { type: number, format: double }
        components: { $ref: '#/components/schemas/RiskComponents' }
    RiskSolution:
      type: object
      required: [lpsClass, entranceSpdLevel, coordinatedSpdLevel, r1]
      properties:
        lpsClass: { $ref: '#/components/schemas/LpsClass' }
        entranceSpdLevel: { $ref: '#/components/schemas/SpdLevel' }
        coordinatedSpdLevel: { $ref: '#/components/schemas/SpdLevel' }
        r1: { type: number, format: double }
