import type { exporting as english } from '../en/exporting';
import type { Translation } from '../translation';

export const exporting: Translation<typeof english> = {
  title: '書き出し',
  format: '形式',
  fullView: 'すべて表示：秘密とメモを含む',
  playerView: 'プレイヤー表示：秘密とメモを除く',
  preparing: 'ファイルを作成しています',
  saved: '「{{name}}」を保存しました',
  outOfMemory: 'このサイズのファイルを作るにはメモリが足りません。',
  png: {
    title: 'PNG画像',
    preview: '画像のプレビュー',
    resolution: '解像度',
    size: '{{style}} · {{width}} × {{height}}ピクセル',
    useSmaller: '2×に変更する',
  },
  json: {
    title: 'JSONデータ',
    nothingChosen: 'データを1つ以上選んでください。',
    sections: {
      nations: '国',
      cities: '都市',
      deposits: '鉱床',
      roads: '街道',
      rivers: '川',
      landmarks: 'ランドマーク',
    },
  },
  more: 'その他の形式',
  formats: {
    gazetteer: {
      title: '地名辞典',
      summary: 'Wikiやノートアプリ向けのMarkdown',
      details: 'すべての国、州、町を、人口、産業、メモとともに読みやすくまとめます。',
    },
    geoJson: {
      title: 'GeoJSON',
      summary: 'QGISやウェブ地図向け',
      details: '境界、場所、川、街道を経緯度で書き出します。すべてのレイヤーがぴったり重なります。',
    },
    heightmapPng: {
      title: 'ハイトマップ',
      summary: '16ビットのグレースケールPNG',
      details:
        '{{width}} × {{height}}ピクセル。黒が最低点、白が最高点です。高さの範囲はファイル名に入ります。',
    },
    unityRaw: {
      title: 'Unityの地形',
      summary: '16ビットのRAWハイトマップ',
      details:
        '{{width}} × {{height}}サンプル、リトルエンディアン（バイト順「Windows」）。高さの範囲はファイル名に入ります。',
    },
    unrealRaw: {
      title: 'Unrealのランドスケープ',
      summary: '16ビットのRAWハイトマップ',
      details:
        '{{width}} × {{height}}サンプル、リトルエンディアン。高さの範囲はファイル名に入ります。',
    },
  },
};
