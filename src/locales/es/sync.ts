import type { Translation } from '../translation';

export const sync: Translation<'sync'> = {
  errors: {
    network:
      'No se ha podido contactar con el servidor. Compruebe su conexión e inténtelo de nuevo.',
    unexpected: 'Algo ha fallado. Inténtelo de nuevo.',
  },
};
