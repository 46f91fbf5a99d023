import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Cuenta',
  prompt: 'Inicia sesión para continuar',
  benefits: 'Sincroniza tu colección, únete a salas de incursión y pregunta al asistente.',
  signedIn: 'Sesión iniciada como {{email}}',
  signedInTitle: 'Sesión iniciada',
  expired: 'Tu sesión ha terminado. Tu colección sigue en este teléfono.',
  email: {
    title: '¿Cuál es tu correo?',
    label: 'Correo electrónico',
    hint: 'Te enviaremos un código, sin contraseñas. Si es tu primera vez, se creará tu cuenta.',
    invalid: 'Escribe un correo como nombre@example.com',
    send: 'Enviar código',
  },
  code: {
    title: 'Revisa tu correo',
    message: 'Hemos enviado un código a {{email}}. Si no lo ves, mira en spam.',
    label: 'Código de 6 dígitos',
    verify: 'Continuar',
    paste: 'Pegar código',
    resend: 'Enviar otro código',
    resendIn: 'Otro código en {{seconds}} s',
    resent: 'Código nuevo enviado',
    changeEmail: 'Usar otro correo',
    problems: {
      incomplete: 'Escribe los 6 dígitos.',
      rejected: 'El código es incorrecto o ha caducado. Revisa el último correo o pide otro.',
      notInClipboard: 'Primero copia el código del correo.',
    },
  },
  errors: {
    offline: 'No se pudo conectar con Dexday. Revisa tu conexión e inténtalo de nuevo.',
    rateLimited: 'Demasiados intentos. Vuelve a probar en {{duration}}.',
    mailFailed: 'No pudimos enviar el correo. Revisa la dirección e inténtalo de nuevo.',
    unknown: 'Algo salió mal. Inténtalo de nuevo.',
  },
  signOut: {
    title: 'Cerrar sesión',
    question: '¿Cerrar sesión?',
    done: 'Sesión cerrada',
  },
  deletion: {
    title: 'Eliminar cuenta',
    heading: 'Qué ocurrirá',
    server: {
      title: 'Se borran los datos de tu cuenta',
      detail:
        'Tu correo, colección sincronizada, capturas y salas de incursión. Se cierra la sesión en todos tus dispositivos.',
    },
    phone: {
      title: 'Este teléfono conserva su colección',
      detail: 'Puedes seguir usando Dexday sin cuenta.',
    },
    subscription: {
      title: 'La suscripción no se cancela',
      detail:
        'Cancela Dexday Plus en tu cuenta de la tienda o restáuralo después en una cuenta nueva.',
    },
    action: 'Eliminar mi cuenta',
    question: '¿Eliminar tu cuenta?',
    warning: 'No se puede deshacer.',
    confirm: 'Eliminar para siempre',
    done: 'Tu cuenta se ha eliminado',
  },
};
