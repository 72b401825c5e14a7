import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { palette } from '../../styles/theme';

/** Decorative: the text beside it, or its button's label, carries the meaning. */
const Icon = ({ name, size = 20, color = palette.quiet }) => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
);

export default memo(Icon);
