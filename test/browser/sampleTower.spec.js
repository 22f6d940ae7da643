// The sample tower and district, as the real server serves them.
import { transportPoints } from '../../dev/sample/content/transportPoints.mjs';
import { TEST_ADMIN, expect, test } from './support/fixtures';

const TOWER = { tower: true };

async function postNavigate(request, server, data) {
  const response = await request.post(`${server.url}/navigate`, { data: { destination: TOWER, ...data } });
  return response.json();
}

const listManeuvers = ({ route }) => route.steps.map((step) => step.maneuver);

test('the sample tower has no missing route, translation or restaurant', async ({ editor }) => {
  const { items } = await editor.http.get('/attention');

  const expectedCodes = ['levels_unserved', 'holidays_ending'];
  expect(items.filter((item) => !expectedCodes.includes(item.code))).toEqual([]);
});

for (const mode of ['drive', 'walk']) {
  test(`the sample district has a ${mode} route from 朗豪坊`, async ({ request, server }) => {
    const { route } = await postNavigate(request, server, { start: { address: '朗豪坊' }, mode });

    expect(route.distanceMeters).toBeGreaterThan(2000);
  });
}

test('the sample district has a walking route to every transport point', async ({ request, server }) => {
  for (const { name, lat, lng } of transportPoints) {
    const { route } = await postNavigate(request, server, {
      start: TOWER,
      destination: { lat, lng },
      mode: 'walk',
    });

    expect(route, name.en).toHaveProperty('polyline');
  }
});

test('the sample district has a step-free way round its footbridge', async ({ request, server }) => {
  const walk = { start: { address: 'Jordan Station' }, mode: 'walk' };

  expect(listManeuvers(await postNavigate(request, server, walk))).toContain('stairs');
  expect(listManeuvers(await postNavigate(request, server, { ...walk, stepFree: true }))).not.toContain(
    'stairs',
  );
});

test('the sample feed has an itinerary with a transfer', async ({ request, server }) => {
  const trip = {
    start: { address: 'Tsim Sha Tsui Station' },
    mode: 'transit',
    departAt: '2027-01-11T11:00:00+08:00',
  };

  const { itineraries } = await postNavigate(request, server, trip);

  expect(itineraries.map((itinerary) => itinerary.transferCount)).toContain(1);
});

test("the mail stand-in receives the server's mail", async ({ request, server, mail }) => {
  await request.post(`${server.url}/editor/password-reset`, { data: { email: TEST_ADMIN.email } });

  await expect.poll(() => mail.messages).toMatchObject([{ to: [TEST_ADMIN.email] }]);
});
