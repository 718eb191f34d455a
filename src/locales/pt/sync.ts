import type { Translation } from '../translation';

export const sync: Translation<'sync'> = {
  errors: {
    network: 'Não foi possível contactar o servidor. Verifique a ligação e tente novamente.',
    unexpected: 'Ocorreu um problema. Tente novamente.',
  },
};
