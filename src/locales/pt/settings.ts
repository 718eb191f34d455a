import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  notifications: 'Canais de notificação',
  blockedUsers: 'Pessoas bloqueadas',
  profile: {
    title: 'Perfil',
    nameHint:
      'As inspeções concluídas e os relatórios publicados mantêm o nome com que foram assinados.',
  },
  email: {
    title: 'Alterar o e-mail',
    new: 'Novo e-mail',
    hint: 'Enviamos-lhe um código. O endereço atual continua válido até o introduzir.',
    codeSent: 'Foi enviado um código para {{email}}. É válido durante 30 minutos.',
    changed: 'E-mail alterado',
  },
  password: {
    title: 'Alterar a palavra-passe',
    current: 'Palavra-passe atual',
    new: 'Nova palavra-passe',
    otherDevices: 'A sessão será terminada nos seus outros dispositivos.',
    changed: 'Palavra-passe alterada',
  },
  recovery: {
    title: 'Recuperar a palavra-passe',
    explanation:
      'Introduza o e-mail da sua conta. Enviamos-lhe um código para escolher uma nova palavra-passe.',
    sendCode: 'Enviar o código',
    hasCode: 'Já tenho um código',
    codeSent:
      'Se {{email}} tiver uma conta, foi-lhe enviado um código. É válido durante 30 minutos.',
    code: 'Código',
    resend: 'Enviar um novo código',
    resent: 'Foi pedido um novo código',
    submit: 'Guardar e iniciar sessão',
  },
  export: {
    title: 'Exportar os meus dados',
    description: 'Uma cópia dos seus dados pessoais',
    preparing: 'A preparar o ficheiro…',
  },
  signOut: {
    action: 'Terminar sessão',
    title: 'Terminar sessão?',
    message: 'Este telemóvel deixa de mostrar os seus alertas e mensagens.',
    unsentWork_one:
      '{{count, number}} item ainda não foi enviado. Fica neste telemóvel e ninguém o recebe até voltar a iniciar sessão aqui.',
    unsentWork_many:
      '{{count, number}} itens ainda não foram enviados. Ficam neste telemóvel e ninguém os recebe até voltar a iniciar sessão aqui.',
    unsentWork_other:
      '{{count, number}} itens ainda não foram enviados. Ficam neste telemóvel e ninguém os recebe até voltar a iniciar sessão aqui.',
    confirmAnyway: 'Terminar mesmo assim',
  },
  deletion: {
    title: 'Eliminar a conta',
    erases:
      'A sua conta {{email}} é encerrada de imediato. No prazo de 30 dias apagamos o seu perfil, plano, mensagens e alertas, e cada local seu que não seja gerido por uma empresa, com o histórico.',
    keeps:
      'Uma empresa mantém os locais que gere. As suas inspeções e estudos em locais de terceiros mantêm-se, com o seu nome. Os destinatários mantêm os relatórios publicados.',
    submit: 'Eliminar a minha conta',
    lastAdminTitle: 'Mais ninguém administra {{company}}',
    lastAdmin:
      'Passe a função a um colega ou elimine a empresa. Depois poderá eliminar a sua conta.',
    onlyMember: 'Elimine primeiro a empresa. Depois poderá eliminar a sua conta.',
    chooseAdmin: 'Escolher um colega',
  },
  about: {
    title: 'Acerca da Fulmara',
    version: 'Versão',
    safety:
      'A Fulmara ajuda a manter as instalações. Não é um serviço de aviso para a segurança das pessoas.',
    credits: 'Dados e créditos',
    sourceNote:
      'A Fulmara filtra e resume estes dados. Cada local indica as fontes meteorológicas que o cobrem.',
    uses: {
      places: 'Topónimos',
      forecasts: 'Previsões meteorológicas',
      lightning: 'Dados de descargas',
      typeface: 'Tipo de letra',
      icons: 'Ícones',
    },
  },
};
