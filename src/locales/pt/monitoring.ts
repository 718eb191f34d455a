import type { Translation } from '../translation';

export const monitoring: Translation<'monitoring'> = {
  title: 'Monitorização',
  lastData: 'Últimos dados: {{time}}',
  noData: 'Ainda sem dados',
  sources: {
    lightning: 'Descargas, com precisão de cerca de {{distance}}',
    forecast: 'Previsões, numa grelha de cerca de {{distance}}',
    live: 'Ativa',
    down: 'Sem dados',
    uncovered: 'Riscos que nenhuma fonte cobre aqui',
  },
  forecast: {
    title: 'Próximas 12 horas',
    expected: 'Previsão: {{start}} – {{end}}',
    notExpected: 'Não se prevê',
    notCovered: 'Desconhecido: a fonte não o cobre aqui',
  },
  checks: {
    title: 'Após a trovoada',
    counterIncrease: 'O contador aumentou',
  },
  readings: {
    strike_count: 'Descargas',
    earth_ohm: 'Rede de terras',
    fault: 'Falha',
  },
  sensors: {
    title: 'Sensores',
    pair: 'Emparelhar um sensor',
    empty:
      'Emparelhe um contador de descargas ou um monitor de terra ligado para acompanhar esta instalação entre inspeções.',
    chart: 'Gráfico',
    faultSince: 'Deteção: {{time}}',
    unmatchedTitle: 'A última mensagem não tinha nenhuma leitura válida',
    unmatchedFields: 'Compare as definições do sensor com os campos recebidos: {{fields}}',
    emptyPayload:
      'Não tinha campos. Verifique o descodificador (payload formatter) do dispositivo.',
    tested: 'A ligação funciona. Mensagem simulada recebida: {{time}}',
  },
  editor: {
    title: 'Definições do sensor',
    name: 'Nome do sensor',
    connection: 'Ligação',
    thingsStack: 'LoRaWAN, através de The Things Stack',
    json: 'JSON, do dispositivo ou da sua plataforma',
    euiHint: 'Impresso na etiqueta do dispositivo.',
    invalidEui: 'Introduza 16 caracteres, de 0 a 9 e de A a F.',
    fields: 'Nomes dos campos',
    fieldsHint:
      'Escreva cada nome tal como aparece nas mensagens do sensor, por exemplo «pulse». Não altere os que ele não envia.',
  },
  key: {
    create: 'Emparelhar e mostrar a chave',
    title: 'Esta chave só é mostrada uma vez',
    message:
      'Copie-a ou partilhe-a antes de sair. Quem a tiver pode enviar leituras desta instalação.',
    thingsStack:
      'Em The Things Stack, adicione um webhook JSON personalizado com este endereço e este cabeçalho, e ative as mensagens «uplink».',
    json: 'Configure o dispositivo para enviar as leituras JSON (POST) para este endereço com este cabeçalho, pelo menos uma vez por dia.',
    url: 'Endereço',
    header: 'Cabeçalho Authorization',
  },
  revocation: {
    action: 'Remover e revogar a chave',
    title: 'Remover {{name}}?',
    message:
      'A chave deixa de funcionar de imediato e os gráficos desaparecem. Os valores do contador e os alertas anteriores ficam no histórico do local.',
  },
  health: {
    title: 'Fontes de dados',
    expectedInterval: 'Considerada em falha após',
    gap: 'Dados em falta',
    failures: {
      unreachable: 'A fonte não respondeu corretamente',
      unauthorized: 'A fonte recusou as credenciais do servidor',
      throttled: 'A quota de pedidos está esgotada',
      malformed: 'Não foi possível ler os dados da fonte',
    },
    missing: {
      lightning: 'Nenhuma fonte de descargas',
      forecast: 'Nenhuma fonte de previsões',
      message: 'Os locais não estão cobertos até ser definida uma na configuração do servidor.',
    },
  },
};
