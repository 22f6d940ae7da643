import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls when its activity is gone; the wake lock is then already released.
const ignoreFailure = () => {};

export const keepAwake = {
  activate: (tag) => activateKeepAwakeAsync(tag).catch(ignoreFailure),
  deactivate: (tag) => deactivateKeepAwake(tag).catch(ignoreFailure),
};
