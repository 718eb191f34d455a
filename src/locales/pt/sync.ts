import type { Translation } from '../translation';

export const sync: Translation<'sync'> = {
  errors: {
    network: 'Não foi possível contactar o servidor. Verifique a ligação e tente novamente.',
    unexpected: 'Ocorreu um problema. Tente novamente.',
    missingPhoto: 'Uma fotografia já não está neste telemóvel e não pode ser enviada.',
  },
  banner: {
    offline: 'Sem ligação · dados guardados',
    offlinePending_one: 'Sem ligação · {{count, number}} pendente · guardado neste telemóvel',
    offlinePending_many: 'Sem ligação · {{count, number}} pendentes · guardados neste telemóvel',
    offlinePending_other: 'Sem ligação · {{count, number}} pendentes · guardados neste telemóvel',
    syncing_one: 'A sincronizar · {{count, number}} pendente',
    syncing_many: 'A sincronizar · {{count, number}} pendentes',
    syncing_other: 'A sincronizar · {{count, number}} pendentes',
    rejected_one: 'Não foi possível sincronizar {{count, number}} item',
    rejected_many: 'Não foi possível sincronizar {{count, number}} itens',
    rejected_other: 'Não foi possível sincronizar {{count, number}} itens',
    hint: 'Abre a lista do trabalho pendente',
  },
  syncNow: 'Sincronizar agora',
  offlineNotice:
    'Está sem ligação. O seu trabalho está guardado neste telemóvel e será enviado quando a ligação voltar, com a Fulmara aberta.',
  emptyTitle: 'Está tudo sincronizado',
  emptyMessage: 'O trabalho que guardar sem ligação aguarda aqui até o servidor o receber.',
  copy: {
    missing: 'Os seus locais ainda não estão disponíveis sem ligação.',
    ready_one: '{{count, number}} local disponível sem ligação · {{time}}',
    ready_many: '{{count, number}} locais disponíveis sem ligação · {{time}}',
    ready_other: '{{count, number}} locais disponíveis sem ligação · {{time}}',
  },
  items: {
    site: 'Local',
    installation: 'Instalação',
    draftInspection: 'Rascunho de inspeção',
    finalInspection: 'Inspeção concluída',
    defect: 'Reparação de uma deficiência',
    photos: 'Fotografias',
    deletedInstallation: 'Eliminação de uma instalação',
    deletedDraft: 'Eliminação de um rascunho de inspeção',
  },
  states: {
    pending: 'Pendente',
    blocked: 'Em pausa',
    rejected: 'Recusado',
    conflict: 'Conflito',
  },
  photoCount_one: '{{count, number}} fotografia',
  photoCount_many: '{{count, number}} fotografias',
  photoCount_other: '{{count, number}} fotografias',
  blockedNotice: 'Será enviado quando o seu local ou a sua instalação forem aceites.',
  seePlans: 'Ver planos',
  viewAnswers: 'Ver as respostas',
  saveAsNew: 'Guardar como nova inspeção',
  discard: {
    action: 'Descartar',
    title: 'Descartar este trabalho?',
    confirm: 'Descartar definitivamente',
    record: 'O que o servidor não recebeu será eliminado deste telemóvel.',
    photos_one: '{{count, number}} fotografia recusada será eliminada deste telemóvel.',
    photos_many: '{{count, number}} fotografias recusadas serão eliminadas deste telemóvel.',
    photos_other: '{{count, number}} fotografias recusadas serão eliminadas deste telemóvel.',
    dependents_one: 'Também será eliminado {{count, number}} item pendente que depende dele.',
    dependents_many: 'Também serão eliminados {{count, number}} itens pendentes que dependem dele.',
    dependents_other:
      'Também serão eliminados {{count, number}} itens pendentes que dependem dele.',
  },
  unreadable: {
    title: 'Não é possível ler o trabalho por enviar',
    message:
      'Continua neste telemóvel. Atualize a Fulmara, o que pode bastar para o enviar. Caso contrário, guarde uma cópia para o apoio técnico antes de o descartar.',
    share: 'Guardar uma cópia',
    discard: 'Descartar e continuar',
  },
  conflict: {
    title: 'Escolher os valores',
    summary: 'Também foi alterado noutro dispositivo.',
    compare: 'Comparar e escolher',
    instructions:
      'Foi alterado noutro dispositivo enquanto o editava. Escolha o valor a manter em cada diferença.',
    identical:
      'Foi alterado noutro dispositivo com os mesmos valores que os seus. Guarde para terminar.',
    local: 'Neste telemóvel',
    server: 'No servidor',
    bothChanged: 'Alterado em ambos',
    save: 'Guardar estes valores',
  },
};
