import Button from '../../../components/common/Button';
import { useDownload } from '../../../hooks/useDownload';

const DownloadButton = ({ label, url, params }) => {
  const download = useDownload();
  return (
    <Button
      variant="secondary"
      icon="tray-arrow-down"
      label={label}
      onPress={() => download({ url, params })}
    />
  );
};

export default DownloadButton;
