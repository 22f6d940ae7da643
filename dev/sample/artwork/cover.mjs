import { IVORY, LIGHT_GOLD, drawDocument, drawRect, drawText, embedPicture, translate } from './svg.mjs';

const WIDTH = 600;
const HEIGHT = 800;
const MARGIN = 40;
const MASTHEAD_HEIGHT = 170;
const PICTURE_HEIGHT = 480;

function drawLine(y, text, options) {
  return translate(MARGIN, y, drawText(text, { isCentred: false, maxWidth: WIDTH - 2 * MARGIN, ...options }));
}

/** Returns the SVG cover of an issue. */
export function drawCover(periodical, issue) {
  return drawDocument(
    WIDTH,
    HEIGHT,
    `${drawRect(0, 0, WIDTH, HEIGHT, periodical.colour)}
    ${embedPicture(issue.coverPicture, { y: MASTHEAD_HEIGHT, width: WIDTH, height: PICTURE_HEIGHT })}
    ${drawLine(104, periodical.title.en.toUpperCase(), { size: 92, fill: LIGHT_GOLD })}
    ${drawLine(148, `${periodical.title.zh}　${issue.issueDate.slice(0, 7).replace('-', '.')}`, { size: 28, fill: IVORY, language: 'zh' })}
    ${drawLine(716, issue.title.en, { size: 44, fill: IVORY })}
    ${drawLine(764, issue.title.zh, { size: 32, fill: LIGHT_GOLD, language: 'zh' })}`,
  );
}
