import { useNavigation } from '@react-navigation/native';
import { lazy, Suspense, useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

// The sheet brings the animation and gesture libraries, which are slow to load.
const OccurrenceSheet = lazy(() => import('./OccurrenceSheet'));

/** Shows the details of `occurrence`, if there is one, over the screen in `children`. */
const OccurrenceSheetHost = ({ occurrence, onClose, children }) => {
  const isOpen = Boolean(occurrence);

  // While the sheet is open, going back closes it and stays on the screen.
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen, onClose]);

  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <View style={styles.host}>
      <View
        aria-hidden={isOpen}
        inert={isOpen}
        collapsable={false}
        style={styles.host}
      >
        {children}
      </View>
      {isOpen && (
        <Suspense>
          <OccurrenceSheet occurrence={occurrence} onClose={onClose} />
        </Suspense>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ host: { flex: 1 } });

export default OccurrenceSheetHost;
