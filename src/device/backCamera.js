import { useCallback, useState } from 'react';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import { DeviceError } from './deviceError';

/** The preview of the back camera, shared by the QR scanners and the photo camera. */
const BackCamera = ({ isActive, isTorchOn, onError, ...cameraProps }) => {
  const hasTorch = useCameraDevice('back')?.hasTorch;
  const [isStarted, setIsStarted] = useState(false);
  const handleStarted = useCallback(() => setIsStarted(true), []);
  const handleStopped = useCallback(() => setIsStarted(false), []);

  // Android rejects any torch mode, even 'off', without a torch or a running session.
  const canSetTorch = hasTorch && isActive && isStarted;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      {...cameraProps}
      device='back'
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={handleStopped}
      onError={(cause) =>
        onError?.(new DeviceError('camera_unavailable', cause.message, { cause }))
      }
    />
  );
};

export default BackCamera;
