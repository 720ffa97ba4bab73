import { splitWordList, type Language } from '../lexicon';

/** Vulgar, sexual or ill-omened words, refused anywhere in a name. */
const OFFENSIVE_PARTS = `강간 개새 고자 관장 매춘 변태 병신 보지 불알 사망 사산 사정 살인 새끼 설사
  성교 성기 시발 시체 씨발 애미 염병 오줌 월경 유방 음경 음모 음부 자살 자위 자지 장애 정액 지랄
  창녀 치질 포경 항문 호구 화냥 화장`;

/** Real cities and countries, and common words that the stems and endings can form. */
const FAMOUS_NAMES = `개성 경성 경주 광주 낙동강 남해 대구 대전 독도 동해 부산 북한 서울 서해 수원 울산
  인천 일본 전주 제주 중국 청주 평양 한강 한국 한성 한양 해골 한우물`;

const OFFENSIVE_PATTERN = new RegExp(splitWordList(OFFENSIVE_PARTS).join('|'));
/** A syllable twice in a row, as in 고리리. */
const AWKWARD_PATTERN = /(.)\1/;
const FAMOUS_KEYS = new Set(splitWordList(FAMOUS_NAMES));

export const KOREAN: Language = {
  applyPattern: (pattern, stem) => pattern.replace('*', stem),
  isAcceptable: (name) =>
    !FAMOUS_KEYS.has(name) && !AWKWARD_PATTERN.test(name) && !OFFENSIVE_PATTERN.test(name),
  grandNounTopic: 'properNoun',
  features: {
    river: '*강',
    lake: '*호',
    mountains: '*산맥',
    hills: '*산지 *고원 *구릉',
    gulf: '*만',
    sea: '*해',
    ocean: '*양 *_대양',
    continent: '*_대륙',
    region: '*_지방 *_땅',
    planet: '*_세계',
    ruin: '*_옛터 *_폐허 *_유적',
    castle: '*_산성 *_성채 *_요새',
    tower: '*_탑 *_망루 *_봉수대',
    cave: '*_동굴 *_석굴',
    temple: '*_사원 *_신전 *_사당',
    battlefield: '*_싸움터 *_전적지',
    lair: '*_소굴 *_둥지',
  },
};
