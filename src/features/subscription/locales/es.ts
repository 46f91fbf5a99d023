import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Dexday Plus',
  tagline: 'Menos espera, mejores equipos',
  benefits: {
    priority: {
      title: 'Prioridad en las colas de incursión',
      detail: 'Pasa al principio de la cola',
    },
    counters: {
      title: 'Todos los counters',
      detail: 'Listas completas para cada jefe',
    },
    villains: {
      title: 'Equipos contra villanos',
      detail: 'Descubre a quién llevar',
    },
    themes: {
      title: 'Temas prémium',
      detail: 'Incluido Retro',
    },
    widgets: {
      title: 'Widgets de pantalla de inicio',
      detail: 'Tus próximos eventos de un vistazo',
    },
  },
  plans: {
    title: 'Plan',
    yearly: 'Anual',
    monthly: 'Mensual',
    saving: 'Ahorra {{percent}}%',
  },
  renewal: {
    yearly: '{{price}} al año. Se renueva hasta que la canceles en tu cuenta de la tienda.',
    monthly: '{{price}} al mes. Se renueva hasta que la canceles en tu cuenta de la tienda.',
  },
  terms: 'Condiciones',
  privacy: 'Privacidad',
  subscribe: 'Suscribirse',
  signInToSubscribe: 'Inicia sesión para suscribirte',
  restore: 'Restaurar',
  restorePurchases: 'Restaurar compras',
  manage: 'Gestionar suscripción',
  section: 'Suscripción',
  active: 'Activa',
  activeUntil: 'Activa hasta el {{date}}',
  endedOn: 'Terminó el {{date}}',
  youHavePlus: 'Tienes Dexday Plus',
  subscribeAgain: 'Vuelve a suscribirte para recuperarlo todo.',
  outcomes: {
    purchased: 'Ya tienes Dexday Plus. Todo está desbloqueado.',
    restored: 'Tu suscripción se ha restaurado.',
    pending: 'Esperando la aprobación o el pago. Plus se activará cuando la tienda lo confirme.',
    cancelled: 'Cancelado. No se te ha cobrado.',
    failed: 'La tienda no pudo completarlo. Inténtalo de nuevo.',
    nothingToRestore: 'Esta cuenta de la tienda no tiene ninguna suscripción que restaurar.',
    expired: 'Esa suscripción ha terminado.',
    inUse: 'Esa suscripción pertenece a otra cuenta de Dexday. Inicia sesión con ella para usarla.',
    rejected: 'No pudimos verificar esa compra con la tienda.',
    unconfirmed:
      'Tu compra está a salvo, pero aún no pudimos confirmarla. Lo intentaremos de nuevo cuando haya conexión.',
    storeUnavailable: 'La tienda no está disponible ahora.',
  },
};
