import NoticeBanner from '../../components/cards/noticeBanner';
import { getFieldLabel } from '../../domain/fieldFormat';
import { findField } from '../../domain/recordKinds';
import useErrorText from '../../hooks/useErrorText';
import { useTranslation } from '../../translations';

/** The reason why the server refused a commit, with the label of the field that it names. */
const RefusalNotice = ({ title, error }) => {
  const { t } = useTranslation();
  const { getErrorText, getFieldErrors } = useErrorText();
  const [name, text] = Object.entries(getFieldErrors(error))[0] ?? [];
  const field = findField(name?.split('.')[0]);
  const message = field ? `${getFieldLabel(field, t)}: ${text}` : getErrorText(error);
  return <NoticeBanner tone='error' title={title} message={message} />;
};

export default RefusalNotice;
