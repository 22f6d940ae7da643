import { drawTower } from '../artwork/harbour.mjs';
import { articles } from './articles.mjs';

function createIssue(issueDate, en, zh, features, coverPicture = features[0].picture) {
  return { issueDate, title: { en, zh }, coverPicture, articles: [...features, articles.concierge] };
}

export const periodicals = [
  {
    title: { en: 'Skyline', zh: '天際' },
    colour: '#141B3D',
    issues: [
      createIssue(
        '2027-01-01',
        'The Winter Issue',
        '冬季號',
        [articles.winterLights, articles.lifts, articles.gym],
        drawTower('night'),
      ),
      createIssue(
        '2026-10-01',
        'Above the Clouds',
        '雲端之上',
        [articles.deck, articles.lifts],
        drawTower('day'),
      ),
      createIssue('2026-07-01', 'Harbour Lights', '維港燈影', [articles.winterLights, articles.deck]),
    ],
  },
  {
    title: { en: 'Table 101', zh: '101 食誌' },
    colour: '#4A1A1C',
    issues: [
      createIssue('2026-12-01', 'The Art of Dim Sum', '點心的藝術', [articles.dimSum, articles.sushi]),
      createIssue('2026-09-01', 'Flour and Fire', '麵香與炭火', [articles.pasta, articles.grill]),
    ],
  },
  {
    title: { en: 'Green Crest', zh: '綠色海冠' },
    colour: '#14402F',
    issues: [
      createIssue('2026-11-01', 'A Lighter Commute', '低碳出行', [articles.commute, articles.gym]),
      createIssue('2026-05-01', 'Saving Energy', '節能有道', [articles.energy, articles.commute]),
    ],
  },
];
