import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import { useLacksModel } from '../useAssistantRequest';
import TranslationPanel from './TranslationPanel';

const TranslateTool = props => {
  const { t } = useTranslation();
  const lacksModel = useLacksModel();
  const [isOpen, setIsOpen] = useState(false);

  return (
    !lacksModel && (
      <>
        <Row>
          <Button
            variant="text"
            icon="translate"
            label={t(
              isOpen
                ? 'assistant.translation.hide'
                : 'assistant.translation.show',
            )}
            onPress={() => setIsOpen(!isOpen)}
          />
        </Row>
        {isOpen && <TranslationPanel {...props} />}
      </>
    )
  );
};

export default TranslateTool;
