import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ptBr: Translation<typeof en> = {
  title: 'Notificações',
  summary_one: '{{count}} evento com lembrete',
  summary_other: '{{count}} eventos com lembrete',
  all: {
    title: 'Todos os eventos',
    detail: 'Um aviso de cada início',
  },
  byType: 'Por tipo',
  otherType: 'Outros eventos',
  lead: {
    title: 'Quando avisar',
    dayBefore: 'No dia anterior',
    atStart: 'No início',
    before: '{{duration}} antes',
  },
  next: 'Seus lembretes',
  showAll: 'Ver os {{count}}',
  none: {
    title: 'Nenhum lembrete ainda',
    detail: 'Escolha um tipo acima ou toque no sino de um evento.',
  },
  note: 'Os lembretes funcionam offline. Eles acompanham novos eventos, mudanças de horário e seu fuso sempre que você abre o Dexday.',
  denied: 'O Dexday precisa da sua permissão para enviar lembretes.',
  blocked: {
    title: 'As notificações estão desativadas',
    detail: 'Você não receberá seus lembretes. Toque para permitir nos Ajustes.',
  },
  timing: {
    title: 'Os lembretes podem atrasar',
    detail: 'Toque e permita “Alarmes e lembretes” para recebê-los na hora.',
    action: 'Corrigir',
  },
  bell: {
    add: 'Lembrar-me',
    remove: 'Desativar lembrete',
    added: 'Lembrete marcado: {{time}}',
    awaitingDates: 'O lembrete será marcado quando as datas forem anunciadas',
    removed: 'Lembrete desativado',
  },
  startsNow: 'Começa agora',
  startsIn: 'Começa em {{duration}}',
  channels: {
    reminders: 'Lembretes de eventos',
    raids: 'Salas de reide',
    queue: 'Status da fila de reide',
  },
};
