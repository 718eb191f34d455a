import type { Translation } from '../translation';

export const sync: Translation<'sync'> = {
  errors: {
    network:
      'No se ha podido contactar con el servidor. Compruebe su conexión e inténtelo de nuevo.',
    unexpected: 'Algo ha fallado. Inténtelo de nuevo.',
    missingPhoto: 'Una foto ya no está en este teléfono y no se puede enviar.',
  },
  banner: {
    offline: 'Sin conexión · datos guardados',
    offlinePending_one: 'Sin conexión · {{count, number}} pendiente · guardado en este teléfono',
    offlinePending_many: 'Sin conexión · {{count, number}} pendientes · guardados en este teléfono',
    offlinePending_other:
      'Sin conexión · {{count, number}} pendientes · guardados en este teléfono',
    syncing_one: 'Sincronizando · {{count, number}} pendiente',
    syncing_many: 'Sincronizando · {{count, number}} pendientes',
    syncing_other: 'Sincronizando · {{count, number}} pendientes',
    rejected_one: '{{count, number}} elemento no se ha podido sincronizar',
    rejected_many: '{{count, number}} elementos no se han podido sincronizar',
    rejected_other: '{{count, number}} elementos no se han podido sincronizar',
    hint: 'Abre la lista del trabajo pendiente',
  },
  syncNow: 'Sincronizar ahora',
  offlineNotice:
    'No hay conexión. Su trabajo está guardado en este teléfono y se enviará cuando vuelva la conexión, con Fulmara abierta.',
  emptyTitle: 'Todo está sincronizado',
  emptyMessage: 'El trabajo que guarde sin conexión espera aquí hasta que el servidor lo reciba.',
  copy: {
    missing: 'Sus sitios aún no están disponibles sin conexión.',
    ready_one: '{{count, number}} sitio disponible sin conexión · {{time}}',
    ready_many: '{{count, number}} sitios disponibles sin conexión · {{time}}',
    ready_other: '{{count, number}} sitios disponibles sin conexión · {{time}}',
  },
  items: {
    site: 'Sitio',
    installation: 'Instalación',
    draftInspection: 'Borrador de inspección',
    finalInspection: 'Inspección finalizada',
    defect: 'Reparación de un defecto',
    photos: 'Fotos',
    deletedInstallation: 'Eliminación de una instalación',
    deletedDraft: 'Eliminación de un borrador de inspección',
  },
  states: {
    pending: 'Pendiente',
    blocked: 'En pausa',
    rejected: 'Rechazado',
    conflict: 'Conflicto',
  },
  photoCount_one: '{{count, number}} foto',
  photoCount_many: '{{count, number}} fotos',
  photoCount_other: '{{count, number}} fotos',
  blockedNotice: 'Se enviará cuando se acepte su sitio o su instalación.',
  seePlans: 'Ver planes',
  viewAnswers: 'Ver las respuestas',
  saveAsNew: 'Guardar como nueva inspección',
  discard: {
    action: 'Descartar',
    title: '¿Descartar este trabajo?',
    confirm: 'Descartar definitivamente',
    record: 'Lo que el servidor no haya recibido se eliminará de este teléfono.',
    photos_one: '{{count, number}} foto rechazada se eliminará de este teléfono.',
    photos_many: '{{count, number}} fotos rechazadas se eliminarán de este teléfono.',
    photos_other: '{{count, number}} fotos rechazadas se eliminarán de este teléfono.',
    dependents_one: 'También se eliminará {{count, number}} elemento pendiente que depende de él.',
    dependents_many:
      'También se eliminarán {{count, number}} elementos pendientes que dependen de él.',
    dependents_other:
      'También se eliminarán {{count, number}} elementos pendientes que dependen de él.',
  },
  unreadable: {
    title: 'No se puede leer su trabajo sin enviar',
    message:
      'Sigue en este teléfono. Actualice Fulmara, lo que puede bastar para enviarlo. Si no, guarde una copia para el soporte antes de descartarlo.',
    share: 'Guardar una copia',
    discard: 'Descartar y continuar',
  },
  conflict: {
    title: 'Elegir los valores',
    summary: 'También se ha modificado en otro dispositivo.',
    compare: 'Comparar y elegir',
    instructions:
      'Se ha modificado en otro dispositivo mientras usted lo editaba. Elija el valor que desea conservar en cada diferencia.',
    identical:
      'Se ha modificado en otro dispositivo con los mismos valores que los suyos. Guarde para terminar.',
    local: 'En este teléfono',
    server: 'En el servidor',
    bothChanged: 'Modificado en ambos',
    save: 'Guardar estos valores',
  },
};
