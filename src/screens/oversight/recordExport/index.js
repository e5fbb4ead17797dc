import Braces from 'lucide-react-native/icons/braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { buildProductDownload } from '../../../api/reports';
import SubmitButton from '../../../components/buttons/submitButton';
import NoticeBanner from '../../../components/cards/noticeBanner';
import PlainHeader from '../../../components/headers/plainHeader';
import OptionCards from '../../../components/inputs/optionCards';
import Screen from '../../../components/layout/screen';
import QueryState from '../../../components/states/queryState';
import AppText from '../../../components/text/appText';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useDownload from '../../../hooks/useDownload';
import useRecord from '../../../hooks/useRecord';
import { useTranslation } from '../../../translations';
import RecordCard from '../RecordCard';

const FORMAT_ICONS = { xlsx: FileSpreadsheet, epcis: Braces };
const HTTP_CONFLICT = 409;

const RecordExport = ({ navigation, route }) => {
  const { t, locale } = useTranslation();
  const query = useRecord(route.params.recordId);
  const shareDownload = useDownload();
  const [format, setFormat] = useState('xlsx');

  const { runAction, isBusy, error, errorText, clearError } = useAsyncAction(() =>
    shareDownload(buildProductDownload(query.data, format, locale)),
  );

  const selectFormat = (value) => {
    setFormat(value);
    clearError();
  };

  // A failed download has a status but no body. The export's only conflict is a Mismatch.
  const footer = query.data && (
    <SubmitButton
      icon={Share2}
      label={t('reports.export.share')}
      isBusy={isBusy}
      error={error?.status === HTTP_CONFLICT ? t('errors.chain_mismatch') : errorText}
      onPress={runAction}
    />
  );

  return (
    <Screen
      header={<PlainHeader title={t('records.actions.export')} onBack={navigation.goBack} />}
      footer={footer}
      isPadded={Boolean(query.data)}
    >
      <QueryState query={query} skeleton='detail'>
        {(product) => (
          <>
            <RecordCard record={product} />
            <OptionCards
              label={t('reports.export.format')}
              options={Object.entries(FORMAT_ICONS).map(([value, icon]) => ({
                value,
                icon,
                title: t(`reports.export.formats.${value}.title`),
                description: t(`reports.export.formats.${value}.description`),
              }))}
              value={format}
              onChange={selectFormat}
            />
            <NoticeBanner
              title={t('reports.export.privacyTitle')}
              message={t('reports.export.privacyMessage')}
            />
            <AppText variant='caption' color='textSecondary'>
              {t('reports.export.disclaimer')}
            </AppText>
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default RecordExport;
