import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../../hooks/useLayout';
import { palette, radii, space } from '../../../styles/theme';
import OccurrenceDetails from './OccurrenceDetails';

const MAX_SHEET_WIDTH = 560;

const renderBackdrop = props => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    accessibilityHint={null}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
  />
);

/** Shows the details of `occurrence`, if there is one, over the screen in `children`. */
const OccurrenceSheetHost = ({ occurrence, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const { contentWidth } = useLayout();
  const isOpen = Boolean(occurrence);
  const marginHorizontal = Math.max(0, (contentWidth - MAX_SHEET_WIDTH) / 2);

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
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + space.xl}
          backdropComponent={renderBackdrop}
          backgroundComponent={null}
          handleComponent={null}
          onClose={onClose}
          style={[styles.sheet, { marginHorizontal }]}
        >
          <BottomSheetScrollView
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          >
            <OccurrenceDetails occurrence={occurrence} onClose={onClose} />
          </BottomSheetScrollView>
        </BottomSheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  host: { flex: 1 },
  sheet: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: palette.surface,
  },
});

export default OccurrenceSheetHost;
