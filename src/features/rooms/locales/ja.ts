import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  unknownBoss: 'レイドボス',
  signedOut: 'リモートレイドのホストや参加にはログインが必要です。完了するとこの画面に戻ります。',
  disconnected: '制限時間は進んでいます。接続が戻ると更新します。',
  none: {
    title: '順番待ちやルームはありません',
    message: 'ボスを選んで順番待ちに参加するか、ルームを作成しましょう。',
  },
  actions: {
    host: 'ルーム作成',
    join: '順番待ちに参加',
    openQueue: '順番待ちに戻る',
    openRoom: 'ルームに戻る',
    rejoin: 'もう一度並ぶ',
    hostAgain: '別のルームを作成',
    back: 'レイドに戻る',
  },
  profile: {
    title: 'トレーナー情報',
    heading: 'ゲーム内のあなた',
    notSet: 'レイドルームで使う名前とコード',
    name: 'トレーナー名',
    nameHint: 'ホストが見つけられるよう、ゲームと同じ名前を入力してください。',
    nameError: 'ゲーム内の名前を英数字{{max}}文字以内で入力してください。',
    code: 'トレーナーコード',
    codeHint: '12桁。ゲームの「フレンド追加」で確認できます。',
    codeError: '12桁のトレーナーコードを入力してください。',
    privacy:
      'コードはあなたのホストまたはゲストにだけ表示されます。この端末に保存され、退出するとサーバーから削除されます。',
    saved: 'トレーナー情報を保存しました',
  },
  entry: {
    hostHint: '現地からホストします',
    room: 'ルームの設定',
    capacity: 'ルームの人数',
    capacityHint: 'ゲームで一度に招待できるのは5人までです。少し待つと追加で招待できます。',
    guestCount_other: 'あなたとゲスト{{count}}人',
    autoAdmit: '自動で承認',
    autoAdmitHint: 'オフにすると、コードを見せる前に1人ずつ承認できます。',
    open: 'ルームを開く',
  },
  queue: {
    title: 'レイドの順番待ち',
    status: '{{boss}}の順番待ち：{{position}}番目',
    position: 'あなたの順番',
    number: '{{position}}番目',
    about: '約{{duration}}',
    noEstimate: '待ち時間の目安はまだありません',
    priority: 'Plus優先',
    order: 'Dexday Plusメンバーが優先され、その後は先着順です。',
    leave: '順番待ちをやめる',
  },
  background: {
    notified: {
      title: 'ゲームに切り替えても大丈夫です',
      message:
        'Dexdayが確認を続け、マッチしたら通知します。端末がアプリを停止しても順番はそのままで、戻ったときにマッチします。',
    },
    denied: {
      title: '通知がオフです',
      message:
        '通知がオフの間は、Dexdayを開いているときだけ確認します。期限までは順番がそのままで、戻ったときにマッチします。',
    },
    suspended: {
      title: 'Dexdayを開いたままお待ちください',
      message:
        'ゲーム中はiOSがDexdayを一時停止するため、マッチを通知できません。期限までは順番がそのままで、戻ったときにマッチします。',
    },
    enable: '通知をオンにする',
  },
  countdown: {
    expiry: '期限まで',
    ready: '準備の残り時間',
    start: '開始期限まで',
    close: '終了まで',
  },
  room: {
    title: 'レイドルーム',
    size: '{{memberCount}}/{{capacity}}人',
    hostCode: 'ホストのトレーナーコード',
    copyCode: 'ホストのコードをコピー',
    codeCopied: 'コピーしました。ゲームの「フレンド追加」に貼り付けてください。',
    guestNames: 'ゲストの名前',
    copyNames: 'ゲストの名前をコピー',
    namesCopied: 'コピーしました。ゲームのフレンド検索に貼り付けてください。',
    ready: '準備完了',
    joined: '招待を受けました',
    leave: '退出',
    start: 'レイド開始',
    close: '閉じる',
  },
  steps: {
    addHost: 'ホストに申請',
    getReady: '準備',
    acceptInvite: '招待を受ける',
    gather: 'ゲスト募集',
    addGuests: '申請を承認',
    invite: '招待',
  },
  phases: {
    pending: {
      title: '{{boss}}のルームが見つかりました',
      hint: 'ホストの承認を待っています。承認されるとコードが表示されます。',
    },
    preparing: {
      title: '{{boss}}のルームに入りました',
      hint: 'ゲームでホストにフレンド申請し、戻って「準備完了」をタップしてください。',
    },
    ready: {
      title: '{{boss}}の準備ができました',
      hint: 'ゲームでお待ちください。開始すると招待が届きます。',
    },
    invited: {
      title: '{{boss}}のレイドが始まりました',
      hint: 'ホストが招待を送っています。ゲームを開いて参加しましょう。',
    },
    gathering: {
      title: '{{boss}}をホスト中',
      hint: '順番待ちからゲストが入ります。ゲームでフレンド申請を承認してください。',
    },
    admitting: {
      title: '{{boss}}に参加希望があります',
      hint: '承認すると、あなたのコードが相手に表示されます。',
    },
    guestsReady: {
      title: '{{boss}}のゲストの準備ができました',
      hint: '全員の準備ができました。フレンド申請を承認して開始しましょう。',
    },
    inviting: {
      title: '{{boss}}のレイドが始まりました',
      hint: 'ゲームでロビーに入り、フレンド検索に名前を貼り付けて招待してください。',
    },
  },
  reminder: {
    title: '準備の残り時間は30秒です',
    body: 'Dexdayを開いて「準備完了」をタップしてください。',
  },
  members: {
    title: 'トレーナー',
    freeSlots_other: '空き{{count}}人',
    host: 'ホスト',
    you: 'あなた',
    offered: '入室中',
    pending: '承認待ち',
    preparing: '申請中',
    ready: '準備完了',
    admit: '承認',
    admitName: '{{name}}を承認',
    removeName: '{{name}}を退出させる',
  },
  prep: {
    title: '準備リスト',
    separator: '、',
    heal: '{{names}}を回復する',
    healCounters: '対策ポケモンを回復する',
    party_other: '{{count}}匹をパーティに入れる',
    partyOfCounters: 'パーティに入れる',
    mega: '{{name}}にしておく',
    particles: 'マックス粒子を用意する',
    remotePass: 'リモートレイドパスを用意する',
    raidPass: 'レイドパスを用意する',
    noPicks: 'コレクションに追加すると、おすすめが表示されます。',
  },
  confirm: {
    queue: {
      title: '順番待ちをやめますか？',
      message: '今の順番は失われます。',
    },
    leave: {
      title: 'ルームを退出しますか？',
      message: 'あなたの枠は次のトレーナーに渡ります。',
      action: '退出する',
    },
    close: {
      title: 'ルームを閉じますか？',
      message: 'ゲストは元の順番で順番待ちに戻ります。',
      action: 'ルームを閉じる',
    },
    finish: {
      title: '招待はすべて送りましたか？',
      message: '閉じると、全員の名前とコードが削除されます。',
      action: 'ルームを閉じる',
    },
    start: {
      title: '準備中のゲストがいます',
      message:
        'フレンド申請をしていないゲストは招待できません。入室前のゲストは順番待ちに戻ります。',
      action: 'このまま開始',
    },
    remove: {
      title: '{{name}}を退出させますか？',
      message: 'このルームには再びマッチしません。',
      action: '退出させる',
    },
  },
  requeued: {
    match_missed: '離れている間にマッチがありました。順番はそのままです。',
    host_left: '前のホストが退出したため、元の順番に戻りました。',
    host_timeout: '前のホストが時間内に開始しなかったため、元の順番に戻りました。',
    already_started: '入室前にレイドが始まりました。順番はそのままです。',
    removed: 'ホストに承認されませんでした。順番はそのままです。',
  },
  ended: {
    expired: {
      title: 'ルームが見つかりませんでした',
      message: 'ホストが見つかる前に期限が切れました。',
    },
    left: {
      title: '退出しました',
      message: 'トレーナーコードはサーバーから削除されました。',
    },
    not_ready: {
      title: '時間切れです',
      message: '時間内に「準備完了」がタップされなかったため、枠は次のトレーナーに渡りました。',
    },
    removed: {
      title: 'ホストにより退出となりました',
      message: 'もう一度並ぶと別のルームに入れます。',
    },
    boss_unavailable: {
      title: 'このボスは終了しました',
      message: '順番待ちとルームは終了しました。別のボスを選んでください。',
    },
    raid_finished: {
      title: 'ルームは終了しました',
      message: 'レイドが始まり、ルームは終了しました。全員のコードは削除されました。',
    },
    host_left: {
      title: 'ルームを閉じました',
      message: 'ゲストは元の順番で順番待ちに戻りました。',
    },
    host_timeout: {
      title: 'ルームの期限が切れました',
      message: '時間内に開始されなかったため、ゲストは順番待ちに戻りました。',
    },
  },
  errors: {
    offline: '接続が必要です。確認してもう一度お試しください。',
    changed: 'ルームの状況が変わりました。',
    boss_unavailable: 'このボスは現在出現していません。',
    ticket_exists: 'すでに順番待ちまたはルームに参加しています。',
    rate_limited: '参加回数が多すぎます。しばらくしてからお試しください。',
    unknown: '問題が発生しました。もう一度お試しください。',
  },
};
