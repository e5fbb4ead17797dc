import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import Button from '../../../components/buttons/button';
import NoticeBanner from '../../../components/cards/noticeBanner';
import PlainHeader from '../../../components/headers/plainHeader';
import OptionCards from '../../../components/inputs/optionCards';
import SegmentedControl from '../../../components/inputs/segmentedControl';
import Screen from '../../../components/layout/screen';
import EmptyState from '../../../components/states/emptyState';
import QueryState from '../../../components/states/queryState';
import useSharing from '../../../hooks/useSharing';
import useRecord from '../../../hooks/useRecord';
import { LANGUAGE_NAMES, LOCALES, useTranslation } from '../../../translations';
import { buildLabel, PAPER_FORMATS } from './controller';
import { buildLabelDocument } from './labelDocument';
import LabelPreview from './LabelPreview';

const FORMAT_ICONS = { sheet: LayoutGrid, single: Tag };

const ProductLabels = ({ navigation, route }) => {
  const { t, locale } = useTranslation();
  const sharing = useSharing();
  const query = useRecord(route.params.recordId);
  const [formatName, setFormatName] = useState('sheet');
  const [labelLocale, setLabelLocale] = useState(locale);
  const [isSharing, setIsSharing] = useState(false);
  const label = query.data?.traceUrl ? buildLabel(query.data, labelLocale) : undefined;

  const sharePdf = async () => {
    setIsSharing(true);
    await sharing.sharePdf({
      html: buildLabelDocument(label, formatName),
      fileName: `goctom-${query.data.traceCode}-${formatName}.pdf`,
      pageSize: PAPER_FORMATS[formatName].pageSize,
    });
    setIsSharing(false);
  };

  return (
    <Screen
      header={<PlainHeader title={t('labels.title')} onBack={navigation.goBack} />}
      footer={
        label && (
          <Button icon={Printer} label={t('labels.share')} isBusy={isSharing} onPress={sharePdf} />
        )
      }
    >
      <QueryState
        query={query}
        skeleton='detail'
        isEmpty={!label}
        empty={
          <EmptyState
            icon={QrCode}
            title={t('labels.noCodeTitle')}
            message={t('labels.noCodeMessage')}
          />
        }
      >
        {(record) => (
          <>
            {record.status !== 'released' && (
              <NoticeBanner
                tone='warning'
                title={t('labels.unreleasedTitle')}
                message={t('labels.unreleasedMessage')}
              />
            )}
            <LabelPreview label={label} />
            <SegmentedControl
              isFullWidth
              label={t('labels.language')}
              value={labelLocale}
              onChange={setLabelLocale}
              options={LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
            />
            <OptionCards
              label={t('labels.paper')}
              value={formatName}
              onChange={setFormatName}
              options={Object.entries(FORMAT_ICONS).map(([value, icon]) => ({
                value,
                icon,
                title: t(`labels.formats.${value}.title`),
                description: t(`labels.formats.${value}.description`),
              }))}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default ProductLabels;
