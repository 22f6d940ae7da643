import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';

// Each function returns a file for Playwright's file chooser.

export function createTextFile(name, lines) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(lines.join('\r\n')) };
}

export async function createPhotoFile() {
  const image = sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } });
  return { name: 'photo.png', mimeType: 'image/png', buffer: await image.png().toBuffer() };
}

export async function createPdfFile() {
  const document = new PdfDocument().text('The first issue');
  document.end();
  return { name: 'issue.pdf', mimeType: 'application/pdf', buffer: await buffer(document) };
}
