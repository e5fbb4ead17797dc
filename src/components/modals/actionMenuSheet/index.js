import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';

import { useStyles } from '../../../themes';
import Touchable from '../../buttons/touchable';
import Icon from '../../icons/icon';
import RowContent from '../../lists/rowContent';
import BottomSheet from '../bottomSheet';
import { createStyles } from './styles';

/** Calls the chosen action's `onPress` after the sheet is hidden, so it may present another modal. */
const ActionMenuSheet = ({ isVisible, onClose, title, actions }) => {
  const styles = useStyles(createStyles);
  const chosenAction = useRef(null);

  const chooseAction = (action) => {
    chosenAction.current = action;
    onClose();
  };

  const runChosenAction = () => {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      isPadded={false}
      onClose={onClose}
      onHidden={runChosenAction}
    >
      {actions.map((action) => (
        <Touchable
          key={action.label}
          feedback='highlight'
          role={action.isSelected === undefined ? 'button' : 'radio'}
          aria-checked={action.isSelected}
          onPress={() => chooseAction(action)}
          style={styles.action}
        >
          <RowContent
            type={action.type}
            icon={action.icon}
            title={action.label}
            subtitle={action.description}
            right={action.isSelected && <Icon icon={Check} color='link' />}
            {...(action.isDestructive && { tone: 'error', titleColor: 'error' })}
          />
        </Touchable>
      ))}
    </BottomSheet>
  );
};

export default ActionMenuSheet;
