import type { Translation } from '../translation';

export const inspections: Translation<'inspections'> = {
  title: 'Inspeção',
  historyTitle: 'Inspeções',
  historyEmpty: 'Ainda não foi registada nenhuma inspeção na Fulmara.',
  start: 'Inspecionar',
  resume: 'Retomar',
  chooseInstallation: 'Qual instalação?',
  saveDraft: 'Guardar',
  draftSaved: 'Rascunho guardado',
  finish: 'Concluir',
  createReport: 'Criar relatório',
  kind: {
    complete: 'Completa',
    visual: 'Visual',
    post_strike: 'Após descarga',
    initial: 'Inicial',
  },
  verdict: {
    ok: 'OK',
    warn: 'Aviso',
    fail: 'Falha',
    not_checked: 'Por verificar',
  },
  result: {
    draft: 'Rascunho',
    pending: 'Por sincronizar',
    pass: 'Conforme',
    partial: 'Parcial',
    fail: 'Não conforme',
  },
  item: {
    down_conductors: {
      title: 'Baixadas',
      hint: 'Continuidade, fixações, tubos, ligações, corrosão',
    },
    shield: {
      title: 'Blindagem e ligações equipotenciais',
      hint: 'Juntas dos painéis, portas, entradas de cabos, ligação à terra',
    },
    earth_resistance: {
      title: 'Resistência de terra',
      hint: 'Meça cada ponto com a ligação aberta',
    },
    counter: {
      title: 'Contador de descargas',
      hint: 'Mostrador, caixa e fixação',
    },
    rod_head: {
      title: 'Cabeça do para-raios',
      hint: 'Ponta, mastro, espias, nenhum elemento novo mais alto',
    },
    roofMesh: {
      title: 'Malha da cobertura',
      hint: 'Condutores, cruzamentos, suportes, equipamentos novos',
    },
    spd: {
      title: 'Descarregadores de sobretensão',
      hint: 'Indicadores de estado, fusíveis, ligações',
    },
  },
  fields: {
    kind: 'Tipo de inspeção',
    date: 'Data da visita',
    author: 'Inspetor',
    instrument: 'Telurómetro e método',
    accompaniedBy: 'Na presença de',
    generalNote: 'Observações gerais',
    reading: 'Leitura',
    resistance: 'Resistência',
    note: 'Nota',
    reason: 'Motivo',
  },
  addNote: 'Adicionar nota',
  lastValue: 'ant. {{value}}',
  lastVerdict: 'Última vez: {{verdict}}',
  notMeasured: 'Não medido',
  earth: {
    aboveLimit_one: '{{names}} excede o limite de {{limit}}.',
    aboveLimit_many: '{{names}} excedem o limite de {{limit}}.',
    aboveLimit_other: '{{names}} excedem o limite de {{limit}}.',
    opensDefect: 'Ao concluir, abre-se uma deficiência.',
    notNeeded: 'Este tipo de inspeção não exige medição',
    needsNote: 'Qualquer resultado que não «Falha» exige uma nota.',
  },
  counter: {
    increased_one:
      'Mais {{count, number}} descarga do que na última leitura. Procure danos em todo o percurso até à terra.',
    increased_many:
      'Mais {{count, number}} descargas do que na última leitura. Procure danos em todo o percurso até à terra.',
    increased_other:
      'Mais {{count, number}} descargas do que na última leitura. Procure danos em todo o percurso até à terra.',
    decreased:
      'Este valor é inferior à última leitura. Adicione uma nota se o contador foi substituído ou reposto a zero.',
  },
  openDefect:
    'Há uma deficiência em aberto desde {{date}}. Continua em aberto até ser marcada como reparada.',
  defects: {
    title: 'Outras deficiências',
    hint: 'Tudo o que a lista não abrange, como ligações equipotenciais ou alterações ao edifício.',
    text: 'Deficiência {{position, number}}',
    add: 'Adicionar deficiência',
    remove: 'Remover a deficiência {{position, number}}',
    removeMessage: 'A sua descrição e as suas fotografias serão removidas desta inspeção.',
  },
  errors: {
    verdict: 'Escolha um resultado.',
    reason: 'Indique por que motivo este ponto não foi verificado.',
    overrideNote: 'Explique por que motivo um valor acima do limite não é uma falha.',
    noMeasurement: 'Introduza uma medição ou escolha «Por verificar».',
    missingMeasurement: 'Meça todos os pontos ou indique por que motivo algum ficou por medir.',
    incomplete: 'Há respostas em falta ou a corrigir.',
    autosave:
      'Não foi possível guardar as suas últimas respostas neste telemóvel. Liberte espaço e guarde o rascunho.',
  },
  review: {
    title: 'Resumo',
    edit: 'Alterar',
    confirm: 'Confirmar e concluir',
    answers: 'Pontos de controlo',
    immutable: 'Uma inspeção concluída já não pode ser alterada.',
    noDefect: 'Nenhuma deficiência encontrada.',
    defects_one: '{{count, number}} deficiência ficará nas Tarefas.',
    defects_many: '{{count, number}} deficiências ficarão nas Tarefas.',
    defects_other: '{{count, number}} deficiências ficarão nas Tarefas.',
    pastDate:
      'A visita tem a data de {{date}}. As descargas a partir desse dia continuam a exigir verificação.',
  },
  partialNotice:
    'Esta inspeção é parcial: um ponto não foi verificado, pelo que não altera nenhum prazo.',
  pendingNotice:
    'Guardada neste telemóvel. As deficiências e o próximo prazo aparecem após a sincronização.',
  missingPhotos_one: 'Falta enviar {{count, number}} fotografia.',
  missingPhotos_many: 'Falta enviar {{count, number}} fotografias.',
  missingPhotos_other: 'Falta enviar {{count, number}} fotografias.',
  deletion: {
    action: 'Eliminar rascunho',
    title: 'Eliminar este rascunho?',
    message: 'As suas respostas, leituras e fotografias serão eliminadas.',
  },
};
