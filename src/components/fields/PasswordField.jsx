import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { palette } from '../../styles/theme';
import IconButton from '../common/IconButton';
import TextField from './TextField';

const PasswordField = props => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-outline"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      secureTextEntry={!isVisible}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hideText' : 'common.showText')}
          color={palette.faint}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
