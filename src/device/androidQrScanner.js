import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import BackCamera from './backCamera';
import { withImage, withResizedImage } from './nativeImage';
import { fitSize } from './photoCompression';
import { decodeQrPixels } from './qrDecoder';

const FRAME_INTERVAL_MS = 150;
// Decoding blocks the JS thread in proportion to the frame's area.
const MAX_FRAME_SIDE = 720;

const decodeFrame = async (frame) => {
  const { width, height, buffer } = await frame.toRawPixelDataAsync();
  return decodeQrPixels({ width, height, data: new Uint8Array(buffer) });
};

const scanPreview = async (camera) => {
  // Decoding would delay each keystroke of a typed code.
  if (Keyboard.isVisible()) return null;
  return withImage(await camera.takeSnapshot(), (snapshot) =>
    withResizedImage(snapshot, fitSize(snapshot, MAX_FRAME_SIDE), decodeFrame),
  );
};

/** Decodes snapshots of the preview, one at a time: Android has no QR reader without ML Kit. */
const AndroidQrScanner = ({ isActive, onScan, ...cameraProps }) => {
  const cameraRef = useRef(null);
  const onScanRef = useRef(onScan);
  useEffect(() => {
    onScanRef.current = onScan;
  });

  useEffect(() => {
    if (!isActive) return undefined;
    let isCancelled = false;
    let timeoutId;

    const scanNextFrame = async () => {
      // takeSnapshot fails until the preview has drawn its first frame.
      const text = await scanPreview(cameraRef.current).catch(() => null);
      if (isCancelled) return;
      timeoutId = setTimeout(scanNextFrame, FRAME_INTERVAL_MS);
      if (text !== null) onScanRef.current(text);
    };

    timeoutId = setTimeout(scanNextFrame, FRAME_INTERVAL_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
    };
  }, [isActive]);

  return (
    <BackCamera
      {...cameraProps}
      ref={cameraRef}
      isActive={isActive}
      implementationMode='compatible'
    />
  );
};

export default AndroidQrScanner;
