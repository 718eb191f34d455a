import type { Translation } from '../translation';
import { categories } from './studiesCategories';
import { ese } from './studiesEse';

export const studies: Translation<'studies'> = {
  building: 'Edifício',
  dimensions: 'Comprimento × largura × altura',
  result: 'Resultado',
  working: 'Detalhe do cálculo',
  downConductors: 'Baixadas',
  downConductorCount_one: '{{count, number}} baixada',
  downConductorCount_many: '{{count, number}} baixadas',
  downConductorCount_other: '{{count, number}} baixadas',
  earthResistance: 'Resistência de terra',
  kinds: {
    level: 'Nível de proteção',
    risk: 'Análise de risco',
    ese: 'Projeto de para-raios PDI',
    conventional: 'Projeto convencional',
  },
  list: {
    title: 'Estudos',
    empty:
      'Ainda não há estudos. Toque em «Novo estudo» para determinar o nível necessário ou projetar a proteção.',
    older: 'Mostrar estudos anteriores',
  },
  new: {
    title: 'Novo estudo',
    assess: 'Avaliar a necessidade',
    design: 'Projetar a proteção',
    planRequired: 'Os estudos fazem parte dos planos profissionais.',
    seePlans: 'Ver os planos',
    descriptions: {
      level: 'Método simplificado. O nível necessário, segundo a dimensão e o uso do edifício.',
      risk: 'IEC 62305-2:2010. O risco para a vida e as medidas mínimas que o tornam tolerável.',
      ese: 'NF C 17-102:2011, NP 4426. Posicione para-raios com dispositivo de ionização e verifique a cobertura.',
      conventional: 'IEC 62305-3. Esfera rolante, malha, ângulo de proteção, baixadas e elétrodos.',
    },
  },
  editor: {
    save: 'Guardar',
    name: 'Nome do estudo',
    itemName: 'Nome',
    invalidItem: 'A corrigir',
    computing: 'A calcular…',
    incomplete: 'Preencha os campos para ver o resultado.',
    offline: 'O resultado precisa de ligação. Os seus dados ficam guardados neste telemóvel.',
    latestLevel: 'Os estudos do local exigem o nível {{level}}.',
    noLatestLevel: 'Nenhum estudo deste local define ainda o nível.',
    invalidFields: 'Há campos em falta ou a corrigir.',
  },
  draft: {
    badge: 'Rascunho',
    restored: 'Está a retomar um rascunho guardado neste telemóvel.',
    leaveTitle: 'Este estudo não está guardado',
    keep: 'Manter um rascunho neste telemóvel',
    discard: 'Descartar os dados',
  },
  detail: {
    title: 'Estudo',
    inputs: 'Dados',
    duplicate: 'Duplicar',
    createReport: 'Criar relatório',
    delete: 'Eliminar o estudo',
    deleteTitle: 'Eliminar «{{name}}»?',
    deleteMessage:
      'Os seus dados, resultados e rascunhos de relatório são eliminados para todos. Os relatórios publicados e as instalações mantêm-se.',
  },
  siteChanged: {
    badge: 'Dimensões alteradas',
    title: 'As dimensões do local mudaram desde este estudo.',
    message: 'Duplique-o e introduza as novas para verificar o resultado.',
  },
  installations: {
    title: 'Do projeto à manutenção',
    hint: 'Depois de executado, adicione este projeto às instalações do local para agendar as inspeções.',
    type: 'Tipo de instalação',
    create_one: 'Criar {{count, number}} instalação',
    create_many: 'Criar {{count, number}} instalações',
    create_other: 'Criar {{count, number}} instalações',
    created_one: 'O local tem {{count, number}} instalação deste projeto.',
    created_many: 'O local tem {{count, number}} instalações deste projeto.',
    created_other: 'O local tem {{count, number}} instalações deste projeto.',
    deletedEarlier:
      'Uma instalação deste projeto foi eliminada. Adicione-a de novo a partir do local.',
  },
  flashDensity: {
    title: 'Atividade de trovoada',
    origin: 'Valor conhecido',
    typed: 'Densidade Ng',
    days: 'Dias de trovoada',
    daysPerYear: 'Dias de trovoada por ano',
    daysHint: 'Ng é estimado como 0,1 × este número.',
    fromDays_one: '0,1 × {{count, number}} dia de trovoada',
    fromDays_many: '0,1 × {{count, number}} dias de trovoada',
    fromDays_other: '0,1 × {{count, number}} dias de trovoada',
    source: 'Fonte do valor',
    sourceHint: 'O mapa, serviço ou documento consultado.',
    sourceRequired: 'Indique de onde provém este Ng.',
  },
  level: {
    useTitle: 'Construção e uso',
    useHint: 'Um edifício mais sensível do que o habitual pode exigir um nível mais rigoroso.',
    required: 'Proteção necessária',
    noneRequired: 'Não necessária',
    ordinaryBuilding: 'Pelo método simplificado, para um edifício comum.',
    stricterGoverns:
      'Este edifício é mais sensível do que o habitual. Aplicam-se dois métodos e prevalece o nível mais rigoroso.',
    additionalMeasures:
      'O nível I não basta por si só: são necessárias medidas adicionais. Uma análise de risco indica quais.',
    ae: 'Área de exposição equivalente',
    nd: 'Descargas esperadas por ano',
    nc: 'Descargas toleráveis por ano',
    c: 'Sensibilidade do edifício',
    conclusion: 'Proteção por este método',
    efficiency: 'Eficiência E = 1 − Nc / Nd = {{value}}',
    coefficientMethod: 'Método dos coeficientes',
  },
  conventional: {
    rodHeight: 'Altura da haste acima da cobertura',
    conditions: 'Solo e separação',
    soilResistivity: 'Resistividade do solo',
    separation: 'Distância de separação',
    conductorLength: 'Comprimento de condutor ℓ',
    conductorLengthHint:
      'Do ponto a verificar à ligação equipotencial mais próxima. Se vazio, a altura do edifício.',
    unevenEarth: 'Resistências de terra desiguais',
    unevenEarthHint: 'Um elétrodo tem mais do dobro da resistência do vizinho.',
    airTermination: 'Sistema de captação',
    sideView: 'Corte pela diagonal da cobertura',
    angle: 'Ângulo de proteção',
    radius: 'Raio na cobertura',
    sphere: 'Esfera rolante (raio)',
    mesh: 'Malha',
    notApplicable: 'Não aplicável',
    notComputed: 'Não calculado',
    angleInvalidTitle: 'O método do ângulo não se aplica.',
    angleInvalid:
      'A haste excede o raio da esfera ({{radius}}). Utilize a esfera rolante ou uma malha.',
    roofCovered: 'Uma haste ao centro protege a cobertura até aos cantos, a {{distance}}.',
    roofUncovered:
      'Uma haste ao centro não alcança os cantos, a {{distance}}. Utilize uma malha, mais hastes ou uma mais alta.',
    sideProtection:
      'O edifício excede 60 m: os 20% superiores das fachadas também precisam de proteção.',
    conductorCount: 'Número',
    perimeter: 'Num perímetro de {{length}}.',
    spacing: 'Espaçamento',
    maxSpacing: 'No máximo {{length}} neste nível.',
    earthTermination: 'Rede de terras',
    electrode: 'Comprimento do elétrodo (tipo A)',
    electrodeVertical: 'Na horizontal, ou {{length}} na vertical, em cada baixada.',
    resistivityNeeded: 'Os níveis I e II exigem a resistividade do solo.',
    ring: 'Raio do anel (tipo B)',
    ringExtension: 'Acrescente {{length}} de elétrodo horizontal em cada baixada.',
    ringSufficient: 'Um anel à volta do edifício basta por si só.',
  },
  method: {
    title: 'Método e limites',
    secondarySources:
      'As fórmulas provêm de fontes secundárias e não foram confrontadas com o texto das normas. Um engenheiro qualificado deve confirmar o resultado.',
    simplified: {
      name: 'Método simplificado',
      scope:
        'Uma primeira estimativa para um edifício retangular. Não substitui uma análise de risco. Os coeficientes são os da NF C 17-102 anterior a 2011.',
      notAssessed:
        'Não avaliado: descargas perto do edifício e sobretensões nas linhas de entrada.',
    },
    nf_c_17_102_2011: {
      name: 'NF C 17-102:2011',
      scope:
        'As normas UNE 21186:2011 e NP 4426:2013 usam o mesmo raio. Não tem equivalente nas normas IEC.',
      notAssessed:
        'Não avaliado: superfícies entre os pontos indicados, descargas laterais, distância de separação e proteção contra sobretensões.',
    },
    iec_62305_3_2010: {
      name: 'IEC 62305-3:2010',
      scope:
        'Sistema não isolado numa cobertura plana retangular. A norma dá o ângulo num gráfico; outras leituras são até 2,5° inferiores.',
      notAssessed:
        'Não avaliado: equipamentos na cobertura, descargas laterais, secção dos condutores e proteção contra sobretensões.',
    },
    iec_62305_2_2010: {
      name: 'IEC 62305-2:2010',
      scope:
        'O risco de perda de vida humana, R1. Existe uma edição de 2024 desta norma, que dá outros valores. As versões nacionais também podem diferir.',
      notAssessed:
        'Não avaliado: perda de serviço público (R2), de património cultural (R3) e de valor económico (R4), e danos na envolvente.',
    },
  },
  ese,
  categories,
};
