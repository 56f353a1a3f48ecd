import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { StyleProp, TextStyle } from 'react-native';
import { splitLinks } from '../domain/links';
import { useOpenLink } from '../hooks/useOpenLink';
import type { ColorRole } from '../theme/colors';
import { Typography } from './Typography';

interface LinkedTextProps {
  text: string;
  color?: ColorRole;
  style?: StyleProp<TextStyle>;
}

/** Plain, selectable text whose https addresses can be tapped. No markup is interpreted. */
export function LinkedText({
  text,
  color,
  style,
}: LinkedTextProps): ReactElement {
  const openLink = useOpenLink();
  return (
    <Typography selectable color={color} style={style}>
      {splitLinks(text).map((segment, index) =>
        segment.isLink ? (
          <Text
            key={index}
            role="link"
            onPress={() => openLink(segment.text)}
            style={styles.link}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Typography>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
