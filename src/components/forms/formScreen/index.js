import { useCallback, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import Screen from '../../layout/screen';
import { ScrollContext } from './scrollContext';
import { createStyles } from './styles';

/** A Screen whose fields are bound to `form`. The first invalid field scrolls into view. */
const FormScreen = ({ form, children, ...screenProps }) => {
  const styles = useStyles(createStyles);
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }, []);

  return (
    <FormProvider {...form}>
      <ScrollContext.Provider value={scrollToView}>
        <Screen scrollRef={scrollRef} {...screenProps}>
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
          </View>
        </Screen>
      </ScrollContext.Provider>
    </FormProvider>
  );
};

export default FormScreen;
