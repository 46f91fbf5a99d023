import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '読み込み',
  screenshot: 'スクリーンショット{{number}}',
  fields: {
    cp: 'CP',
    hp: 'HP',
    ivs: '個体値',
    caughtDate: '捕まえた日',
  },
  intro: {
    title: '評価画面を読み込む',
    message:
      'ゲームで「ポケモンを調べてもらう」を開き、3本のバーが止まったら撮影してください。一度に{{max}}枚まで選べます。読み取りは端末内で行います。',
    choose: 'スクリーンショットを選ぶ',
    addManually: '手入力で追加',
    limited: '最初の{{max}}枚だけを読み込みます。',
    pickerFailed: '写真を開けませんでした。スクリーンショットだけを選んでください。',
  },
  denied: {
    title: '写真にアクセスできません',
    message:
      '読み込むには設定で写真へのアクセスを許可してください。手入力で追加することもできます。',
    openSettings: '設定を開く',
  },
  scan: {
    progress: '読み取り中（{{number}}/{{total}}）',
    reading: '読み取り中…',
    waiting: '待機中',
    needsSpecies: 'あとでポケモンの種類を確認します',
    skipped: '種類を読み取れなかったためスキップしました',
  },
  failures: {
    not_appraisal: '評価画面ではありません',
    corrupt: 'ファイルが壊れているか、見つかりません',
    too_large: '画像が5,000万画素を超えています',
    recognition_failed: '読み取りに失敗しました。空き容量を確認して再試行してください。',
  },
  review: {
    title: '確認 {{number}}/{{total}}',
    complete: '{{total}}枚中{{completeCount}}枚はすべて読み取れました',
    unknownSpecies: '不明なポケモン',
    derivedCp: 'CP（計算値）',
    crop: 'スクリーンショットの該当部分',
    fits: 'CP・HP・個体値が一致しています',
    doesNotFit: 'CP・HP・個体値が一致しません。値を確認してください。',
    later: 'あとで',
    skip: 'スキップ',
    next: '保存して次へ',
  },
  questions: {
    species: {
      title: '種類を読み取れませんでした',
      hint: 'リーダーの吹き出しに書かれています。',
    },
    form: {
      title: 'どのすがたですか？',
      hint: 'この数値に当てはまるすがたが複数あります。',
    },
    cp: {
      title: 'CPを読み取れませんでした',
      hint: '画面の上部に表示されています。',
    },
    hp: {
      title: 'HPを読み取れませんでした',
      hint: '名前の下にある2つ目の数字です。',
    },
    ivs: {
      title: '個体値を読み取れませんでした',
      hint: 'バーが動いている途中だった可能性があります。ゲームと同じ位置に合わせてください。',
    },
    caughtDate: {
      title: 'いつ捕まえましたか？',
      hint: '日付をもとに、保存済みかどうかを判定します。',
    },
  },
  match: {
    question_other: '{{date}}に捕まえた個体が{{count}}匹保存されています。',
    update: '更新する',
    keepBoth: '両方残す',
    keepBothHint: '新しい個体として保存します',
    batchTitle: '保存済みと似た個体が{{count}}匹います',
    batchHint:
      '下で個別に選ぶか、まとめて選べます。候補が複数ある場合、更新する個体は個別に選びます。',
    updateAll: 'すべて更新',
    keepAll: 'すべて両方残す',
    remaining_other: '未選択が{{count}}件あります',
  },
  summary: {
    title: '内容の確認',
    ready: '保存する個体',
    hint: 'わざ・色違い・シャドウはタップして設定してください。',
    new: '新規',
    update: '更新',
    updates: '{{date}}に捕まえた個体を更新します',
    mega: 'メガ',
    reviewAgain: '読み取れなかった項目を再確認',
    omitted: '読み込めなかった画像',
    chooseOthers: '別の画像を選ぶ',
    save_other: '{{count}}匹を保存',
    saved_other: '{{count}}匹を保存しました',
  },
  discard: {
    title: '読み込みを破棄しますか？',
    message: 'これらの画像の内容は保存されません。写真はそのまま残ります。',
    confirm: '破棄する',
  },
};
