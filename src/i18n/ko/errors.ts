import { MAX_NAME_LENGTH } from '@model/limits';

import type { errors as english } from '../en/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof english> = {
  title: '문제가 생겼어요',
  unknown: '작업을 마치지 못했어요. 다시 시도해 주세요.',
  cancelled: '취소했어요.',
  outOfMemory: '기기의 메모리가 부족해요. 다른 앱을 닫거나 더 작은 크기로 시도해 보세요.',
  storageFull: '기기의 저장 공간이 부족해요. 공간을 확보한 뒤 다시 시도해 주세요.',
  damagedMap: '지도 파일이 손상됐어요. 백업이 있다면 보관함에서 가져와 주세요.',
  newerVersion: '더 높은 버전의 랜드폴드에서 저장한 파일이에요. 앱을 업데이트해 주세요.',
  notABackup: '랜드폴드 백업 파일이 아니에요. 확장자가 .landfold인 파일을 선택해 주세요.',
  zippedBackup:
    'ZIP 압축 파일이에요. 파일 앱에서 압축을 푼 다음, 안에 있는 .landfold 파일을 선택해 주세요.',
  damagedBackup:
    '백업 파일이 불완전하거나 손상됐어요. 파일을 다시 복사하거나 다른 백업을 사용해 주세요.',
  backupTooLarge:
    '백업이 너무 커요. 파일 하나에 지도 {{maxMapCount, number}}개, {{maxGigabytes}}GB까지 담을 수 있어요.',
  notAnImage: '이미지로 읽을 수 없는 파일이에요. 사진이나 스크린샷을 선택해 주세요.',
  imageTooLarge: '이미지가 너무 커요. 크기를 줄인 사본이나 스크린샷을 선택해 주세요.',
  cameraUnavailable: '카메라를 사용할 수 없어요. 저장된 사진을 선택해 주세요.',
  exportFailed: '파일을 내보내지 못했어요. 다시 시도해 주세요.',
  name: {
    empty: '이름을 입력해 주세요.',
    tooLong: `${MAX_NAME_LENGTH}자 이내로 입력해 주세요.`,
    duplicate: '이미 사용 중인 이름이에요.',
  },
};
