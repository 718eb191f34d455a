import type { Translation } from '../translation';
import { categories } from './studiesCategories';
import { ese } from './studiesEse';

export const studies: Translation<'studies'> = {
  building: 'Edificio',
  dimensions: 'Largo × ancho × alto',
  result: 'Resultado',
  working: 'Detalle del cálculo',
  downConductors: 'Bajantes',
  downConductorCount_one: '{{count, number}} bajante',
  downConductorCount_many: '{{count, number}} bajantes',
  downConductorCount_other: '{{count, number}} bajantes',
  earthResistance: 'Resistencia de puesta a tierra',
  kinds: {
    level: 'Nivel de protección',
    risk: 'Evaluación del riesgo',
    ese: 'Diseño de pararrayos PDC',
    conventional: 'Diseño convencional',
  },
  list: {
    title: 'Estudios',
    empty:
      'Aún no hay estudios. Toque «Nuevo estudio» para hallar el nivel necesario o diseñar la protección.',
    older: 'Mostrar estudios anteriores',
  },
  new: {
    title: 'Nuevo estudio',
    assess: 'Evaluar la necesidad',
    design: 'Diseñar la protección',
    planRequired: 'Los estudios forman parte de los planes profesionales.',
    seePlans: 'Ver los planes',
    descriptions: {
      level: 'Método simplificado. El nivel necesario, según el tamaño y el uso del edificio.',
      risk: 'IEC 62305-2:2010. El riesgo para la vida y las medidas mínimas que lo hacen tolerable.',
      ese: 'NF C 17-102:2011, UNE 21186. Sitúe pararrayos con dispositivo de cebado y compruebe su cobertura.',
      conventional:
        'IEC 62305-3. Esfera rodante, retícula, ángulo de protección, bajantes y electrodos.',
    },
  },
  editor: {
    save: 'Guardar',
    name: 'Nombre del estudio',
    itemName: 'Nombre',
    invalidItem: 'Corregir',
    computing: 'Calculando…',
    incomplete: 'Complete los campos para ver el resultado.',
    offline: 'El resultado necesita conexión. Sus datos se conservan en este teléfono.',
    latestLevel: 'Los estudios del sitio requieren el nivel {{level}}.',
    noLatestLevel: 'Ningún estudio de este sitio fija aún el nivel.',
    invalidFields: 'Hay campos vacíos o que deben corregirse.',
  },
  draft: {
    badge: 'Borrador',
    restored: 'Está retomando un borrador guardado en este teléfono.',
    leaveTitle: 'Este estudio no está guardado',
    keep: 'Conservar un borrador en este teléfono',
    discard: 'Descartar los datos',
  },
  detail: {
    title: 'Estudio',
    inputs: 'Datos',
    duplicate: 'Duplicar',
    createReport: 'Crear informe',
    delete: 'Eliminar el estudio',
    deleteTitle: '¿Eliminar «{{name}}»?',
    deleteMessage:
      'Sus datos, resultados y borradores de informe se eliminan para todos. Los informes publicados y las instalaciones se conservan.',
  },
  siteChanged: {
    badge: 'Dimensiones cambiadas',
    title: 'Las dimensiones del sitio han cambiado desde este estudio.',
    message: 'Duplíquelo e introduzca las nuevas para comprobar el resultado.',
  },
  installations: {
    title: 'Del diseño al mantenimiento',
    hint: 'Una vez ejecutado, añada este diseño a las instalaciones del sitio para programar sus inspecciones.',
    type: 'Tipo de instalación',
    create_one: 'Crear {{count, number}} instalación',
    create_many: 'Crear {{count, number}} instalaciones',
    create_other: 'Crear {{count, number}} instalaciones',
    created_one: 'El sitio tiene {{count, number}} instalación de este diseño.',
    created_many: 'El sitio tiene {{count, number}} instalaciones de este diseño.',
    created_other: 'El sitio tiene {{count, number}} instalaciones de este diseño.',
    deletedEarlier: 'Se eliminó una instalación de este diseño. Añádala de nuevo desde el sitio.',
  },
  flashDensity: {
    title: 'Actividad de rayos',
    origin: 'Valor conocido',
    typed: 'Densidad Ng',
    days: 'Días de tormenta',
    daysPerYear: 'Días de tormenta al año',
    daysHint: 'Ng se estima como 0,1 × este número.',
    fromDays_one: '0,1 × {{count, number}} día de tormenta',
    fromDays_many: '0,1 × {{count, number}} días de tormenta',
    fromDays_other: '0,1 × {{count, number}} días de tormenta',
    source: 'Fuente del valor',
    sourceHint: 'El mapa, servicio o documento consultado.',
    sourceRequired: 'Indique de dónde procede este Ng.',
  },
  level: {
    useTitle: 'Construcción y uso',
    useHint: 'Un edificio más sensible de lo habitual puede exigir un nivel más estricto.',
    required: 'Protección necesaria',
    noneRequired: 'No necesaria',
    ordinaryBuilding: 'Según el método simplificado, para un edificio común.',
    stricterGoverns:
      'Este edificio es más sensible de lo habitual. Se aplican dos métodos y prevalece el nivel más estricto.',
    additionalMeasures:
      'El nivel I no basta por sí solo: hacen falta medidas adicionales. Una evaluación del riesgo indica cuáles.',
    ae: 'Superficie de captura equivalente',
    nd: 'Impactos esperados al año',
    nc: 'Impactos tolerables al año',
    c: 'Sensibilidad del edificio',
    conclusion: 'Protección según este método',
    efficiency: 'Eficiencia E = 1 − Nc / Nd = {{value}}',
    coefficientMethod: 'Método de los coeficientes',
  },
  conventional: {
    rodHeight: 'Altura de la punta sobre la cubierta',
    conditions: 'Terreno y separación',
    soilResistivity: 'Resistividad del terreno',
    separation: 'Distancia de separación',
    conductorLength: 'Longitud de conductor ℓ',
    conductorLengthHint:
      'Desde el punto que se comprueba hasta la unión equipotencial más cercana. Si está vacío, la altura del edificio.',
    unevenEarth: 'Resistencias de tierra desiguales',
    unevenEarthHint: 'Un electrodo tiene más del doble de resistencia que el contiguo.',
    airTermination: 'Dispositivo de captación',
    sideView: 'Sección por la diagonal de la cubierta',
    angle: 'Ángulo de protección',
    radius: 'Radio en la cubierta',
    sphere: 'Esfera rodante (radio)',
    mesh: 'Retícula',
    notApplicable: 'No aplicable',
    notComputed: 'Sin calcular',
    angleInvalidTitle: 'El método del ángulo no es aplicable.',
    angleInvalid:
      'La punta supera el radio de la esfera ({{radius}}). Use la esfera rodante o una malla.',
    roofCovered: 'Una punta en el centro cubre la cubierta hasta sus esquinas, a {{distance}}.',
    roofUncovered:
      'Una punta en el centro no llega a las esquinas, a {{distance}}. Use una malla, más puntas o una más alta.',
    sideProtection:
      'El edificio supera los 60 m: el 20 % superior de las fachadas también necesita protección.',
    conductorCount: 'Número',
    perimeter: 'En un perímetro de {{length}}.',
    spacing: 'Distancia entre bajantes',
    maxSpacing: 'Como máximo {{length}} en este nivel.',
    earthTermination: 'Toma de tierra',
    electrode: 'Longitud del electrodo (tipo A)',
    electrodeVertical: 'En horizontal, o {{length}} en vertical, en cada bajante.',
    resistivityNeeded: 'Los niveles I y II requieren la resistividad del terreno.',
    ring: 'Radio del anillo (tipo B)',
    ringExtension: 'Añada {{length}} de electrodo horizontal en cada bajante.',
    ringSufficient: 'Un anillo alrededor del edificio basta por sí solo.',
  },
  method: {
    title: 'Método y límites',
    secondarySources:
      'Las fórmulas proceden de fuentes secundarias y no se han cotejado con el texto de las normas. Un ingeniero cualificado debe confirmar el resultado.',
    simplified: {
      name: 'Método simplificado',
      scope:
        'Una primera estimación para un edificio rectangular. No sustituye a una evaluación del riesgo. Los coeficientes son los de la NF C 17-102 anterior a 2011.',
      notAssessed:
        'No se evalúan: los impactos cerca del edificio ni las sobretensiones en las líneas de entrada.',
    },
    nf_c_17_102_2011: {
      name: 'NF C 17-102:2011',
      scope:
        'Las normas UNE 21186:2011 y NP 4426:2013 usan el mismo radio. No tiene equivalente en las normas IEC.',
      notAssessed:
        'No se evalúan: las superficies entre los puntos indicados, los impactos laterales, la distancia de separación ni la protección contra sobretensiones.',
    },
    iec_62305_3_2010: {
      name: 'IEC 62305-3:2010',
      scope:
        'Sistema no aislado sobre una cubierta plana rectangular. La norma da el ángulo en una gráfica; otras lecturas son hasta 2,5° menores.',
      notAssessed:
        'No se evalúan: los equipos en cubierta, los impactos laterales, la sección de los conductores ni la protección contra sobretensiones.',
    },
    iec_62305_2_2010: {
      name: 'IEC 62305-2:2010',
      scope:
        'El riesgo de pérdida de vidas humanas, R1. Existe una edición de 2024 de esta norma, que da otros valores. Las versiones nacionales también pueden diferir.',
      notAssessed:
        'No se evalúan: la pérdida de servicio público (R2), de patrimonio cultural (R3) y de valor económico (R4), ni los daños al entorno.',
    },
  },
  ese,
  categories,
};
