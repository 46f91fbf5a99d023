import type { Translation } from '../translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  "tabs": {
    "events": "イベント",
    "raids": "レイド",
    "collection": "コレクション",
    "guides": "ガイド",
    "settings": "設定"
  },
  "emptyPane": {
    "events": "イベントを選ぶと時間とボーナスを表示します",
    "raids": "ボスを選ぶと対策を表示します",
    "collection": "ポケモンを選ぶとステータスと順位を表示します",
    "guides": "ガイドを選ぶか、アシスタントに質問しましょう",
    "settings": "変更する項目を選んでください"
  },
  "back": "戻る",
  "close": "閉じる",
  "cancel": "キャンセル",
  "done": "完了",
  "save": "保存",
  "delete": "削除",
  "undo": "元に戻す",
  "retry": "再試行",
  "share": "共有",
  "copy": "コピー",
  "copied": "コピーしました",
  "signIn": "ログイン",
  "openSettings": "設定",
  "clearSearch": "検索をクリア",
  "loading": "読み込み中",
  "sample": "サンプル",
  "canBeShiny": "色違いあり",
  "status": {
    "shiny": "色違い",
    "shadow": "シャドウ",
    "purified": "ライト",
    "lucky": "キラ",
    "dynamax": "ダイマックス",
    "gigantamax": "キョダイマックス"
  },
  "lastUpdated": "最終更新 {{time}}",
  "stale": {
    "offline": "オフラインです。保存済みの内容を表示しています。",
    "error": "更新できませんでした。保存済みの内容を表示しています。"
  },
  "needsConnection": {
    "title": "接続が必要です",
    "message": "通信状況を確認してください。オンラインに戻ると読み込みます。"
  },
  "loadFailed": {
    "title": "読み込めませんでした",
    "message": "Dexdayに接続できません。しばらくしてからお試しください。"
  },
  "crash": {
    "title": "問題が発生しました",
    "message": "保存済みのデータは無事です。再試行してください。"
  },
  "linkFailed": "リンクを開けませんでした",
  "shareFailed": "共有できませんでした",
  "duration": {
    "minutes": "{{minutes}}分",
    "hours": "{{hours}}時間",
    "hoursMinutes": "{{hours}}時間{{minutes}}分",
    "days": "{{days}}日",
    "daysHours": "{{days}}日{{hours}}時間"
  }
};
