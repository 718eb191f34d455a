import type { Translation } from '../translation';

export const installations: Translation<'installations'> = {
  title: 'Instalaciones',
  detailTitle: 'Instalación',
  add: 'Añadir instalación',
  newTitle: 'Nueva instalación',
  editTitle: 'Editar instalación',
  emptyTitle: 'Registre la primera instalación',
  emptyMessage: 'Pararrayos, malla o protector de sobretensiones, de cualquier marca y antigüedad.',
  type: {
    single_rod: 'Punta simple',
    franklin_rod: 'Punta Franklin',
    mesh: 'Malla conductora',
    shielded_room: 'Sala apantallada',
    ese_rod: 'Pararrayos PDC',
    surge_protector: 'Protector de sobretensiones',
  },
  standard: {
    iec_62305: 'IEC 62305',
    nf_c_17_102: 'NF C 17-102',
    other: 'Otra norma',
  },
  sections: {
    standard: 'Norma y nivel',
    equipment: 'Equipo',
    schedule: 'Calendario de inspecciones',
    description: 'Descripción',
  },
  fields: {
    name: 'Nombre',
    nameExample: 'Por ejemplo: PDC, cubierta norte',
    type: 'Tipo',
    standard: 'Norma',
    equivalentStandard: 'Norma equivalente',
    commonEquivalents: 'Equivalentes habituales',
    standardEdition: 'Edición',
    maker: 'Fabricante',
    model: 'Modelo',
    deltaTUs: 'Avance en el cebado ΔT',
    mastHeightM: 'Altura del mástil',
    installedOn: 'Fecha de instalación',
    lastInspectionOn: 'Última inspección',
    lastInspectionHint:
      'La próxima inspección se calcula desde esta fecha o, en su defecto, desde la de instalación.',
    inspectionIntervalMonths: 'Intervalo de inspección',
    hasCounter: 'Con contador de rayos',
    counterReading: 'Lectura del contador',
    hasSurgeProtector: 'Con protectores de sobretensiones',
    hasRadioactiveHead: 'Cabezal radiactivo',
    radioactiveHint: 'Algunos pararrayos antiguos contienen una fuente radiactiva.',
    note: 'Notas',
  },
  intervalMonths: '{{months, number}} meses',
  optionalHint: 'Solo el tipo y la norma son obligatorios. Rellene lo que sepa.',
  errors: {
    intervalNeedsLevel: '24 meses requiere el nivel de protección III o IV.',
    duplicateTestPoint: 'Otro punto de medida tiene este nombre.',
    invalid: 'Hay que corregir algunos campos.',
  },
  testPoints: {
    title: 'Puntos de medida de tierra',
    hint: 'Nombre cada arqueta o puente de comprobación para seguir su resistencia con los años.',
    name: 'Punto de medida {{position, number}}',
    add: 'Añadir punto de medida',
    remove: 'Quitar el punto de medida {{position, number}}',
  },
  components: {
    title: 'Componentes',
    hint: 'Conductores, fijaciones, puentes de comprobación, electrodos y otras piezas.',
    name: 'Componente {{position, number}}',
    quantity: 'Cant.',
    add: 'Añadir componente',
    remove: 'Quitar el componente {{position, number}}',
  },
  summary: {
    counter: 'Contador {{value, number}}',
    installed: 'Instalación en {{year}}',
  },
  radioactive: {
    title: 'Cabezal radiactivo: no manipular',
    message:
      'No lo toque, desmonte ni deseche. Solo puede retirarlo una empresa autorizada para fuentes radiactivas.',
  },
  schedule: {
    next: 'Próxima inspección',
    never: 'Nunca inspeccionada',
    afterSync: 'Se sabrá al sincronizar',
    strikeTitle: 'Revisión necesaria tras un impacto',
    strikeMessage:
      'Se registró un impacto el {{strikeDate}}. Haga revisar esta instalación a más tardar el {{dueDate}}.',
  },
  history: {
    earthChart: 'Evolución de la resistencia de tierra',
    limit: 'Límite {{limit}}',
    counter: 'Historial del contador',
    source: {
      manual: 'Introducido a mano',
      inspection: 'Inspección',
      sensor: 'Sensor',
    },
  },
  deletion: {
    action: 'Eliminar instalación',
    title: '¿Eliminar {{name}}?',
    message:
      'Sus inspecciones, lecturas, defectos, fotos y sensores se eliminarán para todos los miembros del sitio. Los informes publicados se conservan.',
  },
};
