import { categories } from './studiesCategories';
import { ese } from './studiesEse';

export const studies = {
  building: 'Building',
  dimensions: 'Length × width × height',
  result: 'Result',
  working: 'Working',
  downConductors: 'Down conductors',
  downConductorCount_one: '{{count, number}} down conductor',
  downConductorCount_other: '{{count, number}} down conductors',
  earthResistance: 'Earth resistance',
  kinds: {
    level: 'Protection level study',
    risk: 'Risk assessment',
    ese: 'ESE rod design',
    conventional: 'Conventional design',
  },
  list: {
    title: 'Studies',
    empty:
      'No studies yet. Tap “New study” to find the level this building needs or to design its protection.',
    older: 'Show older studies',
  },
  new: {
    title: 'New study',
    assess: 'Assess the need',
    design: 'Design the protection',
    planRequired: 'Studies are part of the professional plans.',
    seePlans: 'See the plans',
    descriptions: {
      level: 'Simplified method. The level needed, from the building’s size and use.',
      risk: 'IEC 62305-2:2010. The risk to life, and the lightest measures that make it tolerable.',
      ese: 'NF C 17-102:2011. Place early streamer emission rods and check what they cover.',
      conventional:
        'IEC 62305-3. Rolling sphere, mesh, protection angle, down conductors and electrodes.',
    },
  },
  editor: {
    save: 'Save study',
    name: 'Study name',
    itemName: 'Name',
    invalidItem: 'To correct',
    computing: 'Calculating…',
    incomplete: 'Fill in the fields to see the result.',
    offline: 'The result needs a connection. Your entries are kept on this phone.',
    latestLevel: 'The site’s studies call for level {{level}}.',
    noLatestLevel: 'No study of this site sets the level yet.',
    invalidFields: 'Some fields are missing or need to be corrected.',
  },
  draft: {
    badge: 'Draft',
    restored: 'You are continuing a draft kept on this phone.',
    leaveTitle: 'This study is not saved',
    keep: 'Keep a draft on this phone',
    discard: 'Discard the entries',
  },
  detail: {
    title: 'Study',
    inputs: 'Inputs',
    duplicate: 'Duplicate',
    createReport: 'Create report',
    delete: 'Delete study',
    deleteTitle: 'Delete “{{name}}”?',
    deleteMessage:
      'Its inputs, results and draft reports are deleted for everyone. Published reports and installations remain.',
  },
  siteChanged: {
    badge: 'Dimensions changed',
    title: 'The site’s dimensions have changed since this study.',
    message: 'Duplicate it and enter the new ones to check its result.',
  },
  installations: {
    title: 'From design to upkeep',
    hint: 'Once it is built, add this design to the site’s installations so that its inspections are scheduled.',
    type: 'Type of installation',
    create_one: 'Create {{count, number}} installation',
    create_other: 'Create {{count, number}} installations',
    created_one: 'The site has {{count, number}} installation from this design.',
    created_other: 'The site has {{count, number}} installations from this design.',
    deletedEarlier: 'An installation of this design was deleted. Add it again from the site.',
  },
  flashDensity: {
    title: 'Lightning activity',
    origin: 'Known value',
    typed: 'Flash density',
    days: 'Thunderstorm days',
    daysPerYear: 'Thunderstorm days per year',
    daysHint: 'Ng is estimated as 0.1 × this number.',
    fromDays_one: '0.1 × {{count, number}} thunderstorm day',
    fromDays_other: '0.1 × {{count, number}} thunderstorm days',
    source: 'Source of the value',
    sourceHint: 'The map, service or document you read it from.',
    sourceRequired: 'Say where this Ng comes from.',
  },
  level: {
    useTitle: 'Construction and use',
    useHint: 'A building that is more sensitive than an ordinary one can need a stricter level.',
    required: 'Required protection',
    noneRequired: 'None required',
    ordinaryBuilding: 'By the simplified method, for an ordinary building.',
    stricterGoverns:
      'This building is more sensitive than an ordinary one. Two methods apply, and the stricter level governs.',
    additionalMeasures:
      'Level I alone is not enough: additional measures are needed. A risk assessment shows which.',
    ae: 'Collection area',
    nd: 'Expected strikes per year',
    nc: 'Tolerable strikes per year',
    c: 'Sensitivity of the building',
    conclusion: 'Protection by this method',
    efficiency: 'Efficiency E = 1 − Nc / Nd = {{value}}',
    coefficientMethod: 'Coefficient method',
  },
  conventional: {
    rodHeight: 'Rod height above roof',
    conditions: 'Soil and separation',
    soilResistivity: 'Soil resistivity',
    separation: 'Separation distance',
    conductorLength: 'Conductor length ℓ',
    conductorLengthHint:
      'From the point to check to the nearest bonding point. When empty, the building’s height.',
    unevenEarth: 'Uneven earth resistances',
    unevenEarthHint: 'One electrode has over twice the resistance of its neighbour.',
    airTermination: 'Air termination',
    sideView: 'Side view along the roof’s diagonal',
    angle: 'Protection angle',
    radius: 'Radius on the roof',
    sphere: 'Rolling sphere radius',
    mesh: 'Mesh size',
    notApplicable: 'Does not apply',
    notComputed: 'Not calculated',
    angleInvalidTitle: 'The angle method does not apply.',
    angleInvalid:
      'The rod is taller than the sphere’s radius of {{radius}}. Use the rolling sphere or a mesh.',
    roofCovered: 'One rod at the centre covers the roof to its corners, {{distance}} away.',
    roofUncovered:
      'One rod at the centre does not reach the corners, {{distance}} away. Use a mesh, more rods or a taller one.',
    sideProtection: 'The building is over 60 m: the top 20% of its sides needs protection too.',
    conductorCount: 'Number',
    perimeter: 'Around a perimeter of {{length}}.',
    spacing: 'Spacing',
    maxSpacing: 'At most {{length}} at this level.',
    earthTermination: 'Earth termination',
    electrode: 'Electrode length (type A)',
    electrodeVertical: 'Horizontal, or {{length}} vertical, at each down conductor.',
    resistivityNeeded: 'Levels I and II need the soil resistivity.',
    ring: 'Ring radius (type B)',
    ringExtension: 'Add {{length}} of horizontal electrode at each down conductor.',
    ringSufficient: 'A ring around the building is enough on its own.',
  },
  method: {
    title: 'Method and limits',
    secondarySources:
      'The formulas come from secondary sources and have not been checked against the text of the standards. A qualified engineer should confirm the result.',
    simplified: {
      name: 'Simplified method',
      scope:
        'A first estimate for a rectangular building. It does not replace a risk assessment. The coefficients are those of NF C 17-102 before 2011.',
      notAssessed: 'Not assessed: strikes near the building, and surges on incoming lines.',
    },
    nf_c_17_102_2011: {
      name: 'NF C 17-102:2011',
      scope:
        'UNE 21186:2011 and NP 4426:2013 use the same radius. It has no equivalent in the IEC standards.',
      notAssessed:
        'Not assessed: surfaces between the listed points, side strikes, separation distance and surge protection.',
    },
    iec_62305_3_2010: {
      name: 'IEC 62305-3:2010',
      scope:
        'A non-isolated system on a flat, rectangular roof. The standard gives the angle as a graph; other readings of it are up to 2.5° lower.',
      notAssessed:
        'Not assessed: equipment on the roof, side strikes, conductor sections and surge protection.',
    },
    iec_62305_2_2010: {
      name: 'IEC 62305-2:2010',
      scope:
        'The risk of loss of human life, R1. A 2024 edition of this standard exists and gives other figures. National versions can differ too.',
      notAssessed:
        'Not assessed: loss of public service (R2), of cultural heritage (R3) and of economic value (R4), and harm to the surroundings.',
    },
  },
  ese,
  categories,
} as const;
