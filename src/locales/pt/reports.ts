import type { Translation } from '../translation';

export const reports: Translation<'reports'> = {
  title: 'Relatórios',
  create: 'Novo relatório',
  chooseSite: 'Qual é o local?',
  draft: 'Rascunho',
  superseded: 'Substituído',
  number: 'N.º {{number}}',
  revision: 'Rev. {{revision, number}}',
  language: 'Idioma do PDF',
  showOlder: 'Mostrar anteriores',
  unreadable:
    'Não é possível mostrar este PDF aqui. Pode estar danificado ou protegido por palavra-passe.',
  filters: {
    all: 'Todos',
    draft: 'Rascunhos',
    published: 'Publicados',
    received: 'Recebidos',
    saved: 'Neste telemóvel',
  },
  empty: {
    title: 'Não há relatórios aqui',
    author: 'Guarde um estudo ou conclua uma inspeção para criar o respetivo relatório.',
    reader: 'Os relatórios aparecem aqui quando um profissional os partilha consigo.',
    saved:
      'Para ler um relatório sem ligação, abra o respetivo menu e escolha «Guardar neste telemóvel».',
  },
  builder: {
    title: 'Redigir relatório',
    planRequired: 'Os relatórios fazem parte dos planos profissionais.',
    source: 'Estudo ou inspeção',
    noSource:
      'Este local ainda não tem estudos nem inspeções concluídas. Comece na respetiva página.',
    sourceMissing:
      'Este estudo ou inspeção foi eliminado ou ainda não foi sincronizado. Pode escolher outro.',
    revisionHint:
      'Vai criar uma nova revisão do relatório {{number}}. A atual mantém-se válida até a publicar.',
    conclusion: 'Conclusão',
    conclusionHint:
      'As suas recomendações ao cliente, impressas sob o resultado. Os seus textos não são traduzidos.',
    unusedPhotos: 'Fora do relatório. Toque numa fotografia para a incluir.',
    missingPhotosHint:
      'A publicação aguarda todas as fotografias. Se uma nunca chegar, continue sem ela: o PDF indica as fotografias em falta de uma inspeção.',
    excludeMissingPhotos: 'Deixar de esperar',
    preview: 'Guardar e pré-visualizar',
  },
  detail: {
    title: 'Relatório',
    superseded: 'Uma revisão mais recente substitui este relatório.',
    supersededUnshared: 'Uma revisão mais recente substitui este relatório. Peça-a ao emissor.',
    openNext: 'Abrir a revisão seguinte',
    openPrevious: 'Abrir a revisão anterior',
    revise: 'Editar como nova revisão',
    save: 'Guardar neste telemóvel',
    saved: 'Este relatório já abre sem ligação.',
    unsave: 'Deixar de guardar neste telemóvel',
    shareVerification: 'Partilhar a hiperligação de verificação',
    deleteMessage:
      'A conclusão e a seleção de fotografias serão eliminadas. O estudo ou a inspeção mantém-se.',
  },
  publication: {
    start: 'Publicar',
    title: 'Publicar este relatório',
    explanation:
      'É numerado e emitido em seu nome. Depois disso, só uma nova revisão o pode alterar.',
    confirm: 'Confirmar e publicar',
    done: 'Relatório publicado',
  },
  recipients: {
    title: 'Destinatários',
    hint: 'Além de si, só as pessoas assinaladas o podem abrir na Fulmara. Os novos destinatários são avisados por e-mail.',
    empty:
      'Ainda não há ninguém para escolher. Convide o cliente no separador Equipa do local ou envie-lhe o PDF publicado com Partilhar.',
    saved: 'Destinatários guardados',
    roles: {
      admin: 'Administrador da empresa',
      customer: 'Cliente',
      professional: 'Profissional',
      viewer: 'Leitor',
    },
  },
  documents: {
    title: 'Outros documentos',
    attach: 'Anexar PDF',
    hint: 'Anexe um relatório antigo, uma planta ou um certificado. Todos os membros do local o podem ler.',
    empty: 'Ninguém anexou documentos a este local.',
    tooLarge: 'Este ficheiro excede o limite de {{limit}}.',
    deleteTitle: 'Eliminar «{{name}}»?',
    deleteMessage: 'O documento será eliminado para todos os membros do local.',
    unsyncedSite: 'Os documentos ficam disponíveis depois de este local ser sincronizado.',
  },
  logbook: {
    title: 'Livro de registo',
    fileName: 'livro-de-registo',
    summary: 'O histórico do local num PDF',
    explanation:
      'Um único PDF para uma seguradora ou um auditor, com as instalações, as inspeções, as deficiências, as reparações e as descargas perto do local.',
    from: 'De',
    to: 'Até',
    invertedPeriod: 'Esta data é anterior ao início do período.',
    open: 'Criar o PDF',
  },
};
