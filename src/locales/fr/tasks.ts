import type { Translation } from '../translation';

export const tasks: Translation<'tasks'> = {
  title: 'Tâches',
  filter: {
    label: 'Responsable',
    all: 'Toutes',
    mine: 'Les miennes',
  },
  unassigned: 'Sans responsable',
  period: {
    overdue: 'En retard',
    soon: 'D’ici un mois',
    later: 'Plus tard',
  },
  strikeInspection: 'Vérification après impact',
  dueOn: 'Pour le {{date}}',
  daysLate_one: '{{count, number}} jour de retard',
  daysLate_many: '{{count, number}} jours de retard',
  daysLate_other: '{{count, number}} jours de retard',
  emptyTitle: 'Aucune tâche',
  emptyMessage:
    'Ajoutez une installation à un site. Sa prochaine vérification et ses défauts ouverts figureront ici.',
  emptyFilterMessage: 'Choisissez un autre responsable pour voir ses tâches.',
  defect: {
    title: 'Défaut',
    openTitle: 'Défauts ouverts',
    fixedTitle: 'Défauts corrigés',
    fixedEmpty: 'Aucun défaut n’a encore été corrigé.',
    fixed: 'Corrigé',
    severityLabel: 'Gravité',
    severity: {
      high: 'Gravité élevée',
      low: 'Gravité faible',
    },
    foundOn: 'Constaté le {{date}}',
    fixedOn: 'Corrigé le {{date}}',
    dueDate: 'Échéance',
    updated: 'Défaut mis à jour',
    findProfessional: 'Trouver un professionnel',
    severityOption: {
      high: 'Élevée',
      low: 'Faible',
    },
    needsConnection: 'Modifier le responsable ou l’échéance nécessite une connexion.',
  },
  fix: {
    title: 'Remise en état',
    action: 'Marquer comme corrigé',
    note: 'Travaux réalisés',
    hint: 'Votre nom et la date du jour sont enregistrés avec la remarque et les photos.',
    confirm: 'Confirmer la remise en état',
  },
};
