import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../components/common/AppText';
import Logo from '../components/common/Logo';
import Monogram from '../components/common/Monogram';
import Row from '../components/common/Row';
import Stack from '../components/common/Stack';
import { useProfile } from '../hooks/useProfile';
import { palette, space } from '../styles/theme';

const SidebarHeader = () => {
  const { user, organization } = useProfile();
  return (
    <Stack gap="lg" style={styles.header}>
      <Row gap="md">
        <Logo size={36} />
        <AppText variant="title" style={styles.brightText}>
          Kithline
        </AppText>
      </Row>
      <Row gap="md">
        <Monogram name={user.displayName} size={36} />
        <Stack gap="none" fills>
          <AppText variant="strong" style={styles.brightText}>
            {user.displayName}
          </AppText>
          <AppText variant="caption" style={styles.quietText}>
            {organization.name}
          </AppText>
        </Stack>
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  header: {
    marginBottom: space.md,
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderColor: palette.navyLine,
  },
  brightText: { color: palette.surface },
  quietText: { color: palette.onNavy },
});

export default memo(SidebarHeader);
