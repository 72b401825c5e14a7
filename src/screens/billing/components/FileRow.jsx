import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/common/IconButton';
import ListRow from '../../../components/common/ListRow';
import StatusPill from '../../../components/common/StatusPill';
import { useDownload } from '../../../hooks/useDownload';
import { palette } from '../../../styles/theme';

/** A replaced file has no download, so that it isn't sent by mistake. */
const FileRow = ({ file, title, subtitle }) => {
  const { t } = useTranslation();
  const download = useDownload();
  return (
    <ListRow
      isPlain
      title={title}
      subtitle={subtitle}
      action={
        file.replacedAt ? (
          <StatusPill icon="cancel" label={t('billing.replaceFile.replaced')} />
        ) : (
          <IconButton
            icon="tray-arrow-down"
            color={palette.brand}
            label={t('billing.download', { name: title })}
            onPress={() => download({ url: `/billing-files/${file.id}` })}
          />
        )
      }
    />
  );
};

export default FileRow;
