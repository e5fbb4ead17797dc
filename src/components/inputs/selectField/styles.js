import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    overlay: { position: 'absolute', inset: 0 },
    touchArea: { flex: 1 },
  });

/** The keys are those of react-native-picker-select's `style` prop. */
export const createPickerStyles = ({ colors }) =>
  StyleSheet.create({
    viewContainer: { flex: 1 },
    headlessAndroidContainer: { flex: 1 },
    inputWeb: { flex: 1, opacity: 0 },
    chevronContainer: { opacity: 0 },
    done: { color: colors.link },
    doneDark: { color: colors.link },
  });
