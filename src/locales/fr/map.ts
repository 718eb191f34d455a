import type { Translation } from '../translation';

export const map: Translation<'map'> = {
  title: 'Carte',
  mapLabel: 'Carte de vos sites et des impacts récents',
  cluster_one: '{{count, number}} site',
  cluster_many: '{{count, number}} sites',
  cluster_other: '{{count, number}} sites',
  checkNeeded: 'À vérifier',
  myLocation: 'Aller à ma position',
  userMarker: 'Votre position',
  location: {
    refusedTitle: 'Accès à la position désactivé',
    refusedMessage:
      'Autorisez-le dans les réglages du téléphone, ou continuez sans : vous pouvez déplacer la carte, placer un repère ou saisir des coordonnées.',
    unavailable: 'Votre position est introuvable.',
    openSettings: 'Ouvrir les réglages',
  },
  strikes: {
    count_one: '{{count, number}} impact dans ce secteur en 24 h',
    count_many: '{{count, number}} impacts dans ce secteur en 24 h',
    count_other: '{{count, number}} impacts dans ce secteur en 24 h',
    none: 'Aucun impact signalé dans ce secteur en 24 h',
    unknown: 'Des impacts peuvent manquer sur cette carte',
    loading: 'Chargement des impacts…',
    failed: 'Impossible de charger les impacts',
  },
  simulatedEvent: 'Simulation',
  simulated: 'Comprend des événements simulés',
  unlocated_one: '{{count, number}} site sans position n’est pas affiché.',
  unlocated_many: '{{count, number}} sites sans position ne sont pas affichés.',
  unlocated_other: '{{count, number}} sites sans position ne sont pas affichés.',
  forecast: {
    storm: 'Orage prévu',
    wind: 'Fortes rafales prévues',
    hail: 'Grêle prévue',
  },
  legend: {
    title: 'Légende',
    alert: 'Alerte foudre non lue',
    defect: 'Défaut ouvert',
    due: 'Vérification en retard',
    ok: 'Ni alerte, ni défaut, ni vérification en retard',
    cluster: 'Plusieurs sites, avec l’état le plus urgent',
    strikeAge: 'Impact il y a moins de {{hours, number}} h',
    strikeSize: 'Un point plus gros regroupe plusieurs impacts',
    forecast: 'Orage, grêle ou fortes rafales prévus',
  },
};
