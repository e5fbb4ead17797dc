import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Keyboard } from 'react-native';
import { requestMultiple } from 'react-native-permissions';
import { useCameraDevice } from 'react-native-vision-camera';

import AndroidQrScanner from '../../../src/device/androidQrScanner';
import BackCamera from '../../../src/device/backCamera';
import { camera } from '../../../src/device/camera';
import IosQrScanner from '../../../src/device/iosQrScanner';
import { createQrPixels } from './factories';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  isScannedCode: (object) => 'value' in object,
  useCameraDevice: jest.fn(),
  useObjectOutput: (options) => options,
  usePhotoOutput: ({ containerFormat }) => ({
    capturePhotoToFile: async () => ({ filePath: `/cache/capture.${containerFormat}` }),
  }),
}));

test("requests the platform's camera permission", async () => {
  await camera.requestPermission();

  expect(requestMultiple).toHaveBeenCalledWith(['ios.permission.CAMERA']);
});

test('the photo camera returns the uri of a JPEG', async () => {
  const ref = createRef();
  render(<camera.PhotoCamera ref={ref} isActive />);

  expect(await ref.current.capturePhoto()).toBe('file:///cache/capture.jpeg');
});

describe('BackCamera', () => {
  test('sets the torch only after the session has started', () => {
    useCameraDevice.mockReturnValue({ hasTorch: true });
    render(<BackCamera isActive isTorchOn />);
    expect(screen.root.props.torchMode).toBeUndefined();

    fireEvent(screen.root, 'started');

    expect(screen.root.props.torchMode).toBe('on');
  });

  test('sets no torch mode on a phone without a torch', () => {
    useCameraDevice.mockReturnValue({ hasTorch: false });
    render(<BackCamera isActive isTorchOn />);

    fireEvent(screen.root, 'started');

    expect(screen.root.props.torchMode).toBeUndefined();
  });

  test('reports a session error as camera_unavailable', () => {
    const onError = jest.fn();
    render(<BackCamera isActive onError={onError} />);

    fireEvent(screen.root, 'error', new Error('Camera is in use'));

    expect(onError.mock.lastCall[0].code).toBe('camera_unavailable');
  });
});

describe('IosQrScanner', () => {
  test('reports the first code that has a value', () => {
    const onScan = jest.fn();
    render(<IosQrScanner isActive onScan={onScan} />);

    screen.root.props.outputs[0].onObjectsScanned([{ value: undefined }, { value: 'K7M2Q9XW4A' }]);

    expect(onScan.mock.calls).toEqual([['K7M2Q9XW4A']]);
  });
});

describe('AndroidQrScanner', () => {
  const createSnapshot = () => {
    const { width, height, data } = createQrPixels('K7M2Q9XW4A');
    const frame = {
      dispose: jest.fn(),
      toRawPixelDataAsync: async () => ({ width, height, buffer: data.buffer }),
    };
    return { width: 1080, height: 2160, dispose: jest.fn(), resizeAsync: async () => frame, frame };
  };

  const renderScanner = (takeSnapshot) => {
    const onScan = jest.fn();
    render(<AndroidQrScanner isActive onScan={onScan} />, {
      createNodeMock: () => ({ takeSnapshot }),
    });
    return onScan;
  };

  const advanceFrames = (frameCount) => act(() => jest.advanceTimersByTimeAsync(frameCount * 150));

  test('decodes the code in a snapshot of the preview', async () => {
    const onScan = renderScanner(async () => createSnapshot());

    await advanceFrames(1);

    expect(onScan.mock.calls).toEqual([['K7M2Q9XW4A']]);
  });

  test('takes no snapshot while the keyboard is visible', async () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    const takeSnapshot = jest.fn();
    renderScanner(takeSnapshot);

    await advanceFrames(1);

    expect(takeSnapshot).not.toHaveBeenCalled();
  });

  test('frees the snapshot and its resized copy', async () => {
    const snapshot = createSnapshot();
    renderScanner(async () => snapshot);

    await advanceFrames(1);

    expect(snapshot.dispose).toHaveBeenCalledTimes(1);
    expect(snapshot.frame.dispose).toHaveBeenCalledTimes(1);
  });

  test('takes no snapshot while the previous one is pending', async () => {
    const takeSnapshot = jest.fn(() => new Promise(() => {}));
    renderScanner(takeSnapshot);

    await advanceFrames(10);

    expect(takeSnapshot).toHaveBeenCalledTimes(1);
  });

  test('keeps scanning after the preview was not ready', async () => {
    const takeSnapshot = jest
      .fn(async () => createSnapshot())
      .mockImplementationOnce(() => {
        throw new Error('Camera Preview is not yet ready!');
      });
    const onScan = renderScanner(takeSnapshot);

    await advanceFrames(2);

    expect(onScan).toHaveBeenCalledTimes(1);
  });

  test('stops scanning when it becomes inactive', async () => {
    const onScan = renderScanner(async () => createSnapshot());

    screen.rerender(<AndroidQrScanner isActive={false} onScan={onScan} />);
    await advanceFrames(3);

    expect(onScan).not.toHaveBeenCalled();
  });
});
