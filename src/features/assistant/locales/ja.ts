import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  "title": "アシスタント",
  "remaining_other": "残り{{count}}回",
  "placeholder": "イベントやレイドについて質問",
  "question": "質問",
  "send": "送信",
  "signIn": {
    "title": "サインインして質問しましょう",
    "message": "イベント・レイド・わざについて、出典つきでお答えします。"
  },
  "welcome": {
    "title": "何を知りたいですか？",
    "message": "Dexdayの情報をもとに、出典つきでお答えします。"
  },
  "examples": {
    "event": "今週末のイベントは？",
    "boss": "レックウザの対策は？",
    "move": "メタグロスのおすすめ技は？",
    "egg": "10kmタマゴから何が出る？"
  },
  "quota": {
    "title": "今日の質問",
    "summary": "残り{{remaining}}回（1日{{limit}}回まで）",
    "reset": "{{day}} {{time}}にリセット",
    "usedUp": "今日の{{limit}}回の質問を使い切りました"
  },
  "offline": "オフラインでもこれまでの回答は読めます。",
  "failed": {
    "error": "回答を取得できませんでした。再試行しても二重には数えません。",
    "limit": "この質問は1日の上限を超えました。"
  },
  "sources": "出典",
  "showAll": "{{total}}件すべて表示",
  "showLess": "折りたたむ",
  "verified": "検証済み",
  "lockedCounters": "Dexday Plusであと{{total}}件",
  "lockedTeam": "Dexday Plusで対策パーティを見る",
  "clear": {
    "action": "履歴を消去",
    "title": "履歴を消去しますか？",
    "message": "質問と回答はこの端末にのみ保存されているため、元に戻せません。",
    "confirm": "消去"
  },
  "record": {
    "attack": "こうげき",
    "defense": "ぼうぎょ",
    "stamina": "HP",
    "maxCp": "最大CP {{cp}}（レベル{{level}}）",
    "weakTo": "弱点",
    "resists": "耐性",
    "strongAgainst": "効果ばつぐん",
    "fastMoves": "ノーマルアタック",
    "chargedMoves": "スペシャルアタック",
    "eliteMoves": "限定わざ",
    "fast": "ノーマルアタック（レイド）",
    "charged": "スペシャルアタック（レイド）",
    "power": "威力",
    "energy": "エネルギー",
    "seconds": "秒",
    "missing": "この情報は端末のゲームデータより新しいため表示できません。"
  }
};
