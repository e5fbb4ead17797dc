import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import NoticeBanner from '../../../components/cards/noticeBanner';
import HeaderBand from '../../../components/headers/headerBand';
import Screen from '../../../components/layout/screen';
import { parseScannedCode } from '../../../domain/traceCode';
import useDevice from '../../../hooks/useDevice';
import { useTranslation } from '../../../translations';
import CameraPanel from './CameraPanel';
import CodeForm from './CodeForm';
import RecentScans from './RecentScans';

const TraceScanner = ({ navigation }) => {
  const { t } = useTranslation();
  const { settings } = useDevice();
  const [hasForeignScan, setHasForeignScan] = useState(false);

  // The scanner reports every frame, and frames arrive before a render can deactivate it.
  const hasOpenedTrace = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasOpenedTrace.current = false;
      setHasForeignScan(false);
    }, []),
  );

  const openTrace = (code) => {
    if (hasOpenedTrace.current) return;
    hasOpenedTrace.current = true;
    navigation.navigate('TraceResult', { code });
  };

  const handleScan = (text) => {
    const code = parseScannedCode(text, settings.publicUrl);
    setHasForeignScan(code === null);
    if (code) openTrace(code);
  };

  return (
    <Screen
      header={
        <HeaderBand
          title={t('trace.scanner.title')}
          onBack={navigation.canGoBack() ? navigation.goBack : undefined}
        />
      }
    >
      <CameraPanel onScan={handleScan} />
      {hasForeignScan && (
        <NoticeBanner
          tone='warning'
          title={t('trace.scanner.foreignTitle')}
          message={t('trace.scanner.foreignMessage')}
        />
      )}
      <CodeForm onSubmit={openTrace} />
      <RecentScans onOpen={openTrace} />
    </Screen>
  );
};

export default TraceScanner;
