import type { Translation } from '../translation';

export const auth: Translation<'auth'> = {
  tagline: 'Concevez, surveillez et entretenez la protection contre la foudre.',
  email: 'E-mail',
  password: 'Mot de passe',
  language: 'Langue',
  signIn: {
    title: 'Se connecter',
    forgotPassword: 'Mot de passe oublié ?',
    sessionEnded:
      'Votre session a pris fin. Reconnectez-vous : le travail enregistré sur ce téléphone sera envoyé.',
  },
  signUp: {
    title: 'S’inscrire',
    submit: 'Créer le compte',
    accountType: 'Type de compte',
    customer: 'Client',
    customerDescription: 'Je possède ou je gère des bâtiments.',
    professional: 'Professionnel',
    professionalDescription:
      'Je conçois, j’installe ou je vérifie des protections contre la foudre.',
    name: 'Nom complet',
    passwordHint: 'Au moins {{limit, number}} caractères.',
    companyName: 'Nom de l’entreprise',
    companyNameHint:
      'Vous en serez l’administrateur. Pour rejoindre une entreprise existante, saisissez plutôt son code d’invitation.',
    invitationCode: 'Code d’invitation',
    invitationCodeHint: 'Il figure dans l’e-mail d’invitation à une entreprise ou à un site.',
  },
};
