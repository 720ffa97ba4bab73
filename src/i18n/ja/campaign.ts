import type { campaign as english } from '../en/campaign';
import type { Translation } from '../translation';

export const campaign: Translation<typeof english> = {
  hint: '地図を長押しすると、町やランドマークを追加できます。',
  actions: {
    travel: '旅程',
    note: 'メモ',
    move: '移動',
    resize: '規模',
    capital: '遷都',
    delete: '削除',
  },
  siteProblems: {
    outsideMap: 'そこは地図の外です。',
    inWater: '集落は陸地にしか置けません。',
    occupied: 'そこにはすでに別の場所があります。',
  },

  add: {
    title: '場所を追加',
    kind: '場所の種類',
    suggest: '別の名前を提案',
    submit: '追加',
    done: '「{{name}}」を追加しました',
  },
  move: {
    title: '「{{name}}」を移動',
    hint: {
      settlement: '移動先をタップしてください。街道も引き直されます。',
      landmark: '移動先をタップしてください。',
    },
    submit: 'ここに移動',
    done: '「{{name}}」を移動しました',
  },
  resize: {
    range: '{{min, number}}から{{max, number}}までの整数を入力してください。',
    done: '{{name}}の規模を変更しました',
  },
  capitalDone: '「{{name}}」が首都になりました',
  delete: {
    title: '「{{name}}」を\n削除しますか？',
    message: {
      capital: 'メモと街道も削除され、国内で最大の集落が新しい首都になります。',
      settlement: 'メモと街道も一緒に削除されます。',
      landmark: 'メモも一緒に削除されます。',
    },
    done: '「{{name}}」を削除しました',
  },
  note: {
    title: 'メモ',
    subtitle: 'プレイヤー表示ではメモを隠します。',
    placeholder: '治めているのは誰？地下に眠るものは？',
    tooLong_other: 'メモが上限を{{count, number}}文字超えています。',
    saved: 'メモを保存しました',
    removed: 'メモを削除しました',
  },
  secret: {
    title: '秘密',
    description: 'プレイヤー表示では隠します',
    hidden: 'プレイヤーに非公開にしました',
    revealed: 'プレイヤーに公開しました',
  },
  travel: {
    chooseFrom: '出発地をタップしてください。',
    chooseTo: '目的地をタップしてください。',
    from: '出発地',
    to: '目的地',
    point: '地図上の地点',
    swap: '出発地と目的地を入れ替える',
    modes: { foot: '徒歩', horse: '馬', cart: '荷馬車' },
    days_other: '{{count, number}}日',
    byRoad: '街道 {{distance}}',
    offRoad: '街道のない区間 {{distance}}',
    straight: '直線距離 {{distance}}',
    ascent: '登り {{height}}',
    noRoad: '2地点を結ぶ街道はありません。陸路をまっすぐ進む場合の日数です。',
    noLand: '2地点を結ぶ街道はなく、間は水で隔てられています。',
  },
};
