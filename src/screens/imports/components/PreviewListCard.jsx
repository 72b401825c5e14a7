import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';

const FIRST_COUNT = 8;
const STEP_COUNT = 50;

/** `items` are the first of `totalCount`, since the server lists only so many. */
const PreviewListCard = ({ items, totalCount, renderItem, ...cardProps }) => {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(FIRST_COUNT);
  const isFullyShown = shownCount >= items.length;
  if (totalCount === 0) {
    return null;
  }
  return (
    <Card {...cardProps}>
      {items.slice(0, shownCount).map(renderItem)}
      {!isFullyShown && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + STEP_COUNT)}
        />
      )}
      {isFullyShown && totalCount > items.length && (
        <AppText variant="caption">
          {t('imports.unlisted', { rowCount: totalCount - items.length })}
        </AppText>
      )}
    </Card>
  );
};

export default PreviewListCard;
