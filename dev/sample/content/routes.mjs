import { createGateStep, createLiftBankStep, steps } from './steps.mjs';
import { officeZones } from './tower.mjs';

const NORTH_ENTRANCE = { en: 'North entrance', zh: '北門入口' };
const MAIN_LOBBY = { en: 'Main lobby', zh: '主大堂' };

/** Returns a route by escalator, with its step-free alternative. `listSteps` takes whether it is step-free. */
function createRoutePair(title, startLabel, listSteps) {
  const stepFreeRoute = {
    title: { en: `${title.en} (step-free)`, zh: `${title.zh}（無障礙）` },
    startLabel,
    steps: listSteps(true),
    stepFree: true,
  };
  return { title, startLabel, steps: listSteps(false), stepFreeRoute };
}

const getStepToLevel8 = (isStepFree) => (isStepFree ? steps.accessibleLift : steps.escalator);

function createZoneRoute(zone) {
  return createRoutePair(zone.name, NORTH_ENTRANCE, (isStepFree) => [
    steps.northDoors,
    getStepToLevel8(isStepFree),
    createGateStep(zone, isStepFree),
    createLiftBankStep(zone),
  ]);
}

export const routes = {
  ...Object.fromEntries(officeZones.map((zone) => [zone.route, createZoneRoute(zone)])),
  deck: createRoutePair({ en: 'Observation Deck', zh: '觀景台' }, NORTH_ENTRANCE, (isStepFree) => [
    steps.northDoors,
    getStepToLevel8(isStepFree),
    steps.ticketDesk,
    steps.deckLift,
    steps.deck,
  ]),
  diningFromLobby: createRoutePair(
    { en: 'Lobby to Dining', zh: '大堂往餐飲樓層' },
    MAIN_LOBBY,
    (isStepFree) => [
      getStepToLevel8(isStepFree),
      steps.diningLiftsAtLobby,
      steps.diningLift,
      steps.diningFloor,
    ],
  ),
  diningFromValet: {
    title: { en: 'Valet to Dining', zh: '泊車處往餐飲樓層' },
    startLabel: { en: 'Valet parking', zh: '代客泊車處' },
    steps: [
      steps.valetDropOff,
      steps.valetCorridor,
      steps.diningLiftsAtValet,
      steps.diningLift,
      steps.diningFloor,
    ],
    stepFree: true,
  },
  hotel: {
    title: { en: 'Hotel Lobby', zh: '酒店大堂' },
    startLabel: NORTH_ENTRANCE,
    steps: [steps.northDoors, steps.hotelCorridor, steps.hotelLift, steps.hotelReception],
    stepFree: true,
  },
  valet: {
    title: { en: 'Valet Parking', zh: '代客泊車' },
    startLabel: MAIN_LOBBY,
    steps: [steps.parkingCorridor, steps.parkingLift, steps.valetPickUp],
    stepFree: true,
  },
  mainLobby: {
    title: { en: 'Main Lobby', zh: '主大堂' },
    startLabel: { en: 'Kowloon Station', zh: '九龍站' },
    steps: [steps.stationConcourse, steps.northDoors, steps.concierge],
    stepFree: true,
  },
  // The only route with no step-free alternative.
  gym: {
    title: { en: 'Gym', zh: '健身中心' },
    startLabel: MAIN_LOBBY,
    steps: [steps.escalator, createGateStep(officeZones[0], false), steps.gymLift, steps.gym],
  },
};
