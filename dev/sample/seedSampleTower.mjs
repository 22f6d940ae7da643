import { drawCover } from './artwork/cover.mjs';
import { buildIssuePdf } from './artwork/issuePdf.mjs';
import { rasterise } from './artwork/rasterise.mjs';
import { periodicals } from './content/periodicals.mjs';
import { restaurants } from './content/restaurants.mjs';
import { routes } from './content/routes.mjs';
import { holidays, shuttleLines } from './content/shuttle.mjs';
import { building, buildingFacts, destinations, lobbyZones, notices } from './content/tower.mjs';
import { transportPoints } from './content/transportPoints.mjs';

const mapInParallel = (items, transform) => Promise.all(items.map(transform));

/** Returns a function that uploads an SVG picture once and resolves to its URL. */
function createPictureUploader(editor) {
  const urlsByPicture = new Map();
  return (picture) => {
    if (!urlsByPicture.has(picture)) {
      urlsByPicture.set(
        picture,
        rasterise(picture).then((bytes) => editor.uploadFile('picture.jpg', bytes)),
      );
    }
    return urlsByPicture.get(picture);
  };
}

async function publishRoute(context, { stepFreeRoute, steps, ...route }) {
  const { editor, uploadPicture } = context;
  const { id } = await editor.createPublished('routes', {
    ...route,
    stepFreeRouteId: stepFreeRoute ? await publishRoute(context, stepFreeRoute) : null,
    steps: await mapInParallel(steps, async ({ picture, ...step }) => ({
      ...step,
      imageUrl: await uploadPicture(picture),
    })),
  });
  return id;
}

async function publishIndoorGuide(context) {
  const { editor, uploadPicture } = context;
  const routeIds = Object.fromEntries(
    await mapInParallel(Object.entries(routes), async ([key, route]) => [
      key,
      await publishRoute(context, route),
    ]),
  );
  const publishWithRoute = (type, records) =>
    mapInParallel(records, ({ route, ...record }) =>
      editor.createPublished(type, { ...record, routeId: routeIds[route] }),
    );
  await publishWithRoute('lobby-zones', lobbyZones);
  await publishWithRoute('destinations', destinations);
  await mapInParallel(restaurants, async ({ picture, ...restaurant }, sortOrder) =>
    editor.createPublished('restaurants', {
      ...restaurant,
      sortOrder,
      photoUrl: await uploadPicture(picture),
      routeFromValetId: routeIds.diningFromValet,
      routeFromLobbyId: routeIds.diningFromLobby,
    }),
  );
}

async function publishPeriodical({ editor, uploadPicture }, periodical, sortOrder) {
  const { id } = await editor.createPublished('periodicals', { title: periodical.title, sortOrder });
  await mapInParallel(periodical.issues, async (issue) =>
    editor.createPublished('issues', {
      periodicalId: id,
      title: issue.title,
      issueDate: issue.issueDate,
      coverUrl: await uploadPicture(drawCover(periodical, issue)),
      pdfUrl: await editor.uploadFile('issue.pdf', await buildIssuePdf(periodical, issue)),
    }),
  );
}

const PLAIN_RECORDS_BY_TYPE = {
  building: [building],
  'building-facts': buildingFacts,
  'shuttle-lines': shuttleLines,
  holidays,
  'transport-points': transportPoints,
  notices,
};

/** Enters and publishes Harbour Crest through the editor API of a server that has no content. */
export async function seedSampleTower(editor) {
  const context = { editor, uploadPicture: createPictureUploader(editor) };
  await Promise.all([
    publishIndoorGuide(context),
    ...periodicals.map((periodical, sortOrder) => publishPeriodical(context, periodical, sortOrder)),
    ...Object.entries(PLAIN_RECORDS_BY_TYPE).map(([type, records]) =>
      mapInParallel(records, (record) => editor.createPublished(type, record)),
    ),
  ]);
}
