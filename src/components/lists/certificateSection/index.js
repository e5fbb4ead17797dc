import Award from 'lucide-react-native/icons/award';
import { View } from 'react-native';

import { getCertificateValidity } from '../../../domain/oversight';
import { useTranslation } from '../../../translations';
import { formatDate, getToday } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import AppText from '../../text/appText';
import ListRow from '../listRow';
import SectionHeader from '../sectionHeader';

const CertificateRow = ({ certificate }) => {
  const { t, locale } = useTranslation();
  const validity = getCertificateValidity(certificate, getToday());
  const isValid = validity === 'valid';
  return (
    <ListRow
      icon={Award}
      tone={isValid ? 'success' : 'neutral'}
      title={certificate.scheme}
      subtitle={joinDetails(certificate.issuer, certificate.number)}
    >
      <AppText variant='caption' weight='semiBold' color={isValid ? 'success' : 'warning'}>
        {t(`search.detail.validity.${validity}`, {
          from: formatDate(certificate.validFrom, locale),
          until: formatDate(certificate.validUntil, locale),
        })}
      </AppText>
    </ListRow>
  );
};

const CertificateSection = ({ certificates }) => {
  const { t } = useTranslation();
  if (certificates.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('search.detail.certificates')} />
      {certificates.map((certificate) => (
        <CertificateRow key={certificate.id} certificate={certificate} />
      ))}
    </View>
  );
};

export default CertificateSection;
