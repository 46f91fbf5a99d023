import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ptBr: Translation<typeof en> = {
  "title": "Assistente",
  "remaining_one": "Resta {{count}}",
  "remaining_other": "Restam {{count}}",
  "placeholder": "Eventos, reides, ataques…",
  "question": "Sua pergunta",
  "send": "Enviar",
  "signIn": {
    "title": "Entre para perguntar",
    "message": "Receba respostas sobre eventos, reides e ataques, com as fontes."
  },
  "welcome": {
    "title": "O que você quer saber?",
    "message": "As respostas vêm dos dados do Dexday, com as fontes."
  },
  "examples": {
    "event": "O que tem neste fim de semana?",
    "boss": "Como derrotar Rayquaza?",
    "move": "Melhores ataques de Metagross?",
    "egg": "O que nasce dos ovos de 10 km?"
  },
  "quota": {
    "title": "Perguntas de hoje",
    "summary": "Perguntas restantes: {{remaining}} de {{limit}}",
    "reset": "Renova: {{day}}, {{time}}",
    "usedUp": "Você já usou as {{limit}} perguntas de hoje"
  },
  "offline": "Sem conexão, você pode ler as respostas anteriores.",
  "failed": {
    "error": "A resposta não chegou. Tentar de novo não conta duas vezes.",
    "limit": "Esta pergunta passou do limite diário."
  },
  "sources": "Fontes",
  "showAll": "Ver tudo ({{total}})",
  "showLess": "Ver menos",
  "verified": "Verificado",
  "lockedCounters": "Mais {{total}} com o Dexday Plus",
  "lockedTeam": "Time com o Dexday Plus",
  "clear": {
    "action": "Limpar histórico",
    "title": "Limpar o histórico?",
    "message": "Suas perguntas e respostas ficam só neste celular e não podem ser recuperadas.",
    "confirm": "Limpar"
  },
  "record": {
    "attack": "Ataque",
    "defense": "Defesa",
    "stamina": "PS",
    "maxCp": "PC máx. {{cp}} no nível {{level}}",
    "weakTo": "Fraco contra",
    "resists": "Resiste a",
    "strongAgainst": "Supereficaz contra",
    "fastMoves": "Ataques ágeis",
    "chargedMoves": "Ataques carregados",
    "eliteMoves": "Ataques de elite",
    "fast": "Ataque ágil, em reides",
    "charged": "Ataque carregado, em reides",
    "power": "Poder",
    "energy": "Energia",
    "seconds": "Segundos",
    "missing": "Este dado é mais novo que os dados do jogo neste celular."
  }
};
