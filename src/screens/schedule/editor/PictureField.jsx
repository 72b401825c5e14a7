import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pictureIcons } from '../../../../rules/pictures';
import Sheet from '../../../components/common/Sheet';
import ChoiceField from '../../../components/fields/ChoiceField';
import PickerTrigger from '../../../components/fields/PickerTrigger';

const PictureField = ({ value, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = Object.entries(pictureIcons).map(([picture, icon]) => ({
    value: picture,
    icon,
    label: t(`scheduleTerms.pictures.${picture}`),
  }));
  const selectPicture = picture => {
    setIsOpen(false);
    onChange(picture);
  };

  return (
    <>
      <PickerTrigger
        label={t('schedule.picture')}
        hint={t('schedule.pictureHint')}
        icon={pictureIcons[value] ?? 'image-outline'}
        placeholder={t('schedule.usualPicture')}
        text={value && t(`scheduleTerms.pictures.${value}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('schedule.picture')} onClose={() => setIsOpen(false)}>
          <ChoiceField
            label={t('schedule.pictureHint')}
            options={[
              { value: null, label: t('schedule.usualPicture') },
              ...options,
            ]}
            value={value}
            onChange={selectPicture}
          />
        </Sheet>
      )}
    </>
  );
};

export default PictureField;
