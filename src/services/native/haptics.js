import * as Haptics from 'expo-haptics';

// A device without a vibrator rejects; feedback is optional there.
const ignoreFailure = () => {};

export const haptics = {
  signalSelection: () => Haptics.selectionAsync().catch(ignoreFailure),
  signalSuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreFailure),
};
