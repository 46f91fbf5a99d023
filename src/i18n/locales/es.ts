import type { Translation } from '../translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  "tabs": {
    "events": "Eventos",
    "raids": "Incursiones",
    "collection": "Mi colección",
    "guides": "Guías",
    "settings": "Ajustes"
  },
  "emptyPane": {
    "events": "Elige un evento para ver sus horarios y bonus",
    "raids": "Elige un jefe para ver sus counters",
    "collection": "Elige una criatura para ver sus datos y rangos",
    "guides": "Elige una guía o pregunta al asistente",
    "settings": "Elige un ajuste para cambiarlo"
  },
  "back": "Atrás",
  "close": "Cerrar",
  "cancel": "Cancelar",
  "done": "Listo",
  "save": "Guardar",
  "delete": "Eliminar",
  "undo": "Deshacer",
  "retry": "Reintentar",
  "share": "Compartir",
  "copy": "Copiar",
  "copied": "Copiado",
  "signIn": "Iniciar sesión",
  "openSettings": "Ajustes",
  "clearSearch": "Borrar búsqueda",
  "loading": "Cargando",
  "sample": "Ejemplo",
  "canBeShiny": "Puede ser variocolor",
  "status": {
    "shiny": "Variocolor",
    "shadow": "Oscuro",
    "purified": "Purificado",
    "lucky": "Con suerte",
    "dynamax": "Dinamax",
    "gigantamax": "Gigamax"
  },
  "lastUpdated": "Última actualización: {{time}}",
  "stale": {
    "offline": "Sin conexión. Esta es tu copia guardada.",
    "error": "No se pudo actualizar. Esta es tu copia guardada."
  },
  "needsConnection": {
    "title": "Necesita conexión",
    "message": "Revisa tu conexión. Se cargará en cuanto vuelvas a tenerla."
  },
  "loadFailed": {
    "title": "No se pudo cargar",
    "message": "Dexday no responde ahora mismo. Inténtalo en un momento."
  },
  "crash": {
    "title": "Algo salió mal",
    "message": "Tus datos guardados están a salvo. Reinténtalo para continuar."
  },
  "linkFailed": "No se pudo abrir el enlace",
  "shareFailed": "No se pudo compartir",
  "duration": {
    "minutes": "{{minutes}} min",
    "hours": "{{hours}} h",
    "hoursMinutes": "{{hours}} h {{minutes}} min",
    "days": "{{days}} d",
    "daysHours": "{{days}} d {{hours}} h"
  }
};
