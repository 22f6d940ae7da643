import { buffer } from 'node:stream/consumers';
import { PDFDocument } from 'pdfkit';
import { drawCover } from './cover.mjs';
import { FONT_FILES } from './fonts.mjs';
import { rasterise } from './rasterise.mjs';
import { INK, IVORY, drawDocument, embedPicture } from './svg.mjs';

const PAGE = { width: 420, height: 560, margin: 30 };
const PICTURE = { width: 700, height: 500 };
const PICTURE_BOTTOM = (PAGE.width * PICTURE.height) / PICTURE.width;
const SUBTLE_TEXT = '#665F54';

async function addArticle(document, periodical, article, pageNumber) {
  const picture = drawDocument(PICTURE.width, PICTURE.height, embedPicture(article.picture, PICTURE));
  document.addPage().rect(0, 0, PAGE.width, PAGE.height).fill(IVORY);
  document.image(await rasterise(picture), 0, 0, { width: PAGE.width });
  document.y = PICTURE_BOTTOM + 20;
  for (const language of ['en', 'zh']) {
    document.font(FONT_FILES.bold[language]).fontSize(18).fillColor(periodical.colour);
    document.text(article.heading[language], { paragraphGap: 5 });
    document.font(FONT_FILES.regular[language]).fontSize(12).fillColor(INK);
    document.text(article.body[language], { lineGap: 2.5, paragraphGap: 12 });
  }
  document.font(FONT_FILES.regular.en).fontSize(9).fillColor(SUBTLE_TEXT);
  document.text(`${pageNumber}   ${periodical.title.en}`, PAGE.margin, PAGE.height - 24, {
    lineBreak: false,
  });
}

/** Returns the PDF bytes of an issue: its cover, then a page for each article. */
export async function buildIssuePdf(periodical, issue) {
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: PAGE.margin,
    info: { Title: `${periodical.title.en}: ${issue.title.en}` },
  });
  document.image(await rasterise(drawCover(periodical, issue)), 0, 0, { width: PAGE.width });
  for (const [index, article] of issue.articles.entries()) {
    await addArticle(document, periodical, article, index + 2);
  }
  document.end();
  return buffer(document);
}
