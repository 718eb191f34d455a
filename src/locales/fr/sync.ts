import type { Translation } from '../translation';

export const sync: Translation<'sync'> = {
  errors: {
    network: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
    unexpected: 'Un problème est survenu. Réessayez.',
  },
};
