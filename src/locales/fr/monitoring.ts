import type { Translation } from '../translation';

export const monitoring: Translation<'monitoring'> = {
  title: 'Surveillance',
  lastData: 'Dernières données : {{time}}',
  noData: 'Pas encore de données',
  sources: {
    lightning: 'Foudre, à environ {{distance}} près',
    forecast: 'Prévisions, maille d’environ {{distance}}',
    live: 'Active',
    down: 'Sans données',
    uncovered: 'Risques qu’aucune source ne couvre ici',
  },
  forecast: {
    title: '12 prochaines heures',
    expected: 'Prévision : {{start}} – {{end}}',
    notExpected: 'Rien de prévu',
    notCovered: 'Inconnu : risque non couvert ici',
  },
  checks: {
    title: 'Après l’orage',
    counterIncrease: 'Compteur incrémenté',
  },
  readings: {
    strike_count: 'Coups de foudre',
    earth_ohm: 'Prise de terre',
    fault: 'Défaut',
  },
  sensors: {
    title: 'Capteurs',
    pair: 'Associer un capteur',
    empty:
      'Associez un compteur de coups de foudre ou un contrôleur de terre connecté pour suivre cette installation entre deux vérifications.',
    chart: 'Graphique',
    faultSince: 'Détection : {{time}}',
    unmatchedTitle: 'Le dernier message ne contenait aucun relevé valide',
    unmatchedFields: 'Comparez les réglages du capteur aux champs reçus : {{fields}}',
    emptyPayload: 'Il n’avait aucun champ. Vérifiez le décodeur (payload formatter) de l’appareil.',
    tested: 'La connexion fonctionne. Message simulé reçu : {{time}}',
  },
  editor: {
    title: 'Réglages du capteur',
    name: 'Nom du capteur',
    connection: 'Connexion',
    thingsStack: 'LoRaWAN, par The Things Stack',
    json: 'JSON, depuis l’appareil ou sa plateforme',
    euiHint: 'Imprimé sur l’étiquette de l’appareil.',
    invalidEui: 'Saisissez 16 caractères, de 0 à 9 et de A à F.',
    fields: 'Noms des champs',
    fieldsHint:
      'Saisissez chaque nom tel qu’il figure dans les messages du capteur, par exemple « pulse ». Ne modifiez pas ceux qu’il n’envoie pas.',
  },
  key: {
    create: 'Associer et afficher la clé',
    title: 'Cette clé ne s’affiche qu’une fois',
    message:
      'Copiez-la ou partagez-la avant de quitter. Quiconque la détient peut envoyer des relevés pour cette installation.',
    thingsStack:
      'Dans The Things Stack, ajoutez un webhook JSON personnalisé avec cette adresse et cet en-tête, puis activez les messages « uplink ».',
    json: 'Faites envoyer à l’appareil ses relevés JSON (POST) à cette adresse avec cet en-tête, au moins une fois par jour.',
    url: 'Adresse',
    header: 'En-tête Authorization',
  },
  revocation: {
    action: 'Retirer et révoquer la clé',
    title: 'Retirer {{name}} ?',
    message:
      'Sa clé cesse aussitôt de fonctionner et ses graphiques disparaissent. Les valeurs du compteur et les alertes passées restent dans l’historique du site.',
  },
  health: {
    title: 'Sources de données',
    expectedInterval: 'En panne après',
    gap: 'Données manquantes',
    failures: {
      unreachable: 'La source n’a pas répondu correctement',
      unauthorized: 'La source a refusé les identifiants du serveur',
      throttled: 'Le quota de requêtes est épuisé',
      malformed: 'Les données de la source sont illisibles',
    },
    missing: {
      lightning: 'Aucune source de foudre',
      forecast: 'Aucune source de prévisions',
      message:
        'Les sites ne sont pas couverts tant qu’aucune n’est définie dans la configuration du serveur.',
    },
  },
};
