import type { Translation } from '../translation';

export const navigation: Translation<'navigation'> = {
  tabs: {
    Home: 'Início',
    Map: 'Mapa',
    Alerts: 'Alertas',
    Messages: 'Mensagens',
    More: 'Mais',
  },
  unreadTab_one: '{{label}}, {{count, number}} por ler',
  unreadTab_many: '{{label}}, {{count, number}} por ler',
  unreadTab_other: '{{label}}, {{count, number}} por ler',
  menu: {
    Tasks: 'Tarefas',
    Reports: 'Relatórios',
    Directory: 'Diretório',
    Company: 'Empresa',
    Subscription: 'Subscrição',
    AcceptInvitation: 'Aceitar um convite',
    Settings: 'Definições',
    BackOffice: 'Administração',
    Sync: 'Sincronização',
    SiteImport: 'Importar locais',
    DataExport: 'Exportar dados',
  },
  unsavedChanges: {
    title: 'Descartar as alterações?',
    message: 'O que introduziu neste ecrã não foi guardado.',
    discard: 'Descartar',
    keepEditing: 'Continuar a editar',
  },
  crash: {
    title: 'Ocorreu um problema',
    message:
      'O trabalho guardado continua neste telemóvel. Se voltar a acontecer, atualize a Fulmara.',
    restart: 'Reiniciar a Fulmara',
  },
};
