import type { Translation } from '../translation';

export const auth: Translation<'auth'> = {
  tagline: 'Diseñe, vigile y mantenga la protección contra el rayo.',
  email: 'Correo electrónico',
  password: 'Contraseña',
  language: 'Idioma',
  signIn: {
    title: 'Iniciar sesión',
    forgotPassword: '¿Ha olvidado su contraseña?',
    sessionEnded:
      'Su sesión ha finalizado. Vuelva a iniciarla y se enviará el trabajo guardado en este teléfono.',
  },
  signUp: {
    title: 'Registrarse',
    submit: 'Crear cuenta',
    accountType: 'Tipo de cuenta',
    customer: 'Cliente',
    customerDescription: 'Poseo o gestiono edificios.',
    professional: 'Profesional',
    professionalDescription: 'Diseño, instalo o inspecciono protecciones contra el rayo.',
    name: 'Nombre completo',
    passwordHint: 'Al menos {{limit, number}} caracteres.',
    companyName: 'Nombre de la empresa',
    companyNameHint:
      'Usted será su administrador. Para unirse a una empresa existente, introduzca su código de invitación.',
    invitationCode: 'Código de invitación',
    invitationCodeHint: 'Figura en el correo de invitación a una empresa o a un sitio.',
  },
};
