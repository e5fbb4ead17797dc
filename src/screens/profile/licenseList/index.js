import { useState } from 'react';

import notices from '../../../assets/licenses.json';
import PlainHeader from '../../../components/headers/plainHeader';
import Screen from '../../../components/layout/screen';
import ListRow from '../../../components/lists/listRow';
import PagedList from '../../../components/lists/pagedList';
import BottomSheet from '../../../components/modals/bottomSheet';
import AppText from '../../../components/text/appText';
import { useTranslation } from '../../../translations';

const getName = (notice) => notice.name;

const LicenseList = ({ navigation }) => {
  const { t } = useTranslation();
  const [shownNotice, setShownNotice] = useState(notices[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const showNotice = (notice) => {
    setShownNotice(notice);
    setIsSheetVisible(true);
  };

  return (
    <Screen
      header={<PlainHeader title={t('profile.about.licenses')} onBack={navigation.goBack} />}
      isScrollable={false}
    >
      <PagedList
        items={notices}
        getKey={getName}
        renderItem={(notice) => (
          <ListRow
            title={notice.name}
            subtitle={notice.license}
            hasChevron
            onPress={() => showNotice(notice)}
          />
        )}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={shownNotice.name}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText variant='caption' color='textSecondary'>
          {shownNotice.text}
        </AppText>
      </BottomSheet>
    </Screen>
  );
};

export default LicenseList;
