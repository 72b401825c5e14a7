import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ModalFrame from '../../../components/common/ModalFrame';
import { palette, radii, space } from '../../../styles/theme';
import { getOccurrenceTitle } from '../describeOccurrence';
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

const OccurrenceSheet = ({ occurrence, onClose }) => {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const marginHorizontal = Math.max(0, (width - MAX_SHEET_WIDTH) / 2);

  return (
    <ModalFrame label={getOccurrenceTitle(occurrence)} onClose={onClose}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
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
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          >
            <OccurrenceDetails occurrence={occurrence} onClose={onClose} />
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </ModalFrame>
  );
};

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: palette.surface,
  },
});

export default OccurrenceSheet;
