import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  preferences: 'Preferencias',
  collection: 'Tu colección',
  about: 'Acerca de',
  version: 'Versión {{version}}',
  language: {
    title: 'Idioma',
    system: 'El del teléfono',
  },
  theme: {
    title: 'Tema',
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
    retro: 'Retro',
    midnight: 'Medianoche',
    blossom: 'Cerezo',
    premium: 'Con Dexday Plus',
    locked: 'Requiere Dexday Plus',
  },
  disclaimer:
    'Dexday es una app no oficial hecha por fans. No está afiliada a los creadores ni a los propietarios de Pokémon GO, ni cuenta con su respaldo. Los detalles de los eventos pueden cambiar a criterio del operador del juego.',
  credits: {
    title: 'Licencias y créditos',
    data: 'Datos del juego',
    owners:
      'Los nombres, datos e imágenes de Pokémon pertenecen a sus propietarios. Estos proyectos de la comunidad recopilan los datos.',
    roles: {
      catalog: 'Estadísticas y ataques',
      names: 'Nombres en cuatro idiomas',
      releases: 'Qué está disponible',
      formulas: 'Fórmulas de combate',
    },
    software: 'Fuentes y código abierto',
  },
  privacy: {
    title: 'Privacidad',
    sections: {
      phone: {
        title: 'En tu teléfono',
        text: 'Tu colección, tus ajustes y el historial del asistente se guardan en tu teléfono. Las capturas se leen en el teléfono y el lugar de captura nunca se guarda. Dexday nunca pide tu ubicación ni tu cuenta del juego.',
      },
      account: {
        title: 'Con una cuenta',
        text: 'Guardamos tu correo, una copia de tu colección, tus capturas de Megas y el estado de tu suscripción. Las preguntas al asistente las responde nuestro servidor, que solo conserva un recuento diario.',
      },
      rooms: {
        title: 'En las salas de incursión',
        text: 'Los miembros de tu sala ven tu nombre de Entrenador. Tu código solo llega a tu anfitrión, o a tus invitados si lo eres tú. Se borra cuando sales, cuando la sala se cierra o 30 minutos después del inicio.',
      },
      diagnostics: {
        title: 'Diagnóstico',
        text: 'Si la app falla, se envía un informe técnico a Sentry. Nuestro servidor registra cada solicitud con su dirección de red, para mantener el servicio y limitar abusos. No hay anuncios ni rastreo.',
      },
      deletion: {
        title: 'Exportar y eliminar',
        text: 'En Ajustes puedes exportar tu colección y eliminar tu cuenta con todo lo que contiene.',
      },
    },
  },
  terms: {
    title: 'Condiciones',
    sections: {
      service: {
        title: 'El servicio',
        text: 'Dexday es una ayuda no oficial para planificar y se ofrece tal cual. Los horarios proceden de anuncios oficiales y pueden cambiar. Los counters y los puestos son estimaciones calculadas.',
      },
      subscription: {
        title: 'Dexday Plus',
        text: 'El cobro se hace en tu cuenta de la tienda al suscribirte y en cada renovación. La suscripción se renueva hasta que la canceles en la tienda, al menos 24 horas antes de que acabe el periodo. La tienda gestiona los reembolsos. Eliminar tu cuenta de Dexday no la cancela.',
      },
      conduct: {
        title: 'Jugar con otros',
        text: 'Organiza solo incursiones a las que puedas invitar, usa tu propio nombre y código, y no compartas los códigos de otros. Las normas del juego siguen vigentes.',
      },
    },
  },
};
