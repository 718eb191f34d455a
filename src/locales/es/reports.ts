import type { Translation } from '../translation';

export const reports: Translation<'reports'> = {
  title: 'Informes',
  create: 'Nuevo informe',
  chooseSite: '¿Qué sitio?',
  draft: 'Borrador',
  superseded: 'Sustituido',
  number: 'N.º {{number}}',
  revision: 'Rev. {{revision, number}}',
  language: 'Idioma del PDF',
  showOlder: 'Mostrar anteriores',
  unreadable: 'Este PDF no se puede mostrar aquí. Puede estar dañado o protegido con contraseña.',
  filters: {
    all: 'Todos',
    draft: 'Borradores',
    published: 'Publicados',
    received: 'Recibidos',
    saved: 'En este teléfono',
  },
  empty: {
    title: 'No hay informes aquí',
    author: 'Guarde un estudio o finalice una inspección para crear su informe.',
    reader: 'Los informes aparecen aquí cuando un profesional los comparte con usted.',
    saved: 'Para leer un informe sin conexión, abra su menú y elija «Guardar en este teléfono».',
  },
  builder: {
    title: 'Redactar informe',
    planRequired: 'Los informes forman parte de los planes profesionales.',
    source: 'Estudio o inspección',
    noSource:
      'Este sitio aún no tiene estudios ni inspecciones finalizadas. Empiece desde su página.',
    sourceMissing:
      'Este estudio o inspección se ha eliminado o aún no se ha sincronizado. Puede elegir otro.',
    revisionHint:
      'Va a crear una nueva revisión del informe {{number}}. La actual sigue vigente hasta que la publique.',
    conclusion: 'Conclusión',
    conclusionHint:
      'Sus recomendaciones al cliente, impresas bajo el resultado. Sus textos no se traducen.',
    unusedPhotos: 'Fuera del informe. Toque una foto para incluirla.',
    missingPhotosHint:
      'La publicación espera todas las fotos. Si una no va a llegar, continúe sin ella: el PDF indica las fotos que faltan de una inspección.',
    excludeMissingPhotos: 'Dejar de esperar',
    preview: 'Guardar y previsualizar',
  },
  detail: {
    title: 'Informe',
    superseded: 'Una revisión más reciente sustituye a este informe.',
    supersededUnshared: 'Una revisión más reciente sustituye a este informe. Pídasela al emisor.',
    openNext: 'Abrir la revisión siguiente',
    openPrevious: 'Abrir la revisión anterior',
    revise: 'Editar como nueva revisión',
    save: 'Guardar en este teléfono',
    saved: 'Este informe ya se abre sin conexión.',
    unsave: 'Dejar de guardar en este teléfono',
    shareVerification: 'Compartir el enlace de verificación',
    deleteMessage:
      'Se eliminarán su conclusión y su selección de fotos. El estudio o la inspección se conserva.',
  },
  publication: {
    start: 'Publicar',
    title: 'Publicar este informe',
    explanation:
      'Se numera y se emite en su nombre. Después, solo una nueva revisión podrá modificarlo.',
    confirm: 'Confirmar y publicar',
    done: 'Informe publicado',
  },
  recipients: {
    title: 'Destinatarios',
    hint: 'Solo usted y las personas marcadas pueden abrirlo en Fulmara. Los nuevos destinatarios reciben un correo.',
    empty:
      'Aún no hay nadie a quien elegir. Invite a su cliente desde la pestaña Equipo del sitio o envíele el PDF publicado con Compartir.',
    saved: 'Destinatarios guardados',
    roles: {
      admin: 'Administrador de la empresa',
      customer: 'Cliente',
      professional: 'Profesional',
      viewer: 'Lector',
    },
  },
  documents: {
    title: 'Otros documentos',
    attach: 'Adjuntar PDF',
    hint: 'Adjunte un informe antiguo, un plano o un certificado. Todos los miembros del sitio podrán leerlo.',
    empty: 'Nadie ha adjuntado documentos a este sitio.',
    tooLarge: 'Este archivo supera el límite de {{limit}}.',
    deleteTitle: '¿Eliminar «{{name}}»?',
    deleteMessage: 'El documento se eliminará para todos los miembros del sitio.',
    unsyncedSite: 'Los documentos estarán disponibles cuando este sitio se sincronice.',
  },
  logbook: {
    title: 'Libro de mantenimiento',
    fileName: 'libro-de-mantenimiento',
    summary: 'El historial del sitio en un PDF',
    explanation:
      'Un solo PDF para una aseguradora o un auditor, con las instalaciones, las inspecciones, los defectos, las reparaciones y los rayos cercanos al sitio.',
    from: 'Desde',
    to: 'Hasta',
    invertedPeriod: 'Esta fecha es anterior al inicio del periodo.',
    open: 'Crear el PDF',
  },
};
