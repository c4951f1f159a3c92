import { splitLinks } from './split-links';

describe('splitLinks', () => {
  it('leaves trailing punctuation out of a link', () => {
    expect(splitLinks('See https://example.com/a?b=1.')).toEqual([
      { text: 'See ' },
      { text: 'https://example.com/a?b=1', href: 'https://example.com/a?b=1' },
      { text: '.' },
    ]);
  });

  it('opens an address without a scheme over HTTPS', () => {
    expect(splitLinks('example.com')).toEqual([
      { text: 'example.com', href: 'https://example.com' },
    ]);
  });

  it.each(['file:///etc/hosts', 'javascript:alert(1)', 'ftp://example.com'])(
    'does not link %s',
    (text) => {
      expect(splitLinks(text).filter((segment) => segment.href)).toEqual([]);
    },
  );

  it('keeps every character of the text', () => {
    const expected = 'Привіт 😊\n<b>x</b> example.com, 3.14';
    const actual = splitLinks(expected).map((segment) => segment.text);
    expect(actual.join('')).toBe(expected);
  });
});
