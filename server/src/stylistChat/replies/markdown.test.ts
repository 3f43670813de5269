import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { expect, test } from 'vitest';
import { plain } from './markdown.ts';

test('any name stays text, in a paragraph or in bold in a list', () => {
  const markdown = new MarkdownIt({ html: true });
  const parts = fc.constantFrom(...'*_`\\[]()<>!#-+=|~&;.1 a', '![x](y)', '<b>', '&amp;', '1.');
  const names = fc.array(parts, { minLength: 1 }).map((list) => list.join('').replace(/ +/g, ' ').trim());
  fc.assert(
    fc.property(names.filter(Boolean), (name) => {
      const text = markdown.utils.escapeHtml(name);
      expect(markdown.render(plain(name))).toBe(`<p>${text}</p>\n`);
      expect(markdown.render(`- **${plain(name)}**: clean`)).toContain(`<li><strong>${text}</strong>: clean</li>`);
    }),
    { seed: 6, numRuns: 500 },
  );
});
