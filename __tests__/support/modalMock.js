import { useEffect, useRef } from 'react';
import { View } from 'react-native';

/** Unlike the preset's mock, this one calls `onDismiss` once it is hidden, as iOS does. */
const ModalMock = ({ visible = true, onDismiss, ...viewProps }) => {
  const wasVisible = useRef(visible);
  useEffect(() => {
    const isDismissed = wasVisible.current && !visible;
    wasVisible.current = visible;
    if (isDismissed) onDismiss?.();
  });
  return visible ? <View {...viewProps} /> : null;
};

export default ModalMock;
