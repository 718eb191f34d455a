import type { Translation } from '../translation';

export const accounts: Translation<'accounts'> = {
  ownName: '{{name}} (usted)',
  sendMessage: 'Enviar un mensaje',
  codeHint: '8 letras y cifras, indicadas en el correo.',
  company: {
    noneTitle: 'No pertenece a ninguna empresa',
    noneMessage: 'Cree la suya o únase a una con el código que le envíe su administrador.',
    create: 'Crear una empresa',
    editorTitle: 'Perfil de la empresa',
    edit: 'Perfil y logotipo',
    editDescription: 'Se imprimen en sus informes',
    verified: 'Verificada',
    listing: 'Ficha del directorio',
    listed: 'Aprobada',
    notListed: 'Ayude a los clientes a encontrarle',
    members: 'Miembros',
    seats_one: '{{used, number}} de {{count, number}} plaza',
    seats_many: '{{used, number}} de {{count, number}} plazas',
    seats_other: '{{used, number}} de {{count, number}} plazas',
    invite: 'Invitar a un compañero',
    leave: 'Dejar la empresa',
    leaveTitle: '¿Dejar {{company}}?',
    leaveMessage:
      'Perderá el acceso a sus sitios, alertas e informes. Su trabajo se queda en la empresa, con su nombre.',
    delete: 'Eliminar la empresa',
    deleted: 'Se ha eliminado la empresa',
    deletionErases:
      '{{company}}, su plan, su ficha del directorio y todos los sitios sin cuenta de cliente, con sus instalaciones, estudios, inspecciones y fotos.',
    deletionKeeps:
      'Los clientes con cuenta conservan sus sitios y su historial. Los destinatarios conservan los informes publicados. Usted y sus compañeros conservan sus cuentas.',
  },
  fields: {
    name: 'Nombre de la empresa',
    registrationNumber: 'Número de registro',
    address: 'Dirección',
    country: 'País',
    phone: 'Teléfono',
    website: 'Página web',
  },
  logo: {
    hint: 'Su logotipo encabeza sus informes. Use un JPEG o PNG que se lea bien sobre blanco.',
    add: 'Añadir un logotipo',
    replace: 'Cambiar logotipo',
    remove: 'Quitar logotipo',
    removeTitle: '¿Quitar el logotipo?',
    removeMessage: 'Los informes publicados lo conservan.',
  },
  member: {
    title: 'Miembro',
    joined: 'Miembro desde',
    missing: 'Esta persona ya no es miembro',
    readOnly: 'Solo lectura',
    readOnlyMessage:
      'Este miembro solo puede leer, porque la empresa tiene más usuarios de los que permite su plan.',
    seePlans: 'Ver los planes',
  },
  roleChange: {
    company_admin: {
      action: 'Nombrar administrador',
      title: '¿Dar el rol de administrador a {{name}}?',
    },
    technician: {
      action: 'Cambiar a técnico',
      title: '¿Dar el rol de técnico a {{name}}?',
    },
  },
  handover: {
    action: 'Ceder mi rol de administrador',
    description: 'Usted pasa a ser técnico',
    title: '¿Ceder el rol a {{name}}?',
    message:
      'Pasará a ser técnico y solo verá los sitios que tenga asignados. Se cancelan las invitaciones que envió. Solo un administrador puede devolverle el rol.',
    confirm: 'Ceder',
  },
  removal: {
    action: 'Quitar de la empresa',
    explanation:
      '{{name}} pierde de inmediato el acceso a los sitios y alertas de la empresa, y se cierra su sesión. Sus inspecciones, estudios e informes se conservan, con su nombre.',
    unsentWork:
      'Pídale que sincronice antes: el trabajo que siga en su teléfono ya no podrá enviarse.',
    successor: 'Pasar sus sitios y defectos abiertos a',
    nobody: 'Nadie por ahora',
    nobodyDescription: 'Los administradores siguen viendo todos los sitios.',
    submit: 'Quitar a {{name}}',
    done: '{{name}} ya no es miembro',
  },
  assignments: {
    title: 'Sitios asignados',
    siteCount_one: '{{count, number}} sitio',
    siteCount_many: '{{count, number}} sitios',
    siteCount_other: '{{count, number}} sitios',
    allSites: 'Todos los sitios',
    allSitesDescription: 'Un administrador no necesita asignaciones.',
    selectAll: 'Marcar todos',
    selectNone: 'Desmarcar todos',
    noSitesTitle: 'La empresa aún no tiene sitios',
    noSitesMessage: 'Añada un sitio desde Inicio y asígnelo aquí.',
    assignTechnicians: 'Asignar técnicos',
    explanation: 'Un técnico asignado ve este sitio, trabaja en él y recibe sus alertas.',
    noTechniciansTitle: 'Aún no hay técnicos',
    noTechniciansMessage: 'Invite a un compañero a la empresa y asígnelo aquí.',
  },
  team: {
    invite: 'Invitar a alguien',
    shareTitle: 'Compartir el sitio',
    company: 'Empresa encargada',
    guests: 'Invitados',
    noCustomer: 'Sin cliente indicado',
    noAccount: 'Sin cuenta vinculada',
    inviteCustomer: 'Invitar al cliente',
    unsyncedTitle: 'Este sitio solo está en este teléfono',
    unsyncedMessage: 'Podrá compartirlo cuando se haya sincronizado.',
    roles: {
      admin: 'Administrador',
      technician: 'Técnico asignado',
      professional: 'Profesional externo',
      viewer: 'Lector',
    },
    remove: {
      action: 'Quitar de este sitio',
      title: '¿Quitar a {{name}} de {{site}}?',
      message:
        'Su acceso y sus alertas terminan de inmediato. Su trabajo se conserva, con su nombre.',
      confirm: 'Quitar',
    },
    leave: {
      action: 'Dejar este sitio',
      title: '¿Dejar {{site}}?',
      message: 'Dejará de ver este sitio y de recibir sus alertas.',
      confirm: 'Dejar',
    },
  },
  appointment: {
    none: 'Ninguna empresa se ocupa aún de este sitio.',
    appoint: 'Designar a {{company}}',
    knownCompany: 'Ya gestiona uno de sus sitios',
    appointTitle: '¿Designar a {{company}}?',
    appointMessage:
      'La empresa verá {{site}} y su historial, trabajará en él y gestionará sus miembros. Puede finalizar el encargo cuando quiera.',
    appointConfirm: 'Designar',
    searchDirectory: 'Buscar una en el directorio',
    inviteByEmail: 'Invitar a una por correo',
    end: 'Finalizar el encargo',
    endTitle: '¿Finalizar el encargo de {{company}}?',
    endMessage:
      '{{company}} y sus técnicos pierden el acceso de inmediato y solo conservan los informes que publicaron. El sitio y su historial siguen siendo suyos y cuentan en su plan.',
    endsAlerts:
      'Con su plan, sus alertas solo aparecen en la aplicación, sin notificación ni correo.',
    endConfirm: 'Finalizar',
  },
  invitations: {
    role: 'Rol',
    language: 'Idioma de la invitación',
    emailHint: 'Solo una cuenta con esta dirección puede usar el código, durante 7 días.',
    send: 'Enviar la invitación',
    sent: 'Invitación enviada a {{email}}',
    pending: 'Invitaciones pendientes',
    expiry: 'Caduca el {{date}}',
    expired: 'Caducada',
    resend: 'Reenviar',
    resendDescription: 'Un código nuevo sustituye al anterior.',
    cancel: 'Cancelar la invitación',
    cancelDescription: 'Su código dejará de funcionar.',
    cancelled: 'Invitación cancelada',
    kinds: {
      technician: 'Técnico',
      company_admin: 'Administrador',
      site_customer: 'Cliente',
      site_company: 'Empresa encargada',
      site_professional: 'Profesional externo',
      site_viewer: 'Lector',
    },
    rights: {
      technician: 'Ve los sitios que tiene asignados y trabaja en ellos.',
      company_admin: 'Ve todos los sitios y gestiona los miembros y el plan.',
      site_customer:
        'Es titular del sitio: lo edita, gestiona sus miembros y puede cambiar de empresa. No se le puede quitar.',
      site_company: 'Se ocupa del sitio, le asigna técnicos y gestiona sus miembros.',
      site_professional: 'Edita el sitio y realiza estudios, inspecciones e informes.',
      site_viewer: 'Consulta el sitio y recibe sus alertas, como una aseguradora o un inquilino.',
    },
  },
  acceptance: {
    explanation:
      'Para unirse a una empresa o a un sitio, introduzca el código enviado a {{email}}.',
    summary: 'Invitación de {{inviter}}.\n\nRol: {{role}}. {{rights}}',
    accept: 'Aceptar',
  },
  siteDeletion: {
    removal: {
      button: 'Eliminar el sitio',
      title: '¿Eliminar {{site}}?',
      message:
        'Sus instalaciones, estudios, inspecciones, fotos, alertas, conversaciones y borradores de informe se borran para todos. Los informes publicados se conservan. No se puede deshacer.',
      confirm: 'Eliminar',
    },
    customerExit: {
      button: 'Quitar de mi cuenta',
      title: '¿Quitar {{site}} de su cuenta?',
      message:
        'Perderá el sitio y sus alertas, y conservará los informes compartidos con usted. {{company}} conserva el sitio y su historial.',
      confirm: 'Quitar',
    },
    companyExit: {
      button: 'Dejar de gestionar este sitio',
      title: '¿Dejar de gestionar {{site}}?',
      message:
        'Su empresa pierde el sitio y sus alertas, y conserva los informes que publicó. {{customer}} conserva el sitio y su historial.',
      confirm: 'Dejar de gestionar',
    },
  },
  deletion: {
    irreversible: 'Esto no se puede deshacer.',
    erased: 'Qué se borra',
    kept: 'Qué se conserva',
    password: 'Su contraseña',
    unsentWork_one:
      '{{count, number}} elemento de este teléfono no se ha enviado. Sincronice antes o no se enviará nunca.',
    unsentWork_many:
      '{{count, number}} elementos de este teléfono no se han enviado. Sincronice antes o no se enviarán nunca.',
    unsentWork_other:
      '{{count, number}} elementos de este teléfono no se han enviado. Sincronice antes o no se enviarán nunca.',
  },
};
