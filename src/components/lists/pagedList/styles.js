import { StyleSheet } from 'react-native';

export const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    content: { flexGrow: 1 },
    floatingButtonInset: { paddingBottom: sizes.control + spacing.xxl },
    spinner: { padding: spacing.xl },
  });
