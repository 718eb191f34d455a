import type { Translation } from '../translation';

export const auth: Translation<'auth'> = {
  tagline: 'Projete, monitorize e mantenha a proteção contra descargas atmosféricas.',
  email: 'E-mail',
  password: 'Palavra-passe',
  language: 'Idioma',
  signIn: {
    title: 'Iniciar sessão',
    forgotPassword: 'Esqueceu-se da palavra-passe?',
    sessionEnded:
      'A sua sessão terminou. Volte a iniciá-la e o trabalho guardado neste telemóvel será enviado.',
  },
  signUp: {
    title: 'Registar-se',
    submit: 'Criar conta',
    accountType: 'Tipo de conta',
    customer: 'Cliente',
    customerDescription: 'Possuo ou administro edifícios.',
    professional: 'Profissional',
    professionalDescription:
      'Projeto, instalo ou inspeciono proteções contra descargas atmosféricas.',
    name: 'Nome completo',
    passwordHint: 'Pelo menos {{limit, number}} caracteres.',
    companyName: 'Nome da empresa',
    companyNameHint:
      'Será o seu administrador. Para se juntar a uma empresa existente, introduza o código de convite.',
    invitationCode: 'Código de convite',
    invitationCodeHint: 'Consta do e-mail de convite para uma empresa ou um local.',
  },
};
