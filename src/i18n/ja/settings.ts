import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: '設定',
  subtitle: '使いやすいように調整できます',
  sections: { language: '言語', preferences: '表示と操作', storage: 'ストレージ', app: 'アプリ' },
  uiLanguage: '表示言語',
  nameLanguage: '地名の言語',
  nameLanguageDescription: '新しい地図の初期設定です。',
  theme: 'テーマ',
  themes: { system: '自動', light: 'ライト', dark: 'ダーク' },
  distanceUnit: '距離の単位',
  haptics: '触覚フィードバック',
  hapticsDescription: '押すと軽く振動します。',
  storageUsed: '使用容量',
  storageUnknown: '取得できません',
  storageNote: '地図はこの端末にのみ保存されます。大切な地図はバックアップしておきましょう。',
  about: {
    title: 'アプリ情報',
    version: 'バージョン {{version}}',
    privacy:
      'ランドフォールドはオフラインで動作します。アカウントは不要で、ご自身で共有しない限り何も送信しません。',
    licenses: 'ライセンス',
    mapFont: '地図のフォント',
    libraries: 'オープンソース',
    licensedUnder: 'ライセンス：{{license}}',
  },
  crashReport: {
    row: 'クラッシュレポートを送信',
    title: 'クラッシュレポート',
    explanation: '送信されるのは以下の内容だけです。入力した名前、メモ、画像は含まれません。',
    send: 'メールで送信',
    subject: 'ランドフォールドのクラッシュレポート',
    body: 'レポートを添付します。問題が起きたときの操作：',
    noAccount:
      'この端末にはメールアカウントが設定されていません。レポートは残るので、あとで送信できます。',
  },
  recovery: {
    title: '予期しないエラーです',
    message:
      '画面を表示できませんでした。保存済みの地図は無事です。設定でクラッシュレポートを確認し、メールで送信できます。',
    restart: 'ライブラリに戻る',
  },
};
