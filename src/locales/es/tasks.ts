import type { Translation } from '../translation';

export const tasks: Translation<'tasks'> = {
  title: 'Tareas',
  filter: {
    label: 'Responsable',
    all: 'Todas',
    mine: 'Mías',
  },
  unassigned: 'Sin asignar',
  period: {
    overdue: 'Vencidas',
    soon: 'En el plazo de un mes',
    later: 'Más adelante',
  },
  strikeInspection: 'Revisión tras un impacto',
  dueOn: 'Vence el {{date}}',
  daysLate_one: '{{count, number}} día de retraso',
  daysLate_many: '{{count, number}} días de retraso',
  daysLate_other: '{{count, number}} días de retraso',
  emptyTitle: 'No hay tareas',
  emptyMessage:
    'Añada una instalación a un sitio. Su próxima inspección y sus defectos abiertos aparecerán aquí.',
  emptyFilterMessage: 'Elija otro responsable para ver sus tareas.',
  defect: {
    title: 'Defecto',
    openTitle: 'Defectos abiertos',
    fixedTitle: 'Defectos reparados',
    fixedEmpty: 'Aún no se ha reparado ningún defecto.',
    fixed: 'Reparado',
    severityLabel: 'Gravedad',
    severity: {
      high: 'Gravedad alta',
      low: 'Gravedad baja',
    },
    foundOn: 'Detectado el {{date}}',
    fixedOn: 'Reparado el {{date}}',
    dueDate: 'Vencimiento',
    updated: 'Defecto actualizado',
    findProfessional: 'Buscar un profesional',
    severityOption: {
      high: 'Alta',
      low: 'Baja',
    },
    needsConnection: 'Cambiar el responsable o el vencimiento requiere conexión.',
  },
  fix: {
    title: 'Reparación',
    action: 'Marcar como reparado',
    note: 'Trabajo realizado',
    hint: 'Su nombre y la fecha de hoy se registran con la nota y las fotos.',
    confirm: 'Confirmar reparación',
  },
};
