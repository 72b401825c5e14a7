import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { languageNames } from '../../../../rules/languages';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import ListRow from '../../../components/common/ListRow';
import StatusPill from '../../../components/common/StatusPill';
import { palette } from '../../../styles/theme';
import { joinLines, joinText } from '../../../utils/joinText';

/** An extension, as in "555-0141 ext. 12", is dialled after a pause. */
const toTelephoneUrl = phone =>
  `tel:${phone.replace(/(\d)\W*(?:ext|x)/i, '$1,').replace(/[^\d+,]/g, '')}`;

const ContactsCard = ({ contacts }) => {
  const { t } = useTranslation();
  return (
    <Card title={t('clients.contacts')} icon="phone-outline" tone="good">
      {contacts.map((contact, index) => (
        <ListRow
          key={index}
          isPlain
          title={contact.name}
          subtitle={joinLines(
            joinText(contact.relationship, languageNames[contact.language]),
            contact.phone,
            contact.email,
          )}
          action={
            Boolean(contact.phone) && (
              <IconButton
                icon="phone"
                color={palette.brand}
                label={t('clients.call', { name: contact.name })}
                onPress={() => Linking.openURL(toTelephoneUrl(contact.phone))}
              />
            )
          }
        >
          {contact.guardian && (
            <StatusPill
              icon="shield-account-outline"
              tone="brand"
              label={t('clients.guardian')}
            />
          )}
          {contact.emergency && (
            <StatusPill
              icon="phone-alert-outline"
              tone="caution"
              label={t('clients.emergency')}
            />
          )}
        </ListRow>
      ))}
      {contacts.length === 0 && (
        <AppText tone="neutral">{t('clients.noContacts')}</AppText>
      )}
    </Card>
  );
};

export default ContactsCard;
