import { useGetFacilityQuery } from '../../../api/facilities';
import { useCreateCertificateMutation } from '../../../api/inspections';
import SummaryCard from '../../../components/cards/summaryCard';
import QueryState from '../../../components/states/queryState';
import { CERTIFICATE_FIELDS, checkCertificateRules } from '../../../domain/oversight';
import useSealingMutation from '../../../hooks/useSealingMutation';
import { useTranslation } from '../../../translations';
import { joinDetails } from '../../../utils/text';
import FormPlaceholder from '../../common/FormPlaceholder';
import SealForm from '../SealForm';

const CertificateForm = ({ route }) => {
  const { facilityId } = route.params;
  const { t } = useTranslation();
  const query = useGetFacilityQuery(facilityId);
  const createCertificate = useSealingMutation(useCreateCertificateMutation());
  const facility = query.data;

  if (!facility) {
    return (
      <FormPlaceholder title={t('inspection.certificate.title')}>
        <QueryState query={query} skeleton='detail' />
      </FormPlaceholder>
    );
  }
  return (
    <SealForm
      textScope='inspection.certificate'
      subjectId={facilityId}
      fields={CERTIFICATE_FIELDS}
      checkRules={checkCertificateRules}
      sendValues={(values) => createCertificate({ facilityId, ...values })}
    >
      <SummaryCard
        type={facility.role}
        title={facility.name}
        subtitle={joinDetails(facility.code, facility.district)}
      />
    </SealForm>
  );
};

export default CertificateForm;
