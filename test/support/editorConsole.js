import { fireEvent, screen } from '@testing-library/react-native';

import { CONTENT_TYPES } from '../../src/config/contentSchemas';
import { createEditorFakes } from './editorFakes';
import { createFakeServer } from './fakeServer';
import { advanceTime, launchApp, pressControl } from './launchApp';
import { sampleContent } from './sampleContent';

export const ADMIN = { id: 'admin', email: 'admin@example.com', role: 'admin', invited: false };
export const SESSION = { token: 'first-token', expiresAt: '2027-01-11T20:00:00+08:00', editor: ADMIN };

export const createErrorReply = (status, code, field) => ({ status, data: { code, message: code, field } });
export const createItemsReply = (items) => ({ data: { items } });

/** Serves the editor API of one type from memory, with version checks and without the content rules. */
function serveRecords(server, contentType, initialRecords) {
  const listPath = `/editor/content/${contentType}`;
  const records = new Map();
  const listRecords = () => [...records.values()];
  const updatePublicContent = () =>
    server.setContent(
      contentType,
      listRecords().filter(({ published }) => published),
    );

  function storeRecord(record) {
    const path = `${listPath}/${record.id}`;
    const change = (fields) => ({ data: storeRecord({ ...record, ...fields, version: record.version + 1 }) });
    records.set(record.id, record);
    updatePublicContent();
    server.on(`GET ${path}`, { data: record });
    server.on(`GET ${path}/references`, createItemsReply([]));
    server.on(`POST ${path}/publish`, () => change({ published: true }));
    server.on(`POST ${path}/unpublish`, () => change({ published: false }));
    server.on(`PUT ${path}`, ({ body }) =>
      body.version === record.version
        ? change({ ...body, published: record.published })
        : createErrorReply(409, 'version_conflict'),
    );
    server.on(`DELETE ${path}`, () => {
      records.delete(record.id);
      updatePublicContent();
      return { status: 204 };
    });
    return record;
  }

  initialRecords.forEach(storeRecord);
  server.on(`GET ${listPath}`, () => createItemsReply(listRecords()));
  server.on(`POST ${listPath}`, ({ body }) => ({
    data: storeRecord({ sizeBytes: 1, ...body, id: `new-${records.size}`, version: 1, published: false }),
  }));
  return { listRecords, storeRecord };
}

/** A fake server with the editor API. `tables[type]` has `listRecords()` and `storeRecord(record)`. */
function createEditorServer(content) {
  const server = createFakeServer({});
  const tables = Object.fromEntries(
    CONTENT_TYPES.map((type) => [type, serveRecords(server, type, content[type])]),
  );
  const summarize = (type) => {
    const records = tables[type].listRecords();
    const publishedCount = records.filter(({ published }) => published).length;
    return { type, publishedCount, draftCount: records.length - publishedCount };
  };
  server.on('GET /editor/summary', () => createItemsReply(CONTENT_TYPES.map(summarize)));
  server.on('GET /editor/attention', createItemsReply([]));
  server.on('GET /editor/me', { data: ADMIN });
  server.on('POST /editor/login', { data: { ...SESSION, token: 'second-token' } });
  server.on('POST /editor/logout', { status: 204 });
  return { server, tables };
}

export async function pressVersionNumber() {
  fireEvent(screen.getByRole('button', { name: /Ascent · |雲程/ }), 'longPress');
  await advanceTime();
  await advanceTime();
}

/**
 * Launches the app and long-presses the version number, with `session` in the secure store.
 * `replies` overrides routes of the fake server. Other options are launchApp's.
 */
export async function launchConsole({ content, replies = {}, session = SESSION, services, ...options } = {}) {
  const { server, tables } = createEditorServer({ ...sampleContent, ...content });
  Object.entries(replies).forEach(([route, reply]) => server.on(route, reply));
  const { secureStore } = createEditorFakes();
  await secureStore.writeValue('editorSession', session);
  const app = await launchApp({
    server,
    path: 'settings',
    services: { secureStore, ...services },
    ...options,
  });
  await pressVersionNumber();
  const listRequests = (route) => server.requests.filter(({ method, path }) => `${method} ${path}` === route);
  const findRecord = (type, id) => tables[type].listRecords().find((record) => record.id === id);
  return { ...app, tables, listRequests, findRecord };
}

/** Presses each control in turn. A screen takes one render to open and another for its data. */
export async function pressControls(...names) {
  for (const name of names) {
    await pressControl(name);
    await advanceTime(50);
  }
}

export async function selectDate(buttonName, value) {
  await pressControl(buttonName);
  fireEvent(screen.UNSAFE_getByType('DatePicker'), 'select', value);
  await advanceTime();
}
