import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '通知',
  summary_other: '{{count}}件のイベントを通知',
  all: {
    title: 'すべてのイベント',
    detail: '開始をすべてお知らせします',
  },
  byType: '種類で選ぶ',
  otherType: 'その他のイベント',
  lead: {
    title: '通知のタイミング',
    dayBefore: '前日',
    atStart: '開始時',
    before: '{{duration}}前',
  },
  next: '通知するイベント',
  showAll: '{{count}}件すべて表示',
  none: {
    title: 'リマインダーはありません',
    detail: '上の種類か、イベントのベルから設定できます。',
  },
  note: 'リマインダーはオフラインでも届きます。新しいイベント、時間の変更、タイムゾーンの変更は、Dexdayを開いたときに反映されます。',
  denied: 'リマインダーには通知の許可が必要です。',
  blocked: {
    title: '通知がオフになっています',
    detail: 'リマインダーが届きません。タップして設定で許可してください。',
  },
  timing: {
    title: '通知が遅れることがあります',
    detail: '時間どおりに受け取るには、タップして「アラームとリマインダー」を許可してください。',
    action: '設定',
  },
  bell: {
    add: 'リマインダーを設定',
    remove: 'リマインダーを解除',
    added: '{{time}}にお知らせします',
    awaitingDates: '日程が発表されたらリマインダーを設定します',
    removed: 'リマインダーを解除しました',
  },
  startsNow: 'ただいま開始',
  startsIn: 'あと{{duration}}で開始',
  channels: {
    reminders: 'イベントのリマインダー',
    raids: 'レイドのマッチング',
    queue: 'レイドの待機状況',
  },
};
