import { MAX_NAME_LENGTH } from '@model/limits';

import type { errors as english } from '../en/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof english> = {
  title: '問題が発生しました',
  unknown: '処理を完了できませんでした。もう一度お試しください。',
  cancelled: 'キャンセルしました。',
  outOfMemory:
    '端末のメモリが不足しています。ほかのアプリを閉じるか、小さいサイズでお試しください。',
  storageFull: '端末の空き容量が不足しています。空きを増やしてから、もう一度お試しください。',
  damagedMap:
    '地図のファイルが破損しています。バックアップがあれば、ライブラリから読み込んでください。',
  newerVersion: '新しいバージョンのランドフォールドで保存されています。アプリを更新してください。',
  notABackup:
    'ランドフォールドのバックアップではありません。拡張子が .landfold のファイルを選んでください。',
  zippedBackup:
    'これはZIPファイルです。ファイルアプリで展開してから、中の .landfold ファイルを選んでください。',
  damagedBackup:
    'バックアップが不完全か、破損しています。コピーし直すか、別のバックアップをお使いください。',
  backupTooLarge:
    'バックアップが大きすぎます。1ファイルの上限は地図{{maxMapCount, number}}枚、{{maxGigabytes}} GBです。',
  notAnImage: '画像として読み込めないファイルです。写真かスクリーンショットを選んでください。',
  imageTooLarge: '画像が大きすぎます。縮小した画像かスクリーンショットを選んでください。',
  cameraUnavailable: 'カメラを使用できません。保存済みの写真を選んでください。',
  exportFailed: 'ファイルを書き出せませんでした。もう一度お試しください。',
  name: {
    empty: '名前を入力してください。',
    tooLong: `${MAX_NAME_LENGTH}文字以内で入力してください。`,
    duplicate: 'この名前はすでに使われています。',
  },
};
