import type { Translation } from '../translation';
import type { en } from './en';

export const ptBr: Translation<typeof en> = {
  "tabs": {
    "events": "Eventos",
    "raids": "Reides",
    "collection": "Coleção",
    "guides": "Guias",
    "settings": "Ajustes"
  },
  "emptyPane": {
    "events": "Escolha um evento para ver horários e bônus",
    "raids": "Escolha um chefe para ver os counters",
    "collection": "Escolha uma criatura para ver atributos e posições",
    "guides": "Escolha um guia ou pergunte ao assistente",
    "settings": "Escolha um ajuste para alterá-lo"
  },
  "back": "Voltar",
  "close": "Fechar",
  "cancel": "Cancelar",
  "done": "Pronto",
  "save": "Salvar",
  "delete": "Excluir",
  "undo": "Desfazer",
  "retry": "Tentar de novo",
  "share": "Compartilhar",
  "copy": "Copiar",
  "copied": "Copiado",
  "signIn": "Entrar",
  "openSettings": "Ajustes",
  "clearSearch": "Limpar busca",
  "loading": "Carregando",
  "sample": "Exemplo",
  "canBeShiny": "Pode ser brilhante",
  "status": {
    "shiny": "Brilhante",
    "shadow": "Sombroso",
    "purified": "Purificado",
    "lucky": "Sortudo",
    "dynamax": "Dinamax",
    "gigantamax": "Gigamax"
  },
  "lastUpdated": "Última atualização: {{time}}",
  "stale": {
    "offline": "Sem conexão. Esta é a sua cópia salva.",
    "error": "Não foi possível atualizar. Esta é a sua cópia salva."
  },
  "needsConnection": {
    "title": "Precisa de conexão",
    "message": "Verifique a conexão. Isto carrega assim que ela voltar."
  },
  "loadFailed": {
    "title": "Não foi possível carregar",
    "message": "O Dexday não está respondendo. Tente de novo em instantes."
  },
  "crash": {
    "title": "Algo deu errado",
    "message": "Seus dados salvos estão seguros. Tente de novo para continuar."
  },
  "linkFailed": "Não foi possível abrir o link",
  "shareFailed": "Não foi possível compartilhar",
  "duration": {
    "minutes": "{{minutes}} min",
    "hours": "{{hours}} h",
    "hoursMinutes": "{{hours}} h {{minutes}} min",
    "days": "{{days}} d",
    "daysHours": "{{days}} d {{hours}} h"
  }
};
