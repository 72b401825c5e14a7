import { useNavigation } from '@react-navigation/native';
import { lazy, Suspense, useEffect } from 'react';

// The sheet brings the animation and gesture libraries, which are slow to load.
const OccurrenceSheet = lazy(() => import('./OccurrenceSheet'));

/** Shows the details of `occurrence`, if there is one, over the screen in `children`. */
const OccurrenceSheetHost = ({ occurrence, onClose, children }) => {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <>
      {children}
      {occurrence && (
        <Suspense>
          <OccurrenceSheet occurrence={occurrence} onClose={onClose} />
        </Suspense>
      )}
    </>
  );
};

export default OccurrenceSheetHost;
