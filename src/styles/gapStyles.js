import mapValues from 'lodash/mapValues';
import { StyleSheet } from 'react-native';
import { space } from './theme';

/** A `gap` style for each name in `space`. */
export const gapStyles = StyleSheet.create(mapValues(space, gap => ({ gap })));
