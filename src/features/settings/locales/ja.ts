import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  preferences: '表示と言語',
  language: {
    title: '言語',
    system: '端末の設定に合わせる',
  },
  theme: {
    title: 'テーマ',
    system: 'システム',
    light: 'ライト',
    dark: 'ダーク',
  },
  disclaimer: {
    title: '免責事項',
    text: 'Dexdayはファンが作った非公式アプリです。Pokémon GOの開発元・権利者とは関係がなく、承認も受けていません。イベントの内容は運営の判断により変更されることがあります。',
  },
};
