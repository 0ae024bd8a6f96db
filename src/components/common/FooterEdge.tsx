import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';

/** The line above a pinned footer that content scrolls under. It takes no space. */
export function FooterEdge() {
  return <View testID="footerEdge" style={useStyles().edge} />;
}

const useStyles = createThemedStyles((colors) => ({
  // Translucent, so that it also suits the craving screen, which is dark in both themes.
  edge: { height: 1, marginTop: -1, backgroundColor: colors.outline, opacity: 0.3 },
}));
