import type { Translation } from '../translation';

export const inspections: Translation<'inspections'> = {
  title: 'Inspección',
  historyTitle: 'Inspecciones',
  historyEmpty: 'Aún no se ha registrado ninguna inspección en Fulmara.',
  start: 'Inspeccionar',
  resume: 'Reanudar',
  chooseInstallation: '¿Qué instalación?',
  saveDraft: 'Guardar',
  draftSaved: 'Borrador guardado',
  finish: 'Finalizar',
  createReport: 'Crear informe',
  kind: {
    complete: 'Completa',
    visual: 'Visual',
    post_strike: 'Tras un impacto',
    initial: 'Inicial',
  },
  verdict: {
    ok: 'OK',
    warn: 'Aviso',
    fail: 'Fallo',
    not_checked: 'Sin revisar',
  },
  result: {
    draft: 'Borrador',
    pending: 'Por sincronizar',
    pass: 'Conforme',
    partial: 'Parcial',
    fail: 'No conforme',
  },
  item: {
    down_conductors: {
      title: 'Bajantes',
      hint: 'Continuidad, fijaciones, tubos, puentes, corrosión',
    },
    shield: {
      title: 'Apantallamiento y uniones equipotenciales',
      hint: 'Juntas de paneles, puertas, entradas de cables, unión a tierra',
    },
    earth_resistance: {
      title: 'Resistencia de tierra',
      hint: 'Mida cada punto con el puente abierto',
    },
    counter: {
      title: 'Contador de rayos',
      hint: 'Indicador, carcasa y fijación',
    },
    rod_head: {
      title: 'Cabezal del pararrayos',
      hint: 'Punta, mástil, vientos, ningún elemento nuevo más alto',
    },
    roofMesh: {
      title: 'Malla de cubierta',
      hint: 'Conductores, cruces, soportes, equipos nuevos',
    },
    spd: {
      title: 'Protectores de sobretensiones',
      hint: 'Indicadores de estado, fusibles, conexiones',
    },
  },
  fields: {
    kind: 'Tipo de inspección',
    date: 'Fecha de la visita',
    author: 'Inspector',
    instrument: 'Telurómetro y método',
    accompaniedBy: 'En presencia de',
    generalNote: 'Observaciones generales',
    reading: 'Lectura',
    resistance: 'Resistencia',
    note: 'Nota',
    reason: 'Motivo',
  },
  addNote: 'Añadir nota',
  lastValue: 'ant. {{value}}',
  lastVerdict: 'Última vez: {{verdict}}',
  notMeasured: 'Sin medir',
  earth: {
    aboveLimit_one: '{{names}} supera el límite de {{limit}}.',
    aboveLimit_many: '{{names}} superan el límite de {{limit}}.',
    aboveLimit_other: '{{names}} superan el límite de {{limit}}.',
    opensDefect: 'Al finalizar se abrirá un defecto.',
    notNeeded: 'Este tipo de inspección no requiere medición',
    needsNote: 'Cualquier resultado distinto de «Fallo» requiere una nota.',
  },
  counter: {
    increased_one:
      '{{count, number}} impacto más que en la última lectura. Busque daños en todo el recorrido hasta tierra.',
    increased_many:
      '{{count, number}} impactos más que en la última lectura. Busque daños en todo el recorrido hasta tierra.',
    increased_other:
      '{{count, number}} impactos más que en la última lectura. Busque daños en todo el recorrido hasta tierra.',
    decreased:
      'Este valor es inferior a la última lectura. Añada una nota si el contador se sustituyó o se puso a cero.',
  },
  openDefect:
    'Hay un defecto abierto desde el {{date}}. Seguirá abierto hasta que se marque como reparado.',
  defects: {
    title: 'Otros defectos',
    hint: 'Todo lo que la lista no cubre, como las uniones equipotenciales o los cambios en el edificio.',
    text: 'Defecto {{position, number}}',
    add: 'Añadir defecto',
    remove: 'Quitar el defecto {{position, number}}',
    removeMessage: 'Su descripción y sus fotos se quitarán de esta inspección.',
  },
  errors: {
    verdict: 'Elija un resultado.',
    reason: 'Indique por qué no se revisó este punto.',
    overrideNote: 'Explique por qué un valor superior al límite no es un fallo.',
    noMeasurement: 'Introduzca una medición o elija «Sin revisar».',
    missingMeasurement: 'Mida todos los puntos o indique por qué se omitió alguno.',
    incomplete: 'Faltan algunas respuestas o hay que corregirlas.',
    autosave:
      'Sus últimas respuestas no se pudieron guardar en este teléfono. Libere espacio y guarde el borrador.',
  },
  review: {
    title: 'Resumen',
    edit: 'Modificar',
    confirm: 'Confirmar y finalizar',
    answers: 'Puntos de control',
    immutable: 'Una inspección finalizada ya no se puede modificar.',
    noDefect: 'No se ha encontrado ningún defecto.',
    defects_one: '{{count, number}} defecto figurará en Tareas.',
    defects_many: '{{count, number}} defectos figurarán en Tareas.',
    defects_other: '{{count, number}} defectos figurarán en Tareas.',
    pastDate:
      'La visita tiene fecha del {{date}}. Los impactos a partir de ese día seguirán necesitando revisión.',
  },
  partialNotice:
    'Esta inspección es parcial: un punto no se revisó, por lo que no cambia ningún vencimiento.',
  pendingNotice:
    'Guardada en este teléfono. Sus defectos y el próximo vencimiento aparecerán al sincronizar.',
  missingPhotos_one: 'Falta {{count, number}} foto por enviar.',
  missingPhotos_many: 'Faltan {{count, number}} fotos por enviar.',
  missingPhotos_other: 'Faltan {{count, number}} fotos por enviar.',
  deletion: {
    action: 'Eliminar borrador',
    title: '¿Eliminar este borrador?',
    message: 'Se eliminarán sus respuestas, lecturas y fotos.',
  },
};
