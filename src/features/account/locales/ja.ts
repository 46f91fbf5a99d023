import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'アカウント',
  prompt: 'ログインして続ける',
  benefits: 'コレクションの同期、レイドルームへの参加、アシスタントへの質問ができます。',
  signedIn: '{{email}} でログインしました',
  signedInTitle: 'ログイン済み',
  expired: 'ログアウトされました。コレクションはこの端末に残っています。',
  email: {
    title: 'メールアドレスを入力',
    label: 'メールアドレス',
    hint: '確認コードを送るのでパスワードは不要です。初めての方はアカウントが作成されます。',
    invalid: 'name@example.com の形式で入力してください',
    send: 'コードを送信',
  },
  code: {
    title: 'メールを確認してください',
    message: '{{email}} にコードを送りました。届かない場合は迷惑メールをご確認ください。',
    label: '6桁のコード',
    verify: '続ける',
    paste: 'コードを貼り付け',
    resend: 'コードを再送信',
    resendIn: '{{seconds}}秒後に再送信できます',
    resent: '新しいコードを送信しました',
    changeEmail: '別のメールアドレスを使う',
    problems: {
      incomplete: '6桁すべて入力してください。',
      rejected:
        'コードが違うか、期限が切れています。最新のメールを確認するか、再送信してください。',
      notInClipboard: '先にメールのコードをコピーしてください。',
    },
  },
  errors: {
    offline: 'Dexdayに接続できませんでした。通信状況を確認して、もう一度お試しください。',
    rateLimited: '試行回数が多すぎます。{{duration}}後にお試しください。',
    mailFailed: 'メールを送信できませんでした。アドレスを確認して、もう一度お試しください。',
    unknown: '問題が発生しました。もう一度お試しください。',
  },
  signOut: {
    title: 'ログアウト',
    question: 'ログアウトしますか？',
    done: 'ログアウトしました',
  },
  deletion: {
    title: 'アカウント削除',
    heading: '削除すると',
    server: {
      title: 'アカウントのデータは消去されます',
      detail:
        'メールアドレス、同期したコレクション、スクリーンショット、レイドルームが対象です。すべての端末でログアウトされます。',
    },
    phone: {
      title: 'この端末のコレクションは残ります',
      detail: 'ログインしなくてもDexdayを使えます。',
    },
    subscription: {
      title: 'サブスクリプションは解約されません',
      detail: 'Dexday Plusはストアで解約するか、あとで新しいアカウントに復元してください。',
    },
    action: 'アカウントを削除する',
    question: 'アカウントを削除しますか？',
    warning: 'この操作は取り消せません。',
    confirm: '完全に削除',
    done: 'アカウントを削除しました',
  },
};
