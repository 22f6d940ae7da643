import { captureScreen, CONTENT_STATES, expect } from './support/captureScreen';

const WINTER_ISSUE = { en: 'The Winter Issue', zh: '冬季號' };
const CLOUDS_ISSUE = { en: 'Above the Clouds', zh: '雲端之上' };
const LARGE_ISSUE_BYTES = 62_000_000;

async function findIssueListPath({ editor }) {
  return { path: `/publications/${(await editor.findByName('periodicals', 'Skyline')).id}` };
}

function pressIssue({ page, localize }, title) {
  return page.getByRole('button', { name: new RegExp(`^${localize(title)}`) }).click();
}

async function readIssue(context, title = WINTER_ISSUE) {
  await pressIssue(context, title);
  await expect(
    context.page.getByRole('button', { name: context.t('publications.reader.next') }),
  ).toBeEnabled();
}

async function downloadIssue(context, title) {
  await readIssue(context, title);
  await context.page.getByRole('button', { name: context.t('common.goBack') }).click();
}

/** Passes the published records of `type` through `transformItems` on their way to the app. */
function replaceContent(page, type, transformItems) {
  return page.route(`**/content/${type}`, async (route) => {
    const response = await route.fetch({ headers: { origin: route.request().headers().origin } });
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, items: transformItems(body.items) } });
  });
}

/** Makes each PDF download deliver its first bytes and then stall. */
function stallDownloads(page) {
  return page.evaluate(() => {
    const body = new ReadableStream({ start: (controller) => controller.enqueue(new Uint8Array(300_000)) });
    window.fetch = async () => new Response(body);
  });
}

captureScreen('publications', { path: '/publications' }, CONTENT_STATES);

captureScreen(
  'issues',
  { setUp: findIssueListPath },
  {
    ...CONTENT_STATES,
    empty: {
      async setUp({ editor }) {
        const periodical = await editor.createPublished('periodicals', {
          title: { en: 'Harbour Notes', zh: '海港札記' },
          sortOrder: 9,
        });
        return { path: `/publications/${periodical.id}` };
      },
    },
    offline: {
      async prepare(context) {
        await downloadIssue(context);
        await context.app.setApiMode('offline');
      },
    },
    downloading: {
      async prepare(context) {
        await downloadIssue(context);
        await stallDownloads(context.page);
        await pressIssue(context, CLOUDS_ISSUE);
      },
    },
    failed: {
      async prepare(context) {
        await context.app.setApiMode('failing', '/files/');
        await pressIssue(context, WINTER_ISSUE);
      },
    },
    metered: {
      isMetered: true,
      async setUp(context) {
        await replaceContent(context.page, 'issues', (issues) =>
          issues.map((issue) => ({ ...issue, sizeBytes: LARGE_ISSUE_BYTES })),
        );
        return findIssueListPath(context);
      },
      prepare: (context) => pressIssue(context, CLOUDS_ISSUE),
    },
    changed: {
      async prepare(context) {
        const { editor, page, t } = context;
        await downloadIssue(context, WINTER_ISSUE);
        await downloadIssue(context, CLOUDS_ISSUE);
        const winterIssue = await editor.findByName('issues', WINTER_ISSUE.en);
        const cloudsIssue = await editor.findByName('issues', CLOUDS_ISSUE.en);
        await editor.update('issues', { ...winterIssue, pdfUrl: cloudsIssue.pdfUrl });
        await editor.remove('issues', cloudsIssue.id);
        await expect(page.getByText(t('publications.withdrawn'))).toBeVisible();
      },
    },
    deleting: {
      async prepare(context) {
        await downloadIssue(context);
        const name = context.t('publications.deleteDownload', { title: context.localize(WINTER_ISSUE) });
        await context.page.getByRole('button', { name }).click();
      },
    },
  },
);

captureScreen(
  'reader',
  { setUp: findIssueListPath },
  {
    loaded: { prepare: (context) => readIssue(context) },
    loading: {
      async prepare(context) {
        await context.page.evaluate(() => {
          Blob.prototype.arrayBuffer = () => new Promise(() => {});
        });
        await pressIssue(context, WINTER_ISSUE);
        await expect(context.page.getByText(context.t('common.loading'))).toBeVisible();
      },
    },
    offline: {
      async prepare(context) {
        await readIssue(context);
        await context.app.setApiMode('offline');
        await context.page.getByRole('button', { name: context.t('publications.reader.next') }).click();
      },
    },
    error: {
      async prepare(context) {
        const { sizeBytes } = await context.editor.findByName('issues', WINTER_ISSUE.en);
        await context.page.route('**/*.pdf', (route) => route.fulfill({ body: Buffer.alloc(sizeBytes) }));
        await pressIssue(context, WINTER_ISSUE);
        await expect(context.page.getByText(context.t('publications.reader.unreadable'))).toBeVisible();
      },
    },
  },
);
