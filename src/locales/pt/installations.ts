import type { Translation } from '../translation';

export const installations: Translation<'installations'> = {
  title: 'Instalações',
  detailTitle: 'Instalação',
  add: 'Adicionar instalação',
  newTitle: 'Nova instalação',
  editTitle: 'Editar instalação',
  emptyTitle: 'Registe a primeira instalação',
  emptyMessage: 'Para-raios, gaiola ou descarregador, de qualquer marca e idade.',
  type: {
    single_rod: 'Haste simples',
    franklin_rod: 'Haste de Franklin',
    mesh: 'Gaiola de Faraday',
    shielded_room: 'Sala blindada',
    ese_rod: 'Para-raios PDI',
    surge_protector: 'Descarregador de sobretensão',
  },
  standard: {
    iec_62305: 'IEC 62305',
    nf_c_17_102: 'NF C 17-102',
    other: 'Outra norma',
  },
  sections: {
    standard: 'Norma e nível',
    equipment: 'Equipamento',
    schedule: 'Calendário de inspeções',
    description: 'Descrição',
  },
  fields: {
    name: 'Nome',
    nameExample: 'Por exemplo: PDI, cobertura norte',
    type: 'Tipo',
    standard: 'Norma',
    equivalentStandard: 'Norma equivalente',
    commonEquivalents: 'Equivalentes habituais',
    standardEdition: 'Edição',
    maker: 'Fabricante',
    model: 'Modelo',
    deltaTUs: 'Tempo de avanço ΔT',
    mastHeightM: 'Altura do mastro',
    installedOn: 'Data de instalação',
    lastInspectionOn: 'Última inspeção',
    lastInspectionHint:
      'A próxima inspeção conta a partir desta data ou, na sua falta, da data de instalação.',
    inspectionIntervalMonths: 'Intervalo de inspeção',
    hasCounter: 'Com contador de descargas',
    counterReading: 'Leitura do contador',
    hasSurgeProtector: 'Com descarregadores de sobretensão',
    hasRadioactiveHead: 'Cabeça radioativa',
    radioactiveHint: 'Alguns para-raios antigos contêm uma fonte radioativa.',
    note: 'Notas',
  },
  intervalMonths: '{{months, number}} meses',
  optionalHint: 'Só o tipo e a norma são obrigatórios. Preencha o que souber.',
  errors: {
    intervalNeedsLevel: '24 meses exige o nível de proteção III ou IV.',
    duplicateTestPoint: 'Outro ponto de medição tem este nome.',
    invalid: 'Há campos a corrigir.',
  },
  testPoints: {
    title: 'Pontos de medição de terra',
    hint: 'Dê um nome a cada caixa de visita ou ligação amovível para acompanhar a sua resistência ao longo dos anos.',
    name: 'Ponto de medição {{position, number}}',
    add: 'Adicionar ponto de medição',
    remove: 'Remover o ponto de medição {{position, number}}',
  },
  components: {
    title: 'Componentes',
    hint: 'Condutores, fixações, ligações amovíveis, elétrodos e outras peças.',
    name: 'Componente {{position, number}}',
    quantity: 'Qtd.',
    add: 'Adicionar componente',
    remove: 'Remover o componente {{position, number}}',
  },
  summary: {
    counter: 'Contador {{value, number}}',
    installed: 'Instalação em {{year}}',
  },
  radioactive: {
    title: 'Cabeça radioativa: não manusear',
    message:
      'Não lhe toque, não a desmonte nem a deite fora. Só uma empresa licenciada para fontes radioativas a pode remover.',
  },
  schedule: {
    next: 'Próxima inspeção',
    never: 'Nunca inspecionada',
    afterSync: 'Conhecida após sincronizar',
    strikeTitle: 'Verificação necessária após uma descarga',
    strikeMessage:
      'Foi registada uma descarga em {{strikeDate}}. Mande verificar esta instalação até {{dueDate}}.',
  },
  history: {
    earthChart: 'Evolução da resistência de terra',
    limit: 'Limite {{limit}}',
    counter: 'Histórico do contador',
    source: {
      manual: 'Introduzido manualmente',
      inspection: 'Inspeção',
      sensor: 'Sensor',
    },
  },
  deletion: {
    action: 'Eliminar instalação',
    title: 'Eliminar {{name}}?',
    message:
      'As suas inspeções, leituras, deficiências, fotografias e sensores serão eliminados para todos os membros do local. Os relatórios publicados mantêm-se.',
  },
};
