export const loadImage = async (uri) => {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
};

/** Returns a canvas of the given size that `image` fills. */
export const drawImage = (image, { width, height }) => {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d').drawImage(image, 0, 0, width, height);
  return canvas;
};
