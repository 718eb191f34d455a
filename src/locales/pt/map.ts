import type { Translation } from '../translation';

export const map: Translation<'map'> = {
  title: 'Mapa',
  mapLabel: 'Mapa dos seus locais e das descargas recentes',
  cluster_one: '{{count, number}} local',
  cluster_many: '{{count, number}} locais',
  cluster_other: '{{count, number}} locais',
  checkNeeded: 'Verificar',
  myLocation: 'Ir para a minha posição',
  userMarker: 'A sua posição',
  location: {
    refusedTitle: 'Acesso à localização desativado',
    refusedMessage:
      'Autorize-o nas definições do telemóvel ou continue sem ele: pode mover o mapa, marcar um ponto ou introduzir coordenadas.',
    unavailable: 'Não foi possível obter a sua posição.',
    openSettings: 'Abrir definições',
  },
  strikes: {
    count_one: '{{count, number}} descarga nesta zona em 24 h',
    count_many: '{{count, number}} descargas nesta zona em 24 h',
    count_other: '{{count, number}} descargas nesta zona em 24 h',
    none: 'Nenhuma descarga comunicada nesta zona em 24 h',
    unknown: 'Podem faltar descargas neste mapa',
    loading: 'A carregar descargas…',
    failed: 'Não foi possível carregar as descargas',
  },
  simulatedEvent: 'Simulação',
  simulated: 'Inclui eventos simulados',
  unlocated_one: '{{count, number}} local sem localização não é apresentado.',
  unlocated_many: '{{count, number}} locais sem localização não são apresentados.',
  unlocated_other: '{{count, number}} locais sem localização não são apresentados.',
  forecast: {
    storm: 'Trovoada prevista',
    wind: 'Rajadas fortes previstas',
    hail: 'Granizo previsto',
  },
  legend: {
    title: 'Legenda',
    alert: 'Alerta de descarga por ler',
    defect: 'Deficiência em aberto',
    due: 'Inspeção em atraso',
    ok: 'Sem alertas, deficiências ou inspeções em atraso',
    cluster: 'Vários locais, com o estado mais urgente',
    strikeAge: 'Descarga há menos de {{hours, number}} h',
    strikeSize: 'Um ponto maior agrupa várias descargas',
    forecast: 'Previsão de trovoada, granizo ou rajadas fortes',
  },
};
