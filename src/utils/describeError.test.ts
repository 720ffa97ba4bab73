import { describeError } from './describeError';

function getHeadline(message: string, privateTexts: string[] = []) {
  return describeError(new Error(message), privateTexts).split('\n')[0];
}

test('the description has the name, message and stack of an error', () => {
  expect(describeError(new RangeError('index is 7'), [])).toMatch(
    /^RangeError: index is 7\n\s+at /,
  );
});

test.each([undefined, null, 'text', 7])('a thrown %p is described too', (thrownValue) => {
  expect(describeError(thrownValue, [])).toBe(`Error: ${thrownValue}`);
});

test.each(['Ash (Old)', '은빛 항구'])('the private text %s is removed', (name) => {
  expect(describeError(new Error(`${name} has no capital`), [name])).not.toContain(name);
});

test('a name inside a longer name leaves no remainder', () => {
  expect(getHeadline('Ash Ford is empty', ['Ash', 'Ash Ford'])).toBe('Error: [removed] is empty');
});

test('a short name does not damage the words that contain it', () => {
  expect(getHeadline('Cannot read', ['Can'])).toBe('Error: Cannot read');
});

test('a file address is removed, spaces included', () => {
  expect(getHeadline('Cannot open file:///cache/My secret map.png')).toBe(
    'Error: Cannot open [removed]',
  );
});

test('a quoted value is removed', () => {
  expect(getHeadline('Unexpected token in "the king is a lich"')).toBe(
    'Error: Unexpected token in [removed]',
  );
});

test('a file name in a Korean system message is removed', () => {
  expect(getHeadline('‘비밀 지도.png’ 파일을 저장할 수 없습니다.')).toBe(
    'Error: [removed] 파일을 저장할 수 없습니다.',
  );
});
