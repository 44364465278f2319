/** Usage: `npm run certificate -w content`. Writes the templates that the server embeds. */
import { join } from 'node:path';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';
import { CertificateTemplate } from '../art/certificate/CertificateTemplate';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../apps/server/internal/certificate/assets');
// Twice the SVG's 72 dpi, to match pixelsPerUnit in the server's renderer.
const DENSITY = 144;
// Low enough to leave palette entries free for the shades of the text.
const PALETTE_QUALITY = 95;

for (const hasRank of [true, false]) {
  const svg = Buffer.from(renderToStaticMarkup(createElement(CertificateTemplate, { hasRank })));
  await sharp(svg, { density: DENSITY })
    .removeAlpha()
    .png({ palette: true, quality: PALETTE_QUALITY, dither: 0 })
    .toFile(join(OUTPUT_DIRECTORY, hasRank ? 'template-ranked.png' : 'template-unranked.png'));
}
