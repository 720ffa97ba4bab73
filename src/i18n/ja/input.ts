import type { input as english } from '../en/input';
import type { Translation } from '../translation';

export const input: Translation<typeof english> = {
  source: {
    intro: {
      outline: '海岸線を用意してください。形はそのままに、その下に大地を作ります。',
      fromMap:
        '色分けされた地図を選んでください。海・陸・山を読み取り、描かれたとおりに再現します。',
    },
    resume: { title: '続きから再開', description: '作業中の海岸線が残っています。' },
    photos: { title: '写真を選ぶ', description: '紙に描いた海岸線の写真やスキャンを使います。' },
    image: { title: '画像を選ぶ', description: '彩色した地図、地図帳、スクリーンショットなど。' },
    camera: { title: '写真を撮る', description: '紙を平らに置き、真上から撮影します。' },
    draw: { title: '手で描く', description: '指で海岸線を描きます。' },
    opening: '画像を開いています…',
    privacy: '保存するのは陸地の形だけで、画像は保存しません。',
    denied: {
      camera:
        '地図の撮影にはカメラへのアクセスが必要です。設定で許可するか、別の方法で始めてください。',
      photos:
        '画像を開くには写真へのアクセスが必要です。設定で許可するか、別の方法で始めてください。',
    },
    openSettings: '設定を開く',
    replaceTitle: '最初からやり直しますか？',
    replaceMessage: '作業中の海岸線は失われます。',
    replace: 'やり直す',
  },
  crop: {
    title: '切り抜き',
    subtitle: '角をドラッグして範囲を指定',
    rotate: '時計回りに回転',
    shape: '切り抜きの形',
    whole: '画像全体',
    mapShaped: '地図いっぱい',
    result: '地図上での画像の配置',
    note: '画像の縦横比は変わりません。余白は海になります。',
    edges: { left: '左端', top: '上端', right: '右端', bottom: '下端' },
    next: '次へ',
    busy: { outline: '海岸線を検出中…', fromMap: '色を読み取り中…' },
    replaceTitle: '切り抜きを変更しますか？',
    replaceMessage: '海岸線を検出し直すため、手直しした内容は失われます。',
    replace: '変更する',
  },
  detection: {
    touchUp: '手直し',
    reset: '自動の結果に戻す',
    failed: '海岸線を更新できませんでした。',
    touchUpsReplaced: '手直しが置き換えられました。手直し画面の「取り消す」で復元できます。',
  },
  threshold: {
    title: '海岸線の検出',
    subtitle: '緑が陸、青が海です',
    threshold: 'しきい値',
    gapWidth: '隙間を閉じる',
    hint: '陸が欠けるときは、しきい値を下げるか、「隙間を閉じる」の値を上げてください。',
  },
  legend: {
    title: '色の割り当て',
    subtitles: {
      sea: '地図をタップして海の色を追加',
      land: '地図をタップして陸の色を追加',
      mountain: '地図をタップして山の色を追加',
    },
    classes: { sea: '海', land: '陸', mountain: '山' },
    classPicker: '色の種類',
    empty: {
      sea: '海の色がまだありません。',
      land: '陸の色がまだありません。',
      mountain: '省略できます。その場合はプレートの動きで山脈が決まります。',
    },
    missing: {
      sea: '続けるには海の色を追加してください。',
      land: '続けるには陸の色を追加してください。',
    },
    removeSample: '{{position}}番目の色 {{color}} を削除',
    showPicture: '元の画像を表示',
    hint: '押したまま動かすとルーペで狙えます。色見本はタップで削除できます。',
  },
  editor: {
    drawTitle: '海岸線を描く',
    toolPicker: 'ツール',
    tools: { pen: 'ペン', eraser: '消しゴム', fill: '塗りつぶし', mountain: '山' },
    subtitles: {
      pen: '線で囲むと陸になります',
      eraser: '湾や湖、海峡を削り出します',
      fill: '切り替える範囲をタップ',
      mountain: '陸の上に山脈を塗ります',
    },
    sizePicker: 'ブラシの太さ',
    sizes: { fine: '細', medium: '中', broad: '太' },
    fillNote: '陸は海に、海は陸に変わります。',
    invert: '陸と海を反転',
    hint: '2本指で拡大や移動ができます。',
  },
  mask: {
    canvas: '陸と海のプレビュー',
    fit: '画面に合わせる',
    updating: '海岸線を更新中…',
    shares: '陸 {{land}} · 海 {{sea}}',
    tooLittleLand: '陸が地図の{{share}}以上必要です。',
    tooLittleSea: '海が地図の{{share}}以上必要です。',
  },
};
