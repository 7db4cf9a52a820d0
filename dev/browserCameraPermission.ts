async function isCameraAllowed(): Promise<boolean> {
  // Not every browser knows this permission's name.
  const status = await navigator.permissions?.query({ name: 'camera' }).catch(() => null);
  return status?.state !== 'denied';
}

/** Stands in for expo-image-picker's camera permission, which is always granted in a browser. */
export const browserCameraPermission = {
  hasCameraPermission: isCameraAllowed,
  requestCameraPermission: isCameraAllowed,
};
