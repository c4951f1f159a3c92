import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  href?: string;
}

const OPENABLE_SCHEME_PATTERN = /^(https?|mailto):/i;

/** Splits `text` into plain segments and links. Only web and mail links get an `href`. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const href = token.isLink ? token.toHref('https') : '';
    return OPENABLE_SCHEME_PATTERN.test(href)
      ? { text: token.toString(), href }
      : { text: token.toString() };
  });
}
