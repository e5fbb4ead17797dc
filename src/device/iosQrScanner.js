import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';

import BackCamera from './backCamera';

// A new array would make useObjectOutput reconfigure the session on every render.
const OBJECT_TYPES = ['qr'];

const IosQrScanner = ({ onScan, ...cameraProps }) => {
  const objectOutput = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: (objects) => {
      const code = objects.find((object) => isScannedCode(object) && object.value);
      if (code) onScan(code.value);
    },
  });

  return <BackCamera {...cameraProps} outputs={[objectOutput]} />;
};

export default IosQrScanner;
