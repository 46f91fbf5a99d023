import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Notificaciones',
  summary_one: '{{count}} evento con recordatorio',
  summary_other: '{{count}} eventos con recordatorio',
  all: {
    title: 'Todos los eventos',
    detail: 'Un aviso de cada inicio',
  },
  byType: 'Por tipo',
  otherType: 'Otros eventos',
  lead: {
    title: 'Cuándo avisarme',
    dayBefore: 'El día anterior',
    atStart: 'Al empezar',
    before: '{{duration}} antes',
  },
  next: 'Tus recordatorios',
  showAll: 'Ver los {{count}}',
  none: {
    title: 'Aún no hay recordatorios',
    detail: 'Elige un tipo arriba o toca la campana de un evento.',
  },
  note: 'Los recordatorios funcionan sin conexión. Se ponen al día con eventos nuevos, cambios de horario y tu zona horaria cada vez que abres Dexday.',
  denied: 'Dexday necesita tu permiso para enviarte recordatorios.',
  blocked: {
    title: 'Las notificaciones están desactivadas',
    detail: 'No recibirás tus recordatorios. Toca para permitirlos en Ajustes.',
  },
  timing: {
    title: 'Los avisos pueden llegar tarde',
    detail: 'Toca y permite «Alarmas y recordatorios» para recibirlos a tiempo.',
    action: 'Corregir',
  },
  bell: {
    add: 'Avisarme',
    remove: 'Quitar recordatorio',
    added: 'Te avisaremos: {{time}}',
    awaitingDates: 'El recordatorio se programará cuando se anuncien las fechas',
    removed: 'Recordatorio quitado',
  },
  startsNow: 'Empieza ahora',
  startsIn: 'Empieza en {{duration}}',
  channels: {
    reminders: 'Recordatorios de eventos',
    raids: 'Salas de incursión',
    queue: 'Estado de la cola de incursión',
  },
};
