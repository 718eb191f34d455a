import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  notifications: 'Canales de notificación',
  blockedUsers: 'Personas bloqueadas',
  profile: {
    title: 'Perfil',
    nameHint:
      'Las inspecciones terminadas y los informes publicados conservan el nombre con el que se firmaron.',
  },
  email: {
    title: 'Cambiar el correo',
    new: 'Nuevo correo',
    hint: 'Le enviaremos un código. Su dirección actual sigue valiendo hasta que lo introduzca.',
    codeSent: 'Se ha enviado un código a {{email}}. Es válido durante 30 minutos.',
    changed: 'Correo cambiado',
  },
  password: {
    title: 'Cambiar la contraseña',
    current: 'Contraseña actual',
    new: 'Nueva contraseña',
    otherDevices: 'Se cerrará la sesión en sus otros dispositivos.',
    changed: 'Contraseña cambiada',
  },
  recovery: {
    title: 'Contraseña olvidada',
    explanation:
      'Introduzca el correo de su cuenta. Le enviaremos un código para elegir una nueva contraseña.',
    sendCode: 'Enviar el código',
    hasCode: 'Ya tengo un código',
    codeSent:
      'Si {{email}} tiene una cuenta, se le ha enviado un código. Es válido durante 30 minutos.',
    code: 'Código',
    resend: 'Enviar un código nuevo',
    resent: 'Se ha solicitado un código nuevo',
    submit: 'Guardar e iniciar sesión',
  },
  export: {
    title: 'Exportar mis datos',
    description: 'Una copia de sus datos personales',
    preparing: 'Preparando el archivo…',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Este teléfono dejará de mostrar sus alertas y mensajes.',
    unsentWork_one:
      '{{count, number}} elemento aún no se ha enviado. Se queda en este teléfono y nadie lo recibirá hasta que vuelva a iniciar sesión aquí.',
    unsentWork_many:
      '{{count, number}} elementos aún no se han enviado. Se quedan en este teléfono y nadie los recibirá hasta que vuelva a iniciar sesión aquí.',
    unsentWork_other:
      '{{count, number}} elementos aún no se han enviado. Se quedan en este teléfono y nadie los recibirá hasta que vuelva a iniciar sesión aquí.',
    confirmAnyway: 'Cerrar sesión igualmente',
  },
  deletion: {
    title: 'Eliminar la cuenta',
    erases:
      'Su cuenta {{email}} se cierra de inmediato. En 30 días borramos su perfil, plan, mensajes y alertas, y cada sitio suyo que no gestione una empresa, con su historial.',
    keeps:
      'Una empresa conserva los sitios que gestiona. Sus inspecciones y estudios en sitios ajenos se conservan, con su nombre. Los destinatarios conservan los informes publicados.',
    submit: 'Eliminar mi cuenta',
    lastAdminTitle: 'Nadie más administra {{company}}',
    lastAdmin: 'Ceda el rol a un compañero o elimine la empresa. Después podrá eliminar su cuenta.',
    onlyMember: 'Elimine primero la empresa. Después podrá eliminar su cuenta.',
    chooseAdmin: 'Elegir a un compañero',
  },
  about: {
    title: 'Acerca de Fulmara',
    version: 'Versión',
    safety:
      'Fulmara ayuda a mantener las instalaciones. No es un servicio de aviso para la seguridad de las personas.',
    credits: 'Datos y créditos',
    sourceNote:
      'Fulmara filtra y resume estos datos. Cada sitio indica las fuentes meteorológicas que lo cubren.',
    uses: {
      places: 'Topónimos',
      forecasts: 'Previsiones meteorológicas',
      lightning: 'Datos de rayos',
      typeface: 'Tipografía',
      icons: 'Iconos',
    },
  },
};
