export const tasks = {
  title: 'Tasks',
  filter: {
    label: 'Assignee',
    all: 'All',
    mine: 'Mine',
  },
  unassigned: 'Unassigned',
  period: {
    overdue: 'Overdue',
    soon: 'Next 30 days',
    later: 'Later',
  },
  periodicInspection: 'Periodic inspection',
  strikeInspection: 'Check after a strike',
  dueOn: 'Due {{date}}',
  daysLate_one: '{{count, number}} day late',
  daysLate_other: '{{count, number}} days late',
  emptyTitle: 'No tasks',
  emptyMessage:
    'Add an installation to a site. Its next inspection and its open defects will be listed here.',
  emptyFilterMessage: 'Choose another assignee to see their tasks.',
  defect: {
    title: 'Defect',
    openTitle: 'Open defects',
    fixedTitle: 'Fixed defects',
    fixedEmpty: 'No defect has been fixed yet.',
    state: {
      open: 'Open',
      fixed: 'Fixed',
    },
    severityLabel: 'Severity',
    severity: {
      high: 'High severity',
      low: 'Low severity',
    },
    foundOn: 'Found on {{date}}',
    fixedOn: 'Fixed on {{date}}',
    dueDate: 'Due date',
    updated: 'Defect updated',
    findProfessional: 'Find a professional',
  },
  fix: {
    title: 'Repair',
    action: 'Mark as fixed',
    note: 'What was done',
    hint: 'Your name and today’s date are recorded with the note and photos.',
  },
} as const;
