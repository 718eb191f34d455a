import type { Translation } from '../translation';

export const navigation: Translation<'navigation'> = {
  tabs: {
    Home: 'Inicio',
    Map: 'Mapa',
    Alerts: 'Alertas',
    Messages: 'Mensajes',
    More: 'Más',
  },
  unreadTab_one: '{{label}}, {{count, number}} sin leer',
  unreadTab_many: '{{label}}, {{count, number}} sin leer',
  unreadTab_other: '{{label}}, {{count, number}} sin leer',
  menu: {
    Tasks: 'Tareas',
    Reports: 'Informes',
    Directory: 'Directorio',
    Company: 'Empresa',
    Subscription: 'Suscripción',
    AcceptInvitation: 'Aceptar una invitación',
    Settings: 'Ajustes',
    BackOffice: 'Administración',
    Sync: 'Sincronización',
    SiteImport: 'Importar sitios',
    DataExport: 'Exportar datos',
  },
  unsavedChanges: {
    title: '¿Descartar los cambios?',
    message: 'Lo que ha introducido en esta pantalla no se ha guardado.',
    discard: 'Descartar',
    keepEditing: 'Seguir editando',
  },
  crash: {
    title: 'Algo ha fallado',
    message: 'Su trabajo guardado sigue en este teléfono. Si vuelve a ocurrir, actualice Fulmara.',
    restart: 'Reiniciar Fulmara',
  },
};
