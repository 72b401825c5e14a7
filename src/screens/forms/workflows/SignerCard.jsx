import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { languageNames } from '../../../../rules/languages';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import IconText from '../../../components/common/IconText';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import { useSendAction } from '../../../hooks/useSendAction';
import { useServices } from '../../../hooks/useServices';
import { joinText } from '../../../utils/joinText';
import { workflowType } from '../recordTypes';
import { handover } from '../signing/handover';
import { describeDelivery } from './describeDelivery';
import ResendSheet from './ResendSheet';
import SignerStatusPill from './SignerStatusPill';

const SignerCard = ({ workflow, signer }) => {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const sendAction = useSendAction(workflowType, workflow.id);
  const [isResending, setIsResending] = useState(false);
  const mayResend = workflow.status === 'sent' && signer.status !== 'signed';
  const maySignHere = mayResend && signer.status !== 'waiting';

  async function handDeviceOver() {
    const { token } = await sendAction('in-person', { signerId: signer.id });
    await sessions.lock();
    handover.setToken(token);
  }

  return (
    <Card>
      <ListRow
        isPlain
        leading={<Monogram name={signer.name} />}
        title={signer.name}
        subtitle={joinText(
          describeDelivery(signer, t),
          languageNames[signer.language],
        )}
      >
        <SignerStatusPill
          status={signer.status}
          changedAt={
            signer.signedAt ??
            signer.declinedAt ??
            signer.openedAt ??
            signer.sentAt
          }
        />
      </ListRow>
      {signer.status === 'declined' && (
        <Banner
          tone="bad"
          icon="comment-quote-outline"
          message={signer.declineReason}
        />
      )}
      {signer.mailFailed && !workflow.voidedAt && (
        <Banner tone="caution" message={t('workflows.mailFailed')} />
      )}
      {mayResend && (
        <ButtonRow>
          {maySignHere && (
            <Button
              variant="secondary"
              icon="draw"
              label={t('workflows.signHere')}
              onPress={handDeviceOver}
            />
          )}
          <Button
            variant="text"
            icon="email-sync-outline"
            label={t('workflows.resend')}
            onPress={() => setIsResending(true)}
          />
        </ButtonRow>
      )}
      {maySignHere && (
        <IconText icon="lock-outline" text={t('workflows.signHereHint')} />
      )}
      {isResending && (
        <ResendSheet signer={signer} onClose={() => setIsResending(false)} />
      )}
    </Card>
  );
};

export default SignerCard;
