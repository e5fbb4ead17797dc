/** Returns `{ fileName, photoNumber }` for each of `photos` whose copy is no longer on the phone. */
export const listMissingPhotos = async (photoFiles, photos) => {
  const isPresent = await Promise.all(
    photos.map(({ fileName }) => !fileName || photoFiles.hasFile(fileName).catch(() => false)),
  );
  return photos
    .map(({ fileName }, index) => ({ fileName, photoNumber: index + 1 }))
    .filter((_photo, index) => !isPresent[index]);
};
