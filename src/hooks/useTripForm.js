import { useState } from 'react';
import { Keyboard } from 'react-native';

import { createDeviceEnd, TOWER } from '../utils/trips';

/**
 * Holds the trip being planned. One end is always the tower; `place` is the other, and null until the user
 * names it or the phone has a precise fix. `draft` is the text being typed, and null when not typing.
 */
export function useTripForm({ status, fix }) {
  const [place, setPlace] = useState(null);
  const [isFromTower, setIsFromTower] = useState(false);
  const [draft, setDraft] = useState(null);

  if (!place && !isFromTower && draft === null && status === 'precise') {
    setPlace(createDeviceEnd(fix));
  }

  function stopTyping() {
    setDraft(null);
    Keyboard.dismiss();
  }

  function choosePlace(chosenPlace) {
    setPlace(chosenPlace);
    stopTyping();
  }

  function swapEnds() {
    if (place?.isDeviceLocation && status === 'precise') {
      setPlace(createDeviceEnd(fix));
    }
    setIsFromTower(!isFromTower);
  }

  const ends = isFromTower ? { start: TOWER, destination: place } : { start: place, destination: TOWER };
  return {
    trip: place && ends,
    place,
    isFromTower,
    draft,
    setDraft,
    stopTyping,
    choosePlace,
    chooseDeviceLocation: () => choosePlace(createDeviceEnd(fix)),
    swapEnds,
  };
}
