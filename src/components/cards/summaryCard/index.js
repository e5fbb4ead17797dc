import { View } from 'react-native';

import { useStyles } from '../../../themes';
import LinkButton from '../../buttons/linkButton';
import RowContent from '../../lists/rowContent';
import Card from '../card';
import { createStyles } from './styles';

const SummaryCard = ({ title, actionLabel, onAction, children, ...headerProps }) => {
  const styles = useStyles(createStyles);
  const action = actionLabel ? (
    <LinkButton label={actionLabel} onPress={onAction} style={styles.action} />
  ) : null;
  return (
    <Card tone='default' style={styles.card}>
      {Boolean(title) && (
        <RowContent title={title} right={action} avatarStyle={styles.avatar} {...headerProps} />
      )}
      {children && <View>{children}</View>}
    </Card>
  );
};

export default SummaryCard;
