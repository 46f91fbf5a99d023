import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'バックアップと同期',
  buttonLabel: '同期：{{status}}',
  syncNow: '今すぐ同期',
  status: {
    signedOut: {
      title: 'この端末のみに保存中',
      message: 'ログインすると、コレクションをバックアップしてほかの端末でも見られます。',
    },
    syncing: {
      title: '同期中',
      message: '同期中もDexdayをそのまま使えます。',
    },
    synced: {
      title: '同期済み',
      message: 'コレクションはバックアップ済みです。',
    },
    unreachable: {
      title: '接続が必要です',
      message: '変更はこの端末に保存されています。接続が戻ると同期されます。',
    },
    otherOwner: {
      title: '一時停止中',
      message: 'このコレクションは別のアカウントのものです。',
    },
    refused: {
      title: '一部が未同期です',
      message: 'データはすべてこの端末に残っています。次のもの以外はバックアップ済みです。',
    },
    failed: {
      title: '同期できませんでした',
      message: '自動で再試行します。続く場合は端末の空き容量を確認してください。',
    },
  },
  pending_other: '未同期の変更{{count, number}}件',
  rejected_other:
    '{{count, number}}匹を保存できませんでした。値が正しくないか、アカウントの上限に達しています。',
  refusedScreenshots_other:
    'スクリーンショット{{count, number}}枚をアップロードできませんでした。大きすぎるか、読み込めないか、アカウントの上限に達しています。',
  changeFailed: '保存できませんでした。空き容量を増やしてもう一度お試しください。',
  owner: {
    title: 'このアカウントに追加しますか？',
    message_other:
      'この端末には別のアカウントの{{count, number}}匹がいます。追加を選ぶまで{{email}}には送信されません。',
    warning: '削除すると、元のアカウントにバックアップされていない内容は失われます。',
    transfer: 'このアカウントに追加',
    remove: 'この端末から削除',
    postpone: 'あとで',
  },
  signOut: {
    message:
      'コレクションをこの端末に残しますか？バックアップ済みの内容は、どちらを選んでもアカウントに残ります。',
    unsynced_other: '未同期の変更が{{count, number}}件あります',
    unsyncedDetail: 'コレクションを削除すると、未同期の変更は失われます。',
    keep: '残してログアウト',
    remove: '削除してログアウト',
    removalFailed: 'ログアウトしましたが、コレクションはこの端末に残っています。',
  },
  corrupt: {
    message_other: '保存した{{count, number}}匹を読み込めませんでした',
    detail: 'ほかは無事です。バックアップがあれば同期で復元されます。タップで閉じます。',
  },
};
