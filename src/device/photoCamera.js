import { useImperativeHandle } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import BackCamera from './backCamera';
import { rethrowAs } from './deviceError';

const PhotoCamera = ({ ref, ...cameraProps }) => {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const { filePath } = await photoOutput
        .capturePhotoToFile({}, {})
        .catch(rethrowAs('camera_unavailable'));
      return `file://${filePath}`;
    },
  }));

  return <BackCamera {...cameraProps} outputs={[photoOutput]} />;
};

export default PhotoCamera;
