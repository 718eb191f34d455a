import type { ReactElement } from 'react';
import { Image, type ImageSourcePropType, View } from 'react-native';

import { getInitials } from '../utils/text';
import { Text } from './Text';
import { createStyles, radius } from './theme';

interface AvatarProps {
  name: string;
  /** A logo or photo, shown in place of the initials of `name`. */
  source?: ImageSourcePropType;
  size?: number;
}

export function Avatar({ name, source, size = 40 }: AvatarProps): ReactElement {
  const styles = useStyles();
  const dimensions = { width: size, height: size };
  if (source) {
    return (
      <Image aria-hidden source={source} resizeMode="contain" style={[styles.image, dimensions]} />
    );
  }
  return (
    <View aria-hidden style={[styles.initials, dimensions]}>
      <Text
        variant="bodyStrong"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Logos are drawn for a white page, also in the dark theme.
  image: { borderRadius: radius.control, backgroundColor: colors.onInverse },
  initials: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
