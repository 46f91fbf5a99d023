import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  "searchPlaceholder": "イベントやポケモンを検索",
  "mayChange": "イベントの内容は運営の判断により変更されることがあります。",
  "sampleNote": "サンプルです。これらのイベントは架空のものです。",
  "previousWeek": "前の週",
  "nextWeek": "次の週",
  "types": {
    "community": "コミュニティ・デイ",
    "raid_hour": "レイドアワー",
    "spotlight": "スポットライトアワー",
    "raid_day": "レイド・デイ",
    "raid_rotation": "レイドボス更新",
    "max_battle": "マックスバトル",
    "league": "GOバトルリーグ",
    "research": "リサーチ",
    "season": "シーズン",
    "other": "イベント"
  },
  "status": {
    "live": "開催中",
    "upcoming": "開催予定",
    "ended": "終了",
    "unannounced": "未発表"
  },
  "countdown": {
    "live": "開催中・残り{{duration}}",
    "upcoming": "開始まで{{duration}}"
  },
  "time": {
    "local": "{{time}}（現地時間）",
    "today": "今日",
    "unannounced": "日程は後日発表",
    "startOnly": "{{time}}から",
    "endOnly": "{{time}}まで"
  },
  "groups": {
    "live": "開催中",
    "thisWeek": "今週",
    "nextWeek": "来週",
    "later": "再来週以降",
    "ongoing": "長期開催",
    "unannounced": "日程未定",
    "ended": "終了したイベント"
  },
  "filters": {
    "all": "すべて",
    "type": "種類",
    "typeCount": "{{count}}種類",
    "ticket": "チケット",
    "dates": "期間",
    "pickDays": "開始日と終了日を選ぶ（{{from}}〜{{to}}）",
    "ticketOptions": {
      "any": "すべて",
      "free": "無料",
      "ticketed": "チケットあり"
    },
    "dateOptions": {
      "any": "指定なし",
      "today": "今日",
      "weekend": "今週末",
      "thisWeek": "今週",
      "nextWeek": "来週",
      "next30Days": "今後30日間"
    }
  },
  "noMatch": {
    "title": "該当するイベントはありません",
    "message": "別の名前で検索するか、条件を変えてみてください。",
    "clear": "条件をクリア"
  },
  "none": {
    "title": "発表済みのイベントはありません",
    "message": "新しいイベントが発表されるとここに表示されます。",
    "refresh": "もう一度確認"
  },
  "notFound": {
    "title": "イベントが見つかりません",
    "message": "すでに終了したか、取り下げられた可能性があります。",
    "back": "戻る"
  },
  "detail": {
    "keyTimes": "日程",
    "sameEverywhere": "どの地域でも同じ時刻",
    "yourZone": "お使いのタイムゾーン",
    "starts": "開始",
    "ends": "終了",
    "timesChanged": "日程が変更されました。",
    "previously": "変更前：{{schedule}}",
    "featured": "注目のポケモン",
    "learns": "「{{move}}」を覚える",
    "bonuses": "ボーナス",
    "details": "チケットとリンク",
    "ticketNeeded": "チケットが必要",
    "freeToPlay": "だれでも無料",
    "announcement": "公式のお知らせ"
  },
  "calendar": {
    "add": "カレンダーに追加",
    "added": "カレンダーに追加しました",
    "updated": "カレンダーの予定を更新しました",
    "denied": "追加するにはカレンダーへのアクセスが必要です。",
    "failed": "カレンダーに保存できませんでした。もう一度お試しください。"
  },
  "brief": {
    "title": "週間まとめ",
    "summary": "新規{{newCount}}・変更{{changedCount}}",
    "counts": {
      "new": "新規",
      "changed": "変更",
      "ended": "終了"
    },
    "kinds": {
      "new": "新規",
      "changed": "変更",
      "updated": "更新",
      "ended": "終了"
    },
    "ending": "最終日",
    "startsAt": "{{time}}開始",
    "startedAt": "{{time}}開始",
    "endsAt": "{{time}}終了",
    "endedAt": "{{time}}終了",
    "newEnd": "{{time}}終了",
    "empty": {
      "title": "静かな一週間",
      "message": "この週に開始・変更・終了するイベントはありません。矢印で別の週を確認できます。"
    }
  },
  "planner": {
    "title": "週末プランナー",
    "shortTitle": "週末",
    "summary_other": "時間限定{{count}}件",
    "day": "{{day}}日({{weekday}})",
    "allWeekend": "週末を通して開催",
    "show": "{{count}}件を表示",
    "hide": "閉じる",
    "overlap": "{{time}}に{{count}}件のイベントが重なります",
    "freeDay": {
      "title": "時間限定のイベントはありません",
      "message": "好きな時間にプレイしましょう。"
    },
    "alsoOn": "この日のほかのイベント",
    "addToCalendar": "週末の時間限定イベントをカレンダーに追加"
  }
};
