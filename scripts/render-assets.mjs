// Renders the icons and background pictures from assets/sources. Run it after editing a source.
import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

const BACKGROUNDS = ['library', 'classroom', 'mountains', 'space'];

function readSource(name) {
  return readFileSync(new URL(`../assets/sources/${name}.svg`, import.meta.url), 'utf8');
}

function renderPng(path, svg, width) {
  const png = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render().asPng();
  writeFileSync(new URL(`../assets/${path}`, import.meta.url), png);
}

const logo = readSource('logo');
// The operating systems round the corners themselves.
const squareLogo = logo.replace(/ rx="\d+"/, '');
const glyph = logo.replace(/<rect[^>]*>/, '');
// An adaptive icon shows only the middle two thirds of its layers.
const paddedGlyph = glyph.replace('viewBox="0 0 64 64"', 'viewBox="-18 -18 100 100"');

renderPng('icons/icon.png', squareLogo, 1024);
renderPng('icons/splash.png', logo, 512);
renderPng('icons/adaptive-foreground.png', paddedGlyph, 432);
renderPng('icons/adaptive-background.png', squareLogo.replace(/<(path|circle)[^>]*>/g, ''), 432);
renderPng('icons/notification.png', glyph, 96);
for (const name of BACKGROUNDS) renderPng(`backgrounds/${name}.png`, readSource(name), 960);
