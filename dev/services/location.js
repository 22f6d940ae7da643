const { geolocation, permissions } = navigator;

export const location = {
  hasPermission: async () => (await permissions.query({ name: 'geolocation' })).state === 'granted',
  // A browser prompts only when a position is requested.
  requestPermission: () =>
    new Promise((resolve) => {
      geolocation.getCurrentPosition(
        () => resolve(true),
        (error) => resolve(error.code !== error.PERMISSION_DENIED),
      );
    }),
  openSettings: async () => console.info("A phone would open the app's settings"),
  watchPosition(onFix, onError) {
    const watchId = geolocation.watchPosition(
      ({ coords }) => onFix({ lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy }),
      () => onError(),
    );
    return () => geolocation.clearWatch(watchId);
  },
};
