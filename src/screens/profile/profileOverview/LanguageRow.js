import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';

import { useUpdateAccountMutation } from '../../../api/profile';
import ListRow from '../../../components/lists/listRow';
import ActionMenuSheet from '../../../components/modals/actionMenuSheet';
import useLocale from '../../../hooks/useLocale';
import { LANGUAGE_NAMES, LOCALES, useTranslation } from '../../../translations';

const LanguageRow = () => {
  const { t } = useTranslation();
  const { locale, setLocale } = useLocale();
  const [updateAccount] = useUpdateAccountMutation();
  const [isOpen, setIsOpen] = useState(false);

  // The preference on the phone decides the language, so a failed request changes nothing here.
  const changeLocale = (nextLocale) => {
    setLocale(nextLocale);
    updateAccount({ locale: nextLocale });
  };

  const actions = LOCALES.map((option) => ({
    label: LANGUAGE_NAMES[option],
    isSelected: option === locale,
    onPress: () => changeLocale(option),
  }));

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('profile.language')}
        detail={LANGUAGE_NAMES[locale]}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <ActionMenuSheet
        isVisible={isOpen}
        title={t('profile.language')}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default LanguageRow;
