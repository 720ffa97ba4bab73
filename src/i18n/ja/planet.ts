import type { planet as english } from '../en/planet';
import type { Translation } from '../translation';

export const planet: Translation<typeof english> = {
  canvasLabel: '惑星{{name}}。「新しい地域」から一部を地図にできます。',
  hint: 'ドラッグで惑星を回し、詳しい地図にしたい陸地をタップします。',
  regionCount_other: '地域 {{count, number}}件',
  projections: { globe: '地球儀', flat: '平面図' },
  show: {
    globe: '地球儀で表示',
    flat: '平面図で表示',
    terrain: '地形を表示',
    political: '国を表示',
    wholePlanet: '惑星全体を表示',
  },
  toolbar: { newRegion: '新しい地域', regions: '地域一覧' },
  frame: {
    submit: '詳細地図を作成',
    shrink: '枠を小さくする',
    enlarge: '枠を大きくする',
    remove: '枠を消す',
    status: {
      free: '枠をドラッグして移動、角をドラッグして大きさを変えます。',
      snapped: '隣の地域にそろえました。2枚の地図は境目でつながります。',
      overlapping: '「{{name}}」と重なっています。地形は同じですが、町は別々に作られます。',
      tooLittleLand: '陸地が少なすぎます。枠を海岸のほうへ動かしてください。',
      nearPole: '極に近すぎます。枠を赤道のほうへ動かしてください。',
    },
  },
  regions: {
    width: '幅 {{distance}}',
    emptyTitle: '地域はまだありません',
    emptyMessage: '惑星の一部を選ぶと、谷や町、街道まで描いた詳細地図を作れます。',
  },
};
