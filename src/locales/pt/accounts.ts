import type { Translation } from '../translation';

export const accounts: Translation<'accounts'> = {
  ownName: '{{name}} (eu)',
  sendMessage: 'Enviar uma mensagem',
  codeHint: '8 letras e algarismos, indicados no e-mail.',
  company: {
    noneTitle: 'Não pertence a nenhuma empresa',
    noneMessage: 'Crie a sua ou junte-se a uma com o código enviado pelo respetivo administrador.',
    create: 'Criar uma empresa',
    editorTitle: 'Perfil da empresa',
    edit: 'Perfil e logótipo',
    editDescription: 'Impressos nos seus relatórios',
    verified: 'Verificada',
    listing: 'Ficha no diretório',
    listed: 'Aprovada',
    notListed: 'Ajude os clientes a encontrar a empresa',
    members: 'Membros',
    seats_one: '{{used, number}} de {{count, number}} lugar',
    seats_many: '{{used, number}} de {{count, number}} lugares',
    seats_other: '{{used, number}} de {{count, number}} lugares',
    invite: 'Convidar um colega',
    leave: 'Sair da empresa',
    leaveTitle: 'Sair de {{company}}?',
    leaveMessage:
      'Perde o acesso aos locais, alertas e relatórios da empresa. O seu trabalho fica na empresa, com o seu nome.',
    delete: 'Eliminar a empresa',
    deleted: 'A empresa foi eliminada',
    deletionErases:
      '{{company}}, o seu plano, a ficha no diretório e todos os locais sem conta de cliente, com as instalações, estudos, inspeções e fotografias.',
    deletionKeeps:
      'Os clientes com conta mantêm os seus locais e o histórico. Os destinatários mantêm os relatórios publicados. A sua conta e as dos colegas mantêm-se.',
  },
  fields: {
    name: 'Nome da empresa',
    registrationNumber: 'Número de registo',
    address: 'Morada',
    country: 'País',
    phone: 'Telefone',
    website: 'Página web',
  },
  logo: {
    hint: 'O logótipo encabeça os seus relatórios. Use um JPEG ou PNG legível sobre fundo branco.',
    add: 'Adicionar logótipo',
    replace: 'Mudar logótipo',
    remove: 'Remover logótipo',
    removeTitle: 'Remover o logótipo?',
    removeMessage: 'Os relatórios publicados mantêm-no.',
  },
  member: {
    title: 'Membro',
    joined: 'Membro desde',
    missing: 'Esta pessoa já não é membro',
    readOnly: 'Só de leitura',
    readOnlyMessage:
      'Este membro só pode ler, porque a empresa tem mais utilizadores do que o plano permite.',
    seePlans: 'Ver os planos',
  },
  roleChange: {
    company_admin: {
      action: 'Tornar administrador',
      title: 'Dar a função de administrador a {{name}}?',
    },
    technician: {
      action: 'Passar a técnico',
      title: 'Dar a função de técnico a {{name}}?',
    },
  },
  handover: {
    action: 'Passar a minha função de administrador',
    description: 'Passa a ser técnico',
    title: 'Passar a função a {{name}}?',
    message:
      'Passa a ser técnico e só vê os locais que lhe forem atribuídos. Os convites que enviou são cancelados. Só um administrador lhe pode devolver a função.',
    confirm: 'Passar',
  },
  removal: {
    action: 'Remover da empresa',
    explanation:
      '{{name}} perde de imediato o acesso aos locais e alertas da empresa, e a sua sessão termina. As suas inspeções, estudos e relatórios mantêm-se, com o seu nome.',
    unsentWork:
      'Peça-lhe que sincronize primeiro: o trabalho que ficar no telemóvel já não poderá ser enviado.',
    successor: 'Passar os locais e as deficiências em aberto a',
    nobody: 'Ninguém por agora',
    nobodyDescription: 'Os administradores continuam a ver todos os locais.',
    submit: 'Remover {{name}}',
    done: '{{name}} já não é membro',
  },
  assignments: {
    title: 'Locais atribuídos',
    siteCount_one: '{{count, number}} local',
    siteCount_many: '{{count, number}} locais',
    siteCount_other: '{{count, number}} locais',
    allSites: 'Todos os locais',
    allSitesDescription: 'Um administrador não precisa de atribuições.',
    selectAll: 'Marcar todos',
    selectNone: 'Desmarcar todos',
    noSitesTitle: 'A empresa ainda não tem locais',
    noSitesMessage: 'Adicione um local no Início e atribua-o aqui.',
    assignTechnicians: 'Atribuir técnicos',
    explanation: 'Um técnico atribuído vê este local, trabalha nele e recebe os seus alertas.',
    noTechniciansTitle: 'Ainda não há técnicos',
    noTechniciansMessage: 'Convide um colega para a empresa e atribua-o aqui.',
  },
  team: {
    invite: 'Convidar alguém',
    shareTitle: 'Partilhar o local',
    company: 'Empresa responsável',
    guests: 'Convidados',
    noCustomer: 'Sem cliente indicado',
    noAccount: 'Sem conta associada',
    inviteCustomer: 'Convidar o cliente',
    unsyncedTitle: 'Este local só está neste telemóvel',
    unsyncedMessage: 'Poderá partilhá-lo depois de sincronizado.',
    roles: {
      admin: 'Administrador',
      technician: 'Técnico atribuído',
      professional: 'Profissional externo',
      viewer: 'Leitor',
    },
    remove: {
      action: 'Remover deste local',
      title: 'Remover {{name}} de {{site}}?',
      message:
        'O acesso e os alertas desta pessoa terminam de imediato. O seu trabalho mantém-se, com o seu nome.',
      confirm: 'Remover',
    },
    leave: {
      action: 'Sair deste local',
      title: 'Sair de {{site}}?',
      message: 'Deixa de ver este local e de receber os seus alertas.',
      confirm: 'Sair',
    },
  },
  appointment: {
    none: 'Ainda nenhuma empresa trata deste local.',
    appoint: 'Nomear {{company}}',
    knownCompany: 'Já gere um dos seus locais',
    appointTitle: 'Nomear {{company}}?',
    appointMessage:
      'A empresa passa a ver {{site}} e o histórico, a trabalhar no local e a gerir os membros. Pode terminar a nomeação a qualquer momento.',
    appointConfirm: 'Nomear',
    searchDirectory: 'Procurar uma no diretório',
    inviteByEmail: 'Convidar uma por e-mail',
    end: 'Terminar a nomeação',
    endTitle: 'Terminar a nomeação de {{company}}?',
    endMessage:
      '{{company}} e os seus técnicos perdem o acesso de imediato e só mantêm os relatórios que publicaram. O local e o histórico ficam consigo e contam para o seu plano.',
    endsAlerts: 'Com o seu plano, os alertas só aparecem na aplicação, sem notificação nem e-mail.',
    endConfirm: 'Terminar',
  },
  invitations: {
    role: 'Função',
    language: 'Idioma do convite',
    emailHint: 'Só uma conta com este endereço pode usar o código, durante 7 dias.',
    send: 'Enviar o convite',
    sent: 'Convite enviado para {{email}}',
    pending: 'Convites pendentes',
    expiry: 'Expira a {{date}}',
    expired: 'Expirado',
    resend: 'Reenviar',
    resendDescription: 'Um novo código substitui o anterior.',
    cancel: 'Cancelar o convite',
    cancelDescription: 'O código deixa de funcionar.',
    cancelled: 'Convite cancelado',
    kinds: {
      technician: 'Técnico',
      company_admin: 'Administrador',
      site_customer: 'Cliente',
      site_company: 'Empresa responsável',
      site_professional: 'Profissional externo',
      site_viewer: 'Leitor',
    },
    rights: {
      technician: 'Vê os locais que lhe são atribuídos e trabalha neles.',
      company_admin: 'Vê todos os locais e gere os membros e o plano.',
      site_customer:
        'É titular do local: edita-o, gere os membros e pode mudar de empresa. Não pode ser removido.',
      site_company: 'Trata do local, atribui-lhe técnicos e gere os membros.',
      site_professional: 'Edita o local e faz estudos, inspeções e relatórios.',
      site_viewer: 'Consulta o local e recebe os alertas, como uma seguradora ou um inquilino.',
    },
  },
  acceptance: {
    explanation:
      'Para se juntar a uma empresa ou a um local, introduza o código enviado para {{email}}.',
    summary: 'Convite de {{inviter}}.\n\nFunção: {{role}}. {{rights}}',
    accept: 'Aceitar',
  },
  siteDeletion: {
    removal: {
      button: 'Eliminar o local',
      title: 'Eliminar {{site}}?',
      message:
        'As instalações, estudos, inspeções, fotografias, alertas, conversas e rascunhos de relatório são apagados para todos. Os relatórios publicados mantêm-se. Não é possível anular.',
      confirm: 'Eliminar',
    },
    customerExit: {
      button: 'Remover da minha conta',
      title: 'Remover {{site}} da sua conta?',
      message:
        'Perde o local e os alertas, e mantém os relatórios partilhados consigo. {{company}} fica com o local e o histórico.',
      confirm: 'Remover',
    },
    companyExit: {
      button: 'Deixar de gerir este local',
      title: 'Deixar de gerir {{site}}?',
      message:
        'A sua empresa perde o local e os alertas, e mantém os relatórios que publicou. {{customer}} fica com o local e o histórico.',
      confirm: 'Deixar de gerir',
    },
  },
  deletion: {
    irreversible: 'Não é possível anular esta ação.',
    erased: 'O que é apagado',
    kept: 'O que se mantém',
    password: 'A sua palavra-passe',
    unsentWork_one:
      '{{count, number}} item deste telemóvel não foi enviado. Sincronize primeiro, ou nunca o será.',
    unsentWork_many:
      '{{count, number}} itens deste telemóvel não foram enviados. Sincronize primeiro, ou nunca o serão.',
    unsentWork_other:
      '{{count, number}} itens deste telemóvel não foram enviados. Sincronize primeiro, ou nunca o serão.',
  },
};
