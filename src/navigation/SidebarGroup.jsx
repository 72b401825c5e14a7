import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../styles/theme';
import SidebarLink from './SidebarLink';

/** Collapsible links. The group expands while one of them is the active one. */
const SidebarGroup = ({ hasActiveLink, children, ...linkProps }) => {
  const [isExpanded, setIsExpanded] = useState(hasActiveLink);
  useEffect(() => setIsExpanded(hasActiveLink), [hasActiveLink]);

  return (
    <>
      <SidebarLink
        {...linkProps}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.links}>{children}</View>}
    </>
  );
};

const styles = StyleSheet.create({
  links: { paddingLeft: space.lg },
});

export default SidebarGroup;
