import { useNavigation } from '@react-navigation/native';

import PlainHeader from '../../components/headers/plainHeader';
import Screen from '../../components/layout/screen';

/** What a form's route shows instead of the form: a loading, error or empty state. */
const FormPlaceholder = ({ title, onRefresh, children }) => {
  const navigation = useNavigation();
  return (
    <Screen
      header={<PlainHeader title={title} onBack={navigation.goBack} />}
      isPadded={false}
      onRefresh={onRefresh}
    >
      {children}
    </Screen>
  );
};

export default FormPlaceholder;
