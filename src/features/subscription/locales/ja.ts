import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'Dexday Plus',
  tagline: '待ち時間を短く、パーティを強く',
  benefits: {
    priority: {
      title: 'レイドの順番待ちで優先',
      detail: '列の前に並べます',
    },
    counters: {
      title: 'すべての対策ポケモン',
      detail: 'ボスごとの全リスト',
    },
    villains: {
      title: 'GOロケット団の対策パーティ',
      detail: '連れていくポケモンがわかる',
    },
    themes: {
      title: 'プレミアムテーマ',
      detail: 'レトロも選べます',
    },
    widgets: {
      title: 'ホーム画面ウィジェット',
      detail: '次のイベントがひと目でわかる',
    },
  },
  plans: {
    title: 'プラン',
    yearly: '年額',
    monthly: '月額',
    saving: '{{percent}}%お得',
  },
  renewal: {
    yearly: '年額{{price}}。ストアで解約するまで自動更新されます。',
    monthly: '月額{{price}}。ストアで解約するまで自動更新されます。',
  },
  terms: '利用規約',
  privacy: 'プライバシー',
  subscribe: '登録する',
  signInToSubscribe: 'ログインして登録',
  restore: '復元',
  restorePurchases: '購入を復元',
  manage: 'サブスクリプションを管理',
  section: 'サブスクリプション',
  active: '有効',
  activeUntil: '{{date}}まで有効',
  endedOn: '{{date}}に終了',
  youHavePlus: 'Dexday Plusをご利用中です',
  subscribeAgain: '再登録すると、すべての特典が戻ります。',
  outcomes: {
    purchased: 'Dexday Plusへようこそ。すべての特典が使えます。',
    restored: 'サブスクリプションを復元しました。',
    pending: '承認または支払いを待っています。ストアで確認され次第、Plusが有効になります。',
    cancelled: 'キャンセルしました。料金は発生していません。',
    failed: 'ストアで処理を完了できませんでした。もう一度お試しください。',
    nothingToRestore: '復元できるサブスクリプションがありません。',
    expired: 'このサブスクリプションは終了しています。',
    inUse:
      'このサブスクリプションは別のDexdayアカウントのものです。そのアカウントでログインしてください。',
    rejected: 'ストアで購入を確認できませんでした。',
    unconfirmed: '購入は保存されていますが、まだ確認できていません。接続が戻り次第、再試行します。',
    storeUnavailable: '現在ストアを利用できません。',
  },
};
