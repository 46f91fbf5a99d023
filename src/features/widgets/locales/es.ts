import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Widgets',
  summary: 'Tus próximos eventos de un vistazo',
  plusBadge: 'Plus',
  plusOnly: 'Los widgets vienen con Dexday Plus',
  benefit:
    'Mira lo que viene desde tu pantalla de inicio. Avanzan solos cuando los eventos empiezan y terminan.',
  unlock: 'Desbloquear con Plus',
  instructions: 'Mantén pulsada la pantalla de inicio, abre la lista de widgets y elige Dexday.',
  add: 'Añadir a inicio',
  small: {
    title: 'Próximo evento',
    size: 'Pequeño',
  },
  medium: {
    title: 'Próximos eventos',
    size: 'Mediano',
  },
  empty: {
    title: 'Nada a la vista',
    message: 'Abre Dexday para buscar eventos nuevos.',
  },
  locked: {
    title: 'Dexday Plus',
    message: 'Toca para activar los widgets o actualizar tu suscripción.',
  },
};
