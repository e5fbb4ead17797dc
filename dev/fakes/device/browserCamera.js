import { useEffect, useImperativeHandle } from 'react';
import { Image, View } from 'react-native';

import { decodeQrPixels } from '../../../src/device/qrDecoder';
import { drawImage, loadImage } from './canvas';

const SCENE_URI = `data:image/svg+xml;base64,${btoa(`
  <svg xmlns="http://www.w3.org/2000/svg" width="960" height="1280" viewBox="0 0 96 128">
    <path fill="#9CC9D6" d="M0 0h96v60H0z"/>
    <circle cx="68" cy="30" r="8" fill="#FFF3D6"/>
    <path fill="#27604A" d="M0 62V44q10-12 20-2 12-14 24 0 14-8 24 4 14-12 28-2v18z"/>
    <path fill="#5C8479" d="M0 60h96v68H0z"/>
    <path stroke="#8FB3A8" stroke-linecap="round" d="M12 74h20m22 8h26M20 96h30m12 14h20"/>
  </svg>`)}`;

const readQrImage = async (imageUri) => {
  const image = await loadImage(imageUri);
  const context = drawImage(image, image).getContext('2d');
  return decodeQrPixels(context.getImageData(0, 0, image.width, image.height));
};

const QrScanner = ({ style, isActive, onScan }) => {
  useEffect(() => {
    if (!isActive) return undefined;
    window.showCameraFrame = async ({ text, imageUri }) => {
      const scannedText = text ?? (await readQrImage(imageUri));
      if (scannedText !== null) onScan(scannedText);
    };
    return () => delete window.showCameraFrame;
  }, [isActive, onScan]);

  return <View testID='qr-scanner' style={[{ backgroundColor: '#1D2B2E' }, style]} />;
};

const PhotoCamera = ({ ref, style }) => {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => SCENE_URI }));
  return <Image testID='photo-camera' source={{ uri: SCENE_URI }} style={style} />;
};

const getPermission = async () => (window.isCameraDenied ? 'denied' : 'granted');

export const camera = {
  getPermission,
  requestPermission: getPermission,
  openSettings: async () => {
    window.isCameraDenied = false;
  },
  QrScanner,
  PhotoCamera,
};
