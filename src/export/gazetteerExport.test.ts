import fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { createTinyMap } from '../../test/fakes/tinyMap';
import { exportTestMap } from '../../test/fixtures/exportTestMap';

const markdown = new MarkdownIt({ html: true, linkify: true });

function renderGazetteer(map, name) {
  return markdown.render(exportTestMap(map, { format: 'gazetteer' }, { name }).content);
}

/** The gazetteer, as HTML, of a map in which every name and note is `text`. */
function renderWithText(text) {
  const map = createTinyMap();
  const { countries, provinces, settlements } = map.politics;
  for (const entity of [...countries, ...provinces, ...settlements, ...map.landmarks]) {
    Object.assign(entity, { name: text, note: `First line\n${text}` });
  }
  return renderGazetteer(map, text);
}

function expectLiteralText(text) {
  const expectedHtml = renderWithText('PLAIN').replaceAll('PLAIN', () =>
    markdown.utils.escapeHtml(text),
  );
  expect(renderWithText(text)).toBe(expectedHtml);
}

test('nations and provinces are headings under the title', () => {
  expect(renderGazetteer(createTinyMap()).match(/<h\d>[^<]*/g)).toEqual([
    '<h1>Tiny Isle',
    '<h2>Westmark',
    '<h3>Westvale',
    '<h2>Eastmark',
    '<h3>Eastvale',
    '<h2>Landmarks',
  ]);
});

test('a town is listed with its population, economy and deposits', () => {
  expect(renderGazetteer(createTinyMap())).toContain(
    '<strong>Weston</strong> · City · Population 12,000 · Mining · Gold',
  );
});

test.each([
  '<script>alert(1)</script>',
  '[map](http://example.com)',
  '![x](y.png)',
  'https://example.com',
  'gm@example.com',
  '# Heading #',
  '- item',
  '12. item',
  '===',
  '---',
  '> quote',
  '**bold** `code` ~~old~~',
  'a | b',
  '&amp;',
  'back\\',
  '"Quoted!"',
])('the text %s stays text', expectLiteralText);

test('any printable text stays text', () => {
  const printableText = fc
    .string({ maxLength: 12 })
    .map((text) => text.trim())
    .filter(Boolean);
  fc.assert(fc.property(printableText, expectLiteralText), { seed: 1, numRuns: 300 });
});
