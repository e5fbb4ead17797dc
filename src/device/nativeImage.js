/** Calls `callback(image)`, then frees the image's pixels, which the JS heap does not account for. */
export const withImage = async (image, callback) => {
  try {
    return await callback(image);
  } finally {
    image.dispose();
  }
};

/** Calls `callback` with `image` at the given size. `image` stays usable afterwards. */
export const withResizedImage = async (image, { width, height }, callback) => {
  // For an equal size Android returns the same bitmap, so disposing the result would free `image`.
  if (width === image.width && height === image.height) return callback(image);
  return withImage(await image.resizeAsync(width, height), callback);
};
