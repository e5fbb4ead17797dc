import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createKeyValueStorage } from './keyValueStorage';

const GRANTED_PERMISSION = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  openSettings: async () => {},
};

const createEmitter = () => {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

const createTokenStore = () => {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
};

const createPhotoFiles = () => {
  const fileNames = new Set();
  let importCount = 0;
  const getUri = (fileName) => `file:///photos/${fileName}`;
  return {
    importPhoto: async () => {
      importCount += 1;
      const fileName = `photo-${importCount}.jpg`;
      fileNames.add(fileName);
      return { fileName, sha256: String(importCount).padStart(64, '0'), byteCount: 120_000 };
    },
    hasFile: async (fileName) => fileNames.has(fileName),
    getUri,
    getUploadPart: async (name) => ({ uri: getUri(name), name, type: 'image/jpeg' }),
    deleteFile: async (fileName) => {
      fileNames.delete(fileName);
    },
  };
};

const PhotoCamera = ({ ref, style }) => {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => 'file:///cache/capture.jpg' }));
  return <View testID='photo-camera' style={style} />;
};

const DatePicker = (props) => <View testID='date-picker' {...props} />;

/**
 * Creates an in-memory device for Jest. `overrides` replaces single members of an adapter, such as
 * `{ camera: { getPermission } }`. Tests drive the device through its `controls`.
 */
export const createMemoryDevice = (overrides = {}) => {
  const networkChanges = createEmitter();
  const scans = createEmitter();
  const sharedItems = [];
  let isOnline = true;

  const recordSharedItem = (type) => async (item) => {
    sharedItems.push({ type, ...item });
  };

  const QrScanner = ({ isActive, onScan, ...props }) => {
    useEffect(() => (isActive ? scans.subscribe(onScan) : undefined), [isActive, onScan]);
    return <View testID='qr-scanner' {...props} />;
  };

  const adapters = {
    settings: { apiUrl: 'http://api.test', publicUrl: 'https://goctom.test' },
    storage: createKeyValueStorage(new Map()),
    tokenStore: createTokenStore(),
    locale: { getLanguage: () => 'en' },
    network: {
      subscribe: (listener) => {
        listener(isOnline);
        return networkChanges.subscribe(listener);
      },
    },
    location: {
      ...GRANTED_PERMISSION,
      getPosition: async () => ({ lat: 8.6512, lng: 105.0034 }),
    },
    camera: { ...GRANTED_PERMISSION, QrScanner, PhotoCamera },
    gallery: { pickPhotos: async () => ['file:///cache/gallery.jpg'] },
    photoFiles: createPhotoFiles(),
    sharing: {
      shareText: recordSharedItem('text'),
      sharePdf: recordSharedItem('pdf'),
      shareDownload: recordSharedItem('file'),
    },
  };

  return {
    ...Object.fromEntries(
      Object.entries(adapters).map(([name, adapter]) => [name, { ...adapter, ...overrides[name] }]),
    ),
    DatePicker: overrides.DatePicker ?? DatePicker,
    controls: {
      setOnline: (value) => {
        isOnline = value;
        networkChanges.emit(value);
      },
      showQrText: scans.emit,
      sharedItems,
    },
  };
};
