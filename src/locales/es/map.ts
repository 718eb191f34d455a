import type { Translation } from '../translation';

export const map: Translation<'map'> = {
  title: 'Mapa',
  mapLabel: 'Mapa de sus sitios y de los impactos recientes',
  cluster_one: '{{count, number}} sitio',
  cluster_many: '{{count, number}} sitios',
  cluster_other: '{{count, number}} sitios',
  checkNeeded: 'Revisar',
  myLocation: 'Ir a mi posición',
  userMarker: 'Su posición',
  location: {
    refusedTitle: 'Acceso a la ubicación desactivado',
    refusedMessage:
      'Permítalo en los ajustes del teléfono o continúe sin él: puede mover el mapa, marcar un punto o escribir coordenadas.',
    unavailable: 'No se ha podido obtener su posición.',
    openSettings: 'Abrir ajustes',
  },
  strikes: {
    count_one: '{{count, number}} impacto en esta zona en 24 h',
    count_many: '{{count, number}} impactos en esta zona en 24 h',
    count_other: '{{count, number}} impactos en esta zona en 24 h',
    none: 'Ningún impacto notificado en esta zona en 24 h',
    unknown: 'Pueden faltar impactos en este mapa',
    loading: 'Cargando impactos…',
    failed: 'No se han podido cargar los impactos',
  },
  simulatedEvent: 'Simulación',
  simulated: 'Incluye eventos simulados',
  unlocated_one: '{{count, number}} sitio sin ubicación no se muestra.',
  unlocated_many: '{{count, number}} sitios sin ubicación no se muestran.',
  unlocated_other: '{{count, number}} sitios sin ubicación no se muestran.',
  forecast: {
    storm: 'Tormenta prevista',
    wind: 'Rachas fuertes previstas',
    hail: 'Granizo previsto',
  },
  legend: {
    title: 'Leyenda',
    alert: 'Alerta de impacto sin leer',
    defect: 'Defecto abierto',
    due: 'Inspección atrasada',
    ok: 'Sin alertas, defectos ni inspecciones vencidas',
    cluster: 'Varios sitios, con el estado más urgente',
    strikeAge: 'Impacto hace menos de {{hours, number}} h',
    strikeSize: 'Un punto más grande agrupa varios impactos',
    forecast: 'Previsión de tormenta, granizo o rachas fuertes',
  },
};
