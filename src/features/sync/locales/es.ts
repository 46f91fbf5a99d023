import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Copia y sincronización',
  buttonLabel: 'Sincronización: {{status}}',
  syncNow: 'Sincronizar ahora',
  status: {
    signedOut: {
      title: 'Solo en este teléfono',
      message:
        'Inicia sesión para guardar una copia de tu colección y verla en tus otros dispositivos.',
    },
    syncing: {
      title: 'Sincronizando',
      message: 'Mientras tanto, puedes seguir usando Dexday.',
    },
    synced: {
      title: 'Al día',
      message: 'Tu colección está guardada en tu cuenta.',
    },
    unreachable: {
      title: 'Necesita conexión',
      message:
        'Tus cambios están a salvo en este teléfono y se sincronizarán cuando vuelva la conexión.',
    },
    otherOwner: {
      title: 'En pausa',
      message: 'Esta colección viene de otra cuenta.',
    },
    refused: {
      title: 'Copia incompleta',
      message: 'Algunas cosas solo están en este teléfono. El resto está en tu cuenta.',
    },
    failed: {
      title: 'No se pudo sincronizar',
      message:
        'Dexday lo intentará de nuevo. Si sigue pasando, comprueba que el teléfono tenga espacio libre.',
    },
  },
  pending_one: '{{count, number}} cambio pendiente',
  pending_other: '{{count, number}} cambios pendientes',
  rejected_one:
    'No se aceptó {{count, number}} criatura. Puede tener un valor no válido o tu cuenta puede estar llena.',
  rejected_other:
    'No se aceptaron {{count, number}} criaturas. Pueden tener valores no válidos o tu cuenta puede estar llena.',
  refusedScreenshots_one:
    'No se subió {{count, number}} captura. Puede ser muy grande o ilegible, o tu cuenta puede estar llena.',
  refusedScreenshots_other:
    'No se subieron {{count, number}} capturas. Pueden ser muy grandes o ilegibles, o tu cuenta puede estar llena.',
  changeFailed: 'No se pudo guardar. Libera espacio e inténtalo de nuevo.',
  owner: {
    title: '¿Añadir a esta cuenta?',
    message_one:
      'Este teléfono tiene {{count, number}} criatura de otra cuenta. Solo pasará a {{email}} si la añades.',
    message_other:
      'Este teléfono tiene {{count, number}} criaturas de otra cuenta. Solo pasarán a {{email}} si las añades.',
    warning: 'Al quitarlas se pierde lo que la otra cuenta no tenga guardado.',
    transfer: 'Añadir a esta cuenta',
    remove: 'Quitar de este teléfono',
    postpone: 'Ahora no',
  },
  signOut: {
    message:
      '¿Conservas tu colección en este teléfono o la quitas? Lo que ya está guardado en tu cuenta seguirá ahí.',
    unsynced_one: '{{count, number}} cambio sin sincronizar',
    unsynced_other: '{{count, number}} cambios sin sincronizar',
    unsyncedDetail: 'Si quitas la colección, perderás lo que no se ha sincronizado.',
    keep: 'Conservar y salir',
    remove: 'Quitar y salir',
    removalFailed: 'Cerraste sesión, pero la colección sigue en este teléfono.',
  },
  corrupt: {
    message_one: 'No se pudo leer {{count, number}} criatura guardada',
    message_other: 'No se pudieron leer {{count, number}} criaturas guardadas',
    detail:
      'El resto está a salvo y la sincronización recupera lo guardado en tu cuenta. Toca para cerrar.',
  },
};
