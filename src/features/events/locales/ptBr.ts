import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ptBr: Translation<typeof en> = {
  "searchPlaceholder": "Buscar eventos ou criaturas",
  "mayChange": "Os detalhes podem mudar a critério da operadora do jogo.",
  "sampleNote": "Conteúdo de exemplo: estes eventos são fictícios.",
  "previousWeek": "Semana anterior",
  "nextWeek": "Próxima semana",
  "types": {
    "community": "Dia Comunitário",
    "raid_hour": "Hora de Reides",
    "spotlight": "Hora do Holofote",
    "raid_day": "Dia de Reides",
    "raid_rotation": "Rotação de reides",
    "max_battle": "Batalha Max",
    "league": "Liga de Batalha GO",
    "research": "Pesquisa",
    "season": "Temporada",
    "other": "Evento"
  },
  "status": {
    "live": "Ativo",
    "upcoming": "Em breve",
    "ended": "Encerrado",
    "unannounced": "Não anunciado"
  },
  "countdown": {
    "live": "Ativo · faltam {{duration}}",
    "upcoming": "Começa em {{duration}}"
  },
  "time": {
    "local": "{{time}} local",
    "today": "Hoje",
    "unannounced": "Datas a anunciar",
    "startOnly": "A partir de {{time}}",
    "endOnly": "Até {{time}}"
  },
  "groups": {
    "live": "Acontecendo agora",
    "thisWeek": "Esta semana",
    "nextWeek": "Próxima semana",
    "later": "Mais tarde",
    "ongoing": "De longa duração",
    "unannounced": "A anunciar",
    "ended": "Já encerrados"
  },
  "filters": {
    "all": "Todos",
    "type": "Tipo",
    "typeCount": "{{count}} tipos",
    "ticket": "Ingresso",
    "dates": "Datas",
    "pickDays": "Ou escolha o primeiro e o último dia, {{from}} – {{to}}",
    "ticketOptions": {
      "any": "Grátis e com ingresso",
      "free": "Grátis",
      "ticketed": "Com ingresso"
    },
    "dateOptions": {
      "any": "Qualquer data",
      "today": "Hoje",
      "weekend": "Este fim de semana",
      "thisWeek": "Esta semana",
      "nextWeek": "Próxima semana",
      "next30Days": "Próximos 30 dias"
    }
  },
  "noMatch": {
    "title": "Nenhum evento encontrado",
    "message": "Tente outro nome ou amplie os filtros.",
    "clear": "Limpar filtros"
  },
  "none": {
    "title": "Nenhum evento anunciado",
    "message": "Novos eventos aparecem aqui assim que são anunciados.",
    "refresh": "Verificar de novo"
  },
  "notFound": {
    "title": "Não encontramos esse evento",
    "message": "Ele pode ter terminado há algum tempo ou sido retirado.",
    "back": "Voltar"
  },
  "detail": {
    "keyTimes": "Horários",
    "sameEverywhere": "Mesmo horário em todo lugar",
    "yourZone": "No seu fuso horário",
    "starts": "Começa",
    "ends": "Termina",
    "timesChanged": "O horário mudou.",
    "previously": "Antes: {{schedule}}",
    "featured": "Em destaque",
    "learns": "Aprende {{move}}",
    "bonuses": "Bônus",
    "details": "Ingresso e links",
    "ticketNeeded": "Requer ingresso",
    "freeToPlay": "Grátis para todos",
    "announcement": "Anúncio oficial"
  },
  "calendar": {
    "add": "Adicionar à agenda",
    "added": "Adicionado à sua agenda",
    "updated": "Atualizado na sua agenda",
    "denied": "O Dexday precisa de acesso à agenda para adicionar eventos.",
    "failed": "Não foi possível salvar na agenda. Tente de novo."
  },
  "brief": {
    "title": "Resumo semanal",
    "summary": "Novos: {{newCount}} · Mudanças: {{changedCount}}",
    "counts": {
      "new": "Novos",
      "changed": "Mudanças",
      "ended": "Terminam"
    },
    "kinds": {
      "new": "Novo",
      "changed": "Mudou",
      "updated": "Atualizado",
      "ended": "Terminou"
    },
    "ending": "Termina",
    "startsAt": "Começa: {{time}}",
    "startedAt": "Começou: {{time}}",
    "endsAt": "Termina: {{time}}",
    "endedAt": "Terminou: {{time}}",
    "newEnd": "termina: {{time}}",
    "empty": {
      "title": "Uma semana tranquila",
      "message": "Nada começa, muda ou termina nesta semana. Use as setas para ver outra."
    }
  },
  "planner": {
    "title": "Fim de semana",
    "shortTitle": "Fim de semana",
    "summary_one": "{{count}} com horário",
    "summary_other": "{{count}} com horário",
    "day": "{{weekday}} {{day}}",
    "allWeekend": "Todo o fim de semana",
    "show": "Ver {{count}}",
    "hide": "Ocultar",
    "overlap": "{{count}} eventos coincidem, {{time}}",
    "freeDay": {
      "title": "Sem eventos com horário",
      "message": "Jogue quando for melhor para você."
    },
    "alsoOn": "Também neste dia",
    "addToCalendar": "Adicionar à agenda os eventos com horário do fim de semana"
  }
};
