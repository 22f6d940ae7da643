import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { seedSampleTower } from '../sample/seedSampleTower.mjs';

async function removeAllContent(editor) {
  const { items } = await editor.http.get('/summary');
  // A periodical cannot be deleted while it has issues.
  for (const type of new Set(['issues', ...items.map((item) => item.type)])) {
    for (const { id } of await editor.list(type)) {
      await editor.remove(type, id);
    }
  }
}

async function hasHistory(editor) {
  const { items } = await editor.http.get('/history', { params: { limit: 1 } });
  return items.length > 0;
}

/**
 * Seeds a database that has never held content. A marker file in `stateDirectory` outlives an interrupted
 * seed, so the next call removes the partial tower and starts again.
 */
export async function seedOnce(editor, stateDirectory) {
  const markerFile = path.join(stateDirectory, 'seed-in-progress');
  if (existsSync(markerFile)) {
    await removeAllContent(editor);
  } else if (await hasHistory(editor)) {
    return;
  }
  console.log('Entering the sample tower...');
  await writeFile(markerFile, '');
  await seedSampleTower(editor);
  await rm(markerFile);
}
