import type { Translation } from '../translation';

export const tasks: Translation<'tasks'> = {
  title: 'Tarefas',
  filter: {
    label: 'Responsável',
    all: 'Todas',
    mine: 'Minhas',
  },
  unassigned: 'Sem responsável',
  period: {
    overdue: 'Em atraso',
    soon: 'No prazo de um mês',
    later: 'Mais tarde',
  },
  strikeInspection: 'Verificação após descarga',
  dueOn: 'Até {{date}}',
  daysLate_one: '{{count, number}} dia de atraso',
  daysLate_many: '{{count, number}} dias de atraso',
  daysLate_other: '{{count, number}} dias de atraso',
  emptyTitle: 'Sem tarefas',
  emptyMessage:
    'Adicione uma instalação a um local. A próxima inspeção e as deficiências em aberto aparecem aqui.',
  emptyFilterMessage: 'Escolha outro responsável para ver as suas tarefas.',
  defect: {
    title: 'Deficiência',
    openTitle: 'Deficiências em aberto',
    fixedTitle: 'Deficiências reparadas',
    fixedEmpty: 'Ainda não foi reparada nenhuma deficiência.',
    fixed: 'Reparada',
    severityLabel: 'Gravidade',
    severity: {
      high: 'Gravidade alta',
      low: 'Gravidade baixa',
    },
    foundOn: 'Detetada em {{date}}',
    fixedOn: 'Reparada em {{date}}',
    dueDate: 'Prazo',
    updated: 'Deficiência atualizada',
    findProfessional: 'Procurar um profissional',
    severityOption: {
      high: 'Alta',
      low: 'Baixa',
    },
    needsConnection: 'Alterar o responsável ou o prazo exige ligação.',
  },
  fix: {
    title: 'Reparação',
    action: 'Marcar como reparada',
    note: 'Trabalho realizado',
    hint: 'O seu nome e a data de hoje ficam registados com a nota e as fotografias.',
    confirm: 'Confirmar reparação',
  },
};
