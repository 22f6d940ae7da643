import sharp from 'sharp';

const PIXELS_PER_UNIT = 1.5;
const SVG_DENSITY = 72;

/** Renders an SVG document as JPEG bytes. */
export function rasterise(svg) {
  return sharp(Buffer.from(svg), { density: SVG_DENSITY * PIXELS_PER_UNIT })
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
