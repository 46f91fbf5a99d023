import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  "searchPlaceholder": "Busca eventos o criaturas",
  "mayChange": "Los detalles pueden cambiar a criterio del operador del juego.",
  "sampleNote": "Contenido de ejemplo: estos eventos son inventados.",
  "previousWeek": "Semana anterior",
  "nextWeek": "Semana siguiente",
  "types": {
    "community": "Día de la Comunidad",
    "raid_hour": "Hora de incursiones",
    "spotlight": "Hora destacada",
    "raid_day": "Día de incursiones",
    "raid_rotation": "Rotación de jefes",
    "max_battle": "Combate Max",
    "league": "Liga Combates GO",
    "research": "Investigación",
    "season": "Temporada",
    "other": "Evento"
  },
  "status": {
    "live": "En curso",
    "upcoming": "Próximo",
    "ended": "Finalizado",
    "unannounced": "Sin anunciar"
  },
  "countdown": {
    "live": "En curso · faltan {{duration}}",
    "upcoming": "Empieza en {{duration}}"
  },
  "time": {
    "local": "{{time}} local",
    "today": "Hoy",
    "unannounced": "Fechas por anunciar",
    "startOnly": "Desde el {{time}}",
    "endOnly": "Hasta el {{time}}"
  },
  "groups": {
    "live": "Ahora mismo",
    "thisWeek": "Esta semana",
    "nextWeek": "Próxima semana",
    "later": "Más adelante",
    "ongoing": "De larga duración",
    "unannounced": "Por anunciar",
    "ended": "Ya terminados"
  },
  "filters": {
    "all": "Todos",
    "type": "Tipo",
    "typeCount": "{{count}} tipos",
    "ticket": "Entrada",
    "dates": "Fechas",
    "pickDays": "O elige el primer y el último día, {{from}} – {{to}}",
    "ticketOptions": {
      "any": "Gratis y con entrada",
      "free": "Gratis",
      "ticketed": "Con entrada"
    },
    "dateOptions": {
      "any": "Cualquier fecha",
      "today": "Hoy",
      "weekend": "Este fin de semana",
      "thisWeek": "Esta semana",
      "nextWeek": "Próxima semana",
      "next30Days": "Próximos 30 días"
    }
  },
  "noMatch": {
    "title": "Ningún evento coincide",
    "message": "Prueba con otro nombre o amplía los filtros.",
    "clear": "Quitar filtros"
  },
  "none": {
    "title": "No hay eventos anunciados",
    "message": "Los nuevos eventos aparecen aquí en cuanto se anuncian.",
    "refresh": "Volver a comprobar"
  },
  "notFound": {
    "title": "No encontramos ese evento",
    "message": "Puede que terminara hace tiempo o que se haya retirado.",
    "back": "Volver"
  },
  "detail": {
    "keyTimes": "Horarios",
    "sameEverywhere": "Misma hora en todas partes",
    "yourZone": "En tu zona horaria",
    "starts": "Empieza",
    "ends": "Termina",
    "timesChanged": "El horario ha cambiado.",
    "previously": "Antes: {{schedule}}",
    "featured": "Destacados",
    "learns": "Aprende {{move}}",
    "bonuses": "Bonus",
    "details": "Entrada y enlaces",
    "ticketNeeded": "Requiere entrada",
    "freeToPlay": "Gratis para todos",
    "announcement": "Anuncio oficial"
  },
  "calendar": {
    "add": "Añadir al calendario",
    "added": "Añadido a tu calendario",
    "updated": "Actualizado en tu calendario",
    "denied": "Dexday necesita acceso al calendario para añadir eventos.",
    "failed": "No se pudo guardar en tu calendario. Reinténtalo."
  },
  "brief": {
    "title": "Resumen semanal",
    "summary": "Nuevos: {{newCount}} · Cambios: {{changedCount}}",
    "counts": {
      "new": "Nuevos",
      "changed": "Cambios",
      "ended": "Terminan"
    },
    "kinds": {
      "new": "Nuevo",
      "changed": "Cambio",
      "updated": "Novedad",
      "ended": "Terminó"
    },
    "ending": "Termina",
    "startsAt": "Empieza: {{time}}",
    "startedAt": "Empezó: {{time}}",
    "endsAt": "Termina: {{time}}",
    "endedAt": "Terminó: {{time}}",
    "newEnd": "termina: {{time}}",
    "empty": {
      "title": "Una semana tranquila",
      "message": "Esta semana nada empieza, cambia ni termina. Usa las flechas para ver otra."
    }
  },
  "planner": {
    "title": "Plan del finde",
    "shortTitle": "Fin de semana",
    "summary_one": "{{count}} con horario",
    "summary_other": "{{count}} con horario",
    "day": "{{weekday}} {{day}}",
    "allWeekend": "Todo el fin de semana",
    "show": "Ver {{count}}",
    "hide": "Ocultar",
    "overlap": "{{count}} eventos coinciden, {{time}}",
    "freeDay": {
      "title": "Sin eventos con horario",
      "message": "Juega cuando te venga bien."
    },
    "alsoOn": "También este día",
    "addToCalendar": "Añadir al calendario los eventos con horario del fin de semana"
  }
};
