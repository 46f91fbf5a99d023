import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'ウィジェット',
  summary: '次のイベントをひと目で確認',
  plusBadge: 'Plus',
  plusOnly: 'ウィジェットはDexday Plusの機能です',
  benefit:
    '次の予定をホーム画面で確認できます。イベントの開始と終了に合わせて自動で切り替わります。',
  unlock: 'Dexday Plusで使う',
  instructions: 'ホーム画面を長押しして、ウィジェットの一覧からDexdayを選んでください。',
  add: 'ホーム画面に追加',
  small: {
    title: '次のイベント',
    size: '小',
  },
  medium: {
    title: '今後のイベント',
    size: '中',
  },
  empty: {
    title: '予定はありません',
    message: 'Dexdayを開いて新着を確認しましょう。',
  },
  locked: {
    title: 'Dexday Plus',
    message: 'タップしてウィジェットを有効化、または登録状況を更新。',
  },
};
